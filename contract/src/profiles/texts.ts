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
