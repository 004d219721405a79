import {NavigationContainerRefContext} from '@react-navigation/native';
import {APP_PATHS, buildAppPath, type ScreenName} from '@seamlane/contract';
import {useCallback, useContext, useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {
  useGetUnreadNotificationsQuery,
  useReadNotificationsMutation,
} from '../services/notificationsApi';

/** Every launch shows this screen, so being on it does not mean that a notification was seen. */
const HOME_PATH = buildAppPath('Orders');

/** Returns the path of the focused screen, or undefined while the app is in the background. */
export function useVisiblePath(): string | undefined {
  const navigation = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeListener = navigation?.addListener('state', onChange);
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        removeListener?.();
        subscription.remove();
      };
    },
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => {
    const route = navigation?.isReady() && navigation.getCurrentRoute();
    return route && route.name in APP_PATHS && AppState.currentState === 'active'
      ? buildAppPath(route.name as ScreenName, route.params as Record<string, string>)
      : undefined;
  });
}

/** Marks notifications as read once the user is on their screen, however it was reached. */
export function useReadOnVisit(visiblePath: string | undefined): void {
  const {data, fulfilledTimeStamp} = useGetUnreadNotificationsQuery();
  const [readNotifications] = useReadNotificationsMutation();
  const path = data?.unreadPaths.find(unread => unread === visiblePath && unread !== HOME_PATH);

  // `fulfilledTimeStamp` repeats this when another notification for `path` arrives meanwhile.
  useEffect(() => {
    if (path) {
      void readNotifications({body: {path}});
    }
  }, [path, fulfilledTimeStamp, readNotifications]);
}
