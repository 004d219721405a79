import * as z from 'zod';
import {pageLimitSchema, pageQuerySchema} from '../api/pagination';
import {storedFileSchema} from '../files/schemas';
import {sharedTexts, type SystemMessageCode} from '../i18n/sharedTexts';
import {textValuesSchema} from '../i18n/texts';
import {
  priceReplyPayloadSchema,
  priceRequestPayloadSchema,
  quotePayloadSchema,
} from '../quotes/schemas';
import {timestampSchema} from '../values/dates';
import {addIssue} from '../values/issues';
import {createIntegerSchema} from '../values/quantities';
import {createRequiredTextSchema, createTextSchema, idSchema} from '../values/strings';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGE_FILES = 9;
/** The largest PostgreSQL `integer`. */
const MAX_SEQ = 2 ** 31 - 1;

export const seqSchema = createIntegerSchema(0, MAX_SEQ);

const messageFieldsSchema = z.object({
  seq: z.number().describe('Identifies the message in its thread: 1, 2, 3… without gaps'),
  clientId: idSchema.nullable(),
  senderKind: z.enum(['supplier', 'hq', 'system']),
  senderId: idSchema.nullable(),
  senderName: z.string().nullable().describe('Null for a system message or a deleted account'),
  body: z.string().describe('The text, caption, note or quote terms'),
  urgent: z.boolean(),
  createdAt: timestampSchema,
});

export const messageSchema = z.discriminatedUnion('kind', [
  messageFieldsSchema.extend({
    kind: z.literal(['text', 'question', 'answer', 'clarification']),
    payload: z.null(),
  }),
  messageFieldsSchema.extend({
    kind: z.literal(['photo', 'file']),
    payload: z.object({files: z.array(storedFileSchema)}),
  }),
  messageFieldsSchema.extend({kind: z.literal('quote'), payload: quotePayloadSchema}),
  messageFieldsSchema.extend({
    kind: z.literal('price_request'),
    payload: priceRequestPayloadSchema,
  }),
  messageFieldsSchema.extend({kind: z.literal('price_reply'), payload: priceReplyPayloadSchema}),
  messageFieldsSchema.extend({
    kind: z.literal('system'),
    payload: z.object({
      code: z.enum(Object.keys(sharedTexts.systemMessages) as SystemMessageCode[]),
      values: textValuesSchema,
    }),
  }),
]);
export type Message = z.infer<typeof messageSchema>;
export type MessageOfKind<Kind extends Message['kind']> = Extract<Message, {kind: Kind}>;

export const messageInputSchema = z
  .object({
    clientId: idSchema.describe('Repeating a request with the same id returns the first message'),
    body: createTextSchema(MAX_MESSAGE_LENGTH).default(''),
    urgent: z.boolean().default(false),
    fileIds: z.array(idSchema).max(MAX_MESSAGE_FILES).default([]),
  })
  .superRefine(({body, fileIds}, context) => {
    if (body === '' && fileIds.length === 0) {
      addIssue(context, {code: 'required', path: ['body']});
    }
  });
export type MessageInput = z.output<typeof messageInputSchema>;

export const messageRangeSchema = z.object({
  before: seqSchema.optional().describe('Returns the last messages before this seq'),
  after: seqSchema.optional().describe('Returns the first messages after this seq'),
  limit: pageLimitSchema,
});
export type MessageRange = z.output<typeof messageRangeSchema>;

export const messagePageSchema = z.object({
  items: z.array(messageSchema).describe('Oldest first'),
  lastSeq: z.number().describe('The seq of the newest message of the thread, or 0'),
  readSeq: z.number().describe("The caller's read mark"),
  peerReadSeq: z.number().describe("The other side's read mark"),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const messageSearchSchema = pageQuerySchema.extend({
  search: createRequiredTextSchema(100),
});
export type MessageSearch = z.output<typeof messageSearchSchema>;
