import type {Reading} from '@seamlane/contract/ai-fill';
import {builtInReader} from './builtInReader';
import {openDocument} from './openDocument';
import {createVisionReader, type VisionModel} from './visionReader';

export interface ReadRequest {
  bytes: Buffer;
  /** Replaces the built-in reader. */
  visionModel?: VisionModel;
}

export interface ReadResult {
  reading: Reading;
  pageCount: number;
}

/** Reads an image or a PDF. Throws an `ApiError` with a `ReadFailure` code when it cannot. */
export async function readDocument({bytes, visionModel}: ReadRequest): Promise<ReadResult> {
  const reader = visionModel ? createVisionReader(visionModel) : builtInReader;
  const document = await openDocument(bytes);
  return {reading: await reader.read(document), pageCount: document.pageCount};
}
