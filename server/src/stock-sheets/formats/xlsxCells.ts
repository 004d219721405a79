import {inRange, memoize} from 'es-toolkit';
import {format as formatNumber, isDateFormat, isValidFormat} from 'numfmt';
import {createTextCell, type Cell, type Cells} from './sheet';
import type {Attributes} from './xmlArchive';

/** The content of a `<c>` element. */
export interface CellElement {
  attributes: Attributes;
  value: string;
  formula?: string;
}

export interface CellLookups {
  sharedStrings: Cells;
  numberFormats: (string | undefined)[];
}

const EXCEL_PRECISION = 15;
/** ECMA-376 §18.8.30, including the East Asian ids. */
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
] as const;
const NUMBER_FORMATS_BY_ID: Record<number, string> = {2: '0.00', 4: '#,##0.00', 12: '# ?/?'};

/** Returns the built-in formats that change how a stock cell reads. */
export function getBuiltInFormat(id: number): string | undefined {
  const isDate = DATE_FORMAT_ID_RANGES.some(([first, last]) => inRange(id, first, last + 1));
  return isDate ? 'yyyy-mm-dd' : NUMBER_FORMATS_BY_ID[id];
}

/** Rich text has one `<t>` per run. A `<t>` inside `<rPh>` is a pronunciation guide. */
export function isStringContent(path: string[]): boolean {
  return path.at(-1) === 't' && path.at(-2) !== 'rPh';
}

/** Decodes the `_x000D_` escapes of a workbook string. */
export function createStringCell(content: string): Cell | undefined {
  return createTextCell(
    content.replace(/_x([\dA-F]{4})_/g, (_, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    ),
  );
}

const classifyFormat = memoize((format: string) => {
  if (/^(general|@)$/i.test(format) || !isValidFormat(format)) {
    return 'general';
  }
  return isDateFormat(format) ? 'date' : 'number';
});

function createNumberCell(value: string, format = 'General'): Cell {
  const number = Number(Number(value).toPrecision(EXCEL_PRECISION));
  const kind = classifyFormat(format);
  const formattedText = kind === 'general' ? '' : formatNumber(format, number).trim();
  const text = formattedText || String(number);
  return kind === 'date' ? {text, errorCode: 'sheet_cell_date'} : {text, number};
}

export function convertCell(
  {attributes: {t: type = 'n', s: styleIndex = '0'}, value, formula}: CellElement,
  {sharedStrings, numberFormats}: CellLookups,
): Cell | undefined {
  if (value === '') {
    const isUncalculated = formula !== undefined && type !== 'str';
    return isUncalculated ? {text: `=${formula}`, errorCode: 'sheet_cell_uncalculated'} : undefined;
  }
  switch (type) {
    case 'n':
      return createNumberCell(value, numberFormats[Number(styleIndex)]);
    case 's':
      return sharedStrings[Number(value)];
    case 'b':
      return {text: value === '1' ? 'TRUE' : 'FALSE'};
    case 'd':
      return {text: value, errorCode: 'sheet_cell_date'};
    case 'e':
      return {text: value, errorCode: 'sheet_cell_error'};
    default:
      return createStringCell(value);
  }
}
