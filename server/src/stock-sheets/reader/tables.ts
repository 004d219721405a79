import type {ColumnRole} from '@seamlane/contract/stock-sheets';
import {compact, isEqual, maxBy, memoize, range, uniq} from 'es-toolkit';
import {ApiError} from '../../platform/errors';
import {
  enforceLimit,
  isSameMerge,
  listDistinctCells,
  type Cells,
  type Sheet,
  type SheetRow,
} from '../formats/sheet';
import {detectRoles, type Column} from './columnRoles';
import {isSizeLabel, matchHeader} from './headerTerms';

/** The rows below one header. A sheet has several tables when its header changes on the way down. */
export interface Table {
  sheet: Sheet;
  columns: Column[];
  roles: ColumnRole[];
  rows: SheetRow[];
}

const UNKNOWN_HEADER_SEARCH_ROWS = 20;
/** Waist or shoe sizes, and heights in centimetres. */
const NUMERIC_SIZE_SCALES = [
  {minStart: 24, maxStart: 46, steps: [1, 2]},
  {minStart: 80, maxStart: 170, steps: [5, 10]},
];

const isNumeric = (text: string) => /^[\d.,]+$/.test(text);

function createTable(sheet: Sheet, columns: Column[], rows: SheetRow[] = []): Table {
  return {sheet, columns, roles: detectRoles(columns), rows};
}

/** A row of an export is read literally: it is never a header, a total or "as above". */
export function isExportedRow({roles}: Table, {cells}: SheetRow): boolean {
  return cells[roles.indexOf('exportedAt')] !== undefined;
}

function readColumns(cells: Cells): Column[] {
  return Array.from(cells, (cell, index) => ({
    header: cell && !isSameMerge(cell, cells[index - 1]) ? cell.text : '',
  }));
}

/** A header has the style and one more known column, or any three. A run of sizes counts as one. */
function isHeaderRow(cells: Cells, match: typeof matchHeader): boolean {
  const texts = listDistinctCells(cells).map(cell => cell.text);
  const roles = uniq(compact(texts.map(text => match(text)?.role)));
  const hasSizes =
    roles.length > 0 && !roles.includes('quantity') && texts.filter(isSizeLabel).length > 1;
  return roles.length + Number(hasSizes) >= (roles.includes('style') ? 2 : 3);
}

/** Returns the columns of a two-row header, or undefined when `lowerCells` is a row of stock. */
function readTwoRowColumns(upperCells: Cells, lowerCells: Cells): Column[] | undefined {
  const upperColumns = readColumns(upperCells);
  const upperRoles = detectRoles(upperColumns);
  const indexes = range(Math.max(upperCells.length, lowerCells.length));
  const subheaderIndexes = indexes.filter(
    index => lowerCells[index] && !isSameMerge(lowerCells[index], upperCells[index]),
  );
  const namesItem = subheaderIndexes.some(index =>
    ['style', 'name', 'colour'].includes(upperRoles[index] ?? ''),
  );
  const splitsGroup = subheaderIndexes.some(index => !upperColumns[index]?.header);
  if (namesItem || !splitsGroup) {
    return undefined;
  }
  return indexes.map(index =>
    subheaderIndexes.includes(index)
      ? {
          header: lowerCells[index]?.text ?? '',
          groupHeader: upperCells.slice(0, index + 1).findLast(Boolean)?.text,
        }
      : {header: upperColumns[index]?.header ?? ''},
  );
}

function isNumericSizeScale(labels: string[]): boolean {
  const start = Number(labels[0]);
  return (
    labels.length > 2 &&
    NUMERIC_SIZE_SCALES.some(
      ({minStart, maxStart, steps}) =>
        start >= minStart &&
        start <= maxStart &&
        steps.some(step => labels.every((label, index) => Number(label) === start + index * step)),
    )
  );
}

/** Returns new columns when `cells` restates only the sizes, as in `28 29 30` below `S M L`. */
function readRestatedSizes({columns, roles}: Table, cells: Cells): Column[] | undefined {
  const getText = (role: ColumnRole) => cells[roles.indexOf(role)]?.text ?? '';
  if (getText('colour') !== '' || /\d/.test(getText('style'))) {
    return undefined;
  }
  const labels = compact(roles.map((role, index) => role === 'sizeQuantity' && cells[index]?.text));
  const isLetterScale =
    labels.length > 0 &&
    labels.every(label => isSizeLabel(label) && !isNumeric(label.normalize('NFKC')));
  if (!isLetterScale && !isNumericSizeScale(labels)) {
    return undefined;
  }
  return columns.map((column, index) =>
    roles[index] === 'sizeQuantity' ? {header: cells[index]?.text ?? ''} : column,
  );
}

function findHeadedTables(sheet: Sheet): Table[] {
  const matchCachedHeader = memoize(matchHeader);
  const tables: Table[] = [];
  let subheaderRow: SheetRow | undefined;

  for (const [index, row] of sheet.rows.entries()) {
    if (row === subheaderRow) {
      continue;
    }
    const table = tables.at(-1);
    if (table && isExportedRow(table, row)) {
      table.rows.push(row);
      continue;
    }
    let columns = table && readRestatedSizes(table, row.cells);
    if (isHeaderRow(row.cells, matchCachedHeader)) {
      const nextRow = sheet.rows[index + 1];
      const twoRowColumns = nextRow && readTwoRowColumns(row.cells, nextRow.cells);
      subheaderRow = twoRowColumns && nextRow;
      columns = twoRowColumns ?? readColumns(row.cells);
    }
    // A header that is only repeated, as on each printed page, continues its table.
    if (!columns) {
      table?.rows.push(row);
    } else if (!isEqual(columns, table?.columns)) {
      enforceLimit('tables', tables.push(createTable(sheet, columns)));
    }
  }
  return tables;
}

/** Starts a table at the widest of the first rows, so that the user can map it by hand. */
function createUnrecognizedTable(sheet: Sheet): Table {
  const {rowNumber = 0, cells = []} =
    maxBy(
      sheet.rows.slice(0, UNKNOWN_HEADER_SEARCH_ROWS),
      row => listDistinctCells(row.cells).length,
    ) ?? {};
  const hasHeader = !cells.some(cell => cell && isNumeric(cell.text));
  const columns = readColumns(cells).map(column => (hasHeader ? column : {header: ''}));
  const firstRowNumber = hasHeader ? rowNumber + 1 : rowNumber;
  return createTable(
    sheet,
    columns,
    sheet.rows.filter(row => row.rowNumber >= firstRowNumber),
  );
}

export function findTables(sheets: Sheet[]): Table[] {
  const tables = sheets
    .flatMap(sheet => {
      const headedTables = findHeadedTables(sheet);
      return headedTables.length > 0 ? headedTables : createUnrecognizedTable(sheet);
    })
    .filter(table => table.rows.length > 0 && table.columns.length > 1);
  enforceLimit('tables', tables.length);
  if (tables.length === 0) {
    throw new ApiError('sheet_empty');
  }
  return tables;
}
