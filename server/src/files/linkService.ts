import type {StoredFile} from '@seamlane/contract/files';
import {keyBy} from 'es-toolkit';
import type {Actor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import * as queries from './queries';

/**
 * Sets the files of a record to `fileIds` and returns them in that order.
 * Throws a 422 error when `actor` cannot fetch one of them.
 */
export async function linkFiles(
  transaction: Context,
  actor: Actor,
  holder: queries.FileHolder,
  fileIds: string[],
): Promise<StoredFile[]> {
  const {database, clock} = transaction;
  const affectedIds = await queries.lockHolderFiles(database, holder, fileIds);
  const readableFiles = keyBy(
    await queries.selectReadableFiles(database, actor, fileIds),
    file => file.id,
  );
  const files = fileIds.map(fileId => {
    const file = readableFiles[fileId];
    if (!file) {
      throw new ApiError('file_unavailable');
    }
    return file;
  });
  await queries.replaceFileLinks(database, holder, fileIds);
  await queries.updateUnlinkedTimes(database, affectedIds, clock.now());
  return files;
}

/** Like `linkFiles`, but every file must have been uploaded as a photo. */
export async function linkPhotos(
  transaction: Context,
  actor: Actor,
  holder: queries.FileHolder,
  fileIds: string[],
): Promise<StoredFile[]> {
  const files = await linkFiles(transaction, actor, holder, fileIds);
  if (files.some(file => file.kind !== 'photo')) {
    throw new ApiError('photo_unsupported');
  }
  return files;
}

/** Removes the file links of deleted records. */
export async function unlinkRecords(
  {database, clock}: Context,
  recordIds: string[],
): Promise<void> {
  const fileIds = await queries.deleteFileLinks(database, recordIds);
  await queries.updateUnlinkedTimes(database, fileIds, clock.now());
}
