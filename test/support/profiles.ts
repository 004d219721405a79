import {profileRoutes} from '@seamlane/contract/profiles';
import {uploadFile, uploadPhoto} from './uploads';

export function updateProfile(owner, changes) {
  return owner.call(profileRoutes.updateProfile, {body: changes});
}

export function uploadPhotos(owner, photoCount) {
  return Promise.all(Array.from({length: photoCount}, () => uploadPhoto(owner)));
}

export async function uploadCertificate(owner, overrides = {}) {
  const file = await uploadFile(owner, 'document', '证书.pdf', '%PDF-1.4');
  return {name: 'BSCI', expiresOn: '2099-12-31', file, ...overrides};
}
