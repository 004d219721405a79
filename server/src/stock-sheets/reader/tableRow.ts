import {normalizeTypedText} from '@seamlane/contract';
import type {ColumnRole} from '@seamlane/contract/stock-sheets';
import {isSameMerge, listDistinctCells, type Cell, type SheetRow} from '../formats/sheet';
import {isPlaceholder} from './cellValues';
import {extractSize} from './headerTerms';
import type {Table} from './tables';

export interface QuantityCell {
  cell: Cell;
  columnIndex: number;
  /** The column's header, when the table has one column for each size or colour. */
  gridHeader?: Pick<CellsByRole, 'size' | 'colour'>;
}

export type CellsByRole = Partial<Record<ColumnRole, Cell>>;

/** A sheet row seen through its table's column roles. */
export interface TableRow extends SheetRow {
  byRole: CellsByRole;
  /** Blank quantities are omitted: they leave stock unchanged. */
  quantityCells: QuantityCell[];
}

const TOTAL_LABEL =
  /^(grand |g[. ]+|sub[ -]?)?(totals?|ttl|sum)( qty| quantity| pcs| stock)? ?:?$|\s(sub)?total:?$|[合小总總共累] ?[计計]|[汇匯彙][总總]|^[总總]([数數]量?|件[数數]|[库庫]存):?$/i;
const TOTAL_PREFIX = /^(grand |sub[ -]?)?totals?[\s:(]/i;
const NOTE_PREFIX =
  /^((notes?|remarks?|date|signature|注|日期) ?:|(prepared|checked|approved) by|[备備][注註]|[说說]明|[制製]表|[审審]核|[盘盤][点點]人|(moq|tel|phone|contact)\b(?![ -]?\w)|起[订訂批]|[联聯][系繫絡]|[电電][话話])/i;
const MEASUREMENT_POINT =
  /^([胸腰臀][围圍]|[衣袖裤褲裙][长長]|肩[宽寬]|chest|bust|waist|hips?|shoulder|(body |sleeve )?length) ?(\(\w+\))?$/i;

export function mapRow({roles, columns}: Table, row: SheetRow): TableRow {
  const byRole: CellsByRole = {};
  const quantityCells: QuantityCell[] = [];
  roles.forEach((role, columnIndex) => {
    const cell = row.cells[columnIndex];
    byRole[role] = cell;
    if (cell && role === 'quantity') {
      quantityCells.push({cell, columnIndex});
    }
    // In a grid, a dash marks a size or a colour that the style does not come in.
    if (cell && (role === 'sizeQuantity' || role === 'colourQuantity') && !isPlaceholder(cell)) {
      const header = {text: extractSize(columns[columnIndex]?.header ?? '')};
      const gridHeader = role === 'sizeQuantity' ? {size: header} : {colour: header};
      quantityCells.push({cell, columnIndex, gridHeader});
    }
  });
  return {...row, byRole, quantityCells};
}

const matchesText = (pattern: RegExp, cell: Cell | undefined) =>
  cell !== undefined && pattern.test(normalizeTypedText(cell.text));

/** `Total Eclipse` is a colour, so a label that only starts with "Total" counts on a row without a variant. */
export function isTotalRow({cells, byRole: {style, name, colour, size}}: TableRow): boolean {
  const firstCell = cells.find(Boolean);
  if ([firstCell, style, colour, size].some(cell => matchesText(TOTAL_LABEL, cell))) {
    return true;
  }
  const namesVariant = [colour, size].some(cell => cell && !isSameMerge(cell, firstCell));
  return !namesVariant && (matchesText(TOTAL_PREFIX, firstCell) || matchesText(TOTAL_LABEL, name));
}

export function isUnlabelledRow({byRole: {style, name, colour, size}}: TableRow): boolean {
  return !(style ?? name ?? colour ?? size);
}

function isSizeChartRow({cells, byRole: {colour}, quantityCells}: TableRow): boolean {
  const labelCells = colour ? [colour] : cells.slice(0, quantityCells[0]?.columnIndex);
  return (
    quantityCells[0]?.gridHeader?.size !== undefined &&
    labelCells.some(cell => matchesText(MEASUREMENT_POINT, cell))
  );
}

/** Matches a remark, a signature line, a row of units or of a size chart, or a merged section title. */
export function isNoteRow(row: TableRow): boolean {
  const distinctCells = listDistinctCells(row.cells);
  const isBanner = distinctCells.length === 1 && row.cells.filter(Boolean).length > 1;
  const hasDigits = row.quantityCells.some(({cell}) => /\p{Nd}/u.test(cell.text));
  return (
    isBanner ||
    isSizeChartRow(row) ||
    (isUnlabelledRow(row) && !hasDigits) ||
    matchesText(NOTE_PREFIX, distinctCells[0])
  );
}
