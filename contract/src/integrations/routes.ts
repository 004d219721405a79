import * as z from 'zod';
import {createPageSchema, pageQuerySchema} from '../api/pagination';
import {defineRoutes} from '../api/route';
import {idSchema} from '../values/strings';
import {
  apiKeyInputSchema,
  apiKeySchema,
  feedPageSchema,
  feedQuerySchema,
  issuedApiKeySchema,
} from './schemas';

export const integrationRoutes = defineRoutes({
  listApiKeys: {
    method: 'GET',
    path: '/office/api-keys',
    summary: 'List API keys, newest first',
    permission: 'office.administer',
    query: pageQuerySchema,
    response: createPageSchema(apiKeySchema),
  },
  createApiKey: {
    method: 'POST',
    path: '/office/api-keys',
    summary: 'Create an API key that acts as the caller',
    permission: 'office.administer',
    body: apiKeyInputSchema,
    response: issuedApiKeySchema,
  },
  revokeApiKey: {
    method: 'DELETE',
    path: '/office/api-keys/:keyId',
    summary: 'Revoke an API key',
    permission: 'office.administer',
    params: z.object({keyId: idSchema}),
  },
  listEvents: {
    method: 'GET',
    path: '/office/events',
    summary: 'Read the events of all orders, resuming after a given event',
    permission: 'office.operate',
    query: feedQuerySchema,
    response: feedPageSchema,
  },
});
