import {commonTexts} from '@seamlane/client';
import {defineTexts} from '@seamlane/contract';

export const common = defineTexts({
  ...commonTexts,
  attention: {en: 'Needs attention', zh: '待处理'},
  orders: {en: 'Orders', zh: '订单'},
  stock: {en: 'Ready stock', zh: '现货'},
  suppliers: {en: 'Suppliers', zh: '供应商'},
  applications: {en: 'Applications', zh: '入驻申请'},
  agreement: {en: 'Agreement', zh: '合作协议'},
  staff: {en: 'Staff', zh: '员工'},
  apiKeys: {en: 'API keys', zh: 'API 密钥'},
  menu: {en: 'Menu', zh: '菜单'},
  account: {en: 'Account', zh: '账号'},
  'theme.light': {en: 'Light theme', zh: '浅色主题'},
  'theme.dark': {en: 'Dark theme', zh: '深色主题'},
  previousPage: {en: 'Previous', zh: '上一页'},
  nextPage: {en: 'Next', zh: '下一页'},
  uploading: {en: 'Uploading {{percent}}%', zh: '上传中 {{percent}}%'},
  viewFile: {en: 'View {{name}}', zh: '查看 {{name}}'},
  pageFailed: {en: 'This page ran into a problem.', zh: '页面出现问题。'},
});
