import fc from 'fast-check';
import {afterEach, beforeEach, expect, test} from 'vitest';
import {createMember} from '../../../dev/support/accounts';
import {sessionExpired, signedOut} from '../../../src/features/authSlice';
import {createChat, listUserMessages} from '../../support/chat';
import {createAcceptedThread} from '../../support/orders';
import {createOutboxDevice} from '../../support/outboxDevice';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();
let staff, owner, threadId, device;

beforeEach(async () => {
  ({staff, owner, threadId} = await createChat(server));
  device = createOutboxDevice(server);
  await device.signIn(owner);
});

afterEach(() => device.stop());

async function listStoredMessages(storedThreadId = threadId) {
  const messages = await listUserMessages(staff, storedThreadId);
  return messages.map(({body, payload}) => ({
    body,
    fileNames: payload?.files.map(file => file.name) ?? [],
  }));
}

async function queueUndeliveredMessage(body, fileNames = []) {
  device.faults.push(...Array(100).fill('drop'));
  await device.queueMessage(threadId, body, fileNames);
}

function endSession(action) {
  device.dispatch(action);
  device.faults.length = 0;
}

test('drops, lost acknowledgements and restarts store every message once, in the order sent', async () => {
  const faultsArbitrary = fc.array(fc.constantFrom('none', 'drop', 'loseAcknowledgement'), {
    minLength: 6,
    maxLength: 20,
  });
  const actionsArbitrary = fc.array(
    fc.constantFrom('sendText', 'sendFiles', 'restart', 'reconnect'),
    {minLength: 6, maxLength: 14},
  );

  await fc.assert(
    fc.asyncProperty(faultsArbitrary, actionsArbitrary, async (faults, actions) => {
      const thread = await createAcceptedThread(staff, owner);
      const expectedMessages = [];
      device.faults.splice(0, Infinity, ...faults);

      for (const [index, action] of actions.entries()) {
        if (action === 'restart' || action === 'reconnect') {
          await device[action]();
        } else {
          const body = `Message ${index}`;
          const fileNames = action === 'sendFiles' ? [`${index}a.dxf`, `${index}b.dxf`] : [];
          await device.queueMessage(thread.threadId, body, fileNames);
          expectedMessages.push({body, fileNames});
        }
      }
      await device.drainOutbox();

      expect(await listStoredMessages(thread.threadId)).toEqual(expectedMessages);
      expect(device.listQueuedMessages()).toEqual([]);
    }),
    {seed: 20270108, numRuns: 30},
  );
});

test('a 401 keeps the queue until the same user signs in again', async () => {
  await queueUndeliveredMessage('Kept');
  endSession(sessionExpired());

  await device.signIn(owner);
  await device.drainOutbox();

  expect(await listStoredMessages()).toMatchObject([{body: 'Kept'}]);
});

test('the queue is never sent as the next user', async () => {
  await queueUndeliveredMessage('From the owner');
  endSession(sessionExpired());

  await device.signIn(await createMember(server, owner, {seesAllOrders: true}));
  await device.queueMessage(threadId, 'From the member');
  await device.drainOutbox();

  expect(await listStoredMessages()).toMatchObject([{body: 'From the member'}]);
});

test('signing out deletes the queue and its files', async () => {
  await queueUndeliveredMessage('Unsent', ['pattern.dxf']);

  endSession(signedOut({userId: owner.userId}));

  expect(device.listQueuedMessages()).toEqual([]);
  await expect.poll(() => device.savedFiles.size).toBe(0);
});

test('a delivered message leaves no file on the device', async () => {
  await device.queueMessage(threadId, '', ['pattern.dxf']);

  await device.drainOutbox();

  await expect.poll(() => device.savedFiles.size).toBe(0);
});

test('a refused message does not hold up the next one', async () => {
  await device.queueMessage(threadId, 'Unstorable \0 text');
  await device.queueMessage(threadId, 'Valid text');

  await device.drainOutbox();

  expect(await listStoredMessages()).toMatchObject([{body: 'Valid text'}]);
  expect(device.listQueuedMessages()).toMatchObject([{failure: {status: 422}}]);
});
