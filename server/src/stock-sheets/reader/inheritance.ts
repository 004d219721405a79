import type {Cell} from '../formats/sheet';
import type {CellsByRole} from './tableRow';

const DITTO_MARK = /^(同上|ditto|same as above|["”〃]|'')$/i;

const isDitto = (cell: Cell | undefined) => cell !== undefined && DITTO_MARK.test(cell.text);

/**
 * Fills the cells that mean "as above" from `previous`, the result for the preceding row. A blank
 * style continues the previous one unless the row names another product. A blank colour continues
 * only where the style is blank or merged too.
 */
export function inheritCells(current: CellsByRole, previous: CellsByRole): CellsByRole {
  const cells = {...current};
  for (const role of ['style', 'name', 'colour', 'size'] as const) {
    cells[role] = isDitto(cells[role]) ? previous[role] : cells[role];
  }
  const continuesStyle = cells.style
    ? cells.style === previous.style && (cells.style.isMerged || isDitto(current.style))
    : !cells.name || cells.name.text === previous.name?.text;
  if (continuesStyle) {
    for (const role of [
      'style',
      'name',
      'colour',
      'category',
      'unit',
      'price',
      'currency',
    ] as const) {
      cells[role] ??= previous[role];
    }
  }
  return cells;
}
