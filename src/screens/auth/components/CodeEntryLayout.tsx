import {usePreventRemove} from '@react-navigation/native';
import {useLanguage} from '@seamlane/client';
import {CODE_LENGTH, type CodeRequest} from '@seamlane/contract/accounts';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useRequestCodeMutation} from '../../../services/accountsApi';
import {AuthLayout} from './AuthLayout';
import {ResendCodeButton} from './ResendCodeButton';

interface CodeEntryLayoutProps extends PropsWithChildren, Omit<CodeRequest, 'language'> {
  onBack: () => void;
}

export function CodeEntryLayout({email, purpose, onBack, children}: CodeEntryLayoutProps) {
  const {t} = useTranslation('auth');
  const language = useLanguage();
  const showFailure = useShowFailure();
  const [requestCode] = useRequestCodeMutation();
  const resendCode = () =>
    requestCode({body: {email, purpose, language}}).unwrap().catch(showFailure);

  // The system's back action returns to the address form, like the arrow.
  usePreventRemove(true, onBack);

  return (
    <AuthLayout
      icon="email-check-outline"
      title={t('checkMail')}
      subtitle={t('codeSentTo', {email, length: CODE_LENGTH})}
      onBack={onBack}
      footer={
        <Column gap={0}>
          <Text variant="small" tone="muted" align="center">
            {t('checkSpam')}
          </Text>
          <ResendCodeButton onResend={resendCode} />
        </Column>
      }>
      {children}
    </AuthLayout>
  );
}
