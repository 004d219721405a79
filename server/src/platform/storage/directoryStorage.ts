import {accessSync, constants, createReadStream, mkdirSync} from 'node:fs';
import {mkdir, open, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {Storage} from './storage';

/** Throws at once when `rootDirectory` cannot be created or written. */
export function createDirectoryStorage(rootDirectory: string): Storage {
  mkdirSync(rootDirectory, {recursive: true});
  accessSync(rootDirectory, constants.W_OK);
  return {
    async write(key, sourcePath) {
      const path = join(rootDirectory, key);
      await mkdir(dirname(path), {recursive: true});
      await writeFile(path, createReadStream(sourcePath), {flush: true});
    },
    async read(key) {
      const handle = await open(join(rootDirectory, key));
      return handle.createReadStream();
    },
    remove: key => rm(join(rootDirectory, key), {force: true}),
  };
}
