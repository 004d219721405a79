import type {Reading} from '@seamlane/contract/ai-fill';
import type {Sharp} from 'sharp';

export interface SourcePage {
  /** Empty for a photo or a scan. */
  textLayer: string;
  image: Sharp;
}

export interface SourceDocument {
  format: 'image' | 'pdf';
  bytes: Buffer;
  /** The first `MAX_READ_PAGES` of the document's `pageCount` pages. */
  pages: SourcePage[];
  pageCount: number;
}

export interface DocumentReader {
  read(document: SourceDocument): Promise<Reading>;
}
