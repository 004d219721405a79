import {expect, test} from 'vitest';
import {readPastedTable} from '../../office/src/pages/techPack/measurements/pastedTable';

/** Builds clipboard text from lines whose cells are separated by `|`. */
const buildClipboard = (...lines) => lines.join('\r\n').replaceAll('|', '\t') + '\r\n';

const EXPECTED_TABLE = {
  sizes: ['S', 'M'],
  rows: [
    ['Chest', '1', '50', '52'],
    ['Hem', '0.5', '48', '50'],
  ],
};

const LAYOUTS = {
  'a plain table': ['Point|Tol|S|M', 'Chest|1|50|52', 'Hem|0.5|48|50'],
  'title and blank rows': [
    'Size chart',
    'Style|2041|Base size|M',
    '',
    'Point|Tol|S|M',
    '|||',
    'Chest|1|50|52',
    'Hem|0.5|48|50',
  ],
  'the tolerance last': ['POM|S|M|Tol (+/-)', 'Chest|50|52|1', 'Hem|48|50|0.5'],
  'Chinese headings': [
    '序号|部位|度法|Ｓ|Ｍ|档差|公差',
    '1|Chest|夹下1cm|50|52|2|1',
    '2|Hem|平量|48|50|2|0.5',
  ],
  'an empty first column': ['|Point|±|S|M', '|Chest|1|50|52', '|Hem|0.5|48|50'],
  'no heading over the points': ['|Tol.|S|M', 'Chest|1|50|52', 'Hem|0.5|48|50'],
  'plus and minus columns': ['Point|Tol +|Tol -|S|M', 'Chest|1|-1|50|52', 'Hem|+0.5|0.5|48|50'],
  'a header merged over two rows': [
    'Point|Sizes||Tolerance',
    '|S|M|',
    'Chest|50|52|1',
    'Hem|48|50|0.5',
  ],
  'a repeated header': ['Point|Tol|S|M', 'Chest|1|50|52', 'Point|Tol|S|M', 'Hem|0.5|48|50'],
  'a total row': ['Point|Tol|S|M', 'Chest|1|50|52', 'Hem|0.5|48|50', 'Total||98|102'],
  'sizes down the side': ['Size|Chest|Hem', 'S|50|48', 'M|52|50', 'Tolerance|1|0.5'],
};

test.each(Object.entries(LAYOUTS))('reads %s', (_layout, lines) => {
  expect(readPastedTable(buildClipboard(...lines))).toMatchObject(EXPECTED_TABLE);
});

test('reads semicolon-separated text with decimal commas', () => {
  expect(readPastedTable('Point;S;M\nChest;50,5;52,5').rows).toEqual([
    ['Chest', '', '50,5', '52,5'],
  ]);
});

test('a code is kept in front of its point', () => {
  const table = readPastedTable(
    buildClipboard('POM|Description|28|30', 'L|Waist|36|38', 'M|Hip|48|50'),
  );

  expect(table.rows.map(([point]) => point)).toEqual(['L Waist', 'M Hip']);
});

test('a quoted cell may hold a line break and an inch mark', () => {
  const table = readPastedTable(buildClipboard('Point|M', '"Chest\n1"" below armhole"|21 1/2"'));

  expect(table.rows).toEqual([['Chest 1" below armhole', '', '21 1/2"']]);
});

test.each([
  [['28', '30']],
  [['160/84A', '165/88A']],
  [['0-3M', '2T']],
  [['S/M', 'L/XL']],
  [['M', 'Tall']],
  [['Small', 'Large']],
  [['均码', '加大']],
])('reads the sizes %j', sizes => {
  expect(readPastedTable(buildClipboard(`Point|${sizes.join('|')}`, 'Chest|50|52')).sizes).toEqual(
    sizes,
  );
});

test.each([
  ['a title', ['Spec in inches', 'Point|M', 'Chest|21.5'], 'in'],
  ['a footer', ['部位|M', '胸围|52', '单位：厘米'], 'cm'],
  ['fractions', ['Point|M', 'Chest|21½'], 'in'],
  ['nothing', ['Made in China', 'Point|M', 'Chest|52'], undefined],
])('the unit comes from %s', (_source, lines, expectedUnit) => {
  expect(readPastedTable(buildClipboard(...lines)).unit).toBe(expectedUnit);
});

test('millimetres are written into each cell', () => {
  expect(readPastedTable(buildClipboard('Point (mm)|M', 'Length|1020')).rows).toEqual([
    ['Length', '', '1020 mm'],
  ]);
});

test('a bad cell keeps its text', () => {
  expect(readPastedTable(buildClipboard('Point|S|M', 'Chest|#REF!|52')).rows).toEqual([
    ['Chest', '', '#REF!', '52'],
  ]);
});

test('columns and rows without measurements are reported', () => {
  const table = readPastedTable(buildClipboard('Point|M|Grade', 'Body', 'Chest|52|2'));

  expect(table.omittedNames).toEqual(['Grade', 'Body']);
});

test.each([
  [['Chest|50|52', 'Hem|48|50']],
  [['Length from high point shoulder|70|72', 'Hem|48|50']],
  [['50|52', '48|50']],
  [['Hello']],
])('%j has no header, so no table is guessed', lines => {
  expect(readPastedTable(buildClipboard(...lines))).toBeUndefined();
});
