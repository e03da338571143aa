import { getCurrentAbsence } from '@seaglass/domain/absence';
import { COLLECTIONS, getUserPath } from '@seaglass/domain/core';
import { getLocalDate } from '@seaglass/domain/time';
import type { User } from '@seaglass/domain/user';

import { readUser } from '../admin/users';
import { type BackendContext, defineJob, forEachDocument, runSteps } from '../core';
import { syncCareTeams, syncExpertPatients } from './sync-care-teams';
import { alertUncoveredAbsences } from './uncovered-absences';

function hasAbsenceEnded(expert: User | null, now: number): boolean {
  return !!expert?.absence && expert.absence.endDate < getLocalDate(now, expert.timezone);
}

function clearEndedAbsence(context: BackendContext, expertId: string, now: number): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    if (!hasAbsenceEnded(await readUser(context, expertId, transaction), now)) return;
    transaction.update(context.firestore.doc(getUserPath(expertId)), { absence: null });
  });
}

async function applyExpertAbsence(context: BackendContext, expert: User): Promise<void> {
  const now = context.clock.getCurrentTime();
  if (hasAbsenceEnded(expert, now)) await clearEndedAbsence(context, expert.id, now);
  if (expert.status === 'inactive') {
    await syncExpertPatients(context, expert.id);
  } else if (getCurrentAbsence(expert, now)) {
    // The job's first step has already read the patients whose `expertAbsence` is set.
    const patients = context.firestore.collection(COLLECTIONS.patients);
    const assignedPatients = patients.where('assignedExpertId', '==', expert.id);
    await syncCareTeams(context, assignedPatients.where('expertAbsence', '==', null));
  }
}

/** Starts and ends cover. It also completes a deactivation or an absence whose call was cut short. */
export const applyAbsences = defineJob({
  name: 'applyAbsences',
  schedule: 'every 5 minutes',
  run(context) {
    const patients = context.firestore.collection(COLLECTIONS.patients);
    const experts = context.firestore.collection(COLLECTIONS.users).where('role', '==', 'expert');
    return runSteps([
      // Ordering by a nested field selects the patients whose `expertAbsence` is not null.
      () => syncCareTeams(context, patients.orderBy('expertAbsence.endDate')),
      () => forEachDocument<User>(experts, (expert) => applyExpertAbsence(context, expert)),
      () => alertUncoveredAbsences(context),
    ]);
  },
});
