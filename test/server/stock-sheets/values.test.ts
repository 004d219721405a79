import {expect, test} from 'vitest';
import {readCsvLines, readEntries} from './readContent';

async function readEntry(header, row) {
  const [entry] = await readEntries(`${header}\n${row}`);
  return entry;
}

test.each([
  ['1,200', 1200],
  ['1 200', 1200],
  ['１２０', 120],
  ['120.00', 120],
  ['1.5E+01', 15],
  ['120件', 120],
  ['1,200 pcs', 1200],
  ['断货', 0],
  ['Sold out', 0],
])('the quantity %s is %i', async (text, qty) => {
  expect(await readEntry('Style;Qty', `K1;${text}`)).toMatchObject({qty});
});

test.each(['-5', '12.5', '1.5E+03', '100+', '约100', '50-60', '10箱', '5 doz', '-', 'many'])(
  'the quantity %s is reported with its row and value',
  async value => {
    expect(await readEntry('Style;Qty', `K1;${value}`)).toMatchObject({
      rowNumber: 2,
      fault: {code: 'sheet_quantity_invalid', values: {value}},
    });
  },
);

test('the quantity 1.200 is reported as ambiguous', async () => {
  expect(await readCsvLines('Style;Qty', 'K1;1.200')).toEqual(['row 2: ambiguous_integer']);
});

test('a faulty quantity leaves the other sizes of its row readable', async () => {
  expect(await readCsvLines('Style,S,M', 'K1,?,6')).toEqual([
    'row 2: sheet_quantity_invalid',
    'K1//M=6',
  ]);
});

test.each([
  ['Style;Qty;Unit', 'K1;5;米'],
  ['Style;数量（米）', 'K1;5'],
  ['Style;Qty', 'K1;5 m'],
])('the unit of %s with %s is metres', async (header, row) => {
  expect(await readEntry(header, row)).toMatchObject({qty: 5, unit: 'm'});
});

test('a pack unit is reported', async () => {
  expect(await readCsvLines('Style,Qty,Unit', 'K1,5,carton')).toEqual([
    'row 2: sheet_unit_unknown',
  ]);
});

test.each([
  ['Price', '4,20', '4.20', undefined],
  ['Price', '￥18.5', '18.50', 'CNY'],
  ['Price', '18元/件', '18.00', 'CNY'],
  ['Price', 'HK$ 1,200.50', '1200.50', 'HKD'],
  ['Price (EUR)', '4', '4.00', 'EUR'],
  ['Price', '面议', undefined, undefined],
])('%s %s is %s %s', async (header, text, price, currency) => {
  expect(await readEntry(`Style;Qty;${header}`, `K1;5;${text}`)).toMatchObject({
    qty: 5,
    price,
    currency,
  });
});

test.each(['1,200', '4-5', '3.50/1000', '48/doz'])('the price %s is reported', async text => {
  expect(await readCsvLines('Style;Qty;Price', `K1;5;${text}`)).toEqual([
    'row 2: sheet_price_invalid',
  ]);
});

test('a style number in scientific notation is reported', async () => {
  expect(await readCsvLines('Style,Qty', '6.90123E+12,5')).toEqual(['row 2: sheet_style_rounded']);
});

test('each row of a repeated variant names the other', async () => {
  const entries = await readEntries('Style,Colour,Qty\nK1,Red,5\nk1,RED,6');

  expect(entries.map(entry => entry.fault)).toEqual([
    {code: 'sheet_variant_repeated', values: {cell: 'C3'}},
    {code: 'sheet_variant_repeated', values: {cell: 'C2'}},
  ]);
});
