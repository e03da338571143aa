import { ADMIN_BATCH_SIZE, splitIntoBatches } from '@seaglass/domain/admin';
import { AppError, getErrorMessage } from '@seaglass/domain/core';
import {
  type DateOrder,
  IMPORT_FILE_MESSAGES,
  type ImportError,
  type ImportResult,
  type ImportRow,
  MAX_IMPORT_BYTE_COUNT,
  PATIENT_CSV_TEMPLATE,
} from '@seaglass/domain/patient-import';
import { type StoreApi, createStore } from 'zustand';

import { createAdminService } from '@/services/admin-service';

import type { PortalContext } from './portal-stores';
import { trackUnsavedState } from './unsaved-work';

export interface ImportRun extends ImportResult {
  rows: ImportRow[];
  processedCount: number;
  /** Set while the run is stopped by a failed batch. */
  failureMessage: string | null;
  areLettersPrinted: boolean;
}

export interface PatientImportState {
  file: { name: string; text: string } | null;
  dateOrder: DateOrder | undefined;
  run: ImportRun | null;
}

export interface PatientImportStore {
  store: StoreApi<PatientImportState>;
  downloadTemplate(): void;
  chooseFile(): Promise<void>;
  setDateOrder(dateOrder: DateOrder): void;
  startImport(rows: ImportRow[], errors: ImportError[]): Promise<void>;
  resumeImport(): Promise<void>;
  /** Issues new codes to the patients of the file who were already there but never signed in. */
  reissueInvitations(): Promise<void>;
  markLettersPrinted(): void;
  reset(): void;
}

const INITIAL_STATE: PatientImportState = { file: null, dateOrder: undefined, run: null };

export function isImportRunning({ processedCount, rows, failureMessage }: ImportRun): boolean {
  return processedCount < rows.length && !failureMessage;
}

export function hasUnprintedLetters({ invitations, areLettersPrinted }: ImportRun): boolean {
  return invitations.length > 0 && !areLettersPrinted;
}

/** The state outlives the page, so a visit to another page loses no code. It is in memory only. */
export function createPatientImportStore({
  dependencies,
  session,
  unsavedWork,
}: PortalContext): PatientImportStore {
  const { files, server } = dependencies;
  const service = createAdminService(server);
  const store = createStore(() => INITIAL_STATE);
  session.onClose(() => store.setState(INITIAL_STATE));
  trackUnsavedState(
    unsavedWork,
    { key: 'import', description: 'An import whose letters have not been printed' },
    store,
    ({ run }) => run !== null && (isImportRunning(run) || hasUnprintedLetters(run))
  );

  function updateRun(update: (run: ImportRun) => Partial<ImportRun>): void {
    store.setState(({ run }) => ({ run: run && { ...run, ...update(run) } }));
  }

  async function resumeImport(): Promise<void> {
    const { rows = [], processedCount } = store.getState().run ?? {};
    updateRun(() => ({ failureMessage: null }));
    try {
      for (const batch of splitIntoBatches(rows.slice(processedCount), ADMIN_BATCH_SIZE)) {
        const result = await service.importPatients({ rows: batch });
        updateRun((run) => ({
          processedCount: run.processedCount + batch.length,
          invitations: [...run.invitations, ...result.invitations],
          existingPatients: [...run.existingPatients, ...result.existingPatients],
          errors: [...run.errors, ...result.errors],
          areLettersPrinted: false,
        }));
      }
    } catch (error) {
      updateRun(() => ({ failureMessage: getErrorMessage(error) }));
    }
  }

  return {
    store,
    resumeImport,
    downloadTemplate: () => files.downloadCsv('patient-template.csv', PATIENT_CSV_TEMPLATE),
    async chooseFile() {
      const file = await files.pickFile('.csv,.tsv,.txt');
      if (!file) return;
      if (file.size > MAX_IMPORT_BYTE_COUNT) {
        throw new AppError('invalid_input', `file.size is ${file.size} bytes`, {
          userMessage: IMPORT_FILE_MESSAGES.tooLarge,
        });
      }
      store.setState({ ...INITIAL_STATE, file: { name: file.name, text: await file.text() } });
    },
    setDateOrder: (dateOrder) => store.setState({ dateOrder }),
    async startImport(rows, errors) {
      if (store.getState().run) return;
      const progress = { processedCount: 0, failureMessage: null, areLettersPrinted: false };
      store.setState({ run: { ...progress, rows, errors, invitations: [], existingPatients: [] } });
      await resumeImport();
    },
    async reissueInvitations() {
      const invitedIds = (store.getState().run?.existingPatients ?? [])
        .filter((patient) => patient.isInvited)
        .map((patient) => patient.patientId);
      for (const userIds of splitIntoBatches(invitedIds, ADMIN_BATCH_SIZE)) {
        const { invitations } = await service.issueInvitations({ userIds });
        updateRun((run) => ({
          invitations: [...run.invitations, ...invitations],
          existingPatients: run.existingPatients.filter(
            ({ patientId }) => !userIds.includes(patientId)
          ),
          areLettersPrinted: false,
        }));
      }
    },
    markLettersPrinted: () => updateRun(() => ({ areLettersPrinted: true })),
    reset: () => store.setState(INITIAL_STATE),
  };
}
