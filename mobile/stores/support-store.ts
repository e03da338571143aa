import type { RiskFlag } from '@seaglass/domain/risk-flag';
import { createSupportService } from '@/services/support-service';
import { type LiveData, createLiveData } from './core/live-data';
import type { PatientContext } from './core/patient-context';

export interface SupportStore {
  /** The newest item-9 flag, as a list of at most one. */
  latestFlags: LiveData<RiskFlag[]>;
}

export function createSupportStore({
  dependencies,
  patientId,
  cache,
}: PatientContext): SupportStore {
  const service = createSupportService(dependencies.server, patientId);
  return {
    latestFlags: createLiveData(service.subscribeToLatestItem9Flag, {
      cache,
      key: 'latestItem9Flags',
    }),
  };
}
