import type {Member} from '@seamlane/contract/team';
import type {Database} from '../platform/database/database';

export interface Membership {
  id: string;
  businessId: string;
  role: Member['role'];
}

export function lockUserBusiness(database: Database, userId: string) {
  return database.execute(
    `SELECT FROM businesses
     WHERE id = (SELECT business_id FROM members WHERE user_id = $1 AND invite_status = 'active')
     FOR NO KEY UPDATE`,
    [userId],
  );
}

export function selectMembership(database: Database, userId: string) {
  return database.queryOptionalRow<Membership>(
    `SELECT id, business_id, role FROM members WHERE user_id = $1 AND invite_status = 'active'`,
    [userId],
  );
}

/** Selects the owner, then members, then open invitations. */
export function selectMembers(database: Database, businessId: string) {
  return database.queryRows<Member>(
    `SELECT members.id, role, invite_status, members.email, users.name, sees_all_orders
     FROM members LEFT JOIN users ON users.id = members.user_id
     WHERE business_id = $1 AND invite_status <> 'removed'
     ORDER BY role <> 'owner', invite_status <> 'active', members.created_at, members.id`,
    [businessId],
  );
}

/** Selects a member or an open invitation of the business, but never its owner. */
export function selectMember(database: Database, businessId: string, memberId: string) {
  return database.queryOptionalRow<
    Pick<Member, 'email' | 'inviteStatus'> & {userId: string | null}
  >(
    `SELECT user_id, email, invite_status FROM members
     WHERE id = $2 AND business_id = $1 AND role = 'member' AND invite_status <> 'removed'`,
    [businessId, memberId],
  );
}

export function insertOwner(
  database: Database,
  owner: {businessId: string; userId: string; email: string},
  now: Date,
) {
  return database.execute(
    `INSERT INTO members (business_id, user_id, email, role, invite_status, created_at)
     VALUES ($1, $2, $3, 'owner', 'active', $4)`,
    [owner.businessId, owner.userId, owner.email, now],
  );
}

export function updateSeesAllOrders(database: Database, memberId: string, seesAllOrders: boolean) {
  return database.execute('UPDATE members SET sees_all_orders = $2 WHERE id = $1', [
    memberId,
    seesAllOrders,
  ]);
}

export function promoteMember(database: Database, businessId: string, memberId: string) {
  return database.queryOptionalRow<{userId: string}>(
    `UPDATE members SET role = 'owner'
     WHERE id = $2 AND business_id = $1 AND invite_status = 'active' RETURNING user_id`,
    [businessId, memberId],
  );
}

/** Also deletes their addresses and assignments. Returns the user ids of those who had joined. */
export async function markMembersRemoved(database: Database, memberIds: string[]) {
  const userIds = await database.queryColumn<string | null>(
    `WITH unassigned AS (DELETE FROM thread_assignees WHERE member_id = ANY($1))
     UPDATE members SET invite_status = 'removed', email = NULL, sees_all_orders = false
     WHERE id = ANY($1) AND invite_status <> 'removed' RETURNING user_id`,
    [memberIds],
  );
  return userIds.filter(userId => userId !== null);
}
