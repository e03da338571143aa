import { AppError, mergeById } from '@seaglass/domain/core';
import {
  type DoseLog,
  type DoseRecord,
  type DoseStatus,
  type Medication,
  applyDoseRecord,
  canRecordDose,
  createDoseRecord,
} from '@seaglass/domain/medication';
import { addDays, formatDate, getLocalDate } from '@seaglass/domain/time';
import { type StoreApi, createStore } from 'zustand';

import { createMedicationService } from '@/services/medication-service';

import { type LiveData, createLiveData } from './core/live-data';
import type { OutboxQueue } from './core/outbox-types';
import type { PatientContext } from './core/patient-context';
import { writeCacheValue } from './core/storage-area';

const CACHE_KEY = 'doseLogs';

/** How many days, ending today, each view reads. Home needs only the doses that are recordable. */
export const DOSE_DAY_COUNTS = { recent: 2, week: 7 };
export type DoseRange = keyof typeof DOSE_DAY_COUNTS;

export interface DoseWrite {
  dose: DoseLog;
  record: DoseRecord;
}

interface ConfirmedDoses {
  logs: DoseLog[];
  /** Before this date, a slot without a log is unknown rather than missed. */
  firstLoadedDate: string | null;
}

export interface MedicationStore {
  medications: LiveData<Medication[]>;
  confirmed: StoreApi<ConfirmedDoses>;
  /** While retained, each keeps `confirmed` up to date for its range. */
  subscriptions: Record<DoseRange, LiveData<DoseLog[]>>;
  queue: OutboxQueue<DoseWrite>;
  /** Resolves with the dose as recorded. Pass that with the status `pending` to undo it. */
  recordDose(dose: DoseLog, status: DoseStatus): Promise<DoseLog>;
}

export function applyDoseWrite(logs: DoseLog[], { dose, record }: DoseWrite): DoseLog[] {
  const storedLog = logs.find(({ id }) => id === dose.id);
  return mergeById(logs, [applyDoseRecord(dose, storedLog, record)]);
}

export function createMedicationStore(context: PatientContext): MedicationStore {
  const { dependencies, patientId, cache, outbox, points } = context;
  const service = createMedicationService(dependencies.server, patientId);
  const confirmed = createStore<ConfirmedDoses>(
    () => cache.getValue<ConfirmedDoses>(CACHE_KEY) ?? { logs: [], firstLoadedDate: null }
  );
  confirmed.subscribe((state) => writeCacheValue(cache, CACHE_KEY, state));

  function getStartDate(range: DoseRange): string {
    const today = getLocalDate(dependencies.clock.getCurrentTime(), context.getTimezone());
    return addDays(today, 1 - DOSE_DAY_COUNTS[range]);
  }

  function replaceLogs(startDate: string, newLogs: DoseLog[]): void {
    const weekStartDate = getStartDate('week');
    confirmed.setState(({ logs, firstLoadedDate }) => ({
      logs: [
        ...logs.filter(({ localDate }) => localDate >= weekStartDate && localDate < startDate),
        ...newLogs,
      ],
      firstLoadedDate: firstLoadedDate && firstLoadedDate < startDate ? firstLoadedDate : startDate,
    }));
  }

  function createSubscription(range: DoseRange): LiveData<DoseLog[]> {
    return createLiveData(({ onData, onError }) => {
      const startDate = getStartDate(range);
      return service.subscribeToDoseLogs(startDate, {
        onData(logs) {
          replaceLogs(startDate, logs);
          onData(logs);
        },
        onError,
      });
    });
  }

  const medications = createLiveData<Medication[]>(
    (observer) => service.subscribeToMedications(getStartDate('week'), observer),
    { cache, key: 'medications' }
  );

  const queue = outbox.register<DoseWrite>({
    kind: 'dose',
    schemaVersion: 1,
    async send(write) {
      await service.recordDose(write.record);
      confirmed.setState(({ logs }) => ({ logs: applyDoseWrite(logs, write) }));
    },
    describe: ({ dose, record }) => ({
      title: `Dose for ${formatDate(dose.localDate, 'long')}`,
      text: `${dose.name}, ${dose.dose} at ${dose.localTime}: ${record.status}`,
    }),
  });

  return {
    medications,
    confirmed,
    subscriptions: { recent: createSubscription('recent'), week: createSubscription('week') },
    queue,
    async recordDose(dose, status) {
      const now = dependencies.clock.getCurrentTime();
      const medication = medications.store
        .getState()
        .data?.find(({ id }) => id === dose.medicationId);
      if (!medication || !canRecordDose(dose, now)) {
        throw new AppError('invalid_input', 'The dose is not recordable at the current time', {
          userMessage: 'This dose can no longer be changed.',
        });
      }
      const record = createDoseRecord(medication, dose, status, now);
      await queue.enqueue({ dose, record });
      points.expectPoints({ task: 'dose', sourceKey: dose.id, isEarned: status === 'taken' });
      return applyDoseRecord(dose, undefined, record);
    },
  };
}
