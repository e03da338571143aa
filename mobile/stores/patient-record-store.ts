import { SECOND_MS, getErrorReason } from '@seaglass/domain/core';
import type { MoodEntry } from '@seaglass/domain/mood';
import type { Patient } from '@seaglass/domain/patient';
import type { QuestionnaireResponse, QuestionnaireType } from '@seaglass/domain/questionnaire';
import type { RiskFlag } from '@seaglass/domain/risk-flag';
import { RECORD_DAY_COUNT } from '@seaglass/domain/summary';
import { addDays } from '@seaglass/domain/time';

import { createAccountService } from '@/services/account-service';
import { createMoodService } from '@/services/mood-service';
import { createPatientRecordService } from '@/services/patient-record-service';
import { createQuestionnaireService } from '@/services/questionnaire-service';

import {
  type LiveData,
  type PagedLiveData,
  createLiveData,
  createPagedLiveData,
} from './core/live-data';
import type { PortalContext } from './portal-stores';

/** One page of weekly responses must reach back past the `RECORD_DAY_COUNT` days of the review. */
const PAGE_SIZE = 20;
const ACCESS_RETRY_DELAY_MS = 10 * SECOND_MS;
const TRANSIENT_ERROR_REASONS = ['unavailable', 'internal'];

/** One open record. It belongs to the page that shows it, so its data goes when the page closes. */
export interface PatientRecordStore {
  patient: LiveData<Patient | null>;
  openFlags: LiveData<RiskFlag[]>;
  flagHistory: PagedLiveData<RiskFlag>;
  moodHistory: PagedLiveData<MoodEntry>;
  responses: Record<QuestionnaireType, PagedLiveData<QuestionnaireResponse>>;
  /** The entries of the `RECORD_DAY_COUNT` days that end on `today`. */
  createRecentMoods(today: string): LiveData<MoodEntry[]>;
  acknowledgeFlag(flagId: string, note: string | null): Promise<void>;
  /** Writes the audit log entry. It retries in the background, so an outage never hides a flag. */
  recordAccess(): void;
}

export function createPatientRecordStore(
  { dependencies: { server }, session }: PortalContext,
  patientId: string
): PatientRecordStore {
  const service = createPatientRecordService(server, patientId);
  const accountService = createAccountService(server);
  const moodService = createMoodService(server, patientId);
  const questionnaireService = createQuestionnaireService(server, patientId);

  function createResponses(type: QuestionnaireType): PagedLiveData<QuestionnaireResponse> {
    return createPagedLiveData(PAGE_SIZE, (limit, observer) =>
      questionnaireService.subscribeToResponses(type, limit, observer)
    );
  }

  function recordAccess(): void {
    service.recordAccess().catch((error: unknown) => {
      if (!TRANSIENT_ERROR_REASONS.includes(getErrorReason(error))) return;
      const timer = setTimeout(recordAccess, ACCESS_RETRY_DELAY_MS);
      session.onClose(() => clearTimeout(timer));
    });
  }

  return {
    patient: createLiveData((observer) => accountService.subscribeToPatient(patientId, observer)),
    openFlags: createLiveData(service.subscribeToOpenFlags),
    flagHistory: createPagedLiveData(PAGE_SIZE, service.subscribeToFlagHistory),
    moodHistory: createPagedLiveData(PAGE_SIZE, service.subscribeToMoodHistory),
    responses: { PHQ9: createResponses('PHQ9'), GAD7: createResponses('GAD7') },
    createRecentMoods(today) {
      const range = { startDate: addDays(today, 1 - RECORD_DAY_COUNT), endDate: today };
      return createLiveData((observer) => moodService.subscribeToEntries(range, observer));
    },
    acknowledgeFlag: service.acknowledgeFlag,
    recordAccess,
  };
}
