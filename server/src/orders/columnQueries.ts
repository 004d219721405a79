/** The columns of the contract's `orderTermsSchema`. */
export const ORDER_TERMS_COLUMNS = `
  orders.id AS "orderId", orders.reference, orders.title, orders.kind, orders.quantity, orders.unit,
  orders.due_date AS "dueDate", orders.target_price::text AS "targetPrice", orders.currency,
  orders.price_basis AS "priceBasis", orders.picture_file_id AS "pictureFileId"`;

/** The columns of `orderBriefSchema`, except `cancelReason`, which depends on the reader. */
export const ORDER_BRIEF_COLUMNS = `
  orders.category, orders.work_mode AS "workMode", orders.brief, orders.breakdown,
  get_file_json(orders.picture_file_id) AS picture`;

/** The columns of `offerSummarySchema`. */
export const OFFER_SUMMARY_COLUMNS = `
  threads.id AS "threadId", threads.offer_state AS "offerState", threads.deadline,
  threads.paused_at AS "pausedAt", threads.paused_total_s AS "pausedTotalSeconds"`;

/** The columns that `offerDetailSchema` adds. */
export const OFFER_DETAIL_COLUMNS = `
  threads.sent_at AS "sentAt", threads.decline_reason AS "declineReason",
  threads.release_reason AS "releaseReason"`;
