import {accountRoutes} from '@seamlane/contract/accounts';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {expect, test} from 'vitest';
import {createOwner, TEST_PASSWORD} from '../../../dev/support/accounts';
import {requestConfirmationCode} from '../../support/codes';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';

const server = setUpTestServer();

const NEW_PASSWORD = 'another-password';

function sendPasswordChange(user, proofKind, proof) {
  return user.send(accountRoutes.changePassword, {
    body: {proofKind, proof, newPassword: NEW_PASSWORD},
  });
}

function signIn({email}, password) {
  return server.anonymous.call(sessionRoutes.signIn, {body: {email, password}});
}

test('a password change ends the other sessions and keeps the calling one', async () => {
  const owner = await createOwner(server);
  const {socket} = await connectSocket(server, await signIn(owner, TEST_PASSWORD));

  await sendPasswordChange(owner, 'password', TEST_PASSWORD);

  await expect.poll(() => socket.connected).toBe(false);
  expect((await owner.send(sessionRoutes.getSession)).status).toBe(200);
});

test('a wrong current password is a field error, not a 401', async () => {
  const owner = await createOwner(server);

  const {status, body} = await sendPasswordChange(owner, 'password', 'wrong-password');

  expect(status).toBe(422);
  expect(body.error.fields).toMatchObject([{path: 'proof', code: 'incorrect_password'}]);
});

test('a confirmation code can replace the current password as proof', async () => {
  const owner = await createOwner(server);

  await sendPasswordChange(owner, 'code', await requestConfirmationCode(server, owner));

  expect((await signIn(owner, NEW_PASSWORD)).session.user.id).toBe(owner.userId);
});

test('mail uses the saved language', async () => {
  const owner = await createOwner(server);
  await owner.call(accountRoutes.updateAccount, {body: {language: 'zh'}});

  await owner.call(accountRoutes.requestConfirmationCode);

  expect((await server.waitForMail(owner.email)).subject).toBe('您的 Seamlane 验证码');
});

test('a time zone alias is saved under its listed name', async () => {
  const owner = await createOwner(server);

  await owner.call(accountRoutes.updateTimeZone, {body: {timeZone: 'Asia/Calcutta'}});

  expect((await owner.call(sessionRoutes.getSession)).business.timeZone).toBe('Asia/Kolkata');
});

test('a time zone that only Node knows is refused, because it would fail the jobs of every business', async () => {
  const owner = await createOwner(server);

  const failure = await owner.callExpectingFailure(accountRoutes.updateTimeZone, {
    body: {timeZone: 'Canada/East-Saskatchewan'},
  });

  expect(failure.fields).toMatchObject([{path: 'timeZone', code: 'invalid_time_zone'}]);
});

test('countries are named in the requested language', async () => {
  const owner = await createOwner(server);

  const {items} = await owner.call(accountRoutes.listCountries, {query: {language: 'zh'}});

  expect(items).toContainEqual({value: 'PT', label: '葡萄牙'});
});

test.each(['en', 'zh'])('every time zone has a distinct %s label', async language => {
  const owner = await createOwner(server);

  const {items} = await owner.call(accountRoutes.listTimeZones, {query: {language}});

  expect(items.length).toBeGreaterThan(300);
  expect(new Set(items.map(item => item.label)).size).toBe(items.length);
});
