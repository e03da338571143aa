/** One periodic task, which the operating system may run while the app is closed. */
export interface BackgroundTask {
  /** Call it while the bundle loads: the system can start the app without rendering anything. */
  setHandler(handler: () => Promise<void>): void;
  /** Resolves to false when the phone restricts background work. It outlives a restart. */
  register(): Promise<boolean>;
  unregister(): Promise<void>;
}
