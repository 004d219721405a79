import {sharedTexts, type Language} from '@seamlane/contract';
import {
  getOrderHeading,
  type AppNotification,
  type PushMessage,
} from '@seamlane/contract/notifications';
import {createTranslator, translateLabel} from '../platform/translator';

export type NotificationContent = Pick<AppNotification, 'code' | 'values' | 'path'>;

const translateNotification = createTranslator(sharedTexts.notifications);

export function renderNotification(
  {code, values, path}: NotificationContent,
  language: Language,
): PushMessage {
  const {topic} = sharedTexts.notifications[code];
  return {
    title: getOrderHeading(values) ?? translateLabel(language, `topic.${topic}`),
    body: translateNotification(language, code, values),
    path,
  };
}
