import {addCalendarDays, idSchema} from '@seamlane/contract';
import {routeCatalog} from '@seamlane/contract/catalog';
import {fileRoutes} from '@seamlane/contract/files';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {stepRoutes} from '@seamlane/contract/steps';
import {beforeEach, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {declineOffer} from '../../support/insights';
import {buildOrderFields, offerOrder, sendOffers} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough} from '../../support/steps';
import {publishTechPack} from '../../support/techPacks';
import {uploadPhoto} from '../../support/uploads';

const LATER_DUE_DATE = addCalendarDays(buildOrderFields().dueDate, 30);
const NEW_TERMS = {
  title: 'Piqué polo',
  brief: 'Second source, with a rib collar',
  quantity: 5000,
  targetPrice: '9.90',
  dueDate: LATER_DUE_DATE,
};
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

async function releaseAndEditOrder(overrides) {
  await staff.call(offerRoutes.releaseWinner, {params: {orderId}, body: {reason: 'Too slow'}});
  await staff.call(orderRoutes.updateOrder, {params: {orderId}, body: buildOrderFields(overrides)});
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

test('no route of a lost thread changes with the terms offered to its rivals', async () => {
  const expected = await readLostThread();

  await releaseAndEditOrder(NEW_TERMS);

  expect(await readLostThread()).toEqual(expected);
});

test('a second change leaves a lost thread on its first terms', async () => {
  const expected = await readLostThread();

  await postponeDueDate();
  await releaseAndEditOrder(NEW_TERMS);

  expect(await readLostThread()).toEqual(expected);
});

test("a lost thread is not found by the order's later title", async () => {
  await releaseAndEditOrder(NEW_TERMS);

  const {items} = await loser.call(orderRoutes.listThreads, {
    query: {section: 'closed', search: NEW_TERMS.title},
  });

  expect(items).toEqual([]);
});

test('an ended offer keeps its picture, and cannot fetch a later one', async () => {
  const pictures = [await uploadPhoto(staff), await uploadPhoto(staff)];
  const order = await offerOrder(staff, [loser], {pictureFileId: pictures[0].id});
  await declineOffer(loser, order.threadIds[0]);

  await staff.call(orderRoutes.updateOrder, {
    params: {orderId: order.orderId},
    body: buildOrderFields({pictureFileId: pictures[1].id}),
  });

  const responses = await Promise.all(
    pictures.map(({id}) =>
      loser.send(fileRoutes.downloadFile, {params: {fileId: id, variant: 'thumbnail'}}),
    ),
  );
  expect(responses.map(response => response.status)).toEqual([200, 404]);
});

test('a lost thread that is offered again shows the current terms', async () => {
  await releaseAndEditOrder(NEW_TERMS);

  await sendOffers(staff, orderId, [loser]);

  const thread = await loser.call(orderRoutes.getThread, {params: {threadId: lostThreadId}});
  expect(thread).toMatchObject(NEW_TERMS);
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
