import * as z from 'zod';
import {amountSchema, CURRENCIES} from '../values/money';

const ratioSchema = z
  .object({count: z.number(), total: z.number()})
  .describe('`count` out of `total`. A total of 0 means no data');
export type Ratio = z.infer<typeof ratioSchema>;

const monthlyVolumeSchema = z.object({
  month: z.string().describe("YYYY-MM in the supplier's time zone"),
  orderCount: z.number(),
  unpricedCount: z.number().describe('Orders without an agreed price, which no amount includes'),
  amounts: z.partialRecord(z.enum(CURRENCIES), amountSchema),
});
export type MonthlyVolume = z.infer<typeof monthlyVolumeSchema>;

export const scorecardSchema = z.object({
  responseTime: z.object({medianSeconds: z.number().nullable(), total: z.number()}),
  acceptance: ratioSchema,
  onTimeShipping: ratioSchema,
  firstRoundApproval: ratioSchema,
  stockFreshness: ratioSchema,
  months: z.array(monthlyVolumeSchema).describe('Accepted orders by month, oldest first'),
});
export type Scorecard = z.infer<typeof scorecardSchema>;
