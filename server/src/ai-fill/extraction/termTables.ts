import {sortBy} from 'es-toolkit';
import {compileKeywords, findOccurrences} from './keywords';
import {MOQ_LABEL} from './terms';

const COLUMN_HEADERS = {
  moq: new RegExp(MOQ_LABEL, 'iu'),
  dispatchDays: compileKeywords(
    '交货?期|货期|[发出交]货|(生产|大货)周期',
    '(?<!sample )lead time|delivery|d[ie]spatch|ships in|production (time|days)|turnaround',
  ),
  other: compileKeywords(
    '[单批发厂售]价|价格|库存|克重|门幅|打样',
    'price|fob(?! price)|exw(?! price)|(in )?stock|weight|width|sample',
  ),
};
/** A number or a range that is a whole cell, with an optional currency before it and unit after it. */
const NUMERIC_CELL =
  /(?<=^|\s)(?:US)?[$¥€£]?\d[\d,.]*(?: ?[-~] ?\d[\d,.]*)?(?<unit> ?(?:[件套条双顶个米码元天周克]|公斤|小时|pcs|pairs|sets|kg|gsm|cm|[mg]|(?:working )?days?|weeks?|hours)\S{0,4})?(?=\s|$)/i;
const HEADER_UNIT = /^[^\s(（]{0,3} ?[(（]([^)）]+)[)）]/;
const LABEL_UNIT = /[(（](天|周|(?:working )?days|weeks)[)）]([:：\s]+\d+(?: ?[-~] ?\d+)?)$/i;

const TERM_LABEL = `(?:${MOQ_LABEL}|${COLUMN_HEADERS.dispatchDays.source})`;
const LONE_LABEL = `[^\\d\\n]{0,12}${TERM_LABEL}[^\\d\\n]{0,6}`;
const STACKED_LABEL = new RegExp(
  `^(?<upperLabel>${LONE_LABEL})\\n(?<lowerValue>\\d.*)|^(?<upperValue>\\d[\\d,.~-]* ?\\p{L}{1,6})\\n(?<lowerLabel>${LONE_LABEL})$`,
  'gimu',
);
const QUESTION = new RegExp(
  `(?<question>(?:${TERM_LABEL}|(?:production|bulk orders?) take)[^\\d\\n.。?？]{0,30})[?？]\\s*(?:(?:a\\d*|re|答)[:：.] ?)?`,
  'giu',
);

interface Column {
  name: string;
  unit: string | undefined;
  cellIndex: number;
}

const getCellIndex = (precedingText: string) => precedingText.split('\t').length - 1;

/** Returns the numeric columns of a header row that has a MOQ or a dispatch time, or undefined. */
function parseHeader(row: string): Column[] | undefined {
  const labels = Object.entries(COLUMN_HEADERS).flatMap(([name, pattern]) =>
    findOccurrences(row, pattern).map(label => ({...label, name})),
  );
  const isHeader =
    !/[\d。，、,:：]|\.$/.test(row) &&
    row.split(/\s/).length >= 3 &&
    labels.some(({name}) => name !== 'other');
  if (!isHeader) {
    return undefined;
  }
  return sortBy(labels, ['index']).map(({name, before, after}) => ({
    name,
    unit: HEADER_UNIT.exec(after)?.[1],
    cellIndex: getCellIndex(before),
  }));
}

export function isTableHeader(row: string): boolean {
  return parseHeader(row) !== undefined;
}

function labelRow(row: string, header: {columns: Column[]; cellCount: number}): string {
  const numbers = findOccurrences(row, NUMERIC_CELL);
  const hasAlignedCells = header.cellCount > 1 && row.split('\t').length === header.cellCount;

  // Editing from the right keeps the indexes of the remaining numbers.
  return numbers.reduceRight((labelledRow, {text, index, before, groups}, numberIndex) => {
    // A PDF text layer has no cell boundaries. Style and row numbers come first, so count from the right.
    const column = hasAlignedCells
      ? header.columns.find(({cellIndex}) => cellIndex === getCellIndex(before))
      : header.columns[header.columns.length - numbers.length + numberIndex];
    if (
      !column ||
      column.name === 'other' ||
      (!hasAlignedCells && numbers.length < header.columns.length)
    ) {
      return labelledRow;
    }
    const [label, defaultUnit] = column.name === 'moq' ? ['MOQ', ''] : ['dispatch', 'days'];
    const unit = groups.unit ? '' : (column.unit ?? defaultUnit);
    return `${labelledRow.slice(0, index)}\t${label} ${text} ${unit}\t${labelledRow.slice(index + text.length)}`;
  }, row);
}

/** Rewrites "Lead time (days): 45" as "Lead time: 45 days". */
export function moveLabelUnit(line: string): string {
  return line.replace(LABEL_UNIT, '$2 $1');
}

/** Joins a lone label such as "MOQ" with the value below or above it, and a question with its answer. */
export function joinStackedLabels(lines: string[]): string[] {
  return lines
    .join('\n')
    .replace(QUESTION, '$<question>: ')
    .replace(STACKED_LABEL, '$<upperLabel>$<lowerLabel> $<lowerValue>$<upperValue>')
    .split('\n');
}

/** Rewrites a table that has one column per work mode, so that each value follows its mode and its label. */
export function labelModeColumns(
  rows: string[],
  listModeNames: (row: string) => string[],
): string[] {
  let modeNames: string[] = [];
  return rows.map(row => {
    const numbers = findOccurrences(row, NUMERIC_CELL);
    if (numbers.length === 0) {
      modeNames = listModeNames(row);
    }
    if (
      modeNames.length < 2 ||
      numbers.length !== modeNames.length ||
      numbers[0]?.after.trim().match(/^\D/)
    ) {
      return row;
    }
    return numbers
      .map(({text}, index) => `${modeNames[index]} ${numbers[0]?.before}${text}`)
      .join('; ');
  });
}

/** Copies a table's MOQ and dispatch headers into its rows, so that each row reads as a sentence. */
export function labelTableRows(rows: string[]): string[] {
  let header: Parameters<typeof labelRow>[1] | undefined;
  return rows.map(row => {
    const columns = parseHeader(row);
    if (columns) {
      header = {columns, cellCount: row.split('\t').length};
      return row;
    }
    const isProse = /[，。:：]|[a-z]\.$/.test(row);
    return header && !isProse ? labelRow(row, header) : row;
  });
}
