import type {Language} from '../i18n/texts';
import type {ChangeFormat, SectionChange, TechPackChange} from './changeModel';
import {splitTextLines} from './display';
import {
  compareEntries,
  describeArtwork,
  describeComponent,
  describeLine,
  describeLogo,
  type Entry,
} from './entryChanges';
import {compareMeasurements} from './measurementChanges';
import {
  COMPONENT_SECTIONS,
  TECH_PACK_SECTIONS,
  type TechPackContent,
  type TechPackSection,
} from './schemas';
import {techPackTexts} from './texts';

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
    : `${techPackTexts.labels[`techPackChange.${kind}`][language]}: ${subject}`;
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

/** Returns the sections that have changes, in display order. */
export function groupChangesBySection(changes: TechPackChange[]) {
  return TECH_PACK_SECTIONS.map(section => ({
    section,
    changes: changes.filter(change => change.section === section),
  })).filter(group => group.changes.length > 0);
}
