import {difference, isEqual} from 'es-toolkit';
import type {Language} from '../i18n/texts';
import {createAddition, createEdit, createRemoval, type SectionChange} from './changeModel';
import {formatLogoSize} from './display';
import type {TechPackArtwork, TechPackComponent, TechPackLogo} from './schemas';
import {techPackTexts} from './texts';

/** A list entry reduced to what a reader compares. */
export interface Entry {
  subject: string;
  /** Entries of two versions are the same entry when they share one of these, in order of priority. */
  identities: string[];
  /** Display values keyed by their field's label. */
  fields: Record<string, string>;
  file?: {id: string; name: string};
}

const {labels} = techPackTexts;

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

export function compareEntries(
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

export function describeLine(line: string): Entry {
  return {subject: line, identities: [], fields: {}};
}

export function describeComponent(component: TechPackComponent, language: Language): Entry {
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

export function describeLogo(logo: TechPackLogo, language: Language): Entry {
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

export function describeArtwork(
  {file, caption, source}: TechPackArtwork,
  language: Language,
): Entry {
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
