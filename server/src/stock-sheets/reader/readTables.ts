import {findMappingError} from '@seamlane/contract/stock-sheets';
import {ApiError} from '../../platform/errors';
import {enforceLimit} from '../formats/sheet';
import {splitCombinedVariant} from './combinedVariants';
import {findTableUnitCell, readHeaderDefaults, readRowEntries, type SheetEntry} from './entries';
import {isCombinedVariantHeader} from './headerTerms';
import {inheritCells} from './inheritance';
import {listStockRows} from './movements';
import {reconcileEntries} from './reconcileEntries';
import {createRunningTotals} from './runningTotals';
import {isNoteRow, isTotalRow, isUnlabelledRow, mapRow, type CellsByRole} from './tableRow';
import {isExportedRow, type Table} from './tables';

function hasCombinedVariants({columns, roles}: Table): boolean {
  return (
    isCombinedVariantHeader(columns[roles.indexOf('colour')]?.header ?? '') &&
    !roles.includes('size') &&
    !roles.includes('sizeQuantity')
  );
}

function* readTableEntries(table: Table): Generator<SheetEntry> {
  const runningTotals = createRunningTotals();
  const isCombined = hasCombinedVariants(table);
  const unitCell = readHeaderDefaults(table).unit ? undefined : findTableUnitCell(table);
  let previousCells: CellsByRole = {};

  for (const sheetRow of listStockRows(table)) {
    const row = mapRow(table, sheetRow);
    if (isExportedRow(table, row)) {
      yield* readRowEntries(table, row);
    } else if (isTotalRow(row) || (isUnlabelledRow(row) && runningTotals.matchesRow(row))) {
      runningTotals.startSection();
    } else if (!isNoteRow(row)) {
      const byRole = isUnlabelledRow(row) ? row.byRole : inheritCells(row.byRole, previousCells);
      byRole.unit ??= unitCell;
      const entries = readRowEntries(table, {
        ...row,
        byRole: isCombined ? splitCombinedVariant(byRole) : byRole,
      });
      runningTotals.addEntries(entries);
      previousCells = byRole;
      yield* entries;
    }
  }
}

/** Reads the quantities of `tables` in file order. Throws a 422 error when it cannot read any. */
export function readTables(tables: Table[]): SheetEntry[] {
  const entries: SheetEntry[] = [];
  for (const table of tables) {
    const mappingError = findMappingError(table.roles);
    if (mappingError) {
      throw new ApiError(mappingError.code, mappingError.values);
    }
    const defaults = readHeaderDefaults(table);
    for (const entry of readTableEntries(table)) {
      entry.unit ??= defaults.unit;
      entry.currency ??= defaults.currency;
      enforceLimit('quantities', entries.push(entry));
    }
  }
  if (entries.length === 0) {
    throw new ApiError('sheet_empty');
  }
  return reconcileEntries(entries);
}
