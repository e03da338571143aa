import { SLOT_DURATION_MS } from '../availability';
import { calculateAdherence } from '../medication';
import { addDays, countDaysBetween, getLocalDate, listDates } from '../time';
import { compareFlags } from './flag-priority';
import { SUMMARY_MOOD_DAY_COUNT, type PatientSummary } from './patient-summary';

const INACTIVITY_DAY_COUNT = 7;
const ADHERENCE_DAY_COUNT = 28;

/** A summary, with its flags in priority order and the figures that depend on the current time. */
export interface PatientRow extends PatientSummary {
  /** The patient's local date. */
  today: string;
  /** Days with no mood or questionnaire. Null below `INACTIVITY_DAY_COUNT`. */
  inactiveDayCount: number | null;
  /** One item per day, ending today. Null on a day without a mood. */
  recentMoodMeans: (number | null)[];
  adherencePercent: number | null;
  nextAppointmentAt: number | null;
}

function countInactiveDays(summary: PatientSummary, today: string): number | null {
  const { lastActivityDate, activatedAt, timezone } = summary;
  const startDate =
    lastActivityDate ?? (activatedAt === null ? null : getLocalDate(activatedAt, timezone));
  if (startDate === null) return null;
  const dayCount = countDaysBetween(startDate, today);
  return dayCount >= INACTIVITY_DAY_COUNT ? dayCount : null;
}

/** Every window ends at `now`, so the figures stay true for a summary that has not changed. */
export function createPatientRow(summary: PatientSummary, now: number): PatientRow {
  const today = getLocalDate(now, summary.timezone);
  const adherenceStartDate = addDays(today, 1 - ADHERENCE_DAY_COUNT);
  // An appointment stays the next one while it is under way.
  const startTimes = Object.values(summary.upcomingAppointmentTimes).filter(
    (startAt) => startAt + SLOT_DURATION_MS > now
  );
  return {
    ...summary,
    today,
    openFlags: [...summary.openFlags].sort(compareFlags),
    inactiveDayCount: countInactiveDays(summary, today),
    recentMoodMeans: listDates(addDays(today, 1 - SUMMARY_MOOD_DAY_COUNT), today).map(
      (date) => summary.dailyMoodMeans[date] ?? null
    ),
    adherencePercent: calculateAdherence(summary.dailyDoseCounts, adherenceStartDate, today)
      .percent,
    nextAppointmentAt: startTimes.length > 0 ? Math.min(...startTimes) : null,
  };
}
