import {isOfferLive} from '@seamlane/contract';
import {getRemainingSeconds} from '@seamlane/contract/offers';
import {type BindingTerms, bindingTermsSchema, type ThreadDetail} from '@seamlane/contract/orders';
import {isEqual} from 'es-toolkit';
import {postMessage, postSystemMessages} from '../chat/postingService';
import {getThreadDetail} from '../orders/readService';
import {transitionOrder} from '../orders/statusService';
import type {SupplierActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {hasDoneStep} from '../steps/queries';
import {lockThread, requireThread} from '../threads/access';
import {recordOrderEvents} from '../threads/events';
import type {Thread} from '../threads/queries';
import {announceToThreads, emitOfferUpdates, recordOfferEvents} from './events';
import * as queries from './queries';

/** Throws a 409 error unless the offer is live. It checks the clock, because the expiry job can lag. */
async function requireLiveOffer({database, clock}: Context, {threadId, offerState}: Thread) {
  if (offerState === 'lost') {
    throw new ApiError('offer_taken');
  }
  if (!isOfferLive(offerState)) {
    throw new ApiError(offerState === 'expired' ? 'offer_expired' : 'offer_ended');
  }
  if (getRemainingSeconds(await queries.selectOfferClock(database, threadId), clock.now()) === 0) {
    throw new ApiError('offer_expired');
  }
}

/** A phone that missed an edit still shows the earlier price, quantity or due date. */
async function requireUnchangedTerms(
  transaction: Context,
  actor: SupplierActor,
  threadId: string,
  expectedTerms: BindingTerms,
) {
  const terms = bindingTermsSchema.parse(await getThreadDetail(transaction, actor, threadId));
  if (!isEqual(terms, expectedTerms)) {
    throw new ApiError('offer_changed');
  }
}

async function awardOrder(transaction: Context, actor: SupplierActor, thread: Thread) {
  const {database, clock} = transaction;
  const {threadId, orderId} = thread;
  await queries.markOfferAccepted(database, threadId, clock.now());
  const lostIds = await queries.endLiveOffers(database, {orderId, state: 'lost'}, clock.now());
  await transitionOrder(transaction, orderId, 'accepted', {winnerBusinessId: actor.businessId});
  await recordOrderEvents(transaction, [
    {type: 'offer.accepted', orderId, threadId, actorId: actor.userId},
  ]);
  await recordOfferEvents(transaction, lostIds, {type: 'offer.lost', orderId});
  await postSystemMessages(transaction, [threadId], 'offer_accepted');
  await announceToThreads(transaction, orderId, lostIds, {code: 'offer_lost'});
  // A supplier can sample before it accepts.
  if (await hasDoneStep(database, threadId)) {
    await transitionOrder(transaction, orderId, 'in_progress', {actorId: actor.userId});
  }
}

/** The order's lock serializes concurrent calls, so only the first finds its offer live. */
export async function acceptOffer(
  context: Context,
  actor: SupplierActor,
  threadId: string,
  expectedTerms?: BindingTerms,
): Promise<ThreadDetail> {
  // A supplier that has already lost is answered without queueing for the lock.
  if ((await requireThread(context, actor, threadId)).offerState === 'lost') {
    throw new ApiError('offer_taken');
  }
  return runTransaction(context, async transaction => {
    const thread = await lockThread(transaction, actor, threadId);
    // The winner's repeated call succeeds, since its first response may have been lost.
    if (thread.offerState !== 'accepted') {
      await requireLiveOffer(transaction, thread);
      if (expectedTerms) {
        await requireUnchangedTerms(transaction, actor, threadId, expectedTerms);
      }
      await awardOrder(transaction, actor, thread);
    }
    return getThreadDetail(transaction, actor, threadId);
  });
}

async function recordDecline(
  transaction: Context,
  actor: SupplierActor,
  {threadId, orderId}: Thread,
  reason: string,
) {
  await queries.markOfferDeclined(transaction.database, threadId, reason, transaction.clock.now());
  await recordOrderEvents(transaction, [
    {type: 'offer.declined', orderId, threadId, actorId: actor.userId, values: {reason}},
  ]);
  await postSystemMessages(transaction, [threadId], 'offer_declined', {reason});
  await emitOfferUpdates(transaction, orderId, [threadId]);
}

/** A repeated call succeeds and changes nothing. */
export function declineOffer(
  context: Context,
  actor: SupplierActor,
  threadId: string,
  reason: string,
): Promise<ThreadDetail> {
  return runTransaction(context, async transaction => {
    const thread = await lockThread(transaction, actor, threadId);
    if (thread.offerState !== 'declined') {
      await requireLiveOffer(transaction, thread);
      await recordDecline(transaction, actor, thread, reason);
    }
    return getThreadDetail(transaction, actor, threadId);
  });
}

export function askQuestion(
  context: Context,
  actor: SupplierActor,
  threadId: string,
  text: string,
): Promise<ThreadDetail> {
  return runTransaction(context, async transaction => {
    const thread = await lockThread(transaction, actor, threadId);
    const {orderId} = thread;
    // Read before the expiry check, so that a paused offer always has time left.
    const pausedAt = transaction.clock.now();
    await requireLiveOffer(transaction, thread);
    await queries.pauseOffer(transaction.database, threadId, pausedAt);
    await recordOrderEvents(transaction, [
      {type: 'offer.asked', orderId, threadId, actorId: actor.userId},
    ]);
    await postMessage(transaction, actor, threadId, {kind: 'question', body: text});
    await emitOfferUpdates(transaction, orderId, [threadId]);
    return getThreadDetail(transaction, actor, threadId);
  });
}
