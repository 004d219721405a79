import type {
  Language,
  NotificationCode,
  NotificationTopic,
  Role,
  TextValues,
} from '@seamlane/contract';
import type {Database} from '../platform/database/database';
import type {NotificationContent} from './render';

interface NewNotification {
  code: NotificationCode;
  topic: NotificationTopic;
  values: TextValues;
  now: Date;
}

export interface InsertedNotification extends NotificationContent {
  userId: string;
  language: Language;
  /** Empty when the user has no device or has switched push off. */
  pushTokens: string[];
}

const SELECT_INSERTED = `
  SELECT inserted.user_id, inserted.code, inserted.text_values AS "values", inserted.path, users.language,
    ARRAY(
      SELECT push_token FROM devices WHERE user_id = users.id AND is_toggle_enabled(users.id, 'push')
    ) AS push_tokens
  FROM inserted JOIN users ON users.id = inserted.user_id`;

export function insertThreadNotifications(
  database: Database,
  targets: {threadId: string; path: string}[],
  notification: NewNotification & {userIds?: string[]; messageSeq?: number; mailDueAt?: Date},
) {
  const {code, topic, values, now, userIds, messageSeq, mailDueAt} = notification;
  return database.queryRows<InsertedNotification>(
    `WITH inserted AS (
       INSERT INTO notifications
         (user_id, business_id, thread_id, code, text_values, path, created_at, message_seq, mail_due_at)
       SELECT viewer.user_id, viewer.business_id, viewer.thread_id, $3,
         $5::jsonb || jsonb_build_object('reference', orders.reference, 'title', orders.title),
         target.path, $6, $7, $8
       FROM unnest($1::uuid[], $2::text[]) AS target (thread_id, path)
       JOIN thread_viewers AS viewer ON viewer.thread_id = target.thread_id
       JOIN orders ON orders.id = viewer.order_id
       WHERE is_toggle_enabled(viewer.user_id, $4) AND ($9::uuid[] IS NULL OR viewer.user_id = ANY ($9))
       RETURNING *
     ) ${SELECT_INSERTED}`,
    [
      targets.map(target => target.threadId),
      targets.map(target => target.path),
      code,
      topic,
      JSON.stringify(values),
      now,
      messageSeq,
      mailDueAt,
      userIds,
    ],
  );
}

export function insertBusinessNotifications(
  database: Database,
  target: {businessId: string; roles: readonly Role[]; path: string},
  {code, topic, values, now}: NewNotification,
) {
  return database.queryRows<InsertedNotification>(
    `WITH inserted AS (
       INSERT INTO notifications (user_id, business_id, code, text_values, path, created_at)
       SELECT user_id, business_id, $4, $6, $3, $7 FROM members
       WHERE business_id = $1 AND invite_status = 'active' AND role = ANY ($2)
         AND is_toggle_enabled(user_id, $5)
       RETURNING *
     ) ${SELECT_INSERTED}`,
    [target.businessId, target.roles, target.path, code, topic, JSON.stringify(values), now],
  );
}

/** Deletes a thread's message notifications, except urgent ones that are unread. */
export function deleteSupersededMessageNotifications(database: Database, threadId: string) {
  return database.execute(
    `DELETE FROM notifications
     WHERE thread_id = $1 AND message_seq IS NOT NULL
       AND (code <> 'urgent_message_received' OR read_at IS NOT NULL)`,
    [threadId],
  );
}

export function updateMessageNotificationsRead(
  database: Database,
  readMark: {userId: string; threadId: string; seq: number},
  now: Date,
) {
  return database.execute(
    `UPDATE notifications SET read_at = $4
     WHERE user_id = $1 AND thread_id = $2 AND message_seq <= $3 AND read_at IS NULL`,
    [readMark.userId, readMark.threadId, readMark.seq, now],
  );
}
