import {EventEmitter} from 'node:events';
import {redactErrorText} from '@seamlane/contract/crash-reports';
import {noop} from 'es-toolkit';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Context} from '../context';
import {HIGH_PRIORITY, type JobHandler} from './jobs';

export const JOB_CONCURRENCY = 4;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    logger[level === 'error' ? 'warn' : 'debug'](redactErrorText(message));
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

/** Starts one Graphile Worker runner, which locks its jobs under `poolId`. */
export async function startRunner(context: Context, handlers: JobHandler[], pool: Pool) {
  const events: WorkerEvents = new EventEmitter();
  let poolId = '';
  events.once('pool:create', ({workerPool}) => {
    poolId = workerPool.id;
  });
  const runner = await run({
    events,
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to store a job's result is an unhandled rejection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(
      handlers.map(handler => [handler.name, createTask(context, handler)]),
    ),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({name, schedule}) =>
        schedule
          ? {
              task: name,
              match: schedule,
              options: {jobKey: name, maxAttempts: 1, priority: HIGH_PRIORITY},
            }
          : [],
      ),
    ),
  });
  return {
    poolId,
    /** Resolves when the runner has stopped and its jobs have ended. */
    completion: runner.promise,
    // The library rejects only when the runner is already stopping.
    stop: () => runner.stop().catch(noop),
  };
}
