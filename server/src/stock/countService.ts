import {getStaleCutoff, type StockItem, type VariantCount} from '@seamlane/contract/stock';
import type {SupplierActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {lockEditableItem} from './access';
import {lockBusinessItems, selectVariants} from './itemQueries';
import {buildLedgerOrigin, recordCounts, recordUnchanged} from './ledgerService';
import {getItem} from './readService';

/** Returns the variant with `variantId`, or throws a 409 error when `variants` has none. */
export function requireVariant<Variant extends {id: string}>(
  variants: Variant[],
  variantId: string,
): Variant {
  const variant = variants.find(candidate => candidate.id === variantId);
  if (!variant) {
    throw new ApiError('variant_unknown');
  }
  return variant;
}

export function recountItem(
  context: Context,
  actor: SupplierActor,
  itemId: string,
  variantCounts: VariantCount[],
): Promise<StockItem> {
  return runTransaction(context, async transaction => {
    await lockEditableItem(transaction, actor.businessId, itemId);
    const variants = await selectVariants(transaction.database, [itemId], transaction.clock.now());
    const counts = variantCounts.map(({variantId, qty}) => ({
      ...requireVariant(variants, variantId),
      qty,
    }));
    await recordCounts(transaction, buildLedgerOrigin(actor, 'recount'), counts);
    return getItem(transaction, actor, itemId);
  });
}

/** Renews the confirmation date of the selected items. Archived and unknown ids are skipped. */
export function confirmItems(
  context: Context,
  actor: SupplierActor,
  selection: string[] | 'stale',
) {
  return runTransaction(context, async transaction => {
    const filter =
      selection === 'stale'
        ? {confirmedBefore: getStaleCutoff(transaction.clock.now())}
        : {itemIds: selection};
    const itemIds = await lockBusinessItems(transaction.database, actor.businessId, filter);
    await recordUnchanged(transaction, buildLedgerOrigin(actor, 'confirmation'), itemIds);
    return {confirmedCount: itemIds.length};
  });
}
