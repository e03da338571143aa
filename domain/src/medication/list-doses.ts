import { mergeById } from '../core';
import { addDays, getLocalDate, getTimestamp } from '../time';
import { DOSE_WINDOW_MS, type DoseLog, getTimesOfDay, listScheduledDoses } from './dose-slots';
import type { Medication } from './medication';

/** All that determines a patient's doses. */
export interface DoseState {
  medications: Medication[];
  doseLogs: DoseLog[];
  timezone: string;
  now: number;
}

function findNearestDose(doses: DoseLog[], timestamp: number): DoseLog | undefined {
  const getDistance = (dose: DoseLog): number => Math.abs(dose.scheduledAt - timestamp);
  return [...doses].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function resolveSlot(slot: DoseLog, storedLog: DoseLog | undefined, now: number): DoseLog {
  if (storedLog && storedLog.status !== 'pending') return storedLog;
  const status = now >= slot.scheduledAt + DOSE_WINDOW_MS ? 'missed' : 'pending';
  return { ...slot, status, version: storedLog?.version ?? 0 };
}

function listMedicationDoses(
  medication: Medication,
  { doseLogs, timezone, now }: DoseState,
  localDate: string
): DoseLog[] {
  const storedLogs = doseLogs.filter(
    (log) => log.medicationId === medication.id && log.localDate === localDate
  );
  const recordedLogs = storedLogs.filter((log) => log.recordedAt !== null);
  const slots = listScheduledDoses(medication, timezone, localDate).map((slot) => {
    const storedLog = storedLogs.find((log) => log.id === slot.id);
    return resolveSlot(slot, storedLog, now);
  });

  // An offline phone can record a time that the expert has since moved. That record replaces the
  // nearest unrecorded slot, which would otherwise prompt a second dose.
  const timesOfDay = getTimesOfDay(medication, localDate);
  const movedLogs = recordedLogs.filter((log) => !timesOfDay.includes(log.localTime));
  const remainingSlots = movedLogs.reduce(
    (candidates, log) => {
      const replacedSlot = findNearestDose(candidates, log.scheduledAt);
      return candidates.filter((slot) => slot !== replacedSlot);
    },
    slots.filter((slot) => slot.recordedAt === null)
  );
  return mergeById(remainingSlots, recordedLogs);
}

/**
 * Returns the doses of `localDates` in time order, as they stand at `state.now`. The phone shows
 * this result and the server stores it, so the two agree without a connection.
 */
export function listDoses(state: DoseState, localDates: string[]): DoseLog[] {
  return localDates
    .flatMap((localDate) =>
      state.medications.flatMap((medication) => listMedicationDoses(medication, state, localDate))
    )
    .sort((first, second) => first.scheduledAt - second.scheduledAt);
}

/** Returns when a slot's window next closes or a date with slots next begins, if either will. */
export function getNextSyncTime(
  medication: Medication,
  timezone: string,
  now: number
): number | null {
  const today = getLocalDate(now, timezone);
  const syncTimes = [addDays(today, -1), today]
    .flatMap((localDate) => listScheduledDoses(medication, timezone, localDate))
    .map((slot) => slot.scheduledAt + DOSE_WINDOW_MS)
    .filter((closesAt) => closesAt > now);
  if (today < medication.lastDate) {
    syncTimes.push(getTimestamp(addDays(today, 1), '00:00', timezone));
  }
  return syncTimes.length > 0 ? Math.min(...syncTimes) : null;
}
