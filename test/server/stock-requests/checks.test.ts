import {notificationRoutes} from '@seamlane/contract/notifications';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {range} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {createMember, createOwner, createStaff} from '../../../dev/support/accounts';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';
import {
  buildVariants,
  createStockItem,
  getStockItem,
  listHistory,
  listQuantities,
  requestCheck,
  sendAnswer,
} from '../../support/stock';

const server = setUpTestServer();
let owner;
let staff;
let item;

beforeEach(async () => {
  [owner, staff] = await Promise.all([createOwner(server), createStaff(server)]);
  item = await createStockItem(owner, {variants: buildVariants({S: 50, M: 60})});
});

function buildChangedAnswer(quantities) {
  return {
    answer: 'changed',
    counts: quantities.map((qty, index) => ({variantId: item.variants[index].id, qty})),
  };
}

test.each([
  {quantities: [120, 7], state: 'changed', expectedQuantities: [120, 7]},
  {quantities: [0], state: 'changed', expectedQuantities: [0, 60]},
  {quantities: [0, 0], state: 'out', expectedQuantities: [0, 0]},
  {quantities: [50, 60], state: 'same', expectedQuantities: [50, 60]},
])(
  'a Changed answer of $quantities is recorded as $state',
  async ({quantities, state, expectedQuantities}) => {
    const {body} = await sendAnswer(
      owner,
      await requestCheck(staff, item),
      buildChangedAnswer(quantities),
    );

    expect(body.state).toBe(state);
    expect(await listQuantities(owner, item)).toEqual(expectedQuantities);
  },
);

test('a Same answer renews the confirmation date', async () => {
  server.clock.advance({days: 8});

  await sendAnswer(owner, await requestCheck(staff, item), {answer: 'same'});

  expect(await getStockItem(owner, item)).toMatchObject({isStale: false, hasOpenRequest: false});
});

test("a member's Same answer writes a ledger row", async () => {
  const member = await createMember(server, owner);

  await sendAnswer(member, await requestCheck(staff, item), {answer: 'same'});

  expect((await listHistory(owner, item))[0]).toMatchObject({
    reason: 'check',
    actorName: member.name,
    onHandBefore: 110,
    onHandAfter: 110,
  });
});

test('an Out answer empties only the variants that were asked about', async () => {
  const check = await requestCheck(staff, item, [item.variants[1].id]);

  await sendAnswer(owner, check, {answer: 'out'});

  expect(await listQuantities(owner, item)).toEqual([50, 0]);
});

test('a count of a variant that was not asked about is refused', async () => {
  const check = await requestCheck(staff, item, [item.variants[1].id]);

  const {body} = await sendAnswer(owner, check, buildChangedAnswer([5]));

  expect(body.error.code).toBe('variant_unknown');
});

test('a negative count is refused', async () => {
  const {body} = await sendAnswer(owner, await requestCheck(staff, item), buildChangedAnswer([-1]));

  expect(body.error.fields).toMatchObject([{path: 'counts.0.qty', code: 'number_too_small'}]);
});

test("a hold's answer is refused for a check", async () => {
  const {status} = await sendAnswer(owner, await requestCheck(staff, item), {answer: 'decline'});

  expect(status).toBe(422);
});

test('a second answer is refused', async () => {
  const check = await requestCheck(staff, item);
  await sendAnswer(owner, check, {answer: 'same'});

  const {body} = await sendAnswer(owner, check, {answer: 'out'});

  expect(body.error.code).toBe('stock_request_answered');
});

test("another business's answer is 404", async () => {
  const {status} = await sendAnswer(await createOwner(server), await requestCheck(staff, item), {
    answer: 'out',
  });

  expect(status).toBe(404);
});

test("another business cannot list an item's requests", async () => {
  await requestCheck(staff, item);
  const rival = await createOwner(server);

  const {items} = await rival.call(stockRequestRoutes.listStockRequests, {
    query: {itemId: item.id},
  });

  expect(items).toEqual([]);
});

test('asking again reuses the open check', async () => {
  const firstCheck = await requestCheck(staff, item);

  const secondCheck = await requestCheck(staff, item);

  expect(secondCheck.id).toBe(firstCheck.id);
});

test('a check of more than 100 variants is split', async () => {
  const variants = range(130).map(index => ({colour: `Shade ${index}`, size: '', qty: 1}));
  const largeItem = await createStockItem(owner, {variants});

  const {requests} = await staff.call(stockRequestRoutes.requestStockChecks, {
    body: {items: [{itemId: largeItem.id}]},
  });

  expect(requests.map(request => request.lines.length).sort()).toEqual([100, 30]);
});

test('several checks make one notification', async () => {
  const items = [item, await createStockItem(owner)].map(({id}) => ({itemId: id}));

  await staff.call(stockRequestRoutes.requestStockChecks, {body: {items}});

  const notifications = await owner.call(notificationRoutes.listNotifications, {query: {}});
  expect(notifications.items).toMatchObject([
    {code: 'stock_checks_requested', path: '/stock/requests'},
  ]);
});

test("a new check reaches the supplier's socket", async () => {
  const {socket, waitForEvent} = await connectSocket(server, owner);

  const check = await requestCheck(staff, item);

  expect(await waitForEvent('stockRequest.updated')).toMatchObject({requestId: check.id});
  socket.close();
});
