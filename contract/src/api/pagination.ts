import * as z from 'zod';
import {createIntegerSchema} from '../values/quantities';

export const pageLimitSchema = createIntegerSchema(1, 100).default(50);

/** A keyset page. `nextCursor` is the next request's `cursor`, or null on the last page. */
export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
