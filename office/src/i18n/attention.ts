import {defineTexts} from '@seamlane/contract';

export const attention = defineTexts({
  description: {
    en: 'Most urgent first. A row disappears once it is settled.',
    zh: '按紧急程度排序，处理完毕后自动消失。',
  },
  filters: {en: 'Filter by kind', zh: '按类型筛选'},
  all: {en: 'Everything', zh: '全部'},
  keyboardHint: {en: 'Next and previous row', zh: '下一条 / 上一条'},
  empty: {en: 'Nothing needs attention.', zh: '暂无待处理事项。'},
  emptyFiltered: {en: 'Nothing is left under this filter.', zh: '当前筛选下没有待处理事项。'},
  showAll: {en: 'Show everything', zh: '查看全部'},
  openOrders: {en: 'Go to orders', zh: '前往订单'},
  attachment: {en: 'Sent a photo, a file or a price', zh: '发来了图片、文件或价格'},
  'kind.question': {en: 'Question to answer', zh: '提问待答复'},
  'kind.urgent_message': {en: 'Urgent message', zh: '紧急消息'},
  'kind.supplier_closed': {en: 'Supplier closed', zh: '供应商已注销'},
  'kind.unread_message': {en: 'Unread message', zh: '未读消息'},
  'kind.quote': {en: 'Quote to decide', zh: '报价待审批'},
  'kind.sample': {en: 'Sample to decide', zh: '样品待确认'},
  'kind.untaken_order': {en: 'Nobody took it', zh: '无人接单'},
  'kind.late_step': {en: 'Late step', zh: '环节逾期'},
  'kind.projected_late': {en: 'Projected late', zh: '预计延误'},
  'kind.tech_pack': {en: 'Tech pack pending', zh: '工艺单未确认'},
  'kind.stock_shortfall': {en: 'Stock shortfall', zh: '留货不足'},
  'kind.application': {en: 'Application', zh: '入驻申请'},
  'detail.supplier_closed': {
    en: 'Due {{dueDate, calendarDate}}. Release the supplier or cancel the order.',
    zh: '交货期 {{dueDate, calendarDate}}，请解除供应商或取消订单。',
  },
  'detail.quote': {
    en: '{{price}}, {{leadDays}}-day lead time',
    zh: '{{price}}，生产周期 {{leadDays}} 天',
  },
  'detail.sample': {en: 'Round {{round}} was sent', zh: '第 {{round}} 轮样品已提交'},
  'detail.untaken_order': {
    en: 'Due {{dueDate, calendarDate}}. Offer it again or cancel it.',
    zh: '交货期 {{dueDate, calendarDate}}，请重新派单或取消订单。',
  },
  'detail.late_step': {
    en: '{{step, label}} was due {{date, calendarDate}}',
    zh: '{{step, label}}应于 {{date, calendarDate}} 完成',
  },
  'detail.projected_late': {
    en: 'Ships {{shipDate, calendarDate}}, due {{dueDate, calendarDate}}',
    zh: '预计 {{shipDate, calendarDate}} 发货，交货期 {{dueDate, calendarDate}}',
  },
  'detail.tech_pack': {
    en: 'Version {{version}} is not acknowledged',
    zh: '第 {{version}} 版尚未确认',
  },
  'detail.stock_shortfall': {
    en: 'Style {{styleNumber}} is {{qty, quantity}} {{unit, label}} short of what is held',
    zh: '款号 {{styleNumber}} 的库存比留货数量少 {{qty, quantity}} {{unit, label}}',
  },
  'detail.application': {en: 'Applied from {{city}}', zh: '来自{{city}}，等待审核'},
});
