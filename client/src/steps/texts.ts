import {defineTexts} from '@seamlane/contract';

/** Both clients include these in their `steps` namespace. */
export const timelineTexts = defineTexts({
  projectedShipDate: {en: 'Projected ship date', zh: '预计发货日期'},
  shipDate: {en: 'Ship date', zh: '发货日期'},
  dueOn: {en: 'Due {{date, calendarDate}}', zh: '交货期 {{date, calendarDate}}'},
  onTrack: {en: 'On track', zh: '进度正常'},
  shippedOnTime: {en: 'On time', zh: '按期发货'},
  shippedLate_one: {en: '1 day late', zh: '延误 1 天'},
  shippedLate_other: {en: '{{count}} days late', zh: '延误 {{count}} 天'},
  progress: {en: '{{done}} of {{total}} steps done', zh: '已完成 {{done}}/{{total}} 步'},

  'status.pending': {en: 'Pending', zh: '未开始'},
  'status.in_progress': {en: 'In progress', zh: '进行中'},
  'status.done': {en: 'Done', zh: '已完成'},
  'status.delayed': {en: 'Delayed', zh: '已延期'},
  withHeadOffice: {en: 'With head office', zh: '待总部确认'},
  overdue_one: {en: '1 day overdue', zh: '逾期 1 天'},
  overdue_other: {en: '{{count}} days overdue', zh: '逾期 {{count}} 天'},
  plannedFor: {en: 'Planned for {{date, calendarDate}}', zh: '计划 {{date, calendarDate}}'},
  firstPlannedFor: {
    en: 'First planned for {{date, calendarDate}}',
    zh: '原计划 {{date, calendarDate}}',
  },

  'entry.done': {en: 'Marked done', zh: '标记完成'},
  'entry.undone': {en: 'Reopened', zh: '撤销完成'},
  'entry.restarted': {en: 'Reset for the new offer', zh: '因重新派单而重置'},
  'entry.delayed': {
    en: 'Delayed to {{newDate, calendarDate}}',
    zh: '延期至 {{newDate, calendarDate}}',
  },
  'entry.replanned': {
    en: 'Plan moved to {{newDate, calendarDate}}',
    zh: '计划调整为 {{newDate, calendarDate}}',
  },
  'entry.photos_added': {en: 'Photos added', zh: '新增照片'},
  staffName: {en: '{{name}} (head office)', zh: '{{name}}（总部）'},

  round: {en: 'Round {{number}}', zh: '第 {{number}} 轮'},
  'round.submitted': {en: 'Awaiting approval', zh: '待确认'},
  'round.approved': {en: 'Approved', zh: '已确认'},
  'round.changes_requested': {en: 'Changes requested', zh: '需修改'},
  'round.withdrawn': {en: 'Withdrawn', zh: '已撤回'},
  courierNumber: {en: 'Courier number', zh: '快递单号'},
  measurements: {en: 'Measurements', zh: '实测尺寸'},
  inTolerance: {en: 'In tolerance', zh: '公差内'},
  outOfTolerance: {en: 'Out of tolerance', zh: '超出公差'},
  allInTolerance: {en: '{{total}} of {{total}} in tolerance', zh: '{{total}} 项均在公差内'},
  someOutOfTolerance: {
    en: '{{outCount}} of {{total}} out of tolerance',
    zh: '{{total}} 项中 {{outCount}} 项超出公差',
  },

  carrier: {en: 'Carrier', zh: '承运商'},
  trackingNumber: {en: 'Tracking number', zh: '运单号'},
  quantityShipped: {en: 'Quantity shipped', zh: '发货数量'},
  shippedOfOrdered: {
    en: '{{shipped, quantity}} of {{ordered, quantity}} {{unit, label}}',
    zh: '{{shipped, quantity}} / {{ordered, quantity}} {{unit, label}}',
  },

  undo: {en: 'Undo', zh: '撤销'},
  undoTitle: {en: 'Reopen {{step, label}}', zh: '撤销“{{step, label}}”'},
  reopen: {en: 'Reopen', zh: '确认撤销'},
  reason: {en: 'Reason', zh: '原因'},
});
