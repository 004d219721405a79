import {lockUser} from '../accounts/queries';
import type {SupplierActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {revokeUserSessions} from '../sessions/service';
import {emitToBusiness} from '../threads/events';
import {lockUserBusiness, markMembersRemoved, selectMembership, type Membership} from './queries';

/**
 * Locks the user and then their business, and returns their current membership.
 * Every transaction that changes a team takes these locks first.
 */
export async function lockMembership(
  {database}: Context,
  userId: string,
): Promise<{email: string; membership: Membership | undefined}> {
  const user = await lockUser(database, userId);
  if (!user) {
    throw new ApiError('unauthenticated');
  }
  await lockUserBusiness(database, userId);
  return {email: user.email, membership: await selectMembership(database, userId)};
}

/** Runs `operation` under the lock of the owner's business, then emits `business.updated`. */
export function changeTeam<Result>(
  context: Context,
  {userId, businessId}: SupplierActor,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async transaction => {
    await lockMembership(transaction, userId);
    const result = await operation(transaction);
    await emitToBusiness(transaction, businessId, 'business.updated', {businessId});
    return result;
  });
}

/** Removes members and invitations. Those who had joined lose their tokens, sockets and devices. */
export async function endMemberships(transaction: Context, memberIds: string[]): Promise<void> {
  for (const userId of await markMembersRemoved(transaction.database, memberIds)) {
    await revokeUserSessions(transaction, userId);
  }
}
