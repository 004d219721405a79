import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {createOwner, createStaff} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {createAcceptedThread, createOrder, offerOrder, sendOffers} from '../support/orders';
import {waitForSocket} from '../support/pageTraffic';
import {waitUntil} from '../support/waitUntil';

/** Offers an order to two suppliers, of which the first asks a question. */
async function createAskedOffer(server) {
  const staff = await createStaff(server);
  const [owner, rival] = [await createOwner(server), await createOwner(server)];
  const {orderId} = await offerOrder(staff, [owner, rival]);
  const {threads} = await staff.call(orderRoutes.getOfficeOrder, {params: {orderId}});
  const getParams = ({businessId}) => ({
    threadId: threads.find(thread => thread.businessId === businessId).threadId,
  });
  await owner.call(offerRoutes.askQuestion, {params: getParams(owner), body: {text: 'Which rib?'}});
  const acceptAsRival = () => rival.call(offerRoutes.acceptOffer, {params: getParams(rival)});
  return {staff, owner, orderId, acceptAsRival};
}

test('the back office shows a notice for as long as its connection is lost', async ({
  server,
  openOffice,
}) => {
  const page = await openOffice(await createStaff(server));
  let restoreConnection;
  const connectionRestored = new Promise(resolve => {
    restoreConnection = resolve;
  });
  await page.routeWebSocket(/./, async socket => {
    await connectionRestored;
    socket.connectToServer();
  });

  await page.reload();
  await expect(page.getByRole('alert')).toContainText('No connection');

  restoreConnection();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a change during the first request of a page is shown', async ({server, openOffice}) => {
  const [staff, owner] = [await createStaff(server), await createOwner(server)];
  const page = await openOffice(staff, '/staff');
  await waitForSocket(page);
  const heldRequests = [];
  await page.route(
    '**/api/office/orders?*',
    async route => heldRequests.push({route, response: await route.fetch()}),
    {times: 1},
  );
  await page.getByRole('link', {name: 'Orders'}).click();
  const {route, response} = await waitUntil(() => heldRequests[0]);

  await Promise.all([
    page.waitForRequest('**/api/office/session'),
    offerOrder(staff, [owner], {title: 'Pocket tee'}),
  ]);
  await route.fulfill({response});

  await expect(page.getByRole('link', {name: 'Pocket tee'})).toBeVisible();
});

test('a half-typed answer survives a rival accepting the order', async ({server, openOffice}) => {
  const {staff, owner, orderId, acceptAsRival} = await createAskedOffer(server);
  const page = await openOffice(staff, `/orders/${orderId}`);
  await page.getByLabel('Your answer').pressSequentially('Use 2×2');

  await acceptAsRival();

  await expect(page.getByRole('button', {name: owner.businessName})).toContainText('Lost');
  await expect(page.getByLabel('Your answer')).toHaveValue('Use 2×2');
});

test('a live refresh keeps the edits in the order form', async ({server, openOffice}) => {
  const staff = await createStaff(server);
  const {orderId} = await createOrder(staff);
  const page = await openOffice(staff, `/orders/${orderId}/edit`);
  await page.getByLabel('Title').fill('Pocket tee');

  await sendOffers(staff, orderId, [await createOwner(server)]);

  await expect(page.getByText('Suppliers with a live offer are told')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Pocket tee');
});

test('the language chosen in the back office is saved on the account', async ({
  server,
  openOffice,
}) => {
  const staff = await createStaff(server);
  const page = await openOffice(staff);

  await page.getByRole('button', {name: 'Test Merchandiser'}).click();
  await page.getByRole('menuitem', {name: '中文'}).click();

  await expect
    .poll(async () => (await staff.call(sessionRoutes.getStaffSession)).language)
    .toBe('zh');
});

test('the orders table names the supplier that a link filters it by', async ({
  server,
  openOffice,
}) => {
  const [staff, owner] = [await createStaff(server), await createOwner(server)];
  await createAcceptedThread(staff, owner, {title: 'Accepted tee'});
  await createOrder(staff, {title: 'Draft tee'});

  const page = await openOffice(staff, `/orders?businessId=${owner.businessId}`);

  await expect(page.getByPlaceholder('Any supplier')).toHaveValue(owner.businessName);
  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Accepted tee']);
});

test("an order's row fits a phone without scrolling sideways", async ({server, openOffice}) => {
  const staff = await createStaff(server);
  await createOrder(staff, {title: 'Unbroken'.repeat(10)});

  const page = await openOffice(staff, '/orders', {viewport: {width: 360, height: 800}});

  await expect(page.getByRole('row', {name: 'Unbroken'})).toBeInViewport({ratio: 1});
});
