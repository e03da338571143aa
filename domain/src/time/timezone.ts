import { z } from 'zod/v3';

import { moment } from './moment';

export const timezoneSchema = z
  .string()
  .max(64)
  .refine((name) => moment.tz.zone(name) !== null, 'Choose a time zone from the list.');

/** Lists the zones that a picker offers: UTC and those named after a region and a city. */
export function listTimezones(): string[] {
  const regionPattern = /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;
  return [...moment.tz.names().filter((name) => regionPattern.test(name)), 'UTC'];
}

/** Returns "New York" for `America/New_York`. */
export function formatTimezone(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
