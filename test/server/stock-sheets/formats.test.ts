import {SHEET_LIMITS} from '@seamlane/contract/stock-sheets';
import iconv from 'iconv-lite';
import JSZip from 'jszip';
import {describe, expect, test} from 'vitest';
import {buildWorkbook} from '../../support/stockSheets';
import {createImage} from '../../support/uploads';
import {readCsvLines, readEntries, readSummaries} from './readContent';

const HEADER = ['Style', 'Colour', 'Size', 'Qty'];
const WORKSHEET_ENTRY = 'xl/worksheets/sheet1.xml';

async function readWorkbookRow(row, edit?) {
  return readSummaries(await buildWorkbook({Stock: [HEADER, row]}, edit));
}

async function rewriteWorksheet(rewrite) {
  const zip = await JSZip.loadAsync(await buildWorkbook({Stock: [HEADER, ['K1', 'Red', 'M', 5]]}));
  zip.file(WORKSHEET_ENTRY, rewrite(await zip.file(WORKSHEET_ENTRY).async('string')));
  return zip.generateAsync({
    type: 'nodebuffer',
    compression: 'DEFLATE',
    compressionOptions: {level: 1},
  });
}

describe('CSV', () => {
  test.each([
    ['utf8', '款号,颜色,尺码,数量', '军绿'],
    ['utf16le', '款号,颜色,尺码,数量', '军绿'],
    ['utf16be', '款号,颜色,尺码,数量', '军绿'],
    ['gbk', '款号,颜色,尺码,数量', '军绿'],
    ['big5', '款號,顏色,尺碼,數量', '軍綠'],
    ['win1252', 'Style,Colour,Size,Qty', 'Crème'],
    ['win1252', 'Style,Colour,Size,Qty', 'Weiß Añil Salmão'],
    ['win1254', 'Style,Colour,Size,Qty', 'Kırmızı'],
    ['win1254', 'Style,Colour,Size,Qty', 'Şampanya'],
    ['win1254', 'Style,Colour,Size,Qty', 'Çağla'],
  ])('is read in %s', async (encoding, header, colour) => {
    const content = iconv.encode(`${header}\nK1,${colour},M,5\n`, encoding, {addBOM: true});

    expect(await readSummaries(content)).toEqual([`K1/${colour}/M=5`]);
  });

  test.each([',', ';', '\t', '|'])(
    'is split at %j below a title that has commas',
    async delimiter => {
      const summaries = await readCsvLines(
        'Stock, spring, all stores',
        HEADER.join(delimiter),
        ['K1', 'Red', 'M', 5].join(delimiter),
      );

      expect(summaries).toEqual(['K1/Red/M=5']);
    },
  );

  test('follows a sep= line', async () => {
    expect(await readCsvLines('sep=^', 'Style^Qty', 'K1^5')).toEqual(['K1//=5']);
  });

  test.each(['0042', '"=""0042"""', "'0042"])('keeps the leading zeros of %s', async style => {
    expect(await readCsvLines('Style,Qty', `${style},5`)).toEqual(['0042//=5']);
  });

  test('reports a quantity that an unquoted comma split', async () => {
    expect(await readCsvLines('Style,Qty', 'K1,1,200')).toEqual(['row 2: sheet_row_too_long']);
  });

  test('is refused at the row of an unclosed quote', async () => {
    await expect(readCsvLines('Style,Qty', '"K1,5', 'K2,6')).rejects.toMatchObject({
      code: 'sheet_quote_unclosed',
      values: {row: 2},
    });
  });
});

describe('XLSX', () => {
  test('a style number keeps the leading zeros of its number format', async () => {
    const summaries = await readWorkbookRow([42, 'Red', 38, 5], sheet => {
      sheet.getCell('A2').numFmt = '00000';
    });

    expect(summaries).toEqual(['00042/Red/38=5']);
  });

  test('a zero that its format shows as a dash is zero', async () => {
    const summaries = await readWorkbookRow(['K1', 'Red', 'M', 0], sheet => {
      sheet.getCell('D2').numFmt = '#,##0;-#,##0;"-"';
    });

    expect(summaries).toEqual(['K1/Red/M=0']);
  });

  test.each([
    [
      'rich text',
      [{richText: [{text: 'K'}, {text: '1', font: {bold: true}}]}, 'Red', 'M', 5],
      'K1/Red/M=5',
    ],
    ['a long numeric style', [6901234567892, 'Red', 'M', 5], '6901234567892/Red/M=5'],
    [
      'a formula',
      ['K1', 'Red', 'M', {formula: '0.07*100', result: 7.000000000000001}],
      'K1/Red/M=7',
    ],
    [
      'a formula without a result',
      ['K1', 'Red', 'M', {formula: '2+3'}],
      'row 2: sheet_cell_uncalculated',
    ],
    ['an error cell', ['K1', {error: '#N/A'}, 'M', 5], 'row 2: sheet_cell_error'],
    [
      'a size that became a date',
      ['K1', 'Red', new Date('2027-03-04'), 5],
      'row 2: sheet_cell_date',
    ],
  ])('reads %s', async (_name, row, expected) => {
    expect(await readWorkbookRow(row)).toEqual([expected]);
  });

  test('reads elements that have a namespace prefix', async () => {
    const content = await rewriteWorksheet(xml => xml.replace(/<(\/?)(?=\w)/g, '<$1x:'));

    expect(await readSummaries(content)).toEqual(['K1/Red/M=5']);
  });

  test('reads rows and cells that have no reference', async () => {
    const content = await rewriteWorksheet(xml => xml.replace(/ r="\w+"/g, ''));

    expect(await readSummaries(content)).toEqual(['K1/Red/M=5']);
  });
});

describe('refusals', () => {
  test('an .xls file is named as the old format', async () => {
    const content = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(512)]);

    await expect(readEntries(content)).rejects.toThrow('sheet_format_legacy');
  });

  test('a web page saved as .xls is named as the old format', async () => {
    await expect(
      readEntries('<html><table><tr><td>Style</td></tr></table></html>'),
    ).rejects.toThrow('sheet_format_legacy');
  });

  test('a photo is not a spreadsheet', async () => {
    await expect(readEntries(await createImage().png().toBuffer())).rejects.toThrow(
      'sheet_format_unsupported',
    );
  });

  test('a truncated workbook is damaged', async () => {
    const content = await buildWorkbook({Stock: [HEADER]});

    await expect(readEntries(content.subarray(0, 2000))).rejects.toThrow('sheet_damaged');
  });

  test.each(['', 'Style,Qty'])('the content %j is empty', async content => {
    await expect(readEntries(content)).rejects.toThrow('sheet_empty');
  });

  test('a zip bomb is too large', async () => {
    const content = await rewriteWorksheet(() =>
      Buffer.alloc(SHEET_LIMITS.uncompressedBytes + 1, ' '),
    );

    await expect(readEntries(content)).rejects.toThrow('sheet_too_large');
  });

  test('a zip bomb that declares a small size is damaged', async () => {
    const content = await rewriteWorksheet(() =>
      Buffer.alloc(SHEET_LIMITS.uncompressedBytes + 1, ' '),
    );
    // The uncompressed size lies 22 bytes before the entry's name in the central directory.
    content.writeUInt32LE(1000, content.lastIndexOf(WORKSHEET_ENTRY) - 22);

    await expect(readEntries(content)).rejects.toThrow('sheet_damaged');
  });

  test('one quantity past the limit is too large', async () => {
    const content = `Style,S,M,L,XL\n${'K1,1,1,1,1\n'.repeat(SHEET_LIMITS.quantities / 4)}K2,1`;

    await expect(readEntries(content)).rejects.toThrow('sheet_too_large');
  });
});
