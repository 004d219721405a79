import {formatCalendarDate, formatQuantity, MARK} from '@seamlane/contract';
import {translateLabel} from '../../platform/translator';
import {COLORS, CONTENT_TOP, FOOTER_HEIGHT, MARGIN, type PageFlow} from './flow';
import {hasMissingCharacters, MISSING_MARK} from './fonts';
import type {PrintImage} from './images';
import type {PdfSource} from './source';
import {translate} from './texts';
import {drawLines, drawText, wrapText} from './typography';

const HEADER_TOP = 26;
const MARK_SIZE = 32;
const VERSION_WIDTH = 110;
const PICTURE_SIZE = 84;
const GAP = 12;
const CAPTION_STYLE = {size: 8, color: COLORS.mutedOnRaised};

function drawMark(document: PDFKit.PDFDocument): void {
  const [dashLength = 0, space] = MARK.stitchDashes.split(' ').map(Number);
  document
    .save()
    .translate(MARGIN, HEADER_TOP)
    .scale(MARK_SIZE / MARK.size)
    .lineCap('round');
  document.roundedRect(0, 0, MARK.size, MARK.size, MARK.cornerRadius).fill(COLORS.primary);
  document.path(MARK.path).lineWidth(MARK.laneWidth).stroke(COLORS.onPrimary);
  document
    .path(MARK.path)
    .lineWidth(MARK.stitchWidth)
    .dash(dashLength, {space})
    .stroke(COLORS.primary);
  document.restore();
}

function drawHeader(
  {document, width}: PageFlow,
  {order, version, publishedDate, language}: PdfSource,
): void {
  const headingStyle = {size: 13, isBold: true};
  const orderBox = {
    x: MARGIN + MARK_SIZE + GAP,
    y: HEADER_TOP,
    width: width - MARK_SIZE - GAP - VERSION_WIDTH,
  };
  const versionBox = {x: MARGIN, y: HEADER_TOP, width};
  const [firstLine = '', ...overflow] = wrapText(
    document,
    order.title,
    orderBox.width,
    CAPTION_STYLE,
  );

  drawMark(document);
  const y = drawText(
    document,
    `${translate(language, 'techPack')} · ${order.reference}`,
    orderBox,
    headingStyle,
  );
  drawLines(
    document,
    [overflow.length > 0 ? `${firstLine}…` : firstLine],
    {...orderBox, y},
    CAPTION_STYLE,
  );
  drawText(document, translate(language, 'version', {version}), versionBox, {
    ...headingStyle,
    color: COLORS.primary,
    align: 'right',
  });
  drawText(
    document,
    formatCalendarDate(publishedDate, language),
    {...versionBox, y},
    {...CAPTION_STYLE, align: 'right'},
  );
  document.rect(MARGIN, CONTENT_TOP - 11, width, 1.2).fill(COLORS.text);
}

/** Adds the header and footer to every page, once the page count is known. */
export function drawPageFrames(flow: PageFlow, source: PdfSource): void {
  const {document, width} = flow;
  const {language, version} = source;
  const pageCount = document.bufferedPageRange().count;
  const footerBox = {x: MARGIN, y: document.page.height - FOOTER_HEIGHT + 6, width};
  const notices = [translate(language, 'checkVersion', {version})];
  if (hasMissingCharacters(JSON.stringify(source))) {
    notices.push(translate(language, 'missingCharacters', {mark: MISSING_MARK}));
  }
  for (let page = 1; page <= pageCount; page++) {
    document.switchToPage(page - 1);
    drawHeader(flow, source);
    drawLines(document, notices, footerBox, CAPTION_STYLE);
    drawText(document, translate(language, 'page', {page, pageCount}), footerBox, {
      ...CAPTION_STYLE,
      align: 'right',
    });
  }
}

/** Draws the order's picture, title and main facts at the top of the first page. */
export function drawOverview(
  flow: PageFlow,
  {order, language}: PdfSource,
  sizes: string[],
  picture: PrintImage | undefined,
): void {
  const {document, y: top} = flow;
  const indent = picture ? PICTURE_SIZE + GAP : 0;
  const box = {x: MARGIN + indent, y: top + 4, width: flow.width - indent};
  const facts = [
    {
      label: 'quantity',
      value: `${formatQuantity(order.quantity)} ${translateLabel(language, `unit.${order.unit}`)}`,
    },
    {label: 'dueDate', value: formatCalendarDate(order.dueDate, language)},
    {label: 'sizes', value: sizes.length > 2 ? `${sizes[0]} – ${sizes.at(-1)}` : sizes.join(', ')},
  ] as const;

  if (picture) {
    document.image(picture.jpeg, MARGIN, top, {
      fit: [PICTURE_SIZE, PICTURE_SIZE],
      align: 'center',
      valign: 'center',
    });
  }
  const factsTop = drawText(document, order.title, box, {size: 17, isBold: true}) + 8;
  const width = box.width / facts.length;
  const factBottoms = facts
    .filter(fact => fact.value !== '')
    .map(({label, value}, index) => {
      const x = box.x + index * width;
      const y = drawText(
        document,
        translate(language, label),
        {x, y: factsTop, width},
        CAPTION_STYLE,
      );
      return drawText(document, value, {x, y, width}, {size: 11, isBold: true});
    });
  flow.y = Math.max(...factBottoms, picture ? top + PICTURE_SIZE : top);
}
