import {addCalendarDays, getCalendarDate} from '@seamlane/contract';
import {offerRoutes} from '@seamlane/contract/offers';
import {quoteRoutes} from '@seamlane/contract/quotes';
import {createOwner, createStaff} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {sendQuote} from '../support/chat';
import {declineOffer, runSampleRound} from '../support/insights';
import {createAcceptedThread, offerOrder} from '../support/orders';
import {completeStepsThrough} from '../support/steps';
import {createStockItem} from '../support/stock';

const createUsers = server => Promise.all([createStaff(server), createOwner(server)]);

async function runOrder(server, [staff, owner], {responseMinutes, sampleStatus, shipsInDays}) {
  const dueDate = addCalendarDays(getCalendarDate(server.clock.now(), 'Asia/Shanghai'), 5);
  const {threadIds} = await offerOrder(staff, [owner], {dueDate});
  const [threadId] = threadIds;
  server.clock.advance({minutes: responseMinutes});
  await owner.call(offerRoutes.acceptOffer, {params: {threadId}});
  await runSampleRound(staff, owner, threadId, sampleStatus);
  if (shipsInDays) {
    server.clock.advance({days: shipsInDays});
    await completeStepsThrough(owner, threadId);
  }
}

test('scorecard: both sides see the same figures and what they rest on', async ({
  server,
  openApp,
  openOffice,
}) => {
  const [staff, owner] = await createUsers(server);
  await createStockItem(owner);
  // Each order is due 5 days after its offer.
  for (const order of [
    {responseMinutes: 10, sampleStatus: 'approved', shipsInDays: 2},
    {responseMinutes: 30, sampleStatus: 'approved', shipsInDays: 3},
    {responseMinutes: 45, sampleStatus: 'approved', shipsInDays: 8},
    {responseMinutes: 600, sampleStatus: 'changes_requested', shipsInDays: null},
  ]) {
    await runOrder(server, [staff, owner], order);
  }
  const {threadIds} = await offerOrder(staff, [owner]);
  server.clock.advance({minutes: 90});
  await declineOffer(owner, threadIds[0]);
  await createStockItem(owner);

  const expectedFigures = {
    // The median of 10, 30, 45, 90 and 600 minutes.
    responseTime: ['45 min', 'Median of 5 offers'],
    acceptance: ['80%', '4 of 5 offers'],
    onTimeShipping: ['67%', '2 of 3 orders'],
    firstRoundApproval: ['75%', '3 of 4 orders'],
    // The first item was counted 13 days ago.
    stockFreshness: ['50%', '1 of 2 items'],
  };
  for (const page of [
    await openApp(owner, '/performance'),
    await openOffice(staff, `/suppliers/${owner.businessId}`),
  ]) {
    for (const [key, [value, basis]] of Object.entries(expectedFigures)) {
      await expect(page.getByTestId(`figure-${key}`)).toContainText(value);
      await expect(page.getByTestId(`figure-${key}`)).toContainText(basis);
    }
  }
});

test('scorecard: each currency has its own total', async ({server, openApp, openOffice}) => {
  const [staff, owner] = await createUsers(server);
  const {threadId} = await createAcceptedThread(staff, owner, {quantity: 1200});
  const quoteId = await sendQuote(owner, threadId, {unitPrice: '4.20'});
  await staff.call(quoteRoutes.approveQuote, {params: {threadId, quoteId}});
  for (const fields of [
    {kind: 'catalog', quantity: 333, targetPrice: '1.15'},
    {kind: 'catalog', quantity: 200_000, targetPrice: '3.50', priceBasis: 1000, currency: 'CNY'},
    {kind: 'custom'},
  ]) {
    await createAcceptedThread(staff, owner, fields);
  }

  for (const page of [
    await openApp(owner, '/performance'),
    await openOffice(staff, `/suppliers/${owner.businessId}`),
  ]) {
    const volume = page.getByTestId('volume');
    await expect(volume).toContainText('4 orders');
    await volume.getByText('USD', {exact: true}).click();
    // 1,200 × 4.20 + 333 × 1.15
    await expect(volume).toContainText('5,422.95 USD');
    await volume.getByText('CNY', {exact: true}).click();
    // 200,000 × 3.50 ÷ 1,000
    await expect(volume).toContainText('700.00 CNY');
    await expect(volume).toContainText('1 order has no agreed price');
  }
});

test('scorecard: a new supplier has no data, not 0%', async ({server, openApp, openOffice}) => {
  const [staff, owner] = await createUsers(server);

  for (const page of [
    await openApp(owner, '/performance'),
    await openOffice(staff, `/suppliers/${owner.businessId}`),
  ]) {
    await expect(page.getByText('No data')).toHaveCount(6);
    await expect(page.getByText('0%')).toHaveCount(0);
  }
});
