import { formatTimezone } from '@seaglass/domain/time';
import { useAccount } from '@/hooks/use-account';
import { useLocalTime } from '@/hooks/use-local-time';

/**
 * Returns a formatter for "Today at 9:41" in the patient's `timezone`. It adds the zone's name when
 * the viewer is in another.
 */
export function usePatientTimeFormat(timezone: string): (timestamp: number) => string {
  const { formatDateTime } = useLocalTime(timezone);
  const isViewerZone = useAccount().user.timezone === timezone;
  const zoneSuffix = isViewerZone ? '' : ` ${formatTimezone(timezone)} time`;
  return (timestamp) => `${formatDateTime(timestamp)}${zoneSuffix}`;
}
