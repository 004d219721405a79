import {useSchemaForm} from '@seamlane/client';
import {credentialsSchema} from '@seamlane/contract/sessions';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormError} from '../../components/form/Field';
import {PasswordField, TextField} from '../../components/form/TextField';
import {Column, Row} from '../../components/Layout';
import {signedIn} from '../../features/authSlice';
import {useOpenScreen} from '../../hooks/useOpenScreen';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useSignInMutation} from '../../services/sessionApi';
import {AuthLayout} from './components/AuthLayout';
import {TypedEmailContext} from './typedEmailContext';

export function SignInScreen() {
  const {t} = useTranslation('auth');
  const dispatch = useAppDispatch();
  const openScreen = useOpenScreen();
  const typedEmail = useContext(TypedEmailContext);
  const hasExpired = useAppSelector(state => state.auth.hasExpired);
  const [signIn] = useSignInMutation();
  const form = useSchemaForm(credentialsSchema, {email: '', password: ''});
  const submitForm = form.createSubmitHandler(async body =>
    dispatch(signedIn(await signIn({body}).unwrap())),
  );

  function openWithEmail(screen: 'SignUp' | 'CodeSignIn' | 'ResetPassword') {
    typedEmail.current = form.getValues('email');
    openScreen(screen);
  }

  return (
    <AuthLayout
      title="Seamlane"
      subtitle={t('tagline')}
      footer={
        <Row wrap gap={0} justify="space-around">
          <Button
            variant="link"
            label={t('forgotPassword')}
            onPress={() => openWithEmail('ResetPassword')}
          />
          <Button
            variant="link"
            label={t('createAccount')}
            onPress={() => openWithEmail('SignUp')}
          />
        </Row>
      }>
      {hasExpired && <Banner tone="warning" message={t('sessionEnded')} />}
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Column gap={8}>
        <Button label={t('signIn')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
        <Button
          isCompact
          variant="secondary"
          label={t('useCode')}
          onPress={() => openWithEmail('CodeSignIn')}
        />
      </Column>
    </AuthLayout>
  );
}
