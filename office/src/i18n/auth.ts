import {authTexts} from '@seamlane/client/accounts';
import {defineTexts} from '@seamlane/contract';

export const auth = defineTexts({
  ...authTexts,
  title: {en: 'Seamlane back office', zh: 'Seamlane 总部后台'},
  toggleCharacters: {en: 'Show or hide characters', zh: '显示或隐藏字符'},
  setOrResetPassword: {en: 'Set or reset password', zh: '设置或重置密码'},
  backToSignIn: {en: 'Back to sign-in', zh: '返回登录'},
  setPasswordTitle: {en: 'Set your password', zh: '设置密码'},
  setPasswordHint: {
    en: 'Newly invited, or forgot your password? We will e-mail you a code.',
    zh: '刚收到邀请或忘记密码？我们将通过邮件发送验证码。',
  },
  codeSentIfStaff: {
    en: 'If {{email}} has a staff account, a {{length}}-digit code is on its way.',
    zh: '如果 {{email}} 是员工账号，您将收到 {{length}} 位验证码。',
  },
});
