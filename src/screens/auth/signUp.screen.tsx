import {useNavigation} from '@react-navigation/native';
import {useLanguage, useSchemaForm} from '@seamlane/client';
import {signUpDetailsSchema, signUpSchema, type SignUpDetails} from '@seamlane/contract/accounts';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormError} from '../../components/form/Field';
import {PasswordField, TextField} from '../../components/form/TextField';
import {signedIn} from '../../features/authSlice';
import {useAppDispatch} from '../../hooks/useStore';
import {useRequestCodeMutation, useSignUpMutation} from '../../services/accountsApi';
import {AuthLayout} from './components/AuthLayout';
import {CodeEntryLayout} from './components/CodeEntryLayout';
import {CodeField} from './components/CodeField';
import {TypedEmailContext} from './typedEmailContext';

const codeFormSchema = signUpSchema.pick({code: true});

function SignUpCodeForm({details}: {details: SignUpDetails}) {
  const {t} = useTranslation('auth');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [signUp] = useSignUpMutation();
  const form = useSchemaForm(codeFormSchema, {code: ''});
  const submitForm = form.createSubmitHandler(async ({code}) =>
    dispatch(signedIn(await signUp({body: {...details, code, language}}).unwrap())),
  );

  return (
    <>
      <CodeField control={form.control} name="code" label={t('code')} onComplete={submitForm} />
      <FormError control={form.control} />
      <Button label={t('continue')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </>
  );
}

export function SignUpScreen() {
  const {t} = useTranslation('auth');
  const language = useLanguage();
  const navigation = useNavigation();
  const [requestCode] = useRequestCodeMutation();
  const [details, setDetails] = useState<SignUpDetails | null>(null);
  const form = useSchemaForm(signUpDetailsSchema, {
    name: '',
    email: useContext(TypedEmailContext).current,
    password: '',
  });
  const submitForm = form.createSubmitHandler(async values => {
    await requestCode({body: {email: values.email, purpose: 'sign_up', language}}).unwrap();
    setDetails(values);
  });

  if (details) {
    return (
      <CodeEntryLayout email={details.email} purpose="sign_up" onBack={() => setDetails(null)}>
        <SignUpCodeForm details={details} />
      </CodeEntryLayout>
    );
  }
  return (
    <AuthLayout
      title={t('title.sign_up')}
      subtitle={t('subtitle.sign_up')}
      onBack={() => navigation.goBack()}>
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        hint={t('optionalPasswordHint')}
        autoComplete="new-password"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label={t('sendCode')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </AuthLayout>
  );
}
