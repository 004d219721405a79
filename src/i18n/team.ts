import {defineTexts} from '@seamlane/contract';

export const team = defineTexts({
  people: {en: 'People', zh: '团队成员'},
  invited: {en: 'Invited', zh: '已邀请'},
  member: {en: 'Team member', zh: '成员详情'},
  notJoined: {en: 'Has not joined yet', zh: '尚未加入'},
  noMembers: {
    en: 'Invite colleagues to follow orders, post updates and confirm stock.',
    zh: '邀请同事一起跟进订单、更新进度、确认现货。',
  },
  memberGone: {en: 'This person is no longer on your team.', zh: '该成员已不在团队中。'},
  memberRights: {
    en: 'Members chat, update steps and confirm stock. Only you accept orders and send prices.',
    zh: '成员可以聊天、更新进度、确认现货。接单和报价仅限您本人操作。',
  },

  invite: {en: 'Invite a member', zh: '邀请成员'},
  invitationLanguage: {en: 'Invitation language', zh: '邀请邮件语言'},
  sendInvitation: {en: 'Send invitation', zh: '发送邀请'},
  invitationSent: {en: 'Invitation sent', zh: '邀请已发送'},
  resend: {en: 'Resend', zh: '重新发送'},
  'removeTitle.active': {en: 'Remove from the team?', zh: '移出团队？'},
  'removeMessage.active': {
    en: '{{name}} is signed out at once and loses your orders and stock. Their messages stay.',
    zh: '{{name}} 将立即退出登录，且无法再查看您的订单和现货。已发送的消息会保留。',
  },
  'removeTitle.invited': {en: 'Remove the invitation?', zh: '移除邀请？'},
  'removeMessage.invited': {
    en: '{{name}} will no longer be able to join.',
    zh: '{{name}} 将无法再加入团队。',
  },

  visibleOrders: {en: 'Orders they follow', zh: '跟进的订单'},
  allOrders: {en: 'All orders', zh: '全部订单'},
  allOrdersHint: {
    en: 'Includes new offers. When off, they see only the orders you assign.',
    zh: '包括新订单。关闭后只能查看您分配的订单。',
  },
  seesAllOrders: {en: 'Sees all orders', zh: '可查看全部订单'},
  seesAssignedOrders: {en: 'Sees assigned orders', zh: '仅可查看分配的订单'},
  orderDetail: {
    en: '{{reference}} · {{state}} · Due {{dueDate, calendarDate}}',
    zh: '{{reference}} · {{state}} · 交货期 {{dueDate, calendarDate}}',
  },
  noOrders: {
    en: 'Offered and active orders will appear here for you to assign.',
    zh: '待接单和进行中的订单会显示在这里，供您分配。',
  },
  assignTitle: {en: 'Assign members', zh: '分配成员'},
  assignSubtitle: {
    en: 'They get its chat, steps and tech pack.',
    zh: '他们可使用该订单的沟通、进度和工艺单。',
  },
});
