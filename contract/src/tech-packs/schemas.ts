import * as z from 'zod';
import {storedFileSchema} from '../files/schemas';
import {timestampSchema} from '../values/dates';
import {createIntegerSchema} from '../values/quantities';
import {allowBlank, createRequiredTextSchema, createTextSchema, idSchema} from '../values/strings';
import {measurementSchema, measurementsSchema} from './measurements';

export const MAX_COMPONENTS = 50;
const MAX_LOGOS = 20;
const MAX_ARTWORK_FILES = 40;

export const LOGO_METHODS = [
  'screen_print',
  'digital_print',
  'heat_transfer',
  'sublimation',
  'embroidery',
  'applique',
  'woven_patch',
  'rubber_patch',
  'jacquard',
  'embossing',
  'laser',
] as const;

export const ARTWORK_SOURCES = ['original', 'woven_label', 'uploaded', 'generated'] as const;

/** The sections that list what a garment is made of. They share one row shape. */
export const COMPONENT_SECTIONS = ['materials', 'trims', 'labels'] as const;
export type ComponentSection = (typeof COMPONENT_SECTIONS)[number];

const componentSchema = z.object({
  name: createRequiredTextSchema(100),
  specification: createTextSchema(500).default(''),
  colour: createTextSchema(100).default(''),
  placement: createTextSchema(200).default(''),
});
export type TechPackComponent = z.infer<typeof componentSchema>;
export const COMPONENT_FIELDS = componentSchema.keyof().options;

const componentsSchema = z.array(componentSchema).max(MAX_COMPONENTS);

const logoInputSchema = z.object({
  fileId: idSchema,
  method: z.enum(LOGO_METHODS),
  placement: createRequiredTextSchema(200),
  widthMm: createIntegerSchema(1, 5000),
  heightMm: allowBlank(createIntegerSchema(1, 5000)),
  colour: createTextSchema(100).default(''),
});

const artworkInputSchema = z.object({
  fileId: idSchema,
  source: z.enum(ARTWORK_SOURCES),
  caption: createTextSchema(200).default(''),
});

export const techPackInputSchema = z.object({
  fit: createTextSchema(2000),
  measurements: measurementsSchema,
  materials: componentsSchema,
  trims: componentsSchema,
  labels: componentsSchema,
  construction: createTextSchema(10_000),
  logos: z.array(logoInputSchema).max(MAX_LOGOS),
  artwork: z.array(artworkInputSchema).max(MAX_ARTWORK_FILES),
});
export type TechPackInput = z.infer<typeof techPackInputSchema>;

export const TECH_PACK_SECTIONS = techPackInputSchema.keyof().options;
export type TechPackSection = keyof TechPackInput;

/** The input with each file's details added, so that a response can be saved again as it is. */
export const techPackContentSchema = techPackInputSchema.extend({
  measurements: z.array(measurementSchema),
  logos: z.array(logoInputSchema.extend({file: storedFileSchema})).max(MAX_LOGOS),
  artwork: z.array(artworkInputSchema.extend({file: storedFileSchema})).max(MAX_ARTWORK_FILES),
});
export type TechPackContent = z.infer<typeof techPackContentSchema>;
export type TechPackLogo = TechPackContent['logos'][number];
export type TechPackArtwork = TechPackContent['artwork'][number];

export const EMPTY_TECH_PACK: TechPackContent = {
  fit: '',
  measurements: [],
  materials: [],
  trims: [],
  labels: [],
  construction: '',
  logos: [],
  artwork: [],
};

const MAX_COUNTER = 1_000_000;
export const techPackVersionNumberSchema = createIntegerSchema(1, MAX_COUNTER);
const revisionSchema = createIntegerSchema(0, MAX_COUNTER).describe(
  'The revision of the draft that the caller last read, or 0 when there was none',
);

export const techPackVersionSchema = z.object({
  version: z.number(),
  note: z.string(),
  publishedAt: timestampSchema,
  content: techPackContentSchema,
});
export type TechPackVersion = z.infer<typeof techPackVersionSchema>;

const acknowledgementSchema = z.object({
  version: z.number(),
  userName: z.string().nullable(),
  acknowledgedAt: timestampSchema,
});
export type TechPackAcknowledgement = z.infer<typeof acknowledgementSchema>;

export const threadTechPackSchema = techPackVersionSchema.extend({
  reference: z.string(),
  acknowledgement: acknowledgementSchema.nullable(),
  needsAcknowledgement: z.boolean(),
  baseline: techPackVersionSchema
    .nullable()
    .describe(
      'The earlier version to mark changes against: the last one acknowledged, or else the first one offered',
    ),
});
export type ThreadTechPack = z.infer<typeof threadTechPackSchema>;

export const techPackDraftSchema = z.object({
  revision: z.number(),
  content: techPackContentSchema,
  updatedByName: z.string().nullable(),
  updatedAt: timestampSchema.nullable(),
});
export type TechPackDraft = z.infer<typeof techPackDraftSchema>;

export const techPackStatusSchema = z.object({
  reference: z.string(),
  title: z.string(),
  isEditable: z.boolean(),
  hasUnpublishedChanges: z.boolean(),
  versions: z
    .array(
      techPackVersionSchema.omit({content: true}).extend({publishedByName: z.string().nullable()}),
    )
    .describe('The latest 100, newest first'),
  suppliers: z.array(
    z.object({
      threadId: idSchema,
      businessName: z.string(),
      acknowledgement: acknowledgementSchema.nullable(),
    }),
  ),
});
export type TechPackStatus = z.infer<typeof techPackStatusSchema>;

export const saveTechPackSchema = z.object({
  revision: revisionSchema,
  content: techPackInputSchema,
});

export const publishTechPackSchema = z.object({
  revision: revisionSchema,
  note: createTextSchema(500).default(''),
});
