import {offerRoutes} from '@seamlane/contract/offers';
import {createOwner, createStaff} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {buildOrderFields, createAcceptedThread, createOrder, offerOrder} from '../support/orders';
import {
  acceptOfferInApp,
  clickButton,
  offerNewOrderInOffice,
  shipOrderInApp,
} from '../support/orderScreens';
import {SHIPMENT} from '../support/steps';

const TAKEN = 'Taken by another supplier';
const {title: TITLE, dueDate: DUE_DATE} = buildOrderFields();

const getStatus = (page, text) => page.getByRole('status').getByText(text, {exact: true});

async function sendMessage(page, text) {
  await page.getByRole('textbox', {name: 'Message', exact: true}).fill(text);
  await clickButton(page, 'Send');
}

async function chooseMenuAction(office, name) {
  await clickButton(office, 'More actions');
  await office.getByRole('menuitem', {name}).click();
}

test('main job: an order goes from offer to shipment and is closed', async ({
  server,
  openApp,
  openOffice,
}) => {
  const owner = await createOwner(server);
  const rival = await createOwner(server);
  const app = await openApp(owner);
  const office = await openOffice(await createStaff(server), '/orders');

  await test.step('head office creates the order and offers it', async () => {
    await offerNewOrderInOffice(office, [owner.businessName, rival.businessName]);
  });

  await test.step('the supplier accepts', async () => {
    await acceptOfferInApp(app);
    await expect(office.getByRole('button', {name: rival.businessName})).toContainText('Lost');
  });

  await test.step('both sides chat', async () => {
    await sendMessage(app, 'The fabric is booked.');
    await expect(office.getByText('The fabric is booked.')).toBeVisible();
    await sendMessage(office, 'Please send a size M sample.');
    await expect(app.getByText('Please send a size M sample.', {exact: true})).toBeVisible();
  });

  await test.step('the supplier completes the steps and ships', async () => {
    await shipOrderInApp(app);
  });

  await test.step('head office sees the shipment and closes the order', async () => {
    await office.getByRole('tab', {name: 'Steps'}).click();
    await expect(office.getByRole('tabpanel', {name: 'Steps'})).toContainText(
      SHIPMENT.trackingNumber,
    );
    await clickButton(office, 'Close order');
    await clickButton(office.getByRole('dialog'), 'Close order');
    await expect(app.getByRole('button', {name: 'Details'})).toContainText('Closed');
  });
});

test('check 3: exactly one of two simultaneous Accepts wins', async ({server, openApp}) => {
  const owners = [await createOwner(server), await createOwner(server)];
  const {threadIds} = await offerOrder(await createStaff(server), owners);
  const pages = await Promise.all(
    owners.map((owner, index) => openApp(owner, `/offers/${threadIds[index]}`)),
  );
  // Both requests are held until both buttons are pressed, so that they reach the server together.
  const heldRequests = [];
  for (const page of pages) {
    await page.route('**/accept', route => void heldRequests.push(route));
    await clickButton(page, 'Accept');
  }
  await expect.poll(() => heldRequests.length).toBe(2);

  await Promise.all(heldRequests.map(route => route.continue()));

  const outcomes = await Promise.all(
    pages.map(page => getStatus(page, new RegExp(`Accepted|${TAKEN}`)).textContent()),
  );
  expect(outcomes.sort()).toEqual(['Accepted', TAKEN]);
});

test('an open offer shows live that it was taken', async ({server, openApp}) => {
  const [owner, rival] = [await createOwner(server), await createOwner(server)];
  const {threadIds} = await offerOrder(await createStaff(server), [owner, rival]);
  const page = await openApp(owner, `/offers/${threadIds[0]}`);
  await expect(page.getByRole('timer')).toBeVisible();

  await rival.call(offerRoutes.acceptOffer, {params: {threadId: threadIds[1]}});

  await expect(getStatus(page, TAKEN)).toBeVisible();
  await expect(page.getByRole('button', {name: 'Accept', exact: true})).toBeHidden();
});

test('check 4: the countdown resumes where a question paused it', async ({
  server,
  openApp,
  openOffice,
}) => {
  const staff = await createStaff(server);
  const owner = await createOwner(server);
  const {orderId, threadIds} = await offerOrder(staff, [owner], {responseHours: 2});
  const app = await openApp(owner, `/offers/${threadIds[0]}`);

  await clickButton(app, 'Ask');
  await app.getByLabel('Your question').fill('Is the rib 1×1 or 2×2?');
  await clickButton(app, 'Send question');
  await expect(app.getByRole('timer')).toContainText('Paused');
  // The browser's clock does not move, as on a phone whose clock is 30 minutes slow.
  server.clock.advance({minutes: 30});
  const office = await openOffice(staff, `/orders/${orderId}`);
  await office.getByLabel('Your answer').fill('2×2, please.');
  await clickButton(office, 'Answer and resume clock');

  await expect(app.getByText('2×2, please.')).toBeVisible();
  await expect(app.getByRole('timer')).toContainText(/1:5[89]:\d\d left/);
});

test('check 5: declining needs a reason and moves the offer to Closed', async ({
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const {threadIds} = await offerOrder(await createStaff(server), [owner]);
  const page = await openApp(owner, `/offers/${threadIds[0]}`);

  await clickButton(page, 'Decline');
  await clickButton(page, 'Decline offer');
  await expect(page.getByText('This is required.')).toBeVisible();
  await page.getByLabel('Reason').fill('Our lines are full until March.');
  await clickButton(page, 'Decline offer');
  await clickButton(page, 'Back');
  await page.getByRole('tab', {name: 'Closed'}).click();

  await expect(page.getByRole('button', {name: TITLE})).toContainText('Declined');
});

test('a field that the server refuses is marked, and the form keeps its input', async ({
  server,
  openOffice,
}) => {
  const staff = await createStaff(server);
  const {orderId} = await createOrder(staff);
  const office = await openOffice(staff, `/orders/${orderId}/edit`);

  await office.getByLabel('Title').fill('Pocket tee');
  await office.getByLabel('Due date').fill('2020-01-01');
  await clickButton(office, 'Save');
  await expect(office.getByLabel('Due date')).toHaveAccessibleDescription(/has passed/);
  await office.getByLabel('Due date').fill(DUE_DATE);
  await clickButton(office, 'Save');

  await expect(office.getByRole('heading', {name: 'Pocket tee'})).toBeVisible();
});

test('head office releases a supplier and offers the order again', async ({server, openOffice}) => {
  const staff = await createStaff(server);
  const nextOwner = await createOwner(server);
  const {orderId} = await createAcceptedThread(staff, await createOwner(server));
  const office = await openOffice(staff, `/orders/${orderId}`);

  await chooseMenuAction(office, 'Release supplier');
  await office.getByLabel('Reason').fill('No sample after three weeks.');
  await clickButton(office, 'Release supplier');
  await clickButton(office, 'Offer again');
  await office.getByRole('checkbox', {name: nextOwner.businessName}).check();
  await clickButton(office, 'Send offer');

  await expect(office.getByRole('button', {name: nextOwner.businessName})).toContainText('left');
});

test("the orders table's filter and sort order survive a reload", async ({server, openOffice}) => {
  const staff = await createStaff(server);
  await createOrder(staff, {title: 'Small run', kind: 'catalog', quantity: 50});
  await createOrder(staff, {title: 'Large run', kind: 'catalog', quantity: 5000});
  await createOrder(staff, {title: 'Custom run'});
  const office = await openOffice(staff, '/orders');
  const titles = office.getByRole('table').getByRole('link');

  await office.getByLabel('Type').selectOption('Catalog');
  await expect(titles).toHaveText(['Large run', 'Small run']);
  await clickButton(office, 'Quantity');
  await expect(titles).toHaveText(['Small run', 'Large run']);
  await office.reload();

  await expect(titles).toHaveText(['Small run', 'Large run']);
});

test("the browser's Back asks before it discards a sheet's text", async ({server, openApp}) => {
  const owner = await createOwner(server);
  await offerOrder(await createStaff(server), [owner], {title: 'Rib tank'});
  const page = await openApp(owner);
  await page.getByText('Rib tank', {exact: true}).click();
  await page.getByRole('button', {name: 'Ask', exact: true}).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Which rib?');

  await page.goBack();

  await expect(page.getByRole('heading', {name: 'Discard changes?'})).toBeVisible();
});
