import {QUANTITY_ROLES} from '@seamlane/contract/stock-sheets';
import {compact, maxBy, partition} from 'es-toolkit';
import {listStyles, type Table} from './tables';

function isVisibleStock({sheet, roles}: Table): boolean {
  const hasQuantities = roles.some(role => QUANTITY_ROLES.includes(role));
  return !sheet.isHidden && roles.includes('style') && hasQuantities;
}

function hasVariants({roles}: Table): boolean {
  return roles.some(role => ['colour', 'size', 'sizeQuantity', 'colourQuantity'].includes(role));
}

/**
 * Proposes the tables to import: the visible ones that look like stock, or else the longest one.
 * A table without colours or sizes that lists another table's styles is a summary, and is left out.
 */
export function selectDefaultTables(tables: Table[]): Table[] {
  const stockTables = tables.filter(isVisibleStock);
  if (stockTables.length === 0) {
    return compact([maxBy(tables, table => (table.sheet.isHidden ? 0 : table.rows.length))]);
  }
  const [variantTables, styleTables] = partition(stockTables, hasVariants);
  const detailedStyles = new Set(variantTables.flatMap(listStyles));
  const summaries = styleTables.filter(table => detailedStyles.has(listStyles(table)[0] ?? ''));
  return stockTables.filter(table => !summaries.includes(table));
}
