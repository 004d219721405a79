import type {Reading} from '@seamlane/contract/ai-fill';
import {sumBy} from 'es-toolkit';
import {ApiError} from '../../platform/errors';
import type {PageText} from '../extraction/documentText';
import {extractReading} from '../extraction/extractReading';
import type {DocumentReader, SourceDocument, SourcePage} from './documentReader';
import {arrangeText} from './layout';
import {recognizeText} from './ocr';
import {isProductPhoto} from './productPhoto';
import {arrangeTextLayer} from './textLayer';

/** A shorter text layer is a scanner app's watermark or a page number. */
const MIN_TEXT_LAYER_LETTERS = 40;

const PRODUCT_PHOTO: Reading = {
  documentKind: 'other',
  findings: [{field: 'photos', value: null, quote: ''}],
};

interface PageTranscript extends PageText {
  /** The lines of text on the page, including illegible ones. */
  lineCount: number;
}

/** A font without a Unicode map yields a text layer of symbols and control characters. */
function isUsableTextLayer(textLayer: string): boolean {
  const letterCount = textLayer.match(/[a-z\d\p{Script=Han}]/giu)?.length ?? 0;
  return (
    letterCount >= MIN_TEXT_LAYER_LETTERS && letterCount > textLayer.replace(/\s/g, '').length / 2
  );
}

async function transcribePage(
  bytes: Buffer,
  pageIndex: number,
  {textLayer, image}: SourcePage,
): Promise<PageTranscript> {
  if (!isUsableTextLayer(textLayer)) {
    const {textBoxes, lineCount} = await recognizeText(image);
    // Text in a font that is not embedded renders blank.
    if (lineCount + textBoxes.length > 0 || textLayer === '') {
      return {...arrangeText(textBoxes), lineCount};
    }
  }
  const pageText = await arrangeTextLayer(bytes, pageIndex, textLayer);
  return {...pageText, lineCount: pageText.byRow.length};
}

async function transcribeDocument({bytes, pages}: SourceDocument): Promise<PageTranscript[]> {
  const transcripts = [];
  for (const [pageIndex, page] of pages.entries()) {
    transcripts.push(await transcribePage(bytes, pageIndex, page));
  }
  return transcripts;
}

/** Reads the PDF text layer or runs OCR, then extracts values with rules. */
export const builtInReader: DocumentReader = {
  async read(document) {
    const transcripts = await transcribeDocument(document);
    const reading = extractReading(transcripts);
    const rows = transcripts.flatMap(page => page.byRow);
    const lineCount = sumBy(transcripts, page => page.lineCount);
    if (document.format === 'image' && isProductPhoto(rows, lineCount, reading)) {
      return PRODUCT_PHOTO;
    }
    if (rows.length === 0) {
      throw new ApiError('document_blank');
    }
    return reading;
  },
};
