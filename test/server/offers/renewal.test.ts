import {addCalendarDays} from '@seamlane/contract';
import {fileRoutes} from '@seamlane/contract/files';
import {getRemainingSeconds, offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {quoteRoutes} from '@seamlane/contract/quotes';
import {stepRoutes} from '@seamlane/contract/steps';
import {beforeEach, describe, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {sendQuote} from '../../support/chat';
import {buildOrderFields, createAcceptedThread, offerOrder, sendOffers} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough} from '../../support/steps';
import {uploadPhoto} from '../../support/uploads';

const LATER_DATE = addCalendarDays(buildOrderFields().dueDate, 30);

const server = setUpTestServer();
let staff;
let owner;

beforeEach(async () => {
  [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
});

test('an offer that ran out is renewed before the expiry job has run', async () => {
  const {orderId, threadIds} = await offerOrder(staff, [owner], {responseHours: 1});
  server.clock.advance({minutes: 61});

  await sendOffers(staff, orderId, [owner]);

  const thread = await owner.call(orderRoutes.getThread, {params: {threadId: threadIds[0]}});
  expect(getRemainingSeconds(thread, server.clock.now())).toBeGreaterThan(0);
});

describe('offering a released order to its supplier again', () => {
  let orderId;
  let threadId;

  beforeEach(async () => {
    ({orderId, threadId} = await createAcceptedThread(staff, owner));
  });

  async function renewOffer() {
    await staff.call(offerRoutes.releaseWinner, {params: {orderId}, body: {reason: 'New terms'}});
    await sendOffers(staff, orderId, [owner]);
  }

  const getTimeline = () => owner.call(stepRoutes.getTimeline, {params: {threadId}});

  test('ends the agreed price', async () => {
    const quoteId = await sendQuote(owner, threadId);
    await staff.call(quoteRoutes.approveQuote, {params: {threadId, quoteId}});

    await renewOffer();

    const {agreedPrice} = await owner.call(quoteRoutes.getPricing, {params: {threadId}});
    expect(agreedPrice).toBeNull();
  });

  test('supersedes an undecided quote', async () => {
    const quoteId = await sendQuote(owner, threadId);

    await renewOffer();

    const {quotes} = await owner.call(quoteRoutes.getPricing, {params: {threadId}});
    expect(quotes).toMatchObject([{id: quoteId, status: 'superseded'}]);
  });

  test('reopens a done step and keeps its history', async () => {
    await completeStepsThrough(owner, threadId, 'sample');

    await renewOffer();

    const {steps} = await getTimeline();
    expect(steps[0]).toMatchObject({
      status: 'pending',
      entries: [{type: 'done'}, {type: 'restarted'}],
    });
  });

  test('clears a delay', async () => {
    await owner.call(stepRoutes.delayStep, {
      params: {threadId, stepKind: 'qc'},
      body: {newDate: LATER_DATE, reason: 'Fabric is late'},
    });

    await renewOffer();

    expect(await getTimeline()).toMatchObject({lateDays: 0});
  });

  test('keeps the earlier sample round beside the new one', async () => {
    await completeStepsThrough(owner, threadId, 'sample_approval');
    await renewOffer();

    const {sampleRounds} = await completeStepsThrough(owner, threadId, 'sample');

    expect(sampleRounds).toMatchObject([{status: 'withdrawn'}, {status: 'submitted'}]);
  });

  test("keeps the steps' photos", async () => {
    const photo = await uploadPhoto(owner);
    await owner.call(stepRoutes.addStepPhotos, {
      params: {threadId, stepKind: 'sample'},
      body: {photoIds: [photo.id]},
    });

    await renewOffer();

    const {status} = await staff.send(fileRoutes.downloadOfficeFile, {
      params: {fileId: photo.id, variant: 'original'},
    });
    expect(status).toBe(200);
  });

  test('leaves a plan that follows a moved due date', async () => {
    await completeStepsThrough(owner, threadId, 'sample');
    await renewOffer();

    await staff.call(orderRoutes.moveDueDate, {params: {orderId}, body: {dueDate: LATER_DATE}});

    const {steps} = await getTimeline();
    expect(steps.at(-1).expectedDate).toBe(LATER_DATE);
  });
});
