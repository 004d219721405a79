import type {Reading} from '@seamlane/contract/ai-fill';
import {sumBy} from 'es-toolkit';
import {ApiError} from '../../platform/errors';
import type {PageText} from '../extraction/documentText';
import {extractReading} from '../extraction/extractReading';
import type {DocumentReader, SourceDocument, SourcePage} from './documentReader';
import {arrangeText} from './layout';
import {recognizeText} from './ocr';
import {arrangeTextLayer} from './textLayer';

/** A shorter text layer is a scanner app's watermark or a page number. */
const MIN_TEXT_LAYER_LETTERS = 40;
/** A product photo can show a slogan or a label. */
const MAX_PHOTO_LINE_COUNT = 3;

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
    const hasLittleText = sumBy(transcripts, page => page.lineCount) <= MAX_PHOTO_LINE_COUNT;
    const hasOnlyCaptions = reading.findings.every(finding => finding.field === 'categories');
    if (document.format === 'image' && hasLittleText && hasOnlyCaptions) {
      return PRODUCT_PHOTO;
    }
    if (transcripts.every(page => page.byRow.length === 0)) {
      throw new ApiError('document_blank');
    }
    return reading;
  },
};
