import type {ColumnRole} from '@seamlane/contract/stock-sheets';
import {isColourName, isPackHeader, isSizeLabel, matchHeader} from './headerTerms';

export interface Column {
  header: string;
  /** The upper cell of a two-row header, such as `Size` above `S`, `M` and `L`. */
  groupHeader?: string;
}

const PACK_RATIO = /ratio|配比|配[码碼]/i;

/** Under `入库`, `出库` and `结存`, the group says which `数量` is the stock. */
function matchColumn({header, groupHeader = ''}: Column) {
  const match = matchHeader(header);
  const groupMatch = matchHeader(groupHeader);
  return match?.role === 'quantity' && groupMatch?.role === 'quantity'
    ? {...match, rank: 0}
    : match;
}

/** Gives each role to its best header. Equally good headers all keep it, so that the user chooses. */
function assignNamedRoles(columns: Column[]): ColumnRole[] {
  const matches = columns.map(matchColumn);
  return matches.map(match => {
    const isBest =
      match && !matches.some(other => other?.role === match.role && other.rank < match.rank);
    return isBest ? match.role : 'ignored';
  });
}

/** Returns the columns from the first known one to the last. An unknown header between two is one too. */
function listColumnRun(columns: Column[], isKnown: (column: Column) => boolean): Column[] {
  return columns
    .slice(columns.findIndex(isKnown), columns.findLastIndex(isKnown) + 1)
    .filter(({header}) => header !== '' && !matchHeader(header));
}

function listSizeColumns(columns: Column[]): Column[] {
  const groupedColumns = columns.filter(({header, groupHeader = ''}) => {
    const groupRole = matchHeader(groupHeader)?.role;
    return groupRole === 'size'
      ? !matchHeader(header)
      : groupRole === 'quantity' && isSizeLabel(header);
  });
  return listColumnRun(columns, column =>
    groupedColumns.length > 0
      ? groupedColumns.includes(column)
      : isSizeLabel(column.header) && !PACK_RATIO.test(column.groupHeader ?? ''),
  );
}

function listColourColumns(columns: Column[]): Column[] {
  return listColumnRun(
    columns,
    ({header, groupHeader = ''}) =>
      isColourName(header) || matchHeader(groupHeader)?.role === 'colour',
  );
}

function replaceRole(roles: ColumnRole[], oldRole: ColumnRole, newRole: ColumnRole) {
  return roles.map(role => (role === oldRole ? newRole : role));
}

const hasPackColumn = (columns: Column[]) => columns.some(({header}) => isPackHeader(header));

/** A total that directly follows the price is an amount of money. */
function listTotalIndexes(roles: ColumnRole[]): number[] {
  return roles.flatMap((role, index) =>
    role === 'rowTotal' && roles[index - 1] !== 'price' ? index : [],
  );
}

/** Beside one column for each size, "Size" is their range and "Quantity" is their total. */
function assignGridRoles(
  columns: Column[],
  roles: ColumnRole[],
  axis: 'size' | 'colour',
  gridColumns: Column[],
): ColumnRole[] {
  const otherRoles = replaceRole(replaceRole(roles, axis, 'ignored'), 'quantity', 'rowTotal');
  // In a packing list, the first total is that of one carton.
  const totalIndex = listTotalIndexes(otherRoles).at(hasPackColumn(columns) ? -1 : 0);
  return columns.map((column, index) => {
    if (gridColumns.includes(column)) {
      return `${axis}Quantity` as const;
    }
    const role = otherRoles[index] ?? 'ignored';
    return role === 'rowTotal' && index !== totalIndex ? 'ignored' : role;
  });
}

function assignListRoles(columns: Column[], roles: ColumnRole[]): ColumnRole[] {
  if (!roles.includes('quantity')) {
    return replaceRole(roles, 'rowTotal', 'quantity');
  }
  // Beside cartons and a total, "Qty" can count the cartons or the pieces in one, so the user chooses.
  const [totalIndex] = hasPackColumn(columns) ? listTotalIndexes(roles) : [];
  return totalIndex === undefined ? roles : roles.with(totalIndex, 'quantity');
}

function assignQuantityRoles(columns: Column[], roles: ColumnRole[]): ColumnRole[] {
  const sizeColumns = listSizeColumns(columns);
  const isSizeGrid = roles.includes('quantity')
    ? sizeColumns.length > 1 && !roles.includes('size')
    : sizeColumns.length > 0;
  if (isSizeGrid) {
    return assignGridRoles(columns, roles, 'size', sizeColumns);
  }
  const colourColumns = listColourColumns(columns);
  return colourColumns.length > 1 && !roles.includes('colour')
    ? assignGridRoles(columns, roles, 'colour', colourColumns)
    : assignListRoles(columns, roles);
}

/** Proposes a role for each column. In a list without style numbers, the first name identifies a style. */
export function detectRoles(columns: Column[]): ColumnRole[] {
  const roles = assignQuantityRoles(columns, assignNamedRoles(columns));
  const nameIndex = columns.findIndex(({header}) => matchHeader(header)?.role === 'name');
  return roles.includes('style') || nameIndex < 0 ? roles : roles.with(nameIndex, 'style');
}
