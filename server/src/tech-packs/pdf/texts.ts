import {createTranslator} from '../../platform/translator';

export const translate = createTranslator({
  techPack: {en: 'TECH PACK', zh: '工艺单'},
  version: {en: 'Version {{version}}', zh: '第 {{version}} 版'},
  page: {en: 'Page {{page}} of {{pageCount}}', zh: '第 {{page}} 页，共 {{pageCount}} 页'},
  checkVersion: {
    en: 'Before cutting, check in Seamlane that version {{version}} is still the latest.',
    zh: '开裁前，请在 Seamlane 中确认第 {{version}} 版仍为最新版本。',
  },
  missingCharacters: {
    en: '{{mark}} stands for a character that cannot be printed. Read that text in Seamlane.',
    zh: '{{mark}} 表示无法打印的字符，请在 Seamlane 中查看原文。',
  },
  quantity: {en: 'Quantity', zh: '数量'},
  dueDate: {en: 'Due date', zh: '交货期'},
  sizes: {en: 'Sizes', zh: '尺码'},
  note: {en: 'Note from head office', zh: '总部说明'},
  changesSince: {en: 'Changes since version {{version}}', zh: '相对第 {{version}} 版的变更'},
  moreChanges: {
    en: 'And {{total}} more, highlighted below.',
    zh: '另有 {{total}} 处，已在下文标出。',
  },
  measurementsIn: {en: 'Measurements ({{unit, label}})', zh: '尺寸表（{{unit, label}}）'},
  openInApp: {en: 'Open this file in Seamlane', zh: '请在 Seamlane 中打开此文件'},
});
