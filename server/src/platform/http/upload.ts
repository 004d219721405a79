import {rm} from 'node:fs/promises';
import {promisify} from 'node:util';
import {BYTES_PER_MEGABYTE, createRequiredTextSchema} from '@seamlane/contract';
import type {Request, Response} from 'express';
import multer from 'multer';
import * as z from 'zod';
import {ApiError, createFieldError, parseInput} from '../errors';

/** A received file in a temporary location, which is deleted when the handler returns. */
export interface Upload {
  path: string;
  name: string;
  byteCount: number;
}

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const fileNameSchema = z.object({name: createRequiredTextSchema(255)});

async function writeUploadToDisk(request: Request, response: Response, maxBytes: number) {
  const tooLargeError = new ApiError('file_too_large', {megabytes: maxBytes / BYTES_PER_MEGABYTE});
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw tooLargeError;
  }
  const parser = multer({
    storage: multer.diskStorage({}),
    defParamCharset: 'utf8',
    limits: {fileSize: maxBytes, files: 1, fields: 0},
  });
  try {
    await promisify(parser.single('file'))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw tooLargeError;
    }
    const isDiskError = error instanceof Error && 'syscall' in error;
    throw isDiskError ? error : new ApiError('malformed_request');
  }
  if (!request.file) {
    throw createFieldError('file', 'required');
  }
  return request.file;
}

/** Streams the request's `file` part to disk and passes it to `handler`. */
export async function receiveUpload<Result>(
  request: Request,
  response: Response,
  maxBytes: number,
  handler: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const {path, originalname, size} = await writeUploadToDisk(request, response, maxBytes);
  try {
    if (size === 0) {
      throw new ApiError('file_empty');
    }
    const {name} = parseInput(fileNameSchema, {name: originalname});
    return await handler({path, name, byteCount: size});
  } finally {
    await rm(path, {force: true});
  }
}
