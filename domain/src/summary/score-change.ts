import { QUESTIONNAIRES, type QuestionnaireType } from '../questionnaire';

export interface ScoreChange {
  /** Positive when the total rose. */
  difference: number;
  /** True when the difference exceeds the questionnaire's measurement error. */
  isReliable: boolean;
}

/** Returns null when there is no `previousTotal` to compare with. */
export function getScoreChange(
  type: QuestionnaireType,
  total: number,
  previousTotal: number | null
): ScoreChange | null {
  if (previousTotal === null) return null;
  const difference = total - previousTotal;
  return { difference, isReliable: Math.abs(difference) >= QUESTIONNAIRES[type].reliableChange };
}

/** Returns "up 5", "down 2" or "unchanged". */
export function formatScoreChange({ difference }: ScoreChange): string {
  if (difference === 0) return 'unchanged';
  return `${difference > 0 ? 'up' : 'down'} ${Math.abs(difference)}`;
}
