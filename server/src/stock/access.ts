import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {lockItems, type LockedItem} from './itemQueries';

/** Locks an item until the transaction ends. Another business's item answers 404. */
export async function lockOwnItem(
  transaction: Context,
  businessId: string,
  itemId: string,
): Promise<LockedItem> {
  const [item] = await lockItems(transaction.database, [itemId]);
  if (item?.businessId !== businessId) {
    throw new ApiError('not_found');
  }
  return item;
}

/** Like `lockOwnItem`, but throws a 409 error when the item is archived. */
export async function lockEditableItem(
  transaction: Context,
  businessId: string,
  itemId: string,
): Promise<LockedItem> {
  const item = await lockOwnItem(transaction, businessId, itemId);
  if (item.isArchived) {
    throw new ApiError('item_archived');
  }
  return item;
}
