import {defineTexts} from '@seamlane/contract';

export const notificationList = defineTexts({
  bellLabel: {en: 'Notifications, {{unreadCount}} unread', zh: '通知，{{unreadCount}} 条未读'},
  unread: {en: '{{unreadCount, quantity}} unread', zh: '{{unreadCount, quantity}} 条未读'},
  new: {en: 'New', zh: '未读'},
  unknown: {en: 'Open to see what changed.', zh: '点击查看详情。'},
  markAllRead: {en: 'Mark all as read', zh: '全部标为已读'},
  empty: {
    en: 'Nothing yet. New offers, messages and reminders will appear here.',
    zh: '暂无通知。新订单、消息和提醒都会显示在这里。',
  },

  push: {en: 'Push notifications', zh: '推送通知'},
  mail: {en: 'E-mail reminders', zh: '邮件提醒'},
  'hint.push': {en: 'While the app is running', zh: '应用运行时即时提醒'},
  'hint.mail': {en: 'Unseen offers and messages', zh: '未查看的新订单和消息'},
  'hint.offers': {en: 'New, answered or expiring', zh: '新订单、问题答复和即将超时提醒'},
  'hint.messages': {en: 'Chat and price requests', zh: '聊天消息、询价和报价结果'},
  'hint.production': {en: 'Steps, samples, tech packs', zh: '步骤到期、样品和工艺单'},
  'hint.stock': {en: 'Checks and holds', zh: '库存确认和留货请求'},
  'hint.business': {en: 'Reviews and certificates', zh: '审核结果和证书到期'},
  reloadSettings: {en: 'Reload these settings', zh: '重新加载通知设置'},
  allowPush: {en: 'Allow on this device', zh: '在此设备上开启通知'},
  allowPushHint: {en: 'Permission is needed', zh: '此设备尚未允许通知'},
  pushDenied: {
    en: 'Allow notifications for Seamlane in your phone’s or browser’s settings, then try again.',
    zh: '请先在手机或浏览器的设置中允许 Seamlane 发送通知，然后重试。',
  },
});
