import {useNavigation} from '@react-navigation/native';
import {useLanguage, useSchemaForm} from '@seamlane/client';
import {codeRecipientSchema} from '@seamlane/contract/accounts';
import {useContext, useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormError} from '../../../components/form/Field';
import {TextField} from '../../../components/form/TextField';
import type {IconName} from '../../../components/Icon';
import {useRequestCodeMutation} from '../../../services/accountsApi';
import {TypedEmailContext} from '../typedEmailContext';
import {AuthLayout} from './AuthLayout';
import {CodeEntryLayout} from './CodeEntryLayout';

interface CodeRequestFlowProps {
  purpose: 'sign_in' | 'reset_password';
  icon: IconName;
  CodeForm: ComponentType<{email: string}>;
}

/** Asks for an address and mails it a code, then shows `CodeForm`. */
export function CodeRequestFlow({purpose, icon, CodeForm}: CodeRequestFlowProps) {
  const {t} = useTranslation('auth');
  const language = useLanguage();
  const navigation = useNavigation();
  const [requestCode] = useRequestCodeMutation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useSchemaForm(codeRecipientSchema, {email: useContext(TypedEmailContext).current});
  const submitForm = form.createSubmitHandler(async ({email}) => {
    await requestCode({body: {email, purpose, language}}).unwrap();
    setRecipient(email);
  });

  if (recipient !== null) {
    return (
      <CodeEntryLayout email={recipient} purpose={purpose} onBack={() => setRecipient(null)}>
        <CodeForm email={recipient} />
      </CodeEntryLayout>
    );
  }
  return (
    <AuthLayout
      icon={icon}
      title={t(`title.${purpose}`)}
      subtitle={t(`subtitle.${purpose}`)}
      onBack={() => navigation.goBack()}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label={t('sendCode')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </AuthLayout>
  );
}
