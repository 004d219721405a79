import {isHoldActive} from '@seamlane/contract/stock-requests';
import {unlinkRecords} from '../files/linkService';
import {runTransaction, type Context} from '../platform/context';
import {isUniqueViolation} from '../platform/database/database';
import {ApiError} from '../platform/errors';
import {selectLiveRequests} from '../stock-requests/readQueries';
import {endRequests} from '../stock-requests/releaseService';
import {lockOwnItem} from './access';
import {clearBusinessPhotos, lockBusinessItems, updateArchivedAt} from './itemQueries';
import {emitStockUpdated} from './ledgerService';

export function archiveItem(context: Context, businessId: string, itemId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    await lockOwnItem(transaction, businessId, itemId);
    const requests = await selectLiveRequests(database, [itemId], clock.now());
    if (requests.some(isHoldActive)) {
      throw new ApiError('item_held');
    }
    await endRequests(transaction, requests, 'released');
    await updateArchivedAt(database, [itemId], clock.now());
    await emitStockUpdated(transaction, businessId, [itemId]);
  });
}

export function restoreItem(context: Context, businessId: string, itemId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    await lockOwnItem(transaction, businessId, itemId);
    await updateArchivedAt(transaction.database, [itemId], null).catch((error: unknown) => {
      throw isUniqueViolation(error, 'stock_items_unique_style')
        ? new ApiError('style_number_taken')
        : error;
    });
    await emitStockUpdated(transaction, businessId, [itemId]);
  });
}

/** Archives all stock of a closing business, ends its requests and holds, and removes its photos. */
export async function withdrawBusinessStock(
  transaction: Context,
  businessId: string,
): Promise<void> {
  const {database, clock} = transaction;
  const itemIds = await lockBusinessItems(database, businessId);
  await endRequests(
    transaction,
    await selectLiveRequests(database, itemIds, clock.now()),
    'released',
  );
  await updateArchivedAt(database, itemIds, clock.now());
  await unlinkRecords(transaction, await clearBusinessPhotos(database, businessId));
  await emitStockUpdated(transaction, businessId, itemIds);
}
