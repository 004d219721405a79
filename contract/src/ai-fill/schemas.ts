import {uniq} from 'es-toolkit';
import * as z from 'zod';
import {storedFileSchema} from '../files/schemas';
import {languageSchema} from '../i18n/texts';
import {
  certificateSchema,
  citySchema,
  descriptionSchema,
  legalNameSchema,
  siteSchema,
  workModeSchema,
} from '../profiles/schemas';
import {BYTES_PER_MEGABYTE} from '../values/bytes';
import {calendarDateSchema} from '../values/dates';
import {createTextSchema, idSchema} from '../values/strings';
import {categorySchema, serviceSchema} from '../vocabulary/codes';

export const MAX_DRAFT_FILES = 10;
export const MAX_DRAFT_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_READ_PAGES = 8;

const proposedDescriptionSchema = z.object({
  language: languageSchema,
  text: descriptionSchema.min(1),
});

const proposedWorkModeSchema = workModeSchema.extend({
  moq: workModeSchema.shape.moq.nullable(),
  dispatchDays: workModeSchema.shape.dispatchDays.nullable(),
});

const proposedCertificateSchema = z.object({
  name: certificateSchema.shape.name,
  expiresOn: calendarDateSchema.nullable(),
  ambiguousDates: z
    .array(calendarDateSchema)
    .max(2)
    .describe('Both readings of an expiry date such as 05/06/2027. expiresOn is then null'),
  isOriginal: z.boolean().describe('The document is the certificate, not a mention of it'),
});

function createFindingSchema<Field extends string, Value extends z.ZodType>(
  field: Field,
  value: Value,
) {
  return z.object({
    field: z.literal(field),
    value,
    quote: createTextSchema(2000).describe('The words of the document that state the value'),
  });
}

/** One value that a document states for a profile field. A list field has one finding per item. */
export const findingSchema = z.discriminatedUnion('field', [
  createFindingSchema('legalName', legalNameSchema),
  createFindingSchema('city', citySchema),
  createFindingSchema('description', proposedDescriptionSchema),
  createFindingSchema('categories', categorySchema),
  createFindingSchema('workModes', proposedWorkModeSchema),
  createFindingSchema('services', serviceSchema),
  createFindingSchema('certificates', proposedCertificateSchema),
  createFindingSchema('sites', siteSchema),
  createFindingSchema('photos', z.null()),
]);
export type ProposedField = z.infer<typeof findingSchema>['field'];
export type Finding<Field extends ProposedField = ProposedField> = Extract<
  z.infer<typeof findingSchema>,
  {field: Field}
>;

/** In order of authority: when two documents disagree, the earlier kind wins. */
export const DOCUMENT_KINDS = ['licence', 'certificate', 'other'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** What a reader finds in one file. */
export const readingSchema = z.object({
  documentKind: z.enum(DOCUMENT_KINDS),
  findings: z.array(findingSchema).max(200),
});
export type Reading = z.infer<typeof readingSchema>;

function createProposalSchema<Field extends ProposedField, Value extends z.ZodType>(
  field: Field,
  value: Value,
) {
  return z.object({
    id: z.number(),
    field: z.literal(field),
    value,
    evidence: z.array(z.object({quote: z.string(), source: storedFileSchema})),
  });
}

/** One change for the owner to accept, edit or reject. */
const proposalSchema = z.discriminatedUnion('field', [
  createProposalSchema('legalName', legalNameSchema),
  createProposalSchema('city', citySchema),
  createProposalSchema('description', proposedDescriptionSchema),
  createProposalSchema('categories', z.array(categorySchema)),
  createProposalSchema('workModes', proposedWorkModeSchema),
  createProposalSchema('services', z.array(serviceSchema)),
  createProposalSchema(
    'certificates',
    proposedCertificateSchema.omit({isOriginal: true}).extend({file: storedFileSchema.nullable()}),
  ),
  createProposalSchema('sites', siteSchema),
  createProposalSchema('photos', storedFileSchema),
]);
export type Proposal<Field extends ProposedField = ProposedField> = Extract<
  z.infer<typeof proposalSchema>,
  {field: Field}
>;

/** In the order of the review. */
export const PROPOSED_FIELDS = proposalSchema.options.map(option => option.shape.field.value);

export const readFailureSchema = z.enum([
  'document_unsupported',
  'document_locked',
  'document_damaged',
  'document_blank',
  'reading_interrupted',
  'vision_model_failed',
]);
export type ReadFailure = z.infer<typeof readFailureSchema>;

/** Returns whether the server, not the file, caused the failure, so that another attempt can succeed. */
export function isTransientFailure(failureCode: ReadFailure | null): boolean {
  return failureCode === 'reading_interrupted' || failureCode === 'vision_model_failed';
}

const draftFileSchema = z.object({
  file: storedFileSchema,
  status: z.enum(['waiting', 'reading', 'read', 'failed']),
  failureCode: readFailureSchema.nullable(),
  pageCount: z.number().nullable().describe('All pages, including those past the page limit'),
});
export type DraftFile = z.infer<typeof draftFileSchema>;

export const aiDraftSchema = z.object({
  id: idSchema,
  status: z.enum(['running', 'ready', 'failed']),
  files: z.array(draftFileSchema),
  proposals: z
    .array(proposalSchema)
    .describe('What the profile does not hold yet. Empty until the draft is ready'),
});
export type AiDraft = z.infer<typeof aiDraftSchema>;

export const newAiDraftSchema = z.object({
  fileIds: z.array(idSchema).min(1).max(MAX_DRAFT_FILES).overwrite(uniq),
});
