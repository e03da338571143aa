import { ANSWER_LABELS, type QuestionnaireResponse } from '@seaglass/domain/questionnaire';
import type { RiskFlag } from '@seaglass/domain/risk-flag';
import { usePatientTimeFormat } from './use-patient-time-format';

function describePreviousValue({ source, previousValue }: RiskFlag): string | null {
  if (source === 'mood_low_streak') return null;
  if (previousValue === null) return 'no previous answer';
  return source === 'phq9_item9'
    ? `previous answer “${ANSWER_LABELS[previousValue]}”`
    : `previous total ${previousValue}`;
}

/** One line with the flag's times and what preceded it. */
export function useFlagFacts(
  flag: RiskFlag,
  timezone: string,
  response?: QuestionnaireResponse
): string {
  const formatDateTime = usePatientTimeFormat(timezone);
  const facts = [
    `${flag.source === 'mood_low_streak' ? 'Logged' : 'Answered'}: ${formatDateTime(flag.answeredAt)}`,
    `arrived: ${formatDateTime(flag.createdAt)}`,
    flag.source === 'phq9_item9' && response && `total ${response.total}`,
    describePreviousValue(flag),
  ];
  return facts.filter(Boolean).join(' · ');
}
