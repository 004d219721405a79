import type {Database} from '../platform/database/database';

/**
 * Rewrites the order's row of `production_orders`. Call it, with the order locked, after changing
 * the order's status or due date, its winner's steps, or its tech pack versions or their acknowledgements.
 */
export async function refreshProductionOrder(database: Database, orderId: string): Promise<void> {
  await database.execute('DELETE FROM production_orders WHERE order_id = $1', [orderId]);
  await database.execute(
    'INSERT INTO production_orders SELECT * FROM computed_production_orders WHERE order_id = $1',
    [orderId],
  );
}
