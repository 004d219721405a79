import type {
  AppNotification,
  NotificationToggle,
  ToggleChange,
  UnreadSummary,
} from '@seamlane/contract/notifications';
import type {Database} from '../platform/database/database';

export function selectNotifications(
  database: Database,
  userId: string,
  {before, limit}: {before?: [createdAt: string, id: string]; limit: number},
) {
  return database.queryRows<AppNotification>(
    `SELECT id, code, text_values AS "values", path, created_at, read_at IS NOT NULL AS is_read
     FROM visible_notifications
     WHERE user_id = $1 AND (created_at, id) < (coalesce($2, 'infinity'::timestamptz), $3::uuid)
     ORDER BY created_at DESC, id DESC
     LIMIT $4`,
    [userId, before?.[0], before?.[1], limit],
  );
}

export function selectUnreadSummary(database: Database, userId: string) {
  return database.queryRow<UnreadSummary>(
    `WITH unread AS (SELECT created_at, path FROM visible_notifications WHERE user_id = $1 AND read_at IS NULL)
     SELECT (SELECT count(*) FROM unread) AS unread_count,
       ARRAY(SELECT path FROM unread GROUP BY path ORDER BY max(created_at) DESC LIMIT 200) AS unread_paths`,
    [userId],
  );
}

export function updateNotificationsRead(
  database: Database,
  {userId, path}: {userId: string; path?: string},
  now: Date,
) {
  return database.execute(
    `UPDATE notifications SET read_at = $3
     WHERE user_id = $1 AND read_at IS NULL AND ($2::text IS NULL OR path = $2)`,
    [userId, path, now],
  );
}

export function deleteNotificationsBefore(database: Database, cutoff: Date) {
  return database.execute(
    `WITH deleted_digests AS (DELETE FROM digests WHERE day < $1::timestamptz)
     DELETE FROM notifications WHERE created_at < $1`,
    [cutoff],
  );
}

/** Deletes a user's notifications, settings, devices and digest records. */
export function deleteUserNotifications(database: Database, userId: string) {
  return database.execute(
    `WITH deleted_devices AS (DELETE FROM devices WHERE user_id = $1),
       deleted_digests AS (DELETE FROM digests WHERE user_id = $1),
       deleted_settings AS (DELETE FROM notification_settings WHERE user_id = $1)
     DELETE FROM notifications WHERE user_id = $1`,
    [userId],
  );
}

export function deleteSenderNotifications(database: Database, senderId: string) {
  return database.execute(
    `DELETE FROM notifications WHERE message_seq IS NOT NULL AND $1 = (
       SELECT sender_id FROM messages WHERE thread_id = notifications.thread_id AND seq = message_seq
     )`,
    [senderId],
  );
}

export async function selectDisabledToggles(database: Database, userId: string) {
  const row = await database.queryOptionalRow<{disabledToggles: NotificationToggle[]}>(
    'SELECT disabled_toggles FROM notification_settings WHERE user_id = $1',
    [userId],
  );
  return row?.disabledToggles ?? [];
}

export function upsertToggle(database: Database, userId: string, change: ToggleChange) {
  return database.execute(
    `INSERT INTO notification_settings AS settings (user_id, disabled_toggles) VALUES ($1, $3)
     ON CONFLICT (user_id) DO UPDATE
     SET disabled_toggles = array_remove(settings.disabled_toggles, $2) || excluded.disabled_toggles`,
    [userId, change.toggle, change.isEnabled ? [] : [change.toggle]],
  );
}

/** Takes the token from any earlier session, which outlives a sign-out that happened offline. */
export function upsertDevice(
  database: Database,
  device: {sessionId: string; userId: string; pushToken: string},
) {
  return database.execute(
    `WITH replaced AS (DELETE FROM devices WHERE push_token = $3 AND session_id <> $1)
     INSERT INTO devices (session_id, user_id, push_token)
     SELECT id, $2, $3 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (session_id) DO UPDATE SET push_token = excluded.push_token`,
    [device.sessionId, device.userId, device.pushToken],
  );
}
