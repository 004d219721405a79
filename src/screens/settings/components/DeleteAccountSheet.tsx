import {useSchemaForm} from '@seamlane/client';
import {
  accountDeletionSchema,
  type AccountDeletion,
  type BusinessOutcome,
} from '@seamlane/contract/accounts';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/form/FormSheet';
import {showToast} from '../../../components/Toast';
import {useSession} from '../../../context/sessionContext';
import {signedOut} from '../../../features/authSlice';
import {useAppDispatch} from '../../../hooks/useStore';
import {deleteAccount} from '../../../services/accountsApi';
import {IdentityProofFields} from './IdentityProofFields';

interface DeleteAccountSheetProps {
  businessOutcome: BusinessOutcome | undefined;
  onClose: () => void;
}

export function DeleteAccountSheet({businessOutcome, onClose}: DeleteAccountSheetProps) {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const userId = useSession().user.id;
  const form = useSchemaForm(accountDeletionSchema, {
    proofKind: 'password',
    proof: '',
    businessOutcome,
  });

  async function confirmDeletion(body: AccountDeletion) {
    await dispatch(deleteAccount(body));
    dispatch(signedOut({userId}));
    showToast('success', t('accountDeleted'));
  }

  return (
    <FormSheet
      form={form}
      icon="account-remove-outline"
      tone="danger"
      title={t('confirmDeletion')}
      subtitle={t('cannotUndo')}
      submitLabel={t('deletePermanently')}
      onSubmit={confirmDeletion}
      onClose={onClose}>
      <FormProvider {...form}>
        <IdentityProofFields />
      </FormProvider>
    </FormSheet>
  );
}
