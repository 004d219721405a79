import {defineAreaTexts} from '../i18n/areaTexts';

export const profileTexts = defineAreaTexts({
  errors: {
    profile_photo_limit: {
      status: 409,
      en: 'A profile holds at most {{maxCount}} photos. Remove one to add another.',
      zh: '企业资料最多 {{maxCount}} 张照片，请先移除一张再添加。',
    },
  },
  labels: {
    'profileField.legalName': {en: 'Legal name', zh: '企业名称'},
    'profileField.city': {en: 'City', zh: '所在城市'},
    'profileField.description': {en: 'Description', zh: '企业简介'},
    'profileField.categories': {en: 'Product categories', zh: '产品品类'},
    'profileField.workModes': {en: 'Ways of working', zh: '合作方式'},
    'profileField.services': {en: 'Services', zh: '服务项目'},
    'profileField.qualityLevel': {en: 'Quality level', zh: '品质档次'},
    'profileField.certificates': {en: 'Certificates', zh: '资质证书'},
    'profileField.sites': {en: 'Sites', zh: '厂区'},
    'profileField.photos': {en: 'Product photos', zh: '产品照片'},
    'profileField.moq': {en: 'MOQ', zh: '起订量'},
    'profileField.dispatchDays': {en: 'Dispatch time', zh: '发货时效'},
    'certificateStatus.valid': {en: 'Valid', zh: '有效'},
    'certificateStatus.expiring': {en: 'Expires soon', zh: '即将到期'},
    'certificateStatus.expired': {en: 'Expired', zh: '已过期'},
  },
  notifications: {
    certificate_expiring: {
      topic: 'business',
      en: 'Your {{name}} certificate expires on {{expiresOn, calendarDate}}. Upload the renewed one.',
      zh: '您的 {{name}} 证书将于 {{expiresOn, calendarDate}} 到期，请上传续期后的证书。',
    },
  },
});
