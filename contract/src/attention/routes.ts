import * as z from 'zod';
import {defineRoutes} from '../api/route';
import {MAX_TODOS} from './rules';
import {attentionPageSchema, attentionQuerySchema, todoSchema} from './schemas';

export const attentionRoutes = defineRoutes({
  listAttentionItems: {
    method: 'GET',
    path: '/office/attention',
    summary: 'List what waits for head office, most urgent first',
    permission: 'office.operate',
    query: attentionQuerySchema,
    response: attentionPageSchema,
  },
  listTodos: {
    method: 'GET',
    path: '/todos',
    summary: `List the caller's ${MAX_TODOS} most urgent to-dos`,
    permission: 'orders.read',
    response: z.object({items: z.array(todoSchema)}),
  },
});
