import { useStore } from 'zustand';
import { usePortalStore } from '@/hooks/use-portal';
import {
  type PatientImportState,
  type PatientImportStore,
  createPatientImportStore,
} from '@/stores/patient-import-store';

export function usePatientImport(): PatientImportStore & PatientImportState {
  const patientImport = usePortalStore(createPatientImportStore);
  return { ...patientImport, ...useStore(patientImport.store) };
}
