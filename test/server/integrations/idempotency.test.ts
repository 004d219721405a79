import {orderRoutes} from '@seamlane/contract/orders';
import {range, uniq} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createStaff} from '../../../dev/support/accounts';
import {createIntegration} from '../../support/insights';
import {buildOrderFields} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();

const setUpIntegration = async () => createIntegration(server, await createStaff(server));

function sendOrder(integration, overrides = {}) {
  return integration.send(orderRoutes.createOrder, {
    body: buildOrderFields(overrides),
    headers: {'Idempotency-Key': 'purchase-order-1'},
  });
}

test('a repeated request returns the first response', async () => {
  const integration = await setUpIntegration();

  const first = await sendOrder(integration);
  const second = await sendOrder(integration);

  expect(second).toMatchObject({status: 201, body: first.body});
});

test('concurrent requests with one key create one order', async () => {
  const integration = await setUpIntegration();

  const responses = await Promise.all(range(8).map(() => sendOrder(integration)));

  const {items} = await integration.call(orderRoutes.listOfficeOrders, {query: {mine: true}});
  expect(items).toHaveLength(1);
  expect(uniq(responses.map(({body}) => body.orderId))).toEqual([items[0].orderId]);
});

test('a key is refused with a different request', async () => {
  const integration = await setUpIntegration();
  await sendOrder(integration);

  const response = await sendOrder(integration, {quantity: 5});

  expect(response).toMatchObject({status: 409, body: {error: {code: 'idempotency_key_reused'}}});
});

test('a failed request leaves its key unused', async () => {
  const integration = await setUpIntegration();

  const failure = await sendOrder(integration, {stockItemId: crypto.randomUUID()});
  const retry = await sendOrder(integration);

  expect([failure.status, retry.status]).toEqual([422, 201]);
});

test("two users' keys are independent", async () => {
  const first = await sendOrder(await setUpIntegration());
  const second = await sendOrder(await setUpIntegration());

  expect(second.body.orderId).not.toBe(first.body.orderId);
});

test('a key can be used again after seven days', async () => {
  const integration = await setUpIntegration();
  await sendOrder(integration);

  server.clock.advance({days: 7, hours: 2});
  await server.runJob('delete_idempotency_keys');

  expect((await sendOrder(integration, {quantity: 5})).status).toBe(201);
});
