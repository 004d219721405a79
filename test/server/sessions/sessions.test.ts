import {sessionRoutes} from '@seamlane/contract/sessions';
import {expect, test} from 'vitest';
import {createOwner, createStaff, TEST_PASSWORD} from '../../../dev/support/accounts';
import {createApiClient} from '../../../dev/support/apiClient';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';

const server = setUpTestServer();

function sendSignIn(email, password, route = sessionRoutes.signIn) {
  return server.anonymous.send(route, {body: {email, password}});
}

test('a password sign-in returns a token for the user and their business', async () => {
  const owner = await createOwner(server);

  const {body} = await sendSignIn(` ${owner.email.toUpperCase()} `, TEST_PASSWORD);

  const session = await createApiClient(server.url, body.token).call(sessionRoutes.getSession);
  expect(session).toMatchObject({
    role: 'owner',
    user: {id: owner.userId},
    business: {id: owner.businessId},
  });
});

test('a wrong password and an unknown address get the same reply', async () => {
  const owner = await createOwner(server);

  const wrongPassword = await sendSignIn(owner.email, 'wrong-password');
  const unknownAddress = await sendSignIn('unknown@example.com', 'wrong-password');

  expect(wrongPassword.status).toBe(401);
  expect(unknownAddress.body).toEqual(wrongPassword.body);
});

test('a supplier login does not open the back office', async () => {
  const owner = await createOwner(server);

  const {status} = await sendSignIn(owner.email, TEST_PASSWORD, sessionRoutes.signInStaff);

  expect(status).toBe(401);
});

test('a staff login opens the back office', async () => {
  const staff = await createStaff(server);

  const {body} = await sendSignIn(staff.email, TEST_PASSWORD, sessionRoutes.signInStaff);

  expect(body.user.id).toBe(staff.userId);
});

test('ten failures limit that account but not a colleague on the same IP address', async () => {
  const owner = await createOwner(server);
  const colleague = await createOwner(server);

  await Promise.all(Array.from({length: 10}, () => sendSignIn(owner.email, 'wrong-password')));

  expect((await sendSignIn(owner.email, TEST_PASSWORD)).status).toBe(429);
  expect((await sendSignIn(colleague.email, TEST_PASSWORD)).status).toBe(200);
});

test('signing out revokes the token', async () => {
  const owner = await createOwner(server);

  await owner.call(sessionRoutes.signOut);

  expect(await owner.callExpectingFailure(sessionRoutes.getSession)).toMatchObject({status: 401});
});

test('signing out closes the socket', async () => {
  const owner = await createOwner(server);
  const {socket} = await connectSocket(server, owner);

  await owner.call(sessionRoutes.signOut);

  await expect.poll(() => socket.connected).toBe(false);
});

test('a socket without a valid token is refused', async () => {
  await expect(connectSocket(server, {token: 'invalid'})).rejects.toThrow('unauthenticated');
});

test('a token expires after 60 idle days', async () => {
  const owner = await createOwner(server);

  server.clock.advance({days: 61});

  expect(await owner.callExpectingFailure(sessionRoutes.getSession)).toMatchObject({status: 401});
});

test('reading the session extends its expiry', async () => {
  const owner = await createOwner(server);
  server.clock.advance({days: 40});
  await owner.call(sessionRoutes.getSession);

  server.clock.advance({days: 40});

  expect((await owner.send(sessionRoutes.getSession)).status).toBe(200);
});
