import type {Context} from '../platform/context';
import type {Mail} from '../platform/mail/render';
import {deliverMail} from '../platform/mail/service';
import {createTranslator} from '../platform/translator';

export const translateMail = createTranslator({
  offerSubject: {en: 'New offer: {{order}}', zh: '新订单：{{order}}'},
  urgentSubject: {en: 'Urgent message: {{order}}', zh: '加急消息：{{order}}'},
  digestSubject_one: {en: '1 unread message: {{order}}', zh: '1 条未读消息：{{order}}'},
  digestSubject_other: {
    en: '{{count}} unread messages: {{order}}',
    zh: '{{count}} 条未读消息：{{order}}',
  },
  earlierMessages: {
    en: 'Earlier unread messages are in the app.',
    zh: '更早的未读消息请在应用中查看。',
  },
  photo: {en: '[Photo]', zh: '[图片]'},
  file: {en: '[File]', zh: '[文件]'},
  price_request: {en: '[Price request]', zh: '[询价]'},
  openApp: {en: 'Open in Seamlane', zh: '在 Seamlane 中查看'},
  footer: {
    en: 'You can switch these e-mails off in the app’s Settings.',
    zh: '您可以在应用的“设置”中关闭此类邮件。',
  },
});

/** Sends `mail` with a button that opens the app at `path`. */
export function deliverReminderMail(context: Context, path: string, mail: Mail): Promise<void> {
  return deliverMail(context, {
    ...mail,
    action: {
      label: translateMail(mail.language, 'openApp'),
      url: context.settings.PUBLIC_URL + path,
    },
    footer: translateMail(mail.language, 'footer'),
  });
}
