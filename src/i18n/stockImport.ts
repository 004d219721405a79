import {defineTexts} from '@seamlane/contract';

export const stockImport = defineTexts({
  title: {en: 'Import stock', zh: '导入现货'},
  'step.file': {en: 'File', zh: '选择文件'},
  'step.columns': {en: 'Columns', zh: '核对列'},
  'step.preview': {en: 'Preview', zh: '预览'},

  chooseFile: {en: 'Choose a spreadsheet', zh: '选择库存表'},
  fileLimits: {
    en: 'Excel (.xlsx) or CSV\nUp to {{megabytes}} MB and {{quantities, quantity}} quantities',
    zh: 'Excel（.xlsx）或 CSV\n最多 {{megabytes}} MB、{{quantities, quantity}} 条库存',
  },
  readingFile: {en: 'Reading the file', zh: '正在读取文件'},
  layoutsTitle: {en: 'Use the sheet you already keep', zh: '现有的库存表直接用'},
  layoutsHint: {
    en: 'Titles, merged cells and totals are fine. Nothing is saved until you have seen the preview.',
    zh: '带标题、合并单元格、合计行都可以。确认预览之前不会改动库存。',
  },
  layoutRows: {en: 'One row for each size', zh: '每个尺码一行'},
  layoutColumns: {en: 'Or one column for each size', zh: '或每个尺码一列'},
  exampleStyleHeader: {en: 'Style', zh: '款号'},
  exampleQuantityHeader: {en: 'Qty', zh: '数量'},
  exampleColour: {en: 'Navy', zh: '藏青'},
  exporting: {en: 'Preparing the file…', zh: '正在生成文件…'},
  exportTitle: {en: 'Start from your current stock', zh: '从当前库存开始'},
  exportDetail: {
    en: 'Export it, edit it in Excel or WPS, then import it here.',
    zh: '导出后用 Excel 或 WPS 修改，再回到这里导入。',
  },

  columnsHint: {
    en: 'Check what each column holds. Tap one to change it.',
    zh: '请核对每一列的内容，点按即可修改。',
  },
  rowRange: {en: 'Rows {{first}}–{{last}}', zh: '第 {{first}}–{{last}} 行'},
  hiddenSheet: {en: 'Hidden sheet', zh: '隐藏的工作表'},
  column: {en: 'Column {{letters}}', zh: '{{letters}} 列'},
  noTableIncluded: {en: 'Tick at least one sheet.', zh: '请至少勾选一个工作表。'},
  currencyTitle: {en: 'Prices are in {{currency}}', zh: '价格币种：{{currency}}'},
  currencyDetail: {
    en: 'Unless the file names another currency',
    zh: '表格中已注明币种的，以表格为准',
  },
  detailsNote: {
    en: 'Name, category, unit and price are saved for new styles only. Styles you already have keep theirs.',
    zh: '品名、品类、单位和单价只用于新款，已有的款式保持不变。',
  },
  showPreview: {en: 'Show preview', zh: '查看预览'},

  'outcome.faulty': {en: 'Problems', zh: '有问题'},
  'outcome.conflict': {en: 'Conflicts', zh: '有冲突'},
  'outcome.changed': {en: 'Changed', zh: '有变化'},
  'outcome.new': {en: 'New', zh: '新增'},
  'outcome.unchanged': {en: 'Unchanged', zh: '无变化'},
  'outcomeHint.faulty': {
    en: 'These will be skipped. You can import the rest now, then fix the file and import it again.',
    zh: '这些内容将被跳过。可以先导入其余部分，修改表格后再导入一次。',
  },
  'outcomeHint.conflict': {
    en: 'These quantities changed in Seamlane after this file was exported.',
    zh: '表格导出之后，这些数量在 Seamlane 中有过更新。',
  },
  'outcomeHint.changed': {
    en: 'The file’s quantity replaces the one on hand.',
    zh: '将以表格中的数量替换现有库存。',
  },
  'outcomeHint.new': {
    en: 'These styles, colours or sizes will be added.',
    zh: '将新增这些款式、颜色或尺码。',
  },
  'outcomeHint.unchanged': {
    en: 'These match your stock. Blank quantities, and stock that is not in the file, also stay as they are.',
    zh: '这些与现有库存一致。数量留空的、表格里没有的，也都保持不变。',
  },
  keepRecounts: {en: 'Keep the newer counts', zh: '保留较新的数量'},
  useFile: {en: 'Use the file’s quantities', zh: '以表格数量为准'},
  row: {en: 'Row {{number}}', zh: '第 {{number}} 行'},
  previousQty: {en: 'was {{qty, quantity}}', zh: '原为 {{qty, quantity}}'},
  fileQty: {en: 'file says {{qty, quantity}}', zh: '表格为 {{qty, quantity}}'},
  outOfStock: {en: 'Out', zh: '断货'},
  apply_one: {en: 'Import 1 change', zh: '导入 1 项'},
  apply_other: {en: 'Import {{count, quantity}} changes', zh: '导入 {{count, quantity}} 项'},
  applyUnchanged: {en: 'Confirm as is', zh: '确认数量不变'},
  applying: {en: 'Importing', zh: '正在导入'},

  resultTitle: {en: 'Stock imported', zh: '导入完成'},
  'result.new': {en: 'Added', zh: '已新增'},
  'result.changed': {en: 'Updated', zh: '已更新'},
  'result.unchanged': {en: 'Unchanged', zh: '无变化'},
  'result.conflict': {en: 'Newer counts kept', zh: '已保留较新的数量'},
  'result.faulty': {en: 'Skipped', zh: '已跳过'},
  viewStock: {en: 'View stock', zh: '查看现货'},
  importAnother: {en: 'Import another file', zh: '继续导入'},
});
