import * as z from 'zod';
import type {ApiFailure} from '../api/errors';
import {BYTES_PER_MEGABYTE} from '../values/bytes';
import {idSchema} from '../values/strings';

export const MAX_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_PIXELS = 120_000_000;
export const PHOTO_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp', 'heic'];

/** Returns the failure that the server would answer for a file of more than `maxBytes`. */
export function checkFileSize(
  byteCount: number,
  maxBytes = MAX_FILE_BYTES,
): ApiFailure | undefined {
  return byteCount > maxBytes
    ? {status: 413, code: 'file_too_large', values: {megabytes: maxBytes / BYTES_PER_MEGABYTE}}
    : undefined;
}

/**
 * A `photo` must be JPEG, PNG, WebP or HEIC, and is re-encoded upright without metadata.
 * A `document` can be anything and keeps its bytes.
 */
export const uploadKindSchema = z.enum(['photo', 'document']);
export type UploadKind = z.infer<typeof uploadKindSchema>;

/** `preview` (full size) and `thumbnail` exist only for a file whose `hasPreview` is true. */
export const fileVariantSchema = z.enum(['original', 'preview', 'thumbnail']);
export type FileVariant = z.infer<typeof fileVariantSchema>;

export const storedFileSchema = z.object({
  id: idSchema,
  kind: uploadKindSchema,
  name: z.string(),
  mediaType: z.string(),
  byteCount: z.number(),
  hasPreview: z.boolean(),
  width: z.number().nullable(),
  height: z.number().nullable(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;
