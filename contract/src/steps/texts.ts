import {defineAreaTexts} from '../i18n/areaTexts';

export const stepTexts = defineAreaTexts({
  errors: {
    step_out_of_order: {
      status: 409,
      en: 'Finish {{step, label}} first. Steps are done in order.',
      zh: '请先完成“{{step, label}}”，各步骤须按顺序完成。',
    },
    step_needs_acceptance: {
      status: 409,
      en: '{{step, label}} can be marked done once the order is accepted.',
      zh: '接单后才能将“{{step, label}}”标记为完成。',
    },
    step_already_done: {
      status: 409,
      en: '{{step, label}} is already done.',
      zh: '“{{step, label}}”已完成。',
    },
    step_not_undoable: {
      status: 409,
      en: 'Only the last done step can be undone.',
      zh: '只能撤销最后一个已完成的步骤。',
    },
    shipment_required: {
      status: 422,
      en: 'Shipping needs a carrier, a tracking number and a quantity.',
      zh: '发货需填写承运商、运单号和数量。',
    },
    delay_date_too_early: {
      status: 422,
      en: 'The new date must be later than {{date, calendarDate}}.',
      zh: '新日期必须晚于 {{date, calendarDate}}。',
    },
    planned_date_in_past: {
      status: 422,
      en: 'Choose {{date, calendarDate}} or later.',
      zh: '请选择 {{date, calendarDate}} 或之后的日期。',
    },
    planned_dates_out_of_order: {
      status: 422,
      en: 'This cannot be before {{step, label}}.',
      zh: '不能早于“{{step, label}}”的日期。',
    },
  },
  labels: {
    shipsLate_one: {en: 'Ships 1 day late', zh: '预计延误 1 天'},
    shipsLate_other: {en: 'Ships {{count}} days late', zh: '预计延误 {{count}} 天'},
  },
  systemMessages: {
    step_done: {en: '{{step, label}} marked done', zh: '“{{step, label}}”已完成'},
    step_undone: {
      en: '{{step, label}} reopened: {{reason}}',
      zh: '“{{step, label}}”已撤销完成：{{reason}}',
    },
    step_delayed: {
      en: '{{step, label}} delayed to {{date, calendarDate}}: {{reason}}',
      zh: '“{{step, label}}”延期至 {{date, calendarDate}}：{{reason}}',
    },
    step_photos_added: {en: 'Photos added to {{step, label}}', zh: '“{{step, label}}”新增了照片'},
    steps_replanned: {en: 'Head office changed the planned dates', zh: '总部调整了计划日期'},
    shipment_sent: {
      en: 'Shipped {{quantity, quantity}} {{unit, label}} by {{carrier}}, tracking number {{trackingNumber}}',
      zh: '已发货 {{quantity, quantity}} {{unit, label}}，{{carrier}}，运单号 {{trackingNumber}}',
    },
  },
  notifications: {
    step_due: {
      topic: 'production',
      en: '{{step, label}} is due on {{date, calendarDate}}.',
      zh: '“{{step, label}}”计划于 {{date, calendarDate}} 完成。',
    },
    step_reopened: {
      topic: 'production',
      en: 'Head office reopened {{step, label}}: {{reason}}',
      zh: '总部撤销了“{{step, label}}”的完成状态：{{reason}}',
    },
    steps_replanned: {
      topic: 'production',
      en: 'Head office changed the planned dates.',
      zh: '总部调整了计划日期。',
    },
  },
  orderEvents: {
    'step.completed': {en: 'Marked {{step, label}} done', zh: '已完成“{{step, label}}”'},
    'step.undone': {
      en: 'Reopened {{step, label}}: {{reason}}',
      zh: '已撤销“{{step, label}}”：{{reason}}',
    },
    'step.delayed': {
      en: 'Delayed {{step, label}} to {{date, calendarDate}}: {{reason}}',
      zh: '“{{step, label}}”延期至 {{date, calendarDate}}：{{reason}}',
    },
    'step.photos_added': {
      en: 'Added photos to {{step, label}}',
      zh: '为“{{step, label}}”添加了照片',
    },
    'steps.replanned': {en: 'Changed the planned dates', zh: '已调整计划日期'},
    'shipment.sent': {
      en: 'Sent {{quantity, quantity}} {{unit, label}} by {{carrier}}, tracking number {{trackingNumber}}',
      zh: '已发出 {{quantity, quantity}} {{unit, label}}，{{carrier}}，运单号 {{trackingNumber}}',
    },
  },
});
