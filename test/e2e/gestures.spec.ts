import {createOwner} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {createStockItem} from '../support/stock';
import {uploadPhoto} from '../support/uploads';

test('the first tap after a long press deselects the stock item', async ({server, openApp}) => {
  const owner = await createOwner(server);
  await createStockItem(owner, {styleNumber: 'HL-110'});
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

  await card.tap();

  await expect(page.getByText('0 selected')).toBeVisible();
});

test('a double tap toggles a photo between fitted and 2.5 times', async ({server, openApp}) => {
  const owner = await createOwner(server);
  const item = await createStockItem(owner, {photoIds: [(await uploadPhoto(owner)).id]});
  const page = await openApp(owner, `/stock/items/${item.id}`);
  await page.getByRole('button', {name: 'View photo 1'}).click();
  const photo = page.getByRole('img', {name: 'photo.jpg'});
  const getPhotoWidth = async () => (await photo.boundingBox()).width;

  await photo.dblclick();
  await expect.poll(getPhotoWidth).toBe(390 * 2.5);
  await page.mouse.dblclick(195, 420);

  await expect.poll(getPhotoWidth).toBe(390);
});
