import {randomUUID} from 'node:crypto';
import {chatRoutes} from '@seamlane/contract/chat';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {quoteRoutes} from '@seamlane/contract/quotes';
import {stepRoutes} from '@seamlane/contract/steps';
import {stockRoutes} from '@seamlane/contract/stock';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {range} from 'es-toolkit';
import {beforeAll, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {buildQuoteInput} from '../../support/chat';
import {createAcceptedThread} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough, SHIPMENT} from '../../support/steps';
import {
  buildAcceptance,
  buildHoldInput,
  createStockItem,
  getStockItem,
  sendAnswer,
} from '../../support/stock';

const ORDER_COUNT = 6;
const HELD_QTY = 10;

const server = setUpTestServer();
let staff;
let owner;
let items;
let responses;

/** Creates an order that is ready to ship, with a hold on every item. */
async function createHeldOrder() {
  const order = await createAcceptedThread(staff, owner);
  for (const item of items) {
    const input = buildHoldInput(item, order.orderId, HELD_QTY);
    const hold = await staff.call(stockRequestRoutes.requestStockHold, input);
    await sendAnswer(owner, hold, buildAcceptance());
  }
  await completeStepsThrough(owner, order.threadId, 'qc');
  return order;
}

/** Sends calls that lock the order, its chat and its stock. `firstIndex` selects the one that starts first. */
function sendCompetingCalls({orderId, threadId}, firstIndex) {
  const params = {orderId, threadId};
  const buildMessage = () => ({clientId: randomUUID(), body: 'Any news?'});
  const calls = [
    () => owner.send(stepRoutes.shipOrder, {params, body: SHIPMENT}),
    () => staff.send(chatRoutes.sendOfficeMessage, {params, body: buildMessage()}),
    () => staff.send(orderRoutes.cancelOrder, {params, body: {reason: 'Style dropped'}}),
    () => owner.send(quoteRoutes.sendQuote, {params, body: buildQuoteInput()}),
    () => staff.send(offerRoutes.releaseWinner, {params, body: {reason: 'Too slow'}}),
    () => owner.send(stockRoutes.confirmStockItems, {body: {itemIds: items.map(item => item.id)}}),
    () => owner.send(chatRoutes.sendMessage, {params, body: buildMessage()}),
    () => owner.send(chatRoutes.markThreadRead, {params, body: {seq: 100}}),
    () => owner.send(notificationRoutes.readNotifications, {body: {}}),
  ];
  return [...calls.slice(firstIndex), ...calls.slice(0, firstIndex)].map(sendCall => sendCall());
}

beforeAll(async () => {
  [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  items = await Promise.all([createStockItem(owner), createStockItem(owner)]);
  const orders = await Promise.all(range(ORDER_COUNT).map(createHeldOrder));
  responses = await Promise.all(orders.flatMap(sendCompetingCalls));
});

test('shipping, cancelling and releasing orders that share stock never deadlock', () => {
  const unexpected = responses.filter(({status}) => ![200, 204, 409].includes(status));

  expect(unexpected).toEqual([]);
});

test('only the orders that shipped lower the shared stock', async () => {
  const {items: shippedOrders} = await staff.call(orderRoutes.listOfficeOrders, {
    query: {status: 'shipped'},
  });

  expect(await getStockItem(owner, items[0])).toMatchObject({
    held: 0,
    onHand: 100 - HELD_QTY * shippedOrders.length,
  });
});
