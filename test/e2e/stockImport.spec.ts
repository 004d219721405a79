import {readFile} from 'node:fs/promises';
import {XLSX_MEDIA_TYPE} from '@seamlane/contract/stock-sheets';
import {createOwner} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {
  buildWorkbook,
  getQuantities,
  importSheet,
  recountFirstVariant,
} from '../support/stockSheets';

async function chooseSheet(page, content, name = '春季库存.xlsx', mimeType = XLSX_MEDIA_TYPE) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a spreadsheet'}).click();
  await (await fileChooser).setFiles({name, mimeType, buffer: Buffer.from(content)});
}

test('stock import: a workbook with sizes across is previewed and applied without its faulty cell', async ({
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const rows = [
    ['春季现货'],
    ['款号', '颜色', 'S', 'M'],
    ['0512', '杏色', 10, 20],
    [null, '墨绿', '待定', 0],
    ['合计', null, 10, 20],
  ];
  const page = await openApp(owner, '/stock/import');

  await chooseSheet(page, await buildWorkbook({女装: rows}, sheet => sheet.mergeCells('A3:A4')));
  await page.getByRole('button', {name: 'Show preview'}).click();
  await expect(page.getByText('Row 4')).toBeVisible();
  await expect(page.getByText('“待定” is not a quantity')).toBeVisible();
  await page.getByRole('button', {name: 'Import 3 changes'}).click();
  await page.getByRole('button', {name: 'View stock'}).click();

  await expect(page).toHaveURL('/stock');
  expect(await getQuantities(owner)).toEqual({
    '0512/杏色/S': 10,
    '0512/杏色/M': 20,
    '0512/墨绿/M': 0,
  });
});

test('stock import: the user maps a column that was not recognized', async ({server, openApp}) => {
  const owner = await createOwner(server);
  const page = await openApp(owner, '/stock/import');
  await chooseSheet(page, 'Style,Colour,Left on shelf\nK1,Red,40', 'stock.csv', 'text/csv');
  await expect(page.getByRole('button', {name: 'Show preview'})).toBeDisabled();

  await page.getByRole('button', {name: 'Left on shelf: Skip'}).click();
  await page.getByRole('radio', {name: 'Quantity', exact: true}).click();
  await page.getByRole('button', {name: 'Show preview'}).click();
  await page.getByRole('button', {name: 'Import 1 change'}).click();

  await expect(page.getByRole('heading', {name: 'Stock imported'})).toBeVisible();
  expect(await getQuantities(owner)).toEqual({'K1/Red/': 40});
});

test('stock import: an export older than a recount shows the conflict and keeps the recount', async ({
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await importSheet(owner, 'Style,Qty\nK1,50');
  const page = await openApp(owner, '/stock/import');
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Start from your current stock'}).click();
  const workbook = await readFile(await (await download).path());
  await recountFirstVariant(owner, 30);

  await chooseSheet(page, workbook);
  await page.getByRole('button', {name: 'Show preview'}).click();
  await expect(page.getByText('file says 50')).toBeVisible();
  await page.getByRole('button', {name: 'Confirm as is'}).click();

  await expect(page.getByText('Newer counts kept')).toBeVisible();
  expect(await getQuantities(owner)).toEqual({'K1//': 30});
});
