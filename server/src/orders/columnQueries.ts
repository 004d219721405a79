import {AGREED_PRICE} from '../quotes/queries';

/** The columns of the contract's `orderTermsSchema`. */
export const ORDER_TERMS_COLUMNS = `
  orders.id AS "orderId", orders.reference, orders.title, orders.kind, orders.quantity, orders.unit,
  orders.due_date AS "dueDate", orders.target_price::text AS "targetPrice", orders.currency,
  orders.price_basis AS "priceBasis", orders.picture_file_id AS "pictureFileId"`;

/** The columns of `orderBriefSchema`, except `cancelReason`, which depends on the reader. */
export const ORDER_BRIEF_COLUMNS = `
  orders.category, orders.work_mode AS "workMode", orders.brief, orders.breakdown,
  get_file_json(orders.picture_file_id) AS picture`;

/** The columns of `offerSummarySchema`, except `unreadCount`, which depends on the reader. */
export const OFFER_SUMMARY_COLUMNS = `
  threads.id AS "threadId", threads.offer_state AS "offerState", threads.deadline,
  threads.paused_at AS "pausedAt", threads.paused_total_s AS "pausedTotalSeconds"`;

const MAX_EXCHANGE_ENTRIES = 10;

/** The columns that `offerDetailSchema` adds. */
export const OFFER_DETAIL_COLUMNS = `
  threads.sent_at AS "sentAt", threads.decline_reason AS "declineReason",
  threads.release_reason AS "releaseReason",
  array_to_json(ARRAY(
    SELECT row_to_json(entry) FROM (
      SELECT seq, kind, body AS text, created_at AS "createdAt" FROM messages
      WHERE threads.section = 'offered' AND messages.thread_id = threads.id
        AND kind IN ('question', 'answer', 'clarification')
      ORDER BY seq DESC LIMIT ${MAX_EXCHANGE_ENTRIES}
    ) entry ORDER BY seq
  )) AS exchange`;

/**
 * Returns the columns of `fulfilmentSchema`. `nowParameter` is the placeholder of the current time.
 * With a `businessIdColumn` that is the same for every row, the business's date is looked up once.
 */
export function buildFulfilmentColumns(
  nowParameter: `$${number}`,
  businessIdColumn = 'threads.business_id',
): string {
  return `
    ${AGREED_PRICE} AS "agreedPrice",
    (
      SELECT json_build_object(
        'doneStepCount', done_count, 'currentStep', current_step, 'currentStepDate', current_step_date,
        'shipDate', project_ship_date(step_progress, (
          SELECT (${nowParameter}::timestamptz AT TIME ZONE time_zone)::date
          FROM businesses WHERE id = ${businessIdColumn}
        ))
      )
      FROM step_progress
      WHERE threads.offer_state = 'accepted' AND orders.status <> 'cancelled'
        AND step_progress.thread_id = threads.id
    ) AS progress`;
}
