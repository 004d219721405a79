import {addCalendarDays, idSchema} from '@seamlane/contract';
import {routeCatalog} from '@seamlane/contract/catalog';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {stepRoutes} from '@seamlane/contract/steps';
import {beforeEach, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {buildOrderFields, offerOrder, sendOffers} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough} from '../../support/steps';
import {publishTechPack} from '../../support/techPacks';

const LATER_DUE_DATE = addCalendarDays(buildOrderFields().dueDate, 30);
const THREAD_READS = routeCatalog.filter(
  ({route}) => route.method === 'GET' && route.path.startsWith('/threads'),
);

const server = setUpTestServer();
let staff;
let winner;
let loser;
let orderId;
let wonThreadId;
let lostThreadId;

beforeEach(async () => {
  [staff, winner, loser] = await Promise.all([
    createStaff(server),
    createOwner(server),
    createOwner(server),
  ]);
  const order = await offerOrder(staff, [winner, loser]);
  orderId = order.orderId;
  [wonThreadId, lostThreadId] = order.threadIds;
  await winner.call(offerRoutes.acceptOffer, {params: {threadId: wonThreadId}});
});

function postponeDueDate() {
  return staff.call(orderRoutes.moveDueDate, {params: {orderId}, body: {dueDate: LATER_DUE_DATE}});
}

/** Returns the loser's response to every thread route, by route name. */
async function readLostThread() {
  const bodies = {};
  for (const {name, route} of THREAD_READS) {
    const {body} = await loser.send(route, {
      params: {threadId: lostThreadId},
      query: {section: 'closed', search: 'tee'},
    });
    bodies[name] = body;
  }
  return bodies;
}

test("no route of a lost thread changes with the winner's progress", async () => {
  const expected = await readLostThread();

  await publishTechPack(staff, orderId);
  await completeStepsThrough(winner, wonThreadId);

  expect(await readLostThread()).toEqual(expected);
});

test("no route of a lost thread changes with the winner's due date", async () => {
  const expected = await readLostThread();

  await postponeDueDate();

  expect(await readLostThread()).toEqual(expected);
});

test('a lost thread that is offered again shows the current due date', async () => {
  await postponeDueDate();
  await staff.call(offerRoutes.releaseWinner, {params: {orderId}, body: {reason: 'Too slow'}});

  await sendOffers(staff, orderId, [loser]);

  const {dueDate} = await loser.call(orderRoutes.getThread, {params: {threadId: lostThreadId}});
  expect(dueDate).toBe(LATER_DUE_DATE);
});

test('a lost thread does not become late', async () => {
  server.clock.advance({days: 50});

  const {lateDays} = await loser.call(stepRoutes.getTimeline, {params: {threadId: lostThreadId}});

  expect(lateDays).toBe(0);
});

test("notification ids are random, because gaps in a sequence would count a supplier's rivals", async () => {
  const {items} = await loser.call(notificationRoutes.listNotifications, {query: {}});

  expect(items.map(({id}) => idSchema.safeParse(id).success)).toEqual([true, true]);
});
