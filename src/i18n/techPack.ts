import {defineTexts} from '@seamlane/contract';

export const techPack = defineTexts({
  empty: {
    en: 'No tech pack yet. You will be notified when head office publishes one.',
    zh: '暂无工艺单。总部发布后会通知您。',
  },
  version: {en: 'Version {{version}}', zh: '第 {{version}} 版'},
  downloadPdf: {en: 'Download PDF', zh: '下载 PDF'},
  acknowledge: {en: 'Acknowledge version {{version}}', zh: '确认第 {{version}} 版'},
  acknowledged: {
    en: 'Head office knows that you have version {{version}}.',
    zh: '已告知总部您确认了第 {{version}} 版。',
  },
  acknowledgedBy: {en: 'Acknowledged by {{name}}, {{time}}', zh: '{{name}} 已于 {{time}} 确认'},
  changesSince_one: {
    en: '1 change since version {{version}}',
    zh: '相对第 {{version}} 版有 1 处变更',
  },
  changesSince_other: {
    en: '{{count}} changes since version {{version}}',
    zh: '相对第 {{version}} 版有 {{count}} 处变更',
  },
  showAllChanges: {en: 'Show all {{total}} changes', zh: '查看全部 {{total}} 处变更'},
  lengthUnit: {en: 'Unit of length', zh: '长度单位'},
});
