import {defineAreaTexts} from '../i18n/areaTexts';

const PRICE = '{{unitPrice, amount}} {{currency}}';
const quoteApproved = {
  en: `Quote approved: ${PRICE} {{priceBasis, label}}`,
  zh: `报价已批准：{{priceBasis, label}} ${PRICE}`,
};
const quoteRejected = {
  en: `Quote of ${PRICE} rejected: {{reason}}`,
  zh: `${PRICE} 的报价未通过：{{reason}}`,
};

export const quoteTexts = defineAreaTexts({
  errors: {
    quote_not_pending: {
      status: 409,
      en: 'This quote has already been decided or replaced by a newer one.',
      zh: '该报价已处理，或已被新报价取代。',
    },
    price_request_answered: {
      status: 409,
      en: 'This price request has already been answered.',
      zh: '该询价已回复。',
    },
    pricing_limit_reached: {
      status: 409,
      en: 'One chat holds at most {{maximum}} quotes and {{maximum}} price requests.',
      zh: '每个会话最多 {{maximum}} 条报价和 {{maximum}} 条询价。',
    },
  },
  labels: {
    'quoteStatus.sent': {en: 'Awaiting approval', zh: '待批准'},
    'quoteStatus.approved': {en: 'Approved', zh: '已批准'},
    'quoteStatus.rejected': {en: 'Rejected', zh: '未通过'},
    'quoteStatus.superseded': {en: 'Superseded', zh: '已被取代'},
  },
  systemMessages: {quote_approved: quoteApproved, quote_rejected: quoteRejected},
  notifications: {
    quote_approved: {...quoteApproved, topic: 'messages'},
    quote_rejected: {...quoteRejected, topic: 'messages'},
    price_requested: {topic: 'messages', en: 'Head office asks for a price', zh: '总部向您询价'},
  },
  orderEvents: {
    'quote.sent': {
      en: `Quote sent: ${PRICE} {{priceBasis, label}}`,
      zh: `已报价：{{priceBasis, label}} ${PRICE}`,
    },
    'quote.approved': quoteApproved,
    'quote.rejected': quoteRejected,
    'price_request.sent': {en: 'Price requested', zh: '已询价'},
    'price_request.answered': {
      en: `Price request answered: ${PRICE} {{priceBasis, label}}`,
      zh: `询价已回复：{{priceBasis, label}} ${PRICE}`,
    },
  },
});
