import type {StepKind} from '@seamlane/contract';
import type {PlannedStep} from '@seamlane/contract/steps';
import type {Database} from '../platform/database/database';

/** Reopens the threads' done and delayed steps, and appends that to each step's history. */
export function resetSteps(database: Database, threadIds: string[], actorId: string, now: Date) {
  return database.execute(
    `WITH reopened AS (
       UPDATE steps SET done_at = NULL, done_date = NULL, done_by = NULL, new_date = NULL, delay_reason = NULL
       WHERE thread_id = ANY ($1) AND (done_at IS NOT NULL OR new_date IS NOT NULL)
       RETURNING thread_id, kind
     )
     INSERT INTO step_entries (thread_id, step_kind, type, actor_id, created_at)
     SELECT thread_id, kind, 'restarted', $2, $3 FROM reopened`,
    [threadIds, actorId, now],
  );
}

/** Selects the order's live and accepted threads with no step done, delayed or replanned since the offer. */
export function selectUnstartedThreadIds(database: Database, orderId: string) {
  return database.queryColumn<string>(
    `SELECT id FROM threads
     WHERE order_id = $1 AND section <> 'closed' AND NOT EXISTS (
       SELECT FROM step_entries
       WHERE thread_id = threads.id AND type IN ('done', 'delayed', 'replanned') AND created_at >= threads.sent_at
     )`,
    [orderId],
  );
}

/** Plans each step at its percentage of the days from the business's today to the order's due date. */
export function upsertSteps(
  database: Database,
  threadIds: string[],
  percentages: Record<StepKind, number>,
  now: Date,
) {
  return database.execute(
    `INSERT INTO steps (thread_id, kind, first_planned_date, planned_date)
     SELECT threads.id, share.key::step_kind, plan.date, plan.date
     FROM threads
     JOIN orders ON orders.id = threads.order_id
     JOIN businesses ON businesses.id = threads.business_id
     CROSS JOIN json_each_text($2) AS share
     CROSS JOIN LATERAL (
       SELECT least(($3::timestamptz AT TIME ZONE businesses.time_zone)::date, orders.due_date) AS date
     ) AS start
     CROSS JOIN LATERAL (
       SELECT start.date + ceil((orders.due_date - start.date) * share.value::numeric / 100)::integer AS date
     ) AS plan
     WHERE threads.id = ANY ($1)
     ON CONFLICT (thread_id, kind) DO UPDATE SET planned_date = excluded.planned_date`,
    [threadIds, JSON.stringify(percentages), now],
  );
}

/**
 * Makes `plan` the baseline for slips. It absorbs earlier delays, and the planned dates of done steps
 * move so that their lateness is not counted again.
 */
export function updatePlannedDates(database: Database, threadId: string, plan: PlannedStep[]) {
  return database.execute(
    `WITH plan AS (SELECT * FROM json_to_recordset($2) AS step (kind step_kind, "newDate" date))
     UPDATE steps SET new_date = NULL, delay_reason = NULL,
       planned_date = coalesce(
         (SELECT "newDate" FROM plan WHERE plan.kind = steps.kind),
         least(greatest(planned_date, done_date), (SELECT min("newDate") FROM plan))
       )
     WHERE thread_id = $1`,
    [threadId, JSON.stringify(plan)],
  );
}

/**
 * Rewrites the threads' `step_progress` rows. Steps keep their planned durations, so Shipping moves
 * by the largest slip among the last done step and the steps that are not done.
 */
export function upsertProgress(database: Database, threadIds: string[]) {
  return database.execute(
    `INSERT INTO step_progress
       (thread_id, done_count, current_step, current_step_date, remaining_days, earliest_ship_date)
     SELECT shipping.thread_id, totals.done_count, current_step.kind,
       coalesce(current_step.new_date, current_step.planned_date),
       shipping.planned_date - current_step.planned_date,
       coalesce(
         shipping.done_date,
         shipping.planned_date + greatest(0, totals.delay_days, last_done.done_date - last_done.planned_date)
       )
     FROM steps AS shipping
     CROSS JOIN LATERAL (
       SELECT count(done_at) AS done_count,
         max(new_date - planned_date) FILTER (WHERE done_at IS NULL) AS delay_days
       FROM steps WHERE thread_id = shipping.thread_id
     ) AS totals
     LEFT JOIN LATERAL (
       SELECT * FROM steps WHERE thread_id = shipping.thread_id AND done_at IS NULL ORDER BY kind LIMIT 1
     ) AS current_step ON true
     LEFT JOIN LATERAL (
       SELECT * FROM steps WHERE thread_id = shipping.thread_id AND done_at IS NOT NULL
       ORDER BY kind DESC LIMIT 1
     ) AS last_done ON true
     WHERE shipping.thread_id = ANY ($1) AND shipping.kind = 'shipping'
     ON CONFLICT (thread_id) DO UPDATE SET
       done_count = excluded.done_count, current_step = excluded.current_step,
       current_step_date = excluded.current_step_date, remaining_days = excluded.remaining_days,
       earliest_ship_date = excluded.earliest_ship_date`,
    [threadIds],
  );
}
