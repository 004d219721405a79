import {randomUUID} from 'node:crypto';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {stepRoutes} from '@seamlane/contract/steps';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addHours} from 'date-fns';
import {OfferDetailScreen} from '../../src/screens/orders/offerDetail.screen';
import {OrderDetailScreen} from '../../src/screens/orders/orderDetail.screen';
import {OrdersScreen} from '../../src/screens/orders/orders.screen';
import {api} from '../../src/services/api';
import {useCacheInvalidation} from '../../src/sync/useCacheInvalidation';
import {createFakeServices} from '../support/fakeServices';
import {buildSession, renderScreen} from '../support/renderScreen';

function buildThread(overrides = {}) {
  return {
    threadId: randomUUID(),
    orderId: randomUUID(),
    reference: 'SL-1001',
    title: 'Crew tee',
    kind: 'custom',
    category: 't_shirts',
    workMode: 'custom',
    brief: '',
    quantity: 1200,
    unit: 'pcs',
    breakdown: [],
    dueDate: '2030-03-15',
    targetPrice: '4.20',
    currency: 'USD',
    priceBasis: 1,
    pictureFileId: null,
    picture: null,
    offerState: 'open',
    orderStatus: 'offered',
    sentAt: new Date().toISOString(),
    deadline: addHours(Date.now(), 2).toISOString(),
    pausedAt: null,
    pausedTotalSeconds: 0,
    unreadCount: 0,
    exchange: [],
    agreedPrice: null,
    progress: null,
    cancelReason: null,
    declineReason: null,
    releaseReason: null,
    ...overrides,
  };
}

async function renderWithOffer(component, session = buildSession()) {
  const services = createFakeServices();
  const thread = buildThread();
  services.apiClient.respondWith(orderRoutes.getThread, thread);
  services.apiClient.respondWith(orderRoutes.listThreads, {items: [thread], nextCursor: null});
  const {store} = await renderScreen(component, services, {
    params: {threadId: thread.threadId},
    session,
  });
  const refetchQueries = () =>
    act(async () => store.dispatch(api.util.invalidateTags(['Orders', 'Order'])));
  return {apiClient: services.apiClient, refetchQueries};
}

const findAcceptButton = () => screen.findByRole('button', {name: 'Accept'});
const queryAcceptButton = () => screen.queryByRole('button', {name: 'Accept'});

test('a card counts down', async () => {
  await renderWithOffer(OrdersScreen);
  await screen.findByText('2:00:00 left');

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.getByText('1:59:55 left')).toBeOnTheScreen();
});

test('the list stays visible during a slow refetch', async () => {
  const {apiClient, refetchQueries} = await renderWithOffer(OrdersScreen);
  await screen.findByText('Crew tee');
  apiClient.delayResponses(orderRoutes.listThreads);

  await refetchQueries();

  expect(apiClient.listInputs(orderRoutes.listThreads)).toHaveLength(2);
  expect(screen.getByText('Crew tee')).toBeOnTheScreen();
});

test("opening an order's chat also fetches its steps for offline use", async () => {
  const {apiClient} = await renderWithOffer(OrderDetailScreen);

  await waitFor(() => expect(apiClient.listInputs(stepRoutes.getTimeline)).toHaveLength(1));
});

async function renderWithCounts(counts) {
  const services = createFakeServices();
  services.apiClient.respondWith(orderRoutes.countThreads, counts);
  const {store} = await renderScreen(OrdersScreen, services);
  await screen.findByText(String(counts.active));
  return {apiClient: services.apiClient, store};
}

test.each([
  ['Offered', 1],
  ['Active', 0],
])('Orders opens on %s with %i offers and 2 active orders', async (section, offered) => {
  await renderWithCounts({offered, active: 2, closed: 0});

  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent(section, {exact: false});
});

test('a new offer does not switch the open section', async () => {
  const {apiClient, store} = await renderWithCounts({offered: 0, active: 2, closed: 0});
  apiClient.respondWith(orderRoutes.countThreads, {offered: 1, active: 2, closed: 0});

  await act(async () => store.dispatch(api.util.invalidateTags(['Orders'])));

  await screen.findByText('1');
  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent(/Active/);
});

test('a business under review sees an empty state', async () => {
  await renderWithOffer(OrdersScreen, buildSession('owner', 'pending_review'));

  expect(await screen.findByText(/once your business is approved/)).toBeOnTheScreen();
});

test('a member sees no Accept', async () => {
  await renderWithOffer(OfferDetailScreen, buildSession('member'));

  await screen.findByText('Only the owner can respond to this offer.');

  expect(queryAcceptButton()).toBeNull();
});

test('a slow Accept disables the other responses', async () => {
  const {apiClient} = await renderWithOffer(OfferDetailScreen);
  apiClient.delayResponses(offerRoutes.acceptOffer);

  fireEvent.press(await findAcceptButton());

  expect(await screen.findByRole('button', {name: 'Decline', disabled: true})).toBeOnTheScreen();
});

test('a 409 shows that the order was taken, even when the refetch is slow', async () => {
  const {apiClient} = await renderWithOffer(OfferDetailScreen);
  const acceptButton = await findAcceptButton();
  apiClient.failWith(offerRoutes.acceptOffer, 'offer_taken');
  apiClient.delayResponses(orderRoutes.getThread);

  fireEvent.press(acceptButton);

  expect(await screen.findByText('Taken by another supplier')).toBeOnTheScreen();
});

test('a 403 hides the responses', async () => {
  const {apiClient} = await renderWithOffer(OfferDetailScreen);
  apiClient.failWith(offerRoutes.acceptOffer, 'forbidden');

  fireEvent.press(await findAcceptButton());

  await screen.findByText('Only the owner can respond to this offer.');
  expect(queryAcceptButton()).toBeNull();
});

test('an unreachable server disables Accept with a notice', async () => {
  const {apiClient, refetchQueries} = await renderWithOffer(OfferDetailScreen);
  await findAcceptButton();
  apiClient.failWith(orderRoutes.getThread, 'server_unreachable');

  await refetchQueries();

  await screen.findByText(/This needs a connection/);
  expect(queryAcceptButton()).toBeDisabled();
});

test('an order link without a known tab opens the chat', async () => {
  await renderWithOffer(OrderDetailScreen);

  expect(await screen.findByRole('tab', {name: 'Chat'})).toBeSelected();
});

test('an order that the server refuses has no composer', async () => {
  const {apiClient, refetchQueries} = await renderWithOffer(OrderDetailScreen);
  await screen.findByText('SL-1001');
  apiClient.failWith(orderRoutes.getThread, 'not_found');

  await refetchQueries();

  await waitFor(() => expect(screen.queryByRole('button', {name: 'Send'})).toBeNull());
});

describe('a list of two pages', () => {
  const firstThread = buildThread();
  const secondThread = buildThread({title: 'Zip hoodie'});
  let services;

  const countListRequests = () => services.apiClient.listInputs(orderRoutes.listThreads).length;

  function LiveOrdersScreen() {
    useCacheInvalidation();
    return <OrdersScreen />;
  }

  function respondWithPages(unreadCount) {
    services.apiClient.respondWith(orderRoutes.listThreads, ({query}) =>
      query.cursor
        ? {items: [{...secondThread, unreadCount}], nextCursor: null}
        : {items: [firstThread], nextCursor: 'second'},
    );
  }

  function emitEvent(name, threadId) {
    return act(async () => {
      services.socket.emitEvent(name, {threadId});
      await jest.advanceTimersByTimeAsync(1000);
    });
  }

  beforeEach(async () => {
    services = createFakeServices();
    respondWithPages(0);
    await renderScreen(LiveOrdersScreen, services);
    fireEvent(await screen.findByText('Crew tee'), 'endReached');
    await screen.findByText('Zip hoodie');
  });

  test('is not refetched for a message on an order that it does not hold', async () => {
    await emitEvent('message.created', randomUUID());

    expect(countListRequests()).toBe(2);
  });

  test('shows a message on an order of its second page as unread', async () => {
    respondWithPages(1);

    await emitEvent('message.created', secondThread.threadId);

    expect(await screen.findByRole('img', {name: /unread/i})).toBeOnTheScreen();
  });

  test('still follows messages after a refetch has failed', async () => {
    services.apiClient.failWith(orderRoutes.listThreads, 'server_unreachable');
    await emitEvent('offer.updated', randomUUID());
    respondWithPages(1);

    await emitEvent('message.created', secondThread.threadId);

    expect(await screen.findByRole('img', {name: /unread/i})).toBeOnTheScreen();
  });
});
