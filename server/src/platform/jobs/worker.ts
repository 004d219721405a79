import {EventEmitter} from 'node:events';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type {Logger} from 'pino';
import type {Context} from '../context';
import {createPool} from '../database/pool';
import type {JobHandler} from './jobs';

const CONCURRENCY = 4;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    logger[level === 'error' ? 'warn' : 'debug'](message);
  });
}

function createTask(context: Context, handler: JobHandler): Task {
  return async payload => {
    try {
      await handler.run(context, payload);
    } catch (error) {
      context.logger.error({err: error, operation: handler.name}, 'Job failed');
      throw error;
    }
  };
}

/** Runs queued and scheduled jobs until the returned worker is stopped. */
export async function startWorker(context: Context, handlers: JobHandler[]) {
  const pool = createPool(context.settings.DATABASE_URL, CONCURRENCY, context.logger);
  const events: WorkerEvents = new EventEmitter();
  let poolId = '';
  events.once('pool:create', ({workerPool}) => {
    poolId = workerPool.id;
  });
  const runner = await run({
    events,
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Only batched results are retried after a lost connection and awaited by `stop`.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(
      handlers.map(handler => [handler.name, createTask(context, handler)]),
    ),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({name, schedule}) =>
        schedule ? {task: name, match: schedule, options: {jobKey: name, maxAttempts: 1}} : [],
      ),
    ),
  });
  return {
    poolId,
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
