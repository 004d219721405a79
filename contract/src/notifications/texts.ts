import {defineAreaTexts} from '../i18n/areaTexts';

export const notificationTexts = defineAreaTexts({
  labels: {
    'topic.offers': {en: 'Offers', zh: '新订单'},
    'topic.messages': {en: 'Messages and quotes', zh: '消息与报价'},
    'topic.production': {en: 'Production', zh: '生产进度'},
    'topic.stock': {en: 'Stock', zh: '现货'},
    'topic.business': {en: 'Your business', zh: '企业事务'},
  },
  notifications: {
    message_received: {topic: 'messages', en: '{{name}}: {{preview}}', zh: '{{name}}：{{preview}}'},
    attachment_received: {
      topic: 'messages',
      en: '{{name}} sent an attachment.',
      zh: '{{name}} 发来了附件。',
    },
    urgent_message_received: {
      topic: 'messages',
      en: 'Urgent message from {{name}}. {{preview}}',
      zh: '{{name}} 发来加急消息。{{preview}}',
    },
  },
});
