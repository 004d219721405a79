import {useSchemaForm} from '@seamlane/client';
import {credentialsSchema, sessionRoutes} from '@seamlane/contract/sessions';
import {useTranslation} from 'react-i18next';
import {callRoute} from '../../api/callRoute';
import {TextField} from '../../components/form/fields';
import {AuthForm, EMAIL_FIELD_PROPS} from './AuthForm';
import {PasswordField} from './PasswordField';
import {startSession} from './startSession';

export function PasswordSignInForm() {
  const {t} = useTranslation('auth');
  const form = useSchemaForm(credentialsSchema, {email: '', password: ''});
  return (
    <AuthForm
      submitLabel={t('signIn')}
      form={form}
      onSubmit={body => callRoute(sessionRoutes.signInStaff, {body}).then(startSession)}>
      <TextField control={form.control} label={t('email')} {...EMAIL_FIELD_PROPS} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        size="md"
        autoComplete="current-password"
      />
    </AuthForm>
  );
}
