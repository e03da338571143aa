import type { HealthMetric, HealthReading } from '@seaglass/domain/health';

export type HealthPlatform = 'healthKit' | 'healthConnect';

/** `notInstalled` also covers a Health Connect that needs an update. */
export type HealthAvailability = 'available' | 'notInstalled' | 'unsupported';

export interface HealthReadOptions {
  until: number;
  /** No total may span a midnight of this zone. */
  timezone: string;
}

export interface HealthSource {
  platform: HealthPlatform;
  getAvailability(): Promise<HealthAvailability>;
  /** Shows the system's prompt if it is due. The answer shows in `read`. */
  requestPermission(metric: HealthMetric): Promise<void>;
  /** Resolves to whether the platform allows reads while the app is closed. */
  requestBackgroundPermission(): Promise<boolean>;
  /** `since` is a local midnight. Null means denied, but iOS reports a denial as an empty list. */
  read(
    metric: HealthMetric,
    since: number,
    options: HealthReadOptions
  ): Promise<HealthReading[] | null>;
  /** Opens where the permissions are managed, or the store while Health Connect is missing. */
  openSettings(): Promise<void>;
}
