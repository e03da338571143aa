import { AppError, getErrorReason, getPatientDocumentPath } from '@seaglass/domain/core';
import {
  SAFETY_PLAN_ID,
  type SafetyPlan,
  type SafetyPlanEdit,
  applySafetyPlanEdit,
  createEmptySafetyPlan,
  getSectionLimits,
  setSafetyPlanSharingContract,
} from '@seaglass/domain/safety-plan';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export interface SafetyPlanService {
  /** Reports an empty plan until one is stored. */
  subscribeToPlan(observer: Observer<SafetyPlan>): Unsubscribe;
  /** Resolves with the stored plan. Repeating an edit changes nothing. */
  saveEdit(edit: SafetyPlanEdit): Promise<SafetyPlan>;
  setSharing(isShared: boolean): Promise<unknown>;
}

export function createSafetyPlanService(
  server: ServerClient,
  patientId: string
): SafetyPlanService {
  const path = getPatientDocumentPath(patientId, 'safetyPlans', SAFETY_PLAN_ID);
  const emptyPlan = createEmptySafetyPlan(patientId);

  async function readPlan(): Promise<SafetyPlan> {
    return (await server.getDocument<SafetyPlan>(path)) ?? emptyPlan;
  }

  return {
    subscribeToPlan: ({ onData, onError }) =>
      server.subscribeToDocument<SafetyPlan>(path, {
        onData: (plan) => onData(plan ?? emptyPlan),
        onError,
      }),
    async saveEdit(edit) {
      const storedPlan = await readPlan();
      const plan = applySafetyPlanEdit(storedPlan, edit);
      if (plan === storedPlan) return plan;
      const { maxCount } = getSectionLimits(edit.sectionKey);
      if (plan[edit.sectionKey].length > maxCount) {
        throw new AppError('invalid_input', `The merged section exceeds ${maxCount} entries`, {
          userMessage: `You changed this step on another phone too, and it holds up to ${maxCount} entries. Remove some from your plan, then retry.`,
        });
      }
      try {
        await server.setDocument(path, plan);
      } catch (error) {
        // The rules deny the write when another phone took this revision after the read.
        const isSuperseded =
          getErrorReason(error) === 'permission_denied' &&
          (await readPlan()).revision !== storedPlan.revision;
        throw isSuperseded ? new AppError('unavailable', 'The revision changed') : error;
      }
      return plan;
    },
    setSharing: (isShared) => server.call(setSafetyPlanSharingContract, { isShared }),
  };
}
