import { getPatientDocumentPath } from '@seaglass/domain/core';
import { getNextAlertAt, hasActiveExpert, isAlertOverdue } from '@seaglass/domain/notification';
import type { RiskFlag } from '@seaglass/domain/risk-flag';
import { isActiveAdmin } from '@seaglass/domain/user';

import { listStaffUsers } from '../admin/users';
import {
  type BackendContext,
  createDueQuery,
  defineJob,
  defineTrigger,
  forEachDocument,
  readDocument,
  runPatientTransaction,
} from '../core';
import { addNotification } from '../notification/add-notification';
import { createAlertEvent } from './alert-events';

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

    const staff = await listStaffUsers(context, transaction);
    const adminAlertType = hasActiveExpert(patient, staff) ? 'overdue' : 'unassigned';
    const shouldAlertAdmins = adminAlertType === 'unassigned' || isAlertOverdue(flag, now);
    const admins = shouldAlertAdmins ? staff.filter(isActiveAdmin) : [];
    // The commit that started the count has already alerted the experts.
    const isReminderDue = now >= getNextAlertAt(flag, flag.alertsStartedAt);
    const expertIds = isReminderDue ? patient.expertIds : [];

    const events = [
      ...expertIds.map((expertId) => createAlertEvent('reminder', expertId, flag, stepAt)),
      ...admins.map((admin) => createAlertEvent(adminAlertType, admin.id, flag, stepAt)),
    ];
    events.forEach((event) => addNotification(context, transaction, event));
    transaction.update(context.firestore.doc(path), { nextAlertAt: getNextAlertAt(flag, now) });
  });
}

/** The first step alerts the admins when no expert can respond, and must not wait for the job. */
export const startRiskFlagEscalation = defineTrigger<RiskFlag>({
  name: 'startRiskFlagEscalation',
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
    const dueFlags = createDueQuery(
      context,
      context.firestore.collectionGroup('riskFlags'),
      'nextAlertAt'
    );
    return forEachDocument<RiskFlag>(dueFlags, (flag) => escalateRiskFlag(context, flag));
  },
});
