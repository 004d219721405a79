import * as z from 'zod';
import {sampleRoundSchema} from '../samples/schemas';
import {calendarDateSchema} from '../values/dates';
import {positiveQuantitySchema, unitSchema} from '../values/quantities';
import {createRequiredTextSchema} from '../values/strings';
import {offerStateSchema, orderStatusSchema, stepKindSchema} from '../vocabulary/codes';
import {MAX_STEP_NOTE_LENGTH, photoIdsSchema, stepEntrySchema} from './entrySchemas';

const stepSchema = z.object({
  kind: stepKindSchema,
  status: z.enum(['pending', 'in_progress', 'done', 'delayed']),
  firstPlannedDate: calendarDateSchema,
  expectedDate: calendarDateSchema.describe('The latest delay, or else the current plan'),
  doneDate: calendarDateSchema.nullable(),
  entries: z.array(stepEntrySchema).describe('Its history, oldest first'),
});
export type Step = z.infer<typeof stepSchema>;

export const shipmentSchema = z.object({
  carrier: createRequiredTextSchema(100),
  trackingNumber: createRequiredTextSchema(100),
  quantity: positiveQuantitySchema,
});
export type Shipment = z.infer<typeof shipmentSchema>;

export const timelineSchema = z.object({
  offerState: offerStateSchema,
  orderStatus: orderStatusSchema,
  quantity: z.number(),
  unit: unitSchema,
  today: calendarDateSchema.describe("In the supplier's time zone"),
  dueDate: calendarDateSchema,
  projectedShipDate: calendarDateSchema.describe('The actual date once shipped'),
  lateDays: z.number().describe('Days from the due date to the projected ship date, or 0'),
  steps: z.array(stepSchema),
  sampleRounds: z.array(sampleRoundSchema).describe('Oldest first'),
  shipment: shipmentSchema.nullable(),
});
export type Timeline = z.infer<typeof timelineSchema>;

export const undoInputSchema = z.object({reason: createRequiredTextSchema(MAX_STEP_NOTE_LENGTH)});

export const delayInputSchema = undoInputSchema.extend({newDate: calendarDateSchema});
export type DelayInput = z.infer<typeof delayInputSchema>;

export const stepPhotosInputSchema = z.object({photoIds: photoIdsSchema.min(1)});

/** An omitted step keeps its expected date. */
export const plannedDatesSchema = z.partialRecord(stepKindSchema, calendarDateSchema);
export type PlannedDates = z.infer<typeof plannedDatesSchema>;
