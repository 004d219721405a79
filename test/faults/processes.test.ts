import {sessionRoutes} from '@seamlane/contract/sessions';
import {range} from 'es-toolkit';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {createOwner, TEST_PASSWORD} from '../../dev/support/accounts';
import {createChat, sendMessage} from '../support/chat';
import {createDeployment} from '../support/productionServer';
import {connectSocket} from '../support/socketClient';
import {waitUntil} from '../support/waitUntil';
import {queueMail} from './setup';

let deployment, firstServer, secondServer;

beforeAll(async () => {
  deployment = await createDeployment();
  [firstServer, secondServer] = await Promise.all([
    deployment.startServer({PROCESS_ROLE: 'api'}),
    deployment.startServer({PROCESS_ROLE: 'api'}),
  ]);
});

afterAll(() => deployment.destroy());

function countBlockedQueries() {
  return deployment.database.execute(
    `SELECT FROM pg_locks JOIN pg_stat_activity USING (pid)
     WHERE datname = current_database() AND relation = 'messages'::regclass AND NOT granted`,
  );
}

test.each([
  ['a short message', 'The fabric is booked.'],
  ['a message that exceeds a NOTIFY payload', '面'.repeat(4_000)],
])('%s reaches a socket on another process', async (_title, body) => {
  const {staff, owner, threadId} = await createChat(firstServer);
  const connection = await connectSocket(secondServer, owner);

  const message = await sendMessage(staff, threadId, body);

  const event = await connection.waitForEvent(
    'message.created',
    payload => payload.message.seq === message.seq,
  );
  expect(event.message).toEqual(message);
});

test('a sign-out closes the socket on another process', async () => {
  const owner = await createOwner(firstServer);
  const {socket} = await connectSocket(secondServer, owner);

  await owner.call(sessionRoutes.signOut);

  await expect.poll(() => socket.connected).toBe(false);
});

test('failed sign-ins on two processes count towards one limit', async () => {
  const {email} = await createOwner(firstServer);
  for (const index of range(10)) {
    const server = index % 2 === 0 ? firstServer : secondServer;
    await server.anonymous.send(sessionRoutes.signIn, {body: {email, password: 'incorrect'}});
  }

  const {status} = await firstServer.anonymous.send(sessionRoutes.signIn, {
    body: {email, password: TEST_PASSWORD},
  });

  expect(status).toBe(429);
});

test('two worker processes send each mail that an API process queued once', async () => {
  const workers = await Promise.all(
    range(2).map(() => deployment.startServer({PROCESS_ROLE: 'worker'})),
  );

  const recipients = await Promise.all(range(20).map(() => queueMail(firstServer)));
  await waitUntil(() => recipients.every(email => deployment.listMailTo(email).length > 0));
  await Promise.all(workers.map(worker => worker.stop()));

  expect(recipients.flatMap(deployment.listMailTo)).toHaveLength(recipients.length);
});

test('SIGTERM lets a request in flight finish and relays its event', async () => {
  const server = await deployment.startServer();
  const {staff, owner, threadId} = await createChat(server);
  const localConnection = await connectSocket(server, owner);
  const remoteConnection = await connectSocket(secondServer, owner);

  // The lock keeps the request in flight until the shutdown has begun.
  const {response, exitCode} = await deployment.database.runTransaction(async transaction => {
    await transaction.execute('LOCK TABLE messages IN SHARE MODE');
    const response = sendMessage(staff, threadId, 'The fabric is booked.');
    await waitUntil(countBlockedQueries);
    const exitCode = server.stop();
    await waitUntil(() => localConnection.socket.disconnected);
    return {response, exitCode};
  });

  const {seq} = await response;
  await remoteConnection.waitForEvent('message.created', ({message}) => message.seq === seq);
  expect(await exitCode).toBe(0);
});
