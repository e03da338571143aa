import type { SafetyPlan, SafetyPlanEdit } from '@seaglass/domain/safety-plan';

import { createSafetyPlanService } from '@/services/safety-plan-service';

import { type LiveData, createLiveData } from './core/live-data';
import type { OutboxQueue } from './core/outbox-types';
import type { PatientContext } from './core/patient-context';
import type { PortalContext } from './portal-stores';

export interface SafetyPlanStore {
  confirmedPlan: LiveData<SafetyPlan>;
  queue: OutboxQueue<SafetyPlanEdit>;
  /** Resolves when the edit is on disk. */
  saveSection(edit: Omit<SafetyPlanEdit, 'editedAt'>): Promise<void>;
  setSharing(isShared: boolean): Promise<unknown>;
}

export function createSafetyPlanStore(context: PatientContext): SafetyPlanStore {
  const { dependencies, patientId, cache, outbox, session } = context;
  const service = createSafetyPlanService(dependencies.server, patientId);
  const confirmedPlan = createLiveData(service.subscribeToPlan, { cache, key: 'safetyPlan' });
  // Retained for the whole session, so that the plan is cached before it is first needed offline.
  session.onClose(confirmedPlan.retain());

  const queue = outbox.register<SafetyPlanEdit>({
    kind: 'safetyPlan',
    schemaVersion: 1,
    async send(edit) {
      const plan = await service.saveEdit(edit);
      confirmedPlan.updateData((current) => (current.revision > plan.revision ? current : plan));
    },
    describe: ({ entries }) => ({
      title: 'A step of your safety plan',
      text: entries.map(({ text, phone }) => (phone ? `${text}: ${phone}` : text)).join('\n'),
    }),
  });

  return {
    confirmedPlan,
    queue,
    saveSection: (edit) =>
      queue.enqueue({ ...edit, editedAt: dependencies.clock.getCurrentTime() }),
    setSharing: service.setSharing,
  };
}

/** For the portal. The caller keeps the result only while the plan is open. */
export function openSharedSafetyPlan(
  { dependencies }: PortalContext,
  patientId: string
): LiveData<SafetyPlan> {
  return createLiveData(createSafetyPlanService(dependencies.server, patientId).subscribeToPlan);
}
