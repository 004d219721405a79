import {
  ATTENTION_KINDS,
  type AttentionItem,
  type AttentionKind,
  type AttentionPage,
} from '@seamlane/contract/attention';
import type {Database} from '../platform/database/database';
import {SELECT_ATTENTION_SOURCES, SELECT_PRODUCTION} from './sourceQueries';

/** `epochSeconds` is the start of the wait, or the due date for an item that has no wait. */
type SortKey = [urgencyRank: number, epochSeconds: number, recordId: string];

interface AttentionFilter {
  staffOwnerId: string | undefined;
  kind: AttentionKind | undefined;
  after: SortKey | undefined;
  limit: number;
}

/** Selects up to `limit + 1` items, and the count of each kind from the same snapshot. */
export function selectAttention(database: Database, filter: AttentionFilter, now: Date) {
  const [afterRank, afterSeconds, afterRecordId] = filter.after ?? [];
  return database.queryRow<{
    rows: {item: AttentionItem; sortKey: SortKey}[];
    counts: AttentionPage['counts'];
  }>(
    `WITH production AS (${SELECT_PRODUCTION}),
     late_orders AS MATERIALIZED (SELECT order_id, late_days FROM production WHERE late_days > 0),
     sources (kind, record_id, order_id, business_id, waiting_since, text_values) AS (${SELECT_ATTENTION_SOURCES}),
     items AS (
       SELECT sources.*, array_position($3::text[], sources.kind) AS urgency_rank,
         extract(epoch FROM coalesce(waiting_since, orders.due_date, 'epoch'))::bigint AS epoch_seconds
       FROM sources LEFT JOIN orders ON orders.id = sources.order_id
       WHERE $2::uuid IS NULL OR orders.id IS NULL OR orders.staff_owner_id = $2
     ),
     page AS (
       SELECT * FROM items
       WHERE ($4::text IS NULL OR kind = $4)
         AND ($5::integer IS NULL OR (urgency_rank, epoch_seconds, record_id) > ($5, $6, $7))
       ORDER BY urgency_rank, epoch_seconds, record_id LIMIT $8
     )
     SELECT
       (SELECT coalesce(json_object_agg(kind, item_count), '{}')
        FROM (SELECT kind, count(*) AS item_count FROM items GROUP BY kind) totals) AS counts,
       array_to_json(ARRAY(
         SELECT json_build_object(
           'sortKey', json_build_array(urgency_rank, epoch_seconds, record_id),
           'item', json_build_object(
             'kind', kind, 'recordId', record_id, 'waitingSince', waiting_since, 'values', text_values,
             'businessName', (SELECT name FROM businesses WHERE id = page.business_id),
             'order', (
               SELECT json_build_object(
                 'id', id, 'reference', reference, 'title', title,
                 'staffOwnerName', (SELECT name FROM users WHERE id = staff_owner_id),
                 'lateDays', coalesce(late_days, 0)
               )
               FROM orders WHERE id = page.order_id
             )
           )
         )
         FROM page LEFT JOIN late_orders USING (order_id) ORDER BY urgency_rank, epoch_seconds, record_id
       )) AS rows`,
    [
      now,
      filter.staffOwnerId,
      ATTENTION_KINDS,
      filter.kind,
      afterRank,
      afterSeconds,
      afterRecordId,
      filter.limit + 1,
    ],
  );
}
