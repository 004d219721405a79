import type {AssignableThread} from '@seamlane/contract/team';
import type {Database} from '../platform/database/database';

export interface Assignment {
  threadId: string;
  memberId: string;
}

/** Selects offered and active threads, newest first, after the `[sentAt, threadId]` sort key. */
export function selectAssignableThreads(
  database: Database,
  filter: {businessId: string; memberId: string; after?: [string, string]; limit: number},
) {
  return database.queryRows<AssignableThread>(
    `SELECT threads.id AS thread_id, reference, title, due_date, offer_state, sent_at,
       EXISTS (SELECT FROM thread_assignees WHERE thread_id = threads.id AND member_id = $2) AS is_assigned
     FROM threads JOIN orders ON orders.id = threads.order_id
     WHERE business_id = $1 AND section IN ('offered', 'active')
       AND (sent_at, threads.id) < (coalesce($3, 'infinity'::timestamptz), $4::uuid)
     ORDER BY sent_at DESC, threads.id DESC LIMIT $5`,
    [filter.businessId, filter.memberId, filter.after?.[0], filter.after?.[1], filter.limit],
  );
}

export function selectAssignedMemberIds(database: Database, threadId: string) {
  return database.queryColumn<string>(
    'SELECT member_id FROM thread_assignees WHERE thread_id = $1',
    [threadId],
  );
}

export function insertAssignment(database: Database, {threadId, memberId}: Assignment) {
  return database.execute(
    'INSERT INTO thread_assignees (thread_id, member_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [threadId, memberId],
  );
}

export function deleteAssignment(database: Database, {threadId, memberId}: Assignment) {
  return database.execute('DELETE FROM thread_assignees WHERE thread_id = $1 AND member_id = $2', [
    threadId,
    memberId,
  ]);
}
