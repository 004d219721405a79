import {Button} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {
  applicationRoutes,
  rejectionSchema,
  type ApplicationSummary,
} from '@seamlane/contract/applications';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';
import {TextareaField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';

function RejectModal({
  application: {businessId, name},
  onClose,
}: {
  application: ApplicationSummary;
  onClose: () => void;
}) {
  const {t} = useTranslation('applications');
  const rejection = useRouteMutation(applicationRoutes.rejectApplication);
  const form = useSchemaForm(rejectionSchema, {reason: ''});
  return (
    <FormModal
      isDestructive
      form={form}
      title={t('rejectTitle', {name})}
      submitLabel={t('reject')}
      onSubmit={body => rejection.mutateAsync({params: {businessId}, body})}
      onClose={onClose}>
      <TextareaField
        control={form.control}
        name="reason"
        label={t('reason')}
        description={t('reasonHint')}
        data-autofocus
      />
    </FormModal>
  );
}

/** An open modal outlives a colleague's decision, so that it keeps its text and reports the conflict. */
export function ReviewActions({application}: {application: ApplicationSummary}) {
  const {t} = useTranslation('applications');
  const approval = useRouteMutation(applicationRoutes.approveApplication);
  const [openModal, setOpenModal] = useState<'approve' | 'reject' | null>(null);
  const closeModal = () => setOpenModal(null);
  const {businessId, name, status} = application;

  return (
    <>
      {status === 'pending_review' && (
        <>
          <Button variant="light" color="danger" onClick={() => setOpenModal('reject')}>
            {t('reject')}
          </Button>
          <Button onClick={() => setOpenModal('approve')}>{t('approve')}</Button>
        </>
      )}
      {openModal === 'reject' && <RejectModal application={application} onClose={closeModal} />}
      {openModal === 'approve' && (
        <ConfirmModal
          title={t('approveTitle', {name})}
          message={t('approveMessage')}
          confirmLabel={t('approve')}
          onConfirm={() => approval.mutateAsync({params: {businessId}})}
          onClose={closeModal}
        />
      )}
    </>
  );
}
