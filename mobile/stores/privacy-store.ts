import type { AuditLogEntry } from '@seaglass/domain/audit';
import type { ConsentRecord } from '@seaglass/domain/consent';

import { type PrivacyService, createPrivacyService } from '@/services/privacy-service';

import { type PagedLiveData, createPagedLiveData } from './core/live-data';
import type { PatientContext } from './core/patient-context';

const PAGE_SIZE = 50;

export interface PrivacyStore extends Pick<
  PrivacyService,
  'requestEmailChange' | 'confirmEmailChange'
> {
  auditLog: PagedLiveData<AuditLogEntry>;
  consentRecords: PagedLiveData<ConsentRecord>;
  signOutEverywhere(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createPrivacyStore(context: PatientContext): PrivacyStore {
  const { dependencies, patientId, account, cache } = context;
  const service = createPrivacyService(dependencies.server, patientId);
  return {
    auditLog: createPagedLiveData(PAGE_SIZE, service.subscribeToAuditLog),
    consentRecords: createPagedLiveData(PAGE_SIZE, service.subscribeToConsentRecords, {
      cache,
      key: 'privacy/consentRecords',
    }),
    requestEmailChange: service.requestEmailChange,
    confirmEmailChange: service.confirmEmailChange,
    signOutEverywhere: () => account.endSession('user', service.signOutEverywhere),
    deleteAccount: () => account.endSession('deleted', service.deleteAccount),
  };
}
