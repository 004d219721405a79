import {
  timestampSchema,
  type Category,
  type CodedError,
  type Currency,
  type Unit,
} from '@seamlane/contract';
import {itemNameSchema, styleNumberSchema, variantLabelSchema} from '@seamlane/contract/stock';
import type {ColumnRole} from '@seamlane/contract/stock-sheets';
import {compact, inRange, sumBy} from 'es-toolkit';
import type {Cell} from '../formats/sheet';
import {
  abbreviateText,
  CellError,
  findCurrency,
  findUnit,
  isPlaceholder,
  readCategory,
  readCurrency,
  readPrice,
  readQuantity,
  readText,
  readUnit,
} from './cellValues';
import {capitalizeLetterSize} from './headerTerms';
import type {CellsByRole, QuantityCell, TableRow} from './tableRow';
import type {Table} from './tables';

/** One quantity of a file, or one row or cell that cannot be read. It has either `qty` or `fault`. */
export interface SheetEntry {
  sheetName: string;
  rowNumber: number;
  style: string;
  colour: string;
  size: string;
  qty?: number;
  fault?: CodedError;
  name?: string;
  category?: Category;
  unit?: Unit;
  price?: string;
  currency?: Currency;
  /** Set on the rows of a file that this server exported. */
  exportedAt?: string;
  source?: QuantityCell;
}

/** What a table's headers state for all of its rows, as in `Price (USD)` and `数量(米)`. */
export function readHeaderDefaults({columns, roles}: Table) {
  const getHeader = (role: ColumnRole) => columns[roles.indexOf(role)]?.header ?? '';
  const [, unitText = ''] = getHeader('quantity').split(/[(（/)）]/);
  return {currency: findCurrency(getHeader('price')), unit: findUnit(unitText)};
}

const TITLE_SEARCH_ROWS = 6;
const UNIT_NOTE = /(?:[单單]位|\bunits?) ?[:：] ?(\p{L}+)/iu;
const PACK_UNIT_NAME = /^(doz(ens?)?|cartons?|ctns?|box(es)?|packs?|[打箱手包]|[万萬千].)$/i;

/** Returns the unit that a title such as `单位：米` states, or a row of units below the header. */
export function findTableUnitCell({sheet, roles, rows: [firstRow]}: Table): Cell | undefined {
  const titleUnits = sheet.rows
    .filter(({rowNumber}) => inRange((firstRow?.rowNumber ?? 0) - rowNumber, 1, TITLE_SEARCH_ROWS))
    .flatMap(({cells}) => cells.map(cell => UNIT_NOTE.exec(cell?.text ?? '')?.[1]));
  const unitRowText = firstRow?.cells[roles.indexOf('quantity')]?.text.replace(/[()（）]/g, '');
  const text = compact([...titleUnits, unitRowText]).findLast(
    unit => findUnit(unit) ?? PACK_UNIT_NAME.test(unit),
  );
  return text === undefined ? undefined : {text};
}

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

function checkRowShape(table: Table, {cells, byRole}: TableRow) {
  const surplusCell = cells.slice(table.columns.length).find(Boolean);
  if (surplusCell && table.sheet.format === 'csv') {
    throw new CellError('sheet_row_too_long', surplusCell);
  }
  if (!byRole.style) {
    throw new CellError('sheet_style_missing');
  }
  if (!byRole.exportedAt && SCIENTIFIC_NOTATION.test(byRole.style.text)) {
    throw new CellError('sheet_style_rounded', byRole.style);
  }
}

function readRowDetails(cells: CellsByRole) {
  const {price, currency} = readPrice(cells.price);
  return {
    style: readText(cells.style, styleNumberSchema),
    colour: readText(cells.colour, variantLabelSchema),
    name: readText(cells.name, itemNameSchema) || undefined,
    category: readCategory(cells.category),
    unit: readUnit(cells.unit),
    price,
    currency: readCurrency(cells.currency) ?? currency,
    exportedAt: cells.exportedAt && timestampSchema.safeParse(cells.exportedAt.text).data,
  };
}

/** A wrong total reveals an unmapped size column, or a pack ratio in place of quantities. */
function checkRowTotal(totalCell: Cell | undefined, entries: SheetEntry[]) {
  const isComparable =
    totalCell && !totalCell.errorCode && !totalCell.isMerged && !isPlaceholder(totalCell);
  if (!isComparable || entries.some(entry => entry.fault || !entry.source?.gridHeader)) {
    return;
  }
  const sum = sumBy(entries, entry => entry.qty ?? 0);
  if (readQuantity(totalCell).qty !== sum) {
    throw new CellError('sheet_total_mismatch', totalCell, {sum});
  }
}

function createFaultyEntry(
  table: Table,
  row: TableRow,
  error: unknown,
  {colour, size}: CellsByRole = row.byRole,
): SheetEntry {
  if (!(error instanceof CellError)) {
    throw error;
  }
  return {
    sheetName: table.sheet.name,
    rowNumber: row.rowNumber,
    style: abbreviateText(row.byRole.style?.text ?? ''),
    colour: abbreviateText(colour?.text ?? ''),
    size: abbreviateText(size?.text ?? ''),
    fault: error.fault,
  };
}

function readQuantities(table: Table, row: TableRow): SheetEntry[] {
  const details = readRowDetails(row.byRole);
  return row.quantityCells.map(source => {
    const {colour = row.byRole.colour, size = row.byRole.size} = source.gridHeader ?? {};
    try {
      const {qty, unit = details.unit} = readQuantity(source.cell);
      return {
        sheetName: table.sheet.name,
        rowNumber: row.rowNumber,
        ...details,
        colour: details.colour || readText(colour, variantLabelSchema),
        size: capitalizeLetterSize(readText(size, variantLabelSchema)),
        qty,
        unit,
        source,
      };
    } catch (error) {
      return createFaultyEntry(table, row, error, {colour, size});
    }
  });
}

/** Returns one entry for each quantity of `row`, or a single entry when the whole row is faulty. */
export function readRowEntries(table: Table, row: TableRow): SheetEntry[] {
  if (row.quantityCells.length === 0) {
    return [];
  }
  try {
    checkRowShape(table, row);
    const entries = readQuantities(table, row);
    checkRowTotal(row.byRole.rowTotal, entries);
    return entries;
  } catch (error) {
    return [createFaultyEntry(table, row, error)];
  }
}
