import {createOwner, createStaff} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {createAcceptedThread} from '../support/orders';
import {
  buildVariants,
  createStockItem,
  getStockItem,
  listQuantities,
  recountFirstVariant,
  requestCheck,
} from '../support/stock';

const getButton = (scope, name) => scope.getByRole('button', {name, exact: true});

async function addGridLabels(page, axisName, labels) {
  await getButton(page, `Add ${axisName}`).click();
  await page.getByRole('dialog').getByRole('textbox').fill(labels);
  await getButton(page, 'Add').click();
}

test('check 10: a warehouse link takes "Changed 120" once, and the item shows it', async ({
  server,
  openApp,
  openPage,
}) => {
  const owner = await createOwner(server);
  const item = await createStockItem(owner);
  await requestCheck(await createStaff(server), item);
  const app = await openApp(owner, '/stock/requests');
  await getButton(app, 'Share link').click();
  const url = await app.getByText('/confirm/').innerText();
  await getButton(app, 'Close').click();

  const warehouse = await openPage(url, {}, {javaScriptEnabled: false});
  await warehouse.getByRole('textbox').fill('120');
  await getButton(warehouse, 'Changed').click();
  await expect(warehouse.getByRole('heading', {name: 'Thank you'})).toBeVisible();
  await warehouse.goto(url);

  await expect(warehouse.getByRole('heading', {name: 'Already answered'})).toBeVisible();
  await getButton(app, 'Back').click();
  const card = app.getByRole('button', {name: item.styleNumber});
  await expect(card).toContainText('120 pcs');
  await expect(card).toContainText('Confirmed today');
});

test('stock: an owner adds an item with a grid and a price tier', async ({server, openApp}) => {
  const page = await openApp(await createOwner(server), '/stock');
  await getButton(page, 'Add stock').click();
  await getButton(page, 'New item').click();

  await page.getByLabel('Style number', {exact: true}).fill('HL-900');
  await addGridLabels(page, 'colours', 'Black，White');
  await addGridLabels(page, 'sizes', 'L, 7.5');
  await page.getByLabel('Black / L').fill('1,200');
  await page.getByLabel('White / 7.5').fill('３０');
  await getButton(page, 'Add a price tier').click();
  await page.getByLabel('Tier 1: From qty').fill('50');
  await page.getByLabel('Tier 1: Price').fill('4,20');
  await getButton(page, 'Save').click();

  const card = page.getByRole('button', {name: 'HL-900'});
  await expect(card).toContainText('1,230 pcs');
  await expect(card).toContainText('4.20 USD');
});

test('stock: saving an editor that was open during a recount keeps the recount', async ({
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const item = await createStockItem(owner, {variants: buildVariants({S: 50, M: 60})});
  const page = await openApp(owner, `/stock/items/${item.id}`);
  await getButton(page, 'Edit item').click();
  await page.getByLabel('Navy / M').fill('65');

  await recountFirstVariant(owner, item, 20);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('group', {name: 'On hand 85 pcs'})).toBeVisible();
  expect(await listQuantities(owner, item)).toEqual([20, 65]);
});

test('stock: saving an editor that a link opened shows the item', async ({server, openApp}) => {
  const owner = await createOwner(server);
  const item = await createStockItem(owner);
  const page = await openApp(owner, `/stock/items/${item.id}/edit`);

  await page.getByLabel('Navy / M').fill('65');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('group', {name: 'On hand 65 pcs'})).toBeVisible();
});

test('stock: a renamed colour keeps its quantities', async ({server, openApp}) => {
  const owner = await createOwner(server);
  const item = await createStockItem(owner, {variants: buildVariants({S: 50, M: 60})});
  const page = await openApp(owner, `/stock/items/${item.id}/edit`);

  await getButton(page, 'Rename Navy').click();
  await page.getByLabel('New name').fill('Midnight');
  await getButton(page, 'Rename').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Item saved')).toBeVisible();
  expect((await getStockItem(owner, item)).variants).toMatchObject([
    {colour: 'Midnight', size: 'S', qty: 50},
    {colour: 'Midnight', size: 'M', qty: 60},
  ]);
});

test('stock: several stale items are confirmed as same at once', async ({server, openApp}) => {
  const owner = await createOwner(server);
  for (const styleNumber of ['A-1', 'A-2', 'A-3']) {
    await createStockItem(owner, {styleNumber});
  }
  server.clock.advance({days: 8});
  const page = await openApp(owner, '/stock');

  await getButton(page, 'More actions').click();
  await getButton(page, 'Confirm several').click();
  await page.getByText('A-1', {exact: true}).click();
  await page.getByText('A-2', {exact: true}).click();
  await getButton(page, 'Confirm as same').click();

  await expect(page.getByRole('tab', {name: 'Stale 1'})).toBeVisible();
});

test('stock: head office asks for a hold, the supplier accepts, and head office releases it', async ({
  server,
  openApp,
  openOffice,
}) => {
  const [owner, staff] = await Promise.all([createOwner(server), createStaff(server)]);
  const item = await createStockItem(owner);
  const {reference} = await createAcceptedThread(staff, owner, {
    quantity: 80,
    breakdown: buildVariants({M: 80}),
  });
  const app = await openApp(owner, '/stock/requests');
  const office = await openOffice(staff, '/stock?search=navy');

  await office.getByRole('link', {name: item.styleNumber}).click();
  await getButton(office, 'Ask for a hold').click();
  await office.getByRole('radio', {name: reference}).check();
  await expect(office.getByLabel('Navy / M')).toHaveValue('80');
  await getButton(office, 'Send request').click();
  await getButton(app, 'Accept').click();
  await getButton(app, 'Accept hold').click();
  await expect(office.getByRole('group', {name: 'Available'})).toContainText('20 pcs');
  await getButton(office, 'Release').click();
  await getButton(office.getByRole('dialog'), 'Release').click();

  await expect(office.getByRole('group', {name: 'Available'})).toContainText('100 pcs');
});
