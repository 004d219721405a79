import {uniq, uniqBy} from 'es-toolkit';
import * as z from 'zod';
import {PHOTO_EXTENSIONS, storedFileSchema} from '../files/schemas';
import {languageSchema} from '../i18n/texts';
import {calendarDateSchema, timestampSchema} from '../values/dates';
import {addIssue} from '../values/issues';
import {createIntegerSchema, positiveQuantitySchema} from '../values/quantities';
import {allowBlank, createRequiredTextSchema, createTextSchema, idSchema} from '../values/strings';
import {
  businessTypeSchema,
  CATEGORIES,
  categorySchema,
  qualityLevelSchema,
  SERVICES,
  serviceSchema,
  WORK_MODE_KINDS,
  workModeKindSchema,
} from '../vocabulary/codes';

export const MAX_PROFILE_PHOTOS = 6;
export const MAX_SITES = 20;
export const MAX_CERTIFICATES = 30;
const MAX_DISPATCH_DAYS = 365;
export const MAX_DESCRIPTION_LENGTH = 2000;

/** The file types of a certificate, and of a document for AI fill. */
export const DOCUMENT_EXTENSIONS = [...PHOTO_EXTENSIONS, 'pdf'];

export const legalNameSchema = createRequiredTextSchema(200);
export const citySchema = createRequiredTextSchema(100);
export const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH);

export const workModeSchema = z.object({
  kind: workModeKindSchema,
  moq: positiveQuantitySchema,
  dispatchDays: createIntegerSchema(0, MAX_DISPATCH_DAYS),
});
export type WorkMode = z.infer<typeof workModeSchema>;

export const siteSchema = z.object({name: createRequiredTextSchema(100), city: citySchema});
export type Site = z.infer<typeof siteSchema>;

export const certificateSchema = z.object({
  name: createRequiredTextSchema(100),
  file: storedFileSchema,
  expiresOn: allowBlank(calendarDateSchema),
});
export type Certificate = z.infer<typeof certificateSchema>;

const workModesSchema = z
  .array(workModeSchema)
  .max(WORK_MODE_KINDS.length)
  .superRefine((workModes, context) => {
    if (uniqBy(workModes, workMode => workMode.kind).length < workModes.length) {
      addIssue(context, {code: 'duplicate_value'});
    }
  });

/** What the owner edits. */
export const profileFieldsSchema = z.object({
  legalName: legalNameSchema,
  city: citySchema,
  language: languageSchema.describe('The language that the owner last wrote in'),
  description: z.object({en: descriptionSchema, zh: descriptionSchema}),
  categories: z.array(categorySchema).max(CATEGORIES.length).overwrite(uniq),
  services: z.array(serviceSchema).max(SERVICES.length).overwrite(uniq),
  qualityLevel: qualityLevelSchema.nullable(),
  workModes: workModesSchema,
  sites: z.array(siteSchema).max(MAX_SITES),
  certificates: z.array(certificateSchema).max(MAX_CERTIFICATES),
  photos: z.array(storedFileSchema).max(MAX_PROFILE_PHOTOS),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type ProfileFieldsInput = z.input<typeof profileFieldsSchema>;

export const fileReferenceSchema = z.object({id: idSchema});

/** The fields to replace. Of a file, only the id is read. */
export const profileChangesSchema = profileFieldsSchema
  .extend({
    certificates: z
      .array(certificateSchema.extend({file: fileReferenceSchema}))
      .max(MAX_CERTIFICATES),
    photos: z
      .array(fileReferenceSchema)
      .max(MAX_PROFILE_PHOTOS)
      .overwrite(photos => uniqBy(photos, photo => photo.id)),
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const profileSchema = profileFieldsSchema.extend({
  legalName: z.string(),
  city: z.string(),
  language: languageSchema.nullable(),
  types: z.array(businessTypeSchema),
  country: z.string(),
  updatedAt: timestampSchema.nullable().describe('Null until the first save'),
});
export type Profile = z.infer<typeof profileSchema>;
