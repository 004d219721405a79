import {useSchemaForm} from '@seamlane/client';
import {passwordResetSchema} from '@seamlane/contract/accounts';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormError} from '../../components/form/Field';
import {PasswordField} from '../../components/form/TextField';
import {signedIn} from '../../features/authSlice';
import {useAppDispatch} from '../../hooks/useStore';
import {useResetPasswordMutation} from '../../services/accountsApi';
import {CodeField} from './components/CodeField';
import {CodeRequestFlow} from './components/CodeRequestFlow';

function NewPasswordForm({email}: {email: string}) {
  const {t} = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [resetPassword] = useResetPasswordMutation();
  const form = useSchemaForm(passwordResetSchema, {email, code: '', newPassword: ''});
  const submitForm = form.createSubmitHandler(async body =>
    dispatch(signedIn(await resetPassword({body}).unwrap())),
  );

  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        label={t('code')}
        onComplete={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('newPassword')}
        hint={t('newPasswordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button
        label={t('saveAndSignIn')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

export function ResetPasswordScreen() {
  return <CodeRequestFlow purpose="reset_password" icon="lock-reset" CodeForm={NewPasswordForm} />;
}
