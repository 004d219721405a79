import {addCalendarDays} from '@seamlane/contract';
import {integrationRoutes} from '@seamlane/contract/integrations';
import {offerRoutes} from '@seamlane/contract/offers';
import {sampleRoutes} from '@seamlane/contract/samples';
import {stepRoutes} from '@seamlane/contract/steps';
import {createApiClient} from '../../dev/support/apiClient';

/** Creates an API key of `staff`, and returns a client that uses it. */
export async function createIntegration(server, staff) {
  const {id, token} = await staff.call(integrationRoutes.createApiKey, {body: {name: 'ERP'}});
  return {...createApiClient(server.url, token), keyId: id, token};
}

export function askQuestion(owner, threadId, text = 'Is stock fabric acceptable?') {
  return owner.call(offerRoutes.askQuestion, {params: {threadId}, body: {text}});
}

export function declineOffer(owner, threadId) {
  return owner.call(offerRoutes.declineOffer, {params: {threadId}, body: {reason: 'No capacity'}});
}

export async function submitSample(owner, threadId) {
  const timeline = await owner.call(sampleRoutes.submitSample, {params: {threadId}, body: {}});
  return timeline.sampleRounds.at(-1).id;
}

export async function runSampleRound(staff, owner, threadId, status) {
  const roundId = await submitSample(owner, threadId);
  await staff.call(sampleRoutes.decideSample, {
    params: {threadId, roundId},
    body: {status, comment: 'Checked against the tech pack'},
  });
}

export async function delaySample(owner, threadId, dayCount) {
  const {steps} = await owner.call(stepRoutes.getTimeline, {params: {threadId}});
  await owner.call(stepRoutes.delayStep, {
    params: {threadId, stepKind: 'sample'},
    body: {newDate: addCalendarDays(steps[0].expectedDate, dayCount), reason: 'Fabric is late'},
  });
}

/** Sets the clock to `time` in Shanghai, `dayOffset` days after the Sample step's expected date. */
export async function setClockFromSampleDate(server, {owner, threadId}, dayOffset, time = '12:00') {
  const {steps} = await owner.call(stepRoutes.getTimeline, {params: {threadId}});
  server.clock.setTime(`${addCalendarDays(steps[0].expectedDate, dayOffset)}T${time}+08:00`);
}
