import {defineAreaTexts} from '../i18n/areaTexts';

export const stockTexts = defineAreaTexts({
  errors: {
    style_number_taken: {
      status: 422,
      en: 'Another item already has this style number.',
      zh: '该款号已被其他商品使用。',
    },
    price_tiers_not_increasing: {
      status: 422,
      en: 'Enter more than {{previous, quantity}}.',
      zh: '须大于上一档的 {{previous, quantity}}。',
    },
    stock_quantity_required: {
      status: 422,
      en: 'Enter at least one quantity. 0 means out of stock.',
      zh: '请至少填写一个数量，0 表示断货。',
    },
    too_many_variants: {
      status: 422,
      en: 'An item can have at most {{maximum}} quantities.',
      zh: '每个商品最多 {{maximum}} 个规格。',
    },
    variant_recounted: {
      status: 409,
      en: '{{variant}} was recounted to {{qty, quantity}} while you were editing. Check the quantities and save again.',
      zh: '在您编辑期间，{{variant}} 已盘点为 {{qty, quantity}}。请核对数量后重新保存。',
    },
    variant_in_use: {
      status: 409,
      en: '{{variant}} has a hold or an open request, so it cannot be removed or renamed yet.',
      zh: '{{variant}} 有留货或待回复的请求，暂时不能删除或改名。',
    },
    variant_unknown: {
      status: 409,
      en: 'The colours or sizes of this item have changed. Open it again.',
      zh: '该商品的颜色或尺码已变更，请重新打开。',
    },
    item_archived: {status: 409, en: 'This item is archived.', zh: '该商品已归档。'},
    item_held: {
      status: 409,
      en: 'This item is held for an order. Archive it after the hold ends.',
      zh: '该商品正在为订单留货，请在留货结束后再归档。',
    },
  },
  labels: {
    'ledgerReason.edit': {en: 'Quantities entered', zh: '录入数量'},
    'ledgerReason.recount': {en: 'Recounted', zh: '盘点'},
    'ledgerReason.confirmation': {en: 'Confirmed as same', zh: '确认数量不变'},
    'ledgerReason.import': {en: 'Imported', zh: '表格导入'},
    'ledgerReason.check': {en: 'Stock check answered', zh: '回复库存核对'},
    'ledgerReason.hold_accepted': {en: 'Hold accepted', zh: '同意留货'},
    'ledgerReason.hold_declined': {en: 'Hold declined', zh: '拒绝留货'},
    'ledgerReason.hold_ended': {en: 'Hold ended', zh: '留货结束'},
    'ledgerReason.shipment': {en: 'Shipped', zh: '发货出库'},
    'ledgerReason.shipment_undone': {en: 'Shipping undone', zh: '撤销发货'},
    'ledgerActor.supplier': {en: 'Supplier', zh: '供应商'},
    'ledgerActor.former_member': {en: 'Former member', zh: '前成员'},
    'ledgerActor.staff': {en: 'Head office', zh: '总部'},
    'ledgerActor.warehouse': {en: 'Warehouse link', zh: '仓库链接'},
    'ledgerActor.system': {en: 'Automatic', zh: '系统自动'},
  },
  notifications: {
    stock_shortfall: {
      topic: 'stock',
      en: '{{styleNumber}} is {{qty, quantity}} short of what is held',
      zh: '{{styleNumber}} 的库存比留货数量少 {{qty, quantity}}',
    },
  },
  orderEvents: {
    'shortfall.detected': {
      en: '{{styleNumber}} is {{qty, quantity}} short of what is held',
      zh: '{{styleNumber}} 的库存比留货数量少 {{qty, quantity}}',
    },
  },
});
