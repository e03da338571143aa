import { listDailyMoods, type DailyMood } from '@seaglass/domain/mood';
import { useMemo } from 'react';
import { useLiveData, type LiveResult } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import type { RecordProps } from './record-props';

export function useRecentDays({ patient, record }: RecordProps): LiveResult<DailyMood[]> {
  const { today } = useLocalTime(patient.timezone);
  const result = useLiveData(useMemo(() => record.createRecentMoods(today), [record, today]));
  return { ...result, data: result.data && listDailyMoods(result.data) };
}
