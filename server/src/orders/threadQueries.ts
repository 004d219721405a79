import {
  MAX_THREAD_COUNT,
  THREAD_SECTIONS,
  type ThreadDetail,
  type ThreadSection,
} from '@seamlane/contract/orders';
import type {JsonStatement} from '../platform/auth/queries';
import {buildContainsPattern, type Database} from '../platform/database/database';
import {
  buildFulfilmentColumns,
  OFFER_DETAIL_COLUMNS,
  OFFER_SUMMARY_COLUMNS,
  ORDER_BRIEF_COLUMNS,
  ORDER_TERMS_COLUMNS,
  VISIBLE_ORDER_STATUS,
} from './columnQueries';

/** `threads` is a row of `thread_viewers`. */
const SUMMARY_COLUMNS = `${ORDER_TERMS_COLUMNS}, ${OFFER_SUMMARY_COLUMNS},
  ${VISIBLE_ORDER_STATUS} AS "orderStatus",
  coalesce((
    SELECT hq_message_count - coalesce(hq_read_count, 0) FROM thread_chats
    LEFT JOIN thread_reads ON thread_reads.user_id = threads.user_id AND thread_reads.thread_id = threads.id
    WHERE thread_chats.thread_id = threads.id
  ), 0) AS "unreadCount"`;

/**
 * The actor's threads whose order matches the pattern $1, or all of them when $1 is NULL.
 * The correlated subquery keeps a search from reading other businesses' orders.
 */
const MATCHING_THREADS = `
  thread_viewers WHERE user_id = actor.user_id AND business_id = actor.business_id
  AND ($1::text IS NULL OR (SELECT search_text FROM orders WHERE orders.id = order_id) ILIKE $1)`;

const buildSearchPattern = (search: string) => (search ? buildContainsPattern(search) : null);

type ThreadSortKey = [listedAt: string, threadId: string];
const FIRST_SORT_KEY: ThreadSortKey = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** The cursor is base64url JSON, as `buildPage` writes it. */
const THREAD_PAGE_SQL = `
  WITH page AS (
    SELECT *, row_number() OVER (ORDER BY listed_at DESC, id DESC) AS position FROM (
      SELECT * FROM ${MATCHING_THREADS} AND section = $2 AND (listed_at, id) < ($3, $4)
      ORDER BY listed_at DESC, id DESC LIMIT $5 + 1
    ) matches
  )
  SELECT json_build_object(
    'items', array_to_json(ARRAY(
      SELECT row_to_json(item) FROM page threads
      JOIN orders ON orders.id = threads.order_id,
      LATERAL (SELECT ${SUMMARY_COLUMNS}, ${buildFulfilmentColumns('$6')}) item
      WHERE position <= $5 ORDER BY position
    )),
    'nextCursor', (
      SELECT translate(encode(json_build_array(listed_at, id)::text::bytea, 'base64'), E'+/=\\n', '-_')
      FROM page WHERE position = $5 AND EXISTS (SELECT FROM page WHERE position > $5)
    )
  )`;

export function buildThreadPageStatement(
  {section, search, limit}: {section: ThreadSection; search: string; limit: number},
  now: Date,
  after = FIRST_SORT_KEY,
): JsonStatement {
  return {
    sql: THREAD_PAGE_SQL,
    values: [buildSearchPattern(search), section, ...after, limit, now],
  };
}

export function buildThreadCountsStatement(search: string): JsonStatement {
  return {
    sql: `SELECT json_object_agg(sections.name, (
        SELECT count(*) FROM (SELECT FROM ${MATCHING_THREADS} AND section = sections.name LIMIT $3) matches
      )) FROM unnest($2::text[]) AS sections (name)`,
    values: [buildSearchPattern(search), THREAD_SECTIONS, MAX_THREAD_COUNT],
  };
}

export function selectThreadDetail(
  database: Database,
  threadId: string,
  userId: string,
  now: Date,
) {
  return database.queryOptionalRow<ThreadDetail>(
    `SELECT ${SUMMARY_COLUMNS}, ${ORDER_BRIEF_COLUMNS}, ${OFFER_DETAIL_COLUMNS},
       ${buildFulfilmentColumns('$3')},
       CASE WHEN ${VISIBLE_ORDER_STATUS} = 'cancelled' THEN orders.cancel_reason END AS cancel_reason
     FROM thread_viewers threads JOIN orders ON orders.id = threads.order_id
     WHERE threads.id = $1 AND threads.user_id = $2`,
    [threadId, userId, now],
  );
}
