import type {StepKind} from '@seamlane/contract';
import {sampleInputSchema} from '@seamlane/contract/samples';
import {
  buildPlan,
  checkDelayDate,
  checkPlan,
  findLastDoneStep,
  type DelayInput,
  type PlannedDates,
  type Shipment,
  type Timeline,
} from '@seamlane/contract/steps';
import {difference} from 'es-toolkit';
import {notifyThreads} from '../notifications/notifyService';
import {isOfficeActor, type Actor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {ApiError, createFieldError} from '../platform/errors';
import {setCurrentRoundStatus, submitSample} from '../samples/service';
import {requireThread} from '../threads/access';
import {updatePlannedDates} from './planningQueries';
import * as queries from './queries';
import {selectTimeline} from './timelineQueries';
import {
  addEntry,
  announceChange,
  changeTimeline,
  getStep,
  markStepDone,
  type TimelineChange,
} from './timelineService';

export async function getTimeline(
  context: Context,
  actor: Actor,
  threadId: string,
): Promise<Timeline> {
  await requireThread(context, actor, threadId);
  return selectTimeline(context.database, threadId, context.clock.now());
}

export function completeStep(
  context: Context,
  actor: Actor,
  {threadId, stepKind}: queries.StepKey,
): Promise<Timeline> {
  if (stepKind === 'sample') {
    return submitSample(context, actor, threadId, sampleInputSchema.parse({}));
  }
  return changeTimeline(context, actor, threadId, async change => {
    if (stepKind === 'shipping') {
      throw new ApiError('shipment_required');
    }
    await markStepDone(change, stepKind);
    if (stepKind === 'sample_approval') {
      await setCurrentRoundStatus(change, 'approved');
    }
    const values = {step: `step.${stepKind}`};
    await announceChange(change, {code: 'step_done', type: 'step.completed', values});
  });
}

export function shipOrder(
  context: Context,
  actor: Actor,
  threadId: string,
  shipment: Shipment,
): Promise<Timeline> {
  return changeTimeline(context, actor, threadId, async change => {
    await markStepDone(change, 'shipping');
    await queries.insertShipment(change.transaction.database, threadId, shipment);
    const values = {...shipment, unit: `unit.${change.timeline.unit}`};
    await announceChange(change, {code: 'shipment_sent', type: 'shipment.sent', values});
  });
}

/** Reverts the record that was written when the step was marked done. */
async function revertStepRecord(change: TimelineChange, stepKind: StepKind) {
  if (stepKind === 'sample') {
    await setCurrentRoundStatus(change, 'withdrawn');
  } else if (stepKind === 'sample_approval') {
    await setCurrentRoundStatus(change, 'submitted');
  } else if (stepKind === 'shipping') {
    await queries.deleteShipment(change.transaction.database, change.threadId);
  }
}

export function undoStep(
  context: Context,
  actor: Actor,
  key: queries.StepKey,
  reason: string,
): Promise<Timeline> {
  const {threadId, stepKind} = key;
  return changeTimeline(context, actor, threadId, async change => {
    const {transaction, timeline} = change;
    if (findLastDoneStep(timeline)?.kind !== stepKind) {
      throw new ApiError('step_not_undoable');
    }
    await queries.updateStepCompletion(transaction.database, key, null);
    await revertStepRecord(change, stepKind);
    await addEntry(change, stepKind, {type: 'undone', note: reason});

    const values = {step: `step.${stepKind}`, reason};
    await announceChange(change, {code: 'step_undone', type: 'step.undone', values});
    if (isOfficeActor(actor)) {
      const notification = {code: 'step_reopened', values, destination: 'steps'} as const;
      await notifyThreads(transaction, [threadId], notification);
    }
  });
}

export function delayStep(
  context: Context,
  actor: Actor,
  key: queries.StepKey,
  {newDate, reason}: DelayInput,
): Promise<Timeline> {
  return changeTimeline(context, actor, key.threadId, async change => {
    const step = getStep(change.timeline, key.stepKind);
    if (step.status === 'done') {
      throw new ApiError('step_already_done', {step: `step.${step.kind}`});
    }
    const refusal = checkDelayDate(change.timeline, step, newDate);
    if (refusal) {
      throw createFieldError('newDate', refusal.code, refusal.values);
    }
    await queries.updateStepDelay(change.transaction.database, key, {newDate, reason});
    const previousDate = step.expectedDate;
    await addEntry(change, step.kind, {type: 'delayed', note: reason, previousDate, newDate});
    const values = {step: `step.${step.kind}`, date: newDate, reason};
    await announceChange(change, {code: 'step_delayed', type: 'step.delayed', values});
  });
}

/** Skips photos that the step already has, so that a retry adds nothing. */
export function addStepPhotos(
  context: Context,
  actor: Actor,
  {threadId, stepKind}: queries.StepKey,
  photoIds: string[],
): Promise<Timeline> {
  return changeTimeline(context, actor, threadId, async change => {
    const {entries} = getStep(change.timeline, stepKind);
    const existingIds = entries.flatMap(entry => entry.photos.map(photo => photo.id));
    const newIds = difference(photoIds, existingIds);
    if (newIds.length === 0) {
      return;
    }
    await addEntry(change, stepKind, {type: 'photos_added', photoIds: newIds});
    const values = {step: `step.${stepKind}`};
    await announceChange(change, {code: 'step_photos_added', type: 'step.photos_added', values});
  });
}

export function replanSteps(
  context: Context,
  actor: Actor,
  threadId: string,
  dates: PlannedDates,
): Promise<Timeline> {
  return changeTimeline(context, actor, threadId, async change => {
    const {transaction, timeline} = change;
    const plan = buildPlan(timeline, dates);
    const refusal = checkPlan(plan, timeline.today);
    if (refusal) {
      throw createFieldError(refusal.kind, refusal.code, refusal.values);
    }
    const movedSteps = plan.filter(step => step.newDate !== step.previousDate);
    if (movedSteps.length === 0) {
      return;
    }
    await updatePlannedDates(transaction.database, threadId, plan);
    for (const {kind, ...dateChange} of movedSteps) {
      await addEntry(change, kind, {type: 'replanned', ...dateChange});
    }
    await announceChange(change, {code: 'steps_replanned', type: 'steps.replanned'});
    await notifyThreads(transaction, [threadId], {code: 'steps_replanned', destination: 'steps'});
  });
}
