import {scrubCrashEvent} from '@seamlane/contract/crash-reports';
import * as Sentry from '@sentry/node';
import type {ErrorEntry} from './logger';

/** Sends uncaught errors to Sentry, and returns a function that sends a logged error. */
export function startCrashReports(dsn: string): (entry: ErrorEntry) => void {
  Sentry.init({
    dsn,
    // The default integrations instrument HTTP and SQL, which would collect URLs and bodies.
    defaultIntegrations: [
      Sentry.onUncaughtExceptionIntegration(),
      Sentry.onUnhandledRejectionIntegration({mode: 'strict'}),
    ],
    beforeSend: scrubCrashEvent,
  });
  return ({err, operation, userId}) =>
    Sentry.captureException(err, {user: {id: userId}, tags: {operation}});
}
