import type { CrashReporter } from './crash-reporter';

/** The portal's reporter. It downloads the SDK on `start` or the first error, and never without `dsn`. */
export function createLazyCrashReporter(dsn: string | null): CrashReporter {
  const earlyListeners = new AbortController();

  async function loadReporter(): Promise<CrashReporter | null> {
    if (dsn === null) return null;
    const sentry = await import('./sentry-crash-reporter').catch(() => null);
    if (!sentry) return null;
    const reporter = sentry.createSentryCrashReporter(dsn);
    reporter.start();
    // From here on the SDK's own listeners report uncaught errors.
    earlyListeners.abort();
    return reporter;
  }

  function reportError(error: unknown): void {
    void loadReporter().then((reporter) => reporter?.reportError(error));
  }

  const { signal } = earlyListeners;
  window.addEventListener('error', ({ error }) => reportError(error), { signal });
  window.addEventListener('unhandledrejection', ({ reason }) => reportError(reason), { signal });
  return { start: () => void loadReporter(), reportError };
}
