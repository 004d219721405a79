import type {Language} from '@seamlane/contract';
import type {Message} from '@seamlane/contract/chat';
import type {Database} from '../platform/database/database';

export interface DigestKey {
  userId: string;
  threadId: string;
  day: string;
}

/**
 * Inserts today's digest for each viewer with a head-office message in `window` that is unread and
 * that no digest has covered. Returns only the new rows, so concurrent callers never get the same one.
 */
export function insertDueDigests(database: Database, window: {start: Date; end: Date}, now: Date) {
  return database.queryRows<DigestKey>(
    `INSERT INTO digests (user_id, thread_id, day, last_seq)
     SELECT viewer.user_id, due.thread_id, ($3::timestamptz AT TIME ZONE businesses.time_zone)::date, due.seq
     FROM (
       SELECT thread_id, max(seq) AS seq FROM messages
       WHERE sender_kind = 'hq' AND created_at BETWEEN $1 AND $2 GROUP BY thread_id
     ) AS due
     JOIN thread_viewers AS viewer ON viewer.thread_id = due.thread_id
     JOIN businesses ON businesses.id = viewer.business_id
     WHERE NOT EXISTS (
         SELECT FROM thread_reads
         WHERE user_id = viewer.user_id AND thread_id = due.thread_id AND read_seq >= due.seq
       )
       AND NOT EXISTS (
         SELECT FROM digests
         WHERE user_id = viewer.user_id AND thread_id = due.thread_id AND last_seq >= due.seq
       )
       AND is_toggle_enabled(viewer.user_id, 'mail') AND is_toggle_enabled(viewer.user_id, 'messages')
     ORDER BY viewer.user_id, due.thread_id
     ON CONFLICT DO NOTHING
     RETURNING user_id, thread_id, day`,
    [window.start, window.end, now],
  );
}

export interface PendingDigest {
  email: string;
  language: Language;
  reference: string;
  title: string;
  readSeq: number;
}

/** Selects an unsent digest, provided that it is still due. */
export function selectPendingDigest(database: Database, {userId, threadId, day}: DigestKey) {
  return database.queryOptionalRow<PendingDigest>(
    `SELECT users.email, users.language, orders.reference, orders.title,
       coalesce(thread_reads.read_seq, 0) AS read_seq
     FROM digests
     JOIN thread_viewers AS viewer USING (user_id, thread_id)
     LEFT JOIN thread_reads USING (user_id, thread_id)
     JOIN users ON users.id = digests.user_id
     JOIN order_versions orders ON orders.version_id = viewer.order_version_id
     WHERE (digests.user_id, digests.thread_id, digests.day) = ($1, $2, $3) AND digests.sent_at IS NULL
       AND coalesce(thread_reads.read_seq, 0) < digests.last_seq
       AND is_toggle_enabled($1, 'mail') AND is_toggle_enabled($1, 'messages')`,
    [userId, threadId, day],
  );
}

export type UnreadMessage = Pick<Message, 'kind' | 'body' | 'senderName'>;

/** Counts the head-office messages after `readSeq`, and selects the last `limit` of them in order. */
export function selectUnreadMessages(
  database: Database,
  {threadId, readSeq, limit}: {threadId: string; readSeq: number; limit: number},
) {
  return database.queryRow<{unreadCount: number; lastSeq: number; messages: UnreadMessage[]}>(
    `SELECT max(unread_count) AS unread_count, max(seq) AS last_seq,
       json_agg(json_build_object('kind', kind, 'body', body, 'senderName', users.name) ORDER BY seq) AS messages
     FROM (
       SELECT seq, kind, body, sender_id, count(*) OVER () AS unread_count FROM messages
       WHERE thread_id = $1 AND seq > $2 AND sender_kind = 'hq'
       ORDER BY seq DESC LIMIT $3
     ) AS unread
     JOIN users ON users.id = unread.sender_id`,
    [threadId, readSeq, limit],
  );
}

export function updateDigestSent(database: Database, key: DigestKey, lastSeq: number, now: Date) {
  return database.execute(
    'UPDATE digests SET last_seq = $4, sent_at = $5 WHERE (user_id, thread_id, day) = ($1, $2, $3)',
    [key.userId, key.threadId, key.day, lastSeq, now],
  );
}

export function deleteUnsentDigest(database: Database, {userId, threadId, day}: DigestKey) {
  return database.execute(
    'DELETE FROM digests WHERE (user_id, thread_id, day) = ($1, $2, $3) AND sent_at IS NULL',
    [userId, threadId, day],
  );
}
