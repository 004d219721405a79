import {splitTextLines} from '@seamlane/contract/tech-packs';
import {range, sumBy} from 'es-toolkit';
import {CHANGED_STYLE, COLORS, drawSectionTitle, type PageFlow} from './flow';
import {drawLines, getLineHeight, wrapText, type TextStyle} from './typography';

interface Column extends Omit<TextStyle, 'size'> {
  heading: string;
  width: number;
}

interface Cell {
  text: string;
  isChanged?: boolean;
}

interface CellLayout {
  lines: string[];
  width: number;
  style: TextStyle;
  background: string;
}

const CELL_STYLE: TextStyle = {size: 8.5};
const VERTICAL_PADDING = 3.5;
/** About three rows of one line. */
const MIN_HEIGHT_AFTER_HEADER = 56;
/** What fits a landscape page below the title and the tallest header. */
const MAX_ROW_LINES = 24;

/** Centred cells hold numbers in narrow columns. */
const getHorizontalPadding = ({align}: TextStyle) => (align === 'center' ? 1 : 6);

function layOutRow(
  flow: PageFlow,
  columns: Column[],
  row: Cell[],
  background: string,
): CellLayout[] {
  return columns.map(({heading, width, ...columnStyle}, index) => {
    const {text = '', isChanged = false} = row[index] ?? {};
    const style = {...CELL_STYLE, ...columnStyle, ...(isChanged && CHANGED_STYLE)};
    const lines = splitTextLines(text).flatMap(paragraph =>
      wrapText(flow.document, paragraph, width - 2 * getHorizontalPadding(style), style),
    );
    return {lines, width, style, background: isChanged ? COLORS.highlight : background};
  });
}

const countRowLines = (cells: CellLayout[]) => Math.max(...cells.map(cell => cell.lines.length));

const getRowHeight = (cells: CellLayout[]) =>
  countRowLines(cells) * getLineHeight(CELL_STYLE) + 2 * VERTICAL_PADDING;

/** Splits a row that could be taller than a page into several rows. */
function splitTallRow(cells: CellLayout[]): CellLayout[][] {
  return range(0, countRowLines(cells), MAX_ROW_LINES).map(start =>
    cells.map(cell => ({...cell, lines: cell.lines.slice(start, start + MAX_ROW_LINES)})),
  );
}

function drawRow(flow: PageFlow, cells: CellLayout[]): void {
  const {document} = flow;
  const height = getRowHeight(cells);
  const row = flow.allocateBlock(height);
  let {x} = row;
  for (const {lines, width, style, background} of cells) {
    const padding = getHorizontalPadding(style);
    const y = row.y + (height - lines.length * getLineHeight(style)) / 2;
    document.lineWidth(0.5).rect(x, row.y, width, height).fillAndStroke(background, COLORS.rule);
    drawLines(document, lines, {x: x + padding, y, width: width - 2 * padding}, style);
    x += width;
  }
}

/** Draws a titled table. The title and header repeat on each page. */
export function drawTableSection(
  flow: PageFlow,
  title: string,
  columns: Column[],
  rows: Cell[][],
): void {
  const header = layOutRow(
    flow,
    columns.map(column => ({...column, isBold: true, color: COLORS.text})),
    columns.map(column => ({text: column.heading})),
    COLORS.chip,
  );
  const layouts = rows.flatMap((row, index) =>
    splitTallRow(layOutRow(flow, columns, row, index % 2 === 0 ? COLORS.card : COLORS.page)),
  );
  const leadingHeight = Math.min(MIN_HEIGHT_AFTER_HEADER, sumBy(layouts, getRowHeight));
  for (const [index, layout] of layouts.entries()) {
    const height = getRowHeight(layout);
    if (index === 0 || !flow.hasSpace(height)) {
      drawSectionTitle(flow, title, getRowHeight(header) + Math.max(height, leadingHeight));
      drawRow(flow, header);
    }
    drawRow(flow, layout);
  }
}
