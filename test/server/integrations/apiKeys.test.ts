import {integrationRoutes} from '@seamlane/contract/integrations';
import {orderRoutes} from '@seamlane/contract/orders';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {staffRoutes} from '@seamlane/contract/staff';
import {expect, test} from 'vitest';
import {createStaff} from '../../../dev/support/accounts';
import {createIntegration} from '../../support/insights';
import {createOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();

async function setUpKey() {
  const staff = await createStaff(server);
  return {staff, integration: await createIntegration(server, staff)};
}

async function getOrderListStatus(client) {
  const {status} = await client.send(orderRoutes.listOfficeOrders, {query: {}});
  return status;
}

test('a key acts as its creator', async () => {
  const {staff, integration} = await setUpKey();

  const order = await createOrder(integration);

  expect(order.staffOwner.id).toBe(staff.userId);
});

test('a key that a colleague revokes fails on its next call', async () => {
  const {integration} = await setUpKey();
  const colleague = await createStaff(server);

  await colleague.call(integrationRoutes.revokeApiKey, {params: {keyId: integration.keyId}});

  expect(await getOrderListStatus(integration)).toBe(401);
});

test('a key fails once its creator is removed', async () => {
  const {staff, integration} = await setUpKey();
  const colleague = await createStaff(server);

  await colleague.call(staffRoutes.removeStaff, {params: {staffId: staff.userId}});

  expect(await getOrderListStatus(integration)).toBe(401);
});

test('a key does not expire', async () => {
  const {integration} = await setUpKey();

  server.clock.advance({years: 5});

  expect(await getOrderListStatus(integration)).toBe(200);
});

test('a key cannot create another key', async () => {
  const {integration} = await setUpKey();

  const {status} = await integration.send(integrationRoutes.createApiKey, {body: {name: 'Copy'}});

  expect(status).toBe(403);
});

test('the list pages from the newest key', async () => {
  const {staff, integration: olderKey} = await setUpKey();
  server.clock.advance({seconds: 1});
  const newerKey = await createIntegration(server, staff);

  const firstPage = await staff.call(integrationRoutes.listApiKeys, {query: {limit: 1}});
  const secondPage = await staff.call(integrationRoutes.listApiKeys, {
    query: {limit: 1, cursor: firstPage.nextCursor},
  });

  expect([firstPage.items[0].id, secondPage.items[0].id]).toEqual([newerKey.keyId, olderKey.keyId]);
});

test('revoking by the id of a sign-in session leaves that session valid', async () => {
  const staff = await createStaff(server);
  const session = await server.context.database.queryRow<{id: string}>(
    'SELECT id FROM sessions WHERE user_id = $1',
    [staff.userId],
  );

  await staff.callExpectingFailure(integrationRoutes.revokeApiKey, {params: {keyId: session.id}});

  expect((await staff.send(sessionRoutes.getStaffSession)).status).toBe(200);
});
