import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  buildSheet,
  listCellIssues,
  sheetSchema,
  writeCells,
} from '../../office/src/pages/techPack/measurements/sheet';

const createSheet = (...rows) => ({unit: 'cm', sizes: ['S', 'M'], rows});

test('opening and saving a table changes no value', () => {
  const lengthCm = fc.oneof(
    fc.integer({min: 0, max: 999_000}).map(value => value / 1000),
    fc.constantFrom(54.61, 0.3175, 2.54),
  );
  fc.assert(
    fc.property(lengthCm, lengthCm, (valueCm, tolCm) => {
      const measurements = [{point: 'Chest', size: 'M', valueCm, tolCm}];
      expect(sheetSchema.parse(buildSheet(measurements))).toEqual(measurements);
    }),
    {seed: 5},
  );
});

test('a table written in inches opens in inches', () => {
  expect(buildSheet([{point: 'Chest', size: 'M', valueCm: 54.61, tolCm: 0.635}])).toEqual({
    unit: 'in',
    sizes: ['M'],
    rows: [['Chest', '1/4', '21 1/2']],
  });
});

test('a bad cell is reported at its position', () => {
  expect(listCellIssues(createSheet(['Chest', '±1', '50', '5O']))).toEqual([
    {code: 'invalid_length', rowIndex: 0, columnIndex: 3},
  ]);
});

test('the second of two equal points is reported', () => {
  expect(listCellIssues(createSheet(['Chest', '', '50', '52'], ['Chest ', '', '1', '2']))).toEqual([
    {code: 'duplicate_value', rowIndex: 1, columnIndex: 0},
  ]);
});

test('empty rows and dashes are skipped', () => {
  const sheet = createSheet(['Chest', '', '50', '-'], ['', '', '', ''], ['Hem', '', 'n/a', '48']);

  expect(sheetSchema.parse(sheet).map(({valueCm}) => valueCm)).toEqual([50, 48]);
});

test('a pasted block extends the sheet', () => {
  const sheet = writeCells(createSheet(['Chest', '', '50', '52']), 0, 3, [
    ['53', '55'],
    ['1', '2'],
  ]);

  expect(sheet).toMatchObject({
    sizes: ['S', 'M', ''],
    rows: [
      ['Chest', '', '50', '53', '55'],
      ['', '', '', '1', '2'],
    ],
  });
});
