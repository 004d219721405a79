import {randomUUID} from 'node:crypto';
import {routeCatalog} from '@seamlane/contract/catalog';
import {chatRoutes, sendMessageEvent} from '@seamlane/contract/chat';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {beforeAll, describe, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {buildOrderFields, offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';
import {completeStepsThrough, SHIPMENT} from '../../support/steps';
import {publishTechPack} from '../../support/techPacks';

/** Valid values for the parameters and fields of every thread route, so that only access can fail. */
const VALID_PARAMS = {
  stepKind: 'sample',
  requestId: randomUUID(),
  quoteId: randomUUID(),
  memberId: randomUUID(),
  version: 1,
};
const VALID_BODY = {
  ...SHIPMENT,
  clientId: randomUUID(),
  body: 'Text',
  text: 'Text',
  reason: 'Text',
  seq: 1,
  version: 1,
  unitPrice: '4.20',
  currency: 'USD',
  moq: 100,
  leadDays: 30,
  newDate: buildOrderFields().dueDate,
  photoIds: [randomUUID()],
  isAssigned: true,
};

const server = setUpTestServer();
let staff;
let winner;
let rival;

beforeAll(async () => {
  staff = await createStaff(server);
  winner = await createOwner(server);
  rival = await createOwner(server);
});

describe("on a rival's thread", () => {
  let threadId;

  beforeAll(async () => {
    const {orderId, threadIds} = await offerOrder(staff, [winner, rival]);
    [threadId] = threadIds;
    await publishTechPack(staff, orderId);
  });

  const threadRoutes = routeCatalog.filter(({route}) =>
    route.path.startsWith('/threads/:threadId'),
  );
  test.each(threadRoutes)('$name answers 404', async ({route}) => {
    const failure = await rival.callExpectingFailure(route, {
      params: route.params.parse({...VALID_PARAMS, threadId}),
      query: {search: 'Text'},
      body: route.body && VALID_BODY,
    });

    expect(failure).toMatchObject({status: 404, code: 'not_found'});
  });

  test('message.send answers 404', async () => {
    const {socket} = await connectSocket(server, rival);

    const acknowledgement = await socket.emitWithAck(sendMessageEvent.name, {
      ...VALID_BODY,
      threadId,
    });

    expect(acknowledgement).toMatchObject({ok: false, error: {status: 404}});
  });
});

test("no socket event of a rival's thread reaches a supplier", async () => {
  const client = await connectSocket(server, rival);
  const {orderId, threadIds} = await offerOrder(staff, [winner, rival]);
  const params = {threadId: threadIds[0]};

  await winner.call(offerRoutes.askQuestion, {params, body: {text: 'Which rib?'}});
  await staff.call(offerRoutes.answerQuestion, {params, body: {text: '2×2'}});
  await winner.call(chatRoutes.sendMessage, {
    params,
    body: {clientId: randomUUID(), body: 'Thanks'},
  });
  await winner.call(offerRoutes.acceptOffer, {params});
  await publishTechPack(staff, orderId);
  await completeStepsThrough(winner, params.threadId);
  // Events arrive in order, so a later order's event marks the end of this order's.
  const laterOrder = await offerOrder(staff, [rival]);
  await client.waitForEvent('offer.updated', event => event.orderId === laterOrder.orderId);

  const orderEvents = client.events.filter(event => event.payload.orderId === orderId);
  expect(new Set(orderEvents.map(event => event.payload.threadId))).toEqual(
    new Set([threadIds[1]]),
  );
});

test("a lost thread shows nothing of the order's later progress", async () => {
  const {orderId, threadIds} = await offerOrder(staff, [winner, rival], {kind: 'catalog'});
  const getLostThread = () => rival.call(orderRoutes.getThread, {params: {threadId: threadIds[1]}});
  await winner.call(offerRoutes.acceptOffer, {params: {threadId: threadIds[0]}});
  const threadBefore = await getLostThread();

  await completeStepsThrough(winner, threadIds[0], 'qc');
  await staff.call(orderRoutes.cancelOrder, {
    params: {orderId},
    body: {reason: 'The winner failed QC'},
  });

  expect(threadBefore).toMatchObject({orderStatus: 'offered', agreedPrice: null, progress: null});
  expect(await getLostThread()).toEqual(threadBefore);
});
