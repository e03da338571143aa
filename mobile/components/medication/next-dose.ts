import { type DoseLog, listDoses } from '@seaglass/domain/medication';
import { addDays, listDates } from '@seaglass/domain/time';

import type { DoseData } from '@/hooks/use-doses';
import type { LocalTime } from '@/hooks/use-local-time';

/** Returns the earliest pending dose up to the end of tomorrow. */
export function findNextDose(
  data: DoseData,
  { now, today, timezone }: LocalTime
): DoseLog | undefined {
  const dates = listDates(addDays(today, -1), addDays(today, 1));
  return listDoses({ ...data, timezone, now }, dates).find(({ status }) => status === 'pending');
}
