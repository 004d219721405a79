import {Button, Group} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {quoteRejectionSchema, quoteRoutes} from '@seamlane/contract/quotes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';
import {TextareaField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';

interface QuoteProps {
  params: {threadId: string; quoteId: string};
  price: {amount: string; basis: string};
}

function ApproveModal({params, price, onClose}: QuoteProps & {onClose: () => void}) {
  const {t} = useTranslation('quotes');
  const approveQuote = useRouteMutation(quoteRoutes.approveQuote);
  return (
    <ConfirmModal
      title={t('approveQuote')}
      message={t('approveMessage', {price: price.amount, basis: price.basis})}
      confirmLabel={t('approve')}
      onConfirm={() => approveQuote.mutateAsync({params})}
      onClose={onClose}
    />
  );
}

function RejectModal({params, onClose}: Pick<QuoteProps, 'params'> & {onClose: () => void}) {
  const {t} = useTranslation('quotes');
  const rejectQuote = useRouteMutation(quoteRoutes.rejectQuote);
  const form = useSchemaForm(quoteRejectionSchema, {reason: ''});
  return (
    <FormModal
      isDestructive
      form={form}
      title={t('rejectQuote')}
      submitLabel={t('reject')}
      onSubmit={body => rejectQuote.mutateAsync({params, body})}
      onClose={onClose}>
      <TextareaField
        data-autofocus
        control={form.control}
        name="reason"
        label={t('reason')}
        description={t('reasonHint')}
      />
    </FormModal>
  );
}

/** An open modal outlives `isDecidable`, so that a quote superseded meanwhile is explained, not hidden. */
export function QuoteDecision({params, price, isDecidable}: QuoteProps & {isDecidable: boolean}) {
  const {t} = useTranslation('quotes');
  const [openModal, setOpenModal] = useState<'approve' | 'reject'>();
  const closeModal = () => setOpenModal(undefined);
  return (
    <>
      {isDecidable && (
        <Group grow gap="xs">
          <Button variant="default" onClick={() => setOpenModal('reject')}>
            {t('reject')}
          </Button>
          <Button onClick={() => setOpenModal('approve')}>{t('approve')}</Button>
        </Group>
      )}
      {openModal === 'approve' && (
        <ApproveModal params={params} price={price} onClose={closeModal} />
      )}
      {openModal === 'reject' && <RejectModal params={params} onClose={closeModal} />}
    </>
  );
}
