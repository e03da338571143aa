import { isDeepStrictEqual } from 'node:util';

import {
  getPatientCollectionPath,
  getPatientDocumentPath,
  getPatientSummaryPath,
} from '@seaglass/domain/core';
import {
  type DoseLog,
  type Medication,
  SUMMARY_DOSE_DAY_COUNT,
  countDosesByDate,
} from '@seaglass/domain/medication';
import type { Patient } from '@seaglass/domain/patient';
import type { PatientSummary } from '@seaglass/domain/summary';
import { addDays, getLocalDate } from '@seaglass/domain/time';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';

import { type BackendContext, type PendingWrites, readDocument } from '../core';

export function getCollection(
  context: BackendContext,
  patientId: string,
  collection: 'medications' | 'doseLogs'
): CollectionReference {
  return context.firestore.collection(getPatientCollectionPath(patientId, collection));
}

export function readMedication(
  context: BackendContext,
  transaction: Transaction,
  patientId: string,
  medicationId: string
): Promise<Medication | null> {
  const path = getPatientDocumentPath(patientId, 'medications', medicationId);
  return readDocument<Medication>(context, path, transaction);
}

export interface DoseLogsChange {
  /** Every stored log of the affected dates, of all medications. */
  storedLogs: DoseLog[];
  medications: Medication[];
  /** What those dates must hold for `medications`. */
  doses: DoseLog[];
}

/** Writes the logs that differ, and recounts their dates in the patient's summary. */
export async function prepareDoseLogsChange(
  context: BackendContext,
  transaction: Transaction,
  patient: Patient,
  { storedLogs, medications, doses }: DoseLogsChange
): Promise<PendingWrites> {
  const medicationIds = new Set(medications.map(({ id }) => id));
  const otherLogs = storedLogs.filter((log) => !medicationIds.has(log.medicationId));
  const nextLogs = [...otherLogs, ...doses];
  const removedLogs = storedLogs.filter((log) => !nextLogs.some(({ id }) => id === log.id));
  const changedLogs = doses.filter(
    (dose) => !storedLogs.some((log) => isDeepStrictEqual(log, dose))
  );
  if (removedLogs.length + changedLogs.length === 0) return () => {};

  const summaryPath = getPatientSummaryPath(patient.id);
  const summary = await readDocument<PatientSummary>(context, summaryPath, transaction);
  const counts = { ...summary?.dailyDoseCounts };
  for (const { localDate } of storedLogs) delete counts[localDate];
  const today = getLocalDate(context.clock.getCurrentTime(), patient.timezone);
  const dailyDoseCounts = Object.fromEntries(
    Object.entries({ ...counts, ...countDosesByDate(nextLogs) }).filter(
      ([localDate]) => localDate > addDays(today, -SUMMARY_DOSE_DAY_COUNT)
    )
  );

  return () => {
    const collection = getCollection(context, patient.id, 'doseLogs');
    for (const log of removedLogs) transaction.delete(collection.doc(log.id));
    for (const log of changedLogs) transaction.set(collection.doc(log.id), log);
    if (summary && !isDeepStrictEqual(summary.dailyDoseCounts, dailyDoseCounts)) {
      transaction.update(context.firestore.doc(summaryPath), { dailyDoseCounts });
    }
  };
}
