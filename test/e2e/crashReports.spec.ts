import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {createGunzip} from 'node:zlib';
import {accountRoutes} from '@seamlane/contract/accounts';
import {test as base, expect} from '../support/browserFixtures';
import {createChat, sendMessage} from '../support/chat';
import {requestCode} from '../support/codes';
import {createDeployment} from '../support/productionServer';
import {createStockItem, createWarehouseUrl, requestCheck} from '../support/stock';
import {waitUntil} from '../support/waitUntil';

const MESSAGE_BODY = 'Our floor price is confidential';
const THROW_ON_SIGNAL_OPTION = `--import=data:text/javascript,${encodeURIComponent(
  'process.on("SIGUSR2", () => {throw new RangeError("Uncaught")})',
)}`;

/** Accepts Sentry envelopes on loopback. An envelope has one JSON document on each line. */
async function startReceiver() {
  const lines = [];

  async function receiveEnvelope(request, response) {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const envelope = await text(isCompressed ? request.pipe(createGunzip()) : request);
    lines.push(JSON.stringify(request.headers), ...envelope.trim().split('\n'));
    response.setHeader('Access-Control-Allow-Origin', '*').end('{}');
  }

  // A sender that the teardown stops aborts its request.
  const listener = createServer((request, response) =>
    receiveEnvelope(request, response).catch(() => response.destroy()),
  ).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const listEvents = () => lines.map(line => JSON.parse(line)).filter(item => item.exception);

  return {
    dsn: `http://public@127.0.0.1:${listener.address().port}/1`,
    getReceivedText: () => lines.join('\n'),
    waitForEvent: platform =>
      waitUntil(() => listEvents().find(event => event.platform === platform)),
    waitForOperation: operation =>
      waitUntil(() => listEvents().find(event => event.tags?.operation?.endsWith(operation))),
    stop: () => listener.close(),
  };
}

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async receiver({}, use) {
    const receiver = await startReceiver();
    await use(receiver);
    receiver.stop();
  },
  async server({receiver}, use) {
    const deployment = await createDeployment();
    await use(
      await deployment.startServer({
        SENTRY_DSN: receiver.dsn,
        NODE_OPTIONS: THROW_ON_SIGNAL_OPTION,
      }),
    );
    await deployment.destroy();
  },
});

test('the server reports a failed call with the user id, and without the message or token', async ({
  server,
  receiver,
}) => {
  const {owner, threadId} = await createChat(server);
  // PostgreSQL quotes the message in the error that this cast raises.
  await server.context.database.execute(
    'ALTER TABLE messages ADD CHECK (body::integer > 0) NOT VALID',
  );

  await expect(sendMessage(owner, threadId, MESSAGE_BODY)).rejects.toThrow('answered 500');

  const event = await receiver.waitForOperation('POST /threads/:threadId/messages');
  expect(event.user).toEqual({id: owner.userId});
  for (const secret of [MESSAGE_BODY, owner.token, owner.email]) {
    expect(receiver.getReceivedText() + server.getOutput()).not.toContain(secret);
  }
});

test('the server reports a failed sign-in without its code', async ({server, receiver}) => {
  const email = 'lin@tidewater.example';
  const code = await requestCode(server, email, 'sign_in');
  await server.context.database.execute('DROP TABLE one_time_codes');

  await server.anonymous.send(accountRoutes.signInWithCode, {body: {email, code, language: 'en'}});

  await receiver.waitForOperation('POST /session/code');
  expect(receiver.getReceivedText() + server.getOutput()).not.toMatch(
    new RegExp(`\\b${code}\\b|${email}`),
  );
});

test('the server reports a failed warehouse page without its link', async ({server, receiver}) => {
  const {staff, owner} = await createChat(server);
  const url = await createWarehouseUrl(
    owner,
    await requestCheck(staff, await createStockItem(owner)),
  );
  await server.context.database.execute('DROP TABLE stock_request_lines');

  await fetch(server.url + new URL(url).pathname);

  await receiver.waitForOperation('/:token');
  expect(receiver.getReceivedText() + server.getOutput()).not.toContain(url.split('/').at(-1));
});

test('the server reports an uncaught exception before it exits', async ({server, receiver}) => {
  expect(await server.stop('SIGUSR2')).toBe(1);

  const {exception} = await receiver.waitForEvent('node');
  expect(exception.values[0].type).toBe('RangeError');
});

test('the app reports a failed call with the user id, and without the typed text or token', async ({
  server,
  receiver,
  openApp,
}) => {
  const {owner, threadId} = await createChat(server);
  const page = await openApp(owner, `/orders/${threadId}/chat`);
  await page.getByRole('textbox', {name: 'Message', exact: true}).fill(MESSAGE_BODY);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
  await page.route('**/api/threads/*/steps', async route =>
    route.fulfill({response: await route.fetch(), status: 500}),
  );

  await page.getByRole('tab', {name: 'Steps'}).click();

  const event = await receiver.waitForEvent('javascript');
  expect(event).toMatchObject({
    user: {id: owner.userId},
    exception: {values: [{value: 'GET /threads/:threadId/steps answered 500'}]},
  });
  for (const secret of [MESSAGE_BODY, owner.token, owner.email, threadId]) {
    expect(receiver.getReceivedText()).not.toContain(secret);
  }
});

test('the app reports an unhandled error without the data in its text', async ({
  server,
  receiver,
  openApp,
}) => {
  const {owner} = await createChat(server);
  const page = await openApp(owner);
  await page.waitForFunction(() => globalThis.onerror !== null);
  page.removeAllListeners('pageerror');

  await page.evaluate(
    message => reportError(new Error(message)),
    `Cannot send "${MESSAGE_BODY}" to ${server.url}/orders with ${owner.token} or 481516`,
  );

  const {exception} = await receiver.waitForEvent('javascript');
  expect(exception.values[0].value).toBe(
    'Cannot send [redacted] to [redacted] with [redacted] or [redacted]',
  );
});

test('a screen that crashes is reported, and offers a way back to Orders', async ({
  server,
  receiver,
  openApp,
}) => {
  const {owner, threadId} = await createChat(server);
  const page = await openApp(owner);
  await page.route('**/api/threads/*/steps', async route =>
    route.fulfill({response: await route.fetch(), json: {steps: null}}),
  );

  await page.goto(`/orders/${threadId}/steps`);
  await expect(page.getByText('This screen ran into a problem')).toBeVisible();
  await page.getByRole('button').click();

  await expect(page.getByRole('heading', {name: 'Orders', exact: true})).toBeVisible();
  expect(await receiver.waitForEvent('javascript')).toMatchObject({user: {id: owner.userId}});
});
