import * as z from 'zod';
import {createPageSchema, pageQuerySchema} from '../api/pagination';
import {defineRoutes} from '../api/route';
import {languageSchema} from '../i18n/texts';
import {reasonRequestSchema} from '../offers/schemas';
import {orderParamsSchema, threadParamsSchema} from '../threads/rules';
import {idSchema, searchTermSchema} from '../values/strings';
import {
  createOrderSchema,
  dueDateRequestSchema,
  historyEntrySchema,
  officeOrderSchema,
  officeOrderSummarySchema,
  orderFiltersSchema,
  updateOrderSchema,
} from './schemas';
import {
  threadCountsSchema,
  threadDetailSchema,
  threadSectionSchema,
  threadSummarySchema,
} from './threadSchemas';

export const orderRoutes = defineRoutes({
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: "List one section of the caller's orders, most recent first",
    permission: 'orders.read',
    query: pageQuerySchema.extend({
      section: threadSectionSchema.default('offered'),
      search: searchTermSchema,
    }),
    response: createPageSchema(threadSummarySchema),
  },
  countThreads: {
    method: 'GET',
    path: '/thread-counts',
    summary: "Count the caller's orders in each section, up to 100",
    permission: 'orders.read',
    query: z.object({search: searchTermSchema}),
    response: threadCountsSchema,
  },
  getThread: {
    method: 'GET',
    path: '/threads/:threadId',
    summary: "Get an order with the caller's offer",
    permission: 'orders.read',
    params: threadParamsSchema,
    response: threadDetailSchema,
  },
  listOfficeOrders: {
    method: 'GET',
    path: '/office/orders',
    summary: 'Search, filter and sort orders',
    permission: 'office.operate',
    query: orderFiltersSchema.extend(pageQuerySchema.shape),
    response: createPageSchema(officeOrderSummarySchema),
  },
  exportOrders: {
    method: 'GET',
    path: '/office/order-export',
    summary: 'Download the matching orders as XLSX',
    permission: 'office.operate',
    query: orderFiltersSchema.extend({language: languageSchema.default('en')}),
    response: 'binary',
  },
  createOrder: {
    method: 'POST',
    path: '/office/orders',
    summary: 'Create a draft order',
    permission: 'office.operate',
    body: createOrderSchema,
    creates: true,
    response: officeOrderSchema,
  },
  getOfficeOrder: {
    method: 'GET',
    path: '/office/orders/:orderId',
    summary: 'Get an order with all its offers',
    permission: 'office.operate',
    params: orderParamsSchema,
    response: officeOrderSchema,
  },
  updateOrder: {
    method: 'PUT',
    path: '/office/orders/:orderId',
    summary: 'Edit an order that no supplier has accepted',
    permission: 'office.operate',
    params: orderParamsSchema,
    body: updateOrderSchema,
    response: officeOrderSchema,
  },
  moveDueDate: {
    method: 'PUT',
    path: '/office/orders/:orderId/due-date',
    summary: 'Move the due date of an order that has not shipped',
    permission: 'office.operate',
    params: orderParamsSchema,
    body: dueDateRequestSchema,
    response: officeOrderSchema,
  },
  setStaffOwner: {
    method: 'PUT',
    path: '/office/orders/:orderId/staff-owner',
    summary: 'Hand an order to another member of staff',
    permission: 'office.operate',
    params: orderParamsSchema,
    body: z.object({staffOwnerId: idSchema}),
    response: officeOrderSchema,
  },
  repeatOrder: {
    method: 'POST',
    path: '/office/orders/:orderId/repeat',
    summary: 'Copy an order and its tech pack into a new draft',
    permission: 'office.operate',
    params: orderParamsSchema,
    body: dueDateRequestSchema,
    creates: true,
    response: officeOrderSchema,
  },
  cancelOrder: {
    method: 'POST',
    path: '/office/orders/:orderId/cancel',
    summary: 'Cancel an order that has not shipped',
    permission: 'office.operate',
    params: orderParamsSchema,
    body: reasonRequestSchema,
    response: officeOrderSchema,
  },
  closeOrder: {
    method: 'POST',
    path: '/office/orders/:orderId/close',
    summary: 'Close a shipped order',
    permission: 'office.operate',
    params: orderParamsSchema,
    response: officeOrderSchema,
  },
  listOrderHistory: {
    method: 'GET',
    path: '/office/orders/:orderId/history',
    summary: 'List who did what on an order, most recent first',
    permission: 'office.operate',
    params: orderParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(historyEntrySchema),
  },
});
