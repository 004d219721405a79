import {sum} from 'es-toolkit';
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

interface RowLayout {
  height: number;
  cells: {lines: string[]; width: number; style: TextStyle; background: string}[];
}

const CELL_STYLE: TextStyle = {size: 8.5};
const VERTICAL_PADDING = 3.5;
const MIN_ROWS_AFTER_TITLE = 3;

/** Centred cells hold numbers in narrow columns. */
const getHorizontalPadding = ({align}: TextStyle) => (align === 'center' ? 1 : 6);

function layOutRow(flow: PageFlow, columns: Column[], row: Cell[], background: string): RowLayout {
  const cells = columns.map(({heading, width, ...columnStyle}, index) => {
    const {text = '', isChanged = false} = row[index] ?? {};
    const style = {...CELL_STYLE, ...columnStyle, ...(isChanged && CHANGED_STYLE)};
    const lines = wrapText(flow.document, text, width - 2 * getHorizontalPadding(style), style);
    return {lines, width, style, background: isChanged ? COLORS.highlight : background};
  });
  const lineCount = Math.max(...cells.map(cell => cell.lines.length));
  return {cells, height: lineCount * getLineHeight(CELL_STYLE) + 2 * VERTICAL_PADDING};
}

function drawRow(flow: PageFlow, {cells, height}: RowLayout): void {
  const {document} = flow;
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

/** Draws a titled table. No row is split, and the title and header repeat on each page. */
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
  const layouts = rows.map((row, index) =>
    layOutRow(flow, columns, row, index % 2 === 0 ? COLORS.card : COLORS.page),
  );
  const leadingHeight = sum(
    [header, ...layouts.slice(0, MIN_ROWS_AFTER_TITLE)].map(row => row.height),
  );
  for (const [index, layout] of layouts.entries()) {
    if (index === 0 || !flow.hasSpace(layout.height)) {
      drawSectionTitle(flow, title, index === 0 ? leadingHeight : layout.height);
      drawRow(flow, header);
    }
    drawRow(flow, layout);
  }
}
