import type {OrderEventType, StepKind, SystemMessageCode, TextValues} from '@seamlane/contract';
import {checkCompletion, type Step, type Timeline} from '@seamlane/contract/steps';
import {uniq} from 'es-toolkit';
import {postSystemMessages} from '../chat/postingService';
import {linkPhotos} from '../files/linkService';
import {refreshProductionOrder} from '../orders/productionQueries';
import {transitionOrder} from '../orders/statusService';
import {isOfficeActor, type Actor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError, requireFound} from '../platform/errors';
import {lockWritableThread} from '../threads/access';
import {emitToThread, recordOrderEvents} from '../threads/events';
import {upsertProgress} from './planningQueries';
import {hasShipment, insertStepEntry, updateStepCompletion, type NewStepEntry} from './queries';
import {selectTimeline} from './timelineQueries';

/** A change to one thread's steps, made while its order is locked. */
export interface TimelineChange {
  transaction: Context;
  actor: Actor;
  threadId: string;
  orderId: string;
  /** The state before the change. */
  timeline: Timeline;
}

/** Only the winner's steps move the order, and planning by head office does not start it. */
async function syncOrderStatus({transaction, actor, threadId, orderId, timeline}: TimelineChange) {
  const isPlanning = isOfficeActor(actor) && timeline.orderStatus === 'accepted';
  if (timeline.offerState !== 'accepted' || isPlanning) {
    return;
  }
  const status = (await hasShipment(transaction.database, threadId)) ? 'shipped' : 'in_progress';
  await transitionOrder(transaction, orderId, status, {actorId: actor.userId});
}

/** Runs `applyChange`, updates the projection and the order's status, and returns the new timeline. */
export function changeTimeline(
  context: Context,
  actor: Actor,
  threadId: string,
  applyChange: (change: TimelineChange) => Promise<void>,
): Promise<Timeline> {
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const readTimeline = () => selectTimeline(database, threadId, clock.now());
    const {orderId} = await lockWritableThread(transaction, actor, threadId);
    const change = {transaction, actor, threadId, orderId, timeline: await readTimeline()};

    await applyChange(change);
    await upsertProgress(database, [threadId]);
    await syncOrderStatus(change);
    await refreshProductionOrder(database, orderId);
    await emitToThread(transaction, threadId, 'step.updated', {threadId, orderId});
    return readTimeline();
  });
}

export function getStep({steps}: Timeline, stepKind: StepKind): Step {
  return requireFound(steps.find(step => step.kind === stepKind));
}

/** Appends to the step's history, and returns the entry's id. */
export async function addEntry(
  {transaction, actor, threadId}: TimelineChange,
  stepKind: StepKind,
  entry: NewStepEntry,
): Promise<string> {
  const photoIds = uniq(entry.photoIds ?? []);
  const {id} = await insertStepEntry(
    transaction.database,
    {...entry, photoIds, threadId, stepKind, actorId: actor.userId},
    transaction.clock.now(),
  );
  if (photoIds.length > 0) {
    const holder = {recordId: id, audience: 'thread', audienceId: threadId} as const;
    await linkPhotos(transaction, actor, holder, photoIds);
  }
  return id;
}

/** Returns the id of the history entry. Throws a 409 error when the step cannot be done now. */
export async function markStepDone(
  change: TimelineChange,
  stepKind: StepKind,
  details: Pick<NewStepEntry, 'note' | 'photoIds'> = {},
): Promise<string> {
  const {transaction, actor, threadId, timeline} = change;
  const refusal = checkCompletion(timeline, getStep(timeline, stepKind));
  if (refusal) {
    throw new ApiError(refusal.code, refusal.values);
  }
  const completion = {userId: actor.userId, at: transaction.clock.now(), date: timeline.today};
  await updateStepCompletion(transaction.database, {threadId, stepKind}, completion);
  return addEntry(change, stepKind, {type: 'done', ...details});
}

/** Writes a line into the thread's chat and an event into the order's history. */
export async function announceChange(
  {transaction, actor, threadId, orderId}: TimelineChange,
  {code, type, values}: {code: SystemMessageCode; type: OrderEventType; values?: TextValues},
): Promise<void> {
  await postSystemMessages(transaction, [threadId], code, values);
  await recordOrderEvents(transaction, [{type, orderId, threadId, actorId: actor.userId, values}]);
}
