import {chatRoutes} from '@seamlane/contract/chat';
import {orderRoutes} from '@seamlane/contract/orders';
import {range} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {createMember, createStaff} from '../../../dev/support/accounts';
import {createChat, getMessagePage, sendMessage} from '../../support/chat';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();
let staff, owner, threadId, params;

beforeEach(async () => {
  ({staff, owner, threadId, params} = await createChat(server));
});

function markRead(user, seq) {
  const route = user.businessId ? chatRoutes.markThreadRead : chatRoutes.markOfficeThreadRead;
  return user.call(route, {params, body: {seq}});
}

async function getUnreadCount(user) {
  const thread = await user.call(orderRoutes.getThread, {params});
  return thread.unreadCount;
}

function getStaffUnreadState() {
  return server.context.database.queryRow(
    `SELECT staff_unread_count AS unread_count, staff_urgent_since AS urgent_since
     FROM thread_chats WHERE thread_id = $1`,
    [threadId],
  );
}

test("a supplier's own messages are not unread", async () => {
  await sendMessage(owner, threadId, 'Cutting starts today');

  expect(await getUnreadCount(owner)).toBe(0);
});

test("head office's messages after the read mark are unread", async () => {
  const {seq} = await sendMessage(staff, threadId, 'First');
  await sendMessage(staff, threadId, 'Second');
  await sendMessage(owner, threadId, 'A reply');
  await sendMessage(staff, threadId, 'Third');

  await markRead(owner, seq);

  expect(await getUnreadCount(owner)).toBe(2);
});

test('each supplier user has their own read mark', async () => {
  const member = await createMember(server, owner, {seesAllOrders: true});
  const {seq} = await sendMessage(staff, threadId, 'For the whole team');

  await markRead(owner, seq);

  expect(await getUnreadCount(member)).toBe(1);
});

test('all staff share one read mark', async () => {
  const {seq} = await sendMessage(owner, threadId, 'For head office');

  await markRead(await createStaff(server), seq);

  expect(await getMessagePage(staff, threadId)).toMatchObject({readSeq: seq});
});

test("the sender sees the other side's read mark", async () => {
  const {seq} = await sendMessage(owner, threadId, 'Please confirm');

  await markRead(staff, seq);

  expect(await getMessagePage(owner, threadId)).toMatchObject({peerReadSeq: seq});
});

test('a read mark never moves back', async () => {
  const {seq} = await sendMessage(staff, threadId, 'Hello');
  await markRead(owner, seq);

  await markRead(owner, seq - 1);

  expect(await getMessagePage(owner, threadId)).toMatchObject({readSeq: seq});
});

test('a read mark past the last message leaves later messages unread', async () => {
  await markRead(owner, 1_000_000);

  await sendMessage(staff, threadId, 'Later');

  expect(await getUnreadCount(owner)).toBe(1);
});

test('a thread is urgent for staff until they read its urgent message', async () => {
  const {seq, createdAt} = await sendMessage(owner, threadId, 'The line is down', {urgent: true});
  await sendMessage(owner, threadId, 'Details follow');
  expect(await getStaffUnreadState()).toEqual({unreadCount: 2, urgentSince: createdAt});

  await markRead(staff, seq);

  expect(await getStaffUnreadState()).toEqual({unreadCount: 1, urgentSince: null});
});

test('the unread count of staff is exact when reading races posting', async () => {
  const {seq} = await sendMessage(owner, threadId, 'Read');

  await Promise.all([
    markRead(staff, seq),
    ...range(12).map(() => sendMessage(owner, threadId, 'Unread')),
  ]);

  expect(await getStaffUnreadState()).toMatchObject({unreadCount: 12});
});
