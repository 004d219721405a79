import type {ItemDetails, StockVariant} from '@seamlane/contract/stock';
import type {Database} from '../platform/database/database';

export interface LockedItem {
  id: string;
  businessId: string;
  styleNumber: string;
  isArchived: boolean;
  isBusinessApproved: boolean;
}

/** An item's lock guards its variants, requests and holds. Locking in id order rules out deadlocks. */
export function lockItems(database: Database, itemIds: string[]) {
  return database.queryRows<LockedItem>(
    `SELECT items.id, items.business_id, items.style_number, items.archived_at IS NOT NULL AS is_archived,
       businesses.status = 'approved' AS is_business_approved
     FROM stock_items items JOIN businesses ON businesses.id = items.business_id
     WHERE items.id = ANY($1) ORDER BY items.id FOR NO KEY UPDATE OF items`,
    [itemIds],
  );
}

/** Locks the unarchived items of a business that match `filter`, and returns their ids. */
export function lockBusinessItems(
  database: Database,
  businessId: string,
  filter: {itemIds?: string[]; confirmedBefore?: Date} = {},
) {
  return database.queryColumn<string>(
    `SELECT id FROM stock_items
     WHERE business_id = $1 AND archived_at IS NULL AND ($2::uuid[] IS NULL OR id = ANY($2))
       AND ($3::timestamptz IS NULL OR last_confirmed_at IS NULL OR last_confirmed_at < $3)
     ORDER BY id FOR NO KEY UPDATE`,
    [businessId, filter.itemIds, filter.confirmedBefore],
  );
}

function listDetailValues(details: ItemDetails) {
  return [
    details.styleNumber,
    details.name,
    details.category,
    details.unit,
    details.photoFileIds,
    details.currency,
    details.priceBasis,
    JSON.stringify(details.priceTiers),
  ];
}

export function insertItem(
  database: Database,
  businessId: string,
  details: ItemDetails,
  now: Date,
) {
  return database.queryRow<{id: string}>(
    `INSERT INTO stock_items (style_number, name, category, unit, photo_file_ids, currency,
       price_basis, price_tiers, business_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING id`,
    [...listDetailValues(details), businessId, now],
  );
}

export function updateItemDetails(database: Database, itemId: string, details: ItemDetails) {
  return database.execute(
    `UPDATE stock_items SET style_number = $1, name = $2, category = $3, unit = $4,
       photo_file_ids = $5, currency = $6, price_basis = $7, price_tiers = $8
     WHERE id = $9`,
    [...listDetailValues(details), itemId],
  );
}

export function updateArchivedAt(database: Database, itemIds: string[], archivedAt: Date | null) {
  return database.execute('UPDATE stock_items SET archived_at = $2 WHERE id = ANY($1)', [
    itemIds,
    archivedAt,
  ]);
}

/** Removes the photos of every item of a business, and returns the ids of the items that had any. */
export function clearBusinessPhotos(database: Database, businessId: string) {
  return database.queryColumn<string>(
    `UPDATE stock_items SET photo_file_ids = '{}'
     WHERE business_id = $1 AND photo_file_ids <> '{}' RETURNING id`,
    [businessId],
  );
}

export function selectVariants(database: Database, itemIds: string[], now: Date) {
  return database.queryRows<StockVariant & {itemId: string}>(
    `SELECT id, item_id, colour, size, qty,
       (SELECT coalesce(sum(qty), 0) FROM get_active_holds($2) WHERE variant_id = variants.id) AS held
     FROM stock_variants variants WHERE item_id = ANY($1) ORDER BY position`,
    [itemIds, now],
  );
}

/** Selects one of `variantIds` that an open request or an active hold names. */
export function selectVariantInUse(database: Database, variantIds: string[], now: Date) {
  return database.queryOptionalRow<{colour: string; size: string}>(
    `SELECT colour, size FROM stock_request_lines JOIN stock_requests ON stock_requests.id = request_id
     WHERE variant_id = ANY($1) AND (state = 'open' OR hold_end_reason IS NULL AND hold_expires_at > $2)
     LIMIT 1`,
    [variantIds, now],
  );
}

export function deleteVariants(database: Database, variantIds: string[]) {
  return database.execute('DELETE FROM stock_variants WHERE id = ANY($1)', [variantIds]);
}
