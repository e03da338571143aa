import { DAY_MS } from '../core';
import type { QuestionnaireResponse } from '../questionnaire';
import type { RiskFlag } from '../risk-flag';

const SEEN_DISPLAY_DURATION_MS = 3 * DAY_MS;

export type SupportState = 'unsent' | 'waiting' | 'seen';

/** What Home says after an item-9 answer, from the newest PHQ-9 and the newest item-9 flag. */
export function getSupportState(
  response: Pick<QuestionnaireResponse, 'id' | 'item9' | 'receivedAt' | 'submittedAt'> | null,
  flag: Pick<RiskFlag, 'responseId' | 'acknowledgedAt' | 'answeredAt'> | null,
  now: number
): SupportState | null {
  const isAheadOfFlag =
    response?.item9 &&
    response.id !== flag?.responseId &&
    response.submittedAt >= (flag?.answeredAt ?? 0);
  if (isAheadOfFlag) return response.receivedAt === null ? 'unsent' : 'waiting';
  if (!flag) return null;
  if (flag.acknowledgedAt === null) return 'waiting';
  return now - flag.acknowledgedAt < SEEN_DISPLAY_DURATION_MS ? 'seen' : null;
}
