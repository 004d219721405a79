import {useSchemaForm} from '@seamlane/client';
import {
  accountRoutes,
  passwordChangeSchema,
  type PasswordChange,
} from '@seamlane/contract/accounts';
import {useTranslation} from 'react-i18next';
import {callRoute} from '../../api/callRoute';
import {FormModal} from '../../components/form/FormModal';
import {showToast} from '../../components/toasts';
import {PasswordField} from './PasswordField';

export function ChangePasswordModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(['auth', 'common']);
  const form = useSchemaForm(passwordChangeSchema, {
    proofKind: 'password',
    proof: '',
    newPassword: '',
  });

  async function savePassword(body: PasswordChange) {
    await callRoute(accountRoutes.changeStaffPassword, {body});
    showToast('success', t('passwordSaved'));
  }

  return (
    <FormModal
      form={form}
      title={t('changePassword')}
      submitLabel={t('common:save')}
      onSubmit={savePassword}
      onClose={onClose}>
      <PasswordField
        control={form.control}
        name="proof"
        label={t('currentPassword')}
        autoComplete="current-password"
        data-autofocus
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('newPassword')}
        description={t('newPasswordHint')}
        autoComplete="new-password"
      />
    </FormModal>
  );
}
