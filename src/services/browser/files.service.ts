import {del, get, set} from 'idb-keyval';
import type {FileStore, LocalFile} from '../../../models/services';

async function readBlob(file: LocalFile): Promise<Blob> {
  const response = await fetch(file.uri);
  return response.blob();
}

export async function createUploadBody(file: LocalFile): Promise<FormData> {
  const body = new FormData();
  body.append('file', await readBlob(file), file.name);
  return body;
}

export const fileStore: FileStore = {
  save: async (key, file) => set(key, await readBlob(file)),
  async getUri(key) {
    const blob = await get<Blob>(key);
    return blob ? URL.createObjectURL(blob) : null;
  },
  remove: key => del(key),
};

/** Fills the HTTP cache. expo-image's own prefetch drops the headers in a browser. */
export function prefetchImages(urls: string[], headers: Record<string, string>) {
  return Promise.allSettled(urls.map(async url => (await fetch(url, {headers})).blob()));
}
