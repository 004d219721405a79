import {defineAreaTexts} from '../i18n/areaTexts';

export const applicationTexts = defineAreaTexts({
  errors: {
    agreement_not_accepted: {
      status: 422,
      en: 'Tick the box to accept the agreement.',
      zh: '请勾选以同意协议。',
    },
    agreement_changed: {
      status: 409,
      en: 'The agreement has just been updated. Read it and accept it again.',
      zh: '协议刚刚更新，请重新阅读并同意。',
    },
    agreement_version_conflict: {
      status: 409,
      en: 'A colleague has published a newer version. Read it before you publish yours.',
      zh: '同事已发布新版本，请先查看后再发布。',
    },
    application_already_submitted: {
      status: 409,
      en: 'Your application has already been submitted.',
      zh: '您的申请已提交。',
    },
    application_not_pending: {
      status: 409,
      en: 'This application is no longer waiting for review.',
      zh: '该申请已不在待审核状态。',
    },
  },
  labels: {
    'contactRole.proprietor': {en: 'Business owner', zh: '老板 / 法人'},
    'contactRole.general_manager': {en: 'General manager', zh: '总经理 / 厂长'},
    'contactRole.sales': {en: 'Sales', zh: '业务'},
    'contactRole.merchandiser': {en: 'Merchandiser', zh: '跟单'},
    'contactRole.production': {en: 'Production manager', zh: '生产主管'},
    'contactRole.other': {en: 'Other', zh: '其他'},
  },
  notifications: {
    application_approved: {
      topic: 'business',
      en: 'Your application is approved. You can now receive orders.',
      zh: '入驻申请已通过，现在可以接单了。',
    },
    application_rejected: {
      topic: 'business',
      en: 'Your application was not approved: {{reason}}',
      zh: '入驻申请未通过：{{reason}}',
    },
  },
});
