import type {NotificationTopic} from '@seamlane/contract';
import type {IconName} from '../../../components/Icon';

export const TOPIC_ICONS: Record<NotificationTopic, IconName> = {
  offers: 'clipboard-text-outline',
  messages: 'message-text-outline',
  production: 'factory',
  stock: 'package-variant-closed',
  business: 'domain',
};
