import {randomUUID} from 'node:crypto';
import {chatRoutes} from '@seamlane/contract/chat';
import {quoteRoutes} from '@seamlane/contract/quotes';
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {ChatPanel} from '../../src/screens/chat/ChatPanel';
import {useChatSync} from '../../src/sync/useChatSync';
import {createFakeServices} from '../support/fakeServices';
import {buildSession, renderScreen} from '../support/renderScreen';

const threadId = randomUUID();
const PRICING = {
  isWritable: true,
  quantity: 1200,
  unit: 'pcs',
  target: {unitPrice: '4.50', currency: 'USD', priceBasis: 1},
  agreedPrice: null,
  quotes: [],
  priceRequests: [],
};
let services;

function buildMessage(seq, body, overrides = {}) {
  return {
    seq,
    body,
    clientId: null,
    senderKind: 'hq',
    senderId: randomUUID(),
    senderName: 'Alex Morgan',
    kind: 'text',
    urgent: false,
    payload: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

const buildPage = items => ({items, lastSeq: items.at(-1).seq, readSeq: 0, peerReadSeq: 0});
const pressButton = async name => fireEventAsync.press(await screen.findByRole('button', {name}));
const typeInto = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

function ChatScreen() {
  useChatSync();
  return <ChatPanel threadId={threadId} />;
}

async function sendRefusedMessage() {
  services.socket.acknowledgeWith(() => ({error: {status: 409, code: 'thread_read_only'}}));
  await renderScreen(ChatScreen, services);
  await typeInto('Message', 'Cutting today');
  await pressButton('Send');
  await screen.findByText(/^Failed/);
}

beforeEach(() => {
  services = createFakeServices();
  services.socket.open();
  services.apiClient.respondWith(chatRoutes.listMessages, buildPage([buildMessage(1, 'Welcome')]));
  services.apiClient.respondWith(chatRoutes.markThreadRead);
  services.apiClient.respondWith(quoteRoutes.getPricing, PRICING);
});

test('a slow chat shows a skeleton until its messages arrive', async () => {
  const releaseResponses = services.apiClient.delayResponses(chatRoutes.listMessages);
  await renderScreen(ChatScreen, services);
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();

  releaseResponses();

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});

test('a chat that cannot load still queues a message', async () => {
  services.apiClient.failWith(chatRoutes.listMessages, 'server_unreachable');
  await renderScreen(ChatScreen, services);

  await typeInto('Message', 'Cutting today');
  await pressButton('Send');

  expect(await screen.findByText('Sending')).toBeOnTheScreen();
});

test('a 401 returns to Sign in', async () => {
  services.apiClient.failWith(chatRoutes.listMessages, 'unauthenticated');

  await renderScreen(ChatScreen, services);

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('an event after a gap fetches the messages in between', async () => {
  await renderScreen(ChatScreen, services);
  await screen.findByText('Welcome');
  services.apiClient.respondWith(chatRoutes.listMessages, ({query}) =>
    buildPage([buildMessage(query.after + 1, 'Missed')]),
  );

  await act(async () =>
    services.socket.emitEvent('message.created', {threadId, message: buildMessage(3, 'Latest')}),
  );

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('a bubble stays mounted when its queued message is stored', async () => {
  let acknowledgeMessage;
  services.socket.acknowledgeWith(
    ({clientId, body}) =>
      new Promise(resolve => {
        const data = buildMessage(2, body, {clientId, senderKind: 'supplier'});
        acknowledgeMessage = () => resolve({data});
      }),
  );
  await renderScreen(ChatScreen, services);
  await typeInto('Message', 'Cutting today');
  await pressButton('Send');
  const queuedText = await screen.findByText('Cutting today');

  await act(async () => acknowledgeMessage());

  await screen.findByText('Sent');
  expect(queuedText).toBeOnTheScreen();
});

test('a message that arrives twice changes the cache once', async () => {
  const {store} = await renderScreen(ChatScreen, services);
  await screen.findByText('Welcome');
  const event = {threadId, message: buildMessage(2, 'Latest')};
  await act(async () => services.socket.emitEvent('message.created', event));
  const {queries} = store.getState().api;

  await act(async () => services.socket.emitEvent('message.created', event));

  expect(store.getState().api.queries).toBe(queries);
});

test('a refused message is sent again by Retry', async () => {
  await sendRefusedMessage();
  services.socket.acknowledgeWith(({body, clientId}) => ({
    data: buildMessage(2, body, {clientId, senderKind: 'supplier'}),
  }));

  await pressButton('Retry');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('a refused message is discarded after confirmation', async () => {
  await sendRefusedMessage();

  await pressButton('Discard');
  await fireEventAsync.press(screen.getAllByRole('button', {name: 'Discard'}).at(-1));

  expect(screen.queryByText('Cutting today')).toBeNull();
});

test('an unsent draft survives a restart', async () => {
  await renderScreen(ChatScreen, services);
  await typeInto('Message', 'Half a thought');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await screen.unmountAsync();

  await renderScreen(ChatScreen, services);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test("a message's text can be copied", async () => {
  await renderScreen(ChatScreen, services);

  await pressButton('Welcome');
  await pressButton('Copy text');

  expect(services.share.copyText).toHaveBeenCalledWith('Welcome');
});

test('a member is not offered a quote', async () => {
  await renderScreen(ChatScreen, services, {session: buildSession('member')});
  await screen.findByText('Welcome');

  expect(screen.queryByRole('button', {name: 'New quote'})).toBeNull();
});

test('a quote that is sent again after a failure keeps its client id', async () => {
  services.apiClient.failWith(quoteRoutes.sendQuote, 'internal_error');
  await renderScreen(ChatScreen, services);
  await pressButton('New quote');
  await typeInto('Unit price', '4,20');
  await typeInto('Lead time', '30');
  await pressButton('Send quote');
  await screen.findByText('Something went wrong on our side. Try again.');

  await pressButton('Send quote');

  const [firstInput, secondInput] = services.apiClient.listInputs(quoteRoutes.sendQuote);
  expect(secondInput).toEqual(firstInput);
});
