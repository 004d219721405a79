import {buildRequest, parseApiFailure, type Route, type RouteInput} from '@seamlane/contract';
import {fileRoutes, type StoredFile} from '@seamlane/contract/files';
import axios from 'axios';
import {useState} from 'react';
import {useServices} from '../context/servicesContext';
import {useSession} from '../context/sessionContext';
import {useShowFailure} from './useShowFailure';

/** Downloads a binary route into the share sheet, or the browser's downloads. A failure shows a toast. */
export function useDownload() {
  const {share, serverUrl} = useServices();
  const {token} = useSession();
  const showFailure = useShowFailure();
  const [isDownloading, setIsDownloading] = useState(false);

  async function downloadRoute<R extends Route>(
    route: R,
    input: RouteInput<R>,
    {name, mediaType}: {name: string; mediaType: string},
  ) {
    setIsDownloading(true);
    const url = axios.getUri({...buildRequest(route, input), baseURL: serverUrl});
    const headers = {Authorization: `Bearer ${token}`};
    const status = await share.shareRemoteFile({url, headers, name, mediaType}).catch(() => 0);
    setIsDownloading(false);
    if (status !== 200) {
      showFailure(parseApiFailure({status, data: null}));
    }
  }

  return {
    isDownloading,
    downloadRoute,
    downloadFile: (file: StoredFile) =>
      downloadRoute(
        fileRoutes.downloadFile,
        {params: {fileId: file.id, variant: 'original'}},
        file,
      ),
  };
}
