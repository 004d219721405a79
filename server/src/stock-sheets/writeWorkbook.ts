import type {Category, Language, Unit} from '@seamlane/contract';
import {sortVariants, type VariantName} from '@seamlane/contract/stock';
import type {ColumnRole} from '@seamlane/contract/stock-sheets';
import ExcelJS from 'exceljs';
import {translateLabel} from '../platform/translator';

interface ExportedItem {
  style: string;
  name: string;
  category: Category | null;
  unit: Unit;
  variants: (VariantName & {qty: number})[];
}

export interface WorkbookRequest {
  outputPath: string;
  language: Language;
  exportedAt: string;
  itemJsons: string[];
}

/** The text format keeps Excel from turning a typed `0073` into 73, or `3-4` into a date. */
const TEXT_STYLE = {numFmt: '@'};

const COLUMNS: (Partial<ExcelJS.Column> & {key: ColumnRole})[] = [
  {key: 'style', width: 18, style: TEXT_STYLE},
  {key: 'name', width: 34, style: TEXT_STYLE},
  {key: 'colour', width: 16, style: TEXT_STYLE},
  {key: 'size', width: 10, style: TEXT_STYLE},
  {key: 'quantity', width: 12},
  {key: 'unit', width: 9},
  {key: 'category', width: 26},
  // An import compares this time with later recounts. Each row has it, so it survives sorting.
  {key: 'exportedAt', width: 26, hidden: true, style: TEXT_STYLE},
];

export async function writeWorkbook({
  outputPath,
  language,
  exportedAt,
  itemJsons,
}: WorkbookRequest): Promise<void> {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    filename: outputPath,
    useStyles: true,
    useSharedStrings: true,
  });
  const worksheet = workbook.addWorksheet(translateLabel(language, 'stockSheet.title'), {
    views: [{state: 'frozen', ySplit: 1}],
  });
  worksheet.columns = COLUMNS.map(column => ({
    ...column,
    header: translateLabel(language, `columnRole.${column.key}`),
  }));
  worksheet.autoFilter = {from: 'A1', to: {row: 1, column: COLUMNS.length}};
  worksheet.getRow(1).font = {bold: true};

  for (const itemJson of itemJsons) {
    const {variants, ...item} = JSON.parse(itemJson) as ExportedItem;
    const unit = translateLabel(language, `unit.${item.unit}`);
    const category = item.category && translateLabel(language, `category.${item.category}`);
    for (const {colour, size, qty} of sortVariants(variants)) {
      worksheet.addRow({...item, colour, size, quantity: qty, unit, category, exportedAt}).commit();
    }
  }
  await workbook.commit();
}
