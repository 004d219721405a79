import type {Timeline} from '@seamlane/contract/steps';
import type {Database} from '../platform/database/database';
import {VISIBLE_ORDER_JOIN, VISIBLE_ORDER_STATUS} from '../threads/queries';

const ENTRIES_JSON = `
  SELECT coalesce(json_agg(json_build_object(
    'id', entry.id, 'type', entry.type, 'note', entry.note,
    'dateChange', CASE WHEN entry.new_date IS NOT NULL
      THEN json_build_object('previousDate', entry.previous_date, 'newDate', entry.new_date) END,
    'photos', get_files_json(entry.photo_file_ids),
    'attribution', get_attribution_json(entry.actor_id, entry.created_at)
  ) ORDER BY entry.seq), '[]')
  FROM step_entries AS entry WHERE entry.thread_id = steps.thread_id AND entry.step_kind = steps.kind`;

const STEPS_JSON = `
  SELECT json_agg(json_build_object(
    'kind', steps.kind,
    'status', CASE
      WHEN steps.done_at IS NOT NULL THEN 'done'
      WHEN steps.new_date IS NOT NULL THEN 'delayed'
      WHEN steps.kind = progress.current_step AND threads.offer_state = 'accepted'
        AND orders.status = 'in_progress' THEN 'in_progress'
      ELSE 'pending'
    END,
    'firstPlannedDate', steps.first_planned_date,
    'expectedDate', coalesce(steps.new_date, steps.planned_date),
    'doneDate', steps.done_date,
    'entries', (${ENTRIES_JSON})
  ) ORDER BY steps.kind)
  FROM steps WHERE steps.thread_id = threads.id`;

const SAMPLE_ROUNDS_JSON = `
  SELECT coalesce(json_agg(json_build_object(
    'id', round.id, 'number', round.number, 'status', round.status,
    'courierNumber', round.courier_number, 'measurements', round.measurements,
    'techPackVersion', round.tech_pack_version,
    'decision', CASE WHEN round.decided_at IS NOT NULL THEN json_build_object(
      'comment', round.comment, 'attribution', get_attribution_json(round.decided_by, round.decided_at)
    ) END
  ) ORDER BY entry.seq), '[]')
  FROM sample_rounds AS round JOIN step_entries AS entry USING (id) WHERE round.thread_id = threads.id`;

const SHIPMENT_JSON = `
  SELECT json_build_object('carrier', carrier, 'trackingNumber', tracking_number, 'quantity', quantity)
  FROM shipments WHERE shipments.thread_id = threads.id`;

/** One statement, so that the steps, the rounds and the projection come from the same snapshot. */
export function selectTimeline(database: Database, threadId: string, now: Date) {
  return database.queryRow<Timeline>(
    `SELECT threads.offer_state, ${VISIBLE_ORDER_STATUS} AS order_status, orders.quantity, orders.unit,
       orders.due_date, ($2::timestamptz AT TIME ZONE businesses.time_zone)::date AS today,
       projected_ship_date, greatest(0, projected_ship_date - orders.due_date) AS late_days,
       (${STEPS_JSON}) AS steps, (${SAMPLE_ROUNDS_JSON}) AS sample_rounds, (${SHIPMENT_JSON}) AS shipment
     FROM threads
     ${VISIBLE_ORDER_JOIN}
     JOIN businesses ON businesses.id = threads.business_id
     JOIN step_progress AS progress ON progress.thread_id = threads.id
     -- The projection stops on the day that the thread ends.
     CROSS JOIN project_ship_date(progress, (least($2, threads.ended_at) AT TIME ZONE businesses.time_zone)::date)
       AS projected_ship_date
     WHERE threads.id = $1`,
    [threadId, now],
  );
}
