import type {AccountChanges} from '@seamlane/contract/accounts';
import type {User} from '@seamlane/contract/sessions';
import type {Database} from '../platform/database/database';
import type {Realm} from '../sessions/queries';

/** Returns undefined when the address already has an account in `realm`. */
export function insertUser(database: Database, realm: Realm, user: Omit<User, 'id'>, now: Date) {
  return database.queryOptionalRow<User>(
    `INSERT INTO users (realm, email, name, language, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (realm, email) DO NOTHING
     RETURNING id, email, name, language`,
    [realm, user.email, user.name, user.language, now],
  );
}

export function selectAccount(database: Database, userId: string) {
  return database.queryOptionalRow<{realm: Realm; email: string; passwordHash: string | null}>(
    'SELECT realm, email, password_hash FROM users WHERE id = $1 AND deleted_at IS NULL',
    [userId],
  );
}

/** Returns undefined when the user has been deleted. */
export function lockUser(database: Database, userId: string) {
  return database.queryOptionalRow<{email: string}>(
    'SELECT email FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
    [userId],
  );
}

export function lockUserByEmail(database: Database, realm: Realm, email: string) {
  return database.queryOptionalRow<{id: string}>(
    'SELECT id FROM users WHERE realm = $1 AND email = $2 FOR NO KEY UPDATE',
    [realm, email],
  );
}

export function updateUser(database: Database, userId: string, {name, language}: AccountChanges) {
  return database.execute(
    `UPDATE users SET name = coalesce($2, name), language = coalesce($3, language)
     WHERE id = $1 AND deleted_at IS NULL`,
    [userId, name, language],
  );
}

export function updatePasswordHash(database: Database, userId: string, passwordHash: string) {
  return database.execute(
    'UPDATE users SET password_hash = $2 WHERE id = $1 AND deleted_at IS NULL',
    [userId, passwordHash],
  );
}

export function anonymizeUser(database: Database, userId: string, now: Date) {
  return database.execute(
    'UPDATE users SET email = NULL, name = NULL, password_hash = NULL, deleted_at = $2 WHERE id = $1',
    [userId, now],
  );
}

/** Deletes sign-in tokens and API keys alike, and returns their session ids. */
export function deleteAllSessions(database: Database, userId: string) {
  return database.queryColumn<string>('DELETE FROM sessions WHERE user_id = $1 RETURNING id', [
    userId,
  ]);
}

export async function isDatabaseTimeZone(database: Database, timeZone: string) {
  return (await database.execute('SELECT FROM pg_timezone_names WHERE name = $1', [timeZone])) > 0;
}

export function updateBusinessTimeZone(database: Database, businessId: string, timeZone: string) {
  return database.execute('UPDATE businesses SET time_zone = $2 WHERE id = $1', [
    businessId,
    timeZone,
  ]);
}

export function markBusinessClosed(database: Database, businessId: string) {
  return database.execute(
    `UPDATE businesses SET status = 'closed', reject_reason = NULL WHERE id = $1`,
    [businessId],
  );
}
