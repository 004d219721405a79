import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {addHours} from 'date-fns';
import {countBy, range} from 'es-toolkit';
import {beforeAll, expect, test} from 'vitest';
import {createMember, createOwner, createStaff} from '../../../dev/support/accounts';
import {expireOffers} from '../../../server/src/offers/expiryJob';
import {createAcceptedThread, offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';

const RACE_REPETITIONS = 10;

const server = setUpTestServer();
let staff;
let owner;

beforeAll(async () => {
  staff = await createStaff(server);
  owner = await createOwner(server);
});

const createOwners = count => Promise.all(range(count).map(() => createOwner(server)));
const sendAccept = (user, threadId) => user.send(offerRoutes.acceptOffer, {params: {threadId}});
const getOrder = orderId => staff.call(orderRoutes.getOfficeOrder, {params: {orderId}});

test('50 suppliers accepting at once give one winner and no deadlock', async () => {
  const owners = await createOwners(50);
  const {orderId, threadIds} = await offerOrder(staff, owners);

  const responses = await Promise.all(
    owners.map((user, index) => sendAccept(user, threadIds[index])),
  );

  const winner = owners[responses.findIndex(response => response.status === 200)];
  const order = await getOrder(orderId);
  expect(countBy(responses, ({body}) => body.error?.code ?? body.offerState)).toEqual({
    accepted: 1,
    offer_taken: 49,
  });
  expect(countBy(order.threads, thread => thread.offerState)).toEqual({accepted: 1, lost: 49});
  expect(order).toMatchObject({status: 'accepted', winner: {id: winner.businessId}});
});

test('each of 200 suppliers is told of the offer and of its outcome', async () => {
  const owners = await createOwners(200);
  const clients = await Promise.all(owners.map(user => connectSocket(server, user)));
  const {threadIds} = await offerOrder(staff, owners);

  await Promise.all(owners.map((user, index) => sendAccept(user, threadIds[index])));

  const offers = await Promise.all(clients.map(client => client.waitForEvent('offer.updated')));
  const outcomes = await Promise.all(
    clients.map(client => client.waitForEvent('offer.updated', ({state}) => state !== 'open')),
  );
  expect(offers).toMatchObject(threadIds.map(threadId => ({threadId, state: 'open'})));
  expect(countBy(outcomes, outcome => outcome.state)).toEqual({accepted: 1, lost: 199});
});

test("the winner's repeated Accept succeeds", async () => {
  const {threadId} = await createAcceptedThread(staff, owner);

  expect(await sendAccept(owner, threadId)).toMatchObject({
    status: 200,
    body: {offerState: 'accepted'},
  });
});

test('Accept is refused after the deadline, before the expiry job has run', async () => {
  const {threadIds} = await offerOrder(staff, [owner], {responseHours: 1});
  server.clock.advance({hours: 1});

  expect(await sendAccept(owner, threadIds[0])).toMatchObject({
    status: 409,
    body: {error: {code: 'offer_expired'}},
  });
});

test.each(range(RACE_REPETITIONS))(
  'Accept racing the expiry job has one outcome (run %i)',
  async () => {
    const {orderId, threadIds} = await offerOrder(staff, [owner], {responseHours: 1});
    // Only the job's clock is past the deadline, so whichever takes the lock first wins.
    const lateContext = {...server.context, clock: {now: () => addHours(server.clock.now(), 1)}};

    const [response] = await Promise.all([
      sendAccept(owner, threadIds[0]),
      expireOffers(lateContext),
    ]);

    const order = await getOrder(orderId);
    expect([response.status, order.status, order.threads[0].offerState]).toBeOneOf([
      [200, 'accepted', 'accepted'],
      [409, 'offered', 'expired'],
    ]);
  },
);

test.each(range(RACE_REPETITIONS))(
  'Accept racing a cancellation has one outcome (run %i)',
  async () => {
    const {orderId, threadIds} = await offerOrder(staff, [owner]);

    const [response] = await Promise.all([
      sendAccept(owner, threadIds[0]),
      staff.call(orderRoutes.cancelOrder, {params: {orderId}, body: {reason: 'Style dropped'}}),
    ]);

    const order = await getOrder(orderId);
    expect([response.status, order.status, order.threads[0].offerState]).toBeOneOf([
      [200, 'cancelled', 'accepted'],
      [409, 'cancelled', 'withdrawn'],
    ]);
  },
);

test("accepting fixes a catalog order's price, but not a custom order's", async () => {
  const catalog = await createAcceptedThread(staff, owner, {kind: 'catalog', targetPrice: '3.10'});
  const custom = await createAcceptedThread(staff, owner, {kind: 'custom'});

  expect((await getOrder(catalog.orderId)).agreedPrice).toMatchObject({unitPrice: '3.10'});
  expect((await getOrder(custom.orderId)).agreedPrice).toBeNull();
});

test.each(['acceptOffer', 'declineOffer', 'askQuestion'])(
  '%s is forbidden to a member',
  async routeName => {
    const member = await createMember(server, owner, {seesAllOrders: true});
    const {threadIds} = await offerOrder(staff, [owner]);

    const failure = await member.callExpectingFailure(offerRoutes[routeName], {
      params: {threadId: threadIds[0]},
    });

    expect(failure.status).toBe(403);
  },
);
