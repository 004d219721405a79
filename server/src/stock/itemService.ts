import {
  formatVariantName,
  getVariantKey,
  indexVariants,
  MAX_ITEM_VARIANTS,
  type ItemUpdate,
  type NewItem,
  type StockItem,
  type StockVariant,
  type VariantChange,
} from '@seamlane/contract/stock';
import {linkPhotos} from '../files/linkService';
import type {SupplierActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {isUniqueViolation} from '../platform/database/database';
import {ApiError, createFieldError} from '../platform/errors';
import {lockEditableItem} from './access';
import * as queries from './itemQueries';
import {updateItemSummaries} from './ledgerQueries';
import {buildLedgerOrigin, emitStockUpdated, recordCounts} from './ledgerService';
import {getItem} from './readService';

/** A change with the stored variant that it applies to, if there is one. */
type ResolvedChange = VariantChange & {stored?: StockVariant};

function rethrowStyleConflict(error: unknown): never {
  throw isUniqueViolation(error, 'stock_items_unique_style')
    ? createFieldError('styleNumber', 'style_number_taken')
    : error;
}

function linkItemPhotos(
  transaction: Context,
  actor: SupplierActor,
  itemId: string,
  fileIds: string[],
) {
  const holder = {recordId: itemId, audience: 'business', audienceId: actor.businessId} as const;
  return linkPhotos(transaction, actor, holder, fileIds);
}

function assertVariantCount(variantCount: number) {
  if (variantCount === 0) {
    throw new ApiError('stock_quantity_required');
  }
  if (variantCount > MAX_ITEM_VARIANTS) {
    throw new ApiError('too_many_variants', {maximum: MAX_ITEM_VARIANTS});
  }
}

export function createItem(
  context: Context,
  actor: SupplierActor,
  {variants, ...details}: NewItem,
): Promise<StockItem> {
  return runTransaction(context, async transaction => {
    assertVariantCount(variants.length);
    const {id: itemId} = await queries
      .insertItem(transaction.database, actor.businessId, details, transaction.clock.now())
      .catch(rethrowStyleConflict);
    await linkItemPhotos(transaction, actor, itemId, details.photoFileIds);
    const counts = variants.map(variant => ({...variant, itemId}));
    await recordCounts(transaction, buildLedgerOrigin(actor, 'edit'), counts);
    return getItem(transaction, actor, itemId);
  });
}

/** Refuses to overwrite a quantity that somebody counted after the editor loaded it. */
function assertNotRecounted(changes: ResolvedChange[], styleNumber: string) {
  for (const {stored, previousQty, qty} of changes) {
    if (stored && stored.qty !== previousQty && stored.qty !== qty) {
      throw new ApiError('variant_recounted', {
        variant: formatVariantName(stored) || styleNumber,
        qty: stored.qty,
      });
    }
  }
}

async function removeVariants(
  {database, clock}: Context,
  item: queries.LockedItem,
  variantIds: string[],
) {
  const usedVariant = await queries.selectVariantInUse(database, variantIds, clock.now());
  if (usedVariant) {
    throw new ApiError('variant_in_use', {
      variant: formatVariantName(usedVariant) || item.styleNumber,
    });
  }
  await queries.deleteVariants(database, variantIds);
  await updateItemSummaries(database, [item.id], null);
}

async function applyVariantChanges(
  transaction: Context,
  actor: SupplierActor,
  item: queries.LockedItem,
  variantChanges: VariantChange[],
) {
  const variants = indexVariants(
    await queries.selectVariants(transaction.database, [item.id], transaction.clock.now()),
  );
  const changes = variantChanges
    .map(change => ({...change, stored: variants.get(getVariantKey(change))}))
    .filter(({stored, previousQty, qty}) => qty !== previousQty && (stored || qty !== null));
  const removedIds = changes.flatMap(({stored, qty}) => (stored && qty === null ? stored.id : []));
  const addedCount = changes.filter(change => !change.stored).length;
  assertNotRecounted(changes, item.styleNumber);
  assertVariantCount(variants.size + addedCount - removedIds.length);

  // A removed variant is first counted as 0, so that the ledger accounts for its quantity.
  const counts = changes.map(change => ({...change, itemId: item.id, qty: change.qty ?? 0}));
  await recordCounts(transaction, buildLedgerOrigin(actor, 'edit'), counts);
  await removeVariants(transaction, item, removedIds);
}

export function updateItem(
  context: Context,
  actor: SupplierActor,
  itemId: string,
  {variantChanges, ...details}: ItemUpdate,
): Promise<StockItem> {
  return runTransaction(context, async transaction => {
    const item = await lockEditableItem(transaction, actor.businessId, itemId);
    await queries
      .updateItemDetails(transaction.database, itemId, details)
      .catch(rethrowStyleConflict);
    await linkItemPhotos(transaction, actor, itemId, details.photoFileIds);
    if (variantChanges.length > 0) {
      await applyVariantChanges(transaction, actor, item, variantChanges);
    } else {
      await emitStockUpdated(transaction, actor.businessId, [itemId]);
    }
    return getItem(transaction, actor, itemId);
  });
}
