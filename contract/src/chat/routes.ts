import * as z from 'zod';
import {createPageSchema} from '../api/pagination';
import {createOfficeRoute, defineRoutes} from '../api/route';
import {threadParamsSchema} from '../threads/rules';
import {
  messageInputSchema,
  messagePageSchema,
  messageRangeSchema,
  messageSchema,
  messageSearchSchema,
  seqSchema,
} from './schemas';

const supplierRoutes = defineRoutes({
  listMessages: {
    method: 'GET',
    path: '/threads/:threadId/messages',
    summary: 'Read a page of messages, by default the newest',
    permission: 'orders.read',
    params: threadParamsSchema,
    query: messageRangeSchema,
    response: messagePageSchema,
  },
  searchMessages: {
    method: 'GET',
    path: '/threads/:threadId/messages/search',
    summary: 'Find messages by text or file name, newest first',
    permission: 'orders.read',
    params: threadParamsSchema,
    query: messageSearchSchema,
    response: createPageSchema(messageSchema),
  },
  sendMessage: {
    method: 'POST',
    path: '/threads/:threadId/messages',
    summary: 'Send text, photos or files',
    permission: 'chat.post',
    params: threadParamsSchema,
    body: messageInputSchema,
    response: messageSchema,
  },
  markThreadRead: {
    method: 'PUT',
    path: '/threads/:threadId/read-mark',
    summary: 'Mark the messages up to a seq as read',
    permission: 'orders.read',
    params: threadParamsSchema,
    body: z.object({seq: seqSchema}),
  },
});

export const chatRoutes = defineRoutes({
  ...supplierRoutes,
  listOfficeMessages: createOfficeRoute(supplierRoutes.listMessages),
  searchOfficeMessages: createOfficeRoute(supplierRoutes.searchMessages),
  sendOfficeMessage: createOfficeRoute(supplierRoutes.sendMessage),
  markOfficeThreadRead: createOfficeRoute(supplierRoutes.markThreadRead),
});
