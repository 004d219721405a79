import type {Price, QuoteInput, QuoteStatus} from '@seamlane/contract/quotes';
import {IS_THREAD_WRITABLE} from '../chat/postingQueries';
import {ACTOR_READS_THREAD} from '../chat/queries';
import type {JsonStatement} from '../platform/auth/queries';
import type {Database} from '../platform/database/database';
import {VISIBLE_ORDER_JOIN} from '../threads/queries';

const TARGET_PRICE = `json_build_object(
  'unitPrice', orders.target_price::text, 'currency', orders.currency, 'priceBasis', orders.price_basis
)`;

/**
 * The contract's Price for a row of `threads` and `orders`: the approved quote's, else an accepted catalog
 * order's, else NULL. It is not an SQL function, which PostgreSQL would plan again in every statement.
 */
export const AGREED_PRICE = `coalesce(
  (
    SELECT json_build_object('unitPrice', unit_price::text, 'currency', currency, 'priceBasis', price_basis)
    FROM quotes WHERE thread_id = threads.id AND status = 'approved'
  ),
  CASE WHEN threads.offer_state = 'accepted' AND orders.kind = 'catalog' THEN ${TARGET_PRICE} END
)`;

export function buildPricingStatement(threadId: string): JsonStatement {
  return {
    sql: `
      SELECT json_build_object(
        'isWritable', ${IS_THREAD_WRITABLE},
        'quantity', orders.quantity,
        'unit', orders.unit,
        'target', ${TARGET_PRICE},
        'agreedPrice', ${AGREED_PRICE},
        'quotes', ARRAY(
          SELECT json_build_object('id', id, 'status', status, 'rejectReason', reject_reason)
          FROM quotes WHERE thread_id = threads.id
        ),
        'priceRequests', ARRAY(
          SELECT json_build_object('id', id, 'quantity', quantity, 'isAnswered', answered_at IS NOT NULL)
          FROM price_requests WHERE thread_id = threads.id ORDER BY created_at
        )
      )
      FROM threads ${VISIBLE_ORDER_JOIN}
      WHERE threads.id = $1 AND ${ACTOR_READS_THREAD}`,
    values: [threadId],
  };
}

export function countPricingRecords(database: Database, threadId: string) {
  return database.queryRow<{quoteCount: number; priceRequestCount: number}>(
    `SELECT (SELECT count(*) FROM quotes WHERE thread_id = $1) AS quote_count,
       (SELECT count(*) FROM price_requests WHERE thread_id = $1) AS price_request_count`,
    [threadId],
  );
}

export function supersedeQuotes(database: Database, threadIds: string[], statuses: QuoteStatus[]) {
  return database.execute(
    `UPDATE quotes SET status = 'superseded' WHERE thread_id = ANY($1) AND status = ANY($2)`,
    [threadIds, statuses],
  );
}

export function insertQuote(database: Database, threadId: string, quote: QuoteInput, now: Date) {
  const {unitPrice, currency, priceBasis, moq, leadDays, terms} = quote;
  return database.queryRow<{quoteId: string}>(
    `INSERT INTO quotes (thread_id, unit_price, currency, price_basis, moq, lead_days, terms, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id AS quote_id`,
    [threadId, unitPrice, currency, priceBasis, moq, leadDays, terms, now],
  );
}

export function selectQuote(database: Database, threadId: string, quoteId: string) {
  return database.queryOptionalRow<Price & {status: QuoteStatus}>(
    'SELECT unit_price, currency, price_basis, status FROM quotes WHERE id = $1 AND thread_id = $2',
    [quoteId, threadId],
  );
}

export type QuoteDecision =
  {status: 'approved'; reason?: undefined} | {status: 'rejected'; reason: string};

export function updateQuoteDecision(
  database: Database,
  quoteId: string,
  {status, reason, deciderId}: QuoteDecision & {deciderId: string},
  now: Date,
) {
  return database.execute(
    'UPDATE quotes SET status = $2, reject_reason = $3, decided_by = $4, decided_at = $5 WHERE id = $1',
    [quoteId, status, reason, deciderId, now],
  );
}

/** A null `quantity` takes the order's. */
export function insertPriceRequest(
  database: Database,
  threadId: string,
  quantity: number | null,
  now: Date,
) {
  return database.queryRow<{requestId: string; quantity: number}>(
    `INSERT INTO price_requests (thread_id, quantity, created_at)
     SELECT threads.id, coalesce($2, orders.quantity), $3
     FROM threads JOIN orders ON orders.id = threads.order_id WHERE threads.id = $1
     RETURNING id AS request_id, quantity`,
    [threadId, quantity, now],
  );
}

export function selectPriceRequest(database: Database, threadId: string, requestId: string) {
  return database.queryOptionalRow<{quantity: number; answeredAt: string | null}>(
    'SELECT quantity, answered_at FROM price_requests WHERE id = $1 AND thread_id = $2',
    [requestId, threadId],
  );
}

export function markPriceRequestAnswered(database: Database, requestId: string, now: Date) {
  return database.execute('UPDATE price_requests SET answered_at = $2 WHERE id = $1', [
    requestId,
    now,
  ]);
}
