import type {Database} from '../database/database';

// Processes on different machines compare heartbeats, so these statements use the database's clock.

export function upsertHeartbeat(
  database: Database,
  processId: string,
  workerPoolId: string | undefined,
) {
  return database.execute(
    `INSERT INTO server_processes (id, worker_pool_id, seen_at) VALUES ($1, $2, now())
     ON CONFLICT (id) DO UPDATE SET worker_pool_id = $2, seen_at = now()`,
    [processId, workerPoolId],
  );
}

/** Deletes a process and unlocks the jobs whose results it could not store. */
export function deleteProcess(database: Database, processId: string) {
  return database.execute(
    `DELETE FROM server_processes WHERE id = $1
     RETURNING graphile_worker.force_unlock_workers(ARRAY[worker_pool_id])`,
    [processId],
  );
}

/** Deletes the processes without a recent heartbeat, unlocks their jobs and returns their count. */
export function deleteDeadProcesses(database: Database, timeoutSeconds: number) {
  return database.execute(
    `DELETE FROM server_processes WHERE seen_at < now() - $1 * interval '1 second'
     RETURNING graphile_worker.force_unlock_workers(ARRAY[worker_pool_id])`,
    [timeoutSeconds],
  );
}
