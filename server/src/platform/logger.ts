import {pino, type DestinationStream, type Logger} from 'pino';
import type {Settings} from './settings';

/** pg and nodemailer attach row values and addresses to other properties of their errors. */
function serializeError({name, message, stack, code}: NodeJS.ErrnoException) {
  return {type: name, message, stack, code};
}

export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
