import {Button} from '@mantine/core';
import {
  applicationRoutes,
  rejectionSchema,
  type ApplicationSummary,
} from '@seamlane/contract/applications';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';
import {ReasonModal} from '../../components/form/ReasonModal';

/** An open modal outlives a colleague's decision, so that it keeps its text and reports the conflict. */
export function ReviewActions({application}: {application: ApplicationSummary}) {
  const {t} = useTranslation('applications');
  const approval = useRouteMutation(applicationRoutes.approveApplication);
  const rejection = useRouteMutation(applicationRoutes.rejectApplication);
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
      {openModal === 'reject' && (
        <ReasonModal
          isDestructive
          schema={rejectionSchema}
          title={t('rejectTitle', {name})}
          hint={t('reasonHint')}
          submitLabel={t('reject')}
          onSubmit={body => rejection.mutateAsync({params: {businessId}, body})}
          onClose={closeModal}
        />
      )}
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
