import type {OrderEventType, TextValues, ThreadReference} from '@seamlane/contract';
import type {Message} from '@seamlane/contract/chat';
import {MAX_PRICING_RECORDS, type Price} from '@seamlane/contract/quotes';
import {deduplicateMessage} from '../chat/postingService';
import type {Actor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {lockWritableThread} from '../threads/access';
import {emitToThread, recordOrderEvents} from '../threads/events';

/** Runs `post` once per `clientId`, in a transaction that holds the lock of the thread's order. */
export function postPricingMessage(
  context: Context,
  actor: Actor,
  key: {threadId: string; clientId: string},
  post: (transaction: Context, thread: ThreadReference) => Promise<Message>,
): Promise<Message> {
  return deduplicateMessage(context, actor, key, () =>
    runTransaction(context, async transaction =>
      post(transaction, await lockWritableThread(transaction, actor, key.threadId)),
    ),
  );
}

export function requireRecordCapacity(recordCount: number): void {
  if (recordCount >= MAX_PRICING_RECORDS) {
    throw new ApiError('pricing_limit_reached', {maximum: MAX_PRICING_RECORDS});
  }
}

export function getPriceTextValues({unitPrice, currency, priceBasis}: Price): TextValues {
  return {unitPrice, currency, priceBasis: `priceBasis.${priceBasis}`};
}

/** Appends to the order's history and makes clients fetch the thread's pricing again. */
export async function recordPricingChange(
  transaction: Context,
  actor: Actor,
  {threadId, orderId}: ThreadReference,
  event: {type: OrderEventType; values: TextValues},
): Promise<void> {
  await recordOrderEvents(transaction, [{...event, orderId, threadId, actorId: actor.userId}]);
  await emitToThread(transaction, threadId, 'quote.updated', {threadId, orderId});
}
