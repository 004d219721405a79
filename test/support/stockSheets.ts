import {stockRoutes} from '@seamlane/contract/stock';
import {stockSheetRoutes} from '@seamlane/contract/stock-sheets';
import ExcelJS from 'exceljs';

/** Builds an XLSX file from the rows of each named sheet. `edit` receives the sheets in order. */
export async function buildWorkbook(rowsBySheet, edit = (..._worksheets) => undefined) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    workbook.addWorksheet(name).addRows(rows);
  }
  edit(...workbook.worksheets);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export async function loadWorksheet(content) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(content);
  return workbook.worksheets[0];
}

export async function setCellValue(content, address, value) {
  const worksheet = await loadWorksheet(content);
  worksheet.getCell(address).value = value;
  return Buffer.from(await worksheet.workbook.xlsx.writeBuffer());
}

export function uploadSheet(owner, content) {
  return owner.call(stockSheetRoutes.createStockImport, {
    query: {},
    file: new File([content], 'stock'),
  });
}

export function buildProposedMapping(stockImport) {
  const tables = stockImport.tables.map(({isIncluded, columns}) => ({
    isIncluded,
    roles: columns.map(column => column.role),
  }));
  return {tables, currency: 'USD'};
}

/** Uploads `content` and previews it with the proposed mapping. */
export async function previewSheet(owner, content) {
  const stockImport = await uploadSheet(owner, content);
  const params = {importId: stockImport.id};
  const {counts} = await owner.call(stockSheetRoutes.previewStockImport, {
    params,
    body: buildProposedMapping(stockImport),
  });
  return {
    params,
    counts,
    async listEntries(outcome) {
      const page = await owner.call(stockSheetRoutes.listStockImportEntries, {
        params,
        query: {outcome},
      });
      return page.items;
    },
    applyImport: (body = {}) => owner.call(stockSheetRoutes.applyStockImport, {params, body}),
  };
}

export async function importSheet(owner, content) {
  const preview = await previewSheet(owner, content);
  return preview.applyImport();
}

/** Returns the owner's items with their variants. */
export async function listItems(owner) {
  const {items} = await owner.call(stockRoutes.listStockItems, {query: {}});
  return Promise.all(
    items.map(item => owner.call(stockRoutes.getStockItem, {params: {itemId: item.id}})),
  );
}

/** Returns the quantity on hand of each `style/colour/size`. */
export async function getQuantities(owner) {
  const items = await listItems(owner);
  return Object.fromEntries(
    items.flatMap(({styleNumber, variants}) =>
      variants.map(({colour, size, qty}) => [`${styleNumber}/${colour}/${size}`, qty]),
    ),
  );
}

export async function recountFirstVariant(owner, qty) {
  const [item] = await listItems(owner);
  await owner.call(stockRoutes.recountStockItem, {
    params: {itemId: item.id},
    body: {counts: [{variantId: item.variants[0].id, qty}]},
  });
}
