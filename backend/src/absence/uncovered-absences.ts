import { getCurrentAbsence, needsCover } from '@seaglass/domain/absence';
import { getNotificationsPath } from '@seaglass/domain/core';
import { getLocalDate } from '@seaglass/domain/time';
import { type User, isActiveAdmin } from '@seaglass/domain/user';

import { createPatientQuery } from '../admin/list-patients';
import { countDocuments } from '../admin/queries';
import { listUsersByRole } from '../admin/users';
import { type BackendContext, readDocument, runSteps } from '../core';
import { addNotification } from '../notification/add-notification';

const ALERT_BODY = 'An expert’s absence has no cover. Please assign a covering expert.';

/** Lists the experts who have patients and an absence that nobody covers. */
export async function listUncoveredExperts(context: BackendContext): Promise<User[]> {
  const experts = await listUsersByRole(context, 'expert');
  const candidates = experts.filter((expert) => needsCover(expert, experts));
  const patientCounts = await Promise.all(
    candidates.map(({ id }) => countDocuments(createPatientQuery(context, { expertId: id })))
  );
  return candidates.filter((_, index) => patientCounts[index]);
}

/** The id repeats for a planned absence and changes daily during one, which sets the frequency. */
function getAlertId(expert: User, now: number): string {
  const period = getCurrentAbsence(expert, now)
    ? getLocalDate(now, expert.timezone)
    : `planned:${expert.absence?.startDate}`;
  return `cover:${expert.id}:${period}`;
}

function alertAdmins(context: BackendContext, expert: User): Promise<void> {
  const id = getAlertId(expert, context.clock.getCurrentTime());
  return context.firestore.runTransaction(async (transaction) => {
    const admins = (await listUsersByRole(context, 'admin', transaction)).filter(isActiveAdmin);
    const storedAlerts = await Promise.all(
      admins.map((admin) =>
        readDocument(context, `${getNotificationsPath(admin.id)}/${id}`, transaction)
      )
    );
    for (const admin of admins.filter((_, index) => !storedAlerts[index])) {
      addNotification(context, transaction, {
        id,
        userId: admin.id,
        patientId: null,
        kind: 'care_team',
        title: 'An absence needs cover',
        body: ALERT_BODY,
        link: '/admin/assignments?tab=cover',
        email: { paragraphs: [ALERT_BODY] },
      });
    }
  });
}

export async function alertUncoveredAbsences(context: BackendContext): Promise<void> {
  const experts = await listUncoveredExperts(context);
  await runSteps(experts.map((expert) => () => alertAdmins(context, expert)));
}
