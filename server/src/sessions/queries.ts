import type {Session} from '@seamlane/contract/sessions';
import type {Database} from '../platform/database/database';

export type Realm = 'supplier' | 'staff';

export function selectLogin(database: Database, realm: Realm, email: string) {
  return database.queryOptionalRow<{id: string; passwordHash: string | null}>(
    'SELECT id, password_hash FROM users WHERE realm = $1 AND email = $2',
    [realm, email],
  );
}

/** Locks the user's row against a password change, and returns whether it still has `passwordHash`. */
export async function lockUnchangedLogin(
  database: Database,
  login: {id: string; passwordHash: string | null},
) {
  const rowCount = await database.execute(
    'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
    [login.id, login.passwordHash],
  );
  return rowCount > 0;
}

export function insertSession(
  database: Database,
  session: {userId: string; tokenHash: Buffer; now: Date; expiresAt: Date},
) {
  return database.execute(
    'INSERT INTO sessions (user_id, token_hash, created_at, expires_at) VALUES ($1, $2, $3, $4)',
    [session.userId, session.tokenHash, session.now, session.expiresAt],
  );
}

export function updateSessionExpiry(database: Database, sessionId: string, expiresAt: Date) {
  return database.execute(
    `UPDATE sessions SET expires_at = $2 WHERE id = $1 AND expires_at + interval '1 day' < $2`,
    [sessionId, expiresAt],
  );
}

export function selectSession(database: Database, userId: string) {
  return database.queryRow<Session>(
    `SELECT
       json_build_object(
         'id', users.id, 'email', users.email, 'name', users.name, 'language', users.language
       ) AS user,
       coalesce(members.role, 'applicant') AS role,
       (SELECT json_build_object(
          'id', id, 'name', name, 'status', status, 'rejectReason', reject_reason, 'timeZone', time_zone
        ) FROM businesses WHERE id = members.business_id) AS business
     FROM users
     LEFT JOIN members ON members.user_id = users.id AND members.invite_status = 'active'
     WHERE users.id = $1`,
    [userId],
  );
}

export function deleteSession(database: Database, sessionId: string) {
  return database.execute('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export function deleteUserSessions(database: Database, userId: string, keptSessionId?: string) {
  return database.queryRows<{id: string}>(
    `DELETE FROM sessions
     WHERE user_id = $1 AND id IS DISTINCT FROM $2 AND api_key_name IS NULL RETURNING id`,
    [userId, keptSessionId],
  );
}

export function deleteExpiredSessions(database: Database, now: Date) {
  return database.execute('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
