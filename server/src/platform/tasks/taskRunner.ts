import {join} from 'node:path';
import workerpool, {type Pool} from 'workerpool';
import {ApiError} from '../errors';
import type {TaskOutcome} from './serveTask';

/** CPU-heavy work that runs in child processes, so that it cannot stall or crash the server. */
export interface Task<Input, Output> {
  /** The script's path below `server/src`, without `.task.ts`. */
  script: string;
  timeoutMs: number;
  maxProcesses: number;
  /** Node options for the child processes, such as heap limits. */
  execArgv?: string[];
  /** Never set: it carries the script's input and output types. */
  signature?: (input: Input) => Output;
}

export interface TaskRunner {
  /** Rejects with the script's `ApiError`, or with another error on a timeout or crash. */
  run<Input, Output>(task: Task<Input, Output>, input: Input): Promise<Output>;
  /** Runs `input` only when the task has no process, so that the next `run` finds one ready. */
  warmUp<Input>(task: Task<Input, unknown>, input: Input): Promise<void>;
  stop(): Promise<void>;
}

const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Runs each task's script from `<directory>/<script>.task<extension>`. */
export function createTaskRunner(scripts: {
  directory: string;
  extension: string;
  execArgv: string[];
}): TaskRunner {
  const pools = new Map<string, {pool: Pool; idleTimer: NodeJS.Timeout}>();

  function startPool({script, maxProcesses, execArgv = []}: Task<never, unknown>) {
    const pool = workerpool.pool(join(scripts.directory, `${script}.task${scripts.extension}`), {
      workerType: 'process',
      maxWorkers: maxProcesses,
      forkOpts: {execArgv: [...scripts.execArgv, ...execArgv], serialization: 'advanced'},
    });
    const idleTimer = setTimeout(() => {
      if (pool.stats().busyWorkers > 0) {
        idleTimer.refresh();
        return;
      }
      pools.delete(script);
      void pool.terminate();
    }, IDLE_TIMEOUT_MS).unref();
    pools.set(script, {pool, idleTimer});
    return {pool, idleTimer};
  }

  async function run<Input, Output>(task: Task<Input, Output>, input: Input) {
    const {pool, idleTimer} = pools.get(task.script) ?? startPool(task);
    idleTimer.refresh();
    const outcome = (await pool
      .exec('run', [input])
      .timeout(task.timeoutMs)) as TaskOutcome<Output>;
    if (!outcome.ok) {
      throw new ApiError(outcome.code, outcome.values, outcome.fields);
    }
    return outcome.output;
  }

  return {
    run,
    async warmUp(task, input) {
      const idleTimer = pools.get(task.script)?.idleTimer;
      if (idleTimer) {
        idleTimer.refresh();
      } else {
        await run(task, input);
      }
    },
    async stop() {
      for (const {pool, idleTimer} of pools.values()) {
        clearTimeout(idleTimer);
        await pool.terminate(true);
      }
      pools.clear();
    },
  };
}
