import {
  MAX_THREAD_COUNT,
  THREAD_SECTIONS,
  type ThreadDetail,
  type ThreadSection,
} from '@seamlane/contract/orders';
import type {JsonStatement} from '../platform/auth/queries';
import {buildContainsPattern, type Database} from '../platform/database/database';
import {VISIBLE_ORDER_JOIN, VISIBLE_ORDER_STATUS} from '../threads/queries';
import {
  buildFulfilmentColumns,
  OFFER_DETAIL_COLUMNS,
  OFFER_SUMMARY_COLUMNS,
  ORDER_BRIEF_COLUMNS,
  ORDER_TERMS_COLUMNS,
} from './columnQueries';

/** `threads` is a row of `thread_viewers`. */
const SUMMARY_COLUMNS = `${ORDER_TERMS_COLUMNS}, ${OFFER_SUMMARY_COLUMNS},
  ${VISIBLE_ORDER_STATUS} AS "orderStatus",
  coalesce((
    SELECT hq_message_count - coalesce(hq_read_count, 0) FROM thread_chats
    LEFT JOIN thread_reads ON thread_reads.user_id = threads.user_id AND thread_reads.thread_id = threads.id
    WHERE thread_chats.thread_id = threads.id
  ), 0) AS "unreadCount"`;

const ACTOR_THREADS =
  'thread_viewers WHERE user_id = actor.user_id AND business_id = actor.business_id';

/**
 * Returns a function that builds a statement over the actor's threads, or over those that match `search`.
 * A search has its own SQL and a custom plan: a rare term starts from the orders' text index, and a common
 * one from the actor's threads. `patternParameter` is the placeholder that follows those of `values`.
 */
function createStatementBuilder(
  buildSql: (threads: string) => string,
  patternParameter: `$${number}`,
) {
  const listSql = buildSql(ACTOR_THREADS);
  const searchSql = buildSql(
    `${ACTOR_THREADS} AND order_version_id IN (
      SELECT version_id FROM order_versions WHERE matches_pattern(search_text, ${patternParameter})
    )`,
  );
  return (values: unknown[], search: string): JsonStatement =>
    search === ''
      ? {sql: listSql, values}
      : {sql: searchSql, values: [...values, buildContainsPattern(search)], customPlan: true};
}

type ThreadSortKey = [listedAt: string, threadId: string];
const FIRST_SORT_KEY: ThreadSortKey = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** Base64url JSON, as `buildPage` writes it. */
const THREAD_CURSOR = `translate(encode(json_build_array(listed_at, threads.id)::text::bytea, 'base64'), E'+/=\\n', '-_')`;

/**
 * The subqueries around $1 and $4 hide their values from the planner, so that it keeps one generic plan:
 * planning takes as long as running the statement.
 */
const buildPageStatement = createStatementBuilder(
  threads => `
    SELECT json_build_object(
      'items', coalesce(array_to_json(array_agg(item ORDER BY position) FILTER (WHERE position <= $4)), '[]'),
      'nextCursor', CASE WHEN count(*) > $4 THEN min(${THREAD_CURSOR}) FILTER (WHERE position = $4) END
    )
    FROM (
      SELECT *, row_number() OVER (ORDER BY listed_at DESC, id DESC) AS position FROM (
        SELECT * FROM ${threads} AND section = (SELECT $1::text) AND (listed_at, id) < ($2, $3)
        ORDER BY listed_at DESC, id DESC LIMIT (SELECT $4::integer + 1)
      ) matches
    ) threads ${VISIBLE_ORDER_JOIN},
    LATERAL (SELECT ${SUMMARY_COLUMNS}, ${buildFulfilmentColumns('$5', 'actor.business_id')}) item`,
  '$6',
);

export function buildThreadPageStatement(
  {section, search, limit}: {section: ThreadSection; search: string; limit: number},
  now: Date,
  after = FIRST_SORT_KEY,
): JsonStatement {
  return buildPageStatement([section, ...after, limit, now], search);
}

const buildCountsStatement = createStatementBuilder(
  threads => `
    SELECT json_object_agg(sections.name, (
      SELECT count(*) FROM (SELECT FROM ${threads} AND section = sections.name LIMIT ${MAX_THREAD_COUNT}) matches
    )) FROM unnest((SELECT $1::text[])) AS sections (name)`,
  '$2',
);

export function buildThreadCountsStatement(search: string): JsonStatement {
  return buildCountsStatement([THREAD_SECTIONS], search);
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
     FROM thread_viewers threads ${VISIBLE_ORDER_JOIN}
     WHERE threads.id = $1 AND threads.user_id = $2`,
    [threadId, userId, now],
  );
}
