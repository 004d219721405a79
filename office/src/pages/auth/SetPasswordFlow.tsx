import {Button, Stack, Text} from '@mantine/core';
import {useLanguage, useSchemaForm} from '@seamlane/client';
import {
  accountRoutes,
  CODE_LENGTH,
  codeRecipientSchema,
  passwordResetSchema,
  type PasswordReset,
} from '@seamlane/contract/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {callRoute} from '../../api/callRoute';
import {TextField} from '../../components/form/fields';
import {Form, FormError} from '../../components/form/Form';
import {PasswordField} from './PasswordField';
import {startSession} from './startSession';

interface NewPasswordFormProps {
  email: string;
  onSubmit: (reset: PasswordReset) => unknown;
  onRestart: () => void;
}

function NewPasswordForm({email, onSubmit, onRestart}: NewPasswordFormProps) {
  const {t} = useTranslation('auth');
  const form = useSchemaForm(passwordResetSchema, {email, code: '', newPassword: ''});
  return (
    <Form form={form} onSubmit={onSubmit}>
      <Stack>
        <Text size="sm" c="dimmed">
          {t('codeSentIfStaff', {email, length: CODE_LENGTH})}
        </Text>
        <TextField
          control={form.control}
          name="code"
          label={t('code')}
          size="md"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          styles={{input: {textAlign: 'center', fontSize: 22, fontWeight: 800, letterSpacing: 10}}}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('newPassword')}
          description={t('newPasswordHint')}
          size="md"
          autoComplete="new-password"
        />
        <FormError control={form.control} />
        <Button type="submit" size="md" loading={form.formState.isSubmitting}>
          {t('saveAndSignIn')}
        </Button>
        <Button variant="subtle" onClick={onRestart}>
          {t('resend')}
        </Button>
      </Stack>
    </Form>
  );
}

/** Sets an invited user's first password, or replaces a forgotten one, and signs in. */
export function SetPasswordFlow({onComplete}: {onComplete: () => void}) {
  const {t} = useTranslation('auth');
  const language = useLanguage();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useSchemaForm(codeRecipientSchema, {email: ''});

  async function requestCode({email}: {email: string}) {
    await callRoute(accountRoutes.requestStaffCode, {body: {email, language}});
    setRecipient(email);
  }

  async function resetPassword(body: PasswordReset) {
    startSession(await callRoute(accountRoutes.resetStaffPassword, {body}));
    onComplete();
  }

  if (recipient !== null) {
    return (
      <NewPasswordForm
        email={recipient}
        onSubmit={resetPassword}
        onRestart={() => setRecipient(null)}
      />
    );
  }
  return (
    <Form form={form} onSubmit={requestCode}>
      <Stack>
        <Text size="sm" c="dimmed">
          {t('setPasswordHint')}
        </Text>
        <TextField
          control={form.control}
          name="email"
          label={t('email')}
          size="md"
          inputMode="email"
          autoComplete="username"
          autoFocus
        />
        <FormError control={form.control} />
        <Button type="submit" size="md" loading={form.formState.isSubmitting}>
          {t('sendCode')}
        </Button>
      </Stack>
    </Form>
  );
}
