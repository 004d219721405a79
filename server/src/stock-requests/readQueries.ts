import type {RequestListQuery, StockRequest} from '@seamlane/contract/stock-requests';
import type {Database} from '../platform/database/database';

/** $1 is the current time. */
const IS_LINK_VALID = `requests.link_expires_at > $1
  AND (SELECT invite_status FROM members WHERE id = requests.link_member_id) = 'active'`;

/** $1 is the current time, which ends a hold or a link without waiting for a job. */
const REQUEST_COLUMNS = `
  requests.id, requests.kind, requests.state, requests.business_id, businesses.name AS business_name,
  businesses.time_zone, requests.note, requests.created_at, requests.answered_at,
  requests.answered_via, requests.hold_until,
  coalesce(requests.hold_end_reason, CASE WHEN requests.hold_expires_at <= $1 THEN 'date_passed' END)
    AS hold_end_reason,
  CASE WHEN requests.is_open AND ${IS_LINK_VALID} THEN requests.link_expires_at END
    AS link_expires_at,
  json_build_object(
    'id', items.id, 'styleNumber', items.style_number, 'name', items.name, 'unit', items.unit,
    'photo', get_file_json(items.photo_file_ids[1])
  ) AS item,
  (SELECT json_build_object('id', id, 'reference', reference) FROM orders WHERE id = requests.order_id)
    AS "order",
  (
    SELECT json_agg(json_build_object(
      'variantId', lines.variant_id, 'colour', lines.colour, 'size', lines.size,
      'qty', coalesce(variants.qty, 0), 'requestedQty', lines.requested_qty, 'countedQty', lines.counted_qty,
      'held', (SELECT coalesce(sum(qty), 0) FROM get_active_holds($1) WHERE variant_id = lines.variant_id)
    ) ORDER BY lines.position)
    FROM stock_request_lines lines LEFT JOIN stock_variants variants ON variants.id = lines.variant_id
    WHERE lines.request_id = requests.id
  ) AS lines`;

const REQUEST_TABLES = `
  stock_requests requests
  JOIN stock_items items ON items.id = requests.item_id
  JOIN businesses ON businesses.id = requests.business_id`;

export function selectRequests(database: Database, requestIds: string[], now: Date) {
  return database.queryRows<StockRequest>(
    `SELECT ${REQUEST_COLUMNS} FROM ${REQUEST_TABLES}
     WHERE requests.id = ANY($2) ORDER BY requests.position`,
    [now, requestIds],
  );
}

/** Selects the open requests and the active holds of `itemIds`. */
export function selectLiveRequests(database: Database, itemIds: string[], now: Date) {
  return database.queryRows<StockRequest>(
    `SELECT ${REQUEST_COLUMNS} FROM ${REQUEST_TABLES}
     WHERE requests.item_id = ANY($2)
       AND (requests.is_open OR requests.hold_end_reason IS NULL AND requests.hold_expires_at > $1)
     ORDER BY requests.position`,
    [now, itemIds],
  );
}

export function selectLinkedRequest(database: Database, tokenHash: Buffer, now: Date) {
  return database.queryOptionalRow<StockRequest>(
    `SELECT ${REQUEST_COLUMNS} FROM ${REQUEST_TABLES}
     WHERE requests.link_token_hash = $2 AND ${IS_LINK_VALID} AND requests.state <> 'expired'`,
    [now, tokenHash],
  );
}

/** A null `businessId` selects the requests of every business. */
export function selectRequestPage(
  database: Database,
  filter: RequestListQuery & {businessId: string | null},
  {beforePosition = Number.MAX_SAFE_INTEGER, rowLimit}: {beforePosition?: number; rowLimit: number},
  now: Date,
) {
  return database.queryRows<StockRequest & {position: number}>(
    `SELECT requests.position, ${REQUEST_COLUMNS} FROM ${REQUEST_TABLES}
     WHERE ($2::uuid IS NULL OR requests.business_id = $2) AND ($3::uuid IS NULL OR requests.item_id = $3)
       AND ($4::uuid IS NULL OR requests.order_id = $4) AND ($5::boolean IS NULL OR requests.is_open = $5)
       AND ($6::boolean IS NOT TRUE OR requests.state = 'hold_accepted'
         AND requests.hold_end_reason IS NULL AND requests.hold_expires_at > $1)
       AND requests.position < $7
     ORDER BY requests.position DESC LIMIT $8`,
    [
      now,
      filter.businessId,
      filter.itemId,
      filter.orderId,
      filter.isOpen,
      filter.isActiveHold,
      beforePosition,
      rowLimit,
    ],
    {customPlan: true},
  );
}

export async function selectOrderItemIds(database: Database, orderId: string) {
  const rows = await database.queryRows<{itemId: string}>(
    'SELECT DISTINCT item_id FROM stock_requests WHERE order_id = $1',
    [orderId],
  );
  return rows.map(row => row.itemId);
}

/** Selects the holds whose date has passed but whose end is not recorded yet. */
export async function selectOverdueHoldIds(database: Database, now: Date) {
  const rows = await database.queryRows<{id: string}>(
    `SELECT id FROM stock_requests
     WHERE state = 'hold_accepted' AND hold_end_reason IS NULL AND hold_expires_at <= $1`,
    [now],
  );
  return rows.map(row => row.id);
}
