import {difference, isEqual} from 'es-toolkit';
import type {Language} from '../i18n/texts';
import {formatLength, formatTolerance, type LengthUnit} from './lengths';
import {buildMeasurementTable, getMeasurementKey, type Measurement} from './measurements';
import {
  COMPONENT_SECTIONS,
  type TechPackArtwork,
  type TechPackComponent,
  type TechPackContent,
  type TechPackLogo,
  type TechPackSection,
} from './schemas';
import {techPackTexts} from './texts';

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

type SectionChange = Omit<TechPackChange, 'section'>;

/** A list entry reduced to what a reader compares. */
interface Entry {
  subject: string;
  /** Entries of two versions are the same entry when they share one of these, in order of priority. */
  identities: string[];
  /** Display values keyed by their field's label. */
  fields: Record<string, string>;
  file?: {id: string; name: string};
}

const NO_VALUE = '–';
const {labels} = techPackTexts;

export function formatLogoSize({widthMm, heightMm}: TechPackLogo, language: Language): string {
  if (heightMm !== null) {
    return `${widthMm} × ${heightMm} mm`;
  }
  return {en: `${widthMm} mm wide`, zh: `宽 ${widthMm} mm`}[language];
}

/** Splits the Fit or Construction text into the lines that are compared and marked. */
export function splitTextLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

function createAddition(subject: string, targets: SectionChange['targets']): SectionChange {
  return {kind: 'added', targets, subject, before: '', after: ''};
}

function createRemoval(subject: string): SectionChange {
  return {kind: 'removed', targets: [], subject, before: '', after: ''};
}

function createEdit(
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

/** Maps each of `newEntries` to its counterpart in `oldEntries`. Unchanged entries pair first. */
function pairEntries(oldEntries: Entry[], newEntries: Entry[]): Map<Entry, Entry> {
  const identityMatchers = (newEntries[0]?.identities ?? []).map(
    (_, index) => (left: Entry, right: Entry) => left.identities[index] === right.identities[index],
  );
  const pairs = new Map<Entry, Entry>();
  const unpaired = new Set(oldEntries);
  for (const isMatch of [isEqual, ...identityMatchers]) {
    for (const entry of newEntries.filter(candidate => !pairs.has(candidate))) {
      const match = [...unpaired].find(oldEntry => isMatch(oldEntry, entry));
      if (match) {
        pairs.set(entry, match);
        unpaired.delete(match);
      }
    }
  }
  return pairs;
}

function compareEntries(
  oldEntries: Entry[],
  newEntries: Entry[],
  language: Language,
): SectionChange[] {
  const pairs = pairEntries(oldEntries, newEntries);
  const changes = newEntries.flatMap((entry, index) => {
    const oldEntry = pairs.get(entry);
    if (!oldEntry) {
      return [createAddition(entry.subject, [index])];
    }
    const edits = Object.entries(entry.fields)
      .filter(([label, value]) => value !== oldEntry.fields[label])
      .map(([label, value]) =>
        createEdit(`${entry.subject}, ${label}`, index, oldEntry.fields[label], value),
      );
    if (entry.file && oldEntry.file && entry.file.id !== oldEntry.file.id) {
      const subject = `${entry.subject}, ${labels['techPackField.file'][language]}`;
      const hasSameName = entry.file.name === oldEntry.file.name;
      const after = hasSameName ? labels['techPackChange.newFile'][language] : entry.file.name;
      edits.push(createEdit(subject, index, oldEntry.file.name, after));
    }
    return edits;
  });
  const removedEntries = difference(oldEntries, [...pairs.values()]);
  return [...changes, ...removedEntries.map(entry => createRemoval(entry.subject))];
}

function describeLine(line: string): Entry {
  return {subject: line, identities: [], fields: {}};
}

function describeComponent(component: TechPackComponent, language: Language): Entry {
  return {
    subject: component.name,
    identities: [component.name],
    fields: {
      [labels['techPackField.specification'][language]]: component.specification,
      [labels['techPackField.colour'][language]]: component.colour,
      [labels['techPackField.placement'][language]]: component.placement,
    },
  };
}

function describeLogo(logo: TechPackLogo, language: Language): Entry {
  return {
    subject: logo.placement,
    identities: [logo.placement, logo.fileId],
    file: logo.file,
    fields: {
      [labels['techPackField.method'][language]]: labels[`logoMethod.${logo.method}`][language],
      [labels['techPackField.placement'][language]]: logo.placement,
      [labels['techPackField.logoSize'][language]]: formatLogoSize(logo, language),
      [labels['techPackField.colour'][language]]: logo.colour,
    },
  };
}

function describeArtwork({file, caption, source}: TechPackArtwork, language: Language): Entry {
  return {
    subject: caption || file.name,
    identities: [file.id, caption || file.name],
    file,
    fields: {
      [labels['techPackField.source'][language]]: labels[`artworkSource.${source}`][language],
      [labels['techPackField.caption'][language]]: caption,
    },
  };
}

/** Formats a pair of lengths in `unit`, or in centimetres when they round to the same fraction. */
function formatLengthPair(
  lengthsCm: (number | null)[],
  unit: LengthUnit,
  format: (lengthCm: number, unit: LengthUnit) => string,
): string[] {
  const formatAll = (displayUnit: LengthUnit) =>
    lengthsCm.map(lengthCm => (lengthCm === null ? '' : format(lengthCm, displayUnit)));
  const texts = formatAll(unit);
  return texts[0] === texts[1] ? formatAll('cm').map(text => `${text} cm`) : texts;
}

function compareMeasurements(
  before: Measurement[],
  after: Measurement[],
  {language, unit}: ChangeFormat,
): SectionChange[] {
  const oldTable = buildMeasurementTable(before);
  const {sizes, rows} = buildMeasurementTable(after);
  const points = rows.map(row => row.point);
  const describeSize = (size: string) => `${labels['techPackChange.size'][language]} ${size}`;

  const rowChanges = rows.flatMap(({point, tolCm, valuesCm}) => {
    const oldRow = oldTable.rows.find(row => row.point === point);
    if (!oldRow) {
      return [
        createAddition(
          point,
          [undefined, ...sizes].map(size => getMeasurementKey(point, size)),
        ),
      ];
    }
    const edits = sizes.flatMap((size, index) => {
      const oldValueCm = oldRow.valuesCm[oldTable.sizes.indexOf(size)];
      const valueCm = valuesCm[index] ?? null;
      if (oldValueCm === undefined || oldValueCm === valueCm) {
        return [];
      }
      const texts = formatLengthPair([oldValueCm, valueCm], unit, formatLength);
      return [createEdit(`${point}, ${size}`, getMeasurementKey(point, size), ...texts)];
    });
    if (oldRow.tolCm !== tolCm) {
      const subject = `${point}, ${labels['techPackField.tolerance'][language]}`;
      const texts = formatLengthPair([oldRow.tolCm, tolCm], unit, formatTolerance);
      edits.push(createEdit(subject, getMeasurementKey(point), ...texts));
    }
    return edits;
  });

  return [
    ...rowChanges,
    ...difference(sizes, oldTable.sizes).map(size =>
      createAddition(
        describeSize(size),
        points.map(point => getMeasurementKey(point, size)),
      ),
    ),
    ...difference(
      oldTable.rows.map(row => row.point),
      points,
    ).map(createRemoval),
    ...difference(oldTable.sizes, sizes).map(size => createRemoval(describeSize(size))),
  ];
}

/** Lists what differs from `before` to `after`, in section order. Reordering is not a change. */
export function listTechPackChanges(
  before: TechPackContent,
  after: TechPackContent,
  format: ChangeFormat,
): TechPackChange[] {
  const {language} = format;
  const assignSection = (section: TechPackSection, changes: SectionChange[]) =>
    changes.map(change => ({section, ...change}));
  const compareSection = (
    section: TechPackSection,
    listEntries: (content: TechPackContent) => Entry[],
  ) => assignSection(section, compareEntries(listEntries(before), listEntries(after), language));

  return [
    ...compareSection('fit', ({fit}) => splitTextLines(fit).map(describeLine)),
    ...assignSection(
      'measurements',
      compareMeasurements(before.measurements, after.measurements, format),
    ),
    ...COMPONENT_SECTIONS.flatMap(section =>
      compareSection(section, content =>
        content[section].map(entry => describeComponent(entry, language)),
      ),
    ),
    ...compareSection('construction', ({construction}) =>
      splitTextLines(construction).map(describeLine),
    ),
    ...compareSection('logos', ({logos}) => logos.map(logo => describeLogo(logo, language))),
    ...compareSection('artwork', ({artwork}) =>
      artwork.map(entry => describeArtwork(entry, language)),
    ),
  ];
}

/** Returns one line such as `Chest, M: 52 → 54` or `Removed: Zip`. */
export function formatTechPackChange(
  {kind, subject, before, after}: TechPackChange,
  language: Language,
): string {
  return kind === 'changed'
    ? `${subject}: ${before} → ${after}`
    : `${labels[`techPackChange.${kind}`][language]}: ${subject}`;
}

/** Indexes the changes of `section` by their `targets`. */
export function indexChanges(
  changes: TechPackChange[],
  section: TechPackSection,
): Map<number | string, TechPackChange> {
  return new Map(
    changes
      .filter(change => change.section === section)
      .flatMap(change => change.targets.map(target => [target, change] as const)),
  );
}
