import {defineAreaTexts} from '../i18n/areaTexts';

export const threadTexts = defineAreaTexts({
  errors: {
    thread_read_only: {
      status: 409,
      en: 'This order has ended, so it can only be read.',
      zh: '该订单已结束，仅可查看。',
    },
  },
});
