import {defineAreaTexts} from '../i18n/areaTexts';

export const aiFillTexts = defineAreaTexts({
  errors: {
    document_unsupported: {
      status: 422,
      en: 'This is not a photo or a PDF.',
      zh: '该文件不是照片或 PDF。',
    },
    document_locked: {
      status: 422,
      en: 'This PDF needs a password. Upload a copy without one.',
      zh: '该 PDF 已加密，请上传无密码的版本。',
    },
    document_damaged: {
      status: 422,
      en: 'This file is damaged and cannot be opened.',
      zh: '文件已损坏，无法打开。',
    },
    document_blank: {
      status: 422,
      en: 'No readable text was found. Try a sharper photo or scan.',
      zh: '未识别到文字，请换一张更清晰的照片或扫描件。',
    },
    reading_interrupted: {
      status: 503,
      en: 'Reading took too long or was interrupted.',
      zh: '识别超时或被中断。',
    },
    vision_model_failed: {
      status: 503,
      en: 'The AI reader gave no usable answer.',
      zh: 'AI 识别服务未返回可用结果。',
    },
  },
});
