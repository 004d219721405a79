import * as z from 'zod';
import {personNameSchema} from '../accounts/schemas';
import {pageQuerySchema} from '../api/pagination';
import {languageSchema} from '../i18n/texts';
import {timestampSchema, timeZoneSchema} from '../values/dates';
import {addIssue} from '../values/issues';
import {createIntegerSchema} from '../values/quantities';
import {createRequiredTextSchema, idSchema} from '../values/strings';
import {BUSINESS_TYPES, businessStatusSchema, businessTypeSchema} from '../vocabulary/codes';

export const CONTACT_ROLES = [
  'proprietor',
  'general_manager',
  'sales',
  'merchandiser',
  'production',
  'other',
] as const;
const contactRoleSchema = z.enum(CONTACT_ROLES);

export const REVIEW_STATUSES = ['pending_review', 'approved', 'rejected'] as const;

export const agreementVersionSchema = createIntegerSchema(1, 1_000_000);
const agreementTextSchema = createRequiredTextSchema(30_000);

export const agreementSchema = z.object({
  version: z.number(),
  text: z.object({en: z.string(), zh: z.string()}),
  publishedAt: timestampSchema,
});
export type Agreement = z.infer<typeof agreementSchema>;

export const agreementRevisionSchema = z.object({
  baseVersion: agreementVersionSchema.describe('The current version, which this text replaces'),
  text: z.object({en: agreementTextSchema, zh: agreementTextSchema}),
});
export type AgreementRevision = z.infer<typeof agreementRevisionSchema>;

export const applicationInputSchema = z.object({
  types: z
    .array(businessTypeSchema)
    .min(1)
    .max(BUSINESS_TYPES.length)
    .overwrite(types => [...new Set(types)]),
  name: createRequiredTextSchema(200).describe('The legal name'),
  country: createRequiredTextSchema(2).describe('An ISO 3166-1 code from `GET /countries`'),
  city: createRequiredTextSchema(100),
  contactRole: contactRoleSchema,
  timeZone: timeZoneSchema.describe('The initial time zone of a new business'),
  agreementVersion: agreementVersionSchema,
  agreementLanguage: languageSchema,
  isAgreementAccepted: z.boolean().superRefine((isAccepted, context) => {
    if (!isAccepted) {
      addIssue(context, {code: 'agreement_not_accepted'});
    }
  }),
  signerName: personNameSchema,
});
export type ApplicationInput = z.infer<typeof applicationInputSchema>;

const businessDetailsSchema = z.object({
  types: z.array(businessTypeSchema),
  name: z.string(),
  country: z.string(),
  city: z.string(),
});

export const applicationFormSchema = z.object({
  agreement: agreementSchema,
  submitted: businessDetailsSchema
    .extend({contactRole: contactRoleSchema.nullable()})
    .nullable()
    .describe('The answers of the last submission'),
});
export type ApplicationForm = z.infer<typeof applicationFormSchema>;

export const applicationListQuerySchema = pageQuerySchema.extend({
  status: z.enum(REVIEW_STATUSES).default('pending_review'),
});
export type ApplicationListQuery = z.infer<typeof applicationListQuerySchema>;

export const applicationSummarySchema = businessDetailsSchema.extend({
  businessId: idSchema,
  status: businessStatusSchema,
  submittedAt: timestampSchema,
  ownerName: z.string().nullable(),
  ownerEmail: z.string().nullable(),
});
export type ApplicationSummary = z.infer<typeof applicationSummarySchema>;

const submissionSchema = z.object({
  id: z.number(),
  legalName: z.string().describe('As signed'),
  contactRole: contactRoleSchema,
  agreementVersion: z.number(),
  agreementLanguage: languageSchema,
  signerName: z.string(),
  signedAt: timestampSchema,
  review: z
    .object({
      decision: z.enum(['approved', 'rejected']),
      rejectReason: z.string().nullable(),
      reviewerName: z.string().nullable(),
      reviewedAt: timestampSchema,
    })
    .nullable(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const officeApplicationSchema = applicationSummarySchema.extend({
  submissions: z.array(submissionSchema).describe('Newest first'),
});
export type OfficeApplication = z.infer<typeof officeApplicationSchema>;

export const rejectionSchema = z.object({reason: createRequiredTextSchema(1000)});
