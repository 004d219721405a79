import {defineAreaTexts} from '../i18n/areaTexts';

export const stockSheetTexts = defineAreaTexts({
  errors: {
    sheet_format_unsupported: {
      status: 422,
      en: 'This is not a spreadsheet. Choose an Excel (.xlsx) or CSV file.',
      zh: '这不是表格文件，请选择 Excel（.xlsx）或 CSV 文件。',
    },
    sheet_format_legacy: {
      status: 422,
      en: 'This is an old .xls file, or it has a password. In Excel or WPS, save it as .xlsx without a password.',
      zh: '这是旧版 .xls 文件或已加密。请在 Excel 或 WPS 中另存为不带密码的 .xlsx 文件。',
    },
    sheet_damaged: {
      status: 422,
      en: 'This file is damaged. Open it in Excel or WPS and save it again as .xlsx.',
      zh: '文件已损坏。请用 Excel 或 WPS 打开后重新另存为 .xlsx。',
    },
    sheet_quote_unclosed: {
      status: 422,
      en: 'Row {{row}} has a quotation mark that is not closed. Remove or close it.',
      zh: '第 {{row}} 行的引号不成对，请删除或补全。',
    },
    sheet_too_large: {
      status: 413,
      en: 'This file holds too much. Split it into files of at most {{quantities, quantity}} quantities, {{columns}} columns and {{tables}} sheets.',
      zh: '文件内容过多，请拆分：每个文件最多 {{quantities, quantity}} 条库存、{{columns}} 列、{{tables}} 个工作表。',
    },
    sheet_empty: {
      status: 422,
      en: 'No quantities were found. The file needs a header row with stock below it.',
      zh: '没有找到库存数量。表格需要有表头，并在表头下方填写库存。',
    },
    sheet_role_repeated: {
      status: 422,
      en: 'More than one column is set to “{{role, label}}”. Keep one and skip the others.',
      zh: '有多列被设为“{{role, label}}”，请保留一列，其余设为不导入。',
    },
    sheet_style_column_missing: {
      status: 422,
      en: 'No column is set to “Style number”. Choose the one that holds it.',
      zh: '还没有“款号”列，请指定款号所在的列。',
    },
    sheet_quantity_column_missing: {
      status: 422,
      en: 'No column is set to “Quantity”. Choose one, or one column for each size.',
      zh: '还没有“数量”列，请指定数量列，或为每个尺码各指定一列。',
    },
    sheet_layouts_mixed: {
      status: 422,
      en: 'With one column for each size, skip “Size” and “Quantity”. With one for each colour, skip “Colour” and “Quantity”.',
      zh: '每个尺码一列时，请将“尺码”和“数量”列设为不导入；每种颜色一列时，请将“颜色”和“数量”列设为不导入。',
    },
    sheet_movements_only: {
      status: 422,
      en: 'This table lists stock coming in and going out. Import one that lists the stock on hand.',
      zh: '此表是出入库记录，请导入现有库存表。',
    },
    sheet_style_missing: {
      status: 422,
      en: 'This row has a quantity but no style number. Add it, or write “Total” if it is a sum.',
      zh: '此行有数量但没有款号。请补上款号；如果是合计行，请写上“合计”。',
    },
    sheet_colour_missing: {
      status: 422,
      en: 'This style has colours, but this row has none. Add it, or write “Total” if the row is a sum.',
      zh: '此款分颜色，但此行没有颜色。请补上颜色；如果是合计行，请写上“合计”。',
    },
    sheet_size_missing: {
      status: 422,
      en: 'This style has sizes, but this row has none. Add it, or write “Total” if the row is a sum.',
      zh: '此款分尺码，但此行没有尺码。请补上尺码；如果是合计行，请写上“合计”。',
    },
    sheet_style_rounded: {
      status: 422,
      en: 'Excel shortened this style number to “{{value}}”. Format the column as text and type it again.',
      zh: '款号被 Excel 缩写成了“{{value}}”。请将该列设为文本格式后重新填写。',
    },
    sheet_text_too_long: {
      status: 422,
      en: '“{{value}}” is too long. Use at most {{maximum}} characters.',
      zh: '“{{value}}”太长，最多 {{maximum}} 个字符。',
    },
    sheet_cell_error: {
      status: 422,
      en: 'A formula shows the error “{{value}}”. Fix it or type the value.',
      zh: '公式出错，显示为“{{value}}”。请修正公式或直接填写数值。',
    },
    sheet_cell_uncalculated: {
      status: 422,
      en: 'The formula “{{value}}” has no result. Open the file in Excel or WPS and save it again.',
      zh: '公式“{{value}}”没有计算结果。请用 Excel 或 WPS 打开后重新保存。',
    },
    sheet_cell_date: {
      status: 422,
      en: 'Excel turned this into the date “{{value}}”. Format the cell as text and type it again.',
      zh: '内容被 Excel 转成了日期“{{value}}”。请将单元格设为文本格式后重新填写。',
    },
    sheet_row_too_long: {
      status: 422,
      en: '“{{value}}” is past the last column, so a comma may have split a value. Remove the comma or put the value in quotes.',
      zh: '“{{value}}”超出了最后一列，可能有内容被逗号拆开。请删除逗号或给该内容加上引号。',
    },
    sheet_quantity_invalid: {
      status: 422,
      en: '“{{value}}” is not a quantity. Type a whole number like 120, 0 if it is out, or nothing to keep it as it is.',
      zh: '“{{value}}”不是有效数量。请填写整数（如 120）；断货填 0，不变则留空。',
    },
    sheet_quantity_merged: {
      status: 422,
      en: '“{{value}}” is merged across several sizes or colours. Give each its own quantity.',
      zh: '“{{value}}”是跨多个尺码或颜色的合并单元格，请分别填写数量。',
    },
    sheet_total_mismatch: {
      status: 422,
      en: 'The quantities add up to {{sum, quantity}}, but the total says “{{value}}”. Correct the row, or skip the total column.',
      zh: '各数量相加为 {{sum, quantity}}，但合计为“{{value}}”。请修正此行，或将合计列设为不导入。',
    },
    sheet_price_invalid: {
      status: 422,
      en: '“{{value}}” is not a clear price. Type it like 1200 or 4.20, or skip the price column.',
      zh: '无法确定价格“{{value}}”。请按 1200 或 4.20 的格式填写，或将单价列设为不导入。',
    },
    sheet_currency_unknown: {
      status: 422,
      en: '“{{value}}” is not a supported currency. Type a code such as CNY or USD.',
      zh: '不支持币种“{{value}}”，请填写 CNY、USD 等代码。',
    },
    sheet_unit_unknown: {
      status: 422,
      en: '“{{value}}” is not a supported unit. Count in pcs, sets, pairs, m, yd, kg or rolls.',
      zh: '不支持单位“{{value}}”，请按件、套、双、米、码、公斤或卷计数。',
    },
    sheet_variant_repeated: {
      status: 422,
      en: 'The same style, colour and size is also in cell {{cell}}. Keep one, with the full quantity.',
      zh: '单元格 {{cell}} 也是同一款号、颜色和尺码。请只保留一处，并填写总数。',
    },
    sheet_too_many_variants: {
      status: 422,
      en: 'This style would have more than {{maximum}} colour and size combinations. Split it into several style numbers.',
      zh: '此款的颜色尺码组合将超过 {{maximum}} 个，请拆分为多个款号。',
    },
    stock_import_not_previewed: {
      status: 409,
      en: 'Check the preview before importing.',
      zh: '请先查看预览再导入。',
    },
    stock_import_applied: {
      status: 409,
      en: 'This file has already been imported.',
      zh: '此文件已导入。',
    },
  },
  labels: {
    'stockSheet.title': {en: 'Stock', zh: '现货库存'},
    'columnRole.style': {en: 'Style number', zh: '款号'},
    'columnRole.name': {en: 'Name', zh: '品名'},
    'columnRole.colour': {en: 'Colour', zh: '颜色'},
    'columnRole.size': {en: 'Size', zh: '尺码'},
    'columnRole.quantity': {en: 'Quantity', zh: '数量'},
    'columnRole.sizeQuantity': {en: 'Quantity of this size', zh: '此尺码的数量'},
    'columnRole.colourQuantity': {en: 'Quantity of this colour', zh: '此颜色的数量'},
    'columnRole.rowTotal': {en: 'Total of the row', zh: '本行合计'},
    'columnRole.price': {en: 'Unit price', zh: '单价'},
    'columnRole.currency': {en: 'Currency', zh: '币种'},
    'columnRole.unit': {en: 'Unit', zh: '单位'},
    'columnRole.category': {en: 'Category', zh: '品类'},
    'columnRole.exportedAt': {en: 'Exported at', zh: '导出时间'},
    'columnRole.ignored': {en: 'Skip', zh: '不导入'},
  },
});
