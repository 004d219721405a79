import * as z from 'zod';
import {storedFileSchema} from '../files/schemas';
import {calendarDateSchema, timestampSchema} from '../values/dates';
import {idSchema} from '../values/strings';

export const MAX_STEP_PHOTOS = 9;
export const MAX_STEP_NOTE_LENGTH = 1000;

export const photoIdsSchema = z.array(idSchema).max(MAX_STEP_PHOTOS);

/** Who did something, and when. */
export const attributionSchema = z.object({
  userName: z.string().nullable().describe('Null for a deleted account'),
  isStaff: z.boolean(),
  at: timestampSchema,
});
export type Attribution = z.infer<typeof attributionSchema>;

export const stepEntrySchema = z.object({
  id: idSchema,
  type: z.enum(['done', 'undone', 'restarted', 'delayed', 'replanned', 'photos_added']),
  note: z.string().nullable(),
  dateChange: z.object({previousDate: calendarDateSchema, newDate: calendarDateSchema}).nullable(),
  photos: z.array(storedFileSchema),
  attribution: attributionSchema,
});
export type StepEntry = z.infer<typeof stepEntrySchema>;
