import { type DoseLog, type Medication, sortMedications } from '@seaglass/domain/medication';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type DoseRange, applyDoseWrite } from '@/stores/medication-store';

import { type LiveResult, combineResults, useLiveData } from './use-live-data';
import { usePatientStores } from './use-patient';
import { useQueuedItems } from './use-queued-items';

export interface DoseData {
  medications: Medication[];
  /** Queued records included. Pass them to `listDoses`, which adds the slots without a log. */
  doseLogs: DoseLog[];
  firstLoadedDate: string;
}

export function useDoseData(range: DoseRange): LiveResult<DoseData> {
  const { medication } = usePatientStores();
  const medicationsResult = useLiveData(medication.medications);
  const logsResult = useLiveData(medication.subscriptions[range]);
  const { logs, firstLoadedDate } = useStore(medication.confirmed);
  const queuedItems = useQueuedItems(medication.queue);
  const medications = medicationsResult.data;

  const data = useMemo(() => {
    if (!medications || firstLoadedDate === null) return undefined;
    return {
      medications: sortMedications(medications),
      doseLogs: queuedItems.map((item) => item.payload).reduce(applyDoseWrite, logs),
      firstLoadedDate,
    };
  }, [medications, logs, firstLoadedDate, queuedItems]);
  return { ...combineResults({ medicationsResult, logsResult }), data };
}
