import {parseLength, type LengthUnit} from '@seamlane/contract/tech-packs';
import {compact, isEqual, maxBy, partition, range, sumBy, uniq} from 'es-toolkit';
import Papa from 'papaparse';
import {classifyHeading, findNamedUnit, readSizeName, type HeadingKind} from './headings';
import {isBlankCell, type Sheet} from './sheet';

export interface PastedTable extends Omit<Sheet, 'unit'> {
  /** Undefined when the text does not say. */
  unit: LengthUnit | undefined;
  /** The columns and rows that hold no measurements. */
  omittedNames: string[];
}

interface Column {
  index: number;
  heading: string;
  kind: HeadingKind;
}

/** One way to read the text: a grid, and the row of it that names the sizes. */
interface Layout {
  grid: string[][];
  headerIndex: number;
  columns: Column[];
}

const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_TITLE_ROWS = 30;
const TOTAL_LABEL = /^(total|合计|总计)[:：]?$/i;
const FRACTION = /\d\s*[/⁄]\s*\d|[¼-¾⅛-⅞]/;

/** A row of values also looks like numeric sizes, so words count for more. */
const HEADING_SCORES: Record<HeadingKind, number> = {
  name: 2,
  tolerance: 3,
  ignored: 2,
  namedSize: 3,
  numericSize: 1,
  unknown: 0,
  blank: 0,
};

/** Splits clipboard text into cells. Excel quotes a cell that holds a line break or a quote. */
export function splitCells(text: string, delimiter = '\t'): string[][] {
  const lines = text.replace(/\r\n?/g, '\n').replace(/\n+$/, '');
  return Papa.parse<string[]>(lines, {delimiter}).data.map(row =>
    row.map(cell =>
      cell
        .normalize('NFC')
        .replace(/\p{Cf}/gu, '')
        .replace(/\s+/g, ' ')
        .trim(),
    ),
  );
}

function transposeGrid(grid: string[][]): string[][] {
  const columnCount = maxBy(grid, row => row.length)?.length ?? 0;
  return range(columnCount).map(index => grid.map(row => row[index] ?? ''));
}

const isSizeColumn = ({kind}: Column) => kind === 'namedSize' || kind === 'numericSize';
/** Millimetres admit the widest range of numbers. */
const isLength = (text: string) => parseLength(text, 'mm') !== undefined;
const isPointName = (text: string) => /\p{L}/u.test(text) && classifyHeading(text) === 'unknown';
const selectCells = (row: string[], columns: Column[]) =>
  columns.map(({index}) => row[index] ?? '');

/** A header has sizes above rows of a point and its lengths, and is not itself such a row. */
function isPlausibleHeader({grid, headerIndex, columns}: Layout): boolean {
  const kinds = columns.map(column => column.kind);
  const hasKeyword = kinds.some(
    kind => kind === 'namedSize' || kind === 'name' || kind === 'tolerance',
  );
  const sizeColumns = columns.filter(isSizeColumn);
  const valueRows = grid
    .slice(headerIndex + 1)
    .filter(row => selectCells(row, sizeColumns).some(isLength));
  const namedRows = valueRows.filter(row => row.slice(0, sizeColumns[0]?.index).some(isPointName));
  return namedRows.length > valueRows.length / 2 && (hasKeyword || !kinds.includes('unknown'));
}

/** Tries each delimiter, with sizes across and with sizes down, and keeps the likeliest header. */
function findLayout(text: string): Layout | undefined {
  const grids = DELIMITERS.map(delimiter => splitCells(text, delimiter)).flatMap(grid => [
    grid,
    transposeGrid(grid),
  ]);
  const layouts = grids.flatMap(grid =>
    grid.slice(0, MAX_TITLE_ROWS).map((row, headerIndex) => ({
      grid,
      headerIndex,
      columns: row.map((heading, index) => ({index, heading, kind: classifyHeading(heading)})),
    })),
  );
  return maxBy(layouts.filter(isPlausibleHeader), ({columns}) =>
    sumBy(columns, ({kind}) => HEADING_SCORES[kind]),
  );
}

/** Excel copies a heading that is merged over two rows into the upper row only. */
function completeHeadings({grid, headerIndex, columns}: Layout): Column[] {
  return transposeGrid(grid).map((cells, index) => {
    const heading = cells[headerIndex - 1] ?? '';
    const kind = classifyHeading(heading);
    const column = columns[index] ?? {index, heading: '', kind: 'blank'};
    return column.kind === 'blank' && (kind === 'tolerance' || kind === 'ignored')
      ? {index, heading, kind}
      : column;
  });
}

function assignColumns(columns: Column[], bodyRows: string[][]) {
  const firstSizeIndex = columns.findIndex(isSizeColumn);
  const listCells = ({index}: Column) => compact(bodyRows.map(row => row[index]));
  const holdsLengths = (column: Column) =>
    listCells(column).filter(isLength).length > listCells(column).length / 2;
  const unassigned = columns.filter(
    column =>
      !isSizeColumn(column) &&
      column.kind !== 'tolerance' &&
      column.kind !== 'ignored' &&
      listCells(column).length > 0,
  );
  const names = unassigned.filter(column => column.index < firstSizeIndex && !holdsLengths(column));
  const lastNameIndex = names.at(-1)?.index ?? firstSizeIndex;
  // A column of lengths under an unfamiliar heading, such as "Petite", is a size too.
  const sizes = columns.filter(
    column =>
      isSizeColumn(column) ||
      (unassigned.includes(column) && column.index > lastNameIndex && holdsLengths(column)),
  );
  const tolerances = columns.filter(column => column.kind === 'tolerance');
  const omitted = columns.filter(column => ![...names, ...sizes, ...tolerances].includes(column));
  return {names, sizes, tolerances, omitted};
}

/** Separate plus and minus columns become one value when they agree, and otherwise an invalid cell. */
function joinTolerances(cells: string[]): string {
  if (cells.length === 1) {
    return cells.join();
  }
  return uniq(compact(cells).map(cell => cell.replace(/^[+-]\s*/, ''))).join(' | ');
}

/** Reads a measurement table that was copied from a spreadsheet. Cells keep their text, valid or not. */
export function readPastedTable(text: string): PastedTable | undefined {
  const layout = findLayout(text);
  if (!layout) {
    return undefined;
  }
  const {grid, headerIndex} = layout;
  const header = grid[headerIndex] ?? [];
  const bodyRows = grid.slice(headerIndex + 1).filter(row => !isEqual(row, header));
  const {names, sizes, tolerances, omitted} = assignColumns(completeHeadings(layout), bodyRows);
  const [textRows, valueRows] = partition(
    bodyRows,
    row => selectCells(row, sizes).every(isBlankCell) || row.some(cell => TOTAL_LABEL.test(cell)),
  );

  const namedUnit =
    findNamedUnit(header) ?? findNamedUnit([...grid.slice(0, headerIndex), ...textRows].flat());
  const hasFractions = valueRows.some(row =>
    selectCells(row, sizes).some(cell => FRACTION.test(cell)),
  );
  const unit = namedUnit ?? (hasFractions ? 'in' : undefined);
  const appendUnit = (cell: string) => (unit === 'mm' && /\d$/.test(cell) ? `${cell} mm` : cell);

  return {
    unit: unit === 'mm' ? 'cm' : unit,
    sizes: sizes.map(column => readSizeName(column.heading)),
    rows: valueRows.map(row => [
      compact(selectCells(row, names)).join(' '),
      ...[joinTolerances(selectCells(row, tolerances)), ...selectCells(row, sizes)].map(appendUnit),
    ]),
    omittedNames: uniq(
      compact([
        ...omitted.map(column => column.heading),
        ...textRows.map(row => row.find(cell => !isBlankCell(cell))),
      ]),
    ),
  };
}
