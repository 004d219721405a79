import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button';
import {useOpenScreen} from '../../../hooks/useOpenScreen';
import {useGetUnreadNotificationsQuery} from '../../../services/notificationsApi';

export function NotificationBell() {
  const {t} = useTranslation(['notificationList', 'common']);
  const openScreen = useOpenScreen();
  const unreadCount = useGetUnreadNotificationsQuery().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      tone="onPrimary"
      label={unreadCount > 0 ? t('bellLabel', {unreadCount}) : t('common:notifications')}
      badgeCount={unreadCount}
      onPress={() => openScreen('Notifications')}
    />
  );
}
