import * as z from 'zod';
import {createPageSchema, pageQuerySchema} from '../api/pagination';
import {queryBooleanSchema} from '../api/route';
import {textValuesSchema} from '../i18n/texts';
import {calendarDateSchema, timestampSchema} from '../values/dates';
import {idSchema} from '../values/strings';
import {stepKindSchema} from '../vocabulary/codes';

/** From most to least urgent. */
export const ATTENTION_KINDS = [
  'question',
  'urgent_message',
  'supplier_closed',
  'unread_message',
  'quote',
  'sample',
  'untaken_order',
  'late_step',
  'projected_late',
  'tech_pack',
  'stock_shortfall',
  'application',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];
export const attentionKindSchema = z.enum(ATTENTION_KINDS);

export const attentionQuerySchema = pageQuerySchema.extend({
  kind: attentionKindSchema.optional(),
  mine: queryBooleanSchema.default(false).describe('Only items of orders that the caller owns'),
});
export type AttentionQuery = z.infer<typeof attentionQuerySchema>;

const attentionItemSchema = z.object({
  kind: attentionKindSchema,
  recordId: idSchema.describe('The thread, order, stock item or business. Unique within a kind'),
  order: z
    .object({
      id: idSchema,
      reference: z.string(),
      title: z.string(),
      staffOwnerName: z.string().nullable(),
      lateDays: z.number().describe('The days by which it is projected to miss its due date'),
    })
    .nullable(),
  businessName: z.string().nullable(),
  waitingSince: timestampSchema.nullable().describe('Null for a projection'),
  values: textValuesSchema,
});
export type AttentionItem = z.infer<typeof attentionItemSchema>;

export const attentionPageSchema = createPageSchema(attentionItemSchema).extend({
  counts: z
    .partialRecord(attentionKindSchema, z.number())
    .describe('Ignores `kind` and `cursor`, and omits kinds without items'),
});
export type AttentionPage = z.infer<typeof attentionPageSchema>;

const threadTodoSchema = z.object({threadId: idSchema, reference: z.string(), title: z.string()});

export const todoSchema = z.discriminatedUnion('kind', [
  threadTodoSchema.extend({kind: z.literal('offer'), expiresAt: timestampSchema}),
  threadTodoSchema.extend({kind: z.literal('price_request')}),
  threadTodoSchema.extend({kind: z.literal('tech_pack'), version: z.number()}),
  threadTodoSchema.extend({
    kind: z.literal('step'),
    step: stepKindSchema,
    date: calendarDateSchema,
  }),
  z.object({kind: z.literal('stock_requests'), count: z.number()}),
  z.object({kind: z.literal('profile')}).describe('No category or no work mode is listed'),
]);
export type Todo = z.infer<typeof todoSchema>;
export type TodoKind = Todo['kind'];
