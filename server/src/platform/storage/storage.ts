import type {Readable} from 'node:stream';

export interface Storage {
  /** Durably stores the local file at `sourcePath` under `key`. */
  write(key: string, sourcePath: string): Promise<void>;
  read(key: string): Promise<Readable>;
  /** Succeeds when `key` does not exist. */
  remove(key: string): Promise<void>;
}
