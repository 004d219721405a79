import {sharedQuoteTexts} from '@seamlane/client/chat';
import {defineTexts} from '@seamlane/contract';

export const quotes = defineTexts({
  ...sharedQuoteTexts,
  newQuote: {en: 'New quote', zh: '填写报价'},
  sendQuote: {en: 'Send quote', zh: '发送报价'},
  replyWithPrice: {en: 'Reply with a price', zh: '回复价格'},
  priceRequested: {en: 'Price requested', zh: '询价待回复'},
  sendReply: {en: 'Send reply', zh: '发送回复'},
  convertToQuote: {en: 'Turn into a quote', zh: '转为正式报价'},
  orderSummary: {en: '{{quantity}} · target {{target}}', zh: '{{quantity}} · 目标价 {{target}}'},
  unitPrice: {en: 'Unit price', zh: '单价'},
  currency: {en: 'Currency', zh: '币种'},
  days: {en: 'days', zh: '天'},
  terms: {en: 'Terms', zh: '条款'},
  termsExample: {en: 'FOB Ningbo, 30% deposit', zh: '例如：FOB 宁波，30% 定金'},
  supersedesSent: {
    en: 'This replaces the quote that is awaiting approval.',
    zh: '发送后将取代待批准的报价。',
  },
  agreedPriceStays: {
    en: 'The agreed {{price}} stays until head office approves this quote.',
    zh: '总部批准此报价前，仍按已确认的 {{price}} 执行。',
  },
});
