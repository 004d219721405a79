import {useSchemaForm} from '@seamlane/client';
import {passwordChangeSchema, type PasswordChange} from '@seamlane/contract/accounts';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/form/FormSheet';
import {PasswordField} from '../../../components/form/TextField';
import {showToast} from '../../../components/Toast';
import {useChangePasswordMutation} from '../../../services/accountsApi';
import {IdentityProofFields} from './IdentityProofFields';

export function PasswordSheet({title, onClose}: {title: string; onClose: () => void}) {
  const {t} = useTranslation(['auth', 'common']);
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm(passwordChangeSchema, {
    proofKind: 'password',
    proof: '',
    newPassword: '',
  });

  async function savePassword(body: PasswordChange) {
    await changePassword({body}).unwrap();
    showToast('success', t('passwordSaved'));
  }

  return (
    <FormSheet
      form={form}
      icon="lock-outline"
      title={title}
      submitLabel={t('common:save')}
      onSubmit={savePassword}
      onClose={onClose}>
      <FormProvider {...form}>
        <IdentityProofFields />
      </FormProvider>
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('newPassword')}
        hint={t('newPasswordHint')}
        autoComplete="new-password"
      />
    </FormSheet>
  );
}
