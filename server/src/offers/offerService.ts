import type {OfferRequest} from '@seamlane/contract/offers';
import {isOrderInProduction, isOrderUnassigned, type OfficeOrder} from '@seamlane/contract/orders';
import {addHours} from 'date-fns';
import {isSubset} from 'es-toolkit';
import {postSystemMessages} from '../chat/postingService';
import {notifyThreads} from '../notifications/notifyService';
import {isDueDatePast} from '../orders/dueDateService';
import {getOfficeOrder} from '../orders/readService';
import {lockOrder, transitionOrder} from '../orders/statusService';
import type {OfficeActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError, createFieldError} from '../platform/errors';
import {supersedeQuotes} from '../quotes/queries';
import {restartSteps, spreadSteps} from '../steps/planningService';
import {announceToThreads, emitOfferUpdates, recordOfferEvents} from './events';
import {expireOrderOffers} from './expiryJob';
import {lockApprovedBusinesses, releaseAcceptedThread, upsertOffers} from './queries';

/** A thread that is offered again keeps its chat and history, but no price or progress carries over. */
async function renewThreads(transaction: Context, actor: OfficeActor, threadIds: string[]) {
  await supersedeQuotes(transaction.database, threadIds, ['sent', 'approved']);
  await restartSteps(transaction, threadIds, actor.userId);
  await postSystemMessages(transaction, threadIds, 'offer_renewed');
}

async function openOffers(
  transaction: Context,
  actor: OfficeActor,
  orderId: string,
  {businessIds, responseHours}: OfferRequest,
) {
  const sentAt = transaction.clock.now();
  const deadline = addHours(sentAt, responseHours);
  const offers = await upsertOffers(transaction.database, {orderId, businessIds, sentAt, deadline});
  const threadIds = offers.map(offer => offer.threadId);
  const renewedIds = offers.filter(offer => offer.isRenewed).map(offer => offer.threadId);
  await renewThreads(transaction, actor, renewedIds);
  await spreadSteps(transaction, threadIds);
  await recordOfferEvents(transaction, threadIds, {
    type: 'offer.sent',
    orderId,
    actorId: actor.userId,
    values: {hours: responseHours},
  });
  await notifyThreads(transaction, threadIds, {
    code: 'offer_received',
    destination: 'offer',
    mailIfUnseen: true,
  });
  await emitOfferUpdates(transaction, orderId, threadIds);
}

export function offerOrder(
  context: Context,
  actor: OfficeActor,
  orderId: string,
  request: OfferRequest,
): Promise<OfficeOrder> {
  return runTransaction(context, async transaction => {
    // Businesses are locked before the order, as when a business closes.
    const businessIds = await lockApprovedBusinesses(transaction.database, request.businessIds);
    const order = await lockOrder(transaction, orderId, isOrderUnassigned);
    if (!isSubset(businessIds, request.businessIds)) {
      throw createFieldError('businessIds', 'supplier_not_approved');
    }
    if (order.exclusiveBusinessId && businessIds.some(id => id !== order.exclusiveBusinessId)) {
      throw createFieldError('businessIds', 'supplier_not_stock_owner');
    }
    if (isDueDatePast(transaction, order.dueDate)) {
      throw new ApiError('due_date_in_past');
    }
    await transitionOrder(transaction, orderId, 'offered');
    // The expiry job can lag, and only an ended offer is renewed.
    await expireOrderOffers(transaction, orderId);
    await openOffers(transaction, actor, orderId, {...request, businessIds});
    return getOfficeOrder(transaction, orderId);
  });
}

export function releaseWinner(
  context: Context,
  {userId: actorId}: OfficeActor,
  orderId: string,
  reason: string,
): Promise<OfficeOrder> {
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const values = {reason};
    await lockOrder(transaction, orderId, isOrderInProduction);
    const threadIds = await releaseAcceptedThread(database, orderId, reason, clock.now());
    await transitionOrder(transaction, orderId, 'offered');
    await recordOfferEvents(transaction, threadIds, {
      type: 'offer.released',
      orderId,
      actorId,
      values,
    });
    await announceToThreads(transaction, orderId, threadIds, {code: 'offer_released', values});
    return getOfficeOrder(transaction, orderId);
  });
}
