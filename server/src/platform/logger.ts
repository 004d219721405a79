import {redactErrorText} from '@seamlane/contract/crash-reports';
import {pino, type DestinationStream, type Logger} from 'pino';
import type {Settings} from './settings';

/** The fields of a log entry at the `error` level. */
export interface ErrorEntry {
  err: unknown;
  operation: string;
  userId?: string;
}

/** pg and nodemailer put row values and addresses in the message and other properties of their errors. */
function serializeError({
  name,
  message = '',
  stack = '',
  code,
  constraint,
}: Partial<Error> & {code?: string; constraint?: string}) {
  const frames = stack.replace(message, '').split('\n').slice(1).join('\n');
  return {type: name, message: redactErrorText(message), code, constraint, stack: frames};
}

export function createLogger(
  level: Settings['LOG_LEVEL'],
  {
    destination,
    onError,
  }: {destination?: DestinationStream; onError?: (entry: ErrorEntry) => void} = {},
): Logger {
  return pino(
    {
      level,
      serializers: {err: serializeError},
      hooks: {
        logMethod(logArguments, writeEntry, entryLevel) {
          if (entryLevel === this.levels.values.error) {
            onError?.(logArguments[0] as ErrorEntry);
          }
          writeEntry.apply(this, logArguments);
        },
      },
    },
    destination,
  );
}
