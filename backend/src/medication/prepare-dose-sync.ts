import {
  type DoseLog,
  type Medication,
  getNextSyncTime,
  listDoses,
} from '@seaglass/domain/medication';
import type { Patient } from '@seaglass/domain/patient';
import { addDays, getLocalDate, listDates } from '@seaglass/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, type PendingWrites, readQuery } from '../core';
import { getCollection, prepareDoseLogsChange } from './dose-storage';

/**
 * Stores `medications` and brings their dose logs up to date: it creates the slots of every date
 * since the last sync, marks overdue ones missed, and updates or removes pending ones.
 */
export async function prepareDoseSync(
  context: BackendContext,
  transaction: Transaction,
  patient: Patient,
  medications: Medication[]
): Promise<PendingWrites> {
  const { timezone } = patient;
  const now = context.clock.getCurrentTime();
  const today = getLocalDate(now, timezone);
  const [oldestSyncedDate = today] = [today, ...medications.map((item) => item.syncedDate)].sort();
  // The window of a late dose stays open past midnight.
  const startDate = addDays(oldestSyncedDate, -1);

  const query = getCollection(context, patient.id, 'doseLogs').where('localDate', '>=', startDate);
  const storedLogs = await readQuery<DoseLog>(query, transaction);
  // Tomorrow has logs after an early record, or after a move to a zone further west.
  const dates = new Set([
    ...listDates(startDate, today),
    ...storedLogs.map((log) => log.localDate),
  ]);
  const doses = listDoses({ medications, doseLogs: storedLogs, timezone, now }, [...dates]);
  const change = { storedLogs, medications, doses };
  const writeDoseLogs = await prepareDoseLogsChange(context, transaction, patient, change);

  return () => {
    writeDoseLogs();
    for (const medication of medications) {
      const nextSyncAt = getNextSyncTime(medication, timezone, now);
      const reference = getCollection(context, patient.id, 'medications').doc(medication.id);
      transaction.set(reference, { ...medication, syncedDate: today, nextSyncAt });
    }
  };
}
