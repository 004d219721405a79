import type {Page} from '@seamlane/contract';
import {notificationRoutes, type AppNotification} from '@seamlane/contract/notifications';
import {useCallback} from 'react';
import {useServices} from '../context/servicesContext';
import {api} from './api';
import {callRoute} from './callRoute';
import {defineMutation, defineQuery, infiniteQueryOptions} from './routeEndpoints';

const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<Page<AppNotification>, void, string | null>({
      infiniteQueryOptions,
      queryFn: ({pageParam}, storeApi) =>
        callRoute(storeApi, notificationRoutes.listNotifications, {
          query: {cursor: pageParam ?? undefined},
        }),
      providesTags: ['Notifications'],
    }),
    getUnreadNotifications: defineQuery(build, notificationRoutes.getUnreadNotifications, {
      providesTags: ['Notifications'],
    }),
    readNotifications: defineMutation(build, notificationRoutes.readNotifications, {
      // A refetch after a failure would make `useReadOnVisit` retry in a loop.
      invalidatesTags: (_result, error) => (error ? [] : ['Notifications']),
    }),
    getNotificationSettings: defineQuery(build, notificationRoutes.getNotificationSettings, {
      providesTags: ['NotificationSettings'],
    }),
    setNotificationToggle: defineMutation(build, notificationRoutes.setNotificationToggle, {
      async onQueryStarted({body}, {dispatch, queryFulfilled}): Promise<void> {
        const patch = dispatch(
          notificationsApi.util.updateQueryData('getNotificationSettings', undefined, settings => {
            settings[body.toggle] = body.isEnabled;
          }),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
    registerDevice: build.mutation<{isPermitted: boolean}, string | null>({
      async queryFn(pushToken, storeApi) {
        if (pushToken === null) {
          return {data: {isPermitted: false}};
        }
        const {error} = await callRoute(storeApi, notificationRoutes.registerDevice, {
          body: {pushToken},
        });
        return error ? {error} : {data: {isPermitted: true}};
      },
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadNotificationsQuery,
  useReadNotificationsMutation,
  useGetNotificationSettingsQuery,
  useSetNotificationToggleMutation,
} = notificationsApi;

/** All callers share one result, so Settings shows the outcome of the registration at launch. */
export function useDeviceRegistration() {
  const {push} = useServices();
  const [savePushToken, result] = notificationsApi.useRegisterDeviceMutation({
    fixedCacheKey: 'registerDevice',
  });
  // The permission prompt can stay open indefinitely, and a pending mutation delays every invalidation.
  const registerDevice = useCallback(
    async () => savePushToken(await push.register()),
    [push, savePushToken],
  );
  return [registerDevice, result] as const;
}
