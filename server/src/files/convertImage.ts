import {readFile} from 'node:fs/promises';
import {MAX_IMAGE_PIXELS} from '@seamlane/contract/files';
import decodeHeic from 'heic-decode';
import sharp, {type Sharp} from 'sharp';
import {ApiError} from '../platform/errors';

export interface ImageConversion {
  sourcePath: string;
  previewPath: string;
  thumbnailPath: string;
}

export interface Preview {
  format: 'png' | 'jpeg';
  width: number;
  height: number;
  byteCount: number;
}

const PREVIEW_EDGE_PIXELS = 4096;
const VECTOR_EDGE_PIXELS = 1600;
const THUMBNAIL_EDGE_PIXELS = 480;

/** Opens an image upright. sharp reads the metadata of HEIC but cannot decode its pixels. */
export async function openImage(bytes: Buffer): Promise<Sharp> {
  const {width, height, compression} = await sharp(bytes, {limitInputPixels: false}).metadata();
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError('photo_too_many_pixels', {megapixels: MAX_IMAGE_PIXELS / 1_000_000});
  }
  if (compression !== 'hevc') {
    return sharp(bytes, {autoOrient: true, failOn: 'error'});
  }
  const decoded = await decodeHeic({buffer: bytes});
  return sharp(decoded.data, {raw: {width: decoded.width, height: decoded.height, channels: 4}});
}

async function writeVariants({
  sourcePath,
  previewPath,
  thumbnailPath,
}: ImageConversion): Promise<Preview> {
  const image = await openImage(await readFile(sourcePath));
  const source = await image.metadata();
  const isVector = source.format === 'svg';
  const edge = isVector ? VECTOR_EDGE_PIXELS : PREVIEW_EDGE_PIXELS;
  const isDecodedHeic = source.format === 'raw';
  const format = source.format === 'png' || (source.hasAlpha && !isDecodedHeic) ? 'png' : 'jpeg';
  const {width, height, size} = await image
    .resize(edge, edge, {fit: 'inside', withoutEnlargement: !isVector})
    .toFormat(format, format === 'jpeg' ? {quality: 88} : {})
    .toFile(previewPath);
  await sharp(previewPath)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {fit: 'inside', withoutEnlargement: true})
    .webp()
    .toFile(thumbnailPath);
  return {format, width, height, byteCount: size};
}

/** Writes an upright preview and thumbnail. sharp omits all metadata, including location. */
export async function convertImage(conversion: ImageConversion): Promise<Preview> {
  try {
    return await writeVariants(conversion);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('photo_unreadable');
  }
}
