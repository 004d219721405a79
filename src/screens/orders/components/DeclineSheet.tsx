import {useSchemaForm} from '@seamlane/client';
import {reasonRequestSchema} from '@seamlane/contract/offers';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../../components/Chip';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useDeclineOfferMutation} from '../../../services/ordersApi';

const COMMON_REASONS = ['capacity', 'price', 'dueDate', 'quantity', 'product'] as const;

export function DeclineSheet({threadId, onClose}: {threadId: string; onClose: () => void}) {
  const {t} = useTranslation('orders');
  const [declineOffer] = useDeclineOfferMutation();
  const form = useSchemaForm(reasonRequestSchema, {reason: ''});
  const typedReason = useWatch({control: form.control, name: 'reason'});
  const commonReasons = COMMON_REASONS.map(code => t(`declineReason.${code}`));
  // A quick reply replaces the field's text, so none is shown once the user has typed their own.
  const hasOwnReason = typedReason !== '' && !commonReasons.includes(typedReason);
  return (
    <FormSheet
      form={form}
      icon="close-circle-outline"
      tone="danger"
      title={t('declineTitle')}
      subtitle={t('declineHint')}
      submitLabel={t('declineOffer')}
      onSubmit={body => declineOffer({params: {threadId}, body}).unwrap()}
      onClose={onClose}>
      <TextField control={form.control} name="reason" kind="multiline" label={t('reason')} />
      {!hasOwnReason && (
        <ChipGroup role="radiogroup" aria-label={t('commonReasons')}>
          {commonReasons.map(reason => (
            <Chip
              key={reason}
              role="radio"
              label={reason}
              isSelected={reason === typedReason}
              onPress={() => form.setValue('reason', reason, {shouldValidate: true})}
            />
          ))}
        </ChipGroup>
      )}
    </FormSheet>
  );
}
