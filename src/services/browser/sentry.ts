import {scrubCrashEvent} from '@seamlane/contract/crash-reports';
import {
  captureException,
  dedupeIntegration,
  globalHandlersIntegration,
  init,
  setUser,
} from '@sentry/browser';

export function startSentry(dsn: string) {
  init({
    dsn,
    defaultIntegrations: [globalHandlersIntegration(), dedupeIntegration()],
    beforeSend: scrubCrashEvent,
  });
  return {captureException, setUser};
}
