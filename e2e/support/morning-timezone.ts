import { getLocalTime, listTimezones } from '@seaglass/domain/time';

/** Returns a zone in which it is between 09:00 and 10:00, so that no test has to move the clock. */
export function findMorningTimezone(now: number): string {
  const timezone = listTimezones().find((name) => getLocalTime(now, name).startsWith('09'));
  if (!timezone) throw new Error(`No zone has a local time of 09:xx at ${now}`);
  return timezone;
}
