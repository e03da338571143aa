import { type SafetyPlan, createEmptySafetyPlan } from '@seaglass/domain/safety-plan';

export function buildSafetyPlan(patientId: string, updatedAt: number): SafetyPlan {
  return {
    ...createEmptySafetyPlan(patientId),
    warningSigns: ['I stop answering messages', 'I lie awake replaying the day'],
    copingActions: ['Take a warm shower', 'Walk around the block with music on'],
    distractions: ['The café on Harbor Lane', 'Watching football with Leo'],
    supportContacts: [{ name: 'Maya (sister)', phone: '(212) 555-0142' }],
    professionalContacts: [{ name: 'Harbor Lane Clinic', phone: '(212) 555-0100' }],
    safetyMeasures: ['Maya keeps my spare medication'],
    revision: 1,
    updatedAt,
  };
}
