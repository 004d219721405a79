import {describe, expect, test} from 'vitest';
import {readCsvLines, readEntries} from './readContent';

describe('colours across the columns', () => {
  test.each([
    ['黑色', '藏青'],
    ['Navy', 'Heather Grey'],
  ])('%s and %s are colours', async (first, second) => {
    expect(await readCsvLines(`Style,Size,${first},${second},Total`, 'K1,M,5,6,11')).toEqual([
      `K1/${first}/M=5`,
      `K1/${second}/M=6`,
    ]);
  });

  test('any header under "Colour" is a colour', async () => {
    expect(await readCsvLines('Style,Colour,', ',Mist,Dusk', 'K1,5,6')).toEqual([
      'K1/Mist/=5',
      'K1/Dusk/=6',
    ]);
  });

  test('an unrecognized last colour is reported, because the total differs', async () => {
    expect(await readCsvLines('Style,Black,Navy,Dusk,Total', 'K1,1,2,3,6')).toEqual([
      'row 2: sheet_total_mismatch',
    ]);
  });
});

describe('colour and size in one column', () => {
  test.each([
    ['颜色及规格', '黑色;165/88A', 'K1/黑色/165/88A=5'],
    ['销售属性', '尺码:M;颜色分类:黑色', 'K1/黑色/M=5'],
    ['Colour/Size', 'Off-white / XL', 'K1/Off-white/XL=5'],
    ['Colour/Size', 'Dark red', 'K1/Dark red/=5'],
  ])('under %s, %s is read as %s', async (header, variant, expected) => {
    expect(await readCsvLines(`Style,${header},Qty`, `K1,${variant},5`)).toEqual([expected]);
  });
});

describe('sizes that change down the sheet', () => {
  test('a longer run of sizes after a shorter one keeps all its columns', async () => {
    const lines = ['Style,Colour,S,M', ',,F,', 'C1,Red,5,', ',,M,L', 'K1,Red,,6'];

    expect(await readCsvLines(...lines)).toEqual(['C1/Red/F=5', 'K1/Red/L=6']);
  });

  test('dress sizes replace letter sizes', async () => {
    const lines = ['Style,Colour,S,M,L', 'K1,Red,5,,', ',,8,10,12', 'D1,Red,6,,'];

    expect(await readCsvLines(...lines)).toEqual(['K1/Red/S=5', 'D1/Red/8=6']);
  });

  test('an evenly rising subtotal is not sizes', async () => {
    const lines = ['Style,Colour,S,M,L', 'K1,Red,8,10,12', ',,8,10,12', 'K2,Red,6,,'];

    expect(await readCsvLines(...lines)).toContain('K2/Red/S=6');
  });

  test('evenly rising quantities of a named product are not sizes', async () => {
    expect(await readCsvLines('Product,S,M,L', 'Tee,80,90,100')).toEqual([
      'Tee//S=80',
      'Tee//M=90',
      'Tee//L=100',
    ]);
  });
});

describe('packs', () => {
  test.each(['Style,Qty,Ctns,Total pcs', '货号,件数,每件数量,总数量'])(
    'the user chooses the quantity column of %s',
    async header => {
      await expect(readCsvLines(header, 'K1,24,10,240')).rejects.toThrow('sheet_role_repeated');
    },
  );

  test("a ratio is compared with the last total, not one carton's", async () => {
    expect(await readCsvLines('Style,S,M,Pcs,Cartons,Total', 'K1,1,2,3,10,30')).toEqual([
      'row 2: sheet_total_mismatch',
    ]);
  });

  test('sizes under "Ratio" are not quantities', async () => {
    await expect(
      readCsvLines('Style,Colour,Ratio,,Cartons', ',,S,M,', 'K1,Red,1,2,10'),
    ).rejects.toThrow('sheet_quantity_column_missing');
  });

  test.each([
    ['单位：打', 'Style,Qty'],
    ['Style,Qty', ',(doz)'],
  ])('dozens stated by the rows %s and %s are reported', async (first, second) => {
    expect(await readCsvLines(first, second, 'K1,5')).toEqual(['row 3: sheet_unit_unknown']);
  });

  test("a title's unit applies to its table", async () => {
    expect(await readEntries('单位：米\n货号,数量\nK1,5')).toMatchObject([{qty: 5, unit: 'm'}]);
  });
});

describe('stock movements', () => {
  test('only the balance row of a ledger is read', async () => {
    expect(await readCsvLines('款号,项目,数量', 'K1,入库,10', ',出库,3', ',库存,7')).toEqual([
      'K1//=7',
    ]);
  });

  test('a ledger without a balance is refused', async () => {
    await expect(readCsvLines('款号,类型,数量', 'K1,入库,10', 'K2,出库,3')).rejects.toThrow(
      'sheet_movements_only',
    );
  });

  test('the quantity under the closing balance is read', async () => {
    const lines = ['款号,颜色,入库,,期末结存,', ',,数量,金额,数量,金额', 'K1,黑,50,500,30,300'];

    expect(await readCsvLines(...lines)).toEqual(['K1/黑/=30']);
  });

  test('a sold quantity is not the stock', async () => {
    expect(await readCsvLines('Style,Qty (sold),Available', 'K1,90,10')).toEqual(['K1//=10']);
  });
});

test.each(['G. Total,,5,', '总库存,,5,', '起订量,,50,', '胸围,,96,100', 'Chest (cm),,96,100'])(
  'the row %s below the stock is skipped',
  async row => {
    expect(await readCsvLines('Style,Colour,S,M', 'K1,Red,5,', row)).toEqual(['K1/Red/S=5']);
  },
);
