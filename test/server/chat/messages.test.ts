import {randomUUID} from 'node:crypto';
import {chatRoutes, sendMessageEvent} from '@seamlane/contract/chat';
import {fileRoutes} from '@seamlane/contract/files';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {range} from 'es-toolkit';
import {beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {createMember, createOwner} from '../../../dev/support/accounts';
import {createChat, getMessagePage, listUserMessages, sendMessage} from '../../support/chat';
import {offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';
import {uploadFile, uploadPhoto} from '../../support/uploads';

const server = setUpTestServer();
let staff, owner, orderId, threadId, params;

beforeEach(async () => {
  ({staff, owner, orderId, threadId, params} = await createChat(server));
});

const getBodies = messages => messages.map(message => message.body);

async function openSocket(user) {
  const connection = await connectSocket(server, user);
  onTestFinished(() => void connection.socket.close());
  return connection;
}

function sendRefusedMessage(user, overrides = {}, targetThreadId = threadId) {
  return user.callExpectingFailure(chatRoutes.sendMessage, {
    params: {threadId: targetThreadId},
    body: {clientId: randomUUID(), body: 'Hello', ...overrides},
  });
}

function cancelOrder() {
  return staff.call(orderRoutes.cancelOrder, {params: {orderId}, body: {reason: 'Style dropped'}});
}

async function sendNumberedMessages(count) {
  const messages = [];
  for (const number of range(count)) {
    messages.push(await sendMessage(staff, threadId, `Message ${number}`));
  }
  return messages;
}

describe('sending', () => {
  test('message.send is acknowledged with the message that head office receives', async () => {
    const [supplier, office] = await Promise.all([openSocket(owner), openSocket(staff)]);

    const {data: message} = await supplier.socket.emitWithAck(sendMessageEvent.name, {
      threadId,
      clientId: randomUUID(),
      body: '样衣已寄出',
    });

    expect(await office.waitForEvent('message.created')).toEqual({threadId, orderId, message});
  });

  test('simultaneous repeats of a client id store one message', async () => {
    const clientId = randomUUID();

    const messages = await Promise.all(
      range(8).map(() => sendMessage(owner, threadId, 'Once', {clientId})),
    );

    expect(new Set(messages.map(message => message.seq)).size).toBe(1);
    expect(getBodies(await listUserMessages(staff, threadId))).toEqual(['Once']);
  });

  test('concurrent senders and repeats leave no gap in seq', async () => {
    const sends = range(30).flatMap(number => {
      const clientId = randomUUID();
      const sender = number % 2 === 0 ? owner : staff;
      return range(2).map(() => sendMessage(sender, threadId, `Message ${number}`, {clientId}));
    });
    await Promise.all(sends);

    const {items, lastSeq} = await getMessagePage(owner, threadId);

    expect(items.map(message => message.seq)).toEqual(range(1, lastSeq + 1));
  });

  test("another sender's client id is refused", async () => {
    const {clientId} = await sendMessage(staff, threadId, 'From head office');

    expect(await sendRefusedMessage(owner, {clientId})).toMatchObject({
      code: 'idempotency_key_reused',
    });
  });

  test('a message without text or files is refused', async () => {
    const {fields} = await sendRefusedMessage(owner, {body: '  '});

    expect(fields).toMatchObject([{path: 'body', code: 'required'}]);
  });

  test('a cancelled order takes no new message', async () => {
    await cancelOrder();

    expect(await sendRefusedMessage(owner)).toMatchObject({code: 'thread_read_only'});
  });

  test('a retry of a stored message succeeds after the order was cancelled', async () => {
    const message = await sendMessage(owner, threadId, 'Just in time');
    await cancelOrder();

    const {clientId} = message;
    expect(await sendMessage(owner, threadId, 'Just in time', {clientId})).toEqual(message);
  });

  test('a supplier who lost the order takes no further part in its chat', async () => {
    const winner = await createOwner(server);
    const {threadIds} = await offerOrder(staff, [owner, winner]);
    await winner.call(offerRoutes.acceptOffer, {params: {threadId: threadIds[1]}});

    expect(await sendRefusedMessage(owner, {}, threadIds[0])).toMatchObject({
      code: 'thread_read_only',
    });
  });
});

describe('attachments', () => {
  test('several photos make one photo message, in the order given', async () => {
    const files = [await uploadPhoto(owner), await uploadPhoto(owner)];

    await sendMessage(owner, threadId, '', {fileIds: files.map(file => file.id)});

    expect(await listUserMessages(staff, threadId)).toMatchObject([
      {kind: 'photo', payload: {files}},
    ]);
  });

  test('a sent file can be downloaded by its thread only', async () => {
    const file = await uploadFile(staff, 'document', '纸样.dxf', 'pattern');
    await sendMessage(staff, threadId, '', {fileIds: [file.id]});
    const input = {params: {fileId: file.id, variant: 'original'}};
    const rival = await createOwner(server);

    expect(String(await owner.call(fileRoutes.downloadFile, input))).toBe('pattern');
    expect(await rival.send(fileRoutes.downloadFile, input)).toMatchObject({status: 404});
  });

  test("another user's upload cannot be attached", async () => {
    const file = await uploadPhoto(await createOwner(server));

    expect(await sendRefusedMessage(owner, {fileIds: [file.id]})).toMatchObject({
      code: 'file_unavailable',
    });
  });
});

describe('paging', () => {
  test('the default page is the newest messages, oldest first', async () => {
    await sendNumberedMessages(4);

    const {items} = await getMessagePage(owner, threadId, {limit: 2});

    expect(getBodies(items)).toEqual(['Message 2', 'Message 3']);
  });

  test('before returns the messages that precede a seq', async () => {
    const messages = await sendNumberedMessages(4);

    const {items} = await getMessagePage(owner, threadId, {before: messages[3].seq, limit: 2});

    expect(getBodies(items)).toEqual(['Message 1', 'Message 2']);
  });

  test('after returns the messages that follow a seq', async () => {
    const messages = await sendNumberedMessages(4);

    const {items} = await getMessagePage(owner, threadId, {after: messages[0].seq, limit: 2});

    expect(getBodies(items)).toEqual(['Message 1', 'Message 2']);
  });
});

describe('search', () => {
  const searchMessages = query => owner.call(chatRoutes.searchMessages, {params, query});

  test.each([
    ['part of a Chinese sentence', '面料', '大货面料周五到厂'],
    ['English in any case', 'LAB DIP', 'The lab dip is approved'],
    ['a LIKE wildcard literally', '%', '30% deposit'],
  ])('finds %s', async (_description, search, body) => {
    await sendMessage(staff, threadId, body);
    await sendMessage(staff, threadId, 'Something else');

    expect(getBodies((await searchMessages({search})).items)).toEqual([body]);
  });

  test('finds a file by its name', async () => {
    const file = await uploadFile(owner, 'document', '装箱单.xlsx', 'cartons');
    const {seq} = await sendMessage(owner, threadId, '', {fileIds: [file.id]});

    expect((await searchMessages({search: '装箱'})).items).toMatchObject([{seq}]);
  });

  test('pages from the newest match to the oldest', async () => {
    await sendNumberedMessages(3);

    const firstPage = await searchMessages({search: 'message', limit: 2});
    const lastPage = await searchMessages({search: 'message', cursor: firstPage.nextCursor});

    expect(getBodies([...firstPage.items, ...lastPage.items])).toEqual([
      'Message 2',
      'Message 1',
      'Message 0',
    ]);
  });
});

describe.each([
  ['another supplier', () => createOwner(server)],
  ['an unassigned member', () => createMember(server, owner)],
])('%s', (_description, createOutsider) => {
  test.each([
    ['listMessages', {}],
    ['searchMessages', {query: {search: 'price'}}],
    ['sendMessage', {body: {clientId: randomUUID(), body: 'Hello'}}],
    ['markThreadRead', {body: {seq: 1}}],
  ])('gets 404 from %s', async (routeName, input) => {
    const outsider = await createOutsider();

    expect(await outsider.send(chatRoutes[routeName], {params, ...input})).toMatchObject({
      status: 404,
    });
  });

  test('receives no event of the thread', async () => {
    const outsider = await openSocket(await createOutsider());

    await sendMessage(staff, threadId, 'Confidential');
    // An acknowledgement arrives after every event that was emitted before it.
    await outsider.socket.emitWithAck(sendMessageEvent.name, {});

    expect(outsider.events).toEqual([]);
  });
});
