import type {ThreadReference} from '@seamlane/contract';
import type {Message} from '@seamlane/contract/chat';
import type {DistributedOmit} from 'type-fest';
import type {Database} from '../platform/database/database';

export type NewMessage = DistributedOmit<Message, 'seq'>;

export interface InsertedMessage extends ThreadReference {
  seq: number;
  viewerIds: string[];
}

/** The contract's `isThreadWritable`. */
export const IS_THREAD_WRITABLE = `threads.section <> 'closed'`;

const TARGET_COLUMNS = `threads.id AS thread_id, threads.order_id,
  ARRAY(SELECT user_id FROM thread_viewers WHERE thread_id = threads.id) AS viewer_ids`;

/**
 * Appends one message to each thread of the CTE `target`. The row lock on `thread_chats` is held
 * until commit, so seq follows commit order, and a rollback leaves no gap.
 */
const APPEND_TO_TARGETS = `
  counter AS (
    INSERT INTO thread_chats AS chat (thread_id, last_seq, last_message_at, hq_message_count,
      staff_unread_count, staff_unread_since, staff_urgent_since)
    SELECT thread_id, 1, $9::timestamptz, ($3::text = 'hq')::int, ($3 = 'supplier')::int,
      CASE WHEN $3 = 'supplier' THEN $9 END, CASE WHEN $3 = 'supplier' AND $7 THEN $9 END
    FROM target
    ON CONFLICT (thread_id) DO UPDATE SET
      last_seq = chat.last_seq + 1,
      last_message_at = excluded.last_message_at,
      hq_message_count = chat.hq_message_count + excluded.hq_message_count,
      staff_unread_count = chat.staff_unread_count + excluded.staff_unread_count,
      staff_unread_since = coalesce(chat.staff_unread_since, excluded.staff_unread_since),
      staff_urgent_since = coalesce(chat.staff_urgent_since, excluded.staff_urgent_since)
    RETURNING thread_id, last_seq AS seq
  ),
  inserted AS (
    INSERT INTO messages
      (thread_id, seq, client_id, sender_kind, sender_id, kind, body, urgent, payload, created_at)
    SELECT thread_id, seq, $2, $3, $4, $5, $6, $7, $8, $9 FROM counter
  )
  SELECT thread_id, order_id, seq, viewer_ids FROM target JOIN counter USING (thread_id)`;

const INSERT_INTO_THREADS = `
  WITH target AS (SELECT ${TARGET_COLUMNS} FROM threads WHERE id = ANY($1) ORDER BY id),
  ${APPEND_TO_TARGETS}`;

const INSERT_IF_PERMITTED = `
  WITH writable AS MATERIALIZED (
    SELECT ${TARGET_COLUMNS} FROM threads WHERE threads.id = $1 AND ${IS_THREAD_WRITABLE}
  ),
  target AS (SELECT * FROM writable WHERE $3 = 'hq' OR $4 = ANY(viewer_ids)),
  ${APPEND_TO_TARGETS}`;

/** Returns the parameters $2 to $9 of `APPEND_TO_TARGETS`. */
function getMessageValues(message: NewMessage) {
  return [
    message.clientId,
    message.senderKind,
    message.senderId,
    message.kind,
    message.body,
    message.urgent,
    message.payload,
    message.createdAt,
  ];
}

export function insertMessages(database: Database, threadIds: string[], message: NewMessage) {
  return database.queryRows<InsertedMessage>(INSERT_INTO_THREADS, [
    threadIds,
    ...getMessageValues(message),
  ]);
}

/** Returns undefined when the thread is read-only or the sender cannot read it. */
export function insertMessageIfPermitted(
  database: Database,
  threadId: string,
  message: NewMessage,
) {
  return database.queryOptionalRow<InsertedMessage>(INSERT_IF_PERMITTED, [
    threadId,
    ...getMessageValues(message),
  ]);
}
