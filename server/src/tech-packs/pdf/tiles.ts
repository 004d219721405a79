import type {Language} from '@seamlane/contract';
import type {StoredFile} from '@seamlane/contract/files';
import {getFileTypeLabel} from '@seamlane/contract/tech-packs';
import {chunk} from 'es-toolkit';
import {CHANGED_STYLE, COLORS, drawSectionTitle, type PageFlow} from './flow';
import type {PrintImage} from './images';
import {translate} from './texts';
import {
  drawLines,
  drawText,
  getLineHeight,
  wrapText,
  type TextBox,
  type TextStyle,
} from './typography';

interface Tile {
  file: StoredFile;
  image: PrintImage | undefined;
  heading: string;
  details: string[];
  isChanged: boolean;
}

interface TileGrid {
  minTileWidth: number;
  imageHeight: number;
  language: Language;
}

const TILE_GAP = 8;
const PADDING = 7;
const DETAIL_STYLE: TextStyle = {size: 8.5};
const HEADING_STYLE: TextStyle = {...DETAIL_STYLE, isBold: true};

function drawPicture(
  document: PDFKit.PDFDocument,
  {file, image}: Tile,
  {x, y, width}: TextBox,
  {imageHeight, language}: TileGrid,
) {
  document
    .lineWidth(0.5)
    .rect(x, y, width, imageHeight)
    .fillAndStroke(image?.backdrop ?? COLORS.raised, COLORS.rule);
  const inner = {x: x + PADDING, width: width - 2 * PADDING};
  if (image) {
    document.image(image.jpeg, inner.x, y + PADDING, {
      fit: [inner.width, imageHeight - 2 * PADDING],
      align: 'center',
      valign: 'center',
    });
    return;
  }
  const style = {color: COLORS.mutedOnRaised, align: 'center'} as const;
  const labelBottom = drawText(
    document,
    getFileTypeLabel(file),
    {...inner, y: y + imageHeight / 2 - 24},
    {...style, size: 20, isBold: true},
  );
  drawText(
    document,
    translate(language, 'openInApp'),
    {...inner, y: labelBottom},
    {...style, size: 8},
  );
}

function layOutCaption(document: PDFKit.PDFDocument, tile: Tile, textWidth: number) {
  const headingLines = wrapText(document, tile.heading, textWidth, HEADING_STYLE);
  const detailLines = tile.details.flatMap(detail =>
    wrapText(document, detail, textWidth, DETAIL_STYLE),
  );
  const height =
    (headingLines.length + detailLines.length) * getLineHeight(DETAIL_STYLE) + 2 * PADDING;
  return {tile, headingLines, detailLines, height};
}

/** Draws a titled grid of captioned pictures. */
export function drawTileSection(
  flow: PageFlow,
  title: string,
  tiles: Tile[],
  grid: TileGrid,
): void {
  const {document} = flow;
  const columnCount = Math.floor((flow.width + TILE_GAP) / (grid.minTileWidth + TILE_GAP));
  const width = (flow.width + TILE_GAP) / columnCount - TILE_GAP;
  const textWidth = width - 2 * PADDING;
  const rows = chunk(
    tiles.map(tile => layOutCaption(document, tile, textWidth)),
    columnCount,
  );

  for (const [rowIndex, captions] of rows.entries()) {
    const captionHeight = Math.max(...captions.map(caption => caption.height));
    if (rowIndex === 0) {
      drawSectionTitle(flow, title, grid.imageHeight + captionHeight);
    } else {
      flow.y += TILE_GAP;
    }
    const row = flow.allocateBlock(grid.imageHeight + captionHeight);
    const captionY = row.y + grid.imageHeight;
    for (const [columnIndex, {tile, headingLines, detailLines}] of captions.entries()) {
      const x = row.x + columnIndex * (width + TILE_GAP);
      const textBox = {x: x + PADDING, y: captionY + PADDING, width: textWidth};
      drawPicture(document, tile, {x, y: row.y, width}, grid);
      document
        .rect(x, captionY, width, captionHeight)
        .fillAndStroke(tile.isChanged ? COLORS.highlight : COLORS.page, COLORS.rule);
      const headingBottom = drawLines(document, headingLines, textBox, {
        ...HEADING_STYLE,
        ...(tile.isChanged && CHANGED_STYLE),
      });
      drawLines(document, detailLines, {...textBox, y: headingBottom}, DETAIL_STYLE);
    }
  }
}
