import type {OrderEventType, TextValues, ThreadReference, ThreadState} from '@seamlane/contract';
import type {Database} from '../platform/database/database';

/** Hides what happens to an order after the thread's own offer has ended. */
export const VISIBLE_ORDER_STATUS = `
  CASE WHEN threads.offer_state = 'accepted' OR (threads.offer_state = 'withdrawn' AND orders.status = 'cancelled')
    THEN orders.status ELSE 'offered' END`;

/** Joins `orders` to `threads` without the changes made after the thread's own offer ended. */
export const VISIBLE_ORDER_JOIN =
  'JOIN order_versions orders ON orders.version_id = threads.order_version_id';

export interface Thread extends ThreadReference, ThreadState {
  businessId: string;
  timeZone: string;
  reference: string;
}

/** Selects a thread that `viewerId` can read, or any thread when `viewerId` is null. */
export function selectThread(database: Database, threadId: string, viewerId: string | null) {
  return database.queryOptionalRow<Thread>(
    `SELECT threads.id AS thread_id, threads.order_id, threads.business_id, threads.offer_state,
       orders.status AS order_status, orders.reference, businesses.time_zone
     FROM threads
     JOIN orders ON orders.id = threads.order_id
     JOIN businesses ON businesses.id = threads.business_id
     WHERE threads.id = $1 AND ($2::uuid IS NULL OR EXISTS (
       SELECT FROM thread_viewers WHERE thread_id = $1 AND user_id = $2
     ))`,
    [threadId, viewerId],
  );
}

/** `NO KEY` lets other transactions insert rows that refer to the order. */
export function lockThreadOrder(database: Database, threadId: string) {
  return database.execute(
    'SELECT FROM orders WHERE id = (SELECT order_id FROM threads WHERE id = $1) FOR NO KEY UPDATE',
    [threadId],
  );
}

export async function hasEndedThread(database: Database, orderId: string, businessId: string) {
  const rowCount = await database.execute(
    `SELECT FROM threads WHERE order_id = $1 AND business_id = $2 AND section = 'closed'`,
    [orderId, businessId],
  );
  return rowCount > 0;
}

export function selectThreadViewerIds(database: Database, threadId: string) {
  return database.queryColumn<string>('SELECT user_id FROM thread_viewers WHERE thread_id = $1', [
    threadId,
  ]);
}

export function selectBusinessUserIds(database: Database, businessId: string) {
  return database.queryColumn<string>(
    `SELECT user_id FROM members WHERE business_id = $1 AND invite_status = 'active'`,
    [businessId],
  );
}

export interface OrderEvent {
  type: OrderEventType;
  orderId: string;
  threadId?: string;
  /** Omitted when the server acted on its own. */
  actorId?: string;
  values?: TextValues;
}

export function insertOrderEvents(database: Database, events: OrderEvent[], now: Date) {
  return database.execute(
    `INSERT INTO order_events (type, order_id, thread_id, actor_id, text_values, created_at)
     SELECT type, "orderId", "threadId", "actorId", coalesce("values", '{}'), $2
     FROM json_to_recordset($1)
       AS event (type text, "orderId" uuid, "threadId" uuid, "actorId" uuid, "values" jsonb)`,
    [JSON.stringify(events), now],
  );
}
