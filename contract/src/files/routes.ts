import * as z from 'zod';
import {createOfficeRoute, defineRoutes} from '../api/route';
import {createRequiredTextSchema, idSchema} from '../values/strings';
import {fileVariantSchema, MAX_FILE_BYTES, storedFileSchema, uploadKindSchema} from './schemas';

const uploadFile = {
  method: 'POST',
  path: '/files',
  summary: 'Upload a file. It is deleted unless a record refers to it within a day',
  permission: 'files.transfer',
  query: z.object({
    kind: uploadKindSchema,
    name: createRequiredTextSchema(255)
      .optional()
      .describe('Overrides the file name of the multipart part'),
  }),
  upload: {maxBytes: MAX_FILE_BYTES},
  response: storedFileSchema,
} as const;

const downloadFile = {
  method: 'GET',
  path: '/files/:fileId/:variant',
  summary: 'Download a file of a record that the caller can read',
  permission: 'files.transfer',
  params: z.object({fileId: idSchema, variant: fileVariantSchema}),
  response: 'binary',
} as const;

export const fileRoutes = defineRoutes({
  uploadFile,
  downloadFile,
  uploadOfficeFile: createOfficeRoute(uploadFile),
  downloadOfficeFile: createOfficeRoute(downloadFile),
});
