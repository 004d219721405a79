import type {Role} from '@seamlane/contract';
import type {Database, QueryOptions} from '../database/database';
import type {Actor} from './actor';

/**
 * Returns the actor of each of `tokenHashes` in order, or null for an unknown or expired token.
 * The subquery around $1 hides the array's length from the planner, which would otherwise plan every call.
 */
export function selectActors(database: Database, tokenHashes: Buffer[], now: Date) {
  return database.queryColumn<Actor | null>(
    `SELECT (
       SELECT json_build_object(
         'sessionId', session_id, 'userId', user_id, 'name', name, 'language', language,
         'role', role, 'memberId', member_id, 'businessId', business_id
       )
       FROM session_actors WHERE token_hash = token.hash AND expires_at > $2
     )
     FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY AS token (hash, index) ORDER BY index`,
    [tokenHashes, now],
  );
}

/** A subquery that yields one JSON value. It can refer to `actor`, the caller's row of `session_actors`. */
export interface JsonStatement extends QueryOptions {
  sql: string;
  values: unknown[];
}

export async function selectJsonAsActor(
  database: Database,
  {sql, values, customPlan}: JsonStatement,
  tokenHash: Buffer,
  now: Date,
) {
  const [row] = await database.queryRows<{role: Role; json: string | null}>(
    `SELECT actor.role, (${sql})::text AS json
     FROM session_actors actor
     WHERE actor.token_hash = $${values.length + 1} AND actor.expires_at > $${values.length + 2}`,
    [...values, tokenHash, now],
    {customPlan},
  );
  return row;
}

export async function selectEndedSessionIds(database: Database, sessionIds: string[], now: Date) {
  const rows = await database.queryRows<{id: string}>(
    `SELECT candidate.id FROM unnest($1::uuid[]) AS candidate (id)
     WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = candidate.id AND expires_at > $2)`,
    [sessionIds, now],
  );
  return rows.map(row => row.id);
}
