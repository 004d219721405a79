import type {ColumnRole} from '@seamlane/contract/stock-sheets';
import {compact, range, uniq, zipWith} from 'es-toolkit';
import {isSameMerge, listDistinctCells, type Cells} from '../formats/sheet';
import {detectRoles, type Column} from './columnRoles';
import {isColourName, isSizeLabel, type matchHeader} from './headerTerms';
import type {Table} from './tables';

/** Dress sizes, waist or shoe sizes, and heights in centimetres. */
const NUMERIC_SIZE_SCALES = [
  {minStart: 0, maxStart: 10, steps: [2]},
  {minStart: 24, maxStart: 46, steps: [1, 2]},
  {minStart: 80, maxStart: 170, steps: [5, 6, 10]},
];

export const isNumeric = (text: string) => /^[\d.,]+$/.test(text);

export function readColumns(cells: Cells): Column[] {
  return Array.from(cells, (cell, index) => ({
    header: cell && !isSameMerge(cell, cells[index - 1]) ? cell.text : '',
  }));
}

/** A header has the style and one more known column, or any three. A run of sizes or colours counts as one. */
export function isHeaderRow(cells: Cells, match: typeof matchHeader): boolean {
  const texts = listDistinctCells(cells).map(cell => cell.text);
  const roles = uniq(compact(texts.map(text => match(text)?.role)));
  const hasGrid =
    roles.length > 0 &&
    !roles.includes('quantity') &&
    [isSizeLabel, isColourName].some(isLabel => texts.filter(isLabel).length > 1);
  return roles.length + Number(hasGrid) >= (roles.includes('style') ? 2 : 3);
}

/** Returns the columns of a two-row header, or undefined when `lowerCells` is a row of stock. */
export function readTwoRowColumns(upperCells: Cells, lowerCells: Cells): Column[] | undefined {
  const upperColumns = readColumns(upperCells);
  const upperRoles = detectRoles(upperColumns);
  const indexes = range(Math.max(upperCells.length, lowerCells.length));
  const subheaderIndexes = indexes.filter(
    index => lowerCells[index] && !isSameMerge(lowerCells[index], upperCells[index]),
  );
  const isColourGroup = (index: number) =>
    upperRoles[index] === 'colour' && !upperColumns[index + 1]?.header;
  const namesItem = subheaderIndexes.some(
    index => ['style', 'name', 'colour'].includes(upperRoles[index] ?? '') && !isColourGroup(index),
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

/** In a table of plain names without colours, `Tee 80 90 100` is stock, not a title beside sizes. */
function canHaveTitles({roles, rows}: Table): boolean {
  const styleIndex = roles.indexOf('style');
  return (
    roles.includes('colour') || rows.some(({cells}) => /\d/.test(cells[styleIndex]?.text ?? ''))
  );
}

/** An unlabelled subtotal can rise as evenly as sizes do. */
function isSubtotal({roles, rows}: Table, cells: Cells): boolean {
  const readNumbers = (rowCells: Cells) =>
    roles.map((role, index) => (role === 'sizeQuantity' && Number(rowCells[index]?.text)) || 0);
  let remainders = readNumbers(cells);
  for (const row of rows.toReversed()) {
    remainders = zipWith(
      remainders,
      readNumbers(row.cells),
      (remainder, quantity) => remainder - quantity,
    );
    if (remainders.every(remainder => remainder === 0)) {
      return true;
    }
  }
  return false;
}

/** Returns new columns when `cells` restates only the sizes, as in `28 29 30` below `S M L`. */
export function readRestatedSizes(table: Table, cells: Cells): Column[] | undefined {
  const {columns, roles} = table;
  const getText = (role: ColumnRole) => cells[roles.indexOf(role)]?.text ?? '';
  if (getText('colour') !== '' || /\d/.test(getText('style'))) {
    return undefined;
  }
  const labels = compact(roles.map((role, index) => role === 'sizeQuantity' && cells[index]?.text));
  const isLetterScale =
    labels.length > 0 &&
    labels.every(label => isSizeLabel(label) && !isNumeric(label.normalize('NFKC')));
  const isNumericScale =
    isNumericSizeScale(labels) &&
    (getText('style') === '' || canHaveTitles(table)) &&
    !isSubtotal(table, cells);
  if (!isLetterScale && !isNumericScale) {
    return undefined;
  }
  // The new sizes can take columns that had no header.
  return range(Math.max(columns.length, cells.length)).map(index => {
    const column = columns[index];
    return column?.header && roles[index] !== 'sizeQuantity'
      ? column
      : {header: cells[index]?.text ?? ''};
  });
}
