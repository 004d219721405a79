import {randomUUID} from 'node:crypto';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {afterEach, expect, test, vi} from 'vitest';
import {createOwner} from '../../../dev/support/accounts';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';
import {disableToggle, setUpThread} from './setup';

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

async function setUpDevice(ownerOptions = {}) {
  const thread = await setUpThread(server, ownerOptions);
  const pushToken = randomUUID();
  await thread.owner.call(notificationRoutes.registerDevice, {body: {pushToken}});
  const sendSpy = vi.spyOn(server.context.pushSender, 'send');
  const listPushedTokens = () =>
    sendSpy.mock.calls.flatMap(([, pushes]) => pushes.flatMap(push => push.pushTokens));
  return {...thread, pushToken, listPushedTokens};
}

test("a push arrives on the socket in the user's language", async () => {
  const {owner, threadId, reference, sendMessage} = await setUpDevice({language: 'zh'});
  const {waitForEvent} = await connectSocket(server, owner);

  await sendMessage('请停止裁剪', {urgent: true});

  expect(await waitForEvent('push.received')).toEqual({
    title: `${reference} · Organic cotton crew tee`,
    body: 'Test Merchandiser 发来加急消息。请停止裁剪',
    path: `/orders/${threadId}/chat`,
  });
});

test('the push sender receives the registered token', async () => {
  const {pushToken, sendMessage, listPushedTokens} = await setUpDevice();

  await sendMessage('Hello');

  expect(listPushedTokens()).toEqual([pushToken]);
});

test('signing out unregisters the device', async () => {
  const {owner, sendMessage, listPushedTokens} = await setUpDevice();
  await owner.call(sessionRoutes.signOut);

  await sendMessage('Hello');

  expect(listPushedTokens()).toEqual([]);
});

test("a device that another user registers stops receiving the first user's pushes", async () => {
  const {pushToken, sendMessage, listPushedTokens} = await setUpDevice();
  const nextUser = await createOwner(server);
  await nextUser.call(notificationRoutes.registerDevice, {body: {pushToken}});

  await sendMessage('Hello');

  expect(listPushedTokens()).toEqual([]);
});

test('nothing is pushed while push is switched off', async () => {
  const {owner, sendMessage, listPushedTokens} = await setUpDevice();
  await disableToggle(owner, 'push');

  await sendMessage('Hello');

  expect(listPushedTokens()).toEqual([]);
});
