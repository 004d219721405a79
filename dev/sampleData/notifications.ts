import {notificationRoutes} from '@seamlane/contract/notifications';
import {isBefore, subDays} from 'date-fns';
import {uniqBy} from 'es-toolkit';

/** Leaves unread only the notifications of screens that had one in the last two days. */
export async function loadNotificationSampleData(_server, {owners, member}) {
  const cutoff = subDays(Date.now(), 2);
  for (const user of [...Object.values(owners), member]) {
    const {items} = await user.call(notificationRoutes.listNotifications, {query: {limit: 100}});
    const newestPerPath = uniqBy(items, item => item.path);
    for (const {path} of newestPerPath.filter(item => isBefore(item.createdAt, cutoff))) {
      await user.call(notificationRoutes.readNotifications, {body: {path}});
    }
  }
}
