import {CachesDirectoryPath, downloadFile, mkdir} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type {ShareService} from '../../../models/services';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

export const share: ShareService = {
  async shareRemoteFile({url, headers, name, mediaType}) {
    await mkdir(DOWNLOAD_DIRECTORY);
    const path = `${DOWNLOAD_DIRECTORY}/${name.replace(/[/\\#?%]/g, '_')}`;
    const {statusCode} = await downloadFile({fromUrl: url, toFile: path, headers}).promise;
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
