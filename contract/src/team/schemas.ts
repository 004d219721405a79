import * as z from 'zod';
import {languageSchema} from '../i18n/texts';
import {timestampSchema} from '../values/dates';
import {emailSchema, idSchema} from '../values/strings';
import {offerStateSchema} from '../vocabulary/codes';

/** Counts the owner, members and open invitations. */
export const MAX_TEAM_SIZE = 100;

export const memberSchema = z.object({
  id: idSchema,
  role: z.enum(['owner', 'member']),
  inviteStatus: z.enum(['invited', 'active']),
  email: z.string(),
  name: z.string().nullable().describe('Null until the invitation is accepted'),
  seesAllOrders: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const invitationInputSchema = z.object({
  email: emailSchema,
  seesAllOrders: z.boolean(),
  language: languageSchema.describe('The mail’s language, unless the reader has saved another'),
});
export type InvitationInput = z.infer<typeof invitationInputSchema>;

export const invitationSchema = z.object({
  memberId: idSchema,
  businessName: z.string(),
  ownerName: z.string(),
  ownerEmail: z.string(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const assigneeSchema = memberSchema.extend({isAssigned: z.boolean()});
export type Assignee = z.infer<typeof assigneeSchema>;

export const assignableThreadSchema = z.object({
  threadId: idSchema,
  reference: z.string(),
  title: z.string(),
  dueDate: z.iso.date(),
  offerState: offerStateSchema,
  sentAt: timestampSchema,
  isAssigned: z.boolean(),
});
export type AssignableThread = z.infer<typeof assignableThreadSchema>;
