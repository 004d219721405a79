import {join, parse} from 'node:path';
import type {FileVariant, StoredFile, UploadKind} from '@seamlane/contract/files';
import {fileTypeFromFile} from 'file-type';
import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import type {Upload} from '../platform/http/upload';
import type {Task} from '../platform/tasks/taskRunner';
import type {ImageConversion, Preview} from './convertImage';

export interface PreparedFile extends Omit<StoredFile, 'id' | 'hasPreview'> {
  /** The local path of each variant to store. */
  paths: Partial<Record<FileVariant, string>>;
}

const PHOTO_MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'image/heif'];

const convertImageTask: Task<ImageConversion, Preview> = {
  script: 'files/convertImage',
  timeoutMs: 60_000,
  maxProcesses: 2,
};

async function preparePhoto(
  context: Context,
  upload: Upload,
  mediaType: string,
  conversion: ImageConversion,
): Promise<PreparedFile> {
  if (!PHOTO_MEDIA_TYPES.includes(mediaType)) {
    throw new ApiError('photo_unsupported');
  }
  const {format, ...preview} = await context.tasks.run(convertImageTask, conversion);
  return {
    ...preview,
    kind: 'photo',
    name: `${parse(upload.name).name}.${format === 'jpeg' ? 'jpg' : format}`,
    mediaType: `image/${format}`,
    paths: {original: conversion.previewPath, thumbnail: conversion.thumbnailPath},
  };
}

async function prepareDocument(
  context: Context,
  upload: Upload,
  mediaType: string,
  conversion: ImageConversion,
): Promise<PreparedFile> {
  // SVG has no binary signature. The converter still decides by content whether it is an image.
  const mayBeImage = mediaType.startsWith('image/') || upload.name.toLowerCase().endsWith('.svg');
  // A document that cannot be rendered, such as a PSD, is stored without a preview.
  const preview = mayBeImage
    ? await context.tasks.run(convertImageTask, conversion).catch(() => null)
    : null;
  return {
    kind: 'document',
    name: upload.name,
    mediaType,
    byteCount: upload.byteCount,
    width: preview?.width ?? null,
    height: preview?.height ?? null,
    paths: {
      original: upload.path,
      ...(preview && {preview: conversion.previewPath, thumbnail: conversion.thumbnailPath}),
    },
  };
}

/** Detects the upload's type from its content and writes its variants into `outputDirectory`. */
export async function prepareUpload(
  context: Context,
  upload: Upload,
  kind: UploadKind,
  outputDirectory: string,
): Promise<PreparedFile> {
  const detectedType = await fileTypeFromFile(upload.path);
  const prepare = kind === 'photo' ? preparePhoto : prepareDocument;
  return prepare(context, upload, detectedType?.mime ?? 'application/octet-stream', {
    sourcePath: upload.path,
    previewPath: join(outputDirectory, 'preview'),
    thumbnailPath: join(outputDirectory, 'thumbnail'),
  });
}
