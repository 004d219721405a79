import type {Database} from '../database/database';

export interface JobOptions {
  delayMs?: number;
  /** A job replaces the waiting job that has the same key. */
  key?: string;
  /** Jobs of the same queue run one at a time. */
  queueName?: string;
  /** Among the jobs that are due, a lower number runs first. The default is 0. */
  priority?: number;
}

export function insertJob(
  database: Database,
  job: JobOptions & {name: string; payload: unknown; maxAttempts: number},
) {
  return database.execute(
    `SELECT FROM graphile_worker.add_job(
       $1, $2, max_attempts => $3, job_key => $4, queue_name => $5,
       run_at => now() + $6 * interval '1 millisecond', priority => $7
     )`,
    [
      job.name,
      JSON.stringify(job.payload),
      job.maxAttempts,
      job.key,
      job.queueName,
      job.delayMs ?? 0,
      job.priority ?? 0,
    ],
  );
}

export function unlockJobs(database: Database, workerPoolId: string | undefined) {
  return database.execute('SELECT graphile_worker.force_unlock_workers(ARRAY[$1])', [workerPoolId]);
}

export function deleteFailedJobsBefore(database: Database, cutoff: Date) {
  return database.execute(
    `SELECT FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND run_at < $1
     ))`,
    [cutoff],
  );
}
