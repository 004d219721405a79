import {canTransitionOrder, type OfficeOrder} from '@seamlane/contract/orders';
import {announceToThreads, recordOfferEvents} from '../offers/events';
import {endAcceptedThread, endLiveOffers} from '../offers/queries';
import type {OfficeActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {createFieldError} from '../platform/errors';
import {recordOrderEvents} from '../threads/events';
import {updateStaffOwner} from './queries';
import {getOfficeOrder} from './readService';
import {lockOrder, transitionOrder} from './statusService';

export function setStaffOwner(
  context: Context,
  {userId: actorId}: OfficeActor,
  orderId: string,
  staffOwnerId: string,
): Promise<OfficeOrder> {
  return runTransaction(context, async transaction => {
    await lockOrder(transaction, orderId);
    const isUpdated = await updateStaffOwner(transaction.database, orderId, staffOwnerId);
    if (!isUpdated) {
      throw createFieldError('staffOwnerId', 'invalid_value');
    }
    const values = {staffOwnerId};
    await recordOrderEvents(transaction, [{type: 'order.reassigned', orderId, actorId, values}]);
    transaction.realtime.emit({staff: true}, 'order.updated', {orderId});
    return getOfficeOrder(transaction, orderId);
  });
}

export function cancelOrder(
  context: Context,
  {userId: actorId}: OfficeActor,
  orderId: string,
  reason: string,
): Promise<OfficeOrder> {
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    await lockOrder(transaction, orderId, status => canTransitionOrder(status, 'cancelled'));
    const withdrawnIds = await endLiveOffers(database, {orderId, state: 'withdrawn'}, clock.now());
    const acceptedIds = await endAcceptedThread(database, orderId, clock.now());
    await transitionOrder(transaction, orderId, 'cancelled', {actorId, cancelReason: reason});
    await recordOfferEvents(transaction, withdrawnIds, {type: 'offer.withdrawn', orderId});
    await announceToThreads(transaction, orderId, [...withdrawnIds, ...acceptedIds], {
      code: 'order_cancelled',
      values: {reason},
    });
    return getOfficeOrder(transaction, orderId);
  });
}

export function closeOrder(
  context: Context,
  {userId: actorId}: OfficeActor,
  orderId: string,
): Promise<OfficeOrder> {
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    await lockOrder(transaction, orderId, status => canTransitionOrder(status, 'closed'));
    const threadIds = await endAcceptedThread(database, orderId, clock.now());
    await transitionOrder(transaction, orderId, 'closed', {actorId});
    await announceToThreads(transaction, orderId, threadIds, {code: 'order_closed'});
    return getOfficeOrder(transaction, orderId);
  });
}
