import type {ColumnRole} from '@seamlane/contract/stock-sheets';
import {isSizeLabel, matchHeader} from './headerTerms';

export interface Column {
  header: string;
  /** The upper cell of a two-row header, such as `Size` above `S`, `M` and `L`. */
  groupHeader?: string;
}

/** Gives each role to its best header. Equally good headers all keep it, so that the user chooses. */
function assignNamedRoles(columns: Column[]): ColumnRole[] {
  const matches = columns.map(column => matchHeader(column.header));
  return matches.map(match => {
    const isBest =
      match && !matches.some(other => other?.role === match.role && other.rank < match.rank);
    return isBest ? match.role : 'ignored';
  });
}

function listSizeColumns(columns: Column[]): Column[] {
  const groupedColumns = columns.filter(({header, groupHeader = ''}) => {
    const groupRole = matchHeader(groupHeader)?.role;
    return groupRole === 'size'
      ? !matchHeader(header)
      : groupRole === 'quantity' && isSizeLabel(header);
  });
  const isKnownSize = (column: Column) =>
    groupedColumns.length > 0 ? groupedColumns.includes(column) : isSizeLabel(column.header);
  const firstIndex = columns.findIndex(isKnownSize);
  // An unknown header between two sizes is a size too.
  return columns
    .slice(firstIndex, columns.findLastIndex(isKnownSize) + 1)
    .filter(({header}) => header !== '' && !matchHeader(header));
}

function replaceRole(roles: ColumnRole[], oldRole: ColumnRole, newRole: ColumnRole) {
  return roles.map(role => (role === oldRole ? newRole : role));
}

function assignQuantityRoles(columns: Column[], roles: ColumnRole[]): ColumnRole[] {
  const sizeColumns = listSizeColumns(columns);
  const hasQuantity = roles.includes('quantity');
  const minSizeColumnCount = hasQuantity ? 2 : 1;
  if (sizeColumns.length < minSizeColumnCount || (hasQuantity && roles.includes('size'))) {
    return hasQuantity ? roles : replaceRole(roles, 'rowTotal', 'quantity');
  }
  // Beside one column for each size, "Size" is their range and "Quantity" is their total.
  const otherRoles = replaceRole(replaceRole(roles, 'size', 'ignored'), 'quantity', 'rowTotal');
  // A total that directly follows the price is an amount of money.
  const totalIndex = otherRoles.findIndex(
    (role, index) => role === 'rowTotal' && roles[index - 1] !== 'price',
  );
  return columns.map((column, index) => {
    if (sizeColumns.includes(column)) {
      return 'sizeQuantity';
    }
    const role = otherRoles[index] ?? 'ignored';
    return role === 'rowTotal' && index !== totalIndex ? 'ignored' : role;
  });
}

/** Proposes a role for each column. In a list without style numbers, the first name identifies a style. */
export function detectRoles(columns: Column[]): ColumnRole[] {
  const roles = assignQuantityRoles(columns, assignNamedRoles(columns));
  const nameIndex = columns.findIndex(({header}) => matchHeader(header)?.role === 'name');
  return roles.includes('style') || nameIndex < 0 ? roles : roles.with(nameIndex, 'style');
}
