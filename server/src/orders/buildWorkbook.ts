import {calculateTotal, type Language, type LocalizedText} from '@seamlane/contract';
import type {OfficeOrderSummary} from '@seamlane/contract/orders';
import ExcelJS from 'exceljs';
import {translateLabel} from '../platform/translator';

export interface OrderWorkbookInput {
  orders: OfficeOrderSummary[];
  language: Language;
}

interface Column {
  header: LocalizedText;
  width?: number;
  numberFormat?: string;
  getValue: (order: OfficeOrderSummary, language: Language) => ExcelJS.CellValue;
}

const SHEET_NAME: LocalizedText = {en: 'Orders', zh: '订单'};
const DATE_FORMAT = 'yyyy-mm-dd';
const AMOUNT_FORMAT = '#,##0.00';

/** Amounts and dates are typed cells, so that a spreadsheet can sum and sort them. */
const COLUMNS: Column[] = [
  {header: {en: 'Reference', zh: '订单号'}, getValue: order => order.reference},
  {header: {en: 'Title', zh: '名称'}, width: 42, getValue: order => order.title},
  {
    header: {en: 'Type', zh: '类型'},
    getValue: (order, language) => translateLabel(language, `orderKind.${order.kind}`),
  },
  {
    header: {en: 'Status', zh: '状态'},
    getValue: (order, language) => translateLabel(language, `orderStatus.${order.status}`),
  },
  {header: {en: 'Supplier', zh: '供应商'}, width: 30, getValue: order => order.winner?.name},
  {header: {en: 'Quantity', zh: '数量'}, numberFormat: '#,##0', getValue: order => order.quantity},
  {
    header: {en: 'Unit', zh: '单位'},
    getValue: (order, language) => translateLabel(language, `unit.${order.unit}`),
  },
  {
    header: {en: 'Due date', zh: '交货期'},
    numberFormat: DATE_FORMAT,
    getValue: order => new Date(order.dueDate),
  },
  {
    header: {en: 'Target price', zh: '目标价'},
    numberFormat: AMOUNT_FORMAT,
    getValue: order => Number(order.targetPrice),
  },
  {header: {en: 'Priced per', zh: '计价数量'}, getValue: order => order.priceBasis},
  {
    header: {en: 'Target total', zh: '目标总额'},
    numberFormat: AMOUNT_FORMAT,
    getValue: order => Number(calculateTotal(order.quantity, order.targetPrice, order.priceBasis)),
  },
  {header: {en: 'Currency', zh: '币种'}, getValue: order => order.currency},
  {header: {en: 'Owner', zh: '负责人'}, width: 20, getValue: order => order.staffOwner.name},
];

export async function buildWorkbook({orders, language}: OrderWorkbookInput): Promise<Uint8Array> {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet(SHEET_NAME[language], {
    views: [{state: 'frozen', ySplit: 1}],
  });
  sheet.columns = COLUMNS.map(({header, width = 15, numberFormat}) => ({
    header: header[language],
    width,
    style: {numFmt: numberFormat},
  }));
  sheet.getRow(1).font = {bold: true};
  sheet.autoFilter = {from: {row: 1, column: 1}, to: {row: 1, column: COLUMNS.length}};
  sheet.addRows(orders.map(order => COLUMNS.map(column => column.getValue(order, language))));
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
