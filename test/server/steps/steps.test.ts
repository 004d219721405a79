import {addCalendarDays} from '@seamlane/contract';
import {chatRoutes} from '@seamlane/contract/chat';
import {fileRoutes} from '@seamlane/contract/files';
import {offerRoutes} from '@seamlane/contract/offers';
import {stepRoutes} from '@seamlane/contract/steps';
import {describe, expect, test} from 'vitest';
import {createMember, createOwner, createStaff} from '../../../dev/support/accounts';
import {createAcceptedThread, offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';
import {completeStepsThrough, SHIPMENT} from '../../support/steps';
import {uploadPhoto} from '../../support/uploads';

const server = setUpTestServer();

async function setUpAcceptedOrder() {
  const [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  const {threadId} = await createAcceptedThread(staff, owner);
  return {staff, owner, threadId, getParams: stepKind => ({threadId, stepKind})};
}

async function setUpOffer() {
  const [staff, owner, rival] = await Promise.all([
    createStaff(server),
    createOwner(server),
    createOwner(server),
  ]);
  const {orderId, threadIds} = await offerOrder(staff, [owner, rival]);
  return {staff, owner, rival, orderId, threadId: threadIds[0], rivalThreadId: threadIds[1]};
}

describe('marking a step done', () => {
  test('is refused while an earlier step is open', async () => {
    const {owner, getParams} = await setUpAcceptedOrder();

    const failure = await owner.callExpectingFailure(stepRoutes.completeStep, {
      params: getParams('bulk_production'),
    });

    expect(failure).toMatchObject({code: 'step_out_of_order', values: {step: 'step.sample'}});
  });

  test('records who did it', async () => {
    const {owner, getParams} = await setUpAcceptedOrder();
    const member = await createMember(server, owner, {seesAllOrders: true, name: 'Li Na'});

    const {steps} = await member.call(stepRoutes.completeStep, {params: getParams('sample')});

    expect(steps[0].entries).toMatchObject([{type: 'done', attribution: {userName: 'Li Na'}}]);
  });

  test('starts the order', async () => {
    const {owner, threadId} = await setUpAcceptedOrder();

    const timeline = await completeStepsThrough(owner, threadId, 'sample');

    expect(timeline.orderStatus).toBe('in_progress');
  });

  test('succeeds once for two concurrent requests', async () => {
    const {owner, getParams} = await setUpAcceptedOrder();
    const sendRequest = () => owner.send(stepRoutes.completeStep, {params: getParams('sample')});

    const responses = await Promise.all([sendRequest(), sendRequest()]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  test('writes a system line into the chat', async () => {
    const {owner, threadId} = await setUpAcceptedOrder();

    await completeStepsThrough(owner, threadId, 'qc');

    const {items} = await owner.call(chatRoutes.listMessages, {params: {threadId}});
    expect(items.at(-1).payload).toEqual({code: 'step_done', values: {step: 'step.qc'}});
  });

  test('reaches the sockets of staff', async () => {
    const {staff, owner, threadId} = await setUpAcceptedOrder();
    const {waitForEvent} = await connectSocket(server, staff);

    await completeStepsThrough(owner, threadId, 'sample');

    expect(await waitForEvent('step.updated')).toMatchObject({threadId});
  });
});

describe('shipping', () => {
  test('stores the shipment and ships the order', async () => {
    const {owner, threadId} = await setUpAcceptedOrder();

    const timeline = await completeStepsThrough(owner, threadId, 'shipping');

    expect(timeline).toMatchObject({orderStatus: 'shipped', shipment: SHIPMENT});
  });

  test('cannot be marked done without a shipment', async () => {
    const {owner, threadId, getParams} = await setUpAcceptedOrder();
    await completeStepsThrough(owner, threadId, 'qc');

    const failure = await owner.callExpectingFailure(stepRoutes.completeStep, {
      params: getParams('shipping'),
    });

    expect(failure.code).toBe('shipment_required');
  });
});

describe('undoing a step', () => {
  const body = {reason: 'Marked by mistake'};

  test('returns a shipped order to production', async () => {
    const {owner, threadId, getParams} = await setUpAcceptedOrder();
    await completeStepsThrough(owner, threadId, 'shipping');

    const timeline = await owner.call(stepRoutes.undoStep, {params: getParams('shipping'), body});

    expect(timeline).toMatchObject({orderStatus: 'in_progress', shipment: null});
  });

  test('keeps the completion and the reason in the history', async () => {
    const {staff, owner, threadId, getParams} = await setUpAcceptedOrder();
    await completeStepsThrough(owner, threadId, 'qc');

    const {steps} = await staff.call(stepRoutes.undoOfficeStep, {params: getParams('qc'), body});

    expect(steps[3].entries).toMatchObject([{type: 'done'}, {type: 'undone', note: body.reason}]);
  });

  test('is refused for any but the last done step', async () => {
    const {owner, threadId, getParams} = await setUpAcceptedOrder();
    await completeStepsThrough(owner, threadId, 'qc');

    const failure = await owner.callExpectingFailure(stepRoutes.undoStep, {
      params: getParams('bulk_production'),
      body,
    });

    expect(failure.code).toBe('step_not_undoable');
  });
});

describe('reporting a delay', () => {
  async function setUpDelay() {
    const {owner, threadId, getParams} = await setUpAcceptedOrder();
    const {steps} = await owner.call(stepRoutes.getTimeline, {params: {threadId}});
    const plannedDate = steps[0].expectedDate;
    const sendDelay = dayCount =>
      owner.send(stepRoutes.delayStep, {
        params: getParams('sample'),
        body: {newDate: addCalendarDays(plannedDate, dayCount), reason: 'Fabric is late'},
      });
    return {owner, threadId, plannedDate, sendDelay};
  }
  const dateError = [{path: 'newDate', code: 'delay_date_too_early'}];

  test('is refused for the current date of the step', async () => {
    const {sendDelay} = await setUpDelay();
    await sendDelay(4);

    const {body} = await sendDelay(4);

    expect(body.error.fields).toMatchObject(dateError);
  });

  test('is refused for today when the step is overdue', async () => {
    const {plannedDate, sendDelay} = await setUpDelay();
    server.clock.setTime(`${addCalendarDays(plannedDate, 3)}T00:30:00+08:00`);

    const {body} = await sendDelay(3);

    expect(body.error.fields).toMatchObject(dateError);
  });

  test('is refused for a done step', async () => {
    const {owner, threadId, sendDelay} = await setUpDelay();
    await completeStepsThrough(owner, threadId, 'sample');

    const {body} = await sendDelay(4);

    expect(body.error.code).toBe('step_already_done');
  });

  test('keeps the first plan and every delay', async () => {
    const {plannedDate, sendDelay} = await setUpDelay();
    const [firstDate, secondDate] = [2, 5].map(days => addCalendarDays(plannedDate, days));

    await sendDelay(2);
    const {body} = await sendDelay(5);

    expect(body.steps[0]).toMatchObject({
      status: 'delayed',
      firstPlannedDate: plannedDate,
      entries: [
        {dateChange: {previousDate: plannedDate, newDate: firstDate}},
        {dateChange: {previousDate: firstDate, newDate: secondDate}},
      ],
    });
  });
});

describe('step photos', () => {
  async function setUpPhoto() {
    const {owner, rival, threadId} = await setUpOffer();
    const member = await createMember(server, owner, {seesAllOrders: true});
    const {id: fileId} = await uploadPhoto(member);
    const addPhoto = () =>
      member.call(stepRoutes.addStepPhotos, {
        params: {threadId, stepKind: 'sample'},
        body: {photoIds: [fileId]},
      });
    const downloadPhoto = user =>
      user.send(fileRoutes.downloadFile, {params: {fileId, variant: 'original'}});
    await addPhoto();
    return {owner, rival, addPhoto, downloadPhoto};
  }

  test('open to the viewers of the thread only', async () => {
    const {owner, rival, downloadPhoto} = await setUpPhoto();

    expect((await downloadPhoto(owner)).status).toBe(200);
    expect((await downloadPhoto(rival)).status).toBe(404);
  });

  test('are stored once when the request is repeated', async () => {
    const {addPhoto} = await setUpPhoto();

    const {steps} = await addPhoto();

    expect(steps[0].entries).toHaveLength(1);
  });
});

describe('on an offered order', () => {
  test('sampling leaves the order offered', async () => {
    const {owner, threadId} = await setUpOffer();

    const timeline = await completeStepsThrough(owner, threadId, 'sample_approval');

    expect(timeline.orderStatus).toBe('offered');
  });

  test('bulk production cannot be marked done', async () => {
    const {owner, threadId} = await setUpOffer();
    await completeStepsThrough(owner, threadId, 'sample_approval');

    const failure = await owner.callExpectingFailure(stepRoutes.completeStep, {
      params: {threadId, stepKind: 'bulk_production'},
    });

    expect(failure.code).toBe('step_needs_acceptance');
  });

  test("a rival's timeline answers 404", async () => {
    const {rival, threadId} = await setUpOffer();

    const {status} = await rival.send(stepRoutes.getTimeline, {params: {threadId}});

    expect(status).toBe(404);
  });

  test('steps become read-only when a rival accepts', async () => {
    const {owner, rival, threadId, rivalThreadId} = await setUpOffer();
    await rival.call(offerRoutes.acceptOffer, {params: {threadId: rivalThreadId}});

    const failure = await owner.callExpectingFailure(stepRoutes.completeStep, {
      params: {threadId, stepKind: 'sample'},
    });

    expect(failure.code).toBe('thread_read_only');
  });

  test('accepting after a sample starts the order', async () => {
    const {owner, threadId} = await setUpOffer();
    await completeStepsThrough(owner, threadId, 'sample');

    const thread = await owner.call(offerRoutes.acceptOffer, {params: {threadId}});

    expect(thread).toMatchObject({orderStatus: 'in_progress', progress: {doneStepCount: 1}});
  });
});
