import {
  ANSWER_LABELS,
  QUESTIONNAIRES,
  type QuestionnaireResponse,
  scoreQuestionnaire,
} from '../questionnaire';
import type { RiskFinding } from './risk-flag';

/** `previous` is the preceding response of the same type. */
export function listResponseFindings(
  response: QuestionnaireResponse,
  previous: QuestionnaireResponse | null
): RiskFinding[] {
  const { id, type, answers, item9, total, band, submittedAt } = response;
  return scoreQuestionnaire(type, answers).flagSources.map((source) => {
    const measure =
      source === 'phq9_item9' && item9 !== null
        ? {
            detail: `PHQ-9 item 9 answered “${ANSWER_LABELS[item9]}”`,
            value: item9,
            previousValue: previous?.item9 ?? null,
          }
        : {
            detail: `${QUESTIONNAIRES[type].name} total of ${total} (${band.toLowerCase()})`,
            value: total,
            previousValue: previous?.total ?? null,
          };
    return {
      id: `${id}_${source}`,
      source,
      ...measure,
      responseId: id,
      streakEndDate: null,
      answeredAt: submittedAt,
    };
  });
}
