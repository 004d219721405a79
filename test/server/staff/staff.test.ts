import {accountRoutes} from '@seamlane/contract/accounts';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {orderRoutes} from '@seamlane/contract/orders';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {staffRoutes} from '@seamlane/contract/staff';
import {expect, test} from 'vitest';
import {createOwner, createStaff, TEST_PASSWORD} from '../../../dev/support/accounts';
import {sendMessage} from '../../support/chat';
import {generateAddress, receiveCode, requestCode} from '../../support/codes';
import {createAcceptedThread, createOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();

function sendInvitation(staff, email) {
  return staff.send(staffRoutes.inviteStaff, {body: {email, name: 'Sam Ortiz', language: 'en'}});
}

function sendCodeRequest(email) {
  return server.anonymous.send(accountRoutes.requestStaffCode, {body: {email, language: 'en'}});
}

function sendPasswordReset(email, code) {
  return server.anonymous.send(accountRoutes.resetStaffPassword, {
    body: {email, code, newPassword: TEST_PASSWORD},
  });
}

function sendSignIn(email) {
  return server.anonymous.send(sessionRoutes.signInStaff, {body: {email, password: TEST_PASSWORD}});
}

function sendRemoval(staff, colleague) {
  return staff.send(staffRoutes.removeStaff, {params: {staffId: colleague.userId}});
}

test('an invited colleague sets a password with a mailed code', async () => {
  const email = generateAddress();
  await sendInvitation(await createStaff(server), email);

  await sendPasswordReset(email, await receiveCode(server, email, () => sendCodeRequest(email)));

  expect((await sendSignIn(email)).body.user.name).toBe('Sam Ortiz');
});

test('a staff address cannot be invited again', async () => {
  const staff = await createStaff(server);

  const {body} = await sendInvitation(staff, staff.email);

  expect(body.error.fields).toMatchObject([{path: 'email', code: 'already_staff'}]);
});

test('a staff code request for a supplier’s address succeeds and mails nothing', async () => {
  const {email} = await createOwner(server);

  const {status} = await sendCodeRequest(email);
  await server.waitForJobs();

  expect(status).toBe(204);
  expect(server.listMailTo(email)).toEqual([]);
});

test('a supplier code does not reset the staff password of the same address', async () => {
  const {email} = await createStaff(server);
  await createOwner(server, {email});

  const code = await requestCode(server, email, 'reset_password');

  expect((await sendPasswordReset(email, code)).status).toBe(422);
});

test('a removed colleague loses their token and their login', async () => {
  const colleague = await createStaff(server);

  await sendRemoval(await createStaff(server), colleague);

  expect((await colleague.send(sessionRoutes.getStaffSession)).status).toBe(401);
  expect((await sendSignIn(colleague.email)).status).toBe(401);
});

test('a removed colleague’s live orders pass to the remover', async () => {
  const staff = await createStaff(server);
  const colleague = await createStaff(server);
  const {orderId} = await createOrder(colleague);

  await sendRemoval(staff, colleague);

  const order = await staff.call(orderRoutes.getOfficeOrder, {params: {orderId}});
  expect(order.staffOwner.id).toBe(staff.userId);
});

test('an order’s history names its new owner until they are removed', async () => {
  const staff = await createStaff(server);
  const colleague = await createStaff(server, {name: 'Sam Ortiz'});
  const params = {orderId: (await createOrder(staff)).orderId};
  const staffOwnerId = colleague.userId;
  await staff.call(orderRoutes.setStaffOwner, {params, body: {staffOwnerId}});
  const findReassignment = async () => {
    const {items} = await staff.call(orderRoutes.listOrderHistory, {params, query: {}});
    return items.find(entry => entry.type === 'order.reassigned');
  };
  expect((await findReassignment()).values).toEqual({staffOwnerId, staffOwnerName: 'Sam Ortiz'});

  await sendRemoval(staff, colleague);

  expect((await findReassignment()).values).toEqual({staffOwnerId});
});

test('a removed colleague’s name leaves suppliers’ notifications', async () => {
  const colleague = await createStaff(server, {name: 'Sam Ortiz'});
  const owner = await createOwner(server);
  const {threadId} = await createAcceptedThread(colleague, owner);
  await sendMessage(colleague, threadId, 'Any news?');

  await sendRemoval(await createStaff(server), colleague);

  const notifications = await owner.call(notificationRoutes.listNotifications, {query: {}});
  expect(JSON.stringify(notifications)).not.toContain('Sam Ortiz');
});

test('staff cannot remove themselves', async () => {
  const staff = await createStaff(server);

  expect((await sendRemoval(staff, staff)).body.error.code).toBe('staff_self_removal');
});

test('two colleagues removing each other leave one', async () => {
  const staff = await createStaff(server);
  const colleague = await createStaff(server);

  const responses = await Promise.all([
    sendRemoval(staff, colleague),
    sendRemoval(colleague, staff),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([204, 401]);
});
