import {enforceLimit, type Cell, type Cells} from './sheet';
import {convertCell, isStringContent, type CellElement, type CellLookups} from './xlsxCells';
import type {XmlArchive} from './xmlArchive';

export interface Workbook extends CellLookups {
  archive: XmlArchive;
  /** The number of cells stored so far, over all worksheets. */
  cellCount: number;
}

interface Position {
  rowIndex: number;
  columnIndex: number;
}

/** Converts a reference such as `AB12` to zero-based indexes. */
function parseReference(reference: string): Position {
  const [, letters, digits] = /^([A-Z]+)([1-9]\d*)$/.exec(reference) ?? [];
  if (!letters) {
    throw new Error(`Invalid cell reference: ${reference}`);
  }
  const columnNumber = [...letters].reduce(
    (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  return {rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1};
}

function storeCell(
  workbook: Workbook,
  grid: Cells[],
  {rowIndex, columnIndex}: Position,
  cell: Cell,
) {
  workbook.cellCount += 1;
  enforceLimit('cells', workbook.cellCount);
  enforceLimit('rows', rowIndex + 1);
  enforceLimit('columns', columnIndex + 1);
  (grid[rowIndex] ??= [])[columnIndex] = cell;
}

function fillMergedRanges(workbook: Workbook, grid: Cells[], ranges: string[]) {
  // A range can span whole rows or columns, so it is clipped to the used area.
  const columnCount = grid.reduce((count, cells) => Math.max(count, cells.length), 0);
  for (const range of ranges) {
    const [start, end] = range.split(':').map(parseReference);
    const firstCell = start && grid[start.rowIndex]?.[start.columnIndex];
    if (!firstCell || !end) {
      continue;
    }
    const mergedCell = {...firstCell, isMerged: true};
    const lastRowIndex = Math.min(end.rowIndex, grid.length - 1);
    const lastColumnIndex = Math.min(end.columnIndex, columnCount - 1);
    for (let {rowIndex} = start; rowIndex <= lastRowIndex; rowIndex++) {
      for (let {columnIndex} = start; columnIndex <= lastColumnIndex; columnIndex++) {
        storeCell(workbook, grid, {rowIndex, columnIndex}, mergedCell);
      }
    }
  }
}

/** Reads a worksheet into a sparse grid. A row or cell without a reference follows the previous one. */
export async function readGrid(workbook: Workbook, entryName: string): Promise<Cells[]> {
  const grid: Cells[] = [];
  const mergedRanges: string[] = [];
  let position: Position = {rowIndex: -1, columnIndex: -1};
  let element: CellElement = {attributes: {}, value: ''};

  await workbook.archive.parseEntry(entryName, {
    onOpen(name, attributes) {
      const reference = attributes.r;
      if (name === 'row') {
        const rowIndex = reference ? Number(reference) - 1 : position.rowIndex + 1;
        position = {rowIndex, columnIndex: -1};
      } else if (name === 'c') {
        position = reference
          ? parseReference(reference)
          : {...position, columnIndex: position.columnIndex + 1};
        element = {attributes, value: ''};
      } else if (name === 'f') {
        element.formula = '';
      } else if (name === 'mergeCell' && attributes.ref) {
        mergedRanges.push(attributes.ref);
      }
    },
    onText(text, path) {
      if (path.at(-1) === 'v' || isStringContent(path)) {
        element.value += text;
      } else if (path.at(-1) === 'f') {
        element.formula = text;
      }
    },
    onClose(name) {
      const cell = name === 'c' && convertCell(element, workbook);
      if (cell) {
        storeCell(workbook, grid, position, cell);
      }
    },
  });
  fillMergedRanges(workbook, grid, mergedRanges);
  return grid;
}
