import {defineAreaTexts} from '../i18n/areaTexts';

export const stockRequestTexts = defineAreaTexts({
  errors: {
    stock_request_answered: {status: 409, en: 'Already answered', zh: '已回复过'},
    stock_request_expired: {
      status: 409,
      en: 'This request no longer needs an answer.',
      zh: '该请求已无需回复。',
    },
    insufficient_stock: {
      status: 409,
      en: '{{variant}} has only {{available, quantity}} available.',
      zh: '{{variant}} 的可用库存只有 {{available, quantity}}。',
    },
    quantities_differ: {
      status: 422,
      en: 'These numbers differ from the stock on record. Tap Changed to save them.',
      zh: '所填数量与记录不一致，请点“数量有变”保存。',
    },
    hold_order_not_confirmed: {
      status: 409,
      en: 'Stock can be held only for an order that is accepted and not yet shipped.',
      zh: '只能为已接单且尚未发货的订单留货。',
    },
    hold_for_rival_order: {
      status: 409,
      en: 'This supplier was offered the order and does not have it. A hold would show them a competitor’s progress.',
      zh: '该供应商收到过此订单但未承接，留货会向其透露其他供应商的进度。',
    },
    hold_date_in_past: {
      status: 422,
      en: 'Choose today or a later date.',
      zh: '请选择今天或之后的日期。',
    },
  },
  labels: {
    'stockRequestKind.check': {en: 'Stock check', zh: '库存核对'},
    'stockRequestKind.hold': {en: 'Hold request', zh: '留货请求'},
    'stockRequestState.open': {en: 'Awaiting answer', zh: '待回复'},
    'stockRequestState.same': {en: 'Same', zh: '数量不变'},
    'stockRequestState.changed': {en: 'Changed', zh: '数量有变'},
    'stockRequestState.out': {en: 'Out', zh: '断货'},
    'stockRequestState.hold_accepted': {en: 'Held', zh: '留货中'},
    'stockRequestState.hold_declined': {en: 'Declined', zh: '已拒绝'},
    'stockRequestState.expired': {en: 'No longer needed', zh: '已失效'},
    'holdEndReason.date_passed': {en: 'Hold ran out', zh: '留货已到期'},
    'holdEndReason.order_ended': {en: 'Order ended', zh: '订单已终止'},
    'holdEndReason.released': {en: 'Released', zh: '已解除留货'},
    'holdEndReason.shipped': {en: 'Shipped', zh: '已发货'},
  },
  notifications: {
    stock_check_requested: {
      topic: 'stock',
      en: 'Head office asks you to confirm the stock of {{styleNumber}}',
      zh: '总部请您核对 {{styleNumber}} 的库存',
    },
    stock_checks_requested: {
      topic: 'stock',
      en: 'Head office sent you {{requestCount}} stock checks',
      zh: '总部发来 {{requestCount}} 条库存核对',
    },
    stock_hold_requested: {
      topic: 'stock',
      en: 'Head office asks you to hold {{qty, quantity}} of {{styleNumber}}',
      zh: '总部请您为 {{styleNumber}} 留货，数量 {{qty, quantity}}',
    },
    stock_hold_ended: {
      topic: 'stock',
      en: 'The hold on {{qty, quantity}} of {{styleNumber}} has ended',
      zh: '{{styleNumber}} 的留货已结束，数量 {{qty, quantity}}',
    },
    warehouse_answered: {
      topic: 'stock',
      en: 'The warehouse answered for {{styleNumber}}: {{status, label}}',
      zh: '仓库已回复 {{styleNumber}}：{{status, label}}',
    },
  },
  orderEvents: {
    'hold.requested': {
      en: 'Asked to hold {{qty, quantity}} of {{styleNumber}}',
      zh: '请求为 {{styleNumber}} 留货，数量 {{qty, quantity}}',
    },
    'hold.accepted': {
      en: 'Agreed to hold {{qty, quantity}} of {{styleNumber}}',
      zh: '同意为 {{styleNumber}} 留货，数量 {{qty, quantity}}',
    },
    'hold.declined': {
      en: 'Declined to hold {{qty, quantity}} of {{styleNumber}}',
      zh: '拒绝为 {{styleNumber}} 留货，数量 {{qty, quantity}}',
    },
    'hold.ended': {
      en: 'The hold on {{styleNumber}} ended: {{status, label}}',
      zh: '{{styleNumber}} 的留货结束：{{status, label}}',
    },
    'hold.restored': {
      en: '{{qty, quantity}} of {{styleNumber}} went back into stock',
      zh: '{{styleNumber}} 已退回库存，数量 {{qty, quantity}}',
    },
  },
});
