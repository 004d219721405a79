import type {ColumnRole} from '@seamlane/contract/stock-sheets';
import {compact, isEqual, maxBy, memoize, uniq} from 'es-toolkit';
import {ApiError} from '../../platform/errors';
import {enforceLimit, listDistinctCells, type Sheet, type SheetRow} from '../formats/sheet';
import {detectRoles, type Column} from './columnRoles';
import {
  isHeaderRow,
  isNumeric,
  readColumns,
  readRestatedSizes,
  readTwoRowColumns,
} from './headerRows';
import {matchHeader} from './headerTerms';

/** The rows below one header. A sheet has several tables when its header changes on the way down. */
export interface Table {
  sheet: Sheet;
  columns: Column[];
  roles: ColumnRole[];
  rows: SheetRow[];
}

const UNKNOWN_HEADER_SEARCH_ROWS = 20;

function createTable(sheet: Sheet, columns: Column[], rows: SheetRow[] = []): Table {
  return {sheet, columns, roles: detectRoles(columns), rows};
}

/** A row of an export is read literally: it is never a header, a total or "as above". */
export function isExportedRow({roles}: Table, {cells}: SheetRow): boolean {
  return cells[roles.indexOf('exportedAt')] !== undefined;
}

/** Matches a second naming of the sizes, such as `160 165 170` directly below `S M L`. */
function isSizeAliasRow(table: Table, {cells}: SheetRow): boolean {
  const hasTitle = cells[table.roles.indexOf('style')] !== undefined;
  const hasSeveralSizes = listDistinctCells(cells).length > 1;
  return (
    table.rows.length === 0 &&
    !hasTitle &&
    hasSeveralSizes &&
    readRestatedSizes(table, cells) !== undefined
  );
}

function findHeadedTables(sheet: Sheet): Table[] {
  const matchCachedHeader = memoize(matchHeader);
  const tables: Table[] = [];
  let subheaderRow: SheetRow | undefined;

  for (const [index, row] of sheet.rows.entries()) {
    const table = tables.at(-1);
    if (row === subheaderRow || (table && isSizeAliasRow(table, row))) {
      continue;
    }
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

export function listStyles({roles, rows}: Table): string[] {
  return uniq(compact(rows.map(row => row.cells[roles.indexOf('style')]?.text)));
}

/** A column such as `Item no.` or `编号` that counts 1, 2, 3 numbers the rows and is not the style. */
function ignoreSerialNumbers(table: Table): Table {
  if (!isEqual(listStyles(table).slice(0, 2), ['1', '2'])) {
    return table;
  }
  return {
    ...table,
    roles: detectRoles(table.columns.with(table.roles.indexOf('style'), {header: ''})),
  };
}

export function findTables(sheets: Sheet[]): Table[] {
  const tables = sheets
    .flatMap(sheet => {
      const headedTables = findHeadedTables(sheet);
      return headedTables.length > 0 ? headedTables : createUnrecognizedTable(sheet);
    })
    .filter(table => table.rows.length > 0 && table.columns.length > 1)
    .map(ignoreSerialNumbers);
  enforceLimit('tables', tables.length);
  if (tables.length === 0) {
    throw new ApiError('sheet_empty');
  }
  return tables;
}
