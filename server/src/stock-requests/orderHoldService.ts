import {getLineQty, isHoldActive} from '@seamlane/contract/stock-requests';
import type {Context} from '../platform/context';
import {lockItems} from '../stock/itemQueries';
import {recordCounts} from '../stock/ledgerService';
import {emitRequestUpdated, recordHoldEvent} from './events';
import {selectLiveRequests, selectOrderItemIds} from './readQueries';
import {getRequest} from './readService';
import {endRequests} from './releaseService';
import {selectRestoredCounts, updateHoldsUnshipped, updateShippedQuantities} from './writeQueries';

/** Locks the items that an order asked to hold, and returns its open and active holds. */
async function lockOrderHolds({database, clock}: Context, orderId: string) {
  const itemIds = await selectOrderItemIds(database, orderId);
  if (itemIds.length === 0) {
    return [];
  }
  await lockItems(database, itemIds);
  const requests = await selectLiveRequests(database, itemIds, clock.now());
  return requests.filter(request => request.order?.id === orderId);
}

/** Lowers on hand by what the hold covers, but never below 0. */
async function deductShippedStock(transaction: Context, requestId: string) {
  const {businessId, item, lines} = await getRequest(transaction, requestId);
  const shippedLines = lines.map(line => ({
    ...line,
    shippedQty: Math.min(getLineQty(line), line.qty),
  }));
  await updateShippedQuantities(
    transaction.database,
    requestId,
    shippedLines.map(line => line.shippedQty),
  );
  await recordCounts(
    transaction,
    {businessId, requestId, reason: 'shipment'},
    shippedLines.map(line => ({...line, itemId: item.id, qty: line.qty - line.shippedQty})),
  );
}

/** Ends the holds of an order that was cancelled or lost its supplier. The caller holds the order's lock. */
export async function releaseOrderHolds(transaction: Context, orderId: string): Promise<void> {
  await endRequests(transaction, await lockOrderHolds(transaction, orderId), 'order_ended');
}

/** Takes the held goods of a shipped order out of stock. The caller holds the order's lock. */
export async function shipOrderHolds(transaction: Context, orderId: string): Promise<void> {
  const holds = await lockOrderHolds(transaction, orderId);
  await endRequests(transaction, holds, 'shipped');
  for (const hold of holds.filter(isHoldActive)) {
    await deductShippedStock(transaction, hold.id);
  }
}

/** Reverses `shipOrderHolds` when shipping is undone. The caller holds the order's lock. */
export async function restoreShippedHolds(transaction: Context, orderId: string): Promise<void> {
  await lockOrderHolds(transaction, orderId);
  for (const requestId of await updateHoldsUnshipped(transaction.database, orderId)) {
    const hold = await getRequest(transaction, requestId);
    await recordCounts(
      transaction,
      {businessId: hold.businessId, requestId, reason: 'shipment_undone'},
      await selectRestoredCounts(transaction.database, requestId),
    );
    await recordHoldEvent(transaction, hold, 'hold.restored');
    await emitRequestUpdated(transaction, hold);
  }
}
