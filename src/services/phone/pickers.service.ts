import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {delay} from 'es-toolkit';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {LocalFile, Pickers, PickResult} from '../../../models/services';

const IOS_DISMISSAL_DURATION_MS = 500;

/** On iOS the image picker never checks this permission, and shows a black preview without it. */
async function requestCameraAccess(): Promise<boolean> {
  return Platform.OS !== 'ios' || (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}

function convertImageResponse({
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): PickResult {
  if (errorCode === 'permission' || errorCode === 'camera_unavailable') {
    return {status: 'denied'};
  }
  if (errorCode) {
    throw new Error(`Image picker failed: ${errorMessage}`);
  }
  const files = assets.flatMap(
    ({uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize = 0}) =>
      uri ? {uri, name: fileName, mediaType: type, byteCount: fileSize} : [],
  );
  return {status: 'picked', files};
}

/** The picker takes UTTypes on iOS and media types on Android. */
function getPickerType(extension: string): string {
  const {UTType, mimeType} = isKnownType({kind: 'extension', value: extension});
  return (Platform.OS === 'ios' ? UTType : mimeType) ?? types.allFiles;
}

/** A picked `content://` URI can become unreadable, so the file is copied to the app's cache. */
async function copyDocument({uri, name, type, size}: DocumentPickerResponse): Promise<LocalFile> {
  const fileName = name ?? 'file';
  const [copy] = await keepLocalCopy({files: [{uri, fileName}], destination: 'cachesDirectory'});
  if (copy.status === 'error') {
    throw new Error(`Document copy failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name: fileName,
    mediaType: type ?? 'application/octet-stream',
    byteCount: size ?? 0,
  };
}

export const pickers: Pickers = {
  async takePhoto() {
    if (!(await requestCameraAccess())) {
      return {status: 'denied'};
    }
    return convertImageResponse(
      await launchCamera({mediaType: 'photo', quality: 0.8, presentationStyle: 'fullScreen'}),
    );
  },
  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({mediaType: 'photo', selectionLimit: maxCount});
    if (Platform.OS === 'ios') {
      // The picker answers while it is still closing, when UIKit would not dismiss the sheet beneath it.
      await delay(IOS_DISMISSAL_DURATION_MS);
    }
    return convertImageResponse(response);
  },
  async pickDocuments(maxCount, extensions) {
    try {
      const documents = await pick({
        allowMultiSelection: maxCount > 1,
        type: extensions?.map(getPickerType) ?? [types.allFiles],
      });
      return {status: 'picked', files: await Promise.all(documents.map(copyDocument))};
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return {status: 'picked', files: []};
      }
      throw error;
    }
  },
};
