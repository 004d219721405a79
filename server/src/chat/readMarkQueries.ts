import type {Database} from '../platform/database/database';

/** Blocks posting until the transaction ends, so that unread counts can be recomputed. */
export function lockChat(database: Database, threadId: string) {
  return database.queryOptionalRow<{lastSeq: number}>(
    'SELECT last_seq FROM thread_chats WHERE thread_id = $1 FOR NO KEY UPDATE',
    [threadId],
  );
}

/** Returns whether the read mark moved. */
export async function advanceStaffReadMark(database: Database, threadId: string, seq: number) {
  const rowCount = await database.execute(
    `UPDATE thread_chats SET staff_read_seq = $2,
       (staff_unread_count, staff_unread_since, staff_urgent_since) = (
         SELECT count(*), min(created_at), min(created_at) FILTER (WHERE urgent)
         FROM messages WHERE thread_id = $1 AND seq > $2 AND sender_kind = 'supplier'
       )
     WHERE thread_id = $1 AND staff_read_seq < $2`,
    [threadId, seq],
  );
  return rowCount > 0;
}

/** Returns whether the read mark of `userId` moved. */
export async function advanceSupplierReadMark(
  database: Database,
  threadId: string,
  seq: number,
  userId: string,
) {
  const rowCount = await database.execute(
    `WITH chat AS (
       UPDATE thread_chats SET supplier_read_seq = greatest(supplier_read_seq, $2)
       WHERE thread_id = $1 RETURNING hq_message_count
     )
     INSERT INTO thread_reads (user_id, thread_id, read_seq, hq_read_count)
     SELECT $3, $1, $2, hq_message_count - (
       SELECT count(*) FROM messages WHERE thread_id = $1 AND seq > $2 AND sender_kind = 'hq'
     )
     FROM chat
     ON CONFLICT (user_id, thread_id) DO UPDATE
       SET read_seq = excluded.read_seq, hq_read_count = excluded.hq_read_count
       WHERE thread_reads.read_seq < excluded.read_seq`,
    [threadId, seq, userId],
  );
  return rowCount > 0;
}
