import * as z from 'zod';
import {createPageSchema, pageQuerySchema} from '../api/pagination';
import {defineRoutes} from '../api/route';
import {sessionSchema} from '../sessions/schemas';
import {threadParamsSchema} from '../threads/rules';
import {idSchema} from '../values/strings';
import {
  assignableThreadSchema,
  assigneeSchema,
  invitationInputSchema,
  invitationSchema,
  memberSchema,
} from './schemas';

const memberParamsSchema = z.object({memberId: idSchema});

export const teamRoutes = defineRoutes({
  listMembers: {
    method: 'GET',
    path: '/team/members',
    summary: 'List the owner, members and open invitations',
    permission: 'team.manage',
    response: z.object({items: z.array(memberSchema)}),
  },
  inviteMember: {
    method: 'POST',
    path: '/team/members',
    summary: 'Invite an address. The reply is the same whether or not it has an account',
    permission: 'team.manage',
    body: invitationInputSchema,
    response: memberSchema,
  },
  resendInvitation: {
    method: 'POST',
    path: '/team/members/:memberId/invitation',
    summary: 'Mail an open invitation again',
    permission: 'team.manage',
    params: memberParamsSchema,
  },
  updateMember: {
    method: 'PATCH',
    path: '/team/members/:memberId',
    summary: 'Turn “All orders” on or off for a member',
    permission: 'team.manage',
    params: memberParamsSchema,
    body: z.object({seesAllOrders: z.boolean()}),
  },
  removeMember: {
    method: 'DELETE',
    path: '/team/members/:memberId',
    summary: 'Cancel an invitation, or remove a member and revoke their tokens',
    permission: 'team.manage',
    params: memberParamsSchema,
  },
  listAssignableThreads: {
    method: 'GET',
    path: '/team/members/:memberId/threads',
    summary: 'List offered and active orders, and whether a member is assigned to each',
    permission: 'team.manage',
    params: memberParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(assignableThreadSchema),
  },
  listAssignees: {
    method: 'GET',
    path: '/threads/:threadId/assignees',
    summary: 'List the members, and whether each is assigned to an order',
    permission: 'team.manage',
    params: threadParamsSchema,
    response: z.object({items: z.array(assigneeSchema)}),
  },
  setAssignment: {
    method: 'PUT',
    path: '/threads/:threadId/assignees/:memberId',
    summary: 'Assign a member to an order, or unassign them',
    permission: 'team.manage',
    params: threadParamsSchema.extend(memberParamsSchema.shape),
    body: z.object({isAssigned: z.boolean()}),
  },
  listInvitations: {
    method: 'GET',
    path: '/invitations',
    summary: 'List the newest open invitations to the caller’s address',
    permission: 'account.manage',
    response: z.object({items: z.array(invitationSchema)}),
  },
  acceptInvitation: {
    method: 'POST',
    path: '/invitations/:memberId/acceptance',
    summary: 'Join the inviting business',
    permission: 'account.manage',
    params: memberParamsSchema,
    response: sessionSchema,
  },
  declineInvitation: {
    method: 'DELETE',
    path: '/invitations/:memberId',
    summary: 'Decline an invitation',
    permission: 'account.manage',
    params: memberParamsSchema,
  },
});
