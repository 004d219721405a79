import {integrationRoutes} from '@seamlane/contract/integrations';
import {range, sortBy} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {runTransaction} from '../../../server/src/platform/context';
import {recordOrderEvents} from '../../../server/src/threads/events';
import {createAcceptedThread, createOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {waitUntil} from '../../support/waitUntil';

const server = setUpTestServer();

/** A feed client that resumes after its last event. */
function createConsumer(staff) {
  const events = [];
  async function readAvailableEvents() {
    let page;
    do {
      const query = {after: events.at(-1)?.id, limit: 5};
      page = await staff.call(integrationRoutes.listEvents, {query});
      events.push(...page.items);
    } while (page.hasMore);
    return events;
  }
  return {events, readAvailableEvents};
}

test('an event names its order, thread, supplier and actor', async () => {
  const [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  const thread = await createAcceptedThread(staff, owner);

  const events = await createConsumer(staff).readAvailableEvents();

  const event = events.find(
    ({type, orderId}) => type === 'offer.accepted' && orderId === thread.orderId,
  );
  expect(event).toMatchObject({...thread, businessId: owner.businessId, actorId: owner.userId});
});

test('an event that commits after a later one is not skipped', async () => {
  const staff = await createStaff(server);
  const {orderId} = await createOrder(staff);
  const consumer = createConsumer(staff);

  await runTransaction(server.context, async slowTransaction => {
    await recordOrderEvents(slowTransaction, [{type: 'order.edited', orderId}]);
    await createOrder(staff);
    await consumer.readAvailableEvents();
  });
  await consumer.readAvailableEvents();

  expect(consumer.events).toContainEqual(expect.objectContaining({type: 'order.edited', orderId}));
});

test('an open transaction does not delay later events', async () => {
  const staff = await createStaff(server);
  const {orderId} = await createOrder(staff);

  await runTransaction(server.context, async slowTransaction => {
    await recordOrderEvents(slowTransaction, [{type: 'order.edited', orderId}]);
    const laterOrder = await createOrder(staff);

    const events = await createConsumer(staff).readAvailableEvents();

    expect(events.at(-1)).toMatchObject({orderId: laterOrder.orderId});
  });
});

test('concurrent consumers receive each event of concurrent writers exactly once', async () => {
  const [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  const consumers = range(3).map(() => createConsumer(staff));
  const readAllConsumers = () =>
    Promise.all(consumers.map(consumer => consumer.readAvailableEvents()));

  let areWritersDone = false;
  const writers = Promise.all(range(12).map(() => createAcceptedThread(staff, owner)));
  await Promise.all([
    writers.finally(() => (areWritersDone = true)),
    waitUntil(() => readAllConsumers().then(() => areWritersDone)),
  ]);
  await readAllConsumers();

  const expected = await server.context.database.queryRows(
    'SELECT id FROM order_events ORDER BY id',
  );
  for (const {events} of consumers) {
    expect(sortBy(events, ['id'])).toMatchObject(expected);
  }
});

test('an unknown event id is refused', async () => {
  const staff = await createStaff(server);

  const failure = await staff.callExpectingFailure(integrationRoutes.listEvents, {
    query: {after: 999_999_999_999},
  });

  expect(failure).toMatchObject({status: 422, fields: [{path: 'after', code: 'invalid_value'}]});
});

test('a supplier cannot read the feed', async () => {
  const owner = await createOwner(server);

  expect((await owner.send(integrationRoutes.listEvents, {query: {}})).status).toBe(403);
});
