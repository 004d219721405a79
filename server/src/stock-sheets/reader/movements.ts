import {range} from 'es-toolkit';
import {ApiError} from '../../platform/errors';
import type {Cells, SheetRow} from '../formats/sheet';
import {matchHeader} from './headerTerms';
import type {Table} from './tables';

const INBOUND = /^((采购|生产)?入[库庫]|[进進][货貨]|期初|(stock )?in|inward|opening|received)$/i;
const OUTBOUND = /^((销售)?出[库庫]|[销銷][售量]|出[货貨]|outward|sold|issued)$/i;

/** Returns the index of the column that labels rows as coming in or going out, or -1. */
function findMovementColumn({roles, rows}: Table): number {
  const hasLabel = (index: number, pattern: RegExp) =>
    rows.some(({cells}) => pattern.test(cells[index]?.text ?? ''));
  return roles.findIndex(
    (role, index) =>
      ['ignored', 'category'].includes(role) &&
      hasLabel(index, INBOUND) &&
      hasLabel(index, OUTBOUND),
  );
}

/** Returns the rows of `table`, or only the balance rows when it is a ledger of movements. */
export function listStockRows(table: Table): SheetRow[] {
  const labelIndex = findMovementColumn(table);
  if (labelIndex < 0) {
    return table.rows;
  }
  const balanceRows: SheetRow[] = [];
  // A ledger names each item once, on the first of its rows.
  let itemCells: Cells = [];
  for (const {rowNumber, cells} of table.rows) {
    itemCells = range(labelIndex).map(index => cells[index] ?? itemCells[index]);
    if (matchHeader(cells[labelIndex]?.text ?? '')?.role === 'quantity') {
      balanceRows.push({rowNumber, cells: [...itemCells, ...cells.slice(labelIndex)]});
      itemCells = [];
    }
  }
  if (balanceRows.length === 0) {
    throw new ApiError('sheet_movements_only');
  }
  return balanceRows;
}
