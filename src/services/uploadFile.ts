import type {ApiResult} from '@seamlane/client';
import {fileRoutes, type StoredFile, type UploadKind} from '@seamlane/contract/files';
import type {LocalFile} from '../../models/services';
import type {AppThunk} from '../../store';
import {callRoute} from './callRoute';

export function uploadFile(
  file: LocalFile,
  kind: UploadKind,
  onProgress?: (fraction: number) => void,
): AppThunk<Promise<ApiResult<StoredFile>>> {
  // React Native percent-encodes the multipart file name, so the name travels in the query.
  return (dispatch, getState, extra) =>
    callRoute(
      {dispatch, getState, extra},
      fileRoutes.uploadFile,
      {query: {kind, name: file.name}},
      {file, onProgress},
    );
}
