import { COMPANION_CONSENT_ID, type CompanionConsent } from '@seaglass/domain/companion';
import { DAY_MS, HOUR_MS, getPatientPath } from '@seaglass/domain/core';

import { encryptChatMessage } from '../../backend/src/companion/chat-storage';
import type { BackendContext } from '../../backend/src/core';
import { readDataKey } from '../../backend/src/encryption';
import { buildSafetyPlan } from '../builders/safety-plans';
import { type SeededClinic, storePatientDocuments } from './seeded-clinic';

/** Sam has a chat and a private safety plan. Jon shares a safety plan. */
export async function seedCompanion(context: BackendContext, { now }: SeededClinic): Promise<void> {
  const patientId = 'sam-rivera';
  const createdAt = now - 14 * HOUR_MS;
  const dataKey = await readDataKey(context, patientId);
  const consent: CompanionConsent = {
    id: COMPANION_CONSENT_ID,
    patientId,
    acceptedAt: createdAt,
    withdrawnAt: null,
  };
  await storePatientDocuments(context, 'privateState', [consent]);
  await storePatientDocuments(context, 'chatMessages', [
    encryptChatMessage(dataKey, {
      id: 'seed',
      patientId,
      role: 'user',
      text: "I keep replaying a meeting from work and can't switch off.",
      suggestion: 'none',
      createdAt,
    }),
    encryptChatMessage(dataKey, {
      id: 'seed_reply',
      patientId,
      role: 'assistant',
      text: 'That sounds tiring. Slowing your body down can help your mind follow. Would you like to try?',
      suggestion: 'breathing',
      createdAt: createdAt + 1,
    }),
  ]);
  await storePatientDocuments(context, 'safetyPlans', [
    buildSafetyPlan(patientId, now - 12 * DAY_MS),
    buildSafetyPlan('jon-weber', now - 20 * DAY_MS),
  ]);
  await context.firestore.doc(getPatientPath('jon-weber')).update({ isSafetyPlanShared: true });
}
