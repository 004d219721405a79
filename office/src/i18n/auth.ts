import {defineTexts} from '@seamlane/contract';

export const auth = defineTexts({
  title: {en: 'Seamlane back office', zh: 'Seamlane 总部后台'},
  email: {en: 'E-mail', zh: '邮箱'},
  password: {en: 'Password', zh: '密码'},
  signIn: {en: 'Sign in', zh: '登录'},
});
