import {timelineTexts} from '@seamlane/client/steps';
import {defineTexts} from '@seamlane/contract';

export const steps = defineTexts({
  ...timelineTexts,
  editPlan: {en: 'Edit planned dates', zh: '调整计划日期'},
  planNotice: {
    en: 'The ship date is projected from the new plan. The order stays due {{date, calendarDate}}.',
    zh: '预计发货日期将按新计划推算，订单交货期仍为 {{date, calendarDate}}。',
  },
  'decide.approved': {en: 'Approve sample', zh: '确认样品'},
  'decide.changes_requested': {en: 'Ask for changes', zh: '要求修改'},
  'comment.approved': {en: 'Comment (optional)', zh: '意见（选填）'},
  'comment.changes_requested': {en: 'What should change', zh: '修改意见'},
  measuredAgainst: {
    en: 'In cm, against tech pack version {{version}}',
    zh: '单位：厘米，对照第 {{version}} 版工艺单',
  },
  'column.point': {en: 'Point', zh: '部位'},
  'column.size': {en: 'Size', zh: '尺码'},
  'column.target': {en: 'Target', zh: '标准'},
  'column.measured': {en: 'Measured', zh: '实测'},
  'column.result': {en: 'Result', zh: '结果'},
});
