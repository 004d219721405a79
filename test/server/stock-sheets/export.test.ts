import {stockRoutes} from '@seamlane/contract/stock';
import {stockSheetRoutes} from '@seamlane/contract/stock-sheets';
import {describe, expect, test} from 'vitest';
import {createOwner} from '../../../dev/support/accounts';
import {setUpTestServer} from '../../support/serverFixture';
import {
  getQuantities,
  importSheet,
  listItems,
  loadWorksheet,
  previewSheet,
  recountFirstVariant,
  setCellValue,
} from '../../support/stockSheets';

const server = setUpTestServer();

/** Creates a business with one item, and returns its owner and its exported workbook. */
async function exportItem(overrides = {}, language = 'en') {
  const owner = await createOwner(server, {language});
  await owner.call(stockRoutes.createStockItem, {
    body: {
      styleNumber: 'K1',
      category: 'polos',
      variants: [{colour: 'Red', size: 'M', qty: 50}],
      ...overrides,
    },
  });
  return {owner, workbook: await owner.call(stockSheetRoutes.exportStock)};
}

test('export, change 50 to 80, import gives 80 and no duplicate', async () => {
  const {owner, workbook} = await exportItem();

  await importSheet(owner, await setCellValue(workbook, 'E2', 80));

  expect(await listItems(owner)).toMatchObject([{styleNumber: 'K1', variants: [{qty: 80}]}]);
});

describe.each(['en', 'zh'])('an export in %s imports back unchanged', language => {
  test.each([
    ['leading zeros and a date-like size', '0042', [['Red', '3-4']]],
    [
      'words that mark totals and notes',
      'Total',
      [
        ['合计', '同上'],
        ['Note: red', 'Size'],
      ],
    ],
    ['header words', 'Style', [['Colour', 'Size']]],
    [
      'a variant without a colour',
      'K1',
      [
        ['Red', 'M'],
        ['', 'M'],
      ],
    ],
    ['repeated spaces', 'K  1', [['Navy  blue', 'M']]],
    ['formula-like text', '=1+1', [['@red', '+1']]],
  ])('with %s', async (_name, styleNumber, names) => {
    const variants = names.map(([colour, size]) => ({colour, size, qty: 0}));
    const {owner, workbook} = await exportItem({styleNumber, variants}, language);

    const preview = await previewSheet(owner, workbook);

    expect(preview.counts).toEqual({
      unchanged: variants.length,
      new: 0,
      changed: 0,
      conflict: 0,
      faulty: 0,
    });
  });
});

test('a name that begins with = stays text', async () => {
  const {workbook} = await exportItem({name: '=SUM(1,2)'});

  const worksheet = await loadWorksheet(workbook);

  expect(worksheet.getCell('B2').value).toBe('=SUM(1,2)');
});

test('an untouched export does not confirm a stale item', async () => {
  const {owner, workbook} = await exportItem();
  server.clock.advance({days: 10});

  await importSheet(owner, workbook);

  expect(await listItems(owner)).toMatchObject([{isStale: true}]);
});

describe('an export that is older than a recount', () => {
  async function previewOldExport() {
    const {owner, workbook} = await exportItem();
    await recountFirstVariant(owner, 30);
    return {owner, preview: await previewSheet(owner, workbook)};
  }

  test('shows the conflict', async () => {
    const {preview} = await previewOldExport();

    expect(await preview.listEntries('conflict')).toMatchObject([{qty: 50, currentQty: 30}]);
  });

  test('keeps the recount', async () => {
    const {owner, preview} = await previewOldExport();

    await preview.applyImport();

    expect(await getQuantities(owner)).toEqual({'K1/Red/M': 30});
  });

  test('replaces the recount when the user chooses the file', async () => {
    const {owner, preview} = await previewOldExport();

    await preview.applyImport({overwriteConflicts: true});

    expect(await getQuantities(owner)).toEqual({'K1/Red/M': 50});
  });
});
