export interface CrashReporter {
  /** Begins reporting uncaught errors. A repeated call changes nothing. */
  start(): void;
  reportError(error: unknown): void;
}
