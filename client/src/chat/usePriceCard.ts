import {formatMoney} from '@seamlane/contract';
import type {MessageOfKind} from '@seamlane/contract/chat';
import type {Price, Pricing, QuoteStatus} from '@seamlane/contract/quotes';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import type {PriceMessage} from './messageContent';
import {usePriceText, type Badge, type Fact} from './usePriceText';

const QUOTE_TONES: Record<QuoteStatus, Badge['tone']> = {
  sent: 'warning',
  approved: 'success',
  rejected: 'danger',
  superseded: 'neutral',
};

interface PriceCardContent {
  status?: Badge;
  price?: {amount: string; basis: string; gap?: Badge; isVoid: boolean};
  facts: Fact[];
  rejectReason?: string | null;
  /** The other side has yet to decide the quote or to answer the request. */
  isOpen: boolean;
}

/** Returns what the card of a quote, a price request or a price reply displays. */
export function usePriceCard(
  message: PriceMessage,
  pricing: Pricing | undefined,
): PriceCardContent {
  const {t} = useTranslation('quotes');
  const {t: translateLabel} = useTranslation('labels');
  const {describeBasis, describeGap, describeQuantity, describeTotal} = usePriceText(pricing);

  const describePrice = (price: Price, isVoid = false) => ({
    amount: formatMoney(price.unitPrice, price.currency),
    basis: describeBasis(price.priceBasis),
    gap: isVoid ? undefined : describeGap(price),
    isVoid,
  });
  const describeLeadTime = (count: number) => ({
    label: t('leadTime'),
    value: t('dayCount', {count}),
  });

  function describeQuote({payload}: MessageOfKind<'quote'>): PriceCardContent {
    const {status, rejectReason} = pricing?.quotes.find(({id}) => id === payload.quoteId) ?? {};
    return {
      status: status && {label: translateLabel(`quoteStatus.${status}`), tone: QUOTE_TONES[status]},
      price: describePrice(payload, status === 'superseded' || status === 'rejected'),
      facts: compact([
        {label: t('moq'), value: describeQuantity(payload.moq)},
        describeLeadTime(payload.leadDays),
        pricing && describeTotal(payload, pricing.quantity),
      ]),
      rejectReason,
      isOpen: status === 'sent',
    };
  }

  function describeRequest({payload}: MessageOfKind<'price_request'>): PriceCardContent {
    const request = pricing?.priceRequests.find(({id}) => id === payload.requestId);
    const isOpen = request?.isAnswered === false;
    const status: Badge = isOpen
      ? {label: t('awaitingReply'), tone: 'warning'}
      : {label: t('answered'), tone: 'success'};
    return {
      status: request && status,
      facts: [{label: t('quantity'), value: describeQuantity(payload.quantity)}],
      isOpen,
    };
  }

  function describeReply({payload}: MessageOfKind<'price_reply'>): PriceCardContent {
    return {
      price: describePrice(payload),
      facts: [describeLeadTime(payload.leadDays), describeTotal(payload, payload.quantity)],
      isOpen: false,
    };
  }

  switch (message.kind) {
    case 'quote':
      return describeQuote(message);
    case 'price_request':
      return describeRequest(message);
    case 'price_reply':
      return describeReply(message);
  }
}
