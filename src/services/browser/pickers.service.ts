import type {Pickers, PickResult} from '../../../models/services';

const PHOTO_TYPES = 'image/jpeg,image/png,image/webp,image/heic,.heic';

function openFileDialog(attributes: {
  accept: string;
  multiple: boolean;
  capture?: string;
}): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), {type: 'file'}, attributes);
  return new Promise(resolve => {
    const resolveSelection = () => {
      const files = Array.from(input.files ?? [], file => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        mediaType: file.type,
        byteCount: file.size,
      }));
      resolve({status: 'picked', files});
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export const pickers: Pickers = {
  takePhoto: () => openFileDialog({accept: 'image/*', multiple: false, capture: 'environment'}),
  pickPhotos: maxCount => openFileDialog({accept: PHOTO_TYPES, multiple: maxCount > 1}),
  pickDocuments: (maxCount, extensions = []) =>
    openFileDialog({
      accept: extensions.map(extension => `.${extension}`).join(),
      multiple: maxCount > 1,
    }),
};
