import * as z from 'zod';
import {storedFileSchema} from '../files/schemas';
import {MAX_ITEM_VARIANTS, rejectDuplicates, variantCountsSchema} from '../stock/schemas';
import {calendarDateSchema, timestampSchema} from '../values/dates';
import {positiveQuantitySchema, unitSchema} from '../values/quantities';
import {createTextSchema, idSchema} from '../values/strings';

export const LINK_VALIDITY_HOURS = 72;
/** Keeps a warehouse page small. A check of a larger item is split into several requests. */
export const MAX_REQUEST_LINES = 100;
const MAX_CHECKED_ITEMS = 100;

const requestNoteSchema = createTextSchema(500).default('');

export const newChecksSchema = z.object({
  items: z
    .array(
      z.object({
        itemId: idSchema,
        variantIds: z
          .array(idSchema)
          .min(1)
          .max(MAX_ITEM_VARIANTS)
          .optional()
          .describe('Defaults to every variant'),
      }),
    )
    .min(1)
    .max(MAX_CHECKED_ITEMS, {abort: true})
    .superRefine(rejectDuplicates(item => item.itemId)),
  note: requestNoteSchema,
});
export type NewChecks = z.infer<typeof newChecksSchema>;

export const newHoldSchema = z.object({
  orderId: idSchema,
  lines: z
    .array(z.object({variantId: idSchema, qty: positiveQuantitySchema}))
    .min(1)
    .max(MAX_REQUEST_LINES, {abort: true})
    .superRefine(rejectDuplicates(line => line.variantId)),
  note: requestNoteSchema,
});
export type NewHold = z.infer<typeof newHoldSchema>;

export const holdAcceptanceSchema = z.object({
  answer: z.literal('accept'),
  holdUntil: calendarDateSchema,
});

export const stockAnswerSchema = z.discriminatedUnion('answer', [
  z.object({answer: z.literal('same')}),
  z.object({answer: z.literal('changed'), counts: variantCountsSchema}),
  z.object({answer: z.literal('out')}),
  holdAcceptanceSchema,
  z.object({answer: z.literal('decline')}),
]);
export type StockAnswer = z.infer<typeof stockAnswerSchema>;

const requestLineSchema = z.object({
  variantId: idSchema.nullable().describe('Null once the variant has been removed'),
  colour: z.string(),
  size: z.string(),
  qty: z.number().describe('On hand now'),
  held: z.number(),
  requestedQty: z.number().nullable(),
  countedQty: z.number().nullable(),
});
export type RequestLine = z.infer<typeof requestLineSchema>;

const holdEndReasonSchema = z.enum(['date_passed', 'order_ended', 'released', 'shipped']);
export type HoldEndReason = z.infer<typeof holdEndReasonSchema>;

export const stockRequestSchema = z.object({
  id: idSchema,
  kind: z.enum(['check', 'hold']),
  state: z.enum(['open', 'same', 'changed', 'out', 'hold_accepted', 'hold_declined', 'expired']),
  businessId: idSchema,
  businessName: z.string(),
  timeZone: z.string(),
  item: z.object({
    id: idSchema,
    styleNumber: z.string(),
    name: z.string(),
    unit: unitSchema,
    photo: storedFileSchema.nullable(),
  }),
  order: z.object({id: idSchema, reference: z.string()}).nullable(),
  note: z.string(),
  lines: z.array(requestLineSchema),
  createdAt: timestampSchema,
  answeredAt: timestampSchema.nullable(),
  answeredVia: z.enum(['app', 'web']).nullable(),
  holdUntil: z.iso.date().nullable(),
  holdEndReason: holdEndReasonSchema.nullable(),
  linkExpiresAt: timestampSchema.nullable().describe('Null unless a warehouse link is valid'),
});
export type StockRequest = z.infer<typeof stockRequestSchema>;

export const warehouseLinkSchema = z.object({url: z.string(), expiresAt: timestampSchema});
export type WarehouseLink = z.infer<typeof warehouseLinkSchema>;
