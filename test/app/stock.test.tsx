import {randomUUID} from 'node:crypto';
import {stockRoutes} from '@seamlane/contract/stock';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {EditStockItemScreen} from '../../src/screens/stock/editStockItem.screen';
import {StockScreen} from '../../src/screens/stock/stock.screen';
import {StockItemScreen} from '../../src/screens/stock/stockItem.screen';
import {StockRequestsScreen} from '../../src/screens/stockRequests/stockRequests.screen';
import {createFakeServices} from '../support/fakeServices';
import {buildSession, renderScreen} from '../support/renderScreen';

const SMALL = {id: randomUUID(), colour: 'Navy', size: 'S', qty: 50, held: 0};
const MEDIUM = {id: randomUUID(), colour: 'Navy', size: 'M', qty: 60, held: 0};

const ITEM = {
  id: randomUUID(),
  businessId: randomUUID(),
  businessName: 'Test Factory',
  styleNumber: 'HL-110',
  name: 'Crew tee',
  category: null,
  unit: 'pcs',
  photos: [],
  currency: 'USD',
  priceBasis: 1,
  priceTiers: [],
  colours: ['Navy'],
  sizes: ['S', 'M'],
  onHand: 110,
  held: 0,
  available: 110,
  shortfall: 0,
  lastConfirmedAt: null,
  isStale: true,
  isArchived: false,
  hasOpenRequest: false,
  variants: [SMALL, MEDIUM],
};

const CHECK = {
  id: randomUUID(),
  kind: 'check',
  state: 'open',
  businessId: ITEM.businessId,
  businessName: ITEM.businessName,
  timeZone: 'Asia/Shanghai',
  item: {...ITEM, photo: null},
  order: null,
  note: '',
  lines: ITEM.variants.map(variant => ({
    ...variant,
    variantId: variant.id,
    requestedQty: null,
    countedQty: null,
  })),
  createdAt: new Date().toISOString(),
  answeredAt: null,
  answeredVia: null,
  holdUntil: null,
  holdEndReason: null,
  linkExpiresAt: null,
};

const LINK = {url: 'https://seamlane.example/confirm/token', expiresAt: new Date().toISOString()};
const params = {itemId: ITEM.id};
let services;

beforeEach(() => {
  services = createFakeServices();
  services.apiClient.respondWith(stockRoutes.getStockItem, ITEM);
  services.apiClient.respondWith(stockRoutes.listStockItems, {items: [ITEM], nextCursor: null});
  services.apiClient.respondWith(stockRequestRoutes.listStockRequests, {
    items: [CHECK],
    nextCursor: null,
  });
  services.apiClient.respondWith(stockRequestRoutes.createWarehouseLink, LINK);
});

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', {name}));
}

async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

test('a slow list shows its loading state', async () => {
  services.apiClient.delayResponses(stockRoutes.listStockItems);

  await renderScreen(StockScreen, services);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a member can confirm an item but not recount or edit it', async () => {
  await renderScreen(StockItemScreen, services, {params, session: buildSession('member')});

  expect(await screen.findByRole('button', {name: 'Confirm as same'})).toBeEnabled();
  expect(screen.queryByRole('button', {name: /Recount|Edit item/})).toBeNull();
});

test('the editor shows the newer count after a conflict and keeps the other edits', async () => {
  services.apiClient.failWith(stockRoutes.updateStockItem, 'variant_recounted', {
    values: {variant: 'Navy / S', qty: 20},
  });
  await renderScreen(EditStockItemScreen, services, {params});
  await typeText('Navy / S', '80');
  await typeText('Navy / M', '65');
  services.apiClient.respondWith(stockRoutes.getStockItem, {
    ...ITEM,
    variants: [{...SMALL, qty: 20}, MEDIUM],
  });

  await pressButton('Save');
  await screen.findByText(/recounted to 20/);
  await pressButton('Save');

  expect(screen.getByLabelText('Navy / S')).toHaveDisplayValue('20');
  expect(services.apiClient.listInputs(stockRoutes.updateStockItem)[1].body.variantChanges).toEqual(
    [{colour: 'Navy', size: 'M', previousQty: 60, qty: 65}],
  );
});

test('answers are disabled offline, with a notice', async () => {
  await renderScreen(StockRequestsScreen, services);
  await screen.findByText('HL-110');

  await act(async () => services.setHasNetwork(false));

  expect(
    screen.getAllByRole('button', {name: /^(Same|Changed|Out|Share link)$/, disabled: true}),
  ).toHaveLength(4);
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('a Changed answer sends only the edited quantities', async () => {
  services.apiClient.respondWith(stockRequestRoutes.answerStockRequest, CHECK);
  await renderScreen(StockRequestsScreen, services);
  await pressButton('Changed');
  await typeText('Navy / M', '1,200');

  await pressButton('Send answer');

  const [{body}] = services.apiClient.listInputs(stockRequestRoutes.answerStockRequest);
  expect(body).toEqual({answer: 'changed', counts: [{variantId: MEDIUM.id, qty: 1200}]});
});

test('an answer that lost to the warehouse says so and keeps what was typed', async () => {
  services.apiClient.failWith(stockRequestRoutes.answerStockRequest, 'stock_request_answered');
  await renderScreen(StockRequestsScreen, services);
  await pressButton('Changed');
  await typeText('Navy / M', '7');

  await pressButton('Send answer');

  expect(await screen.findByText('Already answered')).toBeOnTheScreen();
  expect(screen.getByLabelText('Navy / M')).toHaveDisplayValue('7');
});

test('Share hands the link to the share sheet', async () => {
  await renderScreen(StockRequestsScreen, services);
  await pressButton('Share link');

  await pressButton('Share');

  expect(services.share.shareText).toHaveBeenCalledWith(expect.stringContaining(LINK.url));
});

test('Share link asks before it revokes an earlier link', async () => {
  services.apiClient.respondWith(stockRequestRoutes.listStockRequests, {
    items: [{...CHECK, linkExpiresAt: LINK.expiresAt}],
    nextCursor: null,
  });
  await renderScreen(StockRequestsScreen, services);

  await pressButton('Share link');

  expect(screen.getByText(/will stop working/)).toBeOnTheScreen();
  expect(services.apiClient.listInputs(stockRequestRoutes.createWarehouseLink)).toEqual([]);
});
