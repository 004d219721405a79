import {sharedQuoteTexts} from '@seamlane/client/chat';
import {defineTexts} from '@seamlane/contract';

export const quotes = defineTexts({
  ...sharedQuoteTexts,
  askForPrice: {en: 'Ask for a price', zh: '询价'},
  sendRequest: {en: 'Send request', zh: '发送询价'},
  approve: {en: 'Approve', zh: '批准'},
  approveQuote: {en: 'Approve quote', zh: '批准报价'},
  approveMessage: {
    en: '{{price}} {{basis}} becomes the agreed price with this supplier.',
    zh: '{{basis}} {{price}} 将成为与该供应商确认的价格。',
  },
  reject: {en: 'Reject', zh: '驳回'},
  rejectQuote: {en: 'Reject quote', zh: '驳回报价'},
  reasonHint: {en: 'The supplier reads this.', zh: '供应商可以看到此内容。'},
});
