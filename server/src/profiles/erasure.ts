import {deleteDraft} from '../ai-fill/queries';
import {unlinkRecords} from '../files/links';
import type {Context} from '../platform/context';
import {deleteProfile} from './queries';

/** Deletes the profile and the AI draft of a closing business, and withdraws their files. */
export async function eraseBusinessProfile(
  transaction: Context,
  businessId: string,
): Promise<void> {
  await deleteProfile(transaction.database, businessId);
  await deleteDraft(transaction.database, businessId);
  await unlinkRecords(transaction, [businessId]);
}
