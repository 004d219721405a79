import {PALETTES} from '@seamlane/contract';
import {drawLines, getLineHeight, wrapText, type TextBox, type TextStyle} from './typography';

export const COLORS = {...PALETTES.light, rule: '#CBD5E1', highlight: '#FEF3C7'};

/** Lengths are in PDF points. */
export const MARGIN = 32;
export const CONTENT_TOP = 76;
export const FOOTER_HEIGHT = 42;

const PARAGRAPH_GAP = 2;
const SECTION_GAP = 14;
const SECTION_TITLE_HEIGHT = 22;

const BODY_STYLE: TextStyle = {size: 9};
/** Changed text is also bold, so that it stands out on a black-and-white printout. */
export const CHANGED_STYLE = {isBold: true, color: COLORS.warning};

/** Places blocks down the page, and starts a new page when one does not fit. */
export class PageFlow {
  y = CONTENT_TOP;

  constructor(readonly document: PDFKit.PDFDocument) {}

  get width(): number {
    return this.document.page.width - 2 * MARGIN;
  }

  hasSpace(height: number): boolean {
    return this.y + height <= this.document.page.height - FOOTER_HEIGHT;
  }

  ensureSpace(height: number): void {
    if (!this.hasSpace(height)) {
      this.document.addPage();
      this.y = CONTENT_TOP;
    }
  }

  /** Returns the box of the next `height` points and moves below it. */
  allocateBlock(height: number): TextBox {
    this.ensureSpace(height);
    const box = {x: MARGIN, y: this.y, width: this.width};
    this.y += height;
    return box;
  }
}

/** Keeps the title on the same page as the `firstBlockHeight` points that follow it. */
export function drawSectionTitle(flow: PageFlow, title: string, firstBlockHeight: number): void {
  flow.y += SECTION_GAP;
  flow.ensureSpace(SECTION_TITLE_HEIGHT + firstBlockHeight);
  const {x, y, width} = flow.allocateBlock(SECTION_TITLE_HEIGHT);
  flow.document.roundedRect(x, y + 2.5, 3, 12, 1.5).fill(COLORS.primary);
  drawLines(flow.document, [title], {x: x + 9, y, width}, {size: 12, isBold: true});
}

export function drawTextSection(
  flow: PageFlow,
  title: string,
  paragraphs: {text: string; isChanged?: boolean}[],
): void {
  if (paragraphs.length === 0) {
    return;
  }
  const {document} = flow;
  const lineHeight = getLineHeight(BODY_STYLE);
  drawSectionTitle(flow, title, 2 * lineHeight);
  for (const {text, isChanged} of paragraphs) {
    const style = {...BODY_STYLE, ...(isChanged && CHANGED_STYLE)};
    for (const line of wrapText(document, text, flow.width, style)) {
      const box = flow.allocateBlock(lineHeight);
      if (isChanged) {
        document
          .rect(box.x - 3, box.y, box.width + 6, lineHeight + PARAGRAPH_GAP)
          .fill(COLORS.highlight);
      }
      drawLines(document, [line], box, style);
    }
    flow.y += PARAGRAPH_GAP;
  }
}
