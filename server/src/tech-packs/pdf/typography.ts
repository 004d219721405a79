import {PALETTES} from '@seamlane/contract';
import {sumBy} from 'es-toolkit';
import type {Font} from 'fontkit';
import {LineBreaker} from 'linebreak';
import {splitFontRuns, splitGraphemes, toPrintableText} from './fonts';

export interface TextStyle {
  size: number;
  isBold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export interface TextBox {
  x: number;
  y: number;
  width: number;
}

const LINE_HEIGHT_RATIO = 1.4;
const BASELINE_RATIO = 1.06;
const ALIGNMENT_RATIOS = {left: 0, center: 0.5, right: 1};

export function getLineHeight({size}: TextStyle): number {
  return size * LINE_HEIGHT_RATIO;
}
/** This space is widened, because `11 1/2` could be misread as `111/2`. */
const SPACE_BEFORE_FRACTION = /(?<=\d) (?=\d+\/\d)/g;
const EN_SPACE = '\u2002';

function selectFont(document: PDFKit.PDFDocument, font: Font, {size}: TextStyle) {
  // @ts-expect-error pdfkit accepts a parsed fontkit font, which @types/pdfkit does not declare yet.
  return document.font(font, font.postscriptName, size);
}

function measureWidth(document: PDFKit.PDFDocument, text: string, style: TextStyle): number {
  return sumBy(splitFontRuns(text, style.isBold), run =>
    selectFont(document, run.font, style).widthOfString(run.text),
  );
}

function splitAtBreakOpportunities(text: string): string[] {
  const breaker = new LineBreaker(text);
  const segments = [];
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    segments.push(text.slice(start, next.position));
    start = next.position;
  }
  return segments;
}

/** Breaks one paragraph into lines of at most `width`. A longer word breaks between characters. */
export function wrapText(
  document: PDFKit.PDFDocument,
  text: string,
  width: number,
  style: TextStyle,
): string[] {
  const paragraph = toPrintableText(text).replace(SPACE_BEFORE_FRACTION, EN_SPACE);
  const segments = splitAtBreakOpportunities(paragraph).flatMap(segment =>
    measureWidth(document, segment, style) > width ? splitGraphemes(segment) : [segment],
  );
  const lines: {text: string; width: number}[] = [];
  for (const segment of segments) {
    const segmentWidth = measureWidth(document, segment, style);
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.width + segmentWidth <= width) {
      lastLine.text += segment;
      lastLine.width += segmentWidth;
    } else {
      lines.push({text: segment, width: segmentWidth});
    }
  }
  return lines.map(line => line.text.trimEnd());
}

/** Draws lines from `wrapText` and returns the y coordinate below them. */
export function drawLines(
  document: PDFKit.PDFDocument,
  lines: string[],
  box: TextBox,
  style: TextStyle,
): number {
  const {size, color = PALETTES.light.text, align = 'left'} = style;
  document.fillColor(color);
  for (const [index, line] of lines.entries()) {
    const baselineY = box.y + index * getLineHeight(style) + size * BASELINE_RATIO;
    let x = box.x + (box.width - measureWidth(document, line, style)) * ALIGNMENT_RATIOS[align];
    for (const run of splitFontRuns(line, style.isBold)) {
      selectFont(document, run.font, style).text(run.text, x, baselineY, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      x += measureWidth(document, run.text, style);
    }
  }
  return box.y + lines.length * getLineHeight(style);
}

/** Wraps and draws `text`, and returns the y coordinate below it. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  box: TextBox,
  style: TextStyle,
): number {
  return drawLines(document, wrapText(document, text, box.width, style), box, style);
}
