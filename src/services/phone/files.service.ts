import {copyFile, DocumentDirectoryPath, exists, mkdir, unlink} from '@dr.pogodin/react-native-fs';
import type {FileStore, LocalFile} from '../../../models/services';

const STORE_DIRECTORY = `${DocumentDirectoryPath}/outbox`;

const getPath = (key: string) => `${STORE_DIRECTORY}/${key}`;

export function createUploadBody({uri, name, mediaType}: LocalFile): FormData {
  const body = new FormData();
  // React Native's FormData streams a `{uri}` part from disk. The DOM typings know only Blob.
  body.append('file', {uri, name, type: mediaType} as unknown as Blob);
  return body;
}

export const fileStore: FileStore = {
  async save(key, file) {
    await mkdir(STORE_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    await copyFile(decodeURIComponent(file.uri), getPath(key));
  },
  getUri: async key => ((await exists(getPath(key))) ? `file://${getPath(key)}` : null),
  async remove(key) {
    if (await exists(getPath(key))) {
      await unlink(getPath(key));
    }
  },
};
