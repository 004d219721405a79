import {randomUUID} from 'node:crypto';
import type {Readable} from 'node:stream';
import {BYTES_PER_MEGABYTE} from '@seamlane/contract';
import {
  fileVariantSchema,
  type FileVariant,
  type StoredFile,
  type UploadKind,
} from '@seamlane/contract/files';
import {subHours} from 'date-fns';
import {fileTypeStream} from 'file-type';
import type {Actor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import type {Download} from '../platform/http/download';
import type {Upload} from '../platform/http/upload';
import type {RateLimit} from '../platform/rateLimiter';
import {runInTemporaryDirectory} from '../platform/temporaryDirectory';
import {prepareUpload} from './prepareUpload';
import {deleteOneUnlinkedFile, insertFile, selectReadableFiles} from './queries';

const UNLINKED_RETENTION_HOURS = 24;
/** Each file counts as at least one megabyte, so this also bounds the number of uploads. */
const UPLOADED_MEGABYTES_LIMIT: RateLimit = {name: 'upload', maxCount: 1000, windowSeconds: 3600};

function getStorageKey(fileId: string, variant: string): string {
  return `${fileId.slice(0, 2)}/${fileId}.${variant}`;
}

export async function storeUpload(
  context: Context,
  uploaderId: string,
  upload: Upload,
  kind: UploadKind,
): Promise<StoredFile> {
  const megabytes = Math.ceil(upload.byteCount / BYTES_PER_MEGABYTE);
  await context.rateLimiter.consume(UPLOADED_MEGABYTES_LIMIT, uploaderId, megabytes);
  return runInTemporaryDirectory(async directory => {
    const id = randomUUID();
    const prepared = await prepareUpload(context, upload, kind, directory);
    // The row is inserted first, so that cleanup finds the variants of a write that fails midway.
    await insertFile(context.database, {...prepared, id, uploaderId}, context.clock.now());
    const {paths, ...attributes} = prepared;
    await Promise.all(
      Object.entries(paths).map(([variant, path]) =>
        context.storage.write(getStorageKey(id, variant), path),
      ),
    );
    return {id, ...attributes, hasPreview: attributes.width !== null};
  });
}

/** Opens a variant without an access check. A preview is PNG or JPEG, and a thumbnail is WebP. */
export function readFileVariant(
  context: Context,
  file: Pick<StoredFile, 'id' | 'kind'>,
  variant: FileVariant,
): Promise<Readable> {
  // A photo's original is already its preview.
  const storedVariant = file.kind === 'photo' && variant === 'preview' ? 'original' : variant;
  return context.storage.read(getStorageKey(file.id, storedVariant));
}

export async function downloadFile(
  context: Context,
  actor: Actor,
  {fileId, variant}: {fileId: string; variant: FileVariant},
): Promise<Download> {
  const [file] = await selectReadableFiles(context.database, actor, [fileId]);
  if (!file || (variant !== 'original' && !file.hasPreview)) {
    throw new ApiError('not_found');
  }
  const content = await readFileVariant(context, file, variant);
  if (variant === 'original') {
    return {fileName: file.name, mediaType: file.mediaType, content, isImmutable: true};
  }
  const image = await fileTypeStream(content);
  return {
    fileName: variant,
    mediaType: image.fileType?.mime ?? file.mediaType,
    content: image,
    isImmutable: true,
  };
}

/** Deletes the files that no record has referred to for `UNLINKED_RETENTION_HOURS`. */
export async function deleteUnlinkedFiles(context: Context): Promise<void> {
  const cutoff = subHours(context.clock.now(), UNLINKED_RETENTION_HOURS);
  let hasDeletedFile = true;
  while (hasDeletedFile) {
    hasDeletedFile = await runTransaction(context, async ({database, storage}) => {
      const file = await deleteOneUnlinkedFile(database, cutoff);
      if (file) {
        await Promise.all(
          fileVariantSchema.options.map(variant => storage.remove(getStorageKey(file.id, variant))),
        );
      }
      return file !== undefined;
    });
  }
}
