import {describe, expect, test} from 'vitest';
import {buildWorkbook} from '../../support/stockSheets';
import {readCsvLines, readSummaries} from './readContent';

const HEADER = 'Style,Colour,Size,Qty';

async function readMergedRows(rows, ranges) {
  return readSummaries(
    await buildWorkbook({Stock: rows}, sheet => ranges.forEach(range => sheet.mergeCells(range))),
  );
}

describe('headers', () => {
  test.each([
    'STYLE NO. , color,SIZE,Q’ty',
    'Art. #,Colourway,Size,On hand (pcs)',
    'Style/Article,Colour,Size,Qty in stock',
    '款号/货号,颜色/花型,尺码/规格,剩余数量/件',
    '货号,颜 色,规格,库存数量（件）',
    '款号 Style,颜色/Colour,尺码(Size),数量 Qty',
  ])('%s is recognized', async header => {
    expect(await readCsvLines(header, 'K1,Red,M,5')).toEqual(['K1/Red/M=5']);
  });

  test('the closing balance of a movement sheet is the quantity', async () => {
    expect(await readCsvLines('款号,期初库存,入库数量,出库数量,结存数量', 'K1,10,5,3,12')).toEqual([
      'K1//=12',
    ]);
  });

  test('a style number is preferred to an SKU', async () => {
    expect(await readCsvLines('SKU,Style,Size,Qty', 'K1-M,K1,M,5')).toEqual(['K1//M=5']);
  });

  test('the name identifies a style when there is no style column', async () => {
    expect(await readCsvLines('品名,颜色,数量', '罗纹布,黑,5')).toEqual(['罗纹布/黑/=5']);
  });

  test('a column that numbers the rows is not the style', async () => {
    expect(await readCsvLines('编号,品名,数量', '1,罗纹布,5', '2,汗布,6')).toEqual([
      '罗纹布//=5',
      '汗布//=6',
    ]);
  });

  test('two equally likely quantity columns are left to the user', async () => {
    await expect(readCsvLines('款号,库存(广州),库存(杭州)', 'K1,5,6')).rejects.toThrow(
      'sheet_role_repeated',
    );
  });

  test('a count of dozens is not taken as the quantity', async () => {
    await expect(readCsvLines('Style,Colour,Qty (doz)', 'K1,Red,5')).rejects.toThrow(
      'sheet_quantity_column_missing',
    );
  });

  test('a repeated header is not a row of stock', async () => {
    expect(await readCsvLines(HEADER, 'K1,Red,M,5', HEADER, 'K2,Red,M,6')).toEqual([
      'K1/Red/M=5',
      'K2/Red/M=6',
    ]);
  });
});

describe('sizes across the columns', () => {
  test.each([
    ['XS', '3XL'],
    ['28', '30'],
    ['110cm', '120cm'],
    ['3-6M', '2T'],
    ['160/84A', '165/88A'],
    ['M码', '均码'],
  ])('%s and %s are sizes', async (first, second) => {
    expect(await readCsvLines(`Style,Colour,${first},${second},Total`, 'K1,Red,5,6,11')).toEqual([
      `K1/Red/${first}=5`,
      `K1/Red/${second}=6`,
    ]);
  });

  test('a blank or a dash yields no quantity, and 0 does', async () => {
    expect(await readCsvLines('Style,S,M,L', 'K1,,-,0')).toEqual(['K1//L=0']);
  });

  test('a merged two-row header is read', async () => {
    const rows = [
      ['款号', '颜色', '尺码', null, '合计'],
      [null, null, 28, 29],
      ['K1', '蓝', 5, 6, 11],
    ];

    expect(await readMergedRows(rows, ['A1:A2', 'B1:B2', 'C1:D1', 'E1:E2'])).toEqual([
      'K1/蓝/28=5',
      'K1/蓝/29=6',
    ]);
  });

  test('of several size groups, the one under a stock header is read', async () => {
    expect(await readCsvLines('款号,出库,,库存,', ',S,M,S,M', 'K1,1,2,5,6')).toEqual([
      'K1//S=5',
      'K1//M=6',
    ]);
  });

  test.each(['Style,Colour,28,30,32', ',,28,30,32', 'Jeans,,28,30,32'])(
    'the row %s changes the sizes below it',
    async row => {
      expect(await readCsvLines('Style,Colour,S,M,L', 'K1,Red,5,,', row, 'J1,Blue,,6,')).toEqual([
        'K1/Red/S=5',
        'J1/Blue/30=6',
      ]);
    },
  );

  test('a size is taken out of a longer header', async () => {
    expect(await readCsvLines('Style,Size S,M qty', 'K1,5,6')).toEqual(['K1//S=5', 'K1//M=6']);
  });

  test('heights directly below letter sizes do not replace them', async () => {
    expect(await readCsvLines('Style,S,M,L', ',160,165,170', 'K1,5,,')).toEqual(['K1//S=5']);
  });

  test('a total beside the price is not compared with the sizes', async () => {
    expect(await readCsvLines('Style,S,M,Price,Total', 'K1,5,,2.50,12.50')).toEqual(['K1//S=5']);
  });

  test('a pack ratio is reported, because its total differs', async () => {
    expect(await readCsvLines('Style,S,M,Cartons,Total', 'K1,1,2,10,30')).toEqual([
      'row 2: sheet_total_mismatch',
    ]);
  });

  test('a quantity merged across sizes is not spread over them', async () => {
    expect(
      await readMergedRows(
        [
          ['Style', 'S', 'M'],
          ['K1', 50],
        ],
        ['B2:C2'],
      ),
    ).toEqual(['row 2: sheet_quantity_merged', 'row 2: sheet_quantity_merged']);
  });
});

describe('cells that mean "as above"', () => {
  test.each([',,L,6', '同上,同上,L,6'])('the row %s continues the style and colour', async row => {
    expect(await readCsvLines(HEADER, 'K1,Red,M,5', row)).toEqual(['K1/Red/M=5', 'K1/Red/L=6']);
  });

  test('a merged style applies to each of its rows', async () => {
    expect(
      await readMergedRows(
        [
          ['Style', 'Colour', 'Qty'],
          ['K1', 'Red', 5],
          [null, 'Blue', 6],
        ],
        ['A2:A3'],
      ),
    ).toEqual(['K1/Red/=5', 'K1/Blue/=6']);
  });

  test('a new style does not take the colour above it', async () => {
    expect(await readCsvLines(HEADER, 'K1,Red,M,5', 'K2,,M,6')).toEqual(['K1/Red/M=5', 'K2//M=6']);
  });

  test('another product without a style number is reported', async () => {
    expect(await readCsvLines('Style,Name,Qty', 'K1,Tee,5', ',Polo,6')).toEqual([
      'K1//=5',
      'row 3: sheet_style_missing',
    ]);
  });

  test('styles that differ only in the case of İ are one style', async () => {
    expect(await readCsvLines(HEADER, 'İP1,Red,M,5', 'ip1,Red,M,6')).toEqual([
      'row 2: sheet_variant_repeated',
      'row 3: sheet_variant_repeated',
    ]);
  });

  test('a blank colour beside a repeated style is reported', async () => {
    expect(await readCsvLines(HEADER, 'K1,Red,M,5', 'K1,,L,6')).toEqual([
      'K1/Red/M=5',
      'row 3: sheet_colour_missing',
    ]);
  });
});

describe('rows that are not stock', () => {
  test.each([
    '合计,,,5',
    ',小 计,,5',
    'K1 Total,,,5',
    'Total K1,,,5',
    'Grand total:,,,5',
    ',,,5',
    ',,,(pcs)',
    'Prices exclude tax',
    '制表人：王,,审核：,李',
  ])('the row %s is skipped', async row => {
    expect(await readCsvLines(HEADER, 'K1,Red,M,5', '', row)).toEqual(['K1/Red/M=5']);
  });

  test('a colour that starts with "Total" is stock', async () => {
    expect(await readCsvLines(HEADER, 'K1,Total Eclipse,M,5')).toEqual(['K1/Total Eclipse/M=5']);
  });

  test('an unlabelled quantity that is not the sum is reported', async () => {
    expect(await readCsvLines(HEADER, 'K1,Red,M,5', ',,,9')).toEqual([
      'K1/Red/M=5',
      'row 3: sheet_style_missing',
    ]);
  });

  test('a pivot table’s subtotal is not read as a variant', async () => {
    expect(await readCsvLines('Style,Size,Qty', 'K1,,11', ',S,5', ',M,6')).toEqual([
      'row 2: sheet_size_missing',
      'K1//S=5',
      'K1//M=6',
    ]);
  });

  test('a section title merged across the table is skipped', async () => {
    expect(await readMergedRows([['Style', 'S', 'M'], ['Menswear'], ['K1', 5]], ['A2:C2'])).toEqual(
      ['K1//S=5'],
    );
  });
});

describe('several sheets', () => {
  const buildRows = style => [
    ['Style', 'Size', 'Qty'],
    [style, 'M', 5],
  ];

  test('every sheet of stock is read, and a cover sheet is not', async () => {
    const content = await buildWorkbook({
      Cover: [
        ['Company', 'Lanting'],
        ['Season', 'Spring'],
      ],
      Men: buildRows('K1'),
      Bags: [
        ['Style', 'Qty'],
        ['B1', 6],
      ],
    });

    expect(await readSummaries(content)).toEqual(['K1//M=5', 'B1//=6']);
  });

  test('a hidden sheet is left out', async () => {
    const content = await buildWorkbook(
      {Old: buildRows('K0'), Current: buildRows('K1')},
      oldSheet => {
        oldSheet.state = 'hidden';
      },
    );

    expect(await readSummaries(content)).toEqual(['K1//M=5']);
  });

  test('a summary by style is left out', async () => {
    const content = await buildWorkbook({
      Summary: [
        ['Style', 'Qty'],
        ['K1', 5],
      ],
      Detail: buildRows('K1'),
    });

    expect(await readSummaries(content)).toEqual(['K1//M=5']);
  });
});
