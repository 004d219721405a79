import {notificationRoutes} from '@seamlane/contract/notifications';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {stepRoutes} from '@seamlane/contract/steps';
import {stockRoutes} from '@seamlane/contract/stock';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {countBy, range} from 'es-toolkit';
import {beforeEach, describe, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {createAcceptedThread, offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough} from '../../support/steps';
import {
  buildAcceptance,
  buildHoldInput,
  createActiveHold,
  createStockItem,
  getStockItem,
  listHistory,
  recountFirstVariant,
  requestHold,
  sendAnswer,
} from '../../support/stock';

const server = setUpTestServer();
let owner;
let staff;
let item;

beforeEach(async () => {
  [owner, staff] = await Promise.all([createOwner(server), createStaff(server)]);
  item = await createStockItem(owner);
});

function cancelOrder(hold) {
  return staff.call(orderRoutes.cancelOrder, {
    params: {orderId: hold.order.id},
    body: {reason: 'The buyer withdrew.'},
  });
}

function undoShipping({threadId}) {
  return owner.call(stepRoutes.undoStep, {
    params: {threadId, stepKind: 'shipping'},
    body: {reason: 'Marked by mistake.'},
  });
}

async function listShortfallNotifications() {
  const {items} = await owner.call(notificationRoutes.listNotifications, {query: {}});
  return items.filter(notification => notification.code === 'stock_shortfall');
}

describe('asking for a hold', () => {
  test('needs a confirmed order', async () => {
    const {orderId} = await offerOrder(staff, [owner]);

    const error = await staff.callExpectingFailure(
      stockRequestRoutes.requestStockHold,
      buildHoldInput(item, orderId, 5),
    );

    expect(error.code).toBe('hold_order_not_confirmed');
  });

  test("is allowed for another supplier's order", async () => {
    const hold = await requestHold(staff, await createOwner(server), item, 5);

    expect(hold).toMatchObject({state: 'open', businessId: owner.businessId});
  });

  test('is refused for an order that the stockholder lost', async () => {
    const winner = await createOwner(server);
    const {orderId, threadIds} = await offerOrder(staff, [winner, owner]);
    await winner.call(offerRoutes.acceptOffer, {params: {threadId: threadIds[0]}});

    const error = await staff.callExpectingFailure(
      stockRequestRoutes.requestStockHold,
      buildHoldInput(item, orderId, 5),
    );

    expect(error.code).toBe('hold_for_rival_order');
  });

  test('is refused beyond what is available', async () => {
    const {orderId} = await createAcceptedThread(staff, owner);

    const error = await staff.callExpectingFailure(
      stockRequestRoutes.requestStockHold,
      buildHoldInput(item, orderId, 101),
    );

    expect(error).toMatchObject({code: 'insufficient_stock', values: {available: 100}});
  });

  test('reserves nothing', async () => {
    await requestHold(staff, owner, item, 80);

    expect(await getStockItem(owner, item)).toMatchObject({held: 0, available: 100});
  });
});

describe('answering a hold', () => {
  test('the second hold of 80 on 100 pieces is refused, naming 20', async () => {
    const secondHold = await requestHold(staff, owner, item, 80);
    await createActiveHold(staff, owner, item, 80);

    const {body} = await sendAnswer(owner, secondHold, buildAcceptance());

    expect(body.error.message).toBe('Navy / M has only 20 available.');
  });

  test('holds never exceed stock under a race', async () => {
    const holds = await Promise.all(range(8).map(() => requestHold(staff, owner, item, 30)));

    const responses = await Promise.all(
      holds.map(hold => sendAnswer(owner, hold, buildAcceptance())),
    );

    expect(countBy(responses, response => response.status)).toEqual({200: 3, 409: 5});
    expect(await getStockItem(owner, item)).toMatchObject({onHand: 100, held: 90, available: 10});
  });

  test.each([
    {dayCount: -1, status: 422},
    {dayCount: 0, status: 200},
  ])('a date $dayCount days from today answers $status', async ({dayCount, status}) => {
    const hold = await requestHold(staff, owner, item, 5);

    const response = await sendAnswer(owner, hold, buildAcceptance(dayCount));

    expect(response.status).toBe(status);
  });

  test('declining is recorded in the ledger', async () => {
    await sendAnswer(owner, await requestHold(staff, owner, item, 5), {answer: 'decline'});

    expect((await listHistory(owner, item))[0]).toMatchObject({
      reason: 'hold_declined',
      holdQty: 5,
      onHandAfter: 100,
    });
  });

  test('accepting while the order is cancelled leaves nothing held', async () => {
    const hold = await requestHold(staff, owner, item, 5);

    await Promise.all([sendAnswer(owner, hold, buildAcceptance()), cancelOrder(hold)]);

    expect(await getStockItem(owner, item)).toMatchObject({held: 0, hasOpenRequest: false});
  });
});

describe('with 5 of 100 held', () => {
  let hold;

  beforeEach(async () => {
    hold = await createActiveHold(staff, owner, item, 5);
  });

  test('a recount of 20 leaves 15 available', async () => {
    expect(await recountFirstVariant(owner, item, 20)).toMatchObject({
      onHand: 20,
      held: 5,
      available: 15,
    });
  });

  test('a count below the held amount is saved and shown to head office', async () => {
    await recountFirstVariant(owner, item, 3);

    const officeItem = await staff.call(stockRoutes.getOfficeStockItem, {
      params: {itemId: item.id},
    });

    expect(officeItem).toMatchObject({onHand: 3, available: 0, shortfall: 2});
  });

  test('the supplier is notified once of the same shortfall', async () => {
    await recountFirstVariant(owner, item, 3);
    await recountFirstVariant(owner, item, 3);

    expect(await listShortfallNotifications()).toMatchObject([{values: {qty: 2}}]);
  });

  test('the held variant cannot be removed', async () => {
    const variantChanges = [
      {colour: 'Navy', size: 'M', previousQty: 100, qty: null},
      {colour: 'Navy', size: 'L', previousQty: null, qty: 100},
    ];

    const error = await owner.callExpectingFailure(stockRoutes.updateStockItem, {
      params: {itemId: item.id},
      body: {styleNumber: item.styleNumber, variantChanges},
    });

    expect(error.code).toBe('variant_in_use');
  });

  test("the hold ends at the end of its day in the business's time zone", async () => {
    server.clock.setTime(`${hold.holdUntil}T23:55:00+08:00`);
    expect(await getStockItem(owner, item)).toMatchObject({held: 5});

    server.clock.advance({minutes: 5});

    expect(await getStockItem(owner, item)).toMatchObject({held: 0, onHand: 100});
  });

  test('the job records a passed date once', async () => {
    server.clock.advance({days: 9});

    await server.runJob('end_overdue_holds');
    await server.runJob('end_overdue_holds');

    const history = await listHistory(owner, item);
    expect(history.map(entry => entry.reason)).toEqual(['hold_ended', 'hold_accepted', 'edit']);
  });

  test('a release frees the stock', async () => {
    await staff.call(stockRequestRoutes.releaseStockRequest, {params: {requestId: hold.id}});

    expect(await getStockItem(owner, item)).toMatchObject({held: 0, onHand: 100});
  });

  test("cancelling the order frees only that order's stock", async () => {
    await createActiveHold(staff, owner, item, 10);

    await cancelOrder(hold);

    expect(await getStockItem(owner, item)).toMatchObject({held: 10, onHand: 100});
  });

  test('shipping lowers on hand', async () => {
    await completeStepsThrough(owner, hold.threadId);

    expect(await getStockItem(owner, item)).toMatchObject({held: 0, onHand: 95});
  });

  test('undoing a short shipment restores only what was taken', async () => {
    await recountFirstVariant(owner, item, 3);
    await completeStepsThrough(owner, hold.threadId);

    await undoShipping(hold);

    expect(await getStockItem(owner, item)).toMatchObject({held: 5, onHand: 3});
  });

  test('undoing a shipment keeps a recount that was made since', async () => {
    await completeStepsThrough(owner, hold.threadId);
    await recountFirstVariant(owner, item, 100);

    await undoShipping(hold);

    expect(await getStockItem(owner, item)).toMatchObject({held: 5, onHand: 100});
  });

  test("undoing a shipment restores its goods after another order's shipment", async () => {
    const otherHold = await createActiveHold(staff, owner, item, 10);
    await completeStepsThrough(owner, hold.threadId);
    await completeStepsThrough(owner, otherHold.threadId);

    await undoShipping(hold);

    expect(await getStockItem(owner, item)).toMatchObject({held: 5, onHand: 90});
  });
});
