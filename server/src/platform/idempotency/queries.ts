import type {Database} from '../database/database';

export interface IdempotentRequest {
  userId: string;
  key: string;
  requestHash: Buffer;
}

/** Inserts the key, or waits for the transaction that holds it and returns that one's row. */
export function claimIdempotencyKey(
  database: Database,
  {userId, key, requestHash}: IdempotentRequest,
  now: Date,
) {
  return database.queryRow<{requestHash: Buffer; isComplete: boolean; response: unknown}>(
    `INSERT INTO idempotency_keys (user_id, key, request_hash, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key
     RETURNING request_hash, response IS NOT NULL AS is_complete, response`,
    [userId, key, requestHash, now],
  );
}

export function updateIdempotentResponse(
  database: Database,
  {userId, key}: IdempotentRequest,
  response: unknown,
) {
  return database.execute(
    'UPDATE idempotency_keys SET response = $3 WHERE user_id = $1 AND key = $2',
    [userId, key, JSON.stringify(response ?? null)],
  );
}

export function deleteIdempotencyKeysBefore(database: Database, cutoff: Date) {
  return database.execute('DELETE FROM idempotency_keys WHERE created_at < $1', [cutoff]);
}
