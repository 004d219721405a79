import {
  TECH_PACK_SECTIONS,
  type TechPackContent,
  type TechPackSection,
} from '@seamlane/contract/tech-packs';
import {isEqual} from 'es-toolkit';

/** Two edits of the same `base`. */
export interface ConcurrentEdits<Value = TechPackContent> {
  base: Value;
  mine: Value;
  theirs: Value;
}

export type ConflictChoices = Partial<Record<TechPackSection, 'mine' | 'theirs'>>;

const CONFLICT = Symbol('conflict');

function mergeValue({base, mine, theirs}: ConcurrentEdits<unknown>): unknown {
  if (isEqual(mine, base)) {
    return theirs;
  }
  return isEqual(theirs, base) || isEqual(theirs, mine) ? mine : CONFLICT;
}

/** A list merges entry by entry, unless either side has changed its length. */
function mergeSection(edits: ConcurrentEdits, section: TechPackSection): unknown {
  const [base, mine, theirs] = [edits.base[section], edits.mine[section], edits.theirs[section]];
  const merged = mergeValue({base, mine, theirs});
  const hasSameLength = mine.length === base.length && theirs.length === base.length;
  if (merged !== CONFLICT || typeof base === 'string' || !hasSameLength) {
    return merged;
  }
  const entries = base.map((entry, index) =>
    mergeValue({base: entry, mine: mine[index], theirs: theirs[index]}),
  );
  return entries.includes(CONFLICT) ? CONFLICT : entries;
}

export function listConflictingSections(edits: ConcurrentEdits): TechPackSection[] {
  return TECH_PACK_SECTIONS.filter(section => mergeSection(edits, section) === CONFLICT);
}

/** Combines both edits. A conflicting section comes whole from the side named in `choices`. */
export function mergeEdits(edits: ConcurrentEdits, choices: ConflictChoices): TechPackContent {
  const sections = TECH_PACK_SECTIONS.map(section => {
    const merged = mergeSection(edits, section);
    return [section, merged === CONFLICT ? edits[choices[section] ?? 'mine'][section] : merged];
  });
  return Object.fromEntries(sections) as TechPackContent;
}
