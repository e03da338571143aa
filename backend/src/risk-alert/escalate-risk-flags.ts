import { COLLECTIONS, getPatientDocumentPath } from '@seaglass/domain/core';
import { getNextAlertAt, hasAvailableExpert, isAlertOverdue } from '@seaglass/domain/notification';
import type { RiskFlag } from '@seaglass/domain/risk-flag';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import {
  type BackendContext,
  defineJob,
  defineTrigger,
  forEachDocument,
  readDocument,
  readQuery,
  runPatientTransaction,
} from '../core';
import { addNotification } from '../notification/add-notification';
import { createAlertEvent } from './alert-events';

function readActiveAdmins(context: BackendContext, transaction: Transaction): Promise<User[]> {
  const users = context.firestore.collection(COLLECTIONS.users);
  const query = users.where('role', '==', 'admin').where('status', '==', 'active');
  return readQuery<User>(query, transaction);
}

function getDueStepAt(flag: RiskFlag | null, now: number): number | null {
  const stepAt = flag?.status === 'open' ? flag.nextAlertAt : null;
  return stepAt !== null && stepAt <= now ? stepAt : null;
}

/** The alerts and the new `nextAlertAt` share one commit, so a step alerts exactly once. */
async function escalateRiskFlag(
  context: BackendContext,
  { id, patientId }: RiskFlag
): Promise<void> {
  const path = getPatientDocumentPath(patientId, 'riskFlags', id);
  await runPatientTransaction(context, patientId, async (transaction, patient) => {
    const now = context.clock.getCurrentTime();
    const flag = await readDocument<RiskFlag>(context, path, transaction);
    const stepAt = getDueStepAt(flag, now);
    if (!flag || stepAt === null) return;

    const adminAlertType = hasAvailableExpert(patient) ? 'overdue' : 'unassigned';
    const shouldAlertAdmins = adminAlertType === 'unassigned' || isAlertOverdue(flag, now);
    const admins = shouldAlertAdmins ? await readActiveAdmins(context, transaction) : [];
    // The commit that started the count has already alerted the experts.
    const expertIds = stepAt === flag.alertsStartedAt ? [] : patient.expertIds;

    const events = [
      ...expertIds.map((expertId) => createAlertEvent('reminder', expertId, flag, stepAt)),
      ...admins.map((admin) => createAlertEvent(adminAlertType, admin.id, flag, stepAt)),
    ];
    events.forEach((event) => addNotification(context, transaction, event));
    transaction.update(context.firestore.doc(path), { nextAlertAt: getNextAlertAt(flag, now) });
  });
}

/** A flag with no available expert is due when it is written, and must not wait for the job. */
export const escalateUnassignedRiskFlag = defineTrigger<RiskFlag>({
  name: 'escalateUnassignedRiskFlag',
  document: getPatientDocumentPath('{patientId}', 'riskFlags', '{flagId}'),
  event: 'written',
  async handle(context, { after: flag }) {
    if (flag && flag.nextAlertAt === flag.alertsStartedAt) await escalateRiskFlag(context, flag);
  },
});

export const escalateRiskFlags = defineJob({
  name: 'escalateRiskFlags',
  schedule: 'every 1 minutes',
  run(context) {
    const dueFlags = context.firestore
      .collectionGroup('riskFlags')
      .where('nextAlertAt', '<=', context.clock.getCurrentTime())
      .orderBy('nextAlertAt');
    return forEachDocument<RiskFlag>(dueFlags, (flag) => escalateRiskFlag(context, flag));
  },
});
