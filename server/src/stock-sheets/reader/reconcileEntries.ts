import {foldCase, getVariantKey} from '@seamlane/contract/stock';
import {formatColumnLetters} from '@seamlane/contract/stock-sheets';
import {CellError} from './cellValues';
import type {SheetEntry} from './entries';

/** Returns the groups of two or more readable entries that have the same defined key. */
function groupEntries(entries: SheetEntry[], getKey: (entry: SheetEntry) => unknown) {
  const groups = new Map<unknown, SheetEntry[]>();
  for (const entry of entries) {
    const key = entry.fault ? undefined : getKey(entry);
    if (key !== undefined) {
      const group = groups.get(key) ?? [];
      group.push(entry);
      groups.set(key, group);
    }
  }
  return [...groups.values()].filter(group => group.length > 1);
}

const getEntryKey = (entry: SheetEntry) => foldCase(entry.style) + getVariantKey(entry);

function markFaulty(entry: SheetEntry, {fault}: CellError) {
  entry.qty = undefined;
  entry.fault = fault;
}

/** A merged quantity counts once within one variant, and is never spread over several. */
function resolveMergedQuantities(entries: SheetEntry[]): SheetEntry[] {
  const repeats = new Set<SheetEntry>();
  const groups = groupEntries(entries, ({source}) =>
    source?.cell.isMerged ? source.cell : undefined,
  );
  for (const group of groups) {
    if (new Set(group.map(getEntryKey)).size === 1) {
      group.slice(1).forEach(entry => repeats.add(entry));
    } else {
      group.forEach(entry =>
        markFaulty(entry, new CellError('sheet_quantity_merged', entry.source?.cell)),
      );
    }
  }
  return entries.filter(entry => !repeats.has(entry));
}

/** A repeated variant could be a second location or a correction, so neither quantity is taken. */
function markRepeatedVariants(entries: SheetEntry[]) {
  for (const group of groupEntries(entries, getEntryKey)) {
    for (const entry of group) {
      const {sheetName, rowNumber, source} = group.find(other => other !== entry) ?? entry;
      const sheetPrefix = sheetName === entry.sheetName ? '' : `${sheetName}!`;
      const cell = `${sheetPrefix}${formatColumnLetters(source?.columnIndex ?? 0)}${rowNumber}`;
      markFaulty(entry, new CellError('sheet_variant_repeated', undefined, {cell}));
    }
  }
}

/** In a style that has colours or sizes, a row without one is a subtotal or an omission. */
function markIncompleteVariants(entries: SheetEntry[]) {
  for (const group of groupEntries(entries, entry => foldCase(entry.style))) {
    for (const axis of ['size', 'colour'] as const) {
      if (group.some(entry => entry[axis] !== '')) {
        group
          .filter(entry => entry[axis] === '' && !entry.exportedAt)
          .forEach(entry => markFaulty(entry, new CellError(`sheet_${axis}_missing`)));
      }
    }
  }
}

/** Applies the rules that compare entries with each other. */
export function reconcileEntries(entries: SheetEntry[]): SheetEntry[] {
  const distinctEntries = resolveMergedQuantities(entries);
  markIncompleteVariants(distinctEntries);
  markRepeatedVariants(distinctEntries);
  return distinctEntries;
}
