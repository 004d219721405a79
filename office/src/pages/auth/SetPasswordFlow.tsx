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
import {AuthForm, EMAIL_FIELD_PROPS} from './AuthForm';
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
    <Stack>
      <AuthForm form={form} submitLabel={t('saveAndSignIn')} onSubmit={onSubmit}>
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
      </AuthForm>
      <Button variant="subtle" onClick={onRestart}>
        {t('resend')}
      </Button>
    </Stack>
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
    <AuthForm form={form} submitLabel={t('sendCode')} onSubmit={requestCode}>
      <Text size="sm" c="dimmed">
        {t('setPasswordHint')}
      </Text>
      <TextField control={form.control} label={t('email')} {...EMAIL_FIELD_PROPS} />
    </AuthForm>
  );
}
