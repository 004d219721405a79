import {
  getStaleCutoff,
  type ItemListQuery,
  type StockFilter,
  type StockListItem,
  type StockSearchQuery,
} from '@seamlane/contract/stock';
import type {Database} from '../platform/database/database';

/** The style number and id of the last item of the previous page. */
export type ItemSortKey = [styleNumber: string, id: string];

interface ItemPageRequest {
  /** LIKE patterns that must all match. The first one can use an index. */
  patterns: string[];
  after: ItemSortKey;
  rowLimit: number;
}

/** $1 is the current time, $2 the stale cutoff and $3 the number of photos to return. */
const SELECT_ITEMS = `
  SELECT items.id, items.business_id, businesses.name AS business_name, items.style_number,
    items.name, items.category, items.unit, get_files_json(items.photo_file_ids[1:$3]) AS photos,
    items.currency, items.price_basis, items.price_tiers, items.colours, items.sizes, items.on_hand,
    holds.held, holds.shortfall, items.on_hand - holds.held + holds.shortfall AS available,
    items.last_confirmed_at, coalesce(items.last_confirmed_at < $2, true) AS is_stale,
    items.archived_at IS NOT NULL AS is_archived,
    (SELECT count(*) > 0 FROM stock_requests WHERE item_id = items.id AND state = 'open') AS has_open_request
  FROM stock_items items
  JOIN businesses ON businesses.id = items.business_id
  CROSS JOIN LATERAL (
    SELECT coalesce(sum(held), 0)::bigint AS held, coalesce(sum(greatest(held - qty, 0)), 0)::bigint AS shortfall
    FROM (
      SELECT variants.qty, sum(active.qty) AS held
      FROM get_active_holds($1) active JOIN stock_variants variants ON variants.id = active.variant_id
      WHERE active.item_id = items.id GROUP BY variants.id
    ) held_variants
  ) holds`;

export function selectItem(database: Database, itemId: string, photoCount: number, now: Date) {
  return database.queryOptionalRow<StockListItem>(`${SELECT_ITEMS} WHERE items.id = $4`, [
    now,
    getStaleCutoff(now),
    photoCount,
    itemId,
  ]);
}

export function selectBusinessItems(
  database: Database,
  {businessId, filter}: Pick<ItemListQuery, 'filter'> & {businessId: string},
  {patterns, after, rowLimit}: ItemPageRequest,
  now: Date,
) {
  return database.queryRows<StockListItem>(
    `${SELECT_ITEMS}
     WHERE items.business_id = $4 AND (items.archived_at IS NOT NULL) = ($5 = 'archived')
       AND ($5 <> 'stale' OR coalesce(items.last_confirmed_at < $2, true))
       AND ($5 <> 'out' OR items.on_hand = 0)
       AND ($5 <> 'held' OR items.id IN (SELECT item_id FROM get_active_holds($1) WHERE business_id = $4))
       AND items.search_text LIKE ALL ($6) AND (items.style_key, items.id) > (lower($7), $8)
     ORDER BY items.style_key, items.id LIMIT $9`,
    [now, getStaleCutoff(now), 1, businessId, filter, patterns, ...after, rowLimit],
    {customPlan: true},
  );
}

export function selectApprovedItems(
  database: Database,
  {category, businessId, minAvailable}: StockSearchQuery,
  {patterns, after, rowLimit}: ItemPageRequest,
  now: Date,
) {
  return database.queryRows<StockListItem>(
    `${SELECT_ITEMS}
     WHERE items.archived_at IS NULL AND businesses.status = 'approved'
       AND ($4::text IS NULL OR items.category = $4) AND ($5::uuid IS NULL OR items.business_id = $5)
       AND ($6::bigint IS NULL OR items.on_hand >= $6 AND items.on_hand - holds.held + holds.shortfall >= $6)
       AND ($7::text IS NULL OR matches_pattern(items.search_text, $7)) AND items.search_text LIKE ALL ($8)
       AND (items.style_key, items.id) > (lower($9), $10)
     ORDER BY items.style_key, items.id LIMIT $11`,
    [
      now,
      getStaleCutoff(now),
      1,
      category,
      businessId,
      minAvailable,
      patterns[0],
      patterns.slice(1),
      ...after,
      rowLimit,
    ],
    {customPlan: true},
  );
}

export function selectStockCounts(database: Database, businessId: string, now: Date) {
  return database.queryRow<Record<StockFilter | 'openRequestCount', number>>(
    `SELECT count(*) - count(archived_at) AS "all", count(archived_at) AS archived,
       count(*) FILTER (WHERE archived_at IS NULL AND coalesce(last_confirmed_at < $3, true)) AS stale,
       count(*) FILTER (WHERE archived_at IS NULL AND on_hand = 0) AS "out",
       (SELECT count(DISTINCT item_id) FROM get_active_holds($2) WHERE business_id = $1) AS held,
       (SELECT count(*) FROM stock_requests WHERE business_id = $1 AND is_open) AS open_request_count
     FROM stock_items WHERE business_id = $1`,
    [businessId, now, getStaleCutoff(now)],
  );
}
