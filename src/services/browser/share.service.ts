import {saveBlob} from '@seamlane/client';
import type {ShareService} from '../../../models/services';

export const share: ShareService = {
  async shareRemoteFile({url, headers, name}) {
    const response = await fetch(url, {headers});
    if (response.ok) {
      saveBlob(await response.blob(), name);
    }
    return response.status;
  },
  async shareText(text) {
    try {
      await navigator.share({text});
      return true;
    } catch (error) {
      return error instanceof DOMException && error.name === 'AbortError';
    }
  },
  copyText: text => navigator.clipboard.writeText(text),
};
