export interface AppLockSettings {
  isEnabled: boolean;
  /** How long the app may be in the background before it locks. */
  timeoutMs: number;
}

export const DEFAULT_APP_LOCK_SETTINGS: AppLockSettings = { isEnabled: false, timeoutMs: 0 };

/** A clock that was set back also locks, so that changing the time cannot extend the timeout. */
export function isLockDue(settings: AppLockSettings, backgroundedAt: number, now: number): boolean {
  const elapsedMs = now - backgroundedAt;
  return settings.isEnabled && (elapsedMs >= settings.timeoutMs || elapsedMs < 0);
}
