import {
  SCORECARD_MONTHS,
  SCORECARD_SAMPLE_SIZE,
  type Scorecard,
} from '@seamlane/contract/scorecards';
import {getStaleCutoff} from '@seamlane/contract/stock';
import type {Database} from '../platform/database/database';
import {AGREED_PRICE} from '../quotes/queries';

// Each fragment is about the current row of `businesses`, and reads the current time from `$1`.

const CURRENT_MONTH = `date_trunc('month', $1::timestamptz AT TIME ZONE businesses.time_zone)`;
const FIRST_MONTH = `(${CURRENT_MONTH} - interval '${SCORECARD_MONTHS - 1} months')`;
const PERIOD_START = `(${FIRST_MONTH} AT TIME ZONE businesses.time_zone)`;

const SELECT_RESPONSE_TIME = `
  SELECT json_build_object(
    'medianSeconds', round(percentile_cont(0.5) WITHIN GROUP (ORDER BY seconds)), 'total', count(*)
  )
  FROM (
    SELECT extract(epoch FROM responded_at - sent_at) AS seconds FROM threads
    WHERE business_id = businesses.id AND sent_at >= ${PERIOD_START} AND responded_at IS NOT NULL
    ORDER BY sent_at DESC LIMIT ${SCORECARD_SAMPLE_SIZE}
  ) responses`;

/** Returns a query for the contract's `Ratio` over `selectOutcomes`, which yields one boolean column. */
function buildRatioQuery(selectOutcomes: string): string {
  return `SELECT json_build_object('count', count(*) FILTER (WHERE is_success), 'total', count(*))
    FROM (${selectOutcomes}) AS outcomes (is_success)`;
}

/** A lost or withdrawn offer ended before the supplier had to decide, so it does not count. */
const SELECT_ACCEPTANCE = buildRatioQuery(`
  SELECT offer_state IN ('accepted', 'released') FROM threads
  WHERE business_id = businesses.id AND sent_at >= ${PERIOD_START}
    AND offer_state IN ('accepted', 'released', 'declined', 'expired')
  ORDER BY sent_at DESC LIMIT ${SCORECARD_SAMPLE_SIZE}`);

export const SELECT_ON_TIME_SHIPPING = buildRatioQuery(`
  SELECT (shipped_at AT TIME ZONE businesses.time_zone)::date <= due_date FROM orders
  WHERE winner_business_id = businesses.id AND status IN ('shipped', 'closed') AND shipped_at >= ${PERIOD_START}
  ORDER BY shipped_at DESC LIMIT ${SCORECARD_SAMPLE_SIZE}`);

/** A supplier can mark Sample approval done itself, so only head office's decisions count. */
const SELECT_FIRST_ROUND_APPROVAL = buildRatioQuery(`
  SELECT rounds.status = 'approved' FROM sample_rounds rounds
  JOIN threads ON threads.id = rounds.thread_id AND rounds.submitted_at >= threads.sent_at
  JOIN users ON users.id = rounds.decided_by AND users.realm = 'staff'
  WHERE rounds.business_id = businesses.id AND rounds.submitted_at >= ${PERIOD_START} AND NOT EXISTS (
    SELECT FROM sample_rounds earlier
    WHERE earlier.thread_id = threads.id AND earlier.number < rounds.number
      AND earlier.submitted_at >= threads.sent_at AND earlier.status <> 'withdrawn'
  )
  ORDER BY rounds.submitted_at DESC LIMIT ${SCORECARD_SAMPLE_SIZE}`);

/** `$3` is the stale cutoff. */
const SELECT_STOCK_FRESHNESS = buildRatioQuery(`
  SELECT last_confirmed_at >= $3 FROM stock_items WHERE business_id = businesses.id AND archived_at IS NULL`);

const SELECT_MONTHLY_VOLUMES = `
  WITH volumes AS (
    SELECT date_trunc('month', accepted_at AT TIME ZONE businesses.time_zone) AS month, price.currency,
      count(*) AS order_count, sum(round(quantity * "unitPrice" / "priceBasis", 2)) AS amount
    FROM threads
    JOIN orders ON orders.id = threads.order_id
    CROSS JOIN json_to_record(${AGREED_PRICE})
      AS price ("unitPrice" numeric, currency text, "priceBasis" integer)
    WHERE business_id = businesses.id AND accepted_at >= ${PERIOD_START}
      AND offer_state = 'accepted' AND orders.status <> 'cancelled'
    GROUP BY month, price.currency
  )
  SELECT json_build_object(
    'month', to_char(month, 'YYYY-MM'),
    'orderCount', coalesce(sum(order_count), 0),
    'unpricedCount', coalesce(sum(order_count) FILTER (WHERE currency IS NULL), 0),
    'amounts', coalesce(json_object_agg(currency, amount::text) FILTER (WHERE currency IS NOT NULL), '{}')
  )
  FROM generate_series(${FIRST_MONTH}, ${CURRENT_MONTH}, interval '1 month') AS month
  LEFT JOIN volumes USING (month)
  GROUP BY month ORDER BY month`;

export function selectScorecard(database: Database, businessId: string, now: Date) {
  return database.queryOptionalRow<Scorecard>(
    `SELECT (${SELECT_RESPONSE_TIME}) AS response_time,
       (${SELECT_ACCEPTANCE}) AS acceptance,
       (${SELECT_ON_TIME_SHIPPING}) AS on_time_shipping,
       (${SELECT_FIRST_ROUND_APPROVAL}) AS first_round_approval,
       (${SELECT_STOCK_FRESHNESS}) AS stock_freshness,
       array_to_json(ARRAY(${SELECT_MONTHLY_VOLUMES})) AS months
     FROM businesses WHERE id = $2`,
    [now, businessId, getStaleCutoff(now)],
  );
}
