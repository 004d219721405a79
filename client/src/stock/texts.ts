import {defineTexts} from '@seamlane/contract';

/** The part of the `stock` namespace that the app and the back office share. */
export const commonStockTexts = defineTexts({
  searchPlaceholder: {en: 'Style number, name or colour', zh: '搜索款号、名称或颜色'},
  onHand: {en: 'On hand', zh: '在库'},
  held: {en: 'Held', zh: '已留货'},
  available: {en: 'Available', zh: '可用'},
  heldQty: {en: '{{qty, quantity}} held', zh: '留 {{qty, quantity}}'},
  total: {en: 'Total', zh: '合计'},
  quantity: {en: 'Quantity', zh: '数量'},
  quantities: {en: 'Quantities', zh: '库存数量'},
  category: {en: 'Category', zh: '品类'},
  photos: {en: 'Photos', zh: '照片'},
  stale: {en: 'Stale', zh: '待更新'},
  archived: {en: 'Archived', zh: '已归档'},
  short: {en: 'Short', zh: '不足'},
  shortfall: {
    en: 'The last count is {{amount}} below what is held for orders.',
    zh: '最近一次盘点比订单留货少 {{amount}}。',
  },
  neverConfirmed: {en: 'Never confirmed', zh: '尚未确认'},
  priceTiers: {en: 'Price tiers', zh: '阶梯价'},
  noPrice: {en: 'No price', zh: '未定价'},
  tierFrom: {en: 'From {{amount}}', zh: '{{amount}}起'},
  history: {en: 'History', zh: '变动记录'},
  moreChanges: {en: 'and {{changeCount}} more', zh: '另有 {{changeCount}} 项'},
  requests: {en: 'Requests', zh: '请求'},
  heldUntil: {en: 'Until {{day, calendarDate}}', zh: '留货至 {{day, calendarDate}}'},
  'answeredVia.app': {en: 'Answered in the app, {{time}}', zh: '{{time}} 在应用内回复'},
  'answeredVia.web': {en: 'Answered by warehouse link, {{time}}', zh: '{{time}} 通过仓库链接回复'},
});
