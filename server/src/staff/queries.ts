import type {User} from '@seamlane/contract/sessions';
import type {StaffUser} from '@seamlane/contract/staff';
import type {Database} from '../platform/database/database';

export function selectStaff(database: Database) {
  return database.queryRows<StaffUser>(
    `SELECT id, email, name, language, password_hash IS NOT NULL AS has_password
     FROM users WHERE realm = 'staff' AND deleted_at IS NULL ORDER BY name, id`,
  );
}

export function selectStaffUser(database: Database, staffId: string) {
  return database.queryOptionalRow<User>(
    `SELECT id, email, name, language FROM users
     WHERE id = $1 AND realm = 'staff' AND deleted_at IS NULL`,
    [staffId],
  );
}

/** Locks in id order, and returns those of `staffIds` that are current staff. */
export function lockStaff(database: Database, staffIds: string[]) {
  return database.queryColumn<string>(
    `SELECT id FROM users WHERE id = ANY($1) AND realm = 'staff' AND deleted_at IS NULL
     ORDER BY id FOR NO KEY UPDATE`,
    [staffIds],
  );
}

/** Returns the ids of the reassigned orders. */
export function reassignLiveOrders(
  database: Database,
  previousOwnerId: string,
  nextOwnerId: string,
) {
  return database.queryColumn<string>(
    `UPDATE orders SET staff_owner_id = $2
     WHERE id IN (
       SELECT id FROM orders WHERE staff_owner_id = $1 AND status NOT IN ('closed', 'cancelled')
       ORDER BY id FOR NO KEY UPDATE
     )
     RETURNING id`,
    [previousOwnerId, nextOwnerId],
  );
}
