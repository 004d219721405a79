import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {groupBy, maxBy, sumBy} from 'es-toolkit';
import {getDocument, VerbosityLevel} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {ApiError} from '../../platform/errors';
import {createPageText, type PageText} from '../extraction/documentText';
import {arrangeText, type TextBox} from './layout';

interface TextItem {
  str: string;
  transform: number[];
  width: number;
  height: number;
}

/** A multiple of the text height. A change of font splits a word into items that touch. */
const MAX_LETTER_GAP = 0.12;
/** PDFium joins a word that wraps at a hyphen, and puts one of these in the hyphen's place. */
const WRAPPED_HYPHEN = /(?<=\p{L})(?!\s)[\p{Cc}\uFFFE](?=\p{L})/gu;

/** The character maps of Chinese fonts that are not embedded. */
const CMAP_DIRECTORY = join(
  dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json')),
  'cmaps/',
);

/** `@hyzyla/pdfium` gives no positions, so they come from PDF.js. */
async function readTextItems(pdfBytes: Buffer, pageIndex: number): Promise<TextItem[]> {
  const loadingTask = getDocument({
    data: new Uint8Array(pdfBytes),
    cMapUrl: CMAP_DIRECTORY,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loadingTask.promise;
    const page = await pdf.getPage(pageIndex + 1);
    const {items} = await page.getTextContent();
    return items.filter(item => 'str' in item).filter(item => item.str.trim() !== '');
  } catch {
    throw new ApiError('document_damaged');
  } finally {
    await loadingTask.destroy();
  }
}

const getAngle = ({transform: [scaleX = 1, skewY = 0]}: TextItem) => Math.atan2(skewY, scaleX);

/** Drops watermarks and margin notes, which run in another direction than the page's text. */
function selectMainDirection(items: TextItem[]): TextItem[] {
  const directions = Object.values(groupBy(items, item => Math.round(10 * getAngle(item))));
  return maxBy(directions, group => sumBy(group, item => item.str.length)) ?? [];
}

function createTextBox(item: TextItem): TextBox {
  const {str: text, width, height, transform} = item;
  const [originX = 0, originY = 0] = transform.slice(4);
  const [cosine, sine] = [Math.cos(getAngle(item)), Math.sin(getAngle(item))];
  // The y axis of a PDF points up.
  const getPoint = (advance: number, rise: number) => ({
    x: originX + advance * cosine - rise * sine,
    y: -(originY + advance * sine + rise * cosine),
  });
  return {
    text,
    corners: [getPoint(0, height), getPoint(width, height), getPoint(width, 0), getPoint(0, 0)],
  };
}

function joinTouchingItems(items: TextItem[]): TextItem[] {
  const joinedItems: TextItem[] = [];
  for (const item of items) {
    const previous = joinedItems.at(-1);
    const end = previous && createTextBox(previous).corners[2];
    const start = createTextBox(item).corners[3];
    if (end && Math.hypot(start.x - end.x, start.y - end.y) < MAX_LETTER_GAP * item.height) {
      previous.str += item.str;
      previous.width += item.width;
    } else {
      joinedItems.push({...item});
    }
  }
  return joinedItems;
}

const getLineKey = (line: string) => line.normalize('NFKC').replace(/\s/g, '');

/**
 * Arranges a page's `textLayer`. Its own order follows columns, but a form often stores all its
 * labels before its values, so the rows are built from positions.
 */
export async function arrangeTextLayer(
  pdfBytes: Buffer,
  pageIndex: number,
  textLayer: string,
): Promise<PageText> {
  const items = selectMainDirection(await readTextItems(pdfBytes, pageIndex));
  const {byRow} = arrangeText(joinTouchingItems(items).map(createTextBox));
  const tableRows = new Map(
    byRow.filter(row => row.includes('\t')).map(row => [getLineKey(row), row]),
  );
  const {byColumn} = createPageText(textLayer.replace(WRAPPED_HYPHEN, '-'));
  return {byRow, byColumn: byColumn.map(line => tableRows.get(getLineKey(line)) ?? line)};
}
