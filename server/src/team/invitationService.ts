import {buildAppPath} from '@seamlane/contract';
import type {Session} from '@seamlane/contract/sessions';
import {MAX_TEAM_SIZE, type InvitationInput, type Member} from '@seamlane/contract/team';
import {lockUser} from '../accounts/queries';
import {notifyBusiness} from '../notifications/notifyService';
import type {Actor, SupplierActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError, createFieldError, requireFound} from '../platform/errors';
import {defineJob} from '../platform/jobs/jobs';
import {deliverMail} from '../platform/mail/service';
import type {RateLimit} from '../platform/rateLimiter';
import {selectSession} from '../sessions/queries';
import {emitToBusiness} from '../threads/events';
import {buildInvitationMail} from './invitationMail';
import * as queries from './invitationQueries';
import {changeTeam, endMemberships, lockMembership} from './membershipService';
import {selectMember, selectMembers} from './queries';
import {emitAccessUpdated} from './service';

const MAX_LISTED_INVITATIONS = 20;

const BUSINESS_MAIL_LIMIT: RateLimit = {
  name: 'invitation_business',
  maxCount: 150,
  windowSeconds: 86_400,
};
const ADDRESS_MAIL_LIMIT: RateLimit = {
  name: 'invitation_address',
  maxCount: 5,
  windowSeconds: 3600,
};

const sendInvitationJob = defineJob<{memberId: string}>('send_invitation');

/** Only this job looks the invitee's account up, so the owner's request reveals nothing about it. */
export const sendInvitationJobHandler = sendInvitationJob.createHandler(
  async (context, {memberId}) => {
    const invitation = await queries.selectInvitationDelivery(context.database, memberId);
    if (!invitation) {
      return;
    }
    emitAccessUpdated(context, invitation.inviteeId);
    await deliverMail(context, buildInvitationMail(invitation, context.settings.PUBLIC_URL));
  },
);

/** Both counters are per business, so a 429 says nothing about another business's invitations. */
async function consumeMailLimits({rateLimiter}: Context, businessId: string, email: string) {
  await rateLimiter.consume(ADDRESS_MAIL_LIMIT, `${businessId}:${email}`);
  await rateLimiter.consume(BUSINESS_MAIL_LIMIT, businessId);
}

export async function inviteMember(
  context: Context,
  owner: SupplierActor,
  input: InvitationInput,
): Promise<Member> {
  await consumeMailLimits(context, owner.businessId, input.email);
  return changeTeam(context, owner, async transaction => {
    const {database, clock} = transaction;
    const members = await selectMembers(database, owner.businessId);
    if (members.length >= MAX_TEAM_SIZE) {
      throw new ApiError('team_full', {maximum: MAX_TEAM_SIZE});
    }
    const member = await queries.insertInvitation(database, owner.businessId, input, clock.now());
    if (!member) {
      throw createFieldError('email', 'already_on_team');
    }
    await sendInvitationJob.enqueue(transaction, {memberId: member.id});
    return member;
  });
}

export async function resendInvitation(
  context: Context,
  {businessId}: SupplierActor,
  memberId: string,
): Promise<void> {
  const member = await selectMember(context.database, businessId, memberId);
  if (member?.inviteStatus !== 'invited') {
    throw new ApiError('not_found');
  }
  await consumeMailLimits(context, businessId, member.email);
  await sendInvitationJob.enqueue(context, {memberId});
}

export async function listInvitations({database}: Context, {userId}: Actor) {
  return {items: await queries.selectInvitations(database, userId, MAX_LISTED_INVITATIONS)};
}

/** Locks the business of an open invitation to `email` and returns its id. Any other `memberId` answers 404. */
async function lockInvitation({database}: Context, memberId: string, email: string) {
  await queries.lockInvitingBusiness(database, memberId, email);
  return requireFound(await queries.selectInvitingBusiness(database, memberId, email));
}

export function acceptInvitation(
  context: Context,
  {userId}: Actor,
  memberId: string,
): Promise<Session> {
  return runTransaction(context, async transaction => {
    const {email, membership} = await lockMembership(transaction, userId);
    if (membership) {
      throw new ApiError('already_in_business');
    }
    const {businessId} = await lockInvitation(transaction, memberId, email);
    await queries.activateMember(transaction.database, memberId, userId);
    await notifyBusiness(transaction, businessId, {
      code: 'member_joined',
      path: buildAppPath('TeamMember', {memberId}),
      permission: 'team.manage',
    });
    await emitToBusiness(transaction, businessId, 'business.updated', {businessId});
    return selectSession(transaction.database, userId);
  });
}

export function declineInvitation(
  context: Context,
  {userId}: Actor,
  memberId: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const {email} = requireFound(await lockUser(transaction.database, userId));
    const {businessId} = await lockInvitation(transaction, memberId, email);
    await endMemberships(transaction, [memberId]);
    await emitToBusiness(transaction, businessId, 'business.updated', {businessId});
  });
}
