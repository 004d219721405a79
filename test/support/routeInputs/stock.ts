import {stockSheetRoutes} from '@seamlane/contract/stock-sheets';
import {buildHoldInput, buildVariants} from '../stock';
import {buildProposedMapping} from '../stockSheets';
import {STOCK_SHEET, type InputFactories, type RouteRecords} from './records';

const ITEM_FIELDS = {styleNumber: 'T-100', priceTiers: [{minQty: 1, unitPrice: '3.10'}]};

async function buildCounts({getStockItem}: RouteRecords) {
  const {variants} = await getStockItem();
  return [{variantId: variants[0].id, qty: 80}];
}

async function previewImport({owner, getStockImport}: RouteRecords) {
  const stockImport = await getStockImport();
  await owner.call(stockSheetRoutes.previewStockImport, {
    params: {importId: stockImport.id},
    body: buildProposedMapping(stockImport),
  });
}

export const stockInputs: InputFactories = {
  createStockItem: () => ({body: {...ITEM_FIELDS, variants: buildVariants({M: 100})}}),
  updateStockItem: () => ({
    body: {
      ...ITEM_FIELDS,
      variantChanges: [{colour: 'Navy', size: 'M', previousQty: 100, qty: 80}],
    },
  }),
  recountStockItem: async records => ({body: {counts: await buildCounts(records)}}),
  confirmStockItems: async ({getStockItem}) => ({body: {itemIds: [(await getStockItem()).id]}}),

  async requestStockChecks({getStockItem}) {
    const {id, variants} = await getStockItem();
    return {body: {items: [{itemId: id, variantIds: [variants[0].id]}]}};
  },
  async requestStockHold({acceptOffer, getOrderId, getStockItem}) {
    await acceptOffer();
    return buildHoldInput(await getStockItem(), await getOrderId(), 10);
  },
  answerStockRequest: async records => ({
    body: {answer: 'changed', counts: await buildCounts(records)},
  }),

  createStockImport: () => ({file: new File([STOCK_SHEET], 'stock.csv')}),
  previewStockImport: async records => ({
    body: buildProposedMapping(await records.getStockImport()),
  }),
  async listStockImportEntries(records) {
    await previewImport(records);
    return {query: {outcome: 'new'}};
  },
  async applyStockImport(records) {
    await previewImport(records);
    return {body: {overwriteConflicts: false}};
  },
};
