import {defineTexts} from '@seamlane/contract';

/** Part of the `orders` namespace of both the app and the back office. */
export const commonOrderTexts = defineTexts({
  quantity: {en: 'Quantity', zh: '数量'},
  dueDate: {en: 'Due date', zh: '交货期'},
  targetPrice: {en: 'Target price', zh: '目标价'},
  agreedPrice: {en: 'Agreed price', zh: '成交价'},
  targetTotal: {en: 'Total at target', zh: '目标总额'},
  agreedTotal: {en: 'Order total', zh: '订单总额'},
  brief: {en: 'Brief', zh: '订单说明'},
  breakdown: {en: 'Sizes and colours', zh: '尺码颜色明细'},
  colour: {en: 'Colour', zh: '颜色'},
  total: {en: 'Total', zh: '合计'},
  reason: {en: 'Reason', zh: '原因'},
  'tab.chat': {en: 'Chat', zh: '沟通'},
  'tab.steps': {en: 'Steps', zh: '进度'},
  unreadCount: {en: '{{count}} unread', zh: '{{count}} 条未读'},
  daysAndHours: {en: '{{days}}d {{hours}}h', zh: '{{days}}天{{hours}}小时'},
  timeLeft: {en: '{{time}} left', zh: '剩余 {{time}}'},
  timePaused: {en: 'Paused · {{time}}', zh: '已暂停 · {{time}}'},
  shippedLate_one: {en: 'Shipped {{count}} day late', zh: '延迟 {{count}} 天发货'},
  shippedLate_other: {en: 'Shipped {{count}} days late', zh: '延迟 {{count}} 天发货'},
});
