import {defineTexts} from '@seamlane/contract';

export const settings = defineTexts({
  account: {en: 'Account', zh: '账号'},
  changeName: {en: 'Change name', zh: '修改姓名'},
  setPassword: {en: 'Set a password', zh: '设置密码'},
  useCodeInstead: {en: 'E-mail me a code instead', zh: '改用邮箱验证码'},
  codeConfirmsIdentity: {
    en: 'A code sent to {{email}} confirms that it is you.',
    zh: '验证码将发送至 {{email}}，用于确认是您本人。',
  },

  preferences: {en: 'Preferences', zh: '偏好设置'},
  language: {en: 'Language', zh: '语言'},
  theme: {en: 'Theme', zh: '外观'},
  'theme.system': {en: 'Follow the device', zh: '跟随系统'},
  'theme.light': {en: 'Light', zh: '浅色'},
  'theme.dark': {en: 'Dark', zh: '深色'},
  timeZone: {en: 'Business time zone', zh: '企业时区'},

  leave: {en: 'Sign out or delete', zh: '退出与注销'},
  deleteAccount: {en: 'Delete account', zh: '注销账号'},
  erasedTitle: {en: 'What is erased', zh: '将被删除的内容'},
  erasedDetail: {
    en: 'Your login, name, e-mail address, devices and notifications.',
    zh: '您的登录信息、姓名、邮箱、设备和通知。',
  },
  keptTitle: {en: 'What stays', zh: '将被保留的内容'},
  keptDetail: {
    en: 'Messages and order records, shown as from a former member, and any agreement you signed.',
    zh: '消息和订单记录（显示为“前成员”），以及您签署过的协议。',
  },
  yourBusiness: {en: 'Your business', zh: '企业如何处理'},
  transferTo: {en: 'Hand it to {{name}}', zh: '移交给 {{name}}'},
  transferDetail: {
    en: '{{email}} becomes the owner. Orders and stock carry on.',
    zh: '{{email}} 将成为管理员，订单和现货不受影响。',
  },
  closeBusiness: {en: 'Close the business', zh: '注销企业'},
  closeDetail: {
    en: 'Its offers, stock and profile files are withdrawn, the team is signed out, and head office is told about its active orders.',
    zh: '待接订单、现货和企业资料文件将被撤回，团队成员将退出登录，进行中的订单会通知总部处理。',
  },
  confirmDeletion: {en: 'Delete your account?', zh: '确定注销账号？'},
  cannotUndo: {en: 'This cannot be undone.', zh: '注销后无法恢复。'},
  deletePermanently: {en: 'Delete for good', zh: '永久注销'},
  accountDeleted: {en: 'Your account was deleted', zh: '账号已注销'},
});
