import type {StoredFile} from '@seamlane/contract/files';
import {useState} from 'react';
import {useDownload} from '../../hooks/useDownload';
import {ImageViewer} from './ImageViewer';

/** Opens an image in `viewer`, which the caller renders, and any other file in the share sheet. */
export function useFileViewer() {
  const {downloadFile} = useDownload();
  const [viewedFile, setViewedFile] = useState<StoredFile | null>(null);
  return {
    openFile: (file: StoredFile) => (file.hasPreview ? setViewedFile(file) : downloadFile(file)),
    viewer: viewedFile && (
      <ImageViewer files={[viewedFile]} initialIndex={0} onClose={() => setViewedFile(null)} />
    ),
  };
}
