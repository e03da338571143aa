import type { ClinicConfig } from '@seaglass/domain/consent';
import type { Patient } from '@seaglass/domain/patient';

import type { AccountService } from '@/services/account-service';

import { type LiveData, createLiveData } from './core/live-data';
import type { StorageArea } from './core/storage-area';

export interface ProfileStore {
  patient: LiveData<Patient | null>;
  clinicConfig: LiveData<ClinicConfig | null>;
  acceptConsent(documentVersion: string): Promise<void>;
}

export function createProfileStore(
  patientId: string,
  service: AccountService,
  cache: StorageArea
): ProfileStore {
  return {
    patient: createLiveData((observer) => service.subscribeToPatient(patientId, observer), {
      cache,
      key: 'patient',
    }),
    clinicConfig: createLiveData(service.subscribeToClinicConfig, { cache, key: 'clinicConfig' }),
    acceptConsent: service.acceptConsent,
  };
}
