import type {OrderEventType, OrderStatus} from '@seamlane/contract';
import {canTransitionOrder} from '@seamlane/contract/orders';
import {emitOfferUpdates} from '../offers/events';
import {selectParticipatingThreadIds} from '../offers/queries';
import type {Context} from '../platform/context';
import {ApiError, requireFound} from '../platform/errors';
import {
  releaseOrderHolds,
  restoreShippedHolds,
  shipOrderHolds,
} from '../stock-requests/orderHoldService';
import {recordOrderEvents} from '../threads/events';
import {refreshProductionOrder} from './productionQueries';
import {
  selectOrderForUpdate,
  updateOrderStatus,
  type LockedOrder,
  type StatusDetails,
} from './queries';

/**
 * Locks the order until the transaction ends.
 * Throws a 409 error unless its status satisfies `isStatusAllowed`.
 */
export async function lockOrder(
  transaction: Context,
  orderId: string,
  isStatusAllowed: (status: OrderStatus) => boolean = () => true,
): Promise<LockedOrder> {
  const order = requireFound(await selectOrderForUpdate(transaction.database, orderId));
  if (!isStatusAllowed(order.status)) {
    throw new ApiError('order_status_conflict', {status: `orderStatus.${order.status}`});
  }
  return order;
}

/** Changes to `offered` and `accepted` enter the history as the events of their offers. */
const EVENT_TYPES: Partial<Record<OrderStatus, OrderEventType>> = {
  in_progress: 'order.started',
  shipped: 'order.shipped',
  closed: 'order.closed',
  cancelled: 'order.cancelled',
};

const isShipmentUndone = (from: OrderStatus, to: OrderStatus) =>
  from === 'shipped' && to === 'in_progress';

async function updateStockHolds(
  transaction: Context,
  orderId: string,
  from: OrderStatus,
  to: OrderStatus,
) {
  if (to === 'shipped') {
    await shipOrderHolds(transaction, orderId);
  } else if (isShipmentUndone(from, to)) {
    await restoreShippedHolds(transaction, orderId);
  } else if (to === 'cancelled' || to === 'offered') {
    await releaseOrderHolds(transaction, orderId);
  }
}

/**
 * Changes the order's status, records the change and emits it.
 * Does nothing when the order already has `status`, and throws a 409 error when it cannot reach it.
 */
export async function transitionOrder(
  transaction: Context,
  orderId: string,
  status: OrderStatus,
  {actorId, ...details}: StatusDetails & {actorId?: string} = {},
): Promise<void> {
  const {database, clock} = transaction;
  const {status: previousStatus} = await lockOrder(
    transaction,
    orderId,
    current => current === status || canTransitionOrder(current, status),
  );
  if (previousStatus === status) {
    return;
  }
  await updateOrderStatus(database, {orderId, status, ...details}, clock.now());
  await refreshProductionOrder(database, orderId);
  await updateStockHolds(transaction, orderId, previousStatus, status);

  const type = isShipmentUndone(previousStatus, status) ? 'order.reopened' : EVENT_TYPES[status];
  if (type) {
    const values = details.cancelReason ? {reason: details.cancelReason} : undefined;
    await recordOrderEvents(transaction, [{type, orderId, actorId, values}]);
  }
  await emitOfferUpdates(
    transaction,
    orderId,
    await selectParticipatingThreadIds(database, orderId),
  );
}
