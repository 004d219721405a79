import type {ColumnRole} from '@seamlane/contract/stock-sheets';
import {compact, range, uniq} from 'es-toolkit';
import {isSameMerge, listDistinctCells, type Cells} from '../formats/sheet';
import {detectRoles, type Column} from './columnRoles';
import {isSizeLabel, type matchHeader} from './headerTerms';

/** Waist or shoe sizes, and heights in centimetres. */
const NUMERIC_SIZE_SCALES = [
  {minStart: 24, maxStart: 46, steps: [1, 2]},
  {minStart: 80, maxStart: 170, steps: [5, 10]},
];

export const isNumeric = (text: string) => /^[\d.,]+$/.test(text);

export function readColumns(cells: Cells): Column[] {
  return Array.from(cells, (cell, index) => ({
    header: cell && !isSameMerge(cell, cells[index - 1]) ? cell.text : '',
  }));
}

/** A header has the style and one more known column, or any three. A run of sizes counts as one. */
export function isHeaderRow(cells: Cells, match: typeof matchHeader): boolean {
  const texts = listDistinctCells(cells).map(cell => cell.text);
  const roles = uniq(compact(texts.map(text => match(text)?.role)));
  const hasSizes =
    roles.length > 0 && !roles.includes('quantity') && texts.filter(isSizeLabel).length > 1;
  return roles.length + Number(hasSizes) >= (roles.includes('style') ? 2 : 3);
}

/** Returns the columns of a two-row header, or undefined when `lowerCells` is a row of stock. */
export function readTwoRowColumns(upperCells: Cells, lowerCells: Cells): Column[] | undefined {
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
export function readRestatedSizes(
  {columns, roles}: {columns: Column[]; roles: ColumnRole[]},
  cells: Cells,
): Column[] | undefined {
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
