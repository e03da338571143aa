import { HOUR_MS } from '../core';
import { getTimestamp } from '../time';
import { type Medication, type MedicationRevision, getRevisionDate } from './medication';

/** A slot opens this long before its time, and becomes missed this long after it. */
export const DOSE_WINDOW_MS = 4 * HOUR_MS;

export const DOSE_STATUSES = ['pending', 'taken', 'missed'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

export interface DoseLog {
  id: string;
  patientId: string;
  medicationId: string;
  name: string;
  dose: string;
  localDate: string;
  localTime: string;
  scheduledAt: number;
  status: DoseStatus;
  /** When the patient tapped Taken or Missed. Null for a slot that became missed by itself. */
  recordedAt: number | null;
  /** The `version` of the latest record applied, or 0. */
  version: number;
}

export interface DoseSchedule {
  timesOfDay: string[];
  startDate: string;
  endDate?: string | null;
}

export interface DoseSlot {
  localTime: string;
  scheduledAt: Date;
}

function isInCourse({ startDate, endDate }: DoseSchedule, localDate: string): boolean {
  return localDate >= startDate && localDate <= (endDate ?? localDate);
}

/** Returns one slot for each time of day, also on a date that skips or repeats that time. */
export function listDoseSlots(
  schedule: DoseSchedule,
  timezone: string,
  localDate: string
): DoseSlot[] {
  if (!isInCourse(schedule, localDate)) return [];
  return [...new Set(schedule.timesOfDay)].sort().map((localTime) => ({
    localTime,
    scheduledAt: new Date(getTimestamp(localDate, localTime, timezone)),
  }));
}

function getDoseLogId(medicationId: string, localDate: string, localTime: string): string {
  return `${medicationId}_${localDate}_${localTime}`;
}

/** A change of times starts on the next local date, so that it never prompts a second dose. */
export function getTimesOfDay({ revisions }: Medication, localDate: string): string[] {
  const [firstRevision] = revisions;
  if (!firstRevision || localDate < getRevisionDate(firstRevision)) return [];
  const earlierRevisions = revisions.filter((revision) => getRevisionDate(revision) < localDate);
  return (earlierRevisions.pop() ?? firstRevision).timesOfDay;
}

/** Every other change applies at once, to the slots whose window is still open. */
function findSlotRevision(
  { revisions }: Medication,
  localDate: string,
  localTime: string
): MedicationRevision | undefined {
  return [...revisions]
    .reverse()
    .find(
      ({ changedAt, timezone }) =>
        changedAt < getTimestamp(localDate, localTime, timezone) + DOSE_WINDOW_MS
    );
}

/** Returns the medication's slots of one date as pending logs. */
export function listScheduledDoses(
  medication: Medication,
  timezone: string,
  localDate: string
): DoseLog[] {
  const schedule = { timesOfDay: getTimesOfDay(medication, localDate), startDate: localDate };
  return listDoseSlots(schedule, timezone, localDate).flatMap(({ localTime, scheduledAt }) => {
    const revision = findSlotRevision(medication, localDate, localTime);
    if (!revision?.active || !isInCourse(revision, localDate)) return [];
    return {
      id: getDoseLogId(medication.id, localDate, localTime),
      patientId: medication.patientId,
      medicationId: medication.id,
      name: revision.name,
      dose: revision.dose,
      localDate,
      localTime,
      scheduledAt: scheduledAt.getTime(),
      status: 'pending',
      recordedAt: null,
      version: 0,
    };
  });
}
