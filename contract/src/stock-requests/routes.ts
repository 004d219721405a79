import * as z from 'zod';
import {createPageSchema, pageQuerySchema} from '../api/pagination';
import {createOfficeRoute, defineRoutes, queryBooleanSchema} from '../api/route';
import {itemParamsSchema} from '../stock/routes';
import {idSchema} from '../values/strings';
import {
  newChecksSchema,
  newHoldSchema,
  stockAnswerSchema,
  stockRequestSchema,
  warehouseLinkSchema,
} from './schemas';

const requestParamsSchema = z.object({requestId: idSchema});

const requestListQuerySchema = pageQuerySchema.extend({
  isOpen: queryBooleanSchema.optional(),
  isActiveHold: queryBooleanSchema.optional().describe('True lists only the holds in force'),
  itemId: idSchema.optional(),
  orderId: idSchema.optional(),
});
export type RequestListQuery = z.infer<typeof requestListQuerySchema>;

const listStockRequests = {
  method: 'GET',
  path: '/stock/requests',
  summary: 'List stock checks and holds, newest first',
  permission: 'stock.read',
  query: requestListQuerySchema,
  response: createPageSchema(stockRequestSchema),
} as const;

export const stockRequestRoutes = defineRoutes({
  listStockRequests,
  answerStockRequest: {
    method: 'POST',
    path: '/stock/requests/:requestId/answer',
    summary: 'Answer a check or a hold. The first answer wins, and a later one answers 409',
    permission: 'stock.answer',
    params: requestParamsSchema,
    body: stockAnswerSchema,
    response: stockRequestSchema,
  },
  createWarehouseLink: {
    method: 'POST',
    path: '/stock/requests/:requestId/link',
    summary: 'Create a warehouse link for an open request, which revokes its earlier link',
    permission: 'stock.answer',
    params: requestParamsSchema,
    response: warehouseLinkSchema,
  },
  listOfficeStockRequests: createOfficeRoute(listStockRequests),
  requestStockChecks: {
    method: 'POST',
    path: '/office/stock/checks',
    summary: 'Ask suppliers to confirm quantities. An open check of the same variants is reused',
    permission: 'office.operate',
    creates: true,
    body: newChecksSchema,
    response: z.object({requests: z.array(stockRequestSchema)}),
  },
  requestStockHold: {
    method: 'POST',
    path: '/office/stock/items/:itemId/holds',
    summary: 'Ask a supplier to hold stock for a confirmed order',
    permission: 'office.operate',
    creates: true,
    params: itemParamsSchema,
    body: newHoldSchema,
    response: stockRequestSchema,
  },
  releaseStockRequest: {
    method: 'POST',
    path: '/office/stock/requests/:requestId/release',
    summary: 'Release an active hold, or withdraw an open request',
    permission: 'office.operate',
    params: requestParamsSchema,
    response: stockRequestSchema,
  },
});
