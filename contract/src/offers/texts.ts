import {defineAreaTexts} from '../i18n/areaTexts';

export const offerTexts = defineAreaTexts({
  errors: {
    offer_taken: {status: 409, en: 'Taken by another supplier', zh: '已被其他供应商接单'},
  },
  systemMessages: {
    offer_accepted: {en: 'Order accepted', zh: '已接单'},
  },
  notifications: {
    offer_received: {topic: 'offers', en: 'New offer: {{title}}', zh: '新订单待接单：{{title}}'},
  },
  orderEvents: {
    'offer.accepted': {en: 'Accepted the offer', zh: '已接单'},
  },
});
