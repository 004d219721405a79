import {accessSync, constants, createReadStream, createWriteStream, mkdirSync} from 'node:fs';
import {mkdir, open, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import type {Storage} from './storage';

/** Throws at once when `rootDirectory` cannot be created or written. */
export function createDirectoryStorage(rootDirectory: string): Storage {
  try {
    mkdirSync(rootDirectory, {recursive: true});
    accessSync(rootDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error(`STORAGE_DIRECTORY ${rootDirectory} is not writable: ${String(cause)}`, {
      cause,
    });
  }
  return {
    async write(key, sourcePath) {
      const path = join(rootDirectory, key);
      await mkdir(dirname(path), {recursive: true});
      await pipeline(createReadStream(sourcePath), createWriteStream(path, {flush: true}));
    },
    async read(key) {
      const handle = await open(join(rootDirectory, key));
      return handle.createReadStream();
    },
    remove: key => rm(join(rootDirectory, key), {force: true}),
  };
}
