import {STEP_KINDS} from '@seamlane/contract';
import {stepRoutes} from '@seamlane/contract/steps';

export const SHIPMENT = {carrier: 'SF Express', trackingNumber: 'SF1402268853', quantity: 1200};

/** Marks every step up to and including `lastKind` done, and returns the timeline. */
export async function completeStepsThrough(user, threadId, lastKind = 'shipping') {
  let timeline = await user.call(stepRoutes.getTimeline, {params: {threadId}});
  const steps = timeline.steps.slice(0, STEP_KINDS.indexOf(lastKind) + 1);
  for (const {kind} of steps.filter(step => step.status !== 'done')) {
    timeline = await (kind === 'shipping'
      ? user.call(stepRoutes.shipOrder, {params: {threadId}, body: SHIPMENT})
      : user.call(stepRoutes.completeStep, {params: {threadId, stepKind: kind}}));
  }
  return timeline;
}
