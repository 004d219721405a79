import type {OfferState, ThreadReference} from '@seamlane/contract';
import type {OfferClock} from '@seamlane/contract/offers';
import type {Database} from '../platform/database/database';

export const EXPIRES_AT = `deadline + paused_total_s * interval '1 second'`;

/** Selects the order's threads whose offer is live or accepted. */
export function selectParticipatingThreadIds(database: Database, orderId: string) {
  return database.queryColumn<string>(
    `SELECT id FROM threads WHERE order_id = $1 AND offer_state IN ('open', 'asked', 'accepted')`,
    [orderId],
  );
}

export function selectOfferRecipients(database: Database, threadIds: string[]) {
  return database.queryRows<{threadId: string; state: OfferState; userIds: string[]}>(
    `SELECT thread_id, offer_state AS state, array_agg(user_id) AS user_ids
     FROM thread_viewers WHERE thread_id = ANY($1) GROUP BY thread_id, offer_state`,
    [threadIds],
  );
}

export function selectOfferClock(database: Database, threadId: string) {
  return database.queryRow<OfferClock>(
    'SELECT deadline, paused_at, paused_total_s AS paused_total_seconds FROM threads WHERE id = $1',
    [threadId],
  );
}

/** Selects those of `businessIds` that are approved, and keeps them from closing until the transaction ends. */
export function lockApprovedBusinesses(database: Database, businessIds: string[]) {
  return database.queryColumn<string>(
    `SELECT id FROM businesses WHERE id = ANY($1) AND status = 'approved' ORDER BY id FOR SHARE`,
    [businessIds],
  );
}

/** Opens a thread for each business, or reopens its ended one. A live offer is neither changed nor returned. */
export function upsertOffers(
  database: Database,
  offer: {orderId: string; businessIds: string[]; sentAt: Date; deadline: Date},
) {
  // The outer SELECT reads the snapshot from before the INSERT.
  return database.queryRows<{threadId: string; isRenewed: boolean}>(
    `WITH opened AS (
       INSERT INTO threads (order_id, business_id, sent_at, deadline)
       SELECT $1, unnest($2::uuid[]), $3, $4
       ON CONFLICT (order_id, business_id) DO UPDATE SET
         offer_state = 'open', sent_at = $3, deadline = $4, paused_total_s = 0, responded_at = NULL,
         decline_reason = NULL, release_reason = NULL, accepted_at = NULL, ended_at = NULL,
         expiry_warned_at = NULL, reminded_at = NULL, order_snapshot_id = NULL
       WHERE threads.section = 'closed'
       RETURNING id
     )
     SELECT id AS thread_id, EXISTS (SELECT FROM threads WHERE id = opened.id) AS is_renewed FROM opened`,
    [offer.orderId, offer.businessIds, offer.sentAt, offer.deadline],
  );
}

export function markOfferAccepted(database: Database, threadId: string, now: Date) {
  return database.execute(
    `UPDATE threads SET offer_state = 'accepted', accepted_at = $2, paused_at = NULL,
       responded_at = coalesce(responded_at, $2)
     WHERE id = $1`,
    [threadId, now],
  );
}

export function markOfferDeclined(database: Database, threadId: string, reason: string, now: Date) {
  return database.execute(
    `UPDATE threads SET offer_state = 'declined', decline_reason = $2, ended_at = $3, paused_at = NULL,
       responded_at = coalesce(responded_at, $3)
     WHERE id = $1`,
    [threadId, reason, now],
  );
}

export function pauseOffer(database: Database, threadId: string, now: Date) {
  return database.execute(
    `UPDATE threads SET offer_state = 'asked', paused_at = coalesce(paused_at, $2),
       responded_at = coalesce(responded_at, $2)
     WHERE id = $1`,
    [threadId, now],
  );
}

export function resumeOffer(database: Database, threadId: string, now: Date) {
  return database.execute(
    `UPDATE threads SET offer_state = 'open', paused_at = NULL,
       paused_total_s = paused_total_s + greatest(0, round(extract(epoch FROM $2 - paused_at)))
     WHERE id = $1`,
    [threadId, now],
  );
}

export function markThreadReminded(database: Database, threadId: string, now: Date) {
  return database.execute('UPDATE threads SET reminded_at = $2 WHERE id = $1', [threadId, now]);
}

export function endLiveOffers(
  database: Database,
  {orderId, state}: {orderId: string; state: 'lost' | 'withdrawn'},
  now: Date,
) {
  return database.queryColumn<string>(
    `UPDATE threads SET offer_state = $2, ended_at = $3, paused_at = NULL
     WHERE order_id = $1 AND section = 'offered' RETURNING id`,
    [orderId, state, now],
  );
}

export function endAcceptedThread(database: Database, orderId: string, now: Date) {
  return database.queryColumn<string>(
    `UPDATE threads SET ended_at = $2 WHERE order_id = $1 AND offer_state = 'accepted' RETURNING id`,
    [orderId, now],
  );
}

export function releaseAcceptedThread(
  database: Database,
  orderId: string,
  reason: string,
  now: Date,
) {
  return database.queryColumn<string>(
    `UPDATE threads SET offer_state = 'released', release_reason = $2, ended_at = $3
     WHERE order_id = $1 AND offer_state = 'accepted' RETURNING id`,
    [orderId, reason, now],
  );
}

/** Selects the orders with an open offer that has run out by `now`, or will by `warnUntil` without a warning. */
export function selectExpiringOrderIds(database: Database, now: Date, warnUntil: Date) {
  return database.queryColumn<string>(
    `SELECT DISTINCT order_id AS id FROM threads
     WHERE offer_state = 'open' AND deadline <= $2
       AND ${EXPIRES_AT} <= CASE WHEN expiry_warned_at IS NULL THEN $2 ELSE $1 END`,
    [now, warnUntil],
  );
}

export function markOffersExpired(database: Database, orderId: string, now: Date) {
  return database.queryColumn<string>(
    `UPDATE threads SET offer_state = 'expired', ended_at = $2
     WHERE order_id = $1 AND offer_state = 'open' AND ${EXPIRES_AT} <= $2 RETURNING id`,
    [orderId, now],
  );
}

export function markOffersWarned(database: Database, orderId: string, now: Date, warnUntil: Date) {
  return database.queryColumn<string>(
    `UPDATE threads SET expiry_warned_at = $2
     WHERE order_id = $1 AND offer_state = 'open' AND expiry_warned_at IS NULL AND ${EXPIRES_AT} <= $3
     RETURNING id`,
    [orderId, now, warnUntil],
  );
}

/** Locks, in id order, the orders in the business's Offered and Active lists. */
export function lockBusinessOrders(database: Database, businessId: string) {
  return database.queryColumn<string>(
    `SELECT id FROM orders
     WHERE id IN (SELECT order_id FROM threads WHERE business_id = $1 AND section IN ('offered', 'active'))
     ORDER BY id FOR NO KEY UPDATE`,
    [businessId],
  );
}

export function markBusinessOffersWithdrawn(database: Database, businessId: string, now: Date) {
  return database.queryRows<ThreadReference>(
    `UPDATE threads SET offer_state = 'withdrawn', ended_at = $2, paused_at = NULL
     WHERE business_id = $1 AND section = 'offered' RETURNING id AS thread_id, order_id`,
    [businessId, now],
  );
}

export function selectActiveThreads(database: Database, businessId: string) {
  return database.queryRows<ThreadReference>(
    `SELECT id AS thread_id, order_id FROM threads WHERE business_id = $1 AND section = 'active'`,
    [businessId],
  );
}
