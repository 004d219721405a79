import {defineAreaTexts} from '../i18n/areaTexts';

export const offerTexts = defineAreaTexts({
  errors: {
    offer_taken: {status: 409, en: 'Taken by another supplier', zh: '已被其他供应商接单'},
    offer_expired: {status: 409, en: 'The time to respond has run out.', zh: '回复时限已过。'},
    offer_ended: {status: 409, en: 'This offer is no longer open.', zh: '该订单已不在待接单状态。'},
    offer_changed: {
      status: 409,
      en: 'Head office has just changed this order. Check it, then accept again.',
      zh: '总部刚刚修改了该订单，请核对后再接单。',
    },
    question_not_pending: {
      status: 409,
      en: 'This offer has no question waiting for an answer.',
      zh: '该订单没有待答复的提问。',
    },
    no_live_threads: {
      status: 409,
      en: 'No supplier has this order open.',
      zh: '当前没有供应商在跟进该订单。',
    },
    supplier_not_approved: {
      status: 422,
      en: 'Only approved suppliers can receive offers.',
      zh: '只能向已通过审核的供应商派单。',
    },
    supplier_not_stock_owner: {
      status: 422,
      en: 'An order for a stock item can only go to the supplier who lists it.',
      zh: '现货款订单只能派给该现货的供应商。',
    },
  },
  systemMessages: {
    offer_accepted: {en: 'Order accepted', zh: '已接单'},
    offer_declined: {en: 'Offer declined: {{reason}}', zh: '已拒单：{{reason}}'},
    offer_lost: {en: 'Taken by another supplier', zh: '已被其他供应商接单'},
    offer_expired: {en: 'The offer expired', zh: '回复时限已过'},
    supplier_closed: {en: 'The supplier closed its account', zh: '供应商已注销账号'},
    offer_renewed: {en: 'Head office offered this order again', zh: '总部重新派单'},
    offer_released: {
      en: 'Head office took this order back: {{reason}}',
      zh: '总部已收回该订单：{{reason}}',
    },
  },
  notifications: {
    offer_received: {topic: 'offers', en: 'You have a new offer.', zh: '您有新订单待接单。'},
    offer_answered: {
      topic: 'offers',
      en: 'Head office answered your question. The clock is running again.',
      zh: '总部已答复您的提问，倒计时继续。',
    },
    offer_expiring: {
      topic: 'offers',
      en: 'Less than 30 minutes are left to respond.',
      zh: '回复时间不足 30 分钟。',
    },
    offer_expired: {topic: 'offers', en: 'The offer expired.', zh: '回复时限已过。'},
    offer_lost: {
      topic: 'offers',
      en: 'Another supplier took this order.',
      zh: '该订单已被其他供应商接单。',
    },
    offer_reminder: {
      topic: 'offers',
      en: 'Head office is waiting to hear from you.',
      zh: '总部正在等待您的回复。',
    },
    offer_released: {
      topic: 'production',
      en: 'Head office took this order back: {{reason}}',
      zh: '总部已收回该订单：{{reason}}',
    },
  },
  orderEvents: {
    'offer.sent': {
      en: 'Sent the offer, with {{hours}} h to respond',
      zh: '已派单，回复时限 {{hours}} 小时',
    },
    'offer.asked': {en: 'Asked a question', zh: '已提问'},
    'offer.answered': {en: 'Answered the question', zh: '已答复提问'},
    'offer.accepted': {en: 'Accepted the offer', zh: '已接单'},
    'offer.declined': {en: 'Declined the offer: {{reason}}', zh: '已拒单：{{reason}}'},
    'offer.lost': {en: 'Another supplier accepted first', zh: '其他供应商已先接单'},
    'offer.expired': {en: 'The offer expired', zh: '回复时限已过'},
    'offer.withdrawn': {en: 'The offer was withdrawn', zh: '派单已撤回'},
    'offer.reminded': {en: 'Sent a reminder', zh: '已发送提醒'},
    'offer.released': {en: 'Released the supplier: {{reason}}', zh: '已解除供应商：{{reason}}'},
  },
});
