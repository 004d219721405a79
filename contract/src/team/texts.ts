import {defineAreaTexts} from '../i18n/areaTexts';

export const teamTexts = defineAreaTexts({
  errors: {
    already_on_team: {
      status: 422,
      en: 'This address is already on your team or invited.',
      zh: '该邮箱已在团队中或已被邀请。',
    },
    team_full: {
      status: 409,
      en: 'A team can have at most {{maximum}} people. Remove one to invite another.',
      zh: '团队最多 {{maximum}} 人，请先移除一位再邀请。',
    },
    already_in_business: {
      status: 409,
      en: 'Your account already belongs to a business.',
      zh: '您的账号已属于一家企业。',
    },
  },
  notifications: {
    member_joined: {
      topic: 'business',
      en: 'Someone you invited has joined your team.',
      zh: '您邀请的成员已加入团队。',
    },
    order_assigned: {
      topic: 'business',
      en: 'You were assigned to this order.',
      zh: '您已被分配跟进此订单。',
    },
  },
});
