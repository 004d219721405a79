import {PHOTO_EXTENSIONS, type UploadKind} from '@seamlane/contract/files';
import type {LocalFile} from '../../models/services';

/** A photographed document is uploaded as a photo, so that its location data is removed. */
export function getDocumentUploadKind({name, mediaType}: LocalFile): UploadKind {
  const hasPhotoExtension = PHOTO_EXTENSIONS.some(extension =>
    name.toLowerCase().endsWith(`.${extension}`),
  );
  return hasPhotoExtension || mediaType.startsWith('image/') ? 'photo' : 'document';
}
