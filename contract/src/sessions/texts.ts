import {defineAreaTexts} from '../i18n/areaTexts';

export const sessionTexts = defineAreaTexts({
  errors: {
    invalid_credentials: {
      status: 401,
      en: 'The e-mail or password is not right.',
      zh: '邮箱或密码不正确。',
    },
  },
});
