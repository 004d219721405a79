import type {Reading} from '@seamlane/contract/ai-fill';

/** A product photo can show a slogan or a label. A Chinese character counts as a word. */
const MAX_LINE_COUNT = 3;
const MAX_WORD_COUNT = 20;
const WORD = /\p{Script=Han}|[a-z]{2,}/giu;

/** Returns whether an image is a picture rather than a document. `lineCount` includes illegible lines. */
export function isProductPhoto(rows: string[], lineCount: number, {findings}: Reading): boolean {
  const wordCount = rows.join(' ').match(WORD)?.length ?? 0;
  const hasOnlyCaptions = findings.every(finding => finding.field === 'categories');
  return lineCount <= MAX_LINE_COUNT && wordCount <= MAX_WORD_COUNT && hasOnlyCaptions;
}
