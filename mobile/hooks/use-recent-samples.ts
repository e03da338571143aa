import type { HealthSample } from '@seaglass/domain/health';
import { useMemo } from 'react';

import type { SampleDayCount } from '@/stores/health-store';

import { type LiveResult, useLiveData } from './use-live-data';
import { useLocalTime } from './use-local-time';
import { usePatientStores } from './use-patient';

export function useRecentSamples(dayCount: SampleDayCount): LiveResult<HealthSample[]> {
  const { health } = usePatientStores();
  const { today } = useLocalTime();
  return useLiveData(
    useMemo(() => health.createRecentSamples(dayCount, today), [health, dayCount, today])
  );
}
