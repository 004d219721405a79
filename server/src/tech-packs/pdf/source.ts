import type {ChangeFormat, TechPackContent, TechPackVersion} from '@seamlane/contract/tech-packs';
import type {TechPackOrder} from '../queries';

/** Everything that a PDF shows. Equal sources share one cached file. */
export interface PdfSource extends ChangeFormat {
  order: Omit<TechPackOrder, 'status'>;
  version: number;
  publishedDate: string;
  note: string;
  content: TechPackContent;
  /** The version that changes are marked against. */
  baseline: TechPackVersion | undefined;
}

export interface PdfJob {
  source: PdfSource;
  /** Keyed by file id. */
  imagePaths: Map<string, string>;
  outputPath: string;
}
