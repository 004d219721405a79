import {sumBy, uniqBy} from 'es-toolkit';
import * as z from 'zod';
import {queryBooleanSchema} from '../api/route';
import {storedFileSchema} from '../files/schemas';
import {sharedTexts, type OrderEventType} from '../i18n/sharedTexts';
import {textValuesSchema} from '../i18n/texts';
import {offerClockSchema} from '../offers/schemas';
import {agreedPriceSchema} from '../quotes/schemas';
import {getVariantKey} from '../stock/rules';
import {calendarDateSchema, timestampSchema} from '../values/dates';
import {addIssue} from '../values/issues';
import {amountSchema, currencySchema, priceBasisSchema, priceSchema} from '../values/money';
import {positiveQuantitySchema, quantitySchema, unitSchema} from '../values/quantities';
import {
  allowBlank,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  searchTermSchema,
} from '../values/strings';
import {
  categorySchema,
  offerStateSchema,
  orderKindSchema,
  orderStatusSchema,
  stepKindSchema,
  workModeKindSchema,
} from '../vocabulary/codes';

export const MAX_BREAKDOWN_SIZES = 20;
export const MAX_BREAKDOWN_COLOURS = 30;

const breakdownEntrySchema = z.object({
  size: createRequiredTextSchema(40),
  colour: createRequiredTextSchema(60),
  qty: quantitySchema,
});
export type BreakdownEntry = z.infer<typeof breakdownEntrySchema>;

export const orderFieldsSchema = z.object({
  title: createRequiredTextSchema(160),
  kind: orderKindSchema,
  category: categorySchema,
  workMode: workModeKindSchema,
  brief: createTextSchema(5000).default(''),
  quantity: positiveQuantitySchema,
  unit: unitSchema.default('pcs'),
  breakdown: z
    .array(breakdownEntrySchema)
    .max(MAX_BREAKDOWN_SIZES * MAX_BREAKDOWN_COLOURS)
    .default([]),
  dueDate: calendarDateSchema,
  targetPrice: priceSchema,
  currency: currencySchema,
  priceBasis: priceBasisSchema.default(1),
  pictureFileId: allowBlank(idSchema),
});
export type OrderFields = z.infer<typeof orderFieldsSchema>;

function checkBreakdown({breakdown, quantity}: OrderFields, context: z.RefinementCtx) {
  const total = sumBy(breakdown, entry => entry.qty);
  if (uniqBy(breakdown, getVariantKey).length < breakdown.length) {
    addIssue(context, {code: 'duplicate_value', path: ['breakdown']});
  } else if (breakdown.length > 0 && total !== quantity) {
    addIssue(context, {code: 'breakdown_total_mismatch', values: {total}, path: ['quantity']});
  }
}

export const updateOrderSchema = orderFieldsSchema.superRefine(checkBreakdown);

export const createOrderSchema = orderFieldsSchema
  .extend({
    stockItemId: allowBlank(idSchema).describe("Restricts offers to this stock item's supplier"),
  })
  .superRefine(checkBreakdown);
export type CreateOrderRequest = z.infer<typeof createOrderSchema>;

export const dueDateRequestSchema = z.object({dueDate: calendarDateSchema});

export const orderFiltersSchema = z.object({
  search: searchTermSchema,
  status: orderStatusSchema.optional(),
  kind: orderKindSchema.optional(),
  category: categorySchema.optional(),
  businessId: idSchema.optional().describe('The supplier that accepted the order'),
  mine: queryBooleanSchema.default(false),
  sort: z.enum(['reference', 'dueDate', 'quantity']).default('reference'),
  direction: z.enum(['asc', 'desc']).default('desc'),
});
export type OrderFilters = z.infer<typeof orderFiltersSchema>;

/** The terms of an order that both sides see in a list. */
export const orderTermsSchema = z.object({
  orderId: idSchema,
  reference: z.string(),
  title: z.string(),
  kind: orderKindSchema,
  quantity: z.number(),
  unit: unitSchema,
  dueDate: calendarDateSchema,
  targetPrice: amountSchema,
  currency: currencySchema,
  priceBasis: priceBasisSchema,
  pictureFileId: idSchema.nullable(),
});
export type OrderTerms = z.infer<typeof orderTermsSchema>;

const orderProgressSchema = z.object({
  doneStepCount: z.number(),
  currentStep: stepKindSchema.nullable().describe('Null once shipped'),
  currentStepDate: calendarDateSchema.nullable(),
  shipDate: calendarDateSchema.describe('Projected, or actual once shipped'),
});
export type OrderProgress = z.infer<typeof orderProgressSchema>;

export const fulfilmentSchema = z.object({
  agreedPrice: agreedPriceSchema,
  progress: orderProgressSchema.nullable().describe('Null until accepted, and once cancelled'),
});

export const orderBriefSchema = z.object({
  category: categorySchema,
  workMode: workModeKindSchema,
  brief: z.string(),
  breakdown: z.array(breakdownEntrySchema),
  picture: storedFileSchema.nullable(),
  cancelReason: z.string().nullable(),
});

export const offerSummarySchema = offerClockSchema.extend({
  threadId: idSchema,
  offerState: offerStateSchema,
  unreadCount: z.number(),
});

const exchangeEntrySchema = z.object({
  seq: z.number(),
  kind: z.enum(['question', 'answer', 'clarification']),
  text: z.string(),
  createdAt: timestampSchema,
});
export type ExchangeEntry = z.infer<typeof exchangeEntrySchema>;

export const offerDetailSchema = offerSummarySchema.extend({
  sentAt: timestampSchema,
  declineReason: z.string().nullable(),
  releaseReason: z.string().nullable(),
  exchange: z
    .array(exchangeEntrySchema)
    .describe("A live offer's latest questions, answers and clarifications, oldest first"),
});

const namedRecordSchema = z.object({id: idSchema, name: z.string()});

export const officeOrderSummarySchema = orderTermsSchema.extend({
  ...fulfilmentSchema.shape,
  number: z.number(),
  status: orderStatusSchema,
  staffOwner: namedRecordSchema,
  winner: namedRecordSchema.extend({isClosed: z.boolean()}).nullable(),
  liveOfferCount: z.number(),
  questionCount: z.number(),
  createdAt: timestampSchema,
});
export type OfficeOrderSummary = z.infer<typeof officeOrderSummarySchema>;

const officeThreadSchema = offerDetailSchema.extend({
  businessId: idSchema,
  businessName: z.string(),
  timeZone: z.string(),
  remindedAt: timestampSchema.nullable(),
});
export type OfficeThread = z.infer<typeof officeThreadSchema>;

export const officeOrderSchema = officeOrderSummarySchema.extend({
  ...orderBriefSchema.shape,
  exclusiveSupplier: namedRecordSchema.nullable(),
  threads: z.array(officeThreadSchema),
});
export type OfficeOrder = z.infer<typeof officeOrderSchema>;

export const historyEntrySchema = z.object({
  id: z.number(),
  type: z.enum(Object.keys(sharedTexts.orderEvents) as OrderEventType[]),
  values: textValuesSchema,
  /** Null when the server acted on its own. `name` is null for a deleted account. */
  actor: z.object({name: z.string().nullable()}).nullable(),
  businessName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
