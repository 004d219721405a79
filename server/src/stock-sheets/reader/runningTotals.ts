import {attempt} from 'es-toolkit';
import {readQuantity} from './cellValues';
import type {SheetEntry} from './entries';
import type {TableRow} from './tableRow';

/** Sums each quantity column, to recognize a total row that has no label. */
export function createRunningTotals() {
  const tableSums = new Map<number, number>();
  const sectionSums = new Map<number, number>();

  return {
    addEntries(entries: SheetEntry[]): void {
      for (const {source, qty = 0} of entries) {
        if (source) {
          const {columnIndex} = source;
          tableSums.set(columnIndex, (tableSums.get(columnIndex) ?? 0) + qty);
          sectionSums.set(columnIndex, (sectionSums.get(columnIndex) ?? 0) + qty);
        }
      }
    },
    startSection(): void {
      sectionSums.clear();
    },
    /** Returns whether `row` holds the sums of the whole table, or of the rows since the last total. */
    matchesRow({quantityCells}: TableRow): boolean {
      const matchesSums = (sums: Map<number, number>) =>
        quantityCells.every(({cell, columnIndex}) => {
          const [, quantity] = attempt(() => readQuantity(cell));
          return quantity?.qty === (sums.get(columnIndex) ?? 0);
        });
      return quantityCells.length > 0 && (matchesSums(tableSums) || matchesSums(sectionSums));
    },
  };
}
