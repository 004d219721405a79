import type {Page} from '@seamlane/contract';
import {notificationRoutes, type AppNotification} from '@seamlane/contract/notifications';
import type {Services} from '../../models/services';
import {api} from './api';
import {callRoute} from './callRoute';
import {defineMutation, defineQuery} from './routeEndpoints';

const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<Page<AppNotification>, void, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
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
    registerDevice: build.mutation<{isPermitted: boolean}, void>({
      async queryFn(_input, storeApi) {
        const pushToken = await (storeApi.extra as Services).push.register();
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
  return notificationsApi.useRegisterDeviceMutation({fixedCacheKey: 'registerDevice'});
}
