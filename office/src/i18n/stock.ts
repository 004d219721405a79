import {commonStockTexts} from '@seamlane/client/stock';
import {defineTexts} from '@seamlane/contract';

export const stock = defineTexts({
  ...commonStockTexts,
  description: {
    en: 'What approved suppliers have on their shelves.',
    zh: '已审核供应商的全部现货。',
  },
  item: {en: 'Item', zh: '商品'},
  supplier: {en: 'Supplier', zh: '供应商'},
  range: {en: 'Colours and sizes', zh: '颜色与尺码'},
  colour: {en: 'Colour', zh: '颜色'},
  price: {en: 'Price', zh: '价格'},
  lastConfirmed: {en: 'Confirmed', zh: '最近确认'},
  minAvailable: {en: 'Min. available', zh: '最低可用数量'},
  noItems: {en: 'No approved supplier has listed ready stock yet.', zh: '还没有供应商上架现货。'},
  noMatchingItems: {
    en: 'No stock matches. Try fewer words or filters.',
    zh: '没有符合条件的现货，请减少关键词或筛选条件。',
  },
  selectPage: {en: 'Select every item on this page', zh: '选择本页全部商品'},
  selectItem: {en: 'Select {{styleNumber}}', zh: '选择 {{styleNumber}}'},

  askCheck: {en: 'Ask for a check', zh: '请求核对库存'},
  askSelected: {en: 'Ask for a check ({{itemCount}})', zh: '请求核对库存（{{itemCount}}）'},
  checkItems_one: {
    en: 'The supplier is asked to confirm every colour and size of this item.',
    zh: '将请供应商核对这款商品的全部颜色和尺码。',
  },
  checkItems_other: {
    en: 'The suppliers are asked to confirm every colour and size of these {{count}} items.',
    zh: '将请供应商核对这 {{count}} 款商品的全部颜色和尺码。',
  },
  checkVariantsHint: {
    en: 'Tick the colours and sizes to ask about, or none to ask about all.',
    zh: '勾选需要核对的颜色和尺码；不勾选则核对全部。',
  },
  note: {en: 'Note to the supplier (optional)', zh: '给供应商的备注（选填）'},
  send: {en: 'Send request', zh: '发送请求'},
  requestSent: {en: 'Request sent', zh: '请求已发送'},

  askHold: {en: 'Ask for a hold', zh: '请求留货'},
  order: {en: 'Order', zh: '订单'},
  searchOrders: {en: 'Search all confirmed orders', zh: '搜索所有已接单的订单'},
  noConfirmedOrders: {
    en: 'No confirmed order found. A hold needs an order that is accepted and not yet shipped.',
    zh: '未找到可留货的订单。只能为已接单且尚未发货的订单留货。',
  },
  repeatedHold: {
    en: 'This order already has a hold on this item. A new one adds to it.',
    zh: '该订单已对此商品请求过留货，新的留货会在此基础上累加。',
  },
  holdQuantities: {en: 'Quantities to hold', zh: '留货数量'},
  ofAvailable: {en: 'of {{qty, quantity}}', zh: '可用 {{qty, quantity}}'},
  startOrder: {en: 'Start a catalog order', zh: '创建现货订单'},
  archivedNotice: {en: 'The supplier has archived this item.', zh: '供应商已将该商品归档。'},

  'view.items': {en: 'Items', zh: '商品'},
  'view.open': {en: 'Awaiting answer', zh: '待回复'},
  'view.held': {en: 'Holds', zh: '留货中'},
  'view.answered': {en: 'Answered', zh: '已处理'},
  request: {en: 'Request', zh: '请求'},
  status: {en: 'Status', zh: '状态'},
  noRequests: {en: 'No checks or holds here.', zh: '暂无库存核对或留货请求。'},
  orderHolds: {en: 'Stock holds', zh: '留货'},
  'release.action': {en: 'Release', zh: '解除留货'},
  'release.title': {en: 'Release this hold?', zh: '解除留货？'},
  'release.message': {
    en: 'The supplier is told, and can sell this stock of {{styleNumber}} again.',
    zh: '将通知供应商，{{styleNumber}} 的这批库存可重新销售。',
  },
  'withdraw.action': {en: 'Withdraw', zh: '撤回'},
  'withdraw.title': {en: 'Withdraw this request?', zh: '撤回该请求？'},
  'withdraw.message': {
    en: 'The supplier no longer needs to answer about {{styleNumber}}, and its warehouse link stops working.',
    zh: '供应商无需再回复 {{styleNumber}} 的这条请求，仓库链接也将失效。',
  },
  event: {en: 'Event', zh: '事件'},
  details: {en: 'Details', zh: '明细'},
});
