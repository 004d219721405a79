import {buildAppPath} from '@seamlane/contract';
import {
  isRequestLive,
  type HoldEndReason,
  type StockRequest,
} from '@seamlane/contract/stock-requests';
import {notifyBusiness} from '../notifications/notifyService';
import type {OfficeActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {recordUnchanged} from '../stock/ledgerService';
import {buildTextValues, emitRequestUpdated, recordHoldEvent} from './events';
import {selectOverdueHoldIds} from './readQueries';
import {getRequest, lockRequest} from './readService';
import {updateRequestEnded} from './writeQueries';

/** Writes the ledger row of a hold whose stock is available again, and tells the supplier. */
async function announceFreedStock(transaction: Context, hold: StockRequest, actorId?: string) {
  const {id: requestId, businessId, item} = hold;
  await recordUnchanged(transaction, {businessId, requestId, reason: 'hold_ended', actorId}, [
    item.id,
  ]);
  await notifyBusiness(transaction, businessId, {
    code: 'stock_hold_ended',
    values: buildTextValues(hold),
    path: buildAppPath('StockItem', {itemId: item.id}),
  });
}

/** Expires the open ones of `requests` and ends the accepted holds. The caller holds their items' locks. */
export async function endRequests(
  transaction: Context,
  requests: StockRequest[],
  reason: HoldEndReason,
  actorId?: string,
): Promise<void> {
  for (const {id} of requests) {
    const rowCount = await updateRequestEnded(transaction.database, id, reason);
    if (rowCount === 0) {
      continue;
    }
    const endedRequest = await getRequest(transaction, id);
    if (endedRequest.state === 'hold_accepted' && reason !== 'shipped') {
      await announceFreedStock(transaction, endedRequest, actorId);
    }
    await recordHoldEvent(transaction, endedRequest, 'hold.ended', actorId);
    await emitRequestUpdated(transaction, endedRequest);
  }
}

/** Releases an active hold or withdraws an open request. Any other request is returned unchanged. */
export function releaseRequest(
  context: Context,
  actor: OfficeActor,
  requestId: string,
): Promise<StockRequest> {
  return runTransaction(context, async transaction => {
    const request = await lockRequest(transaction, requestId);
    if (isRequestLive(request)) {
      await endRequests(transaction, [request], 'released', actor.userId);
    }
    return getRequest(transaction, requestId);
  });
}

/** Availability ignores a hold as soon as its date passes. This job adds the history and the notification. */
export async function endOverdueHolds(context: Context): Promise<void> {
  for (const requestId of await selectOverdueHoldIds(context.database, context.clock.now())) {
    await runTransaction(context, async transaction => {
      await endRequests(transaction, [await lockRequest(transaction, requestId)], 'date_passed');
    });
  }
}
