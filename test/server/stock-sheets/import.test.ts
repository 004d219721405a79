import {MAX_ITEM_VARIANTS, stockRoutes} from '@seamlane/contract/stock';
import {SHEET_LIMITS, stockSheetRoutes} from '@seamlane/contract/stock-sheets';
import {range} from 'es-toolkit';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {createMember, createOwner} from '../../../dev/support/accounts';
import {createLogger} from '../../../server/src/platform/logger';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';
import {
  buildProposedMapping,
  getQuantities,
  importSheet,
  listItems,
  previewSheet,
  recountFirstVariant,
  uploadSheet,
} from '../../support/stockSheets';

const server = setUpTestServer({logger: createLogger('silent')});
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const buildCsv = (...rows) => ['Style,Colour,Size,Qty', ...rows].join('\n');
const buildStyleRows = styleCount => range(styleCount).map(index => `K${index},Red,M,5`);

test('an upload proposes a role for each column, with sample values', async () => {
  const {tables} = await uploadSheet(owner, 'Style,Shelf,Qty\nK1,A-3,5\nK2,A-4,6');

  expect(tables[0].columns).toEqual([
    {header: 'Style', role: 'style', samples: ['K1', 'K2']},
    {header: 'Shelf', role: 'ignored', samples: ['A-3', 'A-4']},
    {header: 'Qty', role: 'quantity', samples: ['5', '6']},
  ]);
});

test.each([
  ['unknown headers', 'Artikel;Farbe;Menge\nK1;Rot;5'],
  ['no header', 'K1;Rot;5'],
])('a file with %s is imported through a corrected mapping', async (_name, content) => {
  const params = {importId: (await uploadSheet(owner, content)).id};
  const tables = [{isIncluded: true, roles: ['style', 'colour', 'quantity']}];

  await owner.call(stockSheetRoutes.previewStockImport, {params, body: {tables, currency: 'EUR'}});
  await owner.call(stockSheetRoutes.applyStockImport, {params, body: {}});

  expect(await getQuantities(owner)).toEqual({'K1/Rot/': 5});
});

test('a preview counts new, changed, unchanged and faulty rows', async () => {
  await importSheet(owner, buildCsv('K1,Red,S,5', 'K1,Red,M,5'));

  const preview = await previewSheet(
    owner,
    buildCsv('K1,Red,S,5', 'K1,Red,M,9', 'K1,Red,L,1', 'K2,Red,L,?'),
  );

  expect(preview.counts).toEqual({new: 1, changed: 1, unchanged: 1, faulty: 1, conflict: 0});
});

test('a preview changes no stock', async () => {
  await previewSheet(owner, buildCsv('K1,Red,S,5'));

  expect(await listItems(owner)).toEqual([]);
});

test('entries are paged in file order', async () => {
  const {params} = await previewSheet(owner, buildCsv(...buildStyleRows(3)));
  const listPage = cursor =>
    owner.call(stockSheetRoutes.listStockImportEntries, {
      params,
      query: {outcome: 'new', limit: 2, cursor},
    });

  const secondPage = await listPage((await listPage(undefined)).nextCursor);

  expect(secondPage).toMatchObject({items: [{style: 'K2', rowNumber: 4}], nextCursor: null});
});

test('a blank quantity is unchanged and 0 is out', async () => {
  await importSheet(owner, buildCsv('K1,Red,S,5', 'K1,Red,M,5'));

  await importSheet(owner, buildCsv('K1,Red,S,', 'K1,Red,M,0'));

  expect(await getQuantities(owner)).toEqual({'K1/Red/S': 5, 'K1/Red/M': 0});
});

test('matching ignores letter case and character width', async () => {
  await importSheet(owner, buildCsv('K1,Red,XL,5'));

  await importSheet(owner, buildCsv('ｋ１, RED ,xl,9'));

  expect(await getQuantities(owner)).toEqual({'K1/Red/XL': 9});
});

test('a new style takes its details from the file', async () => {
  await importSheet(owner, '款号,品名,品类,数量,单位,单价\nS1,船袜,袜子,500,双,¥2.5');

  expect(await listItems(owner)).toMatchObject([
    {
      name: '船袜',
      category: 'socks',
      unit: 'pairs',
      currency: 'CNY',
      priceTiers: [{minQty: 1, unitPrice: '2.50'}],
    },
  ]);
});

test('an existing style keeps its details', async () => {
  await importSheet(owner, 'Style,Name,Qty,Price\nK1,Tee,5,2.40');

  await importSheet(owner, 'Style,Name,Qty,Price\nK1,Renamed,9,9.90');

  expect(await listItems(owner)).toMatchObject([
    {name: 'Tee', priceTiers: [{unitPrice: '2.40'}], onHand: 9},
  ]);
});

test('an unchanged quantity confirms a stale item', async () => {
  await importSheet(owner, buildCsv('K1,Red,S,5'));
  server.clock.advance({days: 10});

  await importSheet(owner, buildCsv('K1,Red,S,5'));

  expect(await listItems(owner)).toMatchObject([{isStale: false}]);
});

test('a recount after the preview is kept', async () => {
  await importSheet(owner, buildCsv('K1,Red,S,5'));
  const preview = await previewSheet(owner, buildCsv('K1,Red,S,9'));
  await recountFirstVariant(owner, 20);

  await preview.applyImport({overwriteConflicts: true});

  expect(await getQuantities(owner)).toEqual({'K1/Red/S': 20});
});

test('applying twice at once writes one ledger row', async () => {
  const preview = await previewSheet(owner, buildCsv('K1,Red,S,5'));

  await Promise.all([preview.applyImport(), preview.applyImport()]);

  const [item] = await listItems(owner);
  const history = await owner.call(stockRoutes.listStockHistory, {
    params: {itemId: item.id},
    query: {},
  });
  expect(history.items).toMatchObject([{reason: 'import', onHandBefore: 0, onHandAfter: 5}]);
});

test('a failure at the last write leaves no stock behind', async () => {
  const {params} = await previewSheet(owner, buildCsv(...buildStyleRows(150)));
  const {database} = server.context;
  await database.execute(
    'ALTER TABLE stock_imports ADD CONSTRAINT injected_failure CHECK (applied_at IS NULL) NOT VALID',
  );
  onTestFinished(() =>
    database.execute('ALTER TABLE stock_imports DROP CONSTRAINT injected_failure'),
  );

  await owner.callExpectingFailure(stockSheetRoutes.applyStockImport, {params, body: {}});

  expect(await listItems(owner)).toEqual([]);
});

test('applying reports its progress', async () => {
  const {socket, waitForEvent} = await connectSocket(server, owner);
  onTestFinished(() => socket.close());

  await importSheet(owner, buildCsv(...buildStyleRows(200)));

  expect(await waitForEvent('stockImport.progressed')).toMatchObject({fraction: 0.5});
});

test('a variant past the limit of its style is faulty', async () => {
  await importSheet(
    owner,
    buildCsv(...range(MAX_ITEM_VARIANTS).map(index => `K1,Colour ${index},M,5`)),
  );

  const preview = await previewSheet(owner, buildCsv('K1,Red,M,5'));

  expect(await preview.listEntries('faulty')).toMatchObject([
    {fault: {code: 'sheet_too_many_variants'}},
  ]);
});

test('an import cannot be applied before its preview', async () => {
  const params = {importId: (await uploadSheet(owner, buildCsv('K1,Red,S,5'))).id};

  const failure = await owner.callExpectingFailure(stockSheetRoutes.applyStockImport, {
    params,
    body: {},
  });

  expect(failure.code).toBe('stock_import_not_previewed');
});

test('a file past the size limit is refused', async () => {
  const file = new File([Buffer.alloc(SHEET_LIMITS.fileBytes + 1)], 'stock.csv');

  const failure = await owner.callExpectingFailure(stockSheetRoutes.createStockImport, {
    query: {},
    file,
  });

  expect(failure.code).toBe('file_too_large');
});

test('a member cannot import', async () => {
  const member = await createMember(server, owner);
  const file = new File([buildCsv('K1,Red,S,5')], 'stock.csv');

  const failure = await member.callExpectingFailure(stockSheetRoutes.createStockImport, {
    query: {},
    file,
  });

  expect(failure.status).toBe(403);
});

test.each(['previewStockImport', 'listStockImportEntries', 'applyStockImport'])(
  '%s answers 404 to another business',
  async routeName => {
    const stockImport = await uploadSheet(owner, buildCsv('K1,Red,S,5'));
    const otherOwner = await createOwner(server);

    const failure = await otherOwner.callExpectingFailure(stockSheetRoutes[routeName], {
      params: {importId: stockImport.id},
      query: {outcome: 'new'},
      body: buildProposedMapping(stockImport),
    });

    expect(failure.status).toBe(404);
  },
);

test('an import is deleted after a day', async () => {
  const {params} = await previewSheet(owner, buildCsv('K1,Red,S,5'));
  server.clock.advance({hours: 25});

  await server.runJob('delete_unlinked_files');

  const failure = await owner.callExpectingFailure(stockSheetRoutes.applyStockImport, {
    params,
    body: {},
  });
  expect(failure.status).toBe(404);
});
