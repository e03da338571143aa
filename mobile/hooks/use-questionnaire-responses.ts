import type { QuestionnaireResponse, QuestionnaireType } from '@seaglass/domain/questionnaire';

import type { Page } from '@/stores/core/live-data';
import { createUnsentResponse, mergeResponses } from '@/stores/questionnaire-store';

import { type LiveResult, useLiveData } from './use-live-data';
import { usePatientStores } from './use-patient';
import { useQueuedItems } from './use-queued-items';

function useUnsentResponses(type: QuestionnaireType): QuestionnaireResponse[] {
  const { questionnaire, patientId } = usePatientStores();
  return useQueuedItems(questionnaire.queue)
    .filter((item) => item.payload.type === type)
    .map((item) => createUnsentResponse(item.payload, patientId));
}

/** The newest response, or null when there is none. `receivedAt` is null while it is queued. */
export function useLatestResponse(
  type: QuestionnaireType
): LiveResult<QuestionnaireResponse | null> {
  const result = useLiveData(usePatientStores().questionnaire.latest[type]);
  const [latestResponse] = mergeResponses(useUnsentResponses(type), result.data ?? []);
  return { ...result, data: latestResponse ?? (result.data && null) };
}

/** Newest first, queued responses included. */
export function useResponseHistory(
  type: QuestionnaireType
): LiveResult<Page<QuestionnaireResponse>> & { loadMore(): void } {
  const history = usePatientStores().questionnaire.history[type];
  const result = useLiveData(history);
  const items = mergeResponses(useUnsentResponses(type), result.data?.items ?? []);
  const isKnown = result.data !== undefined || items.length > 0;
  const data = isKnown ? { items, hasMore: result.data?.hasMore ?? false } : undefined;
  return { ...result, data, loadMore: history.loadMore };
}
