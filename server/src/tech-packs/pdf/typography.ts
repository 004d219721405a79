import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {PALETTES} from '@seamlane/contract';
import {mapValues, sumBy} from 'es-toolkit';
import {create as createFont, type Font} from 'fontkit';
import {LineBreaker} from 'linebreak';

export interface TextStyle {
  size: number;
  isBold?: boolean;
  color?: string;
  wordSpacing?: number;
  align?: 'left' | 'center' | 'right';
}

export interface TextBox {
  x: number;
  y: number;
  width: number;
}

/** Inter has no Chinese and Noto Sans SC lacks İ ş ğ Ł. pdfkit has no fallback, so text is set in runs. */
const FONT_FILES = {
  latinRegular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  latinBold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  chineseRegular: '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  chineseBold: '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
};

const LINE_HEIGHT_RATIO = 1.4;
const BASELINE_RATIO = 1.06;
const ALIGNMENT_RATIOS = {left: 0, center: 0.5, right: 1};

const {resolve: resolveModule} = createRequire(import.meta.url);
/** Parsed once per process, because parsing takes about a third of the time of a PDF. */
const FONTS = mapValues(
  FONT_FILES,
  specifier => createFont(readFileSync(resolveModule(specifier))) as Font,
);

export function registerFonts(document: PDFKit.PDFDocument): void {
  for (const [name, font] of Object.entries(FONTS)) {
    // @ts-expect-error pdfkit accepts a parsed fontkit font, which @types/pdfkit does not declare yet.
    document.registerFont(name, font);
  }
}

export function getLineHeight({size}: TextStyle): number {
  return size * LINE_HEIGHT_RATIO;
}

function splitFontRuns(text: string, {isBold}: TextStyle) {
  const runs: {font: keyof typeof FONT_FILES; text: string}[] = [];
  for (const character of text) {
    const script = FONTS.latinRegular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
      ? 'latin'
      : 'chinese';
    const font = `${script}${isBold ? 'Bold' : 'Regular'}` as const;
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) {
      lastRun.text += character;
    } else {
      runs.push({font, text: character});
    }
  }
  return runs;
}

function measureWidth(document: PDFKit.PDFDocument, text: string, style: TextStyle): number {
  const glyphWidth = sumBy(splitFontRuns(text, style), run =>
    document.font(run.font, style.size).widthOfString(run.text),
  );
  const spaceCount = text.split(' ').length - 1;
  return glyphWidth + spaceCount * (style.wordSpacing ?? 0);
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
  const paragraph = text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' ');
  const segments = splitAtBreakOpportunities(paragraph).flatMap(segment =>
    measureWidth(document, segment, style) > width ? [...segment] : [segment],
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
  const {size, color = PALETTES.light.text, align = 'left', wordSpacing} = style;
  document.fillColor(color);
  for (const [index, line] of lines.entries()) {
    const baselineY = box.y + index * getLineHeight(style) + size * BASELINE_RATIO;
    let x = box.x + (box.width - measureWidth(document, line, style)) * ALIGNMENT_RATIOS[align];
    for (const run of splitFontRuns(line, style)) {
      document
        .font(run.font, size)
        .text(run.text, x, baselineY, {lineBreak: false, baseline: 'alphabetic', wordSpacing});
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
