import {
  type SafetyPlan,
  applySafetyPlanEdit,
  createEmptySafetyPlan,
} from '@seaglass/domain/safety-plan';

import { type LiveResult, useLiveData } from '@/hooks/use-live-data';
import { usePatientStores } from '@/hooks/use-patient';
import { useQueuedItems } from '@/hooks/use-queued-items';

interface SafetyPlanState {
  /** The confirmed plan with the queued edits applied. */
  result: LiveResult<SafetyPlan>;
  confirmedRevision: number;
  hasQueuedEdits: boolean;
}

export function useSafetyPlan(): SafetyPlanState {
  const { safetyPlan, patientId } = usePatientStores();
  const confirmed = useLiveData(safetyPlan.confirmedPlan);
  const edits = useQueuedItems(safetyPlan.queue)
    .filter(({ failureMessage }) => failureMessage === null)
    .map(({ payload }) => payload);
  const hasQueuedEdits = edits.length > 0;
  const data = hasQueuedEdits
    ? edits.reduce(applySafetyPlanEdit, confirmed.data ?? createEmptySafetyPlan(patientId))
    : confirmed.data;
  return {
    result: { ...confirmed, data },
    confirmedRevision: confirmed.data?.revision ?? 0,
    hasQueuedEdits,
  };
}
