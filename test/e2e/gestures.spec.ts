import {createOwner} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {createStockItem} from '../support/stock';

/** Opens Stock with two items, and selects HL-110 by a long press. */
async function openStockWithSelection(server, openApp) {
  const owner = await createOwner(server);
  await createStockItem(owner, {styleNumber: 'HL-110'});
  await createStockItem(owner, {styleNumber: 'HL-204'});
  const page = await openApp(owner, '/stock', {hasTouch: true, isMobile: true});
  const card = page.getByRole('button', {name: 'HL-110'});
  await card.tap({trial: true});
  const {x, y} = await card.boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{x: x + 60, y: y + 60}],
  });
  await expect(page.getByText('1 selected')).toBeVisible();
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  return page;
}

test('a long-pressed stock item stays selected when the touch ends', async ({server, openApp}) => {
  const page = await openStockWithSelection(server, openApp);

  await page.getByText('HL-204', {exact: true}).tap();

  await expect(page.getByText('2 selected')).toBeVisible();
});

test('the first tap after a long press deselects the stock item', async ({server, openApp}) => {
  const page = await openStockWithSelection(server, openApp);

  await page.getByText('HL-110', {exact: true}).tap();

  await expect(page.getByText('0 selected')).toBeVisible();
});
