import {randomUUID} from 'node:crypto';
import {attentionRoutes} from '@seamlane/contract/attention';
import {offerRoutes} from '@seamlane/contract/offers';
import {quoteRoutes} from '@seamlane/contract/quotes';
import {expect, test} from 'vitest';
import {createMember, createOwner} from '../../../dev/support/accounts';
import {createChat} from '../../support/chat';
import {askQuestion, setClockFromSampleDate} from '../../support/insights';
import {offerOrder} from '../../support/orders';
import {updateProfile} from '../../support/profiles';
import {setUpTestServer} from '../../support/serverFixture';
import {createStockItem, requestCheck} from '../../support/stock';
import {publishTechPack} from '../../support/techPacks';

const server = setUpTestServer();

async function listKinds(user) {
  const {items} = await user.call(attentionRoutes.listTodos);
  return items.map(todo => todo.kind);
}

/** Creates an accepted order whose supplier has no to-do. */
async function setUpOrder() {
  const chat = await createChat(server);
  await updateProfile(chat.owner, {
    categories: ['t_shirts'],
    workModes: [{kind: 'custom', moq: 500, dispatchDays: 30}],
  });
  return chat;
}

function requestPrice(staff, threadId) {
  return staff.call(quoteRoutes.requestPrice, {params: {threadId}, body: {clientId: randomUUID()}});
}

async function createOwnerWithEveryTodo() {
  const {staff, owner, orderId, threadId} = await setUpOrder();
  await setClockFromSampleDate(server, {owner, threadId}, 0);
  await publishTechPack(staff, orderId);
  await requestPrice(staff, threadId);
  await requestCheck(staff, await createStockItem(owner));
  await offerOrder(staff, [owner], {responseHours: 2});
  return owner;
}

test('an owner has every kind of to-do, most urgent first', async () => {
  const owner = await createOwnerWithEveryTodo();

  expect(await listKinds(owner)).toEqual([
    'offer',
    'stock_requests',
    'price_request',
    'tech_pack',
    'step',
  ]);
});

test('a member has only the to-dos that a member can complete', async () => {
  const member = await createMember(server, await createOwnerWithEveryTodo(), {
    seesAllOrders: true,
  });

  expect(await listKinds(member)).toEqual(['stock_requests', 'tech_pack', 'step']);
});

test('a member has no to-do of an unassigned order', async () => {
  const member = await createMember(server, await createOwnerWithEveryTodo());

  expect(await listKinds(member)).toEqual(['stock_requests']);
});

test("a business has none of another's to-dos", async () => {
  await createOwnerWithEveryTodo();
  const {owner} = await setUpOrder();

  expect(await listKinds(owner)).toEqual([]);
});

test('an empty profile is a to-do', async () => {
  expect(await listKinds(await createOwner(server))).toEqual(['profile']);
});

test.each([
  {hours: 17, expectedKinds: []},
  {hours: 19, expectedKinds: ['offer']},
  {hours: 25, expectedKinds: []},
])('a 24-hour offer gives $expectedKinds after $hours hours', async ({hours, expectedKinds}) => {
  const {staff, owner} = await setUpOrder();
  await offerOrder(staff, [owner]);

  server.clock.advance({hours});

  expect(await listKinds(owner)).toEqual(expectedKinds);
});

test('a paused offer is not a to-do', async () => {
  const {staff, owner} = await setUpOrder();
  const {threadIds} = await offerOrder(staff, [owner], {responseHours: 1});

  await askQuestion(owner, threadIds[0]);

  expect(await listKinds(owner)).toEqual([]);
});

test('a lost offer leaves no to-do', async () => {
  const {staff, owner} = await setUpOrder();
  const rival = await createOwner(server);
  const {orderId, threadIds} = await offerOrder(staff, [owner, rival]);
  await requestPrice(staff, threadIds[0]);
  await publishTechPack(staff, orderId);

  await rival.call(offerRoutes.acceptOffer, {params: {threadId: threadIds[1]}});

  expect(await listKinds(owner)).toEqual([]);
});

test('a step becomes a to-do two days before its date', async () => {
  const chat = await setUpOrder();

  await setClockFromSampleDate(server, chat, -3);
  expect(await listKinds(chat.owner)).toEqual([]);

  await setClockFromSampleDate(server, chat, -2);
  expect(await listKinds(chat.owner)).toEqual(['step']);
});
