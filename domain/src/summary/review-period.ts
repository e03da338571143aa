import { countLowDayTags, isLowDay, type DailyMood } from '../mood';
import type { QuestionnaireResponse, QuestionnaireType } from '../questionnaire';
import { addDays, countDaysBetween, getLocalDate, getTimestamp } from '../time';
import { getScoreChange, type ScoreChange } from './score-change';

/** The detail page reads this many days of moods and doses. */
export const RECORD_DAY_COUNT = 90;
export const DEFAULT_REVIEW_DAY_COUNT = 30;
const TOP_TAG_COUNT = 2;

/** The period that "Since the last visit" covers. Both dates are the patient's, and included. */
export interface ReviewPeriod {
  startAt: number;
  startDate: string;
  endDate: string;
  /** False when no appointment was completed in the last `RECORD_DAY_COUNT` days. */
  isSinceAppointment: boolean;
}

export function getReviewPeriod(
  lastAppointmentAt: number | null,
  timezone: string,
  now: number
): ReviewPeriod {
  const endDate = getLocalDate(now, timezone);
  if (lastAppointmentAt !== null) {
    const startDate = getLocalDate(lastAppointmentAt, timezone);
    if (countDaysBetween(startDate, endDate) < RECORD_DAY_COUNT) {
      return { startAt: lastAppointmentAt, startDate, endDate, isSinceAppointment: true };
    }
  }
  const startDate = addDays(endDate, 1 - DEFAULT_REVIEW_DAY_COUNT);
  const startAt = getTimestamp(startDate, '00:00', timezone);
  return { startAt, startDate, endDate, isSinceAppointment: false };
}

function isInReviewPeriod(localDate: string, period: ReviewPeriod): boolean {
  return localDate >= period.startDate && localDate <= period.endDate;
}

export interface ScoreReview {
  total: number;
  change: ScoreChange | null;
}

/**
 * Compares the period's latest total with the last one before the period, or else with its first.
 * Returns null when the period has no response of `type`.
 */
export function reviewScores(
  type: QuestionnaireType,
  responses: readonly Pick<QuestionnaireResponse, 'type' | 'total' | 'submittedAt'>[],
  period: ReviewPeriod
): ScoreReview | null {
  const [latest, ...earlier] = responses
    .filter((response) => response.type === type)
    .sort((first, second) => second.submittedAt - first.submittedAt);
  if (!latest || latest.submittedAt <= period.startAt) return null;
  const baseline =
    earlier.find((response) => response.submittedAt <= period.startAt) ??
    earlier[earlier.length - 1];
  return {
    total: latest.total,
    change: getScoreChange(type, latest.total, baseline?.total ?? null),
  };
}

export interface MoodReview {
  loggedDayCount: number;
  lowDayCount: number;
  /** The most frequent tags of the low days. */
  topTags: string[];
}

export function reviewMoods(days: readonly DailyMood[], period: ReviewPeriod): MoodReview {
  const periodDays = days.filter((day) => isInReviewPeriod(day.localDate, period));
  return {
    loggedDayCount: periodDays.length,
    lowDayCount: periodDays.filter(isLowDay).length,
    topTags: countLowDayTags(periodDays)
      .slice(0, TOP_TAG_COUNT)
      .map(({ tag }) => tag),
  };
}
