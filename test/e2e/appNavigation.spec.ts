import {range} from 'es-toolkit';
import {createOwner} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {createStockItem} from '../support/stock';

test('Back from a reloaded stock editor returns to Stock', async ({server, openApp}) => {
  const page = await openApp(await createOwner(server), '/stock/new');

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page).toHaveURL('/stock');
});

test('a list keeps its scroll offset behind a detail screen', async ({server, openApp}) => {
  const owner = await createOwner(server);
  for (const index of range(8)) {
    await createStockItem(owner, {styleNumber: `HL-10${index}`});
  }
  const page = await openApp(owner, '/stock');
  const lastCard = page.getByRole('button', {name: 'HL-107'});
  await lastCard.click();
  await expect(page.getByRole('heading', {name: 'HL-107'})).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(lastCard).toBeInViewport();
});
