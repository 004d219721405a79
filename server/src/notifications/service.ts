import type {Page, PageQuery} from '@seamlane/contract';
import {
  NOTIFICATION_TOGGLES,
  type AppNotification,
  type NotificationSettings,
} from '@seamlane/contract/notifications';
import {subDays} from 'date-fns';
import type {Context} from '../platform/context';
import {buildPage, parseCursor, timestampSortKeySchema} from '../platform/database/cursor';
import * as queries from './queries';

const RETENTION_DAYS = 90;

export async function listNotifications(
  {database}: Context,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<AppNotification>> {
  const before = parseCursor(timestampSortKeySchema, cursor);
  const rows = await queries.selectNotifications(database, userId, {before, limit: limit + 1});
  return buildPage(rows, limit, row => [row.createdAt, row.id]);
}

/** Marks as read the user's notifications that open `path`, or all of them when it is omitted. */
export async function readNotifications(
  {database, clock, realtime}: Context,
  userId: string,
  path?: string,
): Promise<void> {
  const rowCount = await queries.updateNotificationsRead(database, {userId, path}, clock.now());
  if (rowCount > 0) {
    realtime.emit({userIds: [userId]}, 'notifications.updated', {});
  }
}

export async function getSettings(
  {database}: Context,
  userId: string,
): Promise<NotificationSettings> {
  const disabledToggles = await queries.selectDisabledToggles(database, userId);
  return Object.fromEntries(
    NOTIFICATION_TOGGLES.map(toggle => [toggle, !disabledToggles.includes(toggle)]),
  ) as NotificationSettings;
}

export async function deleteOldNotifications({database, clock}: Context): Promise<void> {
  await queries.deleteNotificationsBefore(database, subDays(clock.now(), RETENTION_DAYS));
}
