import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {Response} from 'express';

export interface Download {
  fileName: string;
  mediaType: string;
  content: Readable;
  /** The same URL always yields the same bytes. */
  isImmutable?: boolean;
}

export async function sendDownload(response: Response, download: Download): Promise<void> {
  // As a sandboxed attachment, an uploaded SVG or HTML file never runs as a page.
  response.attachment(download.fileName).set({
    'Content-Type': download.mediaType,
    'Content-Security-Policy': "sandbox; default-src 'none'",
  });
  if (download.isImmutable) {
    response.vary('Authorization').set('Cache-Control', 'private, max-age=31536000, immutable');
  }
  try {
    await pipeline(download.content, response);
  } catch (error) {
    const hasClientDisconnected = [
      'ERR_STREAM_PREMATURE_CLOSE',
      'ERR_STREAM_UNABLE_TO_PIPE',
    ].includes((error as NodeJS.ErrnoException).code ?? '');
    if (!hasClientDisconnected) {
      throw error;
    }
  }
}
