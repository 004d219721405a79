import type {Context} from '../context';
import {insertJob, type JobOptions} from './queries';

export interface JobHandler {
  name: string;
  /** A five-field cron pattern in UTC. */
  schedule?: string;
  run(context: Context, payload: unknown): Promise<unknown>;
}

const DEFAULT_MAX_ATTEMPTS = 15;

/** The `priority` of a job that must not wait behind a backlog of mail. */
export const HIGH_PRIORITY = -1;

/** Declares a job that is retried with exponential backoff. It can run twice, so its handler must be idempotent. */
export function defineJob<Payload>(name: string, maxAttempts = DEFAULT_MAX_ATTEMPTS) {
  return {
    /** Adds a job as part of `context`'s transaction, when it has one. */
    async enqueue(context: Context, payload: Payload, options: JobOptions = {}): Promise<void> {
      await insertJob(context.database, {name, payload, maxAttempts, ...options});
    },
    createHandler(run: (context: Context, payload: Payload) => Promise<unknown>): JobHandler {
      return {name, run};
    },
  };
}

/** Declares a job that one of the worker processes runs at each tick of `schedule`. */
export function defineScheduledJob(
  name: string,
  schedule: string,
  run: (context: Context) => Promise<unknown>,
): JobHandler {
  return {name, schedule, run: context => run(context)};
}
