import {scrubCrashEvent} from '@seamlane/contract/crash-reports';
import {captureException, init, setUser} from '@sentry/react-native';

export function startSentry(dsn: string) {
  // A native crash does not pass through `beforeSend`, so breadcrumbs are not collected at all.
  init({dsn, maxBreadcrumbs: 0, beforeSend: scrubCrashEvent});
  return {captureException, setUser};
}
