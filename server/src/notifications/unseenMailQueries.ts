import type {Language} from '@seamlane/contract';
import type {Database} from '../platform/database/database';
import type {NotificationContent} from './render';

/** Clears the due mail times, and returns the unread ids among them, grouped by user and screen. */
export function claimDueNotifications(database: Database, now: Date) {
  return database.queryRows<{notificationIds: number[]}>(
    `WITH claimed AS (
       UPDATE notifications SET mail_due_at = NULL
       WHERE id IN (SELECT id FROM notifications WHERE mail_due_at <= $1 FOR UPDATE SKIP LOCKED)
       RETURNING id, user_id, path, read_at
     )
     SELECT json_agg(id) AS notification_ids FROM claimed WHERE read_at IS NULL GROUP BY user_id, path`,
    [now],
  );
}

interface UnseenNotification extends NotificationContent {
  isMessage: boolean;
  email: string;
  language: Language;
}

/** Omits an offer that has ended, or that anyone in the business has responded to. */
export function selectUnseenNotifications(database: Database, notificationIds: number[]) {
  return database.queryRows<UnseenNotification>(
    `SELECT unseen.code, unseen.text_values AS "values", unseen.path,
       unseen.message_seq IS NOT NULL AS is_message, users.email, users.language
     FROM visible_notifications AS unseen
     JOIN users ON users.id = unseen.user_id
     JOIN threads ON threads.id = unseen.thread_id
     WHERE unseen.id = ANY ($1) AND unseen.read_at IS NULL AND is_toggle_enabled(users.id, 'mail')
       AND (unseen.message_seq IS NOT NULL OR (threads.offer_state = 'open' AND threads.responded_at IS NULL))
     ORDER BY unseen.message_seq`,
    [notificationIds],
  );
}
