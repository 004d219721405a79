import {fileRoutes} from '@seamlane/contract/files';
import sharp from 'sharp';

export function createImage(width = 64, height = 48, background = 'teal') {
  return sharp({create: {width, height, channels: 3, background}});
}

export function uploadFile(user, kind, name, content) {
  const route = user.businessId ? fileRoutes.uploadFile : fileRoutes.uploadOfficeFile;
  return user.call(route, {query: {kind}, file: new File([content], name)});
}

export async function uploadPhoto(user) {
  return uploadFile(user, 'photo', 'photo.jpg', await createImage().jpeg().toBuffer());
}
