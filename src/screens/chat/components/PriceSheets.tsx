import {useSchemaForm} from '@seamlane/client';
import {useDeduplicatedSend, usePriceText} from '@seamlane/client/chat';
import {formatMoney} from '@seamlane/contract';
import type {MessageOfKind} from '@seamlane/contract/chat';
import {
  priceReplyInputSchema,
  quoteInputSchema,
  type PriceReplyInput,
  type Pricing,
  type QuoteInput,
} from '@seamlane/contract/quotes';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {FieldRow} from '../../../components/form/Field';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useReplyToPriceRequestMutation, useSendQuoteMutation} from '../../../services/quotesApi';
import {LeadTimeField, PriceFields} from './PriceFields';

const quoteFormSchema = quoteInputSchema.omit({clientId: true});
const priceReplyFormSchema = priceReplyInputSchema.omit({clientId: true});

interface PriceSheetProps {
  threadId: string;
  pricing: Pricing;
  onSent: () => void;
  onClose: () => void;
}

function useOrderSummary(pricing: Pricing, quantity: number): string {
  const {t} = useTranslation('quotes');
  const {describeQuantity} = usePriceText(pricing);
  const target = formatMoney(pricing.target.unitPrice, pricing.target.currency);
  return t('orderSummary', {quantity: describeQuantity(quantity), target});
}

function EarlierQuoteNotice({pricing: {quotes, agreedPrice}}: {pricing: Pricing}) {
  const {t} = useTranslation('quotes');
  if (quotes.some(quote => quote.status === 'sent')) {
    return <Banner message={t('supersedesSent')} />;
  }
  const price = agreedPrice && formatMoney(agreedPrice.unitPrice, agreedPrice.currency);
  return price === null ? null : <Banner message={t('agreedPriceStays', {price})} />;
}

/** The quote form. `priceReply` prefills it. */
export function QuoteSheet({
  threadId,
  pricing,
  priceReply,
  onSent,
  onClose,
}: PriceSheetProps & {priceReply?: MessageOfKind<'price_reply'>}) {
  const {t} = useTranslation('quotes');
  const {unit} = usePriceText(pricing);
  const orderSummary = useOrderSummary(pricing, pricing.quantity);
  const [sendQuote] = useSendQuoteMutation();
  const submitQuote = useDeduplicatedSend((body: QuoteInput) =>
    sendQuote({params: {threadId}, body}).unwrap().then(onSent),
  );
  const form = useSchemaForm(
    quoteFormSchema,
    priceReply
      ? {...priceReply.payload, moq: priceReply.payload.quantity, terms: priceReply.body}
      : {...pricing.target, unitPrice: '', moq: pricing.quantity, leadDays: '', terms: ''},
  );
  const {control} = form;

  return (
    <FormSheet
      form={form}
      icon="receipt-text-outline"
      title={t('newQuote')}
      subtitle={orderSummary}
      submitLabel={t('sendQuote')}
      onSubmit={submitQuote}
      onClose={onClose}>
      <FormProvider {...form}>
        <PriceFields pricing={pricing} quantity={pricing.quantity} />
        <FieldRow>
          <TextField control={control} name="moq" kind="integer" label={t('moq')} suffix={unit} />
          <LeadTimeField />
        </FieldRow>
        <TextField
          control={control}
          name="terms"
          kind="multiline"
          label={t('terms')}
          placeholder={t('termsExample')}
        />
        <EarlierQuoteNotice pricing={pricing} />
      </FormProvider>
    </FormSheet>
  );
}

export function PriceReplySheet({
  threadId,
  pricing,
  requestId,
  quantity,
  onSent,
  onClose,
}: PriceSheetProps & {requestId: string; quantity: number}) {
  const {t} = useTranslation('quotes');
  const orderSummary = useOrderSummary(pricing, quantity);
  const [replyToPriceRequest] = useReplyToPriceRequestMutation();
  const submitReply = useDeduplicatedSend((body: PriceReplyInput) =>
    replyToPriceRequest({params: {threadId, requestId}, body}).unwrap().then(onSent),
  );
  const form = useSchemaForm(priceReplyFormSchema, {
    ...pricing.target,
    unitPrice: '',
    leadDays: '',
    note: '',
  });
  const {control} = form;

  return (
    <FormSheet
      form={form}
      icon="tag-outline"
      title={t('replyWithPrice')}
      subtitle={orderSummary}
      submitLabel={t('sendReply')}
      onSubmit={submitReply}
      onClose={onClose}>
      <FormProvider {...form}>
        <PriceFields pricing={pricing} quantity={quantity} />
        <LeadTimeField />
        <TextField control={control} name="note" kind="multiline" label={t('note')} />
      </FormProvider>
    </FormSheet>
  );
}
