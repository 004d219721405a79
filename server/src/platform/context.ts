import type {Logger} from 'pino';
import type {Database} from './database/database';
import type {Mailer} from './mail/mailer';
import type {PushSender} from './push';
import type {RateLimiter} from './rateLimiter';
import type {Realtime} from './realtime/realtime';
import type {Settings} from './settings';
import type {Storage} from './storage/storage';
import type {TaskRunner} from './tasks/taskRunner';

/** The implementations that an entry point chooses. */
export interface Dependencies {
  settings: Settings;
  clock: {now(): Date};
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  storage: Storage;
  tasks: TaskRunner;
}

/** The first argument of every service function. */
export interface Context extends Dependencies {
  database: Database;
  realtime: Realtime;
  rateLimiter: RateLimiter;
}

/**
 * Runs `operation` in a transaction, or in the one that `context` already has open.
 * Realtime calls on the transaction's context take effect after commit and are dropped on rollback.
 */
export async function runTransaction<Result>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  const deferredCalls: (() => void)[] = [];
  const realtime: Realtime = {
    emit: (recipients, name, payload) => {
      deferredCalls.push(() => context.realtime.emit(recipients, name, payload));
    },
    disconnectSessions: sessionIds => {
      deferredCalls.push(() => context.realtime.disconnectSessions(sessionIds));
    },
  };
  const result = await context.database.runTransaction(database =>
    operation({...context, database, realtime}),
  );
  deferredCalls.forEach(call => call());
  return result;
}
