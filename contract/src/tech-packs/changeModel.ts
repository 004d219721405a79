import type {Language} from '../i18n/texts';
import type {LengthUnit} from './lengths';
import type {TechPackSection} from './schemas';

/** One difference between two versions, as text in the reader's language and unit. */
export interface TechPackChange {
  section: TechPackSection;
  kind: 'added' | 'changed' | 'removed';
  /**
   * What to mark in the newer version: a list entry's or text line's index, or the
   * `getMeasurementKey` of table cells.
   */
  targets: (number | string)[];
  subject: string;
  /** Both are empty unless `kind` is `changed`. */
  before: string;
  after: string;
}

export interface ChangeFormat {
  language: Language;
  unit: LengthUnit;
}

export type SectionChange = Omit<TechPackChange, 'section'>;

const NO_VALUE = '–';

export function createAddition(subject: string, targets: SectionChange['targets']): SectionChange {
  return {kind: 'added', targets, subject, before: '', after: ''};
}

export function createRemoval(subject: string): SectionChange {
  return {kind: 'removed', targets: [], subject, before: '', after: ''};
}

export function createEdit(
  subject: string,
  target: number | string,
  before = '',
  after = '',
): SectionChange {
  return {
    kind: 'changed',
    targets: [target],
    subject,
    before: before || NO_VALUE,
    after: after || NO_VALUE,
  };
}
