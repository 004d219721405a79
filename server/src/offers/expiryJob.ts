import {EXPIRY_WARNING_SECONDS} from '@seamlane/contract/offers';
import {addSeconds} from 'date-fns';
import {notifyThreads} from '../notifications/notifyService';
import {lockOrder} from '../orders/statusService';
import {runTransaction, type Context} from '../platform/context';
import {announceToThreads, recordOfferEvents} from './events';
import {markOffersExpired, markOffersWarned, selectExpiringOrderIds} from './queries';

/** Expires the order's open offers that have run out. The caller holds the order's lock. */
export async function expireOrderOffers(transaction: Context, orderId: string): Promise<void> {
  const {database, clock} = transaction;
  const expiredIds = await markOffersExpired(database, orderId, clock.now());
  if (expiredIds.length > 0) {
    await recordOfferEvents(transaction, expiredIds, {type: 'offer.expired', orderId});
    await announceToThreads(transaction, orderId, expiredIds, {code: 'offer_expired'});
  }
}

/** Expires the open offers that have run out, and warns the suppliers whose offers are about to. */
export async function expireOffers(context: Context): Promise<void> {
  const now = context.clock.now();
  const warnUntil = addSeconds(now, EXPIRY_WARNING_SECONDS);
  for (const orderId of await selectExpiringOrderIds(context.database, now, warnUntil)) {
    await runTransaction(context, async transaction => {
      await lockOrder(transaction, orderId);
      await expireOrderOffers(transaction, orderId);
      const warnedIds = await markOffersWarned(transaction.database, orderId, now, warnUntil);
      await notifyThreads(transaction, warnedIds, {code: 'offer_expiring', destination: 'offer'});
    });
  }
}
