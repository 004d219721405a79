import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {beforeEach, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {buildOrderFields, offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();
let staff;
let owner;
let displayedOffer;

beforeEach(async () => {
  [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  const {threadIds} = await offerOrder(staff, [owner]);
  displayedOffer = await owner.call(orderRoutes.getThread, {params: {threadId: threadIds[0]}});
});

function editOrder(overrides) {
  return staff.call(orderRoutes.updateOrder, {
    params: {orderId: displayedOffer.orderId},
    body: buildOrderFields(overrides),
  });
}

function acceptDisplayedOffer() {
  return owner.send(offerRoutes.acceptOffer, {
    params: {threadId: displayedOffer.threadId},
    body: {expectedTerms: displayedOffer},
  });
}

test.each([{targetPrice: '3.00'}, {quantity: 12_000}, {kind: 'catalog'}])(
  'Accept is refused after an unseen edit to %j',
  async overrides => {
    await editOrder(overrides);

    const response = await acceptDisplayedOffer();

    expect(response).toMatchObject({status: 409, body: {error: {code: 'offer_changed'}}});
  },
);

test('Accept succeeds after an edit to the title only', async () => {
  await editOrder({title: 'Crew tee'});

  expect((await acceptDisplayedOffer()).status).toBe(200);
});
