import { useEffect, useMemo } from 'react';

import { type PatientRecordStore, createPatientRecordStore } from '@/stores/patient-record-store';

import { usePortal } from './use-portal';

/** Opens a patient's record for as long as the component is mounted, and logs the access. */
export function usePatientRecord(patientId: string): PatientRecordStore {
  const portal = usePortal();
  const record = useMemo(() => createPatientRecordStore(portal, patientId), [portal, patientId]);
  useEffect(() => record.recordAccess(), [record]);
  return record;
}
