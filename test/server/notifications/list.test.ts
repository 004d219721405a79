import {notificationRoutes} from '@seamlane/contract/notifications';
import {expect, test} from 'vitest';
import {createMember} from '../../../dev/support/accounts';
import {notifyBusiness} from '../../../server/src/notifications/notifyService';
import {offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {disableToggle, setUpThread} from './setup';

const server = setUpTestServer();

async function countUnread(user) {
  return (await user.call(notificationRoutes.getUnreadNotifications)).unreadCount;
}

async function listUnread(user) {
  const {items} = await user.call(notificationRoutes.listNotifications);
  return items.filter(item => !item.isRead);
}

test('a new offer is listed with its order and the path of its screen', async () => {
  const {staff, owner} = await setUpThread(server);

  const {threadIds, reference} = await offerOrder(staff, [owner]);

  expect(await listUnread(owner)).toMatchObject([
    {path: `/offers/${threadIds[0]}`, values: {reference}},
  ]);
});

test("a thread's messages make one notification with the latest text", async () => {
  const {owner, sendMessage} = await setUpThread(server);

  await sendMessage('First');
  await sendMessage('Second');

  expect(await listUnread(owner)).toMatchObject([{values: {preview: 'Second'}}]);
});

test('an unread urgent message is not replaced by a later message', async () => {
  const {owner, sendMessage} = await setUpThread(server);

  await sendMessage('Stop cutting', {urgent: true});
  await sendMessage('Thanks');

  expect(await countUnread(owner)).toBe(2);
});

test('a long preview is truncated between characters', async () => {
  const {owner, sendMessage} = await setUpThread(server);

  await sendMessage(`a${'👕'.repeat(200)}`);

  expect(await listUnread(owner)).toMatchObject([{values: {preview: `a${'👕'.repeat(119)}…`}}]);
});

test("reading the chat reads only the reader's notification", async () => {
  const {owner, sendMessage, readThrough} = await setUpThread(server);
  const member = await createMember(server, owner, {seesAllOrders: true});

  await readThrough(await sendMessage('Hello'));

  expect([await countUnread(owner), await countUnread(member)]).toEqual([0, 1]);
});

test('reading one path leaves the others unread', async () => {
  const {staff, owner, sendMessage} = await setUpThread(server);
  const {threadIds} = await offerOrder(staff, [owner]);
  await sendMessage('Hello');

  await owner.call(notificationRoutes.readNotifications, {body: {path: `/offers/${threadIds[0]}`}});

  expect(await listUnread(owner)).toMatchObject([{code: 'message_received'}]);
});

test('a member who loses a thread no longer sees its notifications', async () => {
  const {owner, sendMessage} = await setUpThread(server);
  const member = await createMember(server, owner, {seesAllOrders: true});
  await sendMessage('Hello');

  await server.context.database.execute(
    'UPDATE members SET sees_all_orders = false WHERE id = $1',
    [member.memberId],
  );

  expect(await listUnread(member)).toEqual([]);
  expect(await countUnread(member)).toBe(0);
});

test('a business notification reaches only the members with its permission', async () => {
  const {owner} = await setUpThread(server);
  const member = await createMember(server, owner);

  await notifyBusiness(server.context, owner.businessId, {
    code: 'steps_replanned',
    path: '/profile',
    permission: 'profile.edit',
  });

  expect([await countUnread(owner), await countUnread(member)]).toEqual([1, 0]);
});

test('a topic that is switched off records nothing', async () => {
  const {owner, sendMessage} = await setUpThread(server);
  await disableToggle(owner, 'messages');

  await sendMessage('Hello');

  expect(await countUnread(owner)).toBe(0);
});

test('concurrent changes to two toggles are both saved', async () => {
  const {owner} = await setUpThread(server);

  await Promise.all([disableToggle(owner, 'stock'), disableToggle(owner, 'mail')]);

  const settings = await owner.call(notificationRoutes.getNotificationSettings);
  expect(settings).toMatchObject({stock: false, mail: false, push: true});
});

test('pages list every notification once', async () => {
  const {staff, owner} = await setUpThread(server);
  await offerOrder(staff, [owner]);
  await offerOrder(staff, [owner]);
  const listPage = query => owner.call(notificationRoutes.listNotifications, {query});

  const firstPage = await listPage({limit: 2});
  const secondPage = await listPage({cursor: firstPage.nextCursor});

  expect([...firstPage.items, ...secondPage.items]).toEqual((await listPage({})).items);
});

test('notifications are deleted after 90 days', async () => {
  const {owner} = await setUpThread(server);
  server.clock.advance({days: 91});

  await server.runJob('delete_old_notifications');

  server.clock.reset();
  expect((await owner.call(notificationRoutes.listNotifications)).items).toEqual([]);
});
