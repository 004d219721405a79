import {
  timestampSchema,
  type Category,
  type CodedError,
  type Currency,
  type Unit,
} from '@seamlane/contract';
import {itemNameSchema, styleNumberSchema, variantLabelSchema} from '@seamlane/contract/stock';
import type {ColumnRole} from '@seamlane/contract/stock-sheets';
import {sumBy} from 'es-toolkit';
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
  if (!isComparable || entries.some(entry => entry.fault || !entry.source?.sizeHeader)) {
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
  sizeCell = row.byRole.size,
): SheetEntry {
  if (!(error instanceof CellError)) {
    throw error;
  }
  return {
    sheetName: table.sheet.name,
    rowNumber: row.rowNumber,
    style: abbreviateText(row.byRole.style?.text ?? ''),
    colour: abbreviateText(row.byRole.colour?.text ?? ''),
    size: abbreviateText(sizeCell?.text ?? ''),
    fault: error.fault,
  };
}

function readQuantities(table: Table, row: TableRow): SheetEntry[] {
  const details = readRowDetails(row.byRole);
  return row.quantityCells.map(source => {
    const sizeCell = source.sizeHeader ?? row.byRole.size;
    try {
      const {qty, unit = details.unit} = readQuantity(source.cell);
      const size = capitalizeLetterSize(readText(sizeCell, variantLabelSchema));
      return {
        sheetName: table.sheet.name,
        rowNumber: row.rowNumber,
        ...details,
        size,
        qty,
        unit,
        source,
      };
    } catch (error) {
      return createFaultyEntry(table, row, error, sizeCell);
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
