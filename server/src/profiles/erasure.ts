import {unlinkRecords} from '../files/links';
import type {Context} from '../platform/context';
import {deleteProfile} from './queries';

/** Deletes the profile of a closing business and withdraws its files. */
export async function eraseBusinessProfile(
  transaction: Context,
  businessId: string,
): Promise<void> {
  await deleteProfile(transaction.database, businessId);
  await unlinkRecords(transaction, [businessId]);
}
