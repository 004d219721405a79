import * as z from 'zod';
import {textValuesSchema} from '../i18n/texts';
import {idSchema} from '../values/strings';

export const MAX_MATCHES = 100;

const matchReasonSchema = z.object({
  code: z.enum([
    'category_listed',
    'category_unlisted',
    'work_mode_listed',
    'work_mode_unlisted',
    'moq_met',
    'moq_unmet',
    'dispatch_in_time',
    'dispatch_too_slow',
    'certificates_valid',
    'certificates_expired',
    'record_good',
    'record_poor',
    'record_empty',
  ]),
  values: textValuesSchema,
});
export type MatchReason = z.infer<typeof matchReasonSchema>;

const matchSchema = z.object({
  businessId: idSchema,
  name: z.string(),
  city: z.string(),
  timeZone: z.string(),
  reasons: z.array(matchReasonSchema),
});
export type Match = z.infer<typeof matchSchema>;

export const matchListSchema = z.object({items: z.array(matchSchema), hasMore: z.boolean()});
export type MatchList = z.infer<typeof matchListSchema>;
