import type { DoseLog } from '@seaglass/domain/medication';
import { getLocalDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { LocalTime } from '@/hooks/use-local-time';

function formatPendingLabel(
  { localDate, localTime, scheduledAt }: DoseLog,
  { now, today }: LocalTime
): string {
  if (scheduledAt <= now) return 'Due now';
  if (localDate > today) return 'Tomorrow';
  if (localTime < '12:00') return 'This morning';
  return localTime < '17:00' ? 'This afternoon' : 'This evening';
}

interface DoseStatusBadgeProps {
  dose: DoseLog;
  localTime: LocalTime;
}

export function DoseStatusBadge({ dose, localTime }: DoseStatusBadgeProps): ReactNode {
  const { status, recordedAt } = dose;
  if (status === 'pending') {
    return <Badge isLarge icon="time-outline" label={formatPendingLabel(dose, localTime)} />;
  }
  if (status === 'missed') {
    return <Badge isLarge tone="warning" icon="remove-circle-outline" label="Missed" />;
  }
  // The time of a next-day correction says nothing about when the dose was taken.
  const hasTime =
    recordedAt !== null && getLocalDate(recordedAt, localTime.timezone) === dose.localDate;
  const label = hasTime ? `Taken at ${localTime.formatTime(recordedAt)}` : 'Taken';
  return <Badge isLarge tone="success" icon="checkmark-circle" label={label} />;
}
