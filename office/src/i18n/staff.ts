import {defineTexts} from '@seamlane/contract';

export const staff = defineTexts({
  description: {
    en: 'Everyone here can use the whole back office.',
    zh: '以下员工均可使用总部后台的全部功能。',
  },
  name: {en: 'Name', zh: '姓名'},
  language: {en: 'Language', zh: '语言'},
  status: {en: 'Status', zh: '状态'},
  active: {en: 'Active', zh: '已启用'},
  invited: {en: 'Invited', zh: '已邀请'},
  you: {en: 'You', zh: '本人'},
  invite: {en: 'Invite staff', zh: '邀请员工'},
  sendInvitation: {en: 'Send invitation', zh: '发送邀请'},
  invitationSent: {en: 'Invitation sent to {{email}}', zh: '邀请已发送至 {{email}}'},
  resend: {en: 'Resend invitation', zh: '重新发送邀请'},
  removeTitle: {en: 'Remove {{name}}?', zh: '移除 {{name}}？'},
  removeMessage: {
    en: 'Their login is erased, their API keys stop working, and their live orders pass to you.',
    zh: '其账号将被删除，API 密钥随即失效，未完结的订单将转交给您。',
  },
});
