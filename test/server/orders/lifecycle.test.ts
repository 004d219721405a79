import {randomUUID} from 'node:crypto';
import {addCalendarDays} from '@seamlane/contract';
import {fileRoutes} from '@seamlane/contract/files';
import {countLateDays, orderRoutes} from '@seamlane/contract/orders';
import {beforeEach, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {
  buildOrderFields,
  createAcceptedThread,
  createOrder,
  listNotificationCodes,
  listThreadIds,
  offerOrder,
} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough} from '../../support/steps';
import {uploadPhoto} from '../../support/uploads';

const NAVY_MEDIUM = {colour: 'Navy', size: 'M', qty: 600};
const CANCELLATION = {reason: 'Style dropped'};
const DUE_DATE = buildOrderFields().dueDate;

const server = setUpTestServer({environment: {OFFICE_TIME_ZONE: 'Asia/Shanghai'}});
let staff;
let owner;

beforeEach(async () => {
  staff = await createStaff(server);
  owner = await createOwner(server);
});

test('an order takes numbers as people type them', async () => {
  const order = await createOrder(staff, {quantity: '１,２００', targetPrice: '4,20'});

  expect(order).toMatchObject({status: 'draft', quantity: 1200, targetPrice: '4.20'});
});

test.each([
  ['title', 'required', {title: ' '}],
  ['targetPrice', 'price_not_positive', {targetPrice: '0'}],
  ['dueDate', 'due_date_in_past', {dueDate: '2020-01-01'}],
  ['quantity', 'breakdown_total_mismatch', {breakdown: [NAVY_MEDIUM]}],
  ['breakdown', 'duplicate_value', {breakdown: [NAVY_MEDIUM, NAVY_MEDIUM]}],
  ['stockItemId', 'invalid_value', {stockItemId: randomUUID()}],
])('a bad %s is named with %s', async (path, code, overrides) => {
  const failure = await staff.callExpectingFailure(orderRoutes.createOrder, {
    body: buildOrderFields(overrides),
  });

  expect(failure).toMatchObject({status: 422, fields: [{path, code}]});
});

test("a due date is past once it has ended in head office's time zone", async () => {
  const dueDate = addCalendarDays(DUE_DATE, -50);
  server.clock.setTime(`${addCalendarDays(dueDate, 1)}T09:00:00+08:00`);

  const failure = await staff.callExpectingFailure(orderRoutes.createOrder, {
    body: buildOrderFields({dueDate}),
  });

  expect(failure.fields).toMatchObject([{path: 'dueDate', code: 'due_date_in_past'}]);
});

test('an unknown picture is refused', async () => {
  const failure = await staff.callExpectingFailure(orderRoutes.createOrder, {
    body: buildOrderFields({pictureFileId: randomUUID()}),
  });

  expect(failure.code).toBe('file_unavailable');
});

test("only a supplier with an offer can fetch the order's picture", async () => {
  const {id: fileId} = await uploadPhoto(staff);
  const otherOwner = await createOwner(server);
  await offerOrder(staff, [owner], {pictureFileId: fileId});
  const input = {params: {fileId, variant: 'thumbnail'}};

  expect((await owner.send(fileRoutes.downloadFile, input)).status).toBe(200);
  expect((await otherOwner.send(fileRoutes.downloadFile, input)).status).toBe(404);
});

test('editing an offered order notifies its suppliers', async () => {
  const {orderId} = await offerOrder(staff, [owner]);

  await staff.call(orderRoutes.updateOrder, {
    params: {orderId},
    body: buildOrderFields({quantity: 2000}),
  });

  expect(await listNotificationCodes(owner)).toContain('order_edited');
});

test.each([
  ['updateOrder', buildOrderFields()],
  ['closeOrder', undefined],
])('%s is refused while the order is in production', async (routeName, body) => {
  const {orderId} = await createAcceptedThread(staff, owner);

  const failure = await staff.callExpectingFailure(orderRoutes[routeName], {
    params: {orderId},
    body,
  });

  expect(failure).toMatchObject({status: 409, code: 'order_status_conflict'});
});

test('a shipped order stays in Active until head office closes it', async () => {
  const {orderId, threadId} = await createAcceptedThread(staff, owner);
  await completeStepsThrough(owner, threadId);
  expect(await listThreadIds(owner, 'active')).toEqual([threadId]);

  await staff.call(orderRoutes.closeOrder, {params: {orderId}});

  expect(await listThreadIds(owner, 'closed')).toEqual([threadId]);
});

test('a cancelled order moves to Closed with its reason', async () => {
  const {orderId, threadId} = await createAcceptedThread(staff, owner);

  await staff.call(orderRoutes.cancelOrder, {params: {orderId}, body: CANCELLATION});

  expect(await listThreadIds(owner, 'closed')).toEqual([threadId]);
  expect(await owner.call(orderRoutes.getThread, {params: {threadId}})).toMatchObject({
    orderStatus: 'cancelled',
    cancelReason: CANCELLATION.reason,
  });
});

test('a shipped order cannot be cancelled', async () => {
  const {orderId, threadId} = await createAcceptedThread(staff, owner);
  await completeStepsThrough(owner, threadId);

  const failure = await staff.callExpectingFailure(orderRoutes.cancelOrder, {
    params: {orderId},
    body: CANCELLATION,
  });

  expect(failure.code).toBe('order_status_conflict');
});

test('an earlier due date makes a started order late for both sides', async () => {
  const {orderId, threadId} = await createAcceptedThread(staff, owner, {dueDate: DUE_DATE});
  await completeStepsThrough(owner, threadId, 'sample');

  const order = await staff.call(orderRoutes.moveDueDate, {
    params: {orderId},
    body: {dueDate: addCalendarDays(DUE_DATE, -6)},
  });

  expect(countLateDays(order)).toBe(6);
  expect(countLateDays(await owner.call(orderRoutes.getThread, {params: {threadId}}))).toBe(6);
});

test('a repeat is a draft with the same terms and no offers', async () => {
  const terms = {title: 'Rib tank', quantity: 600, breakdown: [NAVY_MEDIUM]};
  const {orderId} = await createAcceptedThread(staff, owner, terms);
  const dueDate = addCalendarDays(DUE_DATE, 90);

  const repeat = await staff.call(orderRoutes.repeatOrder, {params: {orderId}, body: {dueDate}});

  expect(repeat).toMatchObject({...terms, dueDate, status: 'draft', winner: null, threads: []});
});

test('a supplier cannot be the staff owner', async () => {
  const {orderId} = await createOrder(staff);

  const failure = await staff.callExpectingFailure(orderRoutes.setStaffOwner, {
    params: {orderId},
    body: {staffOwnerId: owner.userId},
  });

  expect(failure.fields).toMatchObject([{path: 'staffOwnerId'}]);
});

test('the history says who did what, newest first', async () => {
  const {orderId} = await createAcceptedThread(staff, owner);

  const {items} = await staff.call(orderRoutes.listOrderHistory, {params: {orderId}, query: {}});

  expect(items).toMatchObject([
    {type: 'offer.accepted', actor: {name: owner.name}, businessName: owner.businessName},
    {type: 'offer.sent', actor: {name: staff.name}, businessName: owner.businessName},
    {type: 'order.created', actor: {name: staff.name}, businessName: null},
  ]);
});
