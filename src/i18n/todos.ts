import {defineTexts} from '@seamlane/contract';

export const todos = defineTexts({
  title: {en: 'To do', zh: '待办'},
  offer: {en: 'Offer ends at {{time}}', zh: '派单 {{time}} 截止'},
  priceRequest: {en: 'Reply with a price', zh: '询价待回复'},
  techPack: {en: 'Check tech pack v{{version}}', zh: '工艺单 v{{version}} 待确认'},
  stepOverdue_one: {en: '{{step}} is 1 day late', zh: '{{step}}已逾期 1 天'},
  stepOverdue_other: {en: '{{step}} is {{count}} days late', zh: '{{step}}已逾期 {{count}} 天'},
  stepDueToday: {en: '{{step}} due today', zh: '{{step}}今天到期'},
  stepDue_one: {en: '{{step}} due tomorrow', zh: '{{step}}明天到期'},
  stepDue_other: {en: '{{step}} due in {{count}} days', zh: '{{step}} {{count}} 天后到期'},
  stockRequests_one: {en: '1 stock request', zh: '1 条库存请求'},
  stockRequests_other: {en: '{{count}} stock requests', zh: '{{count}} 条库存请求'},
  'hint.stock_requests': {en: 'Waiting for your answer', zh: '等待您回复'},
  profile: {en: 'List what you make', zh: '填写品类与合作方式'},
  'hint.profile': {en: 'Get matched to the right work', zh: '以便为您匹配合适的业务'},
});
