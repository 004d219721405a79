import type {Database} from '../database/database';

export interface JobOptions {
  delayMs?: number;
  /** A job replaces the waiting job that has the same key. */
  key?: string;
  /** Jobs of the same queue run one at a time. */
  queueName?: string;
}

export function insertJob(
  database: Database,
  job: JobOptions & {name: string; payload: unknown; maxAttempts: number},
) {
  return database.execute(
    `SELECT FROM graphile_worker.add_job(
       $1, $2, max_attempts => $3, job_key => $4, queue_name => $5,
       run_at => now() + $6 * interval '1 millisecond'
     )`,
    [
      job.name,
      JSON.stringify(job.payload),
      job.maxAttempts,
      job.key,
      job.queueName,
      job.delayMs ?? 0,
    ],
  );
}

export function unlockJobs(database: Database, workerPoolId: string | undefined) {
  return database.execute('SELECT graphile_worker.force_unlock_workers(ARRAY[$1])', [workerPoolId]);
}
