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
 * What a column holds. A `sizeQuantity` column holds the quantities of the size in its header, a
 * `colourQuantity` column those of the colour in its header, and a `rowTotal` column their sum.
 */
export const COLUMN_ROLES = [
  'style',
  'name',
  'colour',
  'size',
  'quantity',
  'sizeQuantity',
  'colourQuantity',
  'rowTotal',
  'price',
  'currency',
  'unit',
  'category',
  'exportedAt',
  'ignored',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** A table takes its quantities from exactly one of these. */
export const QUANTITY_ROLES: ColumnRole[] = ['quantity', 'sizeQuantity', 'colourQuantity'];

const REPEATABLE_ROLES: ColumnRole[] = ['sizeQuantity', 'colourQuantity', 'ignored'];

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
  const quantityRoleCount = QUANTITY_ROLES.filter(role => roles.includes(role)).length;
  if (quantityRoleCount === 0) {
    return {code: 'sheet_quantity_column_missing'};
  }
  const isMixed =
    quantityRoleCount > 1 ||
    (roles.includes('sizeQuantity') && roles.includes('size')) ||
    (roles.includes('colourQuantity') && roles.includes('colour'));
  return isMixed ? {code: 'sheet_layouts_mixed'} : undefined;
}

/** Returns a spreadsheet's name for the column at the zero-based `index`: A, B, …, AA. */
export function formatColumnLetters(index: number): string {
  const lastLetter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? lastLetter : formatColumnLetters(Math.floor(index / 26) - 1) + lastLetter;
}
