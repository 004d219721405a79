import {defineTexts} from '@seamlane/contract';

export const profile = defineTexts({
  editProfile: {en: 'Edit profile', zh: '编辑资料'},
  fillWithAi: {en: 'Fill with AI', zh: 'AI 智能填写'},
  fillWithAiHint: {
    en: 'From your licence, certificates and brochures',
    zh: '从营业执照、证书和宣传册中识别',
  },
  saveFirstTitle: {en: 'Save your changes first?', zh: '先保存当前修改？'},
  saveFirstMessage: {
    en: 'Fill with AI adds to your saved profile.',
    zh: 'AI 智能填写会在已保存的资料上补充内容。',
  },
  saveAndContinue: {en: 'Save and continue', zh: '保存并继续'},
  saved: {en: 'Profile saved', zh: '资料已保存'},

  completeness: {en: 'Profile {{percent}}% complete', zh: '资料完整度 {{percent}}%'},
  completenessHint: {
    en: 'Head office matches orders to your profile. Still to add:',
    zh: '总部根据企业资料匹配订单。还需补充：',
  },
  emptyForMember: {
    en: 'The owner has not filled in the profile yet.',
    zh: '管理员尚未填写企业资料。',
  },

  business: {en: 'Business', zh: '基本信息'},
  textLanguage: {en: 'Description language', zh: '简介语言'},
  'description.en': {en: 'Description in English', zh: '英文简介'},
  'description.zh': {en: 'Description in Chinese', zh: '中文简介'},
  descriptionHint: {
    en: 'One language is enough. Readers see the other when theirs is empty.',
    zh: '填写一种语言即可，缺少的语言会显示另一种。',
  },
  categoriesLabel: {en: 'What you make', zh: '您生产或供应的产品'},
  servicesLabel: {en: 'What you offer', zh: '您提供的服务'},
  qualityPill: {en: '{{level}} quality', zh: '{{level}}品质'},
  noPhotos: {
    en: 'Show your best work in up to {{maxCount}} photos.',
    zh: '最多上传 {{maxCount}} 张照片，展示您的代表产品。',
  },
  photoCount: {en: '{{photoCount}} of {{maxCount}}', zh: '{{photoCount}} / {{maxCount}}'},

  'workModeHint.ready_stock': {en: 'Goods on hand, shipped as they are', zh: '库存商品，原样发货'},
  'workModeHint.branded_ready_stock': {
    en: 'Goods on hand, with the buyer’s label or print',
    zh: '在现货上加客户的商标或印花',
  },
  'workModeHint.custom': {en: 'Made to the buyer’s tech pack', zh: '按客户工艺单生产'},
  'workModeHint.materials': {en: 'Supplies for other factories', zh: '为其他工厂供应材料'},
  days: {en: 'days', zh: '天'},
  moqTerm: {en: 'MOQ {{moq, quantity}}', zh: '起订量 {{moq, quantity}}'},
  dispatchTerm_zero: {en: 'Ships the same day', zh: '当天发货'},
  dispatchTerm_one: {en: 'Ships in {{count}} day', zh: '{{count}} 天发货'},
  dispatchTerm_other: {en: 'Ships in {{count}} days', zh: '{{count}} 天发货'},

  certificate: {en: 'Certificate', zh: '证书'},
  addCertificate: {en: 'Add a certificate', zh: '添加证书'},
  certificateName: {en: 'Certificate name', zh: '证书名称'},
  certificateNameHint: {
    en: 'For example OEKO-TEX, GOTS, BSCI or ISO 9001',
    zh: '例如 OEKO-TEX、GOTS、BSCI 或 ISO 9001',
  },
  expiryDate: {en: 'Expiry date', zh: '有效期至'},
  expiryDateHint: {en: 'Leave it empty if it does not expire.', zh: '长期有效的证书可不填。'},
  ambiguousExpiryHint: {
    en: 'Choose the date that the certificate means.',
    zh: '请选择证书上实际表示的日期。',
  },
  certificateFile: {en: 'Certificate file', zh: '证书文件'},
  attachFile: {en: 'Attach a photo or PDF', zh: '上传照片或 PDF'},
  replaceFile: {en: '{{size}} · Tap to replace', zh: '{{size}} · 点击更换'},
  noExpiry: {en: 'No expiry date', zh: '未注明有效期'},
  'expiry.valid': {
    en: 'Valid until {{expiresOn, calendarDate}}',
    zh: '有效期至 {{expiresOn, calendarDate}}',
  },
  'expiry.expiring': {
    en: 'Expires soon: {{expiresOn, calendarDate}}',
    zh: '即将到期：{{expiresOn, calendarDate}}',
  },
  'expiry.expired': {
    en: 'Expired on {{expiresOn, calendarDate}}',
    zh: '已于 {{expiresOn, calendarDate}} 过期',
  },

  site: {en: 'Site', zh: '厂区'},
  addSite: {en: 'Add a site', zh: '添加厂区'},
  siteName: {en: 'Site name', zh: '厂区名称'},
  siteNameHint: {en: 'For example Main factory or Warehouse', zh: '例如总厂、二厂或仓库'},
  siteCity: {en: 'Site city', zh: '厂区所在城市'},
  removeEntry: {en: 'Remove {{name}}', zh: '移除{{name}}'},
});
