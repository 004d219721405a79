import {useLinkTo} from '@react-navigation/native';
import type {AppNotification} from '@seamlane/contract/notifications';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {useIsOnline} from '../../context/connectivityContext';
import {useShowFailure} from '../../hooks/useShowFailure';
import {LIST_QUERY_OPTIONS} from '../../services/api';
import {
  useGetUnreadNotificationsQuery,
  useListNotificationsInfiniteQuery,
  useReadNotificationsMutation,
} from '../../services/notificationsApi';
import {Screen} from '../layout/Screen';
import {NotificationCard} from './components/NotificationCard';

export function NotificationsScreen() {
  const {t} = useTranslation(['notificationList', 'common']);
  const linkTo = useLinkTo();
  const showFailure = useShowFailure();
  const isOnline = useIsOnline();
  const query = useListNotificationsInfiniteQuery(undefined, LIST_QUERY_OPTIONS);
  const unreadCount = useGetUnreadNotificationsQuery().data?.unreadCount ?? 0;
  const [readNotifications] = useReadNotificationsMutation();

  function openNotification({path, isRead}: AppNotification) {
    if (!isRead) {
      void readNotifications({body: {path}});
    }
    linkTo(path);
  }

  return (
    <Screen
      title={t('common:notifications')}
      subtitle={unreadCount > 0 ? t('unread', {unreadCount}) : undefined}
      headerButtons={
        unreadCount > 0 && (
          <IconButton
            icon="check-all"
            tone="onPrimary"
            label={t('markAllRead')}
            disabled={!isOnline}
            onPress={() => readNotifications({body: {}}).unwrap().catch(showFailure)}
          />
        )
      }>
      <PagedList
        query={query}
        keyExtractor={notification => notification.id}
        renderItem={({item}) => (
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        )}
        ListEmptyComponent={<EmptyState icon="bell-outline" message={t('empty')} />}
      />
    </Screen>
  );
}
