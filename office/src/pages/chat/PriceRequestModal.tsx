import {Text} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {useDeduplicatedSend, usePriceText} from '@seamlane/client/chat';
import {
  priceRequestInputSchema,
  quoteRoutes,
  type PriceRequestInput,
  type Pricing,
} from '@seamlane/contract/quotes';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {TextareaField, TextField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';

const formSchema = priceRequestInputSchema.omit({clientId: true});

interface PriceRequestModalProps {
  threadId: string;
  pricing: Pricing;
  onSent: () => void;
  onClose: () => void;
}

export function PriceRequestModal({threadId, pricing, onSent, onClose}: PriceRequestModalProps) {
  const {t} = useTranslation('quotes');
  const {unit} = usePriceText(pricing);
  const requestPrice = useRouteMutation(quoteRoutes.requestPrice);
  const submitRequest = useDeduplicatedSend((body: PriceRequestInput) =>
    requestPrice.mutateAsync({params: {threadId}, body}).then(onSent),
  );
  const form = useSchemaForm(formSchema, {quantity: pricing.quantity, note: ''});

  return (
    <FormModal
      form={form}
      title={t('askForPrice')}
      submitLabel={t('sendRequest')}
      onSubmit={submitRequest}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="quantity"
        label={t('quantity')}
        inputMode="numeric"
        rightSectionWidth={48}
        rightSection={<Text size="sm">{unit}</Text>}
      />
      <TextareaField data-autofocus control={form.control} name="note" label={t('note')} />
    </FormModal>
  );
}
