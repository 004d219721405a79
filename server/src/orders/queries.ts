import type {OrderStatus} from '@seamlane/contract';
import type {OrderFields} from '@seamlane/contract/orders';
import type {Database} from '../platform/database/database';

export interface LockedOrder {
  status: OrderStatus;
  dueDate: string;
  exclusiveBusinessId: string | null;
}

/** `NO KEY` lets other transactions insert rows that refer to the order. */
export function selectOrderForUpdate(database: Database, orderId: string) {
  return database.queryOptionalRow<LockedOrder>(
    `SELECT status, due_date, exclusive_business_id
     FROM orders WHERE id = $1 FOR NO KEY UPDATE`,
    [orderId],
  );
}

const FIELD_COLUMNS = `title, kind, category, work_mode, brief, quantity, unit, breakdown, due_date,
  target_price, currency, price_basis, picture_file_id`;
const FIELD_PARAMETERS = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

function listFieldValues(fields: OrderFields) {
  return [
    fields.title,
    fields.kind,
    fields.category,
    fields.workMode,
    fields.brief,
    fields.quantity,
    fields.unit,
    JSON.stringify(fields.breakdown),
    fields.dueDate,
    fields.targetPrice,
    fields.currency,
    fields.priceBasis,
    fields.pictureFileId,
  ];
}

export function insertOrder(
  database: Database,
  order: OrderFields & {staffOwnerId: string; exclusiveBusinessId: string | null},
  now: Date,
) {
  return database.queryRow<{orderId: string}>(
    `INSERT INTO orders (${FIELD_COLUMNS}, staff_owner_id, exclusive_business_id, created_at)
     VALUES (${FIELD_PARAMETERS}, $14, $15, $16) RETURNING id AS order_id`,
    [...listFieldValues(order), order.staffOwnerId, order.exclusiveBusinessId, now],
  );
}

export function updateOrderFields(database: Database, orderId: string, fields: OrderFields) {
  return database.execute(
    `UPDATE orders SET (${FIELD_COLUMNS}) = (${FIELD_PARAMETERS}) WHERE id = $14`,
    [...listFieldValues(fields), orderId],
  );
}

export interface StatusDetails {
  winnerBusinessId?: string;
  cancelReason?: string;
}

export function updateOrderStatus(
  database: Database,
  change: StatusDetails & {orderId: string; status: OrderStatus},
  now: Date,
) {
  return database.execute(
    `UPDATE orders SET
       status = $2,
       winner_business_id = CASE WHEN $2 <> 'offered' THEN coalesce($3, winner_business_id) END,
       cancel_reason = $4,
       shipped_at = CASE $2 WHEN 'shipped' THEN $5 WHEN 'closed' THEN shipped_at END
     WHERE id = $1`,
    [change.orderId, change.status, change.winnerBusinessId, change.cancelReason, now],
  );
}

/** Copies the order for its ended threads that have no snapshot. Returns undefined when there are none. */
export function insertOrderSnapshot(database: Database, orderId: string) {
  return database.queryOptionalRow<{versionId: string; pictureFileId: string | null}>(
    `WITH ended AS (SELECT id FROM threads WHERE order_version_id = $1 AND section = 'closed'),
     snapshot AS (
       INSERT INTO order_snapshots
       SELECT gen_random_uuid(), * FROM orders WHERE id = $1 AND EXISTS (SELECT FROM ended)
       RETURNING version_id, picture_file_id
     ),
     updated AS (
       UPDATE threads SET order_snapshot_id = version_id FROM snapshot WHERE id IN (SELECT id FROM ended)
     )
     SELECT * FROM snapshot`,
    [orderId],
  );
}

export function updateDueDate(database: Database, orderId: string, dueDate: string) {
  return database.execute('UPDATE orders SET due_date = $2 WHERE id = $1', [orderId, dueDate]);
}

/** Returns false when `userId` is not a current staff account. */
export async function updateStaffOwner(database: Database, orderId: string, userId: string) {
  const rowCount = await database.execute(
    `UPDATE orders SET staff_owner_id = users.id FROM users
     WHERE orders.id = $1 AND users.id = $2 AND users.realm = 'staff' AND users.deleted_at IS NULL`,
    [orderId, userId],
  );
  return rowCount > 0;
}

export function selectStockItemSupplier(database: Database, stockItemId: string) {
  return database.queryOptionalRow<{businessId: string}>(
    'SELECT business_id FROM stock_items WHERE id = $1',
    [stockItemId],
  );
}
