import type {CodeRequest} from '@seamlane/contract/accounts';
import type {Database} from '../platform/database/database';
import type {Realm} from '../sessions/queries';

/** The primary key of a one-time code. */
export interface CodeKey {
  realm: Realm;
  email: string;
  purpose: CodeRequest['purpose'] | 'confirm_identity';
}

export function upsertCode(database: Database, key: CodeKey, codeHash: string, expiresAt: Date) {
  return database.execute(
    `INSERT INTO one_time_codes (realm, email, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (realm, email, purpose)
     DO UPDATE SET code_hash = $4, expires_at = $5, attempt_count = 0`,
    [key.realm, key.email, key.purpose, codeHash, expiresAt],
  );
}

/** Returns the code's hash, unless the code has expired or already has `maxAttempts` attempts. */
export function incrementAttemptCount(
  database: Database,
  key: CodeKey,
  maxAttempts: number,
  now: Date,
) {
  return database.queryOptionalRow<{codeHash: string}>(
    `UPDATE one_time_codes SET attempt_count = attempt_count + 1
     WHERE realm = $1 AND email = $2 AND purpose = $3 AND attempt_count < $4 AND expires_at > $5
     RETURNING code_hash`,
    [key.realm, key.email, key.purpose, maxAttempts, now],
  );
}

export function deleteCode(database: Database, key: CodeKey, codeHash: string) {
  return database.execute(
    'DELETE FROM one_time_codes WHERE realm = $1 AND email = $2 AND purpose = $3 AND code_hash = $4',
    [key.realm, key.email, key.purpose, codeHash],
  );
}

export function deleteUserCodes(database: Database, userId: string) {
  return database.execute(
    'DELETE FROM one_time_codes WHERE (realm, email) = (SELECT realm, email FROM users WHERE id = $1)',
    [userId],
  );
}

export function deleteExpiredCodes(database: Database, now: Date) {
  return database.execute('DELETE FROM one_time_codes WHERE expires_at <= $1', [now]);
}
