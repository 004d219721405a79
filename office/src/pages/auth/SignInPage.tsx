import {Button, Card, Center, Stack, Title} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {credentialsSchema, sessionRoutes, type Credentials} from '@seamlane/contract/sessions';
import {useTranslation} from 'react-i18next';
import {callRoute} from '../../api/callRoute';
import {setToken} from '../../api/token';
import {TextField} from '../../components/form/fields';
import {Form, FormError} from '../../components/form/Form';
import {Mark} from '../../components/Mark';

async function signIn(body: Credentials) {
  const {token} = await callRoute(sessionRoutes.signInStaff, {body});
  setToken(token);
}

export function SignInPage() {
  const {t} = useTranslation('auth');
  const form = useSchemaForm(credentialsSchema, {email: '', password: ''});
  return (
    <Center component="main" mih="100dvh" p="md" bg="var(--seamlane-page)">
      <Stack align="center" w={400}>
        <Mark size={64} />
        <Title order={1}>{t('title')}</Title>
        <Card w="100%">
          <Form form={form} onSubmit={signIn}>
            <Stack>
              <TextField
                control={form.control}
                name="email"
                label={t('email')}
                autoComplete="email"
              />
              <TextField
                control={form.control}
                name="password"
                label={t('password')}
                type="password"
                autoComplete="current-password"
              />
              <FormError control={form.control} />
              <Button type="submit" loading={form.formState.isSubmitting}>
                {t('signIn')}
              </Button>
            </Stack>
          </Form>
        </Card>
      </Stack>
    </Center>
  );
}
