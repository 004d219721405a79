import {SHEET_LIMITS} from '@seamlane/contract/stock-sheets';
import {ApiError} from '../../platform/errors';

export interface Cell {
  /** What a spreadsheet displays. It is never empty: a blank cell is `undefined`. */
  text: string;
  /** The stored value of a numeric cell, which its format may round or hide. */
  number?: number;
  /** Why the cell cannot be used as a value. */
  errorCode?: 'sheet_cell_error' | 'sheet_cell_uncalculated' | 'sheet_cell_date';
  /** Every position of a merged range holds the same `Cell` object. */
  isMerged?: boolean;
}

export type Cells = (Cell | undefined)[];

export interface SheetRow {
  /** One-based, as a spreadsheet displays it. */
  rowNumber: number;
  cells: Cells;
}

export interface Sheet {
  format: 'xlsx' | 'csv';
  /** Empty for a CSV file. */
  name: string;
  isHidden: boolean;
  /** Blank rows are omitted. */
  rows: SheetRow[];
}

const IRREGULAR_WHITESPACE = /[^\S ]+/g;
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2060]/gu;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!)$/;

export function createTextCell(rawText: string): Cell | undefined {
  const text = rawText
    .replace(IRREGULAR_WHITESPACE, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .normalize();
  if (text === '') {
    return undefined;
  }
  return FORMULA_ERROR.test(text) ? {text, errorCode: 'sheet_cell_error'} : {text};
}

/** Converts a possibly sparse grid to its non-blank rows. */
export function listFilledRows(grid: Cells[]): SheetRow[] {
  return grid.flatMap((cells, index) => (cells.some(Boolean) ? {rowNumber: index + 1, cells} : []));
}

/** Returns whether two positions belong to one merged range. */
export function isSameMerge(left: Cell | undefined, right: Cell | undefined): boolean {
  return left === right && left?.isMerged === true;
}

/** Returns a row's non-blank cells, with each merged range once. */
export function listDistinctCells(cells: Cells): Cell[] {
  return cells.filter(
    (cell, index): cell is Cell => cell !== undefined && !isSameMerge(cell, cells[index - 1]),
  );
}

/** Throws a 413 error when `count` exceeds the named limit. */
export function enforceLimit(name: keyof typeof SHEET_LIMITS, count: number): void {
  if (count > SHEET_LIMITS[name]) {
    const {quantities, columns, tables} = SHEET_LIMITS;
    throw new ApiError('sheet_too_large', {quantities, columns, tables});
  }
}
