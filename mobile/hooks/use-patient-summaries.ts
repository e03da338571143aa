import type { PatientSummary } from '@seaglass/domain/summary';

import { createPatientListStore } from '@/stores/patient-list-store';

import { type LiveResult, useLiveData } from './use-live-data';
import { usePortalStore } from './use-portal';

/** The signed-in expert's patients. All callers share one listener. */
export function usePatientSummaries(): LiveResult<PatientSummary[]> {
  return useLiveData(usePortalStore(createPatientListStore).summaries);
}

/** Both counts are null until the list has loaded. */
export function usePatientCounts(): Record<'openFlagCount' | 'unreadMessageCount', number | null> {
  const { data } = usePatientSummaries();
  return {
    openFlagCount: data?.reduce((sum, { openFlags }) => sum + openFlags.length, 0) ?? null,
    unreadMessageCount:
      data?.reduce((sum, { thread }) => sum + (thread?.unreadCount ?? 0), 0) ?? null,
  };
}
