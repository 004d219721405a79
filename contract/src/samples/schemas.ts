import * as z from 'zod';
import {attributionSchema, MAX_STEP_NOTE_LENGTH, photoIdsSchema} from '../steps/entrySchemas';
import {MAX_LENGTH_CM} from '../tech-packs/lengths';
import {measurementSchema} from '../tech-packs/measurements';
import {addIssue} from '../values/issues';
import {createTextSchema, idSchema} from '../values/strings';

const MAX_MEASURED_VALUES = 500;

const measuredValueSchema = measurementSchema.extend({
  measuredCm: z.number().min(0).max(MAX_LENGTH_CM),
});
export type MeasuredValue = z.infer<typeof measuredValueSchema>;

export const sampleRoundSchema = z.object({
  id: idSchema.describe('Also the id of the Sample step entry that holds its note and photos'),
  number: z.number(),
  status: z.enum(['submitted', 'approved', 'changes_requested', 'withdrawn']),
  courierNumber: z.string(),
  measurements: z.array(measuredValueSchema),
  techPackVersion: z.number().nullable().describe('The version that the targets come from'),
  decision: z.object({comment: z.string(), attribution: attributionSchema}).nullable(),
});
export type SampleRound = z.infer<typeof sampleRoundSchema>;

export const sampleInputSchema = z.object({
  photoIds: photoIdsSchema.default([]),
  courierNumber: createTextSchema(100).default(''),
  note: createTextSchema(MAX_STEP_NOTE_LENGTH).default(''),
  measurements: z
    .array(measuredValueSchema.pick({point: true, size: true, measuredCm: true}))
    .max(MAX_MEASURED_VALUES)
    .default([]),
});
export type SampleInput = z.infer<typeof sampleInputSchema>;

export const sampleDecisionSchema = z
  .object({
    status: z.enum(['approved', 'changes_requested']),
    comment: createTextSchema(MAX_STEP_NOTE_LENGTH).default(''),
  })
  .superRefine(({status, comment}, context) => {
    if (status === 'changes_requested' && comment === '') {
      addIssue(context, {code: 'required', path: ['comment']});
    }
  });
export type SampleDecision = z.infer<typeof sampleDecisionSchema>;
