import { normalizeSearchText } from '../patient';
import { QUESTIONNAIRE_TYPES } from '../questionnaire';
import type { PatientRow } from './patient-row';
import { getScoreChange } from './score-change';

function hasReliableIncrease(row: PatientRow): boolean {
  return QUESTIONNAIRE_TYPES.some((type) => {
    const score = row.scores[type];
    const change = score && getScoreChange(type, score.total, score.previousTotal);
    return change !== null && change.isReliable && change.difference > 0;
  });
}

const PREDICATES = {
  all: () => true,
  flagged: (row) => row.openFlags.length > 0,
  inactive: (row) => row.inactiveDayCount !== null,
  scoreIncreased: hasReliableIncrease,
  noAppointment: (row) => row.nextAppointmentAt === null,
} satisfies Record<string, (row: PatientRow) => boolean>;

export type PatientFilter = keyof typeof PREDICATES;

export function filterPatientRows(
  rows: readonly PatientRow[],
  filter: PatientFilter
): PatientRow[] {
  return rows.filter(PREDICATES[filter]);
}

/** Keeps the names that contain every word of `query`, ignoring case, accents and word order. */
export function searchPatientRows(rows: readonly PatientRow[], query: string): PatientRow[] {
  const words = normalizeSearchText(query).split(' ');
  return rows.filter((row) => {
    const name = normalizeSearchText(row.displayName);
    return words.every((word) => name.includes(word));
  });
}
