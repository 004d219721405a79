import type {Context} from '../platform/context';
import {deleteUserRows} from './queries';

/** Deletes a user's notifications, settings, devices and digest records. */
export async function eraseUserNotifications(transaction: Context, userId: string): Promise<void> {
  await deleteUserRows(transaction.database, userId);
}
