import {defineTexts} from '@seamlane/contract';

/** The sign-in and password texts that the app and the back office share. */
export const authTexts = defineTexts({
  email: {en: 'E-mail', zh: '邮箱'},
  password: {en: 'Password', zh: '密码'},
  signIn: {en: 'Sign in', zh: '登录'},
  code: {en: 'Code', zh: '验证码'},
  sendCode: {en: 'Send code', zh: '获取验证码'},
  resend: {en: 'Send a new code', zh: '重新获取验证码'},
  codeSentTo: {
    en: 'Enter the {{length}}-digit code sent to {{email}}',
    zh: '请输入发送至 {{email}} 的 {{length}} 位验证码',
  },
  currentPassword: {en: 'Current password', zh: '当前密码'},
  newPassword: {en: 'New password', zh: '新密码'},
  newPasswordHint: {
    en: 'At least 8 characters. Your other devices will be signed out.',
    zh: '至少 8 个字符。其他设备将退出登录。',
  },
  saveAndSignIn: {en: 'Save and sign in', zh: '保存并登录'},
  changePassword: {en: 'Change password', zh: '修改密码'},
  passwordSaved: {en: 'Password saved', zh: '密码已保存'},
});
