import {
  QUESTIONNAIRES,
  type QuestionnaireResponse,
  type QuestionnaireType,
  scoreQuestionnaire,
} from '@seaglass/domain/questionnaire';
import { addDays, getTimestamp } from '@seaglass/domain/time';

import type { PatientProfile } from './patient-profiles';
import { type SeededClinic, getSeededInteger } from './seeded-clinic';

/** PHQ-9's ninth item stays 0, so that a reviewer's own answer is the only urgent flag. */
const MAX_ANSWERED_ITEM_COUNT = 8;

function distributeTotal(type: QuestionnaireType, total: number, key: string): number[] {
  const { items } = QUESTIONNAIRES[type];
  const answeredCount = Math.min(items.length, MAX_ANSWERED_ITEM_COUNT);
  const offset = getSeededInteger(key, answeredCount);
  return items.map((_, index) =>
    index < answeredCount
      ? Math.floor((total + ((index + offset) % answeredCount)) / answeredCount)
      : 0
  );
}

/** Returns one response a week, oldest first. */
export function buildResponses(
  clinic: SeededClinic,
  profile: PatientProfile,
  type: QuestionnaireType
): QuestionnaireResponse[] {
  return profile.totals[type].map((expectedTotal, index, totals) => {
    const ageDays = profile.responseAgeDays[type] + 7 * (totals.length - 1 - index);
    const localDate = addDays(clinic.today, -ageDays);
    const submittedAt = Math.min(getTimestamp(localDate, '07:40', clinic.timezone), clinic.now);
    const answers = distributeTotal(type, expectedTotal, `${profile.id} ${type} ${index}`);
    const { total, band, item9 } = scoreQuestionnaire(type, answers);
    return {
      id: `${type}_${localDate}`,
      patientId: profile.id,
      type,
      answers,
      total,
      band,
      item9,
      submittedAt,
      receivedAt: submittedAt,
    };
  });
}
