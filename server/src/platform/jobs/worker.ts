import {delay} from 'es-toolkit';
import type {Context} from '../context';
import {createPool} from '../database/pool';
import type {JobHandler} from './jobs';
import {unlockJobs} from './queries';
import {JOB_CONCURRENCY, startRunner} from './runner';

const RESTART_INTERVAL_MS = 1_000;

/**
 * Runs queued and scheduled jobs until the returned worker is stopped.
 *
 * A lost connection can leave a job locked that no handler runs, and a runner stops itself when it
 * cannot fetch a job or store a result. Its jobs are then unlocked and a new runner takes over.
 */
export async function startWorker(context: Context, handlers: JobHandler[]) {
  const {settings, database, logger} = context;
  let runner: Awaited<ReturnType<typeof startRunner>> | undefined;
  let isStopping = false;

  async function restartRunner() {
    try {
      await unlockJobs(database, runner?.poolId);
      runner = await startRunner(context, handlers, pool);
    } catch (error) {
      logger.warn({err: error}, 'Job runner restart failed');
    }
  }

  async function superviseRunner() {
    while (!isStopping) {
      await runner?.completion;
      if (!isStopping) {
        await restartRunner();
        await delay(RESTART_INTERVAL_MS);
      }
    }
    await runner?.stop();
  }

  const pool = createPool(settings.DATABASE_URL, JOB_CONCURRENCY, logger);
  pool.on('connect', client => client.on('error', () => void runner?.stop()));
  runner = await startRunner(context, handlers, pool);
  const supervision = superviseRunner();

  return {
    getPoolId: () => runner?.poolId,
    async stop() {
      isStopping = true;
      await runner?.stop();
      await supervision;
      await pool.end();
    },
  };
}
