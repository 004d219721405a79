import {timelineTexts} from '@seamlane/client/steps';
import {defineTexts} from '@seamlane/contract';

export const steps = defineTexts({
  ...timelineTexts,
  offerNotice: {
    en: 'You can start on the sample now. It does not reserve the order.',
    zh: '现在即可开始打样，但打样不代表已锁定订单。',
  },
  offlineNotice: {en: 'Updating steps needs a connection.', zh: '更新进度需要联网。'},
  approvalHint: {
    en: 'Mark this done yourself only if head office has approved the sample another way.',
    zh: '仅当总部已通过其他方式确认样品时，才自行标记完成。',
  },
  photosShared: {en: 'Photos shared with head office', zh: '照片已发送给总部'},
  markDone: {en: 'Mark done', zh: '标记完成'},
  reportDelay: {en: 'Report delay', zh: '报告延期'},
  addPhotos: {en: 'Add photos', zh: '添加照片'},
  history: {en: 'History and photos', zh: '记录与照片'},
  sampleRounds: {en: 'Sample rounds ({{total}})', zh: '打样记录（{{total}}）'},
  photos: {en: 'Photos', zh: '照片'},
  sharePhotos: {en: 'Share photos', zh: '发送照片'},
  newDate: {en: 'New date', zh: '新日期'},
  newDateHint: {
    en: 'Choose a day after {{date, calendarDate}}.',
    zh: '请选择 {{date, calendarDate}} 之后的日期。',
  },
  delayNotice: {
    en: 'The order is still due {{date, calendarDate}} unless head office moves it.',
    zh: '除非总部调整，订单交货期仍为 {{date, calendarDate}}。',
  },
  sampleSubtitle: {
    en: 'Round {{number}}. All details are optional.',
    zh: '第 {{number}} 轮，以下内容均为选填。',
  },
  note: {en: 'Note', zh: '备注'},
  addMeasurements: {en: 'Add measurements', zh: '填写实测尺寸'},
  measuredValue: {en: '{{point}}, size {{size}}', zh: '{{point}}，{{size}} 码'},
  target: {en: 'Target {{value}} {{tolerance}}', zh: '标准 {{value}} {{tolerance}}'},
  checkSize: {en: 'Check the values of size {{size}}.', zh: '请检查 {{size}} 码的数值。'},
});
