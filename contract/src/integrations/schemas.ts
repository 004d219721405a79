import * as z from 'zod';
import {pageLimitSchema} from '../api/pagination';
import {historyEntrySchema} from '../orders/schemas';
import {timestampSchema} from '../values/dates';
import {createIntegerSchema} from '../values/quantities';
import {createRequiredTextSchema, idSchema} from '../values/strings';

export const apiKeyInputSchema = z.object({name: createRequiredTextSchema(80)});

export const apiKeySchema = z.object({
  id: idSchema,
  name: z.string(),
  creatorName: z.string(),
  createdAt: timestampSchema,
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const issuedApiKeySchema = apiKeySchema.extend({
  token: z.string().describe('Returned only once. The server stores its hash'),
});
export type IssuedApiKey = z.infer<typeof issuedApiKeySchema>;

export const feedQuerySchema = z.object({
  after: createIntegerSchema(1, Number.MAX_SAFE_INTEGER)
    .optional()
    .describe('The id of the last event received. Omit it to start at the first event'),
  limit: pageLimitSchema,
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

const feedEventSchema = historyEntrySchema
  .pick({id: true, type: true, values: true, createdAt: true})
  .extend({
    orderId: idSchema,
    reference: z.string(),
    threadId: idSchema.nullable(),
    businessId: idSchema.nullable(),
    actorId: idSchema.nullable().describe('Null when the server acted on its own'),
  });
export type FeedEvent = z.infer<typeof feedEventSchema>;

export const feedPageSchema = z.object({items: z.array(feedEventSchema), hasMore: z.boolean()});
export type FeedPage = z.infer<typeof feedPageSchema>;
