import * as z from 'zod';
import {orderStatusSchema} from '../vocabulary/codes';
import {
  fulfilmentSchema,
  offerDetailSchema,
  offerSummarySchema,
  orderBriefSchema,
  orderTermsSchema,
} from './schemas';

/** The lists of a supplier's Orders tab. */
export const THREAD_SECTIONS = ['offered', 'active', 'closed'] as const;
export type ThreadSection = (typeof THREAD_SECTIONS)[number];
export const threadSectionSchema = z.enum(THREAD_SECTIONS);

/** Counting stops here, so that its cost does not grow with a supplier's history. */
export const MAX_THREAD_COUNT = 100;
export const threadCountsSchema = z.record(threadSectionSchema, z.number());

export const threadSummarySchema = z.object({
  ...orderTermsSchema.shape,
  ...offerSummarySchema.shape,
  ...fulfilmentSchema.shape,
  orderStatus: orderStatusSchema.describe("Stays `offered` when the order is another supplier's"),
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

export const threadDetailSchema = z.object({
  ...threadSummarySchema.shape,
  ...orderBriefSchema.shape,
  ...offerDetailSchema.shape,
});
export type ThreadDetail = z.infer<typeof threadDetailSchema>;

/** What a supplier commits to by accepting. */
export const bindingTermsSchema = orderTermsSchema.pick({
  kind: true,
  quantity: true,
  unit: true,
  dueDate: true,
  targetPrice: true,
  currency: true,
  priceBasis: true,
});
export type BindingTerms = z.infer<typeof bindingTermsSchema>;

export const acceptanceSchema = z.object({
  expectedTerms: bindingTermsSchema
    .optional()
    .describe('The terms that the caller saw. Accept answers 409 when they have been edited since'),
});
