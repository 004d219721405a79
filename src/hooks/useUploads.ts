import {useErrorText} from '@seamlane/client';
import type {StoredFile, UploadKind} from '@seamlane/contract/files';
import {useState} from 'react';
import type {LocalFile} from '../../models/services';
import {showToast} from '../components/Toast';
import {uploadFile} from '../services/uploadFile';
import {useAppDispatch} from './useStore';

export interface Uploads {
  /** The uploaded fraction of the current batch, or null when idle. */
  progress: number | null;
  /** Returns the files that were stored. Each failure shows a toast that names its file. */
  uploadFiles: (files: LocalFile[], kind: UploadKind) => Promise<StoredFile[]>;
}

export function useUploads(): Uploads {
  const dispatch = useAppDispatch();
  const {describeFailure} = useErrorText();
  const [progress, setProgress] = useState<number | null>(null);

  async function uploadFiles(files: LocalFile[], kind: UploadKind) {
    const storedFiles: StoredFile[] = [];
    for (const [index, file] of files.entries()) {
      const reportProgress = (fraction: number) => setProgress((index + fraction) / files.length);
      reportProgress(0);
      const {data, error} = await dispatch(uploadFile(file, kind, reportProgress));
      if (error) {
        showToast('danger', describeFailure(error), file.name);
      } else {
        storedFiles.push(data);
      }
    }
    setProgress(null);
    return storedFiles;
  }

  return {progress, uploadFiles};
}
