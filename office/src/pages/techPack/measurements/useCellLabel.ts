import {useTranslation} from 'react-i18next';
import {FIRST_SIZE_COLUMN_INDEX, HEADER_ROW_INDEX, POINT_COLUMN_INDEX} from './sheet';

/** Returns a function that names a cell, such as `Chest, M`. `cells` is the cell's row. */
export function useCellLabel() {
  const {t} = useTranslation(['techPack', 'labels']);
  return (
    {rowIndex, columnIndex}: {rowIndex: number; columnIndex: number},
    cells: string[],
    sizes: string[],
  ): string => {
    const sizeLabel = t('sizeColumn', {column: columnIndex - FIRST_SIZE_COLUMN_INDEX + 1});
    if (rowIndex === HEADER_ROW_INDEX) {
      return sizeLabel;
    }
    const headings = [
      t('labels:techPackField.point'),
      t('labels:techPackField.tolerance'),
      ...sizes,
    ];
    const field = headings[columnIndex] || sizeLabel;
    const point = cells[POINT_COLUMN_INDEX];
    return point && columnIndex !== POINT_COLUMN_INDEX
      ? `${point}, ${field}`
      : t('rowField', {field, row: rowIndex + 1});
  };
}
