import {addCalendarDays} from '@seamlane/contract';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {stepRoutes} from '@seamlane/contract/steps';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {expect, test} from 'vitest';
import {createChat} from '../../support/chat';
import {delaySample, runSampleRound, submitSample} from '../../support/insights';
import {buildOrderFields, sendOffers} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough} from '../../support/steps';
import {publishTechPack} from '../../support/techPacks';

const REASON = {reason: 'Plans changed'};

const server = setUpTestServer();

const releaseWinner = ({staff, orderId}) =>
  staff.call(offerRoutes.releaseWinner, {params: {orderId}, body: REASON});

const CHANGES = {
  'a delay': ({owner, threadId}) => delaySample(owner, threadId, 6),
  'a sample': ({owner, threadId}) => submitSample(owner, threadId),
  'a sample decision': ({staff, owner, threadId}) =>
    runSampleRound(staff, owner, threadId, 'approved'),
  'a shipment': ({owner, threadId}) => completeStepsThrough(owner, threadId),
  async 'an undone shipment'({owner, threadId}) {
    await completeStepsThrough(owner, threadId);
    await owner.call(stepRoutes.undoStep, {params: {threadId, stepKind: 'shipping'}, body: REASON});
  },
  'a new due date': ({staff, orderId}) =>
    staff.call(orderRoutes.moveDueDate, {
      params: {orderId},
      body: {dueDate: addCalendarDays(buildOrderFields().dueDate, 30)},
    }),
  'a tech pack version': ({staff, orderId}) => publishTechPack(staff, orderId),
  async 'an acknowledgement'({staff, owner, orderId, params}) {
    await publishTechPack(staff, orderId);
    await owner.call(techPackRoutes.acknowledgeTechPack, {params, body: {version: 1}});
  },
  'a release': releaseWinner,
  async 'a second acceptance'({staff, owner, orderId, params}) {
    await releaseWinner({staff, orderId});
    await sendOffers(staff, orderId, [owner]);
    await owner.call(offerRoutes.acceptOffer, {params});
  },
  'a cancellation': ({staff, orderId}) =>
    staff.call(orderRoutes.cancelOrder, {params: {orderId}, body: REASON}),
};

test.each(Object.keys(CHANGES))('production_orders equals its view after %s', async changeName => {
  const chat = await createChat(server);
  const selectRows = relation =>
    server.context.database.queryRows(`SELECT * FROM ${relation} WHERE order_id = $1`, [
      chat.orderId,
    ]);

  await CHANGES[changeName](chat);

  expect(await selectRows('production_orders')).toEqual(
    await selectRows('computed_production_orders'),
  );
});
