import type {
  HistoryEntry,
  OfficeOrder,
  OfficeOrderSummary,
  OrderFilters,
} from '@seamlane/contract/orders';
import {mapValues} from 'es-toolkit';
import {buildContainsPattern, type Database} from '../platform/database/database';
import {
  buildFulfilmentColumns,
  OFFER_DETAIL_COLUMNS,
  OFFER_SUMMARY_COLUMNS,
  ORDER_BRIEF_COLUMNS,
  ORDER_TERMS_COLUMNS,
} from './columnQueries';

const SUMMARY_COLUMNS = `${ORDER_TERMS_COLUMNS}, orders.number, orders.status, orders.created_at,
  (SELECT json_build_object('id', id, 'name', coalesce(name, '')) FROM users WHERE id = orders.staff_owner_id)
    AS staff_owner,
  (SELECT json_build_object('id', id, 'name', name, 'isClosed', status = 'closed')
    FROM businesses WHERE id = orders.winner_business_id) AS winner,
  (SELECT count(*) FROM threads WHERE order_id = orders.id AND section = 'offered') AS live_offer_count,
  (SELECT count(*) FROM threads WHERE order_id = orders.id AND offer_state = 'asked') AS question_count`;

const WINNING_THREAD_JOIN = `LEFT JOIN threads ON threads.order_id = orders.id AND threads.offer_state = 'accepted'`;

function buildPageSql(column: string, direction: 'ASC' | 'DESC') {
  const comparison = direction === 'ASC' ? '>' : '<';
  const ordering = `${column} ${direction}, orders.number ${direction}`;
  return `SELECT ${SUMMARY_COLUMNS}, ${buildFulfilmentColumns('$10')} FROM (
    SELECT * FROM orders
    WHERE ($1::text IS NULL OR matches_pattern(search_text, $1) OR winner_business_id = ANY($11))
      AND ($2::text IS NULL OR status = $2)
      AND ($3::text IS NULL OR kind = $3)
      AND ($4::text IS NULL OR category = $4)
      AND ($5::uuid IS NULL OR winner_business_id = $5)
      AND ($6::uuid IS NULL OR staff_owner_id = $6)
      AND ($8::integer IS NULL OR (${column}, number) ${comparison} ($7, $8))
    ORDER BY ${ordering} LIMIT $9
  ) orders ${WINNING_THREAD_JOIN} ORDER BY ${ordering}`;
}

/** One constant statement for each sort column and direction. */
const PAGE_STATEMENTS = mapValues(
  {reference: 'orders.number', dueDate: 'orders.due_date', quantity: 'orders.quantity'},
  column => ({asc: buildPageSql(column, 'ASC'), desc: buildPageSql(column, 'DESC')}),
);

function selectMatchingBusinessIds(database: Database, pattern: string) {
  return database.queryColumn<string>(
    'SELECT id FROM businesses WHERE matches_pattern(name, $1)',
    [pattern],
    {customPlan: true},
  );
}

export type OrderSortKey = [sortValue: string | number, orderNumber: number];

export async function selectOfficeOrders(
  database: Database,
  filters: OrderFilters,
  {userId, after, limit, now}: {userId: string; after?: OrderSortKey; limit: number; now: Date},
) {
  const searchPattern = filters.search ? buildContainsPattern(filters.search) : null;
  const supplierIds = searchPattern ? await selectMatchingBusinessIds(database, searchPattern) : [];
  return database.queryRows<OfficeOrderSummary>(
    PAGE_STATEMENTS[filters.sort][filters.direction],
    [
      searchPattern,
      filters.status,
      filters.kind,
      filters.category,
      filters.businessId,
      filters.mine ? userId : null,
      after?.[0],
      after?.[1],
      limit,
      now,
      supplierIds,
    ],
    {customPlan: true},
  );
}

export function selectOfficeOrder(database: Database, orderId: string, now: Date) {
  return database.queryOptionalRow<OfficeOrder>(
    `SELECT ${SUMMARY_COLUMNS}, ${ORDER_BRIEF_COLUMNS}, ${buildFulfilmentColumns('$2')},
       orders.cancel_reason,
       (SELECT json_build_object('id', id, 'name', name) FROM businesses WHERE id = orders.exclusive_business_id)
         AS exclusive_supplier,
       array_to_json(ARRAY(
         SELECT row_to_json(thread) FROM threads
         JOIN businesses ON businesses.id = threads.business_id
         LEFT JOIN thread_chats ON thread_chats.thread_id = threads.id,
         LATERAL (
           SELECT ${OFFER_SUMMARY_COLUMNS}, ${OFFER_DETAIL_COLUMNS}, threads.reminded_at AS "remindedAt",
             businesses.id AS "businessId", businesses.name AS "businessName", businesses.time_zone AS "timeZone",
             coalesce(thread_chats.staff_unread_count, 0) AS "unreadCount"
         ) thread
         WHERE threads.order_id = orders.id
         ORDER BY array_position(ARRAY['accepted', 'asked', 'open'], threads.offer_state), businesses.name
       )) AS threads
     FROM orders ${WINNING_THREAD_JOIN} WHERE orders.id = $1`,
    [orderId, now],
  );
}

export function selectOrderHistory(
  database: Database,
  orderId: string,
  {beforeId, limit}: {beforeId: number; limit: number},
) {
  return database.queryRows<HistoryEntry>(
    `SELECT order_events.id, type, order_events.created_at, businesses.name AS business_name,
       text_values || jsonb_strip_nulls(jsonb_build_object(
         'staffOwnerName', (SELECT name FROM users WHERE id = (text_values ->> 'staffOwnerId')::uuid)
       )) AS "values",
       (SELECT json_build_object('name', name) FROM users WHERE id = actor_id) AS actor
     FROM order_events
     LEFT JOIN threads ON threads.id = order_events.thread_id
     LEFT JOIN businesses ON businesses.id = threads.business_id
     WHERE order_events.order_id = $1 AND order_events.id < $2
     ORDER BY order_events.id DESC LIMIT $3`,
    [orderId, beforeId, limit],
  );
}
