import {addCalendarDays, countCalendarDays, getCalendarDate} from '@seamlane/contract';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {orderRoutes} from '@seamlane/contract/orders';
import {stepRoutes} from '@seamlane/contract/steps';
import {describe, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {createAcceptedThread} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough} from '../../support/steps';

const server = setUpTestServer();

const START_DATE = getCalendarDate(Date.now());
const getDate = day => addCalendarDays(START_DATE, day);
const listExpectedDays = ({steps}) =>
  steps.map(step => countCalendarDays(START_DATE, step.expectedDate));

function setShanghaiTime(day, time = '12:00') {
  server.clock.setTime(`${getDate(day)}T${time}:00+08:00`);
}

/** Accepts, on day 0, an order that is due on day 50. Its steps end on days 10, 15, 40, 45 and 50. */
async function setUpOrder() {
  setShanghaiTime(0);
  const [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  const {orderId, threadId} = await createAcceptedThread(staff, owner, {dueDate: getDate(50)});
  const params = {threadId};
  return {
    staff,
    owner,
    orderId,
    params,
    getTimeline: () => owner.call(stepRoutes.getTimeline, {params}),
    completeThrough: stepKind => completeStepsThrough(owner, threadId, stepKind),
    delayStep: (stepKind, day) =>
      owner.call(stepRoutes.delayStep, {
        params: {threadId, stepKind},
        body: {newDate: getDate(day), reason: 'Fabric is late'},
      }),
    sendPlan: body => staff.send(stepRoutes.replanSteps, {params, body}),
  };
}

test('planned dates are spread from the offer to the due date', async () => {
  const {getTimeline} = await setUpOrder();

  expect(listExpectedDays(await getTimeline())).toEqual([10, 15, 40, 45, 50]);
});

describe('the projected ship date', () => {
  test('moves by a delay of the sample, for both sides', async () => {
    const {staff, params, delayStep} = await setUpOrder();

    const timeline = await delayStep('sample', 16);

    expect(timeline).toMatchObject({projectedShipDate: getDate(56), lateDays: 6});
    expect(await staff.call(stepRoutes.getOfficeTimeline, {params})).toEqual(timeline);
  });

  test('moves by the larger of two delays', async () => {
    const {delayStep} = await setUpOrder();
    await delayStep('sample', 16);

    const timeline = await delayStep('bulk_production', 44);

    expect(timeline.lateDays).toBe(6);
  });

  test("moves with an overdue step, by the business's calendar", async () => {
    const {getTimeline} = await setUpOrder();

    setShanghaiTime(13, '00:30');

    expect((await getTimeline()).lateDays).toBe(3);
  });

  test('keeps the slip of a step that was done late', async () => {
    const {completeThrough} = await setUpOrder();
    setShanghaiTime(14);

    expect((await completeThrough('sample')).lateDays).toBe(4);
  });

  test('recovers when a later step is done on time', async () => {
    const {completeThrough} = await setUpOrder();
    setShanghaiTime(14);

    expect((await completeThrough('sample_approval')).lateDays).toBe(0);
  });

  test('stays at the actual date after shipping', async () => {
    const {completeThrough, getTimeline} = await setUpOrder();
    setShanghaiTime(48);
    await completeThrough('shipping');

    setShanghaiTime(55);

    expect(await getTimeline()).toMatchObject({projectedShipDate: getDate(48), lateDays: 0});
  });
});

describe('editing planned dates', () => {
  test('absorbs an earlier slip', async () => {
    const {completeThrough, sendPlan} = await setUpOrder();
    setShanghaiTime(16);
    await completeThrough('sample');

    const {body} = await sendPlan({sample_approval: getDate(18), bulk_production: getDate(43)});

    expect(body.lateDays).toBe(0);
  });

  test('keeps the first plan and the due date', async () => {
    const {sendPlan} = await setUpOrder();

    const {body} = await sendPlan({shipping: getDate(53)});

    expect(body).toMatchObject({dueDate: getDate(50), lateDays: 3});
    expect(body.steps[4].firstPlannedDate).toBe(getDate(50));
  });

  test.each([
    ['qc', 39, 'planned_dates_out_of_order'],
    ['sample', -1, 'planned_date_in_past'],
  ])('refuses %s on day %i as %s', async (stepKind, day, code) => {
    const {sendPlan} = await setUpOrder();

    const {body} = await sendPlan({[stepKind]: getDate(day)});

    expect(body.error.fields).toMatchObject([{path: stepKind, code}]);
  });
});

describe('moving the due date', () => {
  const moveDueDate = (staff, orderId, day) =>
    staff.call(orderRoutes.moveDueDate, {params: {orderId}, body: {dueDate: getDate(day)}});

  test('spreads unstarted steps again', async () => {
    const {staff, orderId, getTimeline} = await setUpOrder();

    await moveDueDate(staff, orderId, 100);

    expect(listExpectedDays(await getTimeline())).toEqual([20, 30, 80, 90, 100]);
  });

  test('leaves started steps as they are', async () => {
    const {staff, orderId, delayStep, getTimeline} = await setUpOrder();
    await delayStep('sample', 16);

    await moveDueDate(staff, orderId, 100);

    expect(listExpectedDays(await getTimeline())).toEqual([16, 15, 40, 45, 50]);
  });
});

describe('the reminder of a step falling due', () => {
  async function listRemindedDates(owner) {
    await Promise.all([server.runJob('remind_due_steps'), server.runJob('remind_due_steps')]);
    const {items} = await owner.call(notificationRoutes.listNotifications);
    return items.filter(item => item.code === 'step_due').map(item => item.values.date);
  }

  test('is sent once, on the morning of the day before', async () => {
    const {owner} = await setUpOrder();

    setShanghaiTime(9, '07:30');
    expect(await listRemindedDates(owner)).toEqual([]);

    setShanghaiTime(9, '08:30');
    expect(await listRemindedDates(owner)).toEqual([getDate(10)]);
  });

  test('is sent again for a new date', async () => {
    const {owner, delayStep} = await setUpOrder();
    setShanghaiTime(9);
    await server.runJob('remind_due_steps');
    await delayStep('sample', 14);

    setShanghaiTime(13);

    expect(await listRemindedDates(owner)).toEqual([getDate(14), getDate(10)]);
  });

  test('is not sent while the sample waits for head office', async () => {
    const {owner, completeThrough} = await setUpOrder();
    await completeThrough('sample');

    setShanghaiTime(14);

    expect(await listRemindedDates(owner)).toEqual([]);
  });
});
