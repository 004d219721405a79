import {postSystemMessages} from '../chat/postingService';
import type {Context} from '../platform/context';
import {recordOrderEvents} from '../threads/events';
import {lockBusinessOrders, markBusinessOffersWithdrawn, selectActiveThreads} from './queries';

/**
 * Withdraws a closing business's live offers, and flags its active orders to head office.
 * The caller has already locked the business's row, which keeps new offers out.
 */
export async function withdrawBusinessOffers(
  transaction: Context,
  businessId: string,
): Promise<void> {
  const {database, clock, realtime} = transaction;
  const orderIds = await lockBusinessOrders(database, businessId);
  const withdrawnThreads = await markBusinessOffersWithdrawn(database, businessId, clock.now());
  const activeThreads = await selectActiveThreads(database, businessId);
  await recordOrderEvents(transaction, [
    ...withdrawnThreads.map(thread => ({...thread, type: 'offer.withdrawn' as const})),
    ...activeThreads.map(thread => ({...thread, type: 'order.supplier_closed' as const})),
  ]);
  const threadIds = [...withdrawnThreads, ...activeThreads].map(thread => thread.threadId);
  await postSystemMessages(transaction, threadIds, 'supplier_closed');
  for (const orderId of orderIds) {
    realtime.emit({staff: true}, 'order.updated', {orderId});
  }
}
