import sharp from 'sharp';
import {COLORS} from './flow';

export interface PrintImage {
  jpeg: Buffer;
  backdrop: string;
}

/** About 300 dpi at the width of an artwork tile. */
const MAX_EDGE_PIXELS = 1000;
/** An image with no channel value below this is invisible on white paper. */
const MIN_PALE_VALUE = 190;

async function prepareImage(path: string): Promise<PrintImage> {
  const image = sharp(path).resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  const {hasAlpha} = await image.metadata();
  const pixelsOnWhite =
    hasAlpha && (await image.clone().flatten({background: COLORS.card}).raw().toBuffer());
  const isPaleArtwork = pixelsOnWhite && pixelsOnWhite.every(value => value >= MIN_PALE_VALUE);
  const backdrop = isPaleArtwork ? COLORS.mutedOnRaised : COLORS.card;
  // pdfkit embeds a JPEG as it is, whereas it decodes a transparent PNG in JavaScript.
  const jpeg = await image
    .flatten({background: backdrop})
    .jpeg({quality: 88, chromaSubsampling: '4:4:4'})
    .toBuffer();
  return {jpeg, backdrop};
}

export async function prepareImages(
  imagePaths: Map<string, string>,
): Promise<Map<string, PrintImage>> {
  const entries = [...imagePaths].map(
    async ([fileId, path]) => [fileId, await prepareImage(path)] as const,
  );
  return new Map(await Promise.all(entries));
}
