import {defineAreaTexts} from '../i18n/areaTexts';

export const orderTexts = defineAreaTexts({
  errors: {
    order_status_conflict: {
      status: 409,
      en: 'That cannot be done while the order is “{{status, label}}”.',
      zh: '订单当前状态为“{{status, label}}”，无法执行该操作。',
    },
    due_date_in_past: {
      status: 422,
      en: 'The due date has passed. Choose today or a later date.',
      zh: '交货期已过，请选择今天或之后的日期。',
    },
    breakdown_total_mismatch: {
      status: 422,
      en: 'The sizes and colours add up to {{total, quantity}}.',
      zh: '尺码颜色明细合计为 {{total, quantity}}。',
    },
    order_export_too_large: {
      status: 422,
      en: 'At most {{maximum, quantity}} orders can be exported at once. Narrow the filters.',
      zh: '一次最多导出 {{maximum, quantity}} 个订单，请缩小筛选范围。',
    },
  },
  systemMessages: {
    order_edited: {en: 'Head office changed the order details', zh: '总部修改了订单内容'},
    order_due_date_moved: {
      en: 'The due date moved from {{previousDate, calendarDate}} to {{dueDate, calendarDate}}',
      zh: '交货期由 {{previousDate, calendarDate}} 调整为 {{dueDate, calendarDate}}',
    },
    order_cancelled: {en: 'Order cancelled: {{reason}}', zh: '订单已取消：{{reason}}'},
    order_closed: {en: 'Head office closed the order', zh: '总部已完结订单'},
  },
  notifications: {
    order_edited: {topic: 'offers', en: 'The offer’s details changed.', zh: '订单内容有修改。'},
    order_clarified: {
      topic: 'messages',
      en: 'Head office sent a clarification.',
      zh: '总部发来了补充说明。',
    },
    order_due_date_moved: {
      topic: 'production',
      en: 'The due date is now {{dueDate, calendarDate}}.',
      zh: '交货期调整为 {{dueDate, calendarDate}}。',
    },
    order_cancelled: {
      topic: 'production',
      en: 'The order was cancelled: {{reason}}',
      zh: '订单已取消：{{reason}}',
    },
    order_closed: {
      topic: 'production',
      en: 'Head office closed the order.',
      zh: '总部已完结订单。',
    },
  },
  orderEvents: {
    'order.created': {en: 'Created the order', zh: '已创建订单'},
    'order.repeated': {en: 'Created as a repeat of {{reference}}', zh: '由 {{reference}} 翻单创建'},
    'order.edited': {en: 'Edited the order', zh: '已修改订单'},
    'order.due_date_moved': {
      en: 'Moved the due date from {{previousDate, calendarDate}} to {{dueDate, calendarDate}}',
      zh: '交货期由 {{previousDate, calendarDate}} 调整为 {{dueDate, calendarDate}}',
    },
    'order.reassigned': {
      en: 'Made {{staffOwnerName}} the owner',
      zh: '负责人改为 {{staffOwnerName}}',
    },
    'order.clarified': {
      en: 'Sent a clarification to all suppliers',
      zh: '已向所有供应商发送补充说明',
    },
    'order.supplier_closed': {en: 'The supplier closed its account', zh: '供应商已注销账号'},
    'order.started': {en: 'Production started', zh: '已开始生产'},
    'order.shipped': {en: 'The order shipped', zh: '订单已发货'},
    'order.reopened': {en: 'The shipment was undone', zh: '发货已撤销'},
    'order.cancelled': {en: 'Cancelled the order: {{reason}}', zh: '已取消订单：{{reason}}'},
    'order.closed': {en: 'Closed the order', zh: '已完结订单'},
  },
});
