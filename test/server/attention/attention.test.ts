import {accountRoutes} from '@seamlane/contract/accounts';
import {attentionRoutes} from '@seamlane/contract/attention';
import {orderRoutes} from '@seamlane/contract/orders';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createOwner, createStaff, TEST_PASSWORD} from '../../../dev/support/accounts';
import {createChat, markAllRead, sendMessage, sendQuote} from '../../support/chat';
import {
  askQuestion,
  declineOffer,
  delaySample,
  setClockFromSampleDate,
  submitSample,
} from '../../support/insights';
import {createAcceptedThread, offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {createActiveHold, createStockItem, recountFirstVariant} from '../../support/stock';
import {publishTechPack} from '../../support/techPacks';

const server = setUpTestServer();

function getPage(staff, query = {}) {
  return staff.call(attentionRoutes.listAttentionItems, {query: {mine: true, ...query}});
}

async function listItems(staff, query = {}) {
  return (await getPage(staff, query)).items;
}

test('an order that runs to plan is not listed', async () => {
  const {staff} = await createChat(server);

  expect(await getPage(staff)).toEqual({items: [], counts: {}, nextCursor: null});
});

test('a question is listed once, with its text', async () => {
  const {staff, owner} = await createChat(server);
  const {threadIds} = await offerOrder(staff, [owner]);

  await askQuestion(owner, threadIds[0], 'Which shade of navy?');

  expect(await listItems(staff)).toMatchObject([
    {kind: 'question', recordId: threadIds[0], values: {text: 'Which shade of navy?'}},
  ]);
});

test('an urgent message keeps its thread urgent after a later ordinary one', async () => {
  const {staff, owner, threadId} = await createChat(server);

  await sendMessage(owner, threadId, 'The dye lot is wrong', {urgent: true});
  await sendMessage(owner, threadId, 'Photos follow');

  expect(await listItems(staff)).toMatchObject([
    {kind: 'urgent_message', values: {text: 'The dye lot is wrong'}},
  ]);
});

test('reading a thread removes its unread item', async () => {
  const {staff, owner, threadId} = await createChat(server);
  await sendMessage(owner, threadId, 'Cutting starts today');

  await markAllRead(staff, threadId);

  expect(await listItems(staff)).toEqual([]);
});

test('an unread quote is listed once', async () => {
  const {staff, owner, threadId} = await createChat(server);

  await sendQuote(owner, threadId);

  expect(await listItems(staff)).toMatchObject([{kind: 'quote', values: {unitPrice: '4.20'}}]);
});

test('cancelling an order removes its quote, sample and tech pack', async () => {
  const {staff, owner, orderId, threadId} = await createChat(server);
  await sendQuote(owner, threadId);
  await submitSample(owner, threadId);
  await publishTechPack(staff, orderId);

  await staff.call(orderRoutes.cancelOrder, {params: {orderId}, body: {reason: 'Dropped'}});

  expect(await listItems(staff)).toEqual([]);
});

test('an order is untaken only after its last live offer ends', async () => {
  const {staff, owner} = await createChat(server);
  const rival = await createOwner(server);
  const {orderId, threadIds} = await offerOrder(staff, [owner, rival]);

  await declineOffer(owner, threadIds[0]);
  expect(await listItems(staff)).toEqual([]);

  await declineOffer(rival, threadIds[1]);
  expect(await listItems(staff)).toMatchObject([{kind: 'untaken_order', recordId: orderId}]);
});

test('a sample that slips six days lists the order as six days late', async () => {
  const {staff, owner, threadId} = await createChat(server);

  await delaySample(owner, threadId, 6);

  expect(await listItems(staff)).toMatchObject([{kind: 'projected_late', order: {lateDays: 6}}]);
});

test("a step becomes late at midnight in the supplier's time zone", async () => {
  const chat = await createChat(server);

  await setClockFromSampleDate(server, chat, 0, '23:50');
  expect(await listItems(chat.staff)).toEqual([]);

  await setClockFromSampleDate(server, chat, 1, '00:00');
  expect(await listItems(chat.staff)).toMatchObject([{kind: 'late_step', order: {lateDays: 1}}]);
});

test('acknowledging a tech pack removes its item', async () => {
  const {staff, owner, orderId, params} = await createChat(server);
  await publishTechPack(staff, orderId);

  await owner.call(techPackRoutes.acknowledgeTechPack, {params, body: {version: 1}});

  expect(await listItems(staff)).toEqual([]);
});

test('a count below the held quantity is a shortfall', async () => {
  const {staff, owner} = await createChat(server);
  const item = await createStockItem(owner);
  await createActiveHold(staff, owner, item, 80);

  await recountFirstVariant(owner, item, 50);

  expect(await listItems(staff)).toMatchObject([
    {kind: 'stock_shortfall', recordId: item.id, values: {qty: 30}},
  ]);
});

test('the live order of a closed business is listed', async () => {
  const {staff, owner, orderId} = await createChat(server);

  await owner.call(accountRoutes.deleteAccount, {
    body: {proofKind: 'password', proof: TEST_PASSWORD, businessOutcome: {kind: 'close'}},
  });

  expect(await listItems(staff)).toMatchObject([{kind: 'supplier_closed', order: {id: orderId}}]);
});

test('an application that awaits review is listed', async () => {
  const {businessId} = await createOwner(server, {status: 'pending_review'});

  const items = await listItems(await createStaff(server), {mine: false, kind: 'application'});

  expect(items).toMatchObject([{recordId: businessId, order: null}]);
});

test("an order's items follow its staff owner", async () => {
  const {staff, owner, orderId, threadId} = await createChat(server);
  const colleague = await createStaff(server);
  await sendQuote(owner, threadId);

  await staff.call(orderRoutes.setStaffOwner, {
    params: {orderId},
    body: {staffOwnerId: colleague.userId},
  });

  expect(await listItems(staff)).toEqual([]);
  expect(await listItems(colleague)).toMatchObject([{kind: 'quote'}]);
});

test('items are ordered by urgency before age', async () => {
  const {staff, owner, orderId, threadId} = await createChat(server);
  await publishTechPack(staff, orderId);
  await submitSample(owner, threadId);
  await sendQuote(owner, threadId);
  await sendMessage(owner, threadId, 'Sample and quote sent');
  server.clock.advance({hours: 1});
  await askQuestion(owner, (await offerOrder(staff, [owner])).threadIds[0]);

  const kinds = (await listItems(staff)).map(item => item.kind);

  expect(kinds).toEqual(['question', 'unread_message', 'quote', 'sample', 'tech_pack']);
});

test('pages list one kind from the longest wait, and count all of it', async () => {
  const {staff, owner} = await createChat(server);
  const threads = await Promise.all(range(3).map(() => createAcceptedThread(staff, owner)));
  for (const {threadId} of threads) {
    server.clock.advance({minutes: 1});
    await sendQuote(owner, threadId);
  }

  const firstPage = await getPage(staff, {limit: 2});
  const lastPage = await getPage(staff, {limit: 2, cursor: firstPage.nextCursor});

  const recordIds = [...firstPage.items, ...lastPage.items].map(item => item.recordId);
  expect(recordIds).toEqual(threads.map(thread => thread.threadId));
  expect(lastPage).toMatchObject({counts: {quote: 3}, nextCursor: null});
});
