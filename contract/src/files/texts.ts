import {defineAreaTexts} from '../i18n/areaTexts';

export const fileTexts = defineAreaTexts({
  errors: {
    file_too_large: {
      status: 413,
      en: 'This file is larger than {{megabytes}} MB.',
      zh: '文件超过 {{megabytes}} MB。',
    },
    file_empty: {status: 422, en: 'This file is empty.', zh: '文件为空。'},
    file_unavailable: {
      status: 422,
      en: 'This file is no longer available. Add it again.',
      zh: '文件已失效，请重新添加。',
    },
    photo_unsupported: {
      status: 422,
      en: 'Choose a JPEG, PNG, WebP or HEIC photo.',
      zh: '请选择 JPEG、PNG、WebP 或 HEIC 格式的照片。',
    },
    photo_unreadable: {
      status: 422,
      en: 'This photo is damaged and cannot be opened.',
      zh: '照片已损坏，无法打开。',
    },
    photo_too_many_pixels: {
      status: 422,
      en: 'This photo is larger than {{megapixels}} megapixels.',
      zh: '照片超过 {{megapixels}} 百万像素。',
    },
  },
});
