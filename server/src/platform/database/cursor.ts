import {idSchema, timestampSchema, type Page} from '@seamlane/contract';
import {attempt} from 'es-toolkit';
import * as z from 'zod';
import {createFieldError} from '../errors';

/** An instant in a sort key. PostgreSQL rejects the year 0000 and large offsets, which ISO 8601 allows. */
const cursorTimestampSchema = timestampSchema.regex(/^2.*(Z|[+-](0\d|1[0-4]):\d\d)$/);

export const timestampSortKeySchema = z.tuple([cursorTimestampSchema, idSchema]);

/** Builds a keyset page from `rows`, which were selected with `LIMIT limit + 1`. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => (string | number)[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem !== undefined && rows.length > limit;
  return {
    items,
    nextCursor: hasNextPage
      ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
      : null,
  };
}

/** Returns the sort key that `buildPage` encoded, or undefined for the first page. */
export function parseCursor<SortKey>(
  schema: z.ZodType<SortKey>,
  cursor: string | undefined,
): SortKey | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  const [, sortKey] = attempt(() =>
    schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())),
  );
  if (sortKey === null) {
    throw createFieldError('cursor', 'invalid_value');
  }
  return sortKey;
}
