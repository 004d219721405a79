import type {ApiKey, FeedEvent} from '@seamlane/contract/integrations';
import type {Database} from '../platform/database/database';

export function insertApiKey(
  database: Database,
  key: {userId: string; name: string; tokenHash: Buffer},
  now: Date,
) {
  return database.queryRow<Omit<ApiKey, 'creatorName'>>(
    `INSERT INTO sessions (user_id, api_key_name, token_hash, created_at, expires_at)
     VALUES ($1, $2, $3, $4, 'infinity') RETURNING id, api_key_name AS name, created_at`,
    [key.userId, key.name, key.tokenHash, now],
  );
}

/** Selects up to `limit + 1` keys. */
export function selectApiKeys(
  database: Database,
  before: [createdAt: string, id: string] | undefined,
  limit: number,
) {
  return database.queryRows<ApiKey>(
    `SELECT sessions.id, api_key_name AS name, users.name AS creator_name, sessions.created_at
     FROM sessions JOIN users ON users.id = user_id AND users.deleted_at IS NULL
     WHERE api_key_name IS NOT NULL
       AND ($1::timestamptz IS NULL OR (sessions.created_at, sessions.id) < ($1, $2))
     ORDER BY sessions.created_at DESC, sessions.id DESC LIMIT $3`,
    [before?.[0], before?.[1], limit + 1],
  );
}

export function deleteApiKey(database: Database, keyId: string) {
  return database.queryOptionalRow<{id: string}>(
    'DELETE FROM sessions WHERE id = $1 AND api_key_name IS NOT NULL RETURNING id',
    [keyId],
  );
}

export function lockFeed(database: Database) {
  return database.execute(`SELECT pg_advisory_xact_lock(hashtext('seamlane.event_feed'))`);
}

/** Appends up to `maxCount` committed events to the feed. The caller holds the feed's lock. */
export function assignFeedPositions(database: Database, maxCount: number) {
  return database.execute(
    `UPDATE order_events
     SET feed_position = pending.index + (SELECT coalesce(max(feed_position), 0) FROM order_events)
     FROM unnest(ARRAY(SELECT id FROM order_events WHERE feed_position IS NULL ORDER BY id LIMIT $1))
       WITH ORDINALITY AS pending (id, index)
     WHERE order_events.id = pending.id`,
    [maxCount],
  );
}

/** Returns undefined for an event that is not in the feed. */
export async function selectFeedPosition(database: Database, eventId: number) {
  const [position] = await database.queryColumn<number>(
    'SELECT feed_position FROM order_events WHERE id = $1 AND feed_position IS NOT NULL',
    [eventId],
  );
  return position;
}

export function selectFeedEvents(database: Database, afterPosition: number, limit: number) {
  return database.queryRows<FeedEvent>(
    `SELECT events.id, type, text_values AS values, events.created_at, events.order_id, orders.reference,
       thread_id, threads.business_id, actor_id
     FROM order_events events
     JOIN orders ON orders.id = events.order_id
     LEFT JOIN threads ON threads.id = events.thread_id
     WHERE feed_position > $1 ORDER BY feed_position LIMIT $2`,
    [afterPosition, limit],
  );
}
