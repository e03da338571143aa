import type { HealthSample } from '@seaglass/domain/health';
import { useMemo } from 'react';
import { type LiveResult, useLiveData } from '@/hooks/use-live-data';
import { usePortalStore } from '@/hooks/use-portal';
import type { SampleQuery } from '@/services/health-service';
import { createPortalHealthStore } from '@/stores/portal-health-store';

/** Mount its component only while the patient's health consent is active. */
export function usePatientSamples(
  patientId: string,
  { metric, startDate, endDate }: SampleQuery
): LiveResult<HealthSample[]> {
  const store = usePortalStore(createPortalHealthStore);
  return useLiveData(
    useMemo(
      () => store.createSamples(patientId, { metric, startDate, endDate }),
      [store, patientId, metric, startDate, endDate]
    )
  );
}
