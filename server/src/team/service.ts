import type {Member} from '@seamlane/contract/team';
import type {SupplierActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {requireFound} from '../platform/errors';
import {changeTeam, endMemberships} from './membershipService';
import {selectMember, selectMembers, updateSeesAllOrders} from './queries';

/** Returns a member or an open invitation of the owner's business. Any other `memberId` answers 404. */
export async function requireMember({database}: Context, owner: SupplierActor, memberId: string) {
  return requireFound(await selectMember(database, owner.businessId, memberId));
}

/** `userId` is null for an invited address that is not linked to a user. */
export function emitAccessUpdated({realtime}: Context, userId: string | null): void {
  if (userId !== null) {
    realtime.emit({userIds: [userId]}, 'access.updated', {userId});
  }
}

export async function listMembers(
  {database}: Context,
  owner: SupplierActor,
): Promise<{items: Member[]}> {
  return {items: await selectMembers(database, owner.businessId)};
}

export function setSeesAllOrders(
  context: Context,
  owner: SupplierActor,
  memberId: string,
  seesAllOrders: boolean,
): Promise<void> {
  return changeTeam(context, owner, async transaction => {
    const {userId} = await requireMember(transaction, owner, memberId);
    await updateSeesAllOrders(transaction.database, memberId, seesAllOrders);
    emitAccessUpdated(transaction, userId);
  });
}

export function removeMember(
  context: Context,
  owner: SupplierActor,
  memberId: string,
): Promise<void> {
  return changeTeam(context, owner, async transaction => {
    await requireMember(transaction, owner, memberId);
    await endMemberships(transaction, [memberId]);
  });
}
