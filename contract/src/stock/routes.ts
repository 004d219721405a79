import * as z from 'zod';
import {createPageSchema, pageQuerySchema} from '../api/pagination';
import {createOfficeRoute, defineRoutes} from '../api/route';
import {positiveQuantitySchema} from '../values/quantities';
import {allowBlank, idSchema, searchTermSchema} from '../values/strings';
import {categorySchema} from '../vocabulary/codes';
import {
  itemUpdateSchema,
  ledgerEntrySchema,
  MAX_CONFIRMED_ITEMS,
  newItemSchema,
  recountSchema,
  STOCK_FILTERS,
  stockItemSchema,
  stockListItemSchema,
  stockSummarySchema,
} from './schemas';

export const itemParamsSchema = z.object({itemId: idSchema});

const itemListQuerySchema = pageQuerySchema.extend({
  search: searchTermSchema,
  filter: z.enum(STOCK_FILTERS).default('all'),
});
export type ItemListQuery = z.infer<typeof itemListQuerySchema>;

const stockSearchQuerySchema = pageQuerySchema.extend({
  search: searchTermSchema.describe('Every word must occur in the style number, name or colours'),
  category: allowBlank(categorySchema),
  businessId: allowBlank(idSchema),
  minAvailable: allowBlank(positiveQuantitySchema),
});
export type StockSearchQuery = z.infer<typeof stockSearchQuerySchema>;

const getStockItem = {
  method: 'GET',
  path: '/stock/items/:itemId',
  summary: 'Read a stock item with its variants',
  permission: 'stock.read',
  params: itemParamsSchema,
  response: stockItemSchema,
} as const;

const listStockHistory = {
  method: 'GET',
  path: '/stock/items/:itemId/history',
  summary: "List an item's ledger, newest first",
  permission: 'stock.read',
  params: itemParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(ledgerEntrySchema),
} as const;

export const stockRoutes = defineRoutes({
  getStockSummary: {
    method: 'GET',
    path: '/stock/summary',
    summary: 'Count the items of each filter and the open requests',
    permission: 'stock.read',
    response: stockSummarySchema,
  },
  listStockItems: {
    method: 'GET',
    path: '/stock/items',
    summary: "List the business's stock items by style number",
    permission: 'stock.read',
    query: itemListQuerySchema,
    response: createPageSchema(stockListItemSchema),
  },
  getStockItem,
  listStockHistory,
  createStockItem: {
    method: 'POST',
    path: '/stock/items',
    summary: 'Add a stock item',
    permission: 'stock.edit',
    creates: true,
    body: newItemSchema,
    response: stockItemSchema,
  },
  updateStockItem: {
    method: 'PUT',
    path: '/stock/items/:itemId',
    summary: 'Save an item. A change to a variant that was recounted meanwhile answers 409',
    permission: 'stock.edit',
    params: itemParamsSchema,
    body: itemUpdateSchema,
    response: stockItemSchema,
  },
  archiveStockItem: {
    method: 'POST',
    path: '/stock/items/:itemId/archive',
    summary: 'Archive an item that has no active hold, and expire its open requests',
    permission: 'stock.edit',
    params: itemParamsSchema,
  },
  restoreStockItem: {
    method: 'POST',
    path: '/stock/items/:itemId/restore',
    summary: 'Restore an archived item',
    permission: 'stock.edit',
    params: itemParamsSchema,
  },
  recountStockItem: {
    method: 'POST',
    path: '/stock/items/:itemId/recount',
    summary: 'Set the on-hand quantity of some or all variants',
    permission: 'stock.edit',
    params: itemParamsSchema,
    body: recountSchema,
    response: stockItemSchema,
  },
  confirmStockItems: {
    method: 'POST',
    path: '/stock/confirmations',
    summary: 'Confirm that the quantities of the given items, or of all stale items, are unchanged',
    permission: 'stock.answer',
    body: z.object({
      itemIds: z.union([z.array(idSchema).min(1).max(MAX_CONFIRMED_ITEMS), z.literal('stale')]),
    }),
    response: z.object({confirmedCount: z.number()}),
  },
  searchOfficeStock: {
    method: 'GET',
    path: '/office/stock/items',
    summary: "Search all approved suppliers' stock",
    permission: 'office.operate',
    query: stockSearchQuerySchema,
    response: createPageSchema(stockListItemSchema),
  },
  getOfficeStockItem: createOfficeRoute(getStockItem),
  listOfficeStockHistory: createOfficeRoute(listStockHistory),
});
