import {compact, isEqual, maxBy, sortBy, sumBy} from 'es-toolkit';
import type {PageText} from '../extraction/documentText';

interface Point {
  x: number;
  y: number;
}

/** Clockwise from the top left. */
export type Corners = [Point, Point, Point, Point];

export interface TextBox {
  text: string;
  corners: Corners;
}

/** A run of text on a deskewed page. `start` and `end` are the midpoints of its left and right edges. */
interface Segment {
  text: string;
  start: Point;
  end: Point;
  height: number;
}

/** These distances are multiples of the text height. */
const MAX_ROW_OFFSET = 0.55;
const MAX_WORD_GAP = 0.8;
const MAX_SPLIT_LINE_OFFSET = 0.25;

const MIN_TABLE_CELLS = 3;
const EMPTY_CELL = '/';
const LABEL = /[:：]$/;

const getMidpoint = (first: Point, second: Point) => ({
  x: (first.x + second.x) / 2,
  y: (first.y + second.y) / 2,
});
const getCenterY = ({start, end}: Segment) => (start.y + end.y) / 2;

function getHorizontalOverlap(first: Segment, second: Segment): number {
  return Math.min(first.end.x, second.end.x) - Math.max(first.start.x, second.start.x);
}

function createSegment({
  text,
  corners: [topLeft, topRight, bottomRight, bottomLeft],
}: TextBox): Segment {
  return {
    text,
    start: getMidpoint(topLeft, bottomLeft),
    end: getMidpoint(topRight, bottomRight),
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
  };
}

function isSplitLine(leftCorners: Corners, rightCorners: Corners): boolean {
  const {end, height} = createSegment({text: '', corners: leftCorners});
  const {start} = createSegment({text: '', corners: rightCorners});
  const overlap = end.x - start.x;
  return (
    overlap > 0 && overlap < height && Math.abs(end.y - start.y) < MAX_SPLIT_LINE_OFFSET * height
  );
}

/** Joins detected boxes that overlap end to end. Read apart, the right half of 称 would add a 尔. */
export function joinSplitLines(boxes: Corners[]): Corners[] {
  const lines: Corners[] = [];
  for (const box of sortBy(boxes, [([topLeft]) => topLeft.x])) {
    const line = lines.find(corners => isSplitLine(corners, box));
    if (line) {
      line.splice(1, 2, box[1], box[2]);
    } else {
      lines.push([...box]);
    }
  }
  return lines;
}

/** Rotates the page by the mean direction of its lines, so that they are horizontal. */
function deskewSegments(segments: Segment[]): Segment[] {
  const angle = Math.atan2(
    sumBy(segments, ({start, end}) => end.y - start.y),
    sumBy(segments, ({start, end}) => end.x - start.x),
  );
  const rotatePoint = ({x, y}: Point) => ({
    x: x * Math.cos(angle) + y * Math.sin(angle),
    y: y * Math.cos(angle) - x * Math.sin(angle),
  });
  return segments.map(segment => ({
    ...segment,
    start: rotatePoint(segment.start),
    end: rotatePoint(segment.end),
  }));
}

function isSameRow(first: Segment, second: Segment): boolean {
  const [left, right] = first.start.x <= second.start.x ? [first, second] : [second, first];
  const height = (left.height + right.height) / 2;
  return (
    right.start.x > left.end.x - height &&
    Math.abs(right.start.y - left.end.y) < MAX_ROW_OFFSET * height
  );
}

/** Joins the segments of a row that are a word apart, and a label with its value. */
function joinCells(row: Segment[]): Segment[] {
  const cells: Segment[] = [];
  for (const segment of sortBy(row, [({start}) => start.x])) {
    const cell = cells.at(-1);
    const isValue = cell && LABEL.test(cell.text) && !LABEL.test(segment.text);
    if (
      cell &&
      (isValue ||
        segment.start.x - cell.end.x < MAX_WORD_GAP * Math.min(cell.height, segment.height))
    ) {
      cell.text += ` ${segment.text}`;
      cell.end = segment.end;
    } else {
      cells.push({...segment});
    }
  }
  return cells;
}

function groupRows(segments: Segment[]): Segment[][] {
  const rows: Segment[][] = [];
  for (const segment of sortBy(segments, [getCenterY])) {
    const row = rows.at(-1);
    const overlapsRow = row?.some(other => getHorizontalOverlap(other, segment) > segment.height);
    if (row && !overlapsRow && row.some(other => isSameRow(other, segment))) {
      row.push(segment);
    } else {
      rows.push([segment]);
    }
  }
  return rows.map(joinCells);
}

/** Splits `cells` at the widest gap between their extents on one axis, if there is a gap. */
function splitAtWidestGap(cells: Segment[], getExtent: (cell: Segment) => [number, number]) {
  const sortedCells = sortBy(cells, [cell => getExtent(cell)[0]]);
  const gaps = [];
  let coveredEnd = -Infinity;
  for (const [index, [start, end]] of sortedCells.map(getExtent).entries()) {
    if (index > 0 && start > coveredEnd) {
      gaps.push({index, width: start - coveredEnd});
    }
    coveredEnd = Math.max(coveredEnd, end);
  }
  const widestGap = maxBy(gaps, gap => gap.width);
  return widestGap && [sortedCells.slice(0, widestGap.index), sortedCells.slice(widestGap.index)];
}

/** Orders cells column by column with a recursive XY-cut. */
function orderByColumn(cells: Segment[]): Segment[] {
  const parts =
    splitAtWidestGap(cells, ({start, end}) => [start.x, end.x]) ??
    splitAtWidestGap(cells, cell => [
      getCenterY(cell) - cell.height / 4,
      getCenterY(cell) + cell.height / 4,
    ]);
  return parts ? parts.flatMap(orderByColumn) : sortBy(cells, [getCenterY]);
}

/** Joins the cells of each row with tabs. A table row keeps a tab for each of its empty cells. */
function formatRows(rows: Segment[][]): string[] {
  let columns: Segment[] = [];
  return rows.map(row => {
    const alignedCells = columns.map(column =>
      row.find(cell => getHorizontalOverlap(cell, column) > 0),
    );
    const isTableRow = row.length >= MIN_TABLE_CELLS && isEqual(compact(alignedCells), row);
    if (!isTableRow) {
      columns = row;
    }
    return (isTableRow ? alignedCells : row).map(cell => cell?.text ?? EMPTY_CELL).join('\t');
  });
}

export function arrangeText(textBoxes: TextBox[]): PageText {
  const rows = groupRows(deskewSegments(textBoxes.map(createSegment)));
  return {
    byRow: formatRows(rows),
    byColumn: orderByColumn(rows.flat()).map(cell => cell.text),
  };
}
