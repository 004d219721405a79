import {chatRoutes} from '@seamlane/contract/chat';
import {getRemainingSeconds, offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {beforeEach, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {listNotificationCodes, offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';

const server = setUpTestServer();
let staff;
let owner;
let orderId;
let params;

beforeEach(async () => {
  staff = await createStaff(server);
  owner = await createOwner(server);
  const order = await offerOrder(staff, [owner], {responseHours: 2});
  orderId = order.orderId;
  params = {threadId: order.threadIds[0]};
});

const getThread = () => owner.call(orderRoutes.getThread, {params});
const askQuestion = () => owner.call(offerRoutes.askQuestion, {params, body: {text: 'Which rib?'}});
const answerQuestion = () => staff.call(offerRoutes.answerQuestion, {params, body: {text: '2×2'}});

async function getRemainingMinutes() {
  return Math.round(getRemainingSeconds(await getThread(), server.clock.now()) / 60);
}

test('the clock stands still while a question is open', async () => {
  await askQuestion();
  server.clock.advance({minutes: 30});

  expect(await getRemainingMinutes()).toBe(120);
});

test('the paused time of several questions adds up', async () => {
  for (const pausedMinutes of [30, 45]) {
    await askQuestion();
    server.clock.advance({minutes: pausedMinutes});
    await answerQuestion();
    server.clock.advance({minutes: 10});
  }

  expect(await getRemainingMinutes()).toBe(100);
});

test('a second question does not move pausedAt', async () => {
  const {pausedAt} = await askQuestion();
  server.clock.advance({minutes: 30});

  expect(await askQuestion()).toMatchObject({pausedAt});
});

test('a chat message does not resume the clock', async () => {
  await askQuestion();

  await staff.call(chatRoutes.sendOfficeMessage, {
    params,
    body: {clientId: crypto.randomUUID(), body: 'Checking'},
  });

  expect(await getThread()).toMatchObject({offerState: 'asked'});
});

test('a clarification does not resume the clock', async () => {
  await askQuestion();

  await staff.call(offerRoutes.sendClarification, {params: {orderId}, body: {text: 'FOB Ningbo'}});

  expect(await getThread()).toMatchObject({offerState: 'asked'});
});

test('an answer without an open question is refused', async () => {
  const failure = await staff.callExpectingFailure(offerRoutes.answerQuestion, {
    params,
    body: {text: '2×2'},
  });

  expect(failure).toMatchObject({status: 409, code: 'question_not_pending'});
});

test('the job expires an open offer and emits the change', async () => {
  const client = await connectSocket(server, owner);
  server.clock.advance({hours: 2});

  await server.runJob('expire_offers');

  expect(await client.waitForEvent('offer.updated')).toEqual({
    ...params,
    orderId,
    state: 'expired',
  });
});

test('expiry allows for paused time', async () => {
  await askQuestion();
  server.clock.advance({hours: 5});
  await answerQuestion();

  await server.runJob('expire_offers');

  expect(await getThread()).toMatchObject({offerState: 'open'});
});

test.each([
  ['acceptOffer', 'accepted'],
  ['declineOffer', 'declined'],
])('%s works on a paused offer after its first deadline', async (routeName, offerState) => {
  await askQuestion();
  server.clock.advance({days: 1});
  await server.runJob('expire_offers');

  const thread = await owner.call(offerRoutes[routeName], {params, body: {reason: 'No capacity'}});

  expect(thread).toMatchObject({offerState, pausedAt: null});
});

test('an offer that is running out is announced once', async () => {
  await server.runJob('expire_offers');
  expect(await listNotificationCodes(owner)).toEqual(['offer_received']);

  server.clock.advance({minutes: 95});
  await server.runJob('expire_offers');
  await server.runJob('expire_offers');

  expect(await listNotificationCodes(owner)).toEqual(['offer_expiring', 'offer_received']);
});
