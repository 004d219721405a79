import * as z from 'zod';
import {
  amountSchema,
  CURRENCIES,
  currencySchema,
  priceBasisSchema,
  priceSchema,
} from '../values/money';
import {createIntegerSchema, positiveQuantitySchema, unitSchema} from '../values/quantities';
import {allowBlank, createRequiredTextSchema, createTextSchema, idSchema} from '../values/strings';

/** Bounds a thread's quotes, and separately its price requests, so `Pricing` needs no paging. */
export const MAX_PRICING_RECORDS = 200;
const MAX_NOTE_LENGTH = 1000;

const priceValueSchema = z.object({
  unitPrice: amountSchema,
  currency: z.enum(CURRENCIES),
  priceBasis: priceBasisSchema,
});
export type Price = z.infer<typeof priceValueSchema>;

export const agreedPriceSchema = priceValueSchema
  .nullable()
  .describe('The price of the approved quote, or the stated price of an accepted catalog order');

const clientIdSchema = idSchema.describe('Repeating a request with the same id stores nothing new');

const priceFields = {
  clientId: clientIdSchema,
  unitPrice: priceSchema,
  currency: currencySchema,
  priceBasis: priceBasisSchema.default(1),
  leadDays: createIntegerSchema(0, 365),
};

export const quoteInputSchema = z.object({
  ...priceFields,
  moq: positiveQuantitySchema,
  terms: createTextSchema(MAX_NOTE_LENGTH).default(''),
});
export type QuoteInput = z.output<typeof quoteInputSchema>;

export const priceRequestInputSchema = z.object({
  clientId: clientIdSchema,
  quantity: allowBlank(positiveQuantitySchema).describe('Defaults to the quantity of the order'),
  note: createTextSchema(MAX_NOTE_LENGTH).default(''),
});
export type PriceRequestInput = z.output<typeof priceRequestInputSchema>;

export const priceReplyInputSchema = z.object({
  ...priceFields,
  note: createTextSchema(MAX_NOTE_LENGTH).default(''),
});
export type PriceReplyInput = z.output<typeof priceReplyInputSchema>;

export const quoteRejectionSchema = z.object({reason: createRequiredTextSchema(500)});

export const quotePayloadSchema = priceValueSchema.extend({
  quoteId: idSchema,
  moq: z.number(),
  leadDays: z.number(),
});
export const priceRequestPayloadSchema = z.object({requestId: idSchema, quantity: z.number()});
export const priceReplyPayloadSchema = priceValueSchema.extend({
  ...priceRequestPayloadSchema.shape,
  leadDays: z.number(),
});

const quoteStateSchema = z.object({
  id: idSchema,
  status: z.enum(['sent', 'approved', 'rejected', 'superseded']),
  rejectReason: z.string().nullable(),
});
export type QuoteState = z.infer<typeof quoteStateSchema>;
export type QuoteStatus = QuoteState['status'];

/** The changing facts behind a thread's quote and price cards, whose messages are immutable. */
export const pricingSchema = z.object({
  isWritable: z.boolean(),
  quantity: z.number(),
  unit: unitSchema,
  target: priceValueSchema,
  agreedPrice: agreedPriceSchema,
  quotes: z.array(quoteStateSchema),
  priceRequests: z
    .array(z.object({id: idSchema, quantity: z.number(), isAnswered: z.boolean()}))
    .describe('Oldest first'),
});
export type Pricing = z.infer<typeof pricingSchema>;
