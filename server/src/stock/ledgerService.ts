import {buildAppPath} from '@seamlane/contract';
import type {LedgerReason} from '@seamlane/contract/stock';
import {sumBy, uniq} from 'es-toolkit';
import {notifyBusiness} from '../notifications/notifyService';
import type {SupplierActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {emitToBusiness, recordOrderEvents} from '../threads/events';
import {
  insertUnchangedEntries,
  selectShortfalls,
  updateItemSummaries,
  upsertCounts,
  type LedgerOrigin,
  type Shortfall,
  type StockCount,
} from './ledgerQueries';

/** The reasons for which a person stated the quantities, which renews an item's confirmation date. */
const CONFIRMING_REASONS: LedgerReason[] = ['edit', 'recount', 'confirmation', 'import', 'check'];

export function buildLedgerOrigin(actor: SupplierActor, reason: LedgerReason): LedgerOrigin {
  return {businessId: actor.businessId, actorId: actor.userId, reason};
}

export function emitStockUpdated(context: Context, businessId: string, itemIds: string[]) {
  const [firstItemId = null] = itemIds;
  const itemId = itemIds.length === 1 ? firstItemId : null;
  return emitToBusiness(context, businessId, 'stock.updated', {businessId, itemId});
}

async function refreshItems(transaction: Context, origin: LedgerOrigin, itemIds: string[]) {
  const confirmedAt = CONFIRMING_REASONS.includes(origin.reason) ? transaction.clock.now() : null;
  await updateItemSummaries(transaction.database, itemIds, confirmedAt);
  await emitStockUpdated(transaction, origin.businessId, itemIds);
}

/** Tells the supplier and head office about the short variants of one item. */
async function reportShortfall(
  transaction: Context,
  origin: LedgerOrigin,
  {itemId, styleNumber}: Shortfall,
  itemShortfalls: Shortfall[],
) {
  const values = {styleNumber, qty: sumBy(itemShortfalls, shortfall => shortfall.qty)};
  const orderIds = uniq(itemShortfalls.flatMap(shortfall => shortfall.orderIds));
  await notifyBusiness(transaction, origin.businessId, {
    code: 'stock_shortfall',
    values,
    path: buildAppPath('StockItem', {itemId}),
  });
  await recordOrderEvents(
    transaction,
    orderIds.map(orderId => ({
      type: 'shortfall.detected',
      orderId,
      actorId: origin.actorId,
      values,
    })),
  );
}

/**
 * Sets on-hand quantities, creating the variants that do not exist, and writes one ledger row for
 * each item. The caller holds the items' locks, and `counts` names each variant at most once.
 */
export async function recordCounts(
  transaction: Context,
  origin: LedgerOrigin,
  counts: StockCount[],
): Promise<void> {
  const {database, clock} = transaction;
  const now = clock.now();
  const itemIds = uniq(counts.map(count => count.itemId));
  const previousShortfalls = await selectShortfalls(database, origin.businessId, now);
  await upsertCounts(database, origin, counts, now);
  await refreshItems(transaction, origin, itemIds);

  const previousQtys = new Map(previousShortfalls.map(({variantId, qty}) => [variantId, qty]));
  const shortfalls = await selectShortfalls(database, origin.businessId, now);
  for (const itemId of itemIds) {
    const itemShortfalls = shortfalls.filter(shortfall => shortfall.itemId === itemId);
    const increased = itemShortfalls.find(
      ({variantId, qty}) => qty > (previousQtys.get(variantId) ?? 0),
    );
    if (increased) {
      await reportShortfall(transaction, origin, increased, itemShortfalls);
    }
  }
}

/** Writes a ledger row that changes no quantity for each item. The caller holds the items' locks. */
export async function recordUnchanged(
  transaction: Context,
  origin: LedgerOrigin,
  itemIds: string[],
): Promise<void> {
  await insertUnchangedEntries(transaction.database, origin, itemIds, transaction.clock.now());
  await refreshItems(transaction, origin, itemIds);
}
