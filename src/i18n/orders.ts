import {commonOrderTexts} from '@seamlane/client/orders';
import {defineTexts} from '@seamlane/contract';

export const orders = defineTexts({
  ...commonOrderTexts,
  searchOrders: {en: 'Name or order number', zh: '搜索名称或订单号'},
  'section.offered': {en: 'Offered', zh: '待接单'},
  'section.active': {en: 'Active', zh: '进行中'},
  'section.closed': {en: 'Closed', zh: '已结束'},
  'empty.offered': {
    en: 'No offers right now. We will notify you when one arrives.',
    zh: '暂无待接订单，有新订单时会通知您。',
  },
  'empty.active': {en: 'Orders that you accept appear here.', zh: '接单后的订单会显示在这里。'},
  'empty.closed': {
    en: 'Finished orders and past offers appear here.',
    zh: '已完结的订单和过往派单会显示在这里。',
  },
  emptyForMember: {
    en: 'Nothing here yet. The owner chooses which orders you see.',
    zh: '暂无订单。您能看到哪些订单由管理员分配。',
  },
  emptyUntilApproved: {
    en: 'No orders yet. Offers arrive here once your business is approved.',
    zh: '暂无订单。企业通过审核后，即可在这里接单。',
  },
  seeActive: {en: 'See active orders', zh: '查看进行中的订单'},
  dueOn: {en: 'Due {{date, calendarDate}}', zh: '{{date, calendarDate}}交货'},
  targetAmount: {en: 'Target {{price}}', zh: '目标价 {{price}}'},
  agreedAmount: {en: 'Agreed {{price}}', zh: '成交价 {{price}}'},
  stepDue: {
    en: '{{step, label}} by {{date, calendarDate}}',
    zh: '{{date, calendarDate}}前完成{{step, label}}',
  },
  shippedOn: {en: 'Shipped on {{date, calendarDate}}', zh: '{{date, calendarDate}}已发货'},
  progress: {en: 'Steps done', zh: '完成进度'},

  offer: {en: 'Offer', zh: '派单详情'},
  order: {en: 'Order', zh: '订单'},
  orderDetails: {en: 'Order details', zh: '订单详情'},
  details: {en: 'Details', zh: '详情'},
  'tab.tech-pack': {en: 'Tech Pack', zh: '工艺单'},
  techPackHint: {en: 'Measurements, materials and artwork', zh: '尺寸表、面辅料与图稿'},
  chatHint: {en: 'Messages, files and quotes', zh: '消息、文件与报价'},
  stepsHint: {en: 'The plan from sample to shipping', zh: '从打样到发货的计划'},
  assignMembers: {en: 'Assign members', zh: '分配成员'},
  assignMembersHint: {en: 'Choose who follows this order', zh: '选择跟进该订单的成员'},
  'priceHint.custom': {
    en: 'Accepting does not fix the price. The quote that head office approves in the chat does.',
    zh: '接单不代表确认价格，成交价以总部在沟通中批准的报价为准。',
  },
  'priceHint.catalog': {
    en: 'Accepting a catalog order agrees to this price.',
    zh: '现货款订单接单即表示同意该价格。',
  },
  clockRunning: {en: 'The first supplier to accept gets the order.', zh: '先接单者得。'},
  clockPaused: {
    en: 'Waiting for head office’s answer. Another supplier can still accept.',
    zh: '等待总部答复，其他供应商仍可接单。',
  },
  ownerResponds: {en: 'Only the owner can respond to this offer.', zh: '仅管理员可以回复该派单。'},
  exchange: {en: 'Questions and answers', zh: '提问与答复'},
  'exchange.question': {en: 'Question', zh: '提问'},
  'exchange.answer': {en: 'Head office’s answer', zh: '总部答复'},
  'exchange.clarification': {en: 'Clarification', zh: '补充说明'},

  accept: {en: 'Accept', zh: '接单'},
  decline: {en: 'Decline', zh: '拒单'},
  ask: {en: 'Ask', zh: '提问'},
  openOrder: {en: 'Open order', zh: '进入订单'},
  declineTitle: {en: 'Decline this offer?', zh: '确定拒单？'},
  declineHint: {
    en: 'Your reason helps head office send offers that fit.',
    zh: '说明原因有助于总部派发更合适的订单。',
  },
  declineOffer: {en: 'Decline offer', zh: '确认拒单'},
  commonReasons: {en: 'Quick replies', zh: '快捷回复'},
  'declineReason.capacity': {en: 'No capacity', zh: '产能已满'},
  'declineReason.price': {en: 'Price too low', zh: '价格太低'},
  'declineReason.dueDate': {en: 'Due date too soon', zh: '交期太紧'},
  'declineReason.quantity': {en: 'Below our MOQ', zh: '未达起订量'},
  'declineReason.product': {en: 'Not our product', zh: '不做该品类'},
  askTitle: {en: 'Ask a question', zh: '向总部提问'},
  askHint: {
    en: 'Asking pauses your clock until head office answers. It does not reserve the order.',
    zh: '提问后暂停计时，直到总部答复，但不会为您保留订单。',
  },
  yourQuestion: {en: 'Your question', zh: '您的问题'},
  sendQuestion: {en: 'Send question', zh: '发送提问'},

  'outcome.accepted': {en: 'This order is yours.', zh: '该订单已由您承接。'},
  'outcome.closed': {
    en: 'This order is complete. You can still read its records.',
    zh: '订单已完成，相关记录仍可查看。',
  },
  'outcome.lost': {
    en: 'Someone else was first this time. You can still read your chat.',
    zh: '这次被别人抢先了，沟通记录仍可查看。',
  },
  'outcome.expired': {
    en: 'The time to respond ran out. Head office can offer it again.',
    zh: '回复时限已过，总部可以重新派单。',
  },
  'outcome.withdrawn': {en: 'This offer is no longer open.', zh: '该派单已撤回。'},
  'outcome.declined': {en: 'Your reason: {{reason}}', zh: '拒单原因：{{reason}}'},
  'outcome.released': {
    en: 'Head office took this order back: {{reason}}',
    zh: '总部已收回该订单：{{reason}}',
  },
  'outcome.cancelled': {en: 'Head office’s reason: {{reason}}', zh: '取消原因：{{reason}}'},
});
