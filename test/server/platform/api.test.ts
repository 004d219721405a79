import {routeCatalog} from '@seamlane/contract/catalog';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {expect, test} from 'vitest';
import {createOwner} from '../../../dev/support/accounts';
import {areas} from '../../../server/src/areas';
import {runTransaction} from '../../../server/src/platform/context';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';

const server = setUpTestServer();

test('the server implements exactly the routes of the contract', () => {
  const describeRoute = ({route}) => `${route.method} ${route.path}`;
  const implemented = areas.flatMap(area => area.endpoints).map(describeRoute);

  expect(implemented.sort()).toEqual(routeCatalog.map(describeRoute).sort());
});

test('the OpenAPI document has one distinct operation for each route', async () => {
  const document = await (await fetch(`${server.url}/api/openapi.json`)).json();

  const operationIds = Object.values(document.paths).flatMap(path =>
    Object.values(path).map(operation => operation.operationId),
  );
  expect([...new Set(operationIds)].sort()).toEqual(routeCatalog.map(entry => entry.name).sort());
});

test('the health check answers 200', async () => {
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
});

test('an invalid body gets a 422 that names each field', async () => {
  const failure = await server.anonymous.callExpectingFailure(sessionRoutes.signIn, {
    body: {email: 'mei'},
  });

  expect(failure).toMatchObject({
    status: 422,
    fields: [
      {path: 'email', code: 'invalid_email'},
      {path: 'password', code: 'required'},
    ],
  });
});

test.each([
  ['malformed JSON', '{"email":', 400],
  ['an oversized body', JSON.stringify({email: 'x'.repeat(2_000_000)}), 413],
])('%s is refused', async (_title, body, expectedStatus) => {
  const response = await fetch(`${server.url}/api/session`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body,
  });

  expect(response.status).toBe(expectedStatus);
});

test('a rolled-back transaction emits no event', async () => {
  const owner = await createOwner(server);
  const connection = await connectSocket(server, owner);
  const recipients = {userIds: [owner.userId]};

  const rolledBack = runTransaction(server.context, async ({realtime}) => {
    realtime.emit(recipients, 'business.updated', {businessId: owner.businessId});
    throw new Error('rollback');
  });
  await expect(rolledBack).rejects.toThrow('rollback');
  server.context.realtime.emit(recipients, 'access.updated', {userId: owner.userId});

  await connection.waitForEvent('access.updated');
  expect(connection.events.map(event => event.name)).toEqual(['access.updated']);
});
