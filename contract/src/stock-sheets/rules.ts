import {BYTES_PER_MEGABYTE} from '../values/bytes';
import type {CodedError} from '../values/issues';

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const SHEET_LIMITS = {
  fileBytes: 20 * BYTES_PER_MEGABYTE,
  uncompressedBytes: 100 * BYTES_PER_MEGABYTE,
  quantities: 100_000,
  rows: 200_000,
  columns: 200,
  cells: 1_500_000,
  tables: 100,
};

/**
 * What a column holds. A `sizeQuantity` column holds the quantities of the size in its header, and
 * a `rowTotal` column holds the sum of those.
 */
export const COLUMN_ROLES = [
  'style',
  'name',
  'colour',
  'size',
  'quantity',
  'sizeQuantity',
  'rowTotal',
  'price',
  'currency',
  'unit',
  'category',
  'exportedAt',
  'ignored',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

const REPEATABLE_ROLES: ColumnRole[] = ['sizeQuantity', 'ignored'];

/** Returns why a table whose columns have `roles` cannot be read, or undefined when it can. */
export function findMappingError(roles: ColumnRole[]): CodedError | undefined {
  const repeatedRole = roles.find(
    (role, index) => !REPEATABLE_ROLES.includes(role) && roles.indexOf(role) < index,
  );
  if (repeatedRole) {
    return {code: 'sheet_role_repeated', values: {role: `columnRole.${repeatedRole}`}};
  }
  if (!roles.includes('style')) {
    return {code: 'sheet_style_column_missing'};
  }
  if (!roles.includes('sizeQuantity')) {
    return roles.includes('quantity') ? undefined : {code: 'sheet_quantity_column_missing'};
  }
  return roles.includes('quantity') || roles.includes('size')
    ? {code: 'sheet_layouts_mixed'}
    : undefined;
}

/** Returns a spreadsheet's name for the column at the zero-based `index`: A, B, …, AA. */
export function formatColumnLetters(index: number): string {
  const lastLetter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? lastLetter : formatColumnLetters(Math.floor(index / 26) - 1) + lastLetter;
}
