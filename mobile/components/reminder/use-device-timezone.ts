import { HOUR_MS } from '@seaglass/domain/core';
import { timezoneSchema } from '@seaglass/domain/time';

import { useAccount } from '@/hooks/use-account';
import { useApp } from '@/hooks/use-app';
import { useCurrentTime } from '@/hooks/use-current-time';

/**
 * The phone's zone and when it was read, which is hourly and on each return to the foreground. A
 * zone that the app's time zone data lacks is reported as the profile's.
 */
export function useDeviceTimezone(): { deviceTimezone: string; checkedAt: number } {
  const { device } = useApp().dependencies;
  const { user } = useAccount();
  const checkedAt = useCurrentTime(HOUR_MS);
  const deviceTimezone = timezoneSchema.safeParse(device.getTimezone()).data ?? user.timezone;
  return { deviceTimezone, checkedAt };
}
