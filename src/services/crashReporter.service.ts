import type * as Sentry from '@sentry/browser';
import type {CrashReporter} from '../../models/services';

type SentryClient = Pick<typeof Sentry, 'captureException' | 'setUser'>;

/** `client` resolves to an initialized Sentry SDK, or to null when no DSN is set. */
export function createCrashReporter(client: Promise<SentryClient | null>): CrashReporter {
  return {
    setUserId(userId) {
      void client.then(sentry => sentry?.setUser(userId === null ? null : {id: userId}));
    },
    reportError(error) {
      void client.then(sentry => sentry?.captureException(error));
    },
  };
}
