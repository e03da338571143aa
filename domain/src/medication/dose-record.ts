import { z } from 'zod/v3';

import { DAY_MS, idSchema, localDateSchema, localTimeSchema, timestampSchema } from '../core';
import {
  DOSE_STATUSES,
  DOSE_WINDOW_MS,
  type DoseLog,
  type DoseStatus,
  listScheduledDoses,
} from './dose-slots';
import type { Medication } from './medication';

/** One tap on Taken or Missed. The status `pending` is an Undo. */
export const doseRecordSchema = z.object({
  medicationId: idSchema,
  localDate: localDateSchema,
  localTime: localTimeSchema,
  status: z.enum(DOSE_STATUSES),
  recordedAt: timestampSchema,
  /** Orders the records of one slot, even when the phone's clock is set back between two taps. */
  version: timestampSchema.positive(),
  /** How many revisions of the medication the phone had, which determines the dose it showed. */
  revisionCount: z.number().int().positive(),
});
export type DoseRecord = z.infer<typeof doseRecordSchema>;

export function canRecordDose({ scheduledAt }: DoseLog, recordedAt: number): boolean {
  return recordedAt >= scheduledAt - DOSE_WINDOW_MS && recordedAt < scheduledAt + DAY_MS;
}

export function createDoseRecord(
  medication: Medication,
  { localDate, localTime, version }: DoseLog,
  status: DoseStatus,
  now: number
): DoseRecord {
  return {
    medicationId: medication.id,
    localDate,
    localTime,
    status,
    recordedAt: now,
    version: Math.max(now, version + 1),
    revisionCount: medication.revisions.length,
  };
}

/** Returns the slot as the phone showed it. There is none if the medication was stopped first. */
export function findRecordedSlot(
  medication: Medication,
  record: DoseRecord,
  timezone: string
): DoseLog | undefined {
  const revisions = medication.revisions.filter((revision, index) =>
    revision.active ? index < record.revisionCount : revision.changedAt <= record.recordedAt
  );
  return listScheduledDoses({ ...medication, revisions }, timezone, record.localDate).find(
    (slot) => slot.localTime === record.localTime
  );
}

/**
 * The highest version wins, and Taken wins a tie, so the order and repetition of records do not
 * matter. A correction keeps the name and dose of the first record.
 */
export function applyDoseRecord(
  slot: DoseLog,
  storedLog: DoseLog | undefined,
  { status, recordedAt, version }: DoseRecord
): DoseLog {
  if (storedLog) {
    const winsTie = status === 'taken' && storedLog.status !== 'taken';
    const isNewer = version === storedLog.version ? winsTie : version > storedLog.version;
    if (!isNewer) return storedLog;
  }
  const log = storedLog?.recordedAt ? storedLog : slot;
  return { ...log, status, version, recordedAt: status === 'pending' ? null : recordedAt };
}
