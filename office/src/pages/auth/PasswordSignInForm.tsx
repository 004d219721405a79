import {Button, Stack} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {credentialsSchema, sessionRoutes} from '@seamlane/contract/sessions';
import {useTranslation} from 'react-i18next';
import {callRoute} from '../../api/callRoute';
import {TextField} from '../../components/form/fields';
import {Form, FormError} from '../../components/form/Form';
import {PasswordField} from './PasswordField';
import {startSession} from './startSession';

export function PasswordSignInForm() {
  const {t} = useTranslation('auth');
  const form = useSchemaForm(credentialsSchema, {email: '', password: ''});
  return (
    <Form
      form={form}
      onSubmit={body => callRoute(sessionRoutes.signInStaff, {body}).then(startSession)}>
      <Stack>
        <TextField
          control={form.control}
          name="email"
          label={t('email')}
          size="md"
          inputMode="email"
          autoComplete="username"
          autoFocus
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('password')}
          size="md"
          autoComplete="current-password"
        />
        <FormError control={form.control} />
        <Button type="submit" size="md" loading={form.formState.isSubmitting}>
          {t('signIn')}
        </Button>
      </Stack>
    </Form>
  );
}
