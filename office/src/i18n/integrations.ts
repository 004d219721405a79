import {defineTexts} from '@seamlane/contract';

export const integrations = defineTexts({
  description: {
    en: 'A key lets your own system run orders and read their events, in the name of the person who created it.',
    zh: '贵公司的系统可凭密钥以创建人的名义处理订单并读取订单事件。',
  },
  reference: {en: 'OpenAPI reference', zh: 'OpenAPI 文档'},
  create: {en: 'Create key', zh: '创建密钥'},
  name: {en: 'Name', zh: '名称'},
  nameHint: {en: 'The system that will use it, such as ERP', zh: '使用该密钥的系统，例如 ERP'},
  creator: {en: 'Created by', zh: '创建人'},
  createdAt: {en: 'Created', zh: '创建时间'},
  empty: {
    en: 'No keys yet. Create one to connect your own system.',
    zh: '暂无密钥。创建后即可对接贵公司的系统。',
  },
  token: {en: 'API key', zh: 'API 密钥'},
  shownOnce: {
    en: 'Copy this key now and keep it secret. It is not shown again.',
    zh: '请立即复制并妥善保管，此密钥不会再次显示。',
  },
  copy: {en: 'Copy', zh: '复制'},
  copied: {en: 'Copied', zh: '已复制'},
  done: {en: 'Done', zh: '完成'},
  revoke: {en: 'Revoke', zh: '撤销'},
  revokeTitle: {en: 'Revoke {{name}}?', zh: '撤销 {{name}}？'},
  revokeMessage: {
    en: 'Any system that uses this key loses access at once. This cannot be undone.',
    zh: '使用该密钥的系统将立即无法访问，且无法恢复。',
  },
});
