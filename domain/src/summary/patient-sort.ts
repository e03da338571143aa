import { calculateMean } from '../core';
import { compareFlags } from './flag-priority';
import type { PatientRow } from './patient-row';

export const PATIENT_SORT_KEYS = [
  'name',
  'priority',
  'mood',
  'PHQ9',
  'GAD7',
  'adherence',
  'nextAppointment',
] as const;
export type PatientSortKey = (typeof PATIENT_SORT_KEYS)[number];

export interface PatientSort {
  key: PatientSortKey;
  direction: 'ascending' | 'descending';
}

export const DEFAULT_PATIENT_SORT: PatientSort = { key: 'priority', direction: 'descending' };

type MeasureKey = Exclude<PatientSortKey, 'name' | 'priority'>;

const MEASURES: Record<MeasureKey, (row: PatientRow) => number | null> = {
  mood: (row) => calculateMean(row.recentMoodMeans.filter((mean) => mean !== null)),
  PHQ9: (row) => row.scores.PHQ9?.total ?? null,
  GAD7: (row) => row.scores.GAD7?.total ?? null,
  adherence: (row) => row.adherencePercent,
  nextAppointment: (row) => row.nextAppointmentAt,
};

/** Negative when `first` needs the expert sooner: flags, then urgent messages, then inactivity. */
function comparePriority(first: PatientRow, second: PatientRow): number {
  const [firstFlag, secondFlag] = [first.openFlags[0], second.openFlags[0]];
  if (firstFlag && secondFlag) return compareFlags(firstFlag, secondFlag);
  return (
    Number(secondFlag !== undefined) - Number(firstFlag !== undefined) ||
    Number(second.thread?.isUrgent === true) - Number(first.thread?.isUrgent === true) ||
    (second.inactiveDayCount ?? 0) - (first.inactiveDayCount ?? 0)
  );
}

function compareNames(first: PatientRow, second: PatientRow): number {
  return first.displayName.localeCompare(second.displayName) || first.id.localeCompare(second.id);
}

function compareRows(first: PatientRow, second: PatientRow, sort: PatientSort): number {
  const sign = sort.direction === 'ascending' ? 1 : -1;
  if (sort.key === 'name') return sign * compareNames(first, second);
  if (sort.key === 'priority') return -sign * comparePriority(first, second);
  const [firstValue, secondValue] = [MEASURES[sort.key](first), MEASURES[sort.key](second)];
  // A missing value is not a low value, so it sorts last in both directions.
  if (firstValue === null || secondValue === null) {
    return Number(firstValue === null) - Number(secondValue === null);
  }
  return sign * (firstValue - secondValue);
}

export function sortPatientRows(rows: readonly PatientRow[], sort: PatientSort): PatientRow[] {
  return [...rows].sort(
    (first, second) => compareRows(first, second, sort) || compareNames(first, second)
  );
}

/** Reverses the current key. A new key starts with the patients who may need the expert most. */
export function getNextPatientSort(current: PatientSort, key: PatientSortKey): PatientSort {
  const isDescending =
    current.key === key
      ? current.direction === 'ascending'
      : ['priority', 'PHQ9', 'GAD7'].includes(key);
  return { key, direction: isDescending ? 'descending' : 'ascending' };
}
