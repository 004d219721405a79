import {defineTexts} from '@seamlane/contract';

export const suppliers = defineTexts({
  description: {
    en: 'What each supplier makes, on what terms and with which certificates.',
    zh: '查看各供应商的产品、合作条件和资质证书。',
  },
  search: {en: 'Name, city, product or certificate', zh: '名称、城市、产品或证书'},
  status: {en: 'Status', zh: '状态'},
  anyWorkMode: {en: 'Any work type', zh: '全部合作方式'},
  anyService: {en: 'Any service', zh: '全部服务'},
  anyQualityLevel: {en: 'Any quality', zh: '全部档次'},
  empty: {
    en: 'No supplier is approved yet. Approved applications appear here.',
    zh: '暂无已通过审核的供应商，入驻申请通过后会显示在这里。',
  },
  noMatches: {en: 'No supplier matches these filters.', zh: '没有符合筛选条件的供应商。'},
  moreCount: {en: '+{{hiddenCount}} more', zh: '另有 {{hiddenCount}} 项'},
  terms: {
    en: 'MOQ {{moq, quantity}} · {{dispatchTime}}',
    zh: '起订量 {{moq, quantity}} · {{dispatchTime}}',
  },
  dayCount_zero: {en: 'Same day', zh: '当天'},
  dayCount_one: {en: '{{count}} day', zh: '{{count}} 天'},
  dayCount_other: {en: '{{count}} days', zh: '{{count}} 天'},

  notProvided: {en: 'Not provided', zh: '未填写'},
  about: {en: 'About', zh: '企业概况'},
  contact: {en: 'Contact', zh: '联系方式'},
  email: {en: 'E-mail', zh: '邮箱'},
  localTime: {en: 'Local time', zh: '当地时间'},
  updatedAt: {en: 'Profile updated', zh: '资料更新时间'},
  application: {en: 'View application', zh: '查看入驻申请'},
  noExpiry: {en: 'No expiry date', zh: '未注明有效期'},
  expiry: {en: 'Expiry: {{expiresOn, calendarDate}}', zh: '有效期至 {{expiresOn, calendarDate}}'},
});
