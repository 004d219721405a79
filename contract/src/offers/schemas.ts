import * as z from 'zod';
import {timestampSchema} from '../values/dates';
import {createIntegerSchema} from '../values/quantities';
import {createRequiredTextSchema, idSchema} from '../values/strings';

const MAX_OFFER_RECIPIENTS = 200;
const MAX_RESPONSE_HOURS = 14 * 24;

export const offerClockSchema = z.object({
  deadline: timestampSchema,
  pausedAt: timestampSchema.nullable(),
  pausedTotalSeconds: z.number(),
});
export type OfferClock = z.infer<typeof offerClockSchema>;

export const offerRequestSchema = z.object({
  businessIds: z.array(idSchema).min(1).max(MAX_OFFER_RECIPIENTS),
  responseHours: createIntegerSchema(1, MAX_RESPONSE_HOURS),
});
export type OfferRequest = z.infer<typeof offerRequestSchema>;

export const reasonRequestSchema = z.object({reason: createRequiredTextSchema(500)});

/** A question, an answer or a clarification. */
export const offerMessageSchema = z.object({text: createRequiredTextSchema(2000)});
