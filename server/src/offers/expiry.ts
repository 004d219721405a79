import {EXPIRY_WARNING_SECONDS} from '@seamlane/contract/offers';
import {addSeconds} from 'date-fns';
import {notifyThreads} from '../notifications/notify';
import {lockOrder} from '../orders/transitions';
import {runTransaction, type Context} from '../platform/context';
import {announceToThreads, recordOfferEvents} from './events';
import {markOffersExpired, markOffersWarned, selectExpiringOrderIds} from './queries';

/** Expires the open offers that have run out, and warns the suppliers whose offers are about to. */
export async function expireOffers(context: Context): Promise<void> {
  const now = context.clock.now();
  const warnUntil = addSeconds(now, EXPIRY_WARNING_SECONDS);
  for (const orderId of await selectExpiringOrderIds(context.database, now, warnUntil)) {
    await runTransaction(context, async transaction => {
      await lockOrder(transaction, orderId);
      const expiredIds = await markOffersExpired(transaction.database, orderId, now);
      await recordOfferEvents(transaction, expiredIds, {type: 'offer.expired', orderId});
      await announceToThreads(transaction, orderId, expiredIds, {code: 'offer_expired'});

      const warnedIds = await markOffersWarned(transaction.database, orderId, now, warnUntil);
      await notifyThreads(transaction, warnedIds, {code: 'offer_expiring', destination: 'offer'});
    });
  }
}
