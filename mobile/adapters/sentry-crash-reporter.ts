import { captureException, getClient, init } from '@sentry/react-native';

import type { CrashReporter } from './crash-reporter';
import { sanitizeCrashEvent } from './sanitize-crash-event';

/** With a null `dsn` the SDK is never initialized, and nothing is sent. */
export function createSentryCrashReporter(dsn: string | null): CrashReporter {
  return {
    start() {
      if (dsn === null || getClient()) return;
      // The replay and tracing rates are omitted, because even 0 turns those integrations on.
      init({
        dsn,
        // Native crashes bypass `beforeSend`, so nothing may accumulate in the scope.
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        sendClientReports: false,
        beforeSend: sanitizeCrashEvent,
      });
    },
    reportError: (error) => void captureException(error),
  };
}
