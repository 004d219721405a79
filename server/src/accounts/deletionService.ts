import type {AccountDeletion, BusinessOutcome} from '@seamlane/contract/accounts';
import {deleteUserNotifications} from '../notifications/queries';
import {withdrawBusinessOffers} from '../offers/withdrawalService';
import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {eraseBusinessProfile} from '../profiles/service';
import {withdrawBusinessStock} from '../stock/archiveService';
import {selectInvitationIds} from '../team/invitationQueries';
import {endMemberships, lockMembership} from '../team/membershipService';
import {promoteMember, selectMembers} from '../team/queries';
import {emitToBusiness} from '../threads/events';
import {deleteUserCodes} from './codeQueries';
import {runWithConfirmedIdentity, type ConfirmedRequest} from './identityService';
import {anonymizeUser, deleteAllSessions, markBusinessClosed} from './queries';

/** Erases a login with its contact details, devices and tokens. The anonymous row stays for order records. */
export async function eraseUser(transaction: Context, userId: string): Promise<void> {
  const {database, realtime, clock} = transaction;
  await deleteUserNotifications(database, userId);
  await deleteUserCodes(database, userId);
  await anonymizeUser(database, userId, clock.now());
  realtime.disconnectSessions(await deleteAllSessions(database, userId));
}

async function transferBusiness(
  {database, realtime}: Context,
  businessId: string,
  memberId: string,
) {
  const successor = await promoteMember(database, businessId, memberId);
  if (!successor) {
    throw new ApiError('successor_unavailable');
  }
  realtime.emit({userIds: [successor.userId]}, 'access.updated', successor);
}

async function closeBusiness(transaction: Context, businessId: string) {
  const members = await selectMembers(transaction.database, businessId);
  await endMemberships(
    transaction,
    members.map(member => member.id),
  );
  await markBusinessClosed(transaction.database, businessId);
  await withdrawBusinessOffers(transaction, businessId);
  await withdrawBusinessStock(transaction, businessId);
  await eraseBusinessProfile(transaction, businessId);
}

function applyBusinessOutcome(
  transaction: Context,
  businessId: string,
  outcome: BusinessOutcome | undefined,
) {
  if (!outcome) {
    throw new ApiError('business_outcome_required');
  }
  return outcome.kind === 'transfer'
    ? transferBusiness(transaction, businessId, outcome.memberId)
    : closeBusiness(transaction, businessId);
}

export function deleteAccount(
  context: Context,
  request: ConfirmedRequest<AccountDeletion>,
): Promise<void> {
  const {actor, body} = request;
  return runWithConfirmedIdentity(context, request, async transaction => {
    const {email, membership} = await lockMembership(transaction, actor.userId);
    if (membership) {
      const {businessId} = membership;
      // The owner's membership ends first, because a business cannot have two active owners.
      await endMemberships(transaction, [membership.id]);
      if (membership.role === 'owner') {
        await applyBusinessOutcome(transaction, businessId, body.businessOutcome);
      }
      await emitToBusiness(transaction, businessId, 'business.updated', {businessId});
    }
    await endMemberships(transaction, await selectInvitationIds(transaction.database, email));
    await eraseUser(transaction, actor.userId);
  });
}
