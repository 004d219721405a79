import {isOfferLive, type Page, type PageQuery} from '@seamlane/contract';
import type {AssignableThread, Assignee} from '@seamlane/contract/team';
import {notifyThreads} from '../notifications/notifyService';
import type {SupplierActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {buildPage, parseCursor, timestampSortKeySchema} from '../platform/database/cursor';
import {requireThread} from '../threads/access';
import type {Thread} from '../threads/queries';
import * as queries from './assignmentQueries';
import {changeTeam} from './membershipService';
import {selectMembers} from './queries';
import {emitAccessUpdated, requireMember} from './service';

export async function listAssignableThreads(
  context: Context,
  owner: SupplierActor,
  memberId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<AssignableThread>> {
  await requireMember(context, owner, memberId);
  const rows = await queries.selectAssignableThreads(context.database, {
    businessId: owner.businessId,
    memberId,
    after: parseCursor(timestampSortKeySchema, cursor),
    limit: limit + 1,
  });
  return buildPage(rows, limit, row => [row.sentAt, row.threadId]);
}

export async function listAssignees(
  context: Context,
  owner: SupplierActor,
  threadId: string,
): Promise<{items: Assignee[]}> {
  await requireThread(context, owner, threadId);
  const members = await selectMembers(context.database, owner.businessId);
  const assignedIds = await queries.selectAssignedMemberIds(context.database, threadId);
  return {
    items: members
      .filter(member => member.role === 'member')
      .map(member => ({...member, isAssigned: assignedIds.includes(member.id)})),
  };
}

function notifyAssignee(transaction: Context, {threadId, offerState}: Thread, userId: string) {
  return notifyThreads(transaction, [threadId], {
    code: 'order_assigned',
    destination: isOfferLive(offerState) ? 'offer' : 'chat',
    userIds: [userId],
  });
}

export function setAssignment(
  context: Context,
  owner: SupplierActor,
  assignment: queries.Assignment,
  isAssigned: boolean,
): Promise<void> {
  return changeTeam(context, owner, async transaction => {
    const thread = await requireThread(transaction, owner, assignment.threadId);
    const {userId} = await requireMember(transaction, owner, assignment.memberId);
    if (isAssigned) {
      const insertedCount = await queries.insertAssignment(transaction.database, assignment);
      if (insertedCount > 0 && userId !== null) {
        await notifyAssignee(transaction, thread, userId);
      }
    } else {
      await queries.deleteAssignment(transaction.database, assignment);
    }
    emitAccessUpdated(transaction, userId);
  });
}
