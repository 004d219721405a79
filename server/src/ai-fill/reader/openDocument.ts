import {PDFiumLibrary, type PDFiumPage} from '@hyzyla/pdfium';
import {MAX_READ_PAGES} from '@seamlane/contract/ai-fill';
import {once, range} from 'es-toolkit';
import {fileTypeFromBuffer} from 'file-type';
import sharp from 'sharp';
import {openImage} from '../../files/convertImage';
import {ApiError} from '../../platform/errors';
import type {SourceDocument, SourcePage} from './documentReader';

/** About 200 dpi on A4. */
const PAGE_EDGE_PIXELS = 2400;

const loadPdfium = once(() => PDFiumLibrary.init());

async function renderPdfPage(page: PDFiumPage): Promise<SourcePage> {
  // Rendering closes the page, so the text is read first.
  const textLayer = page.getText();
  const {originalWidth, originalHeight} = page.getOriginalSize();
  const {data, width, height} = await page.render({
    render: 'bitmap',
    scale: PAGE_EDGE_PIXELS / Math.max(originalWidth, originalHeight),
  });
  return {textLayer, image: sharp(data, {raw: {width, height, channels: 4}})};
}

async function openPdf(bytes: Buffer): Promise<SourceDocument> {
  const pdfium = await loadPdfium();
  const pdf = await pdfium.loadDocument(bytes);
  try {
    const pageCount = pdf.getPageCount();
    const pages: SourcePage[] = [];
    for (const index of range(Math.min(pageCount, MAX_READ_PAGES))) {
      pages.push(await renderPdfPage(pdf.getPage(index)));
    }
    return {format: 'pdf', bytes, pages, pageCount};
  } finally {
    pdf.destroy();
  }
}

async function openPhoto(bytes: Buffer): Promise<SourceDocument> {
  const original = await openImage(bytes);
  const {data, info} = await original
    .resize(PAGE_EDGE_PIXELS, PAGE_EDGE_PIXELS, {fit: 'inside'})
    .flatten({background: 'white'})
    .raw()
    .toBuffer({resolveWithObject: true});
  return {
    format: 'image',
    bytes,
    pages: [{textLayer: '', image: sharp(data, {raw: info})}],
    pageCount: 1,
  };
}

/** Decodes an image or a PDF, judged by its content. */
export async function openDocument(bytes: Buffer): Promise<SourceDocument> {
  const mediaType = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  const isPdf = mediaType === 'application/pdf';
  if (!isPdf && !mediaType.startsWith('image/')) {
    throw new ApiError('document_unsupported');
  }
  try {
    return await (isPdf ? openPdf(bytes) : openPhoto(bytes));
  } catch (error) {
    // @hyzyla/pdfium reports the cause only in its message.
    const isLocked = error instanceof Error && error.message.startsWith('Password required');
    throw new ApiError(isLocked ? 'document_locked' : 'document_damaged');
  }
}
