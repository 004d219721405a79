import {hasOrderEnded, isOfferLive} from '@seamlane/contract';
import {postMessage} from '../chat/postingService';
import {notifyThreads} from '../notifications/notifyService';
import {lockOrder} from '../orders/statusService';
import type {OfficeActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {lockThread, lockWritableThread} from '../threads/access';
import {recordOrderEvents} from '../threads/events';
import {emitOfferUpdates} from './events';
import {markThreadReminded, resumeOffer, selectParticipatingThreadIds} from './queries';

export function answerQuestion(
  context: Context,
  actor: OfficeActor,
  threadId: string,
  text: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const {orderId, offerState} = await lockThread(transaction, actor, threadId);
    if (offerState !== 'asked') {
      throw new ApiError('question_not_pending');
    }
    await resumeOffer(transaction.database, threadId, transaction.clock.now());
    await recordOrderEvents(transaction, [
      {type: 'offer.answered', orderId, threadId, actorId: actor.userId},
    ]);
    await postMessage(transaction, actor, threadId, {kind: 'answer', body: text});
    await notifyThreads(transaction, [threadId], {code: 'offer_answered', destination: 'offer'});
    await emitOfferUpdates(transaction, orderId, [threadId]);
  });
}

export function remindSupplier(
  context: Context,
  actor: OfficeActor,
  threadId: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const {orderId, offerState} = await lockWritableThread(transaction, actor, threadId);
    await markThreadReminded(transaction.database, threadId, transaction.clock.now());
    await recordOrderEvents(transaction, [
      {type: 'offer.reminded', orderId, threadId, actorId: actor.userId},
    ]);
    await notifyThreads(transaction, [threadId], {
      code: 'offer_reminder',
      destination: isOfferLive(offerState) ? 'offer' : 'chat',
    });
    transaction.realtime.emit({staff: true}, 'order.updated', {orderId});
  });
}

export function sendClarification(
  context: Context,
  actor: OfficeActor,
  orderId: string,
  text: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    await lockOrder(transaction, orderId, status => !hasOrderEnded(status));
    const threadIds = await selectParticipatingThreadIds(transaction.database, orderId);
    if (threadIds.length === 0) {
      throw new ApiError('no_live_threads');
    }
    await postMessage(transaction, actor, threadIds, {kind: 'clarification', body: text});
    await notifyThreads(transaction, threadIds, {code: 'order_clarified', destination: 'chat'});
    await recordOrderEvents(transaction, [
      {type: 'order.clarified', orderId, actorId: actor.userId},
    ]);
    transaction.realtime.emit({staff: true}, 'order.updated', {orderId});
  });
}
