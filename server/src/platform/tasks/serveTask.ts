import {readdirSync} from 'node:fs';
import {constants, setPriority} from 'node:os';
import workerpool from 'workerpool';
import {ApiError} from '../errors';

export type TaskOutcome<Output> =
  {ok: true; output: Output} | ({ok: false} & Pick<ApiError, 'code' | 'values' | 'fields'>);

/** Linux keeps a priority for each thread, and Node has already started its V8 and libuv threads. */
function lowerPriority() {
  const threadIds =
    process.platform === 'linux' ? readdirSync('/proc/self/task').map(Number) : [process.pid];
  for (const threadId of threadIds) {
    setPriority(threadId, constants.priority.PRIORITY_LOW);
  }
}

/** Serves `operation` to the parent process. It is the only statement of a `*.task.ts` script. */
export function serveTask<Input, Output>(operation: (input: Input) => Promise<Output>): void {
  lowerPriority();
  workerpool.worker({
    async run(input: Input): Promise<TaskOutcome<Output>> {
      try {
        return {ok: true, output: await operation(input)};
      } catch (error) {
        if (error instanceof ApiError) {
          return {ok: false, code: error.code, values: error.values, fields: error.fields};
        }
        throw error;
      }
    },
  });
}
