import type {LedgerEntry, LedgerReason, VariantName} from '@seamlane/contract/stock';
import type {Database} from '../platform/database/database';

export interface StockCount extends VariantName {
  itemId: string;
  qty: number;
}

/** The "who" and "how" of a ledger row. */
export interface LedgerOrigin {
  businessId: string;
  reason: LedgerReason;
  /** Omitted for a warehouse link, and when the server acts on its own. */
  actorId?: string;
  requestId?: string;
}

/** Creates or updates the variants of `counts`, and inserts one ledger row for each of their items. */
export function upsertCounts(
  database: Database,
  origin: LedgerOrigin,
  counts: StockCount[],
  now: Date,
) {
  return database.execute(
    `WITH counts AS MATERIALIZED (
       SELECT entry.*, coalesce(variants.qty, 0) AS previous_qty
       FROM unnest($1::uuid[], $2::text[], $3::text[], $4::integer[])
         WITH ORDINALITY AS entry (item_id, colour, size, qty, index)
       LEFT JOIN stock_variants variants ON variants.item_id = entry.item_id
         AND lower(variants.colour) = lower(entry.colour) AND lower(variants.size) = lower(entry.size)
     ), upserted AS (
       INSERT INTO stock_variants (item_id, colour, size, qty, changed_at)
       SELECT item_id, colour, size, qty, $8 FROM counts ORDER BY index
       ON CONFLICT (item_id, lower(colour), lower(size)) DO UPDATE
         SET qty = excluded.qty, changed_at = $8 WHERE stock_variants.qty <> excluded.qty
     )
     INSERT INTO stock_ledger
       (item_id, reason, actor_id, request_id, on_hand_before, on_hand_after, changes, created_at)
     SELECT items.id, $5, $6, $7, items.on_hand, items.on_hand + sum(qty - previous_qty),
       coalesce(jsonb_agg(
         jsonb_build_object('colour', colour, 'size', size, 'before', previous_qty, 'after', qty)
         ORDER BY index
       ) FILTER (WHERE qty <> previous_qty), '[]'),
       $8
     FROM counts JOIN stock_items items ON items.id = counts.item_id
     GROUP BY items.id`,
    [
      counts.map(count => count.itemId),
      counts.map(count => count.colour),
      counts.map(count => count.size),
      counts.map(count => count.qty),
      origin.reason,
      origin.actorId,
      origin.requestId,
      now,
    ],
  );
}

/** Recomputes the columns that summarize each item's variants. A null `confirmedAt` keeps the last confirmation. */
export function updateItemSummaries(
  database: Database,
  itemIds: string[],
  confirmedAt: Date | null,
) {
  return database.execute(
    `UPDATE stock_items SET last_confirmed_at = coalesce($2, last_confirmed_at),
       (on_hand, colours, sizes) = (
         SELECT coalesce(sum(qty), 0),
           coalesce(array_agg(DISTINCT colour) FILTER (WHERE colour <> ''), '{}'),
           coalesce(array_agg(DISTINCT size) FILTER (WHERE size <> ''), '{}')
         FROM stock_variants WHERE item_id = stock_items.id
       )
     WHERE id = ANY($1)`,
    [itemIds, confirmedAt],
  );
}

/** Inserts, for each item, a ledger row that changes no quantity. */
export function insertUnchangedEntries(
  database: Database,
  origin: LedgerOrigin,
  itemIds: string[],
  now: Date,
) {
  return database.execute(
    `INSERT INTO stock_ledger
       (item_id, reason, actor_id, request_id, on_hand_before, on_hand_after, changes, created_at)
     SELECT id, $2, $3, $4, on_hand, on_hand, '[]', $5 FROM stock_items WHERE id = ANY($1)`,
    [itemIds, origin.reason, origin.actorId, origin.requestId, now],
  );
}

export interface Shortfall {
  variantId: string;
  itemId: string;
  styleNumber: string;
  orderIds: string[];
  qty: number;
}

/** Selects one row for each variant of the business that has less on hand than is held. */
export function selectShortfalls(database: Database, businessId: string, now: Date) {
  return database.queryRows<Shortfall>(
    `SELECT item_id, variant_id, style_number, order_ids::text[], qty
     FROM get_stock_shortfalls($2) shortfalls JOIN stock_items ON stock_items.id = item_id
     WHERE shortfalls.business_id = $1`,
    [businessId, now],
  );
}

export function selectLedgerEntries(
  database: Database,
  itemId: string,
  beforeId: number | undefined,
  limit: number,
) {
  return database.queryRows<LedgerEntry>(
    `SELECT ledger.id, ledger.reason, ledger.on_hand_before, ledger.on_hand_after, ledger.changes,
       ledger.created_at, users.name AS actor_name, orders.reference AS order_reference,
       (SELECT sum(requested_qty) FROM stock_request_lines WHERE request_id = requests.id) AS hold_qty,
       CASE
         WHEN users.deleted_at IS NOT NULL AND users.realm = 'supplier' THEN 'former_member'
         WHEN users.id IS NOT NULL THEN users.realm
         WHEN ledger.reason IN ('check', 'hold_accepted', 'hold_declined') THEN 'warehouse'
         ELSE 'system'
       END AS actor_kind
     FROM stock_ledger ledger
     LEFT JOIN users ON users.id = ledger.actor_id
     LEFT JOIN stock_requests requests ON requests.id = ledger.request_id
     LEFT JOIN orders ON orders.id = requests.order_id
     WHERE ledger.item_id = $1 AND ledger.id < $2
     ORDER BY ledger.id DESC LIMIT $3`,
    [itemId, beforeId ?? Number.MAX_SAFE_INTEGER, limit],
  );
}
