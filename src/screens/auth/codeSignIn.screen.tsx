import {isApiFailure, useLanguage, useSchemaForm} from '@seamlane/client';
import {codeSignInSchema} from '@seamlane/contract/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormError} from '../../components/form/Field';
import {TextField} from '../../components/form/TextField';
import {signedIn} from '../../features/authSlice';
import {useAppDispatch} from '../../hooks/useStore';
import {useSignInWithCodeMutation} from '../../services/accountsApi';
import {CodeField} from './components/CodeField';
import {CodeRequestFlow} from './components/CodeRequestFlow';

const codeFormSchema = codeSignInSchema.pick({code: true, name: true});

function isNameRequired(error: unknown) {
  return isApiFailure(error) && error.fields?.some(field => field.code === 'account_name_required');
}

/** Asks for a name when the code turns out to be for an address without an account. */
function SignInCodeForm({email}: {email: string}) {
  const {t} = useTranslation('auth');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [signInWithCode] = useSignInWithCodeMutation();
  const [isNewAccount, setIsNewAccount] = useState(false);
  const form = useSchemaForm(codeFormSchema, {code: '', name: ''});
  const submitForm = form.createSubmitHandler(async values => {
    try {
      dispatch(signedIn(await signInWithCode({body: {...values, email, language}}).unwrap()));
    } catch (error) {
      if (isNewAccount || !isNameRequired(error)) {
        throw error;
      }
      setIsNewAccount(true);
    }
  });

  return (
    <>
      <CodeField control={form.control} name="code" label={t('code')} onComplete={submitForm} />
      {isNewAccount && (
        <TextField
          control={form.control}
          name="name"
          label={t('name')}
          hint={t('newAccountHint')}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={submitForm}
        />
      )}
      <FormError control={form.control} />
      <Button label={t('continue')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </>
  );
}

export function CodeSignInScreen() {
  return <CodeRequestFlow purpose="sign_in" icon="email-fast-outline" CodeForm={SignInCodeForm} />;
}
