import type {VariantName} from '@seamlane/contract/stock';
import type {HoldEndReason, StockRequest} from '@seamlane/contract/stock-requests';
import type {Database} from '../platform/database/database';

export interface NewRequest {
  id: string;
  itemId: string;
  lines: (VariantName & {variantId: string; requestedQty?: number})[];
}

/** Inserts holds when `orderId` is given, and checks otherwise. */
export function insertRequests(
  database: Database,
  requests: NewRequest[],
  {orderId, note, requestedBy}: {orderId?: string; note: string; requestedBy: string},
  now: Date,
) {
  return database.execute(
    `WITH entries AS (
       SELECT * FROM json_to_recordset($1) AS entry (id uuid, "itemId" uuid, lines json)
     ), inserted AS (
       INSERT INTO stock_requests (id, item_id, business_id, kind, order_id, note, requested_by, created_at)
       SELECT entries.id, items.id, items.business_id, $2, $3, $4, $5, $6
       FROM entries JOIN stock_items items ON items.id = entries."itemId"
     )
     INSERT INTO stock_request_lines (request_id, position, variant_id, colour, size, requested_qty)
     SELECT entries.id, line.ordinality, line."variantId", line.colour, line.size, line."requestedQty"
     FROM entries, ROWS FROM (
       json_to_recordset(entries.lines) AS ("variantId" uuid, colour text, size text, "requestedQty" integer)
     ) WITH ORDINALITY AS line`,
    [JSON.stringify(requests), orderId ? 'hold' : 'check', orderId, note, requestedBy, now],
  );
}

export function updateAnswer(
  database: Database,
  {id, timeZone}: StockRequest,
  answer: {state: StockRequest['state']; via: StockRequest['answeredVia']; holdUntil?: string},
  now: Date,
) {
  return database.execute(
    `UPDATE stock_requests SET state = $2, answered_via = $3, answered_at = $4, hold_until = $5,
       hold_expires_at = ($5::date + 1)::timestamp AT TIME ZONE $6
     WHERE id = $1`,
    [id, answer.state, answer.via, now, answer.holdUntil, timeZone],
  );
}

/** `quantities` is in the order of the request's lines. */
export function updateCountedQuantities(
  database: Database,
  requestId: string,
  quantities: number[],
) {
  return database.execute(
    'UPDATE stock_request_lines SET counted_qty = ($2::integer[])[position] WHERE request_id = $1',
    [requestId, quantities],
  );
}

/** `quantities` is in the order of the request's lines. */
export function updateShippedQuantities(
  database: Database,
  requestId: string,
  quantities: number[],
) {
  return database.execute(
    'UPDATE stock_request_lines SET shipped_qty = ($2::integer[])[position] WHERE request_id = $1',
    [requestId, quantities],
  );
}

/** Expires an open request or ends an accepted hold. Returns 0 when the request is neither. */
export function updateRequestEnded(database: Database, requestId: string, reason: HoldEndReason) {
  return database.execute(
    `UPDATE stock_requests SET state = CASE WHEN is_open THEN 'expired' ELSE state END,
       hold_end_reason = CASE WHEN NOT is_open THEN $2 END
     WHERE id = $1 AND (is_open OR state = 'hold_accepted' AND hold_end_reason IS NULL)`,
    [requestId, reason],
  );
}

/**
 * Puts an order's shipped holds back in force and returns their ids. A hold whose item was archived
 * or lost one of its variants since shipping becomes released instead.
 */
export function updateHoldsUnshipped(database: Database, orderId: string) {
  return database.queryColumn<string>(
    `UPDATE stock_requests SET hold_end_reason = CASE
       WHEN items.archived_at IS NOT NULL OR EXISTS (
         SELECT FROM stock_request_lines WHERE request_id = stock_requests.id AND variant_id IS NULL
       ) THEN 'released'
     END
     FROM stock_items items
     WHERE order_id = $1 AND hold_end_reason = 'shipped' AND items.id = item_id
     RETURNING stock_requests.id`,
    [orderId],
  );
}

/**
 * Selects what each line of a hold has on hand once its shipped quantity is added back. It omits a
 * variant that was recounted since the shipment, because that count already includes the goods.
 */
export function selectRestoredCounts(database: Database, requestId: string) {
  return database.queryRows<VariantName & {itemId: string; qty: number}>(
    `SELECT requests.item_id, lines.colour, lines.size, coalesce(variants.qty, 0) + lines.shipped_qty AS qty
     FROM stock_requests requests
     JOIN stock_request_lines lines ON lines.request_id = requests.id
     LEFT JOIN stock_variants variants ON variants.item_id = requests.item_id
       AND lower(variants.colour) = lower(lines.colour) AND lower(variants.size) = lower(lines.size)
     WHERE requests.id = $1 AND NOT EXISTS (
       SELECT FROM stock_ledger recounts, jsonb_to_recordset(recounts.changes) AS change (colour text, size text)
       WHERE recounts.item_id = requests.item_id AND recounts.reason NOT IN ('shipment', 'shipment_undone')
         AND recounts.id > (
           SELECT max(id) FROM stock_ledger WHERE item_id = requests.item_id AND request_id = $1 AND reason = 'shipment'
         )
         AND lower(change.colour) = lower(lines.colour) AND lower(change.size) = lower(lines.size)
     )
     ORDER BY lines.position`,
    [requestId],
  );
}

export function updateLink(
  database: Database,
  requestId: string,
  link: {tokenHash: Buffer; expiresAt: Date; memberId: string},
) {
  return database.execute(
    'UPDATE stock_requests SET link_token_hash = $2, link_expires_at = $3, link_member_id = $4 WHERE id = $1',
    [requestId, link.tokenHash, link.expiresAt, link.memberId],
  );
}
