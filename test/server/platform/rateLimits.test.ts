import {sessionRoutes} from '@seamlane/contract/sessions';
import {expect, onTestFinished, test} from 'vitest';
import {createMember, createOwner} from '../../../dev/support/accounts';
import {startTestServer} from '../../support/testServer';
import {uploadFile} from '../../support/uploads';

async function startServer(environment = {}) {
  const server = await startTestServer({environment});
  onTestFinished(server.stop);
  return server;
}

function exhaustCounters(server, limitName) {
  return server.context.database.execute(
    'UPDATE rate_limits SET points = 10000 WHERE key LIKE $1',
    [`${limitName}:%`],
  );
}

function uploadNotes(user) {
  return uploadFile(user, 'document', 'notes.txt', 'Notes');
}

test('the upload limit stops one user and not their colleague', async () => {
  const server = await startServer();
  const owner = await createOwner(server);
  await uploadNotes(owner);

  await exhaustCounters(server, 'upload');

  await expect(uploadNotes(owner)).rejects.toThrow('answered 429');
  await expect(uploadNotes(await createMember(server, owner))).resolves.toBeDefined();
});

test.each([
  ['is ignored without a trusted proxy', '0', 'rate_limited'],
  ['names the client behind a trusted proxy', '1', 'invalid_credentials'],
])('X-Forwarded-For %s', async (_title, proxyCount, expectedCode) => {
  const server = await startServer({TRUSTED_PROXY_COUNT: proxyCount});
  const signInFrom = ipAddress =>
    server.anonymous.send(sessionRoutes.signIn, {
      body: {email: 'lin@tidewater.example', password: 'incorrect'},
      headers: {'X-Forwarded-For': ipAddress},
    });
  await signInFrom('203.0.113.1');
  await exhaustCounters(server, 'sign_in_ip');

  const {body} = await signInFrom('203.0.113.2');

  expect(body.error.code).toBe(expectedCode);
});
