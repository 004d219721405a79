import {Button, Group} from '@mantine/core';
import {quoteRejectionSchema, quoteRoutes} from '@seamlane/contract/quotes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {ConfirmModal} from '../../components/ConfirmModal';
import {ReasonModal} from '../../components/form/ReasonModal';
import {useInitialFocus} from '../../components/useInitialFocus';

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
  return (
    <ReasonModal
      isDestructive
      schema={quoteRejectionSchema}
      title={t('rejectQuote')}
      hint={t('reasonHint')}
      submitLabel={t('reject')}
      onSubmit={body => rejectQuote.mutateAsync({params, body})}
      onClose={onClose}
    />
  );
}

/** An open modal outlives `isDecidable`, so that a quote superseded meanwhile is explained, not hidden. */
export function QuoteDecision({params, price, isDecidable}: QuoteProps & {isDecidable: boolean}) {
  const {t} = useTranslation(['quotes', 'attention']);
  const [openModal, setOpenModal] = useState<'approve' | 'reject'>();
  const buttonGroupRef = useInitialFocus('quoteDecision');
  const closeModal = () => setOpenModal(undefined);
  return (
    <>
      {isDecidable && (
        <Group
          ref={buttonGroupRef}
          role="group"
          aria-label={t('attention:kind.quote')}
          tabIndex={-1}
          className="mantine-focus-auto"
          bdrs="md"
          grow
          gap="xs">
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
