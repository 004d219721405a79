import type {StepKind} from '@seamlane/contract';
import type {DelayInput, Shipment, StepEntry} from '@seamlane/contract/steps';
import type {Database} from '../platform/database/database';

export interface StepKey {
  threadId: string;
  stepKind: StepKind;
}

export interface NewStepEntry {
  type: StepEntry['type'];
  note?: string;
  previousDate?: string;
  newDate?: string;
  photoIds?: string[];
}

export function insertStepEntry(
  database: Database,
  entry: StepKey & NewStepEntry & {actorId: string},
  now: Date,
) {
  const {threadId, stepKind, type, actorId, note, previousDate, newDate, photoIds = []} = entry;
  return database.queryRow<{id: string}>(
    `INSERT INTO step_entries
       (thread_id, step_kind, type, actor_id, note, previous_date, new_date, photo_file_ids, created_at)
     VALUES ($1, $2, $3, $4, nullif($5, ''), $6, $7, $8, $9) RETURNING id`,
    [threadId, stepKind, type, actorId, note, previousDate, newDate, photoIds, now],
  );
}

/** A null `completion` reopens the step. */
export function updateStepCompletion(
  database: Database,
  {threadId, stepKind}: StepKey,
  completion: {userId: string; at: Date; date: string} | null,
) {
  return database.execute(
    'UPDATE steps SET done_by = $3, done_at = $4, done_date = $5 WHERE thread_id = $1 AND kind = $2',
    [threadId, stepKind, completion?.userId, completion?.at, completion?.date],
  );
}

export async function hasDoneStep(database: Database, threadId: string) {
  const rowCount = await database.execute(
    'SELECT FROM steps WHERE thread_id = $1 AND done_at IS NOT NULL',
    [threadId],
  );
  return rowCount > 0;
}

export function updateStepDelay(database: Database, key: StepKey, delay: DelayInput) {
  return database.execute(
    'UPDATE steps SET new_date = $3, delay_reason = $4 WHERE thread_id = $1 AND kind = $2',
    [key.threadId, key.stepKind, delay.newDate, delay.reason],
  );
}

export function insertShipment(database: Database, threadId: string, shipment: Shipment) {
  return database.execute(
    'INSERT INTO shipments (thread_id, carrier, tracking_number, quantity) VALUES ($1, $2, $3, $4)',
    [threadId, shipment.carrier, shipment.trackingNumber, shipment.quantity],
  );
}

export async function hasShipment(database: Database, threadId: string) {
  return (await database.execute('SELECT FROM shipments WHERE thread_id = $1', [threadId])) > 0;
}

export function deleteShipment(database: Database, threadId: string) {
  return database.execute('DELETE FROM shipments WHERE thread_id = $1', [threadId]);
}

/**
 * Marks and returns the current steps that are due by tomorrow and have had no reminder for that
 * date, in businesses whose local time is past `earliestHour`. Sample approval waits on head office.
 */
export function claimDueSteps(database: Database, earliestHour: number, now: Date) {
  return database.queryRows<{stepKind: StepKind; date: string; threadIds: string[]}>(
    `WITH due AS (
       SELECT steps.thread_id, steps.kind, progress.current_step_date AS date
       FROM production_orders AS progress
       JOIN steps ON steps.thread_id = progress.thread_id AND steps.kind = progress.current_step
       JOIN businesses ON businesses.id = progress.business_id
       CROSS JOIN LATERAL (SELECT $2::timestamptz AT TIME ZONE businesses.time_zone AS time) AS local
       -- The first condition bounds the index scan for every time zone.
       WHERE progress.current_step_date BETWEEN $2::date - 7 AND $2::date + 3
         AND progress.current_step_date <= local.time::date + 1 AND extract(hour FROM local.time) >= $1
         AND steps.kind <> 'sample_approval' AND steps.reminded_date IS DISTINCT FROM progress.current_step_date
       FOR NO KEY UPDATE OF steps SKIP LOCKED
     ), reminded AS (
       UPDATE steps SET reminded_date = due.date FROM due
       WHERE steps.thread_id = due.thread_id AND steps.kind = due.kind
     )
     SELECT kind AS step_kind, date, array_agg(thread_id) AS thread_ids FROM due GROUP BY kind, date`,
    [earliestHour, now],
  );
}
