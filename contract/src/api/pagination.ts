import * as z from 'zod';
import {createIntegerSchema} from '../values/quantities';

export const pageLimitSchema = createIntegerSchema(1, 100).default(50);

/** A cursor can hold a name, which is up to 800 characters long in base64. */
export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: pageLimitSchema,
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** A keyset page. `nextCursor` is the next request's `cursor`, or null on the last page. */
export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
