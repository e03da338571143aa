import { MINUTE_MS } from '../core';
import { addDays, countDaysBetween, getLocalDate, listDates } from '../time';
import { compareFlags } from './flag-priority';
import { SUMMARY_MOOD_DAY_COUNT, type PatientSummary } from './patient-summary';

export const INACTIVITY_DAY_COUNT = 7;
const ADHERENCE_DAY_COUNT = 28;
/** An appointment stays the next one while it is under way. */
const APPOINTMENT_DURATION_MS = 30 * MINUTE_MS;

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

function calculateRecentAdherence(summary: PatientSummary, today: string): number | null {
  const startDate = addDays(today, 1 - ADHERENCE_DAY_COUNT);
  const counts = Object.entries(summary.dailyDoseCounts)
    .filter(([date]) => date >= startDate && date <= today)
    .map(([, dayCounts]) => dayCounts);
  const taken = counts.reduce((sum, day) => sum + day.takenCount, 0);
  const missed = counts.reduce((sum, day) => sum + day.missedCount, 0);
  return taken + missed === 0 ? null : Math.round((100 * taken) / (taken + missed));
}

/** Every window ends at `now`, so the figures stay true for a summary that has not changed. */
export function createPatientRow(summary: PatientSummary, now: number): PatientRow {
  const today = getLocalDate(now, summary.timezone);
  const startTimes = Object.values(summary.upcomingAppointmentTimes).filter(
    (startAt) => startAt + APPOINTMENT_DURATION_MS > now
  );
  return {
    ...summary,
    today,
    openFlags: [...summary.openFlags].sort(compareFlags),
    inactiveDayCount: countInactiveDays(summary, today),
    recentMoodMeans: listDates(addDays(today, 1 - SUMMARY_MOOD_DAY_COUNT), today).map(
      (date) => summary.dailyMoodMeans[date] ?? null
    ),
    adherencePercent: calculateRecentAdherence(summary, today),
    nextAppointmentAt: startTimes.length > 0 ? Math.min(...startTimes) : null,
  };
}
