import {linkPhotos} from '../files/linkService';
import type {OfficeActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {insertOrderSnapshot} from './queries';

/** `versionId` is the id of the order, or of one of its snapshots. */
export function linkPicture(
  transaction: Context,
  actor: OfficeActor,
  versionId: string,
  fileId: string | null,
) {
  const holder = {recordId: versionId, audience: 'order', audienceId: versionId} as const;
  return linkPhotos(transaction, actor, holder, fileId ? [fileId] : []);
}

/** Makes the order's ended offers keep its current terms. The caller holds the order's lock, and changes it next. */
export async function freezeEndedOffers(
  transaction: Context,
  actor: OfficeActor,
  orderId: string,
): Promise<void> {
  const snapshot = await insertOrderSnapshot(transaction.database, orderId);
  if (snapshot) {
    await linkPicture(transaction, actor, snapshot.versionId, snapshot.pictureFileId);
  }
}
