import {authTexts} from '@seamlane/client/accounts';
import {defineTexts} from '@seamlane/contract';

export const auth = defineTexts({
  ...authTexts,
  tagline: {en: 'Orders, samples and stock in one place', zh: '接单、打样、现货，一处搞定'},
  name: {en: 'Your name', zh: '您的姓名'},
  useCode: {en: 'Use a one-time code', zh: '使用验证码'},
  forgotPassword: {en: 'Forgot password?', zh: '忘记密码？'},
  createAccount: {en: 'Create account', zh: '注册账号'},
  sessionEnded: {
    en: 'You were signed out. Sign in again to continue.',
    zh: '登录已失效，请重新登录。',
  },
  'title.sign_up': {en: 'Create your account', zh: '注册账号'},
  'subtitle.sign_up': {
    en: 'Then apply as a supplier, or join your team.',
    zh: '注册后即可申请入驻，或加入您的团队。',
  },
  'title.sign_in': {en: 'Sign in with a code', zh: '验证码登录'},
  'subtitle.sign_in': {
    en: 'No password needed. New to Seamlane? This creates your account too.',
    zh: '无需密码。未注册的邮箱验证后即可创建账号。',
  },
  'title.reset_password': {en: 'Reset your password', zh: '重置密码'},
  'subtitle.reset_password': {
    en: 'We will e-mail you a code to set a new one.',
    zh: '我们将通过邮件发送验证码，用于设置新密码。',
  },
  optionalPasswordHint: {
    en: 'At least 8 characters. Leave it empty to sign in with codes.',
    zh: '至少 8 个字符。也可留空，以后用验证码登录。',
  },
  newAccountHint: {
    en: 'Welcome! Your team and head office will see this name.',
    zh: '欢迎使用！团队和总部将看到此姓名。',
  },
  checkMail: {en: 'Check your e-mail', zh: '请查收邮件'},
  checkSpam: {en: 'Nothing yet? Look in your spam folder.', zh: '没收到？请查看垃圾邮件。'},
  resendIn: {en: 'Send a new code in {{seconds}} s', zh: '{{seconds}} 秒后可重新获取'},
  continue: {en: 'Continue', zh: '继续'},
});
