import {notificationRoutes} from '@seamlane/contract/notifications';
import {sampleRoutes} from '@seamlane/contract/samples';
import {stepRoutes} from '@seamlane/contract/steps';
import {expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {createAcceptedThread} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough} from '../../support/steps';
import {buildMeasurements, publishTechPack} from '../../support/techPacks';

const server = setUpTestServer();

const APPROVAL = {status: 'approved'};
const CHANGE_REQUEST = {status: 'changes_requested', comment: 'The chest is too wide'};

async function setUpOrder() {
  const [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  const {orderId, threadId} = await createAcceptedThread(staff, owner);
  const params = {threadId};
  return {
    staff,
    owner,
    orderId,
    threadId,
    getTimeline: () => owner.call(stepRoutes.getTimeline, {params}),
    async submitRound(body = {}) {
      const {sampleRounds} = await owner.call(sampleRoutes.submitSample, {params, body});
      return sampleRounds.at(-1).id;
    },
    sendDecision: (roundId, body) =>
      staff.send(sampleRoutes.decideSample, {params: {threadId, roundId}, body}),
    sendUndo: stepKind =>
      owner.send(stepRoutes.undoStep, {params: {threadId, stepKind}, body: {reason: 'Mistake'}}),
  };
}

test('approving a round marks Sample approval done', async () => {
  const {submitRound, sendDecision} = await setUpOrder();

  const {body} = await sendDecision(await submitRound(), APPROVAL);

  expect(body.steps[1]).toMatchObject({status: 'done', entries: [{attribution: {isStaff: true}}]});
});

test('asking for changes opens the next round and keeps the earlier one', async () => {
  const {submitRound, sendDecision, getTimeline} = await setUpOrder();
  await sendDecision(await submitRound({courierNumber: 'SF1'}), CHANGE_REQUEST);

  await submitRound({courierNumber: 'SF2'});

  expect((await getTimeline()).sampleRounds).toMatchObject([
    {number: 1, courierNumber: 'SF1', decision: {comment: CHANGE_REQUEST.comment}},
    {number: 2, courierNumber: 'SF2', status: 'submitted'},
  ]);
});

test('asking for changes needs a comment', async () => {
  const {submitRound, sendDecision} = await setUpOrder();

  const {body} = await sendDecision(await submitRound(), {...CHANGE_REQUEST, comment: ' '});

  expect(body.error.fields).toMatchObject([{path: 'comment', code: 'required'}]);
});

test('a decision notifies the supplier', async () => {
  const {owner, threadId, submitRound, sendDecision} = await setUpOrder();

  await sendDecision(await submitRound(), CHANGE_REQUEST);

  const {items} = await owner.call(notificationRoutes.listNotifications);
  expect(items[0]).toMatchObject({
    code: 'sample_changes_requested',
    path: `/orders/${threadId}/steps`,
  });
});

test('a decision on a withdrawn round does not apply to its replacement', async () => {
  const {submitRound, sendDecision, sendUndo} = await setUpOrder();
  const withdrawnRoundId = await submitRound();
  await sendUndo('sample');
  await submitRound();

  const {body} = await sendDecision(withdrawnRoundId, APPROVAL);

  expect(body.error.code).toBe('sample_already_decided');
});

test("a withdrawn round's number is used again", async () => {
  const {submitRound, sendUndo, getTimeline} = await setUpOrder();
  await submitRound();
  await sendUndo('sample');

  await submitRound();

  expect((await getTimeline()).sampleRounds).toMatchObject([
    {number: 1, status: 'withdrawn'},
    {number: 1, status: 'submitted'},
  ]);
});

test('an approval racing an undo has one outcome', async () => {
  const {submitRound, sendDecision, sendUndo} = await setUpOrder();
  const roundId = await submitRound();

  const responses = await Promise.all([sendDecision(roundId, APPROVAL), sendUndo('sample')]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('undoing an approval returns the round to head office', async () => {
  const {submitRound, sendDecision, sendUndo} = await setUpOrder();
  await sendDecision(await submitRound(), APPROVAL);

  const {body} = await sendUndo('sample_approval');

  expect(body.sampleRounds).toMatchObject([{status: 'submitted', decision: null}]);
});

test('an approval that the supplier records is attributed to the supplier', async () => {
  const {owner, threadId} = await setUpOrder();

  const {sampleRounds} = await completeStepsThrough(owner, threadId, 'sample_approval');

  expect(sampleRounds).toMatchObject([
    {status: 'approved', decision: {attribution: {isStaff: false}}},
  ]);
});

test('a round keeps the targets that it was measured against', async () => {
  const {staff, orderId, submitRound, getTimeline} = await setUpOrder();
  await publishTechPack(staff, orderId);
  await submitRound({measurements: [{point: 'Chest', size: 'M', measuredCm: 53.5}]});

  await publishTechPack(staff, orderId, {measurements: buildMeasurements(54)});

  expect((await getTimeline()).sampleRounds[0]).toMatchObject({
    techPackVersion: 1,
    measurements: [{measuredCm: 53.5, valueCm: 52, tolCm: 1}],
  });
});

test('a value for a point that the tech pack lacks is refused', async () => {
  const {submitRound} = await setUpOrder();

  const submission = submitRound({measurements: [{point: 'Hood', size: 'M', measuredCm: 35}]});

  await expect(submission).rejects.toThrow('measurement_unknown');
});
