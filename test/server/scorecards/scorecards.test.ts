import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {calculatePercentage, scorecardRoutes} from '@seamlane/contract/scorecards';
import {beforeEach, expect, test} from 'vitest';
import {createMember, createOwner, createStaff} from '../../../dev/support/accounts';
import {createChat} from '../../support/chat';
import {delaySample, runSampleRound} from '../../support/insights';
import {offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough} from '../../support/steps';

const server = setUpTestServer();
const ORDER = {dueDate: '2040-03-20'};

beforeEach(() => server.clock.setTime('2040-03-05T10:00+08:00'));

const getScorecard = owner => owner.call(scorecardRoutes.getScorecard);

test('an offer that a rival took first counts for nothing', async () => {
  const {staff, owner: rival} = await createChat(server, ORDER);
  const owner = await createOwner(server);
  const {threadIds} = await offerOrder(staff, [rival, owner], ORDER);

  await rival.call(offerRoutes.acceptOffer, {params: {threadId: threadIds[0]}});

  expect(await getScorecard(owner)).toMatchObject({
    acceptance: {total: 0},
    responseTime: {medianSeconds: null, total: 0},
  });
});

test('an expired offer lowers the acceptance rate', async () => {
  const {staff, owner} = await createChat(server, ORDER);
  await offerOrder(staff, [owner], ORDER);

  server.clock.advance({hours: 25});
  await server.runJob('expire_offers');

  expect((await getScorecard(owner)).acceptance).toEqual({count: 1, total: 2});
});

test.each([
  {shippedAt: '2040-03-20T23:50+08:00', count: 1},
  {shippedAt: '2040-03-21T00:10+08:00', count: 0},
])('a shipment at $shippedAt counts $count on time in Shanghai', async ({shippedAt, count}) => {
  const {owner, threadId} = await createChat(server, ORDER);

  server.clock.setTime(shippedAt);
  await completeStepsThrough(owner, threadId);

  expect((await getScorecard(owner)).onTimeShipping).toEqual({count, total: 1});
});

test('a reported delay does not make a late shipment on time', async () => {
  const {owner, threadId} = await createChat(server, ORDER);
  await delaySample(owner, threadId, 6);

  server.clock.setTime('2040-03-22T10:00+08:00');
  await completeStepsThrough(owner, threadId);

  expect((await getScorecard(owner)).onTimeShipping).toEqual({count: 0, total: 1});
});

test('a sample approved in its second round counts once, as a failure', async () => {
  const {staff, owner, threadId} = await createChat(server, ORDER);

  await runSampleRound(staff, owner, threadId, 'changes_requested');
  await runSampleRound(staff, owner, threadId, 'approved');

  expect((await getScorecard(owner)).firstRoundApproval).toEqual({count: 0, total: 1});
});

test("a supplier's own sample approval does not count", async () => {
  const {owner, threadId} = await createChat(server, ORDER);

  await completeStepsThrough(owner, threadId, 'sample_approval');

  expect((await getScorecard(owner)).firstRoundApproval.total).toBe(0);
});

test("an order belongs to its month of acceptance in the supplier's time zone", async () => {
  server.clock.setTime('2040-03-01T00:30+08:00');
  const {owner} = await createChat(server, ORDER);

  expect((await getScorecard(owner)).months.slice(-2)).toEqual([
    {month: '2040-02', orderCount: 0, unpricedCount: 0, amounts: {}},
    {month: '2040-03', orderCount: 1, unpricedCount: 1, amounts: {}},
  ]);
});

test('a cancelled order adds no volume', async () => {
  const {staff, owner, orderId} = await createChat(server, ORDER);

  await staff.call(orderRoutes.cancelOrder, {params: {orderId}, body: {reason: 'Dropped'}});

  expect((await getScorecard(owner)).months.at(-1).orderCount).toBe(0);
});

test('an offer leaves the scorecard after twelve calendar months', async () => {
  const {owner} = await createChat(server, ORDER);

  server.clock.setTime('2041-03-01T10:00+08:00');
  const staff = await createStaff(server);
  const scorecard = await staff.call(scorecardRoutes.getSupplierScorecard, {
    params: {businessId: owner.businessId},
  });

  expect(scorecard.acceptance.total).toBe(0);
});

test('a member cannot read the scorecard', async () => {
  const member = await createMember(server, await createOwner(server));

  expect((await member.send(scorecardRoutes.getScorecard)).status).toBe(403);
});

test.each([
  {count: 0, total: 0, expected: null},
  {count: 0, total: 3, expected: 0},
  {count: 1, total: 1000, expected: 1},
  {count: 999, total: 1000, expected: 99},
  {count: 3, total: 3, expected: 100},
])('the percentage of $count out of $total is $expected', ({count, total, expected}) => {
  expect(calculatePercentage({count, total})).toBe(expected);
});
