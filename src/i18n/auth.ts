import {defineTexts} from '@seamlane/contract';

export const auth = defineTexts({
  tagline: {en: 'Orders, samples and stock in one place', zh: '接单、打样、现货，一处搞定'},
  email: {en: 'E-mail', zh: '邮箱'},
  password: {en: 'Password', zh: '密码'},
  signIn: {en: 'Sign in', zh: '登录'},
});
