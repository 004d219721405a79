import {
  getNextRoundNumber,
  type MeasuredValue,
  type SampleDecision,
  type SampleInput,
  type SampleRound,
} from '@seamlane/contract/samples';
import type {Timeline} from '@seamlane/contract/steps';
import {getMeasurementKey, type Measurement} from '@seamlane/contract/tech-packs';
import {keyBy, uniqBy} from 'es-toolkit';
import {notifyThreads} from '../notifications/notifyService';
import type {Actor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {ApiError, requireFound} from '../platform/errors';
import {updateStepCompletion} from '../steps/queries';
import {
  announceChange,
  changeTimeline,
  markStepDone,
  type TimelineChange,
} from '../steps/timelineService';
import {getPublishedMeasurements} from '../tech-packs/readService';
import * as queries from './queries';

/** Copies each value's target, so that a later tech pack does not change how the round reads. */
function attachTargets(
  values: SampleInput['measurements'],
  targets: Measurement[],
): MeasuredValue[] {
  const getKey = ({point, size}: {point: string; size: string}) => getMeasurementKey(point, size);
  const targetsByKey = keyBy(targets, getKey);
  return uniqBy(values, getKey).map(({point, size, measuredCm}) => {
    const target = targetsByKey[getMeasurementKey(point, size)];
    if (!target) {
      throw new ApiError('measurement_unknown', {point, size});
    }
    return {...target, measuredCm};
  });
}

export function submitSample(
  context: Context,
  actor: Actor,
  threadId: string,
  {note, photoIds, courierNumber, measurements}: SampleInput,
): Promise<Timeline> {
  return changeTimeline(context, actor, threadId, async change => {
    const {transaction, orderId, timeline} = change;
    const id = await markStepDone(change, 'sample', {note, photoIds});
    const published = await getPublishedMeasurements(transaction, orderId);
    const number = getNextRoundNumber(timeline.sampleRounds);
    await queries.insertRound(
      transaction.database,
      {
        id,
        threadId,
        number,
        courierNumber,
        measurements: attachTargets(measurements, published?.measurements ?? []),
        techPackVersion: published?.version,
      },
      transaction.clock.now(),
    );
    const values = {number};
    await announceChange(change, {code: 'sample_submitted', type: 'sample.submitted', values});
  });
}

/** A status that is a decision is attributed to the change's actor. Any other clears the decision. */
export async function setCurrentRoundStatus(
  {transaction, actor, threadId}: TimelineChange,
  status: SampleRound['status'],
  comment = '',
): Promise<void> {
  const isDecision = status === 'approved' || status === 'changes_requested';
  const decision = isDecision ? {userId: actor.userId, at: transaction.clock.now(), comment} : null;
  await queries.updateCurrentRounds(transaction.database, [threadId], status, decision);
}

export function decideSample(
  context: Context,
  actor: Actor,
  {threadId, roundId}: {threadId: string; roundId: string},
  {status, comment}: SampleDecision,
): Promise<Timeline> {
  return changeTimeline(context, actor, threadId, async change => {
    const {transaction, timeline} = change;
    const round = requireFound(timeline.sampleRounds.find(({id}) => id === roundId));
    if (round.status !== 'submitted') {
      throw new ApiError('sample_already_decided');
    }
    await setCurrentRoundStatus(change, status, comment);
    if (status === 'approved') {
      await markStepDone(change, 'sample_approval');
    } else {
      await updateStepCompletion(transaction.database, {threadId, stepKind: 'sample'}, null);
    }

    const code = `sample_${status}` as const;
    const values = {number: round.number, comment};
    await announceChange(change, {code, type: `sample.${status}`, values});
    await notifyThreads(transaction, [threadId], {code, values, destination: 'steps'});
  });
}
