import {useLanguage} from '@seamlane/client';
import {formatTimestamp, sharedTexts} from '@seamlane/contract';
import {getOrderHeading, type AppNotification} from '@seamlane/contract/notifications';
import {useTranslation} from 'react-i18next';
import {Column, Row} from '../../../components/Layout';
import {NoticeCard} from '../../../components/NoticeCard';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {TOPIC_ICONS} from './topicIcons';

interface NotificationCardProps {
  notification: AppNotification;
  onPress: () => void;
}

export function NotificationCard({notification, onPress}: NotificationCardProps) {
  const {t} = useTranslation(['notificationList', 'notifications', 'labels']);
  const language = useLanguage();
  const {code, values, createdAt, isRead} = notification;
  // A newer server can send a code that this version of the app does not have.
  const isKnownCode = code in sharedTexts.notifications;
  const topic = isKnownCode ? sharedTexts.notifications[code].topic : 'business';
  const unreadTone = code === 'urgent_message_received' ? 'danger' : 'primary';

  return (
    <NoticeCard
      icon={TOPIC_ICONS[topic]}
      tone={isRead ? 'neutral' : unreadTone}
      isHighlighted={!isRead}
      title={getOrderHeading(values) ?? t(`labels:topic.${topic}`)}
      detail={formatTimestamp(createdAt, language)}
      onPress={onPress}>
      <Row align="flex-start">
        <Column flex={1}>
          <Text tone={isRead ? 'muted' : 'text'} numberOfLines={4}>
            {isKnownCode ? t(`notifications:${code}`, {...values}) : t('unknown')}
          </Text>
        </Column>
        {!isRead && <Pill label={t('new')} tone={unreadTone} />}
      </Row>
    </NoticeCard>
  );
}
