import type {Message, MessageRange} from '@seamlane/contract/chat';
import type {JsonStatement} from '../platform/auth/queries';
import {buildContainsPattern, type Database} from '../platform/database/database';

const SELECT_MESSAGES = `
  SELECT seq, client_id AS "clientId", sender_kind AS "senderKind", sender_id AS "senderId",
    (SELECT name FROM users WHERE id = sender_id) AS "senderName",
    kind, body, urgent, payload, created_at AS "createdAt"
  FROM messages`;

/** Because seq has no gaps, a page is a range of it: $4 messages after $3, or else before $2. */
const SELECT_MESSAGE_PAGE = `
  SELECT json_build_object(
    'items', (
      SELECT coalesce(json_agg(message), '[]') FROM (
        ${SELECT_MESSAGES}
        WHERE thread_id = $1 AND seq > coalesce($3::bigint, page.last_seq - $4::bigint)
          AND seq <= page.last_seq
        ORDER BY seq
      ) message
    ),
    'lastSeq', coalesce(chat.last_seq, 0),
    'readSeq', coalesce(CASE WHEN actor.business_id IS NULL THEN chat.staff_read_seq
      ELSE (SELECT read_seq FROM thread_reads WHERE user_id = actor.user_id AND thread_id = $1) END, 0),
    'peerReadSeq', coalesce(CASE WHEN actor.business_id IS NULL THEN chat.supplier_read_seq
      ELSE chat.staff_read_seq END, 0)
  )
  FROM threads
  LEFT JOIN thread_chats chat ON chat.thread_id = threads.id
  CROSS JOIN LATERAL (
    SELECT least(chat.last_seq, $2::bigint - 1, $3::bigint + $4::bigint) AS last_seq
  ) page`;

/** The access check of a `JsonStatement` that selects from `threads`. */
export const ACTOR_READS_THREAD = `(actor.role IN ('staff', 'integration') OR EXISTS (
  SELECT FROM thread_viewers WHERE thread_id = threads.id AND user_id = actor.user_id
))`;

const SELECT_READABLE_MESSAGE_PAGE = `${SELECT_MESSAGE_PAGE} WHERE threads.id = $1 AND ${ACTOR_READS_THREAD}`;

export function buildMessagePageStatement(threadId: string, range: MessageRange): JsonStatement {
  return {
    sql: SELECT_READABLE_MESSAGE_PAGE,
    values: [threadId, range.before, range.after, range.limit],
  };
}

export function selectMessageByClientId(database: Database, threadId: string, clientId: string) {
  return database.queryOptionalRow<Message>(
    `${SELECT_MESSAGES} WHERE thread_id = $1 AND client_id = $2`,
    [threadId, clientId],
  );
}

/** Matches substrings, because Chinese text has no word boundaries for a full-text index. */
export function selectMatchingMessages(
  database: Database,
  threadId: string,
  {search, beforeSeq, limit}: {search: string; beforeSeq: number | undefined; limit: number},
) {
  return database.queryRows<Message>(
    `${SELECT_MESSAGES}
     WHERE thread_id = $1 AND ($3::int IS NULL OR seq < $3) AND (body ILIKE $2 OR kind = 'file' AND EXISTS (
       SELECT FROM json_array_elements(payload -> 'files') AS file WHERE file ->> 'name' ILIKE $2
     ))
     ORDER BY seq DESC LIMIT $4`,
    [threadId, buildContainsPattern(search), beforeSeq, limit],
  );
}
