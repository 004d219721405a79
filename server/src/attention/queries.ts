import {
  ATTENTION_KINDS,
  type AttentionItem,
  type AttentionKind,
  type AttentionPage,
} from '@seamlane/contract/attention';
import type {Database} from '../platform/database/database';
import {BUSINESS_TODAY, SELECT_ATTENTION_SOURCES} from './sourceQueries';

/** `epochSeconds` is the start of the wait, or the due date for an item that has no wait. */
type SortKey = [urgencyRank: number, epochSeconds: number, recordId: string];

interface AttentionFilter {
  staffOwnerId: string | undefined;
  kind: AttentionKind | undefined;
  after: SortKey | undefined;
  limit: number;
}

/** The projected ship date of the current row of `orders`, or NULL unless it is in production. */
const SELECT_SHIP_DATE = `
  SELECT project_ship_date(step_progress, ${BUSINESS_TODAY})
  FROM production_orders JOIN step_progress USING (thread_id) JOIN businesses ON businesses.id = business_id
  WHERE order_id = orders.id`;

/** Selects up to `limit + 1` items, and the count of each kind from the same snapshot. */
export function selectAttention(database: Database, filter: AttentionFilter, now: Date) {
  const [afterRank, afterSeconds, afterRecordId] = filter.after ?? [];
  return database.queryRow<{
    rows: {item: AttentionItem; sortKey: SortKey}[];
    counts: AttentionPage['counts'];
  }>(
    `WITH sources (kind, record_id, order_id, business_id, waiting_since, text_values) AS (${SELECT_ATTENTION_SOURCES}),
     items AS (
       SELECT sources.*, array_position($3::text[], sources.kind) AS urgency_rank,
         extract(epoch FROM coalesce(
           waiting_since, (SELECT due_date FROM orders WHERE id = order_id), 'epoch'
         ))::bigint AS epoch_seconds
       FROM sources
       WHERE $2::uuid IS NULL OR order_id IS NULL OR (SELECT staff_owner_id FROM orders WHERE id = order_id) = $2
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
                 'lateDays', greatest(0, (${SELECT_SHIP_DATE}) - due_date)
               )
               FROM orders WHERE id = page.order_id
             )
           )
         )
         FROM page ORDER BY urgency_rank, epoch_seconds, record_id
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
