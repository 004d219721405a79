import {EventEmitter} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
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
const RESULT_FLUSH_TIMEOUT_MS = 2_000;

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

/**
 * Resolves `RESULT_FLUSH_TIMEOUT_MS` after the last job of a stopping runner has ended. After failing
 * to store a result, Graphile Worker 0.17 miscounts its pending batches and can wait for them forever.
 */
async function waitForFlushTimeout(events: WorkerEvents) {
  await new Promise(resolve => {
    events.once('pool:gracefulShutdown:complete', resolve);
    events.once('pool:gracefulShutdown:error', resolve);
  });
  await delay(RESULT_FLUSH_TIMEOUT_MS, undefined, {ref: false});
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
  const completion = Promise.race([runner.promise, waitForFlushTimeout(events)]);
  function stopRunner() {
    // The library rejects only when the runner is already stopping.
    runner.stop().catch(noop);
    return completion;
  }
  // A runner caches the failure of its first fetch, and would never fetch a job again.
  events.once('worker:getJob:error', () => void stopRunner());

  return {
    poolId,
    /** Resolves when the runner has stopped and its jobs have ended. */
    completion,
    stop: stopRunner,
  };
}
