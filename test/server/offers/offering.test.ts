import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {stockRoutes} from '@seamlane/contract/stock';
import {beforeEach, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {
  createAcceptedThread,
  createOrder,
  listNotificationCodes,
  listThreadIds,
  offerOrder,
  sendOffers,
} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough} from '../../support/steps';

const server = setUpTestServer();
let staff;
let owner;
let otherOwner;

beforeEach(async () => {
  staff = await createStaff(server);
  owner = await createOwner(server);
  otherOwner = await createOwner(server);
});

const getThread = (user, threadId) => user.call(orderRoutes.getThread, {params: {threadId}});
const declineOffer = (user, threadId) =>
  user.call(offerRoutes.declineOffer, {params: {threadId}, body: {reason: 'No capacity'}});
const releaseWinner = orderId =>
  staff.call(offerRoutes.releaseWinner, {params: {orderId}, body: {reason: 'Too slow'}});
const sendRefusedOffer = (orderId, {businessId}) =>
  staff.callExpectingFailure(offerRoutes.offerOrder, {
    params: {orderId},
    body: {businessIds: [businessId], responseHours: 24},
  });

test('a business under review receives no offer', async () => {
  const {orderId} = await createOrder(staff);

  const failure = await sendRefusedOffer(
    orderId,
    await createOwner(server, {status: 'pending_review'}),
  );

  expect(failure.fields).toMatchObject([{path: 'businessIds', code: 'supplier_not_approved'}]);
});

test("an order for a stock item goes only to the item's supplier", async () => {
  const item = await owner.call(stockRoutes.createStockItem, {
    body: {styleNumber: 'T-100', variants: [{colour: 'Black', size: 'M', qty: 500}]},
  });
  const {orderId} = await createOrder(staff, {kind: 'catalog', stockItemId: item.id});

  const failure = await sendRefusedOffer(orderId, otherOwner);

  expect(failure.fields).toMatchObject([{path: 'businessIds', code: 'supplier_not_stock_owner'}]);
  expect(await sendOffers(staff, orderId, [owner])).toHaveLength(1);
});

test('an accepted order cannot be offered', async () => {
  const {orderId} = await createAcceptedThread(staff, owner);

  expect(await sendRefusedOffer(orderId, otherOwner)).toMatchObject({
    code: 'order_status_conflict',
  });
});

test('declining needs a reason', async () => {
  const {threadIds} = await offerOrder(staff, [owner]);

  const failure = await owner.callExpectingFailure(offerRoutes.declineOffer, {
    params: {threadId: threadIds[0]},
    body: {reason: ' '},
  });

  expect(failure.fields).toMatchObject([{path: 'reason', code: 'required'}]);
});

test('a repeated Decline succeeds', async () => {
  const {threadIds} = await offerOrder(staff, [owner]);
  const expected = await declineOffer(owner, threadIds[0]);

  expect(await declineOffer(owner, threadIds[0])).toEqual(expected);
});

test('offering again reopens the same thread', async () => {
  const {orderId, threadIds} = await offerOrder(staff, [owner]);
  await declineOffer(owner, threadIds[0]);

  await sendOffers(staff, orderId, [owner]);

  expect(await getThread(owner, threadIds[0])).toMatchObject({
    offerState: 'open',
    declineReason: null,
  });
});

test('adding a supplier leaves a live offer unchanged', async () => {
  const {orderId, threadIds} = await offerOrder(staff, [owner]);
  const threadBefore = await getThread(owner, threadIds[0]);

  await sendOffers(staff, orderId, [owner, otherOwner], 1);

  expect(await getThread(owner, threadIds[0])).toEqual(threadBefore);
});

test('a released order can be won by another supplier', async () => {
  const {orderId, threadId} = await createAcceptedThread(staff, owner);
  await releaseWinner(orderId);

  const [nextThreadId] = await sendOffers(staff, orderId, [otherOwner]);
  await otherOwner.call(offerRoutes.acceptOffer, {params: {threadId: nextThreadId}});

  expect(await listThreadIds(owner, 'closed')).toEqual([threadId]);
  expect(await listThreadIds(otherOwner, 'active')).toEqual([nextThreadId]);
});

test('a released supplier that wins again starts from the first step', async () => {
  const {orderId, threadId} = await createAcceptedThread(staff, owner);
  await completeStepsThrough(owner, threadId, 'bulk_production');
  await releaseWinner(orderId);

  await sendOffers(staff, orderId, [owner]);
  const {progress} = await owner.call(offerRoutes.acceptOffer, {params: {threadId}});

  expect(progress).toMatchObject({doneStepCount: 0, currentStep: 'sample'});
});

test('a clarification reaches only the live threads', async () => {
  const {orderId, threadIds} = await offerOrder(staff, [owner, otherOwner]);
  await declineOffer(otherOwner, threadIds[1]);

  await staff.call(offerRoutes.sendClarification, {params: {orderId}, body: {text: 'FOB Ningbo'}});

  expect(await getThread(owner, threadIds[0])).toMatchObject({
    unreadCount: 1,
    exchange: [{kind: 'clarification', text: 'FOB Ningbo'}],
  });
  expect(await getThread(otherOwner, threadIds[1])).toMatchObject({unreadCount: 0});
});

test('a reminder notifies only the chosen supplier', async () => {
  const {threadIds} = await offerOrder(staff, [owner, otherOwner]);

  await staff.call(offerRoutes.remindSupplier, {params: {threadId: threadIds[0]}});

  expect(await listNotificationCodes(owner)).toContain('offer_reminder');
  expect(await listNotificationCodes(otherOwner)).not.toContain('offer_reminder');
});
