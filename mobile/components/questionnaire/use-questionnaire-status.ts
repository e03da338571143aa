import {
  getNextDueDate,
  isQuestionnaireDue,
  type QuestionnaireResponse,
  type QuestionnaireType,
} from '@seaglass/domain/questionnaire';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocalTime } from '@/hooks/use-local-time';
import { useLatestResponse } from '@/hooks/use-questionnaire-responses';

export type QuestionnaireStatus =
  | { kind: 'loading' }
  | { kind: 'due'; lastSubmittedAt: number | null }
  | { kind: 'done'; response: QuestionnaireResponse; nextDueDate: string };

export function useQuestionnaireStatus(type: QuestionnaireType): QuestionnaireStatus {
  const { data: response, error } = useLatestResponse(type);
  const { now, timezone } = useLocalTime();
  const isOnline = useIsOnline();
  if (response === undefined && isOnline && !error) return { kind: 'loading' };
  // An unreachable history counts as due: an extra response is harmless, and a missed one is not.
  if (!response || isQuestionnaireDue(response.submittedAt, timezone, now)) {
    return { kind: 'due', lastSubmittedAt: response?.submittedAt ?? null };
  }
  return { kind: 'done', response, nextDueDate: getNextDueDate(response.submittedAt, timezone) };
}

export function isResponseUnsent(status: QuestionnaireStatus): boolean {
  return status.kind === 'done' && status.response.receivedAt === null;
}

export function isQuestionnairePending(status: QuestionnaireStatus): boolean {
  return status.kind === 'due' || isResponseUnsent(status);
}
