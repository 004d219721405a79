import {defineAreaTexts} from '../i18n/areaTexts';

export const staffTexts = defineAreaTexts({
  errors: {
    already_staff: {
      status: 422,
      en: 'This address already has a staff account.',
      zh: '该邮箱已有员工账号。',
    },
    staff_self_removal: {
      status: 409,
      en: 'You cannot remove yourself. Ask a colleague to do it.',
      zh: '不能移除自己，请让同事操作。',
    },
  },
  orderEvents: {
    'order.inherited': {
      en: 'Took over the order from a removed colleague',
      zh: '接手了已移除同事的订单',
    },
  },
});
