import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type {ShareService} from '../../../models/services';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;
/** The library's defaults of 5 and 15 seconds are too short for a large export on a slow link. */
const DOWNLOAD_TIMEOUTS = {connectionTimeout: 30_000, readTimeout: 120_000};

export async function deleteDownloads(): Promise<void> {
  if (await exists(DOWNLOAD_DIRECTORY)) {
    await unlink(DOWNLOAD_DIRECTORY);
  }
}

export const share: ShareService = {
  async shareRemoteFile({url, headers, name, mediaType}) {
    await mkdir(DOWNLOAD_DIRECTORY);
    const path = `${DOWNLOAD_DIRECTORY}/${name.replace(/[/\\#?%]/g, '_')}`;
    const download = downloadFile({fromUrl: url, toFile: path, headers, ...DOWNLOAD_TIMEOUTS});
    const {statusCode} = await download.promise;
    if (statusCode === 200) {
      await Share.open({url: `file://${path}`, type: mediaType, failOnCancel: false});
    }
    return statusCode;
  },
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
    return true;
  },
  copyText: text => Promise.resolve(Clipboard.setString(text)),
};
