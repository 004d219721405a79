import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  normalizeTypedText,
  type Page,
  type PageQuery,
} from '@seamlane/contract';
import {
  foldCase,
  MAX_ITEM_PHOTOS,
  type ItemListQuery,
  type LedgerEntry,
  type StockItem,
  type StockListItem,
  type StockSearchQuery,
  type StockSummary,
} from '@seamlane/contract/stock';
import {compact, omit} from 'es-toolkit';
import * as z from 'zod';
import {isOfficeActor, type Actor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {buildPage, parseCursor} from '../platform/database/cursor';
import {buildContainsPattern} from '../platform/database/database';
import {ApiError} from '../platform/errors';
import {selectVariants} from './itemQueries';
import {selectLedgerEntries} from './ledgerQueries';
import * as queries from './readQueries';

const itemSortKeySchema = z.tuple([createTextSchema(100), idSchema]);
const FIRST_SORT_KEY: queries.ItemSortKey = ['', '00000000-0000-0000-0000-000000000000'];

/** The sort key of a list that is paged by an identity column. */
export const positionSortKeySchema = z.tuple([createIntegerSchema(0, Number.MAX_SAFE_INTEGER)]);

function buildItemPageRequest({search, cursor, limit}: ItemListQuery | StockSearchQuery) {
  const words = compact(foldCase(normalizeTypedText(search)).split(/\s+/));
  return {
    // The longest word is the most selective, so it goes first.
    patterns: words.sort((left, right) => right.length - left.length).map(buildContainsPattern),
    after: parseCursor(itemSortKeySchema, cursor) ?? FIRST_SORT_KEY,
    rowLimit: limit + 1,
  };
}

function getItemSortKey(item: StockListItem): queries.ItemSortKey {
  return [item.styleNumber, item.id];
}

export async function listBusinessItems(
  {database, clock}: Context,
  businessId: string,
  query: ItemListQuery,
): Promise<Page<StockListItem>> {
  const rows = await queries.selectBusinessItems(
    database,
    {businessId, filter: query.filter},
    buildItemPageRequest(query),
    clock.now(),
  );
  return buildPage(rows, query.limit, getItemSortKey);
}

export async function searchApprovedItems(
  {database, clock}: Context,
  query: StockSearchQuery,
): Promise<Page<StockListItem>> {
  const rows = await queries.selectApprovedItems(
    database,
    query,
    buildItemPageRequest(query),
    clock.now(),
  );
  return buildPage(rows, query.limit, getItemSortKey);
}

export async function getStockSummary(
  {database, clock}: Context,
  businessId: string,
): Promise<StockSummary> {
  const {openRequestCount, ...itemCounts} = await queries.selectStockCounts(
    database,
    businessId,
    clock.now(),
  );
  return {itemCounts, openRequestCount};
}

/** Returns an item that `actor` can read. Another business's item answers 404. */
async function requireItem({database, clock}: Context, actor: Actor, itemId: string) {
  const item = await queries.selectItem(database, itemId, MAX_ITEM_PHOTOS, clock.now());
  if (!item || (!isOfficeActor(actor) && item.businessId !== actor.businessId)) {
    throw new ApiError('not_found');
  }
  return item;
}

export async function getItem(context: Context, actor: Actor, itemId: string): Promise<StockItem> {
  const item = await requireItem(context, actor, itemId);
  const variants = await selectVariants(context.database, [itemId], context.clock.now());
  return {...item, variants: variants.map(variant => omit(variant, ['itemId']))};
}

export async function listItemHistory(
  context: Context,
  actor: Actor,
  itemId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<LedgerEntry>> {
  await requireItem(context, actor, itemId);
  const [beforeId] = parseCursor(positionSortKeySchema, cursor) ?? [];
  const rows = await selectLedgerEntries(context.database, itemId, beforeId, limit + 1);
  return buildPage(rows, limit, entry => [entry.id]);
}
