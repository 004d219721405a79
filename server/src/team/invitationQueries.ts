import type {Language} from '@seamlane/contract';
import type {Invitation, InvitationInput, Member} from '@seamlane/contract/team';
import type {Database} from '../platform/database/database';

/** Returns undefined when the address is already invited to the business or a member of it. */
export function insertInvitation(
  database: Database,
  businessId: string,
  input: InvitationInput,
  now: Date,
) {
  return database.queryOptionalRow<Member>(
    `INSERT INTO members
       (business_id, email, sees_all_orders, invitation_language, role, invite_status, created_at)
     VALUES ($1, $2, $3, $4, 'member', 'invited', $5)
     ON CONFLICT (business_id, email) WHERE invite_status <> 'removed' DO NOTHING
     RETURNING id, role, invite_status, email, NULL AS name, sees_all_orders`,
    [businessId, input.email, input.seesAllOrders, input.language, now],
  );
}

export function selectInvitations(database: Database, userId: string, limit: number) {
  return database.queryRows<Invitation>(
    `SELECT member_id, business_name, owner_name, owner_email FROM open_invitations
     WHERE email = (SELECT email FROM users WHERE id = $1)
     ORDER BY created_at DESC LIMIT $2`,
    [userId, limit],
  );
}

export function selectInvitationIds(database: Database, email: string) {
  return database.queryColumn<string>(
    `SELECT id FROM members WHERE email = $1 AND invite_status = 'invited'`,
    [email],
  );
}

export interface InvitationDelivery extends Invitation {
  email: string;
  language: Language;
  /** Null when the address has no account. */
  inviteeId: string | null;
}

export function selectInvitationDelivery(database: Database, memberId: string) {
  return database.queryOptionalRow<InvitationDelivery>(
    `SELECT member_id, business_name, owner_name, owner_email, invitation.email,
       coalesce(invitee.language, invitation.language) AS language, invitee.id AS invitee_id
     FROM open_invitations invitation
     LEFT JOIN users invitee ON invitee.realm = 'supplier' AND invitee.email = invitation.email
     WHERE member_id = $1`,
    [memberId],
  );
}

export function lockInvitingBusiness(database: Database, memberId: string, email: string) {
  return database.execute(
    `SELECT FROM businesses WHERE id = (SELECT business_id FROM members WHERE id = $1 AND email = $2)
     FOR NO KEY UPDATE`,
    [memberId, email],
  );
}

export function selectInvitingBusiness(database: Database, memberId: string, email: string) {
  return database.queryOptionalRow<{businessId: string}>(
    'SELECT business_id FROM open_invitations WHERE member_id = $1 AND email = $2',
    [memberId, email],
  );
}

export function activateMember(database: Database, memberId: string, userId: string) {
  return database.execute(
    `UPDATE members SET user_id = $2, invite_status = 'active' WHERE id = $1`,
    [memberId, userId],
  );
}
