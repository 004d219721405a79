import type {User} from '@seamlane/contract/sessions';
import type {StaffInvitation, StaffUser} from '@seamlane/contract/staff';
import {eraseUser} from '../accounts/deletionService';
import {insertUser} from '../accounts/queries';
import {deleteSenderNotifications} from '../notifications/queries';
import type {OfficeActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError, createFieldError, requireFound} from '../platform/errors';
import {enqueueMail} from '../platform/mail/service';
import {recordOrderEvents} from '../threads/events';
import {buildStaffInvitationMail} from './invitationMail';
import * as queries from './queries';

export async function listStaff({database}: Context): Promise<{items: StaffUser[]}> {
  return {items: await queries.selectStaff(database)};
}

function mailInvitation(context: Context, inviter: OfficeActor, invitee: User) {
  return enqueueMail(
    context,
    buildStaffInvitationMail(invitee, inviter.name, context.settings.PUBLIC_URL),
  );
}

export function inviteStaff(
  context: Context,
  actor: OfficeActor,
  invitation: StaffInvitation,
): Promise<StaffUser> {
  return runTransaction(context, async transaction => {
    const user = await insertUser(
      transaction.database,
      'staff',
      invitation,
      transaction.clock.now(),
    );
    if (!user) {
      throw createFieldError('email', 'already_staff');
    }
    await mailInvitation(transaction, actor, user);
    return {...user, hasPassword: false};
  });
}

export async function resendStaffInvitation(
  context: Context,
  actor: OfficeActor,
  staffId: string,
): Promise<void> {
  const invitee = requireFound(await queries.selectStaffUser(context.database, staffId));
  await mailInvitation(context, actor, invitee);
}

async function inheritLiveOrders(transaction: Context, actorId: string, previousOwnerId: string) {
  const orderIds = await queries.reassignLiveOrders(transaction.database, previousOwnerId, actorId);
  await recordOrderEvents(
    transaction,
    orderIds.map(orderId => ({type: 'order.inherited', orderId, actorId})),
  );
  for (const orderId of orderIds) {
    transaction.realtime.emit({staff: true}, 'order.updated', {orderId});
  }
}

export async function removeStaff(
  context: Context,
  actor: OfficeActor,
  staffId: string,
): Promise<void> {
  if (staffId === actor.userId) {
    throw new ApiError('staff_self_removal');
  }
  await runTransaction(context, async transaction => {
    // Locking both rows stops the last two staff users from removing each other.
    const currentIds = await queries.lockStaff(transaction.database, [actor.userId, staffId]);
    if (!currentIds.includes(actor.userId)) {
      throw new ApiError('unauthenticated');
    }
    if (!currentIds.includes(staffId)) {
      throw new ApiError('not_found');
    }
    await inheritLiveOrders(transaction, actor.userId, staffId);
    // A message's notification holds a copy of its sender's name.
    await deleteSenderNotifications(transaction.database, staffId);
    await eraseUser(transaction, staffId);
  });
}
