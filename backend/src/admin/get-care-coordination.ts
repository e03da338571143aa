import { randomUUID } from 'node:crypto';

import { getCurrentAbsence } from '@seaglass/domain/absence';
import {
  COORDINATION_WINDOW_DAY_COUNT,
  type CoordinationSection,
  NO_EXPERT_FILTER,
  getCareCoordinationContract,
} from '@seaglass/domain/admin';
import type { Appointment } from '@seaglass/domain/appointment';
import { COLLECTIONS, DAY_MS, groupBy } from '@seaglass/domain/core';
import { hasActiveExpert, isAlertOverdue } from '@seaglass/domain/notification';
import type { Patient } from '@seaglass/domain/patient';
import type { RiskFlag } from '@seaglass/domain/risk-flag';
import { getTimestamp } from '@seaglass/domain/time';

import { listUncoveredExperts } from '../absence/uncovered-absences';
import { type BackendContext, defineCallable, readQuery } from '../core';
import type { Invitation } from '../invitation';
import type { NotificationDelivery } from '../notification/notification-delivery';
import { type CoordinationFact, buildSection, readSection } from './coordination-sections';
import { createPatientQuery } from './list-patients';
import { readDocumentsById } from './queries';
import { listUsersByRole } from './users';

/** One item a patient. A flag's id, source and value stay here, because each reveals a result. */
async function readOverdueFlags(
  context: BackendContext,
  now: number
): Promise<CoordinationSection> {
  const query = context.firestore.collectionGroup('riskFlags').where('status', '==', 'open');
  const flagsByPatient = groupBy(await readQuery<RiskFlag>(query), (flag) => flag.patientId);
  const patients = await readDocumentsById<Patient>(context, COLLECTIONS.patients, [
    ...flagsByPatient.keys(),
  ]);
  const experts = await listUsersByRole(context, 'expert');

  const facts = [...patients.values()].flatMap((patient) => {
    const flags = (flagsByPatient.get(patient.id) ?? []).filter(
      (flag) => isAlertOverdue(flag, now) || !hasActiveExpert(patient, experts)
    );
    if (flags.length === 0) return [];
    const timestamp = Math.min(...flags.map((flag) => flag.createdAt));
    const isUrgent = flags.some((flag) => flag.source === 'phq9_item9');
    return { id: patient.id, userId: patient.id, timestamp, isUrgent };
  });
  facts.sort(
    (first, second) =>
      Number(second.isUrgent) - Number(first.isUrgent) || first.timestamp - second.timestamp
  );
  return buildSection(context, facts);
}

async function readUncoveredAbsences(
  context: BackendContext,
  now: number
): Promise<CoordinationSection> {
  const facts = (await listUncoveredExperts(context)).flatMap((expert) => {
    if (!expert.absence) return [];
    const timestamp = getTimestamp(expert.absence.startDate, '12:00', expert.timezone);
    const isUrgent = getCurrentAbsence(expert, now) !== null;
    return { id: expert.id, userId: expert.id, timestamp, isUrgent };
  });
  return buildSection(
    context,
    facts.sort((first, second) => first.timestamp - second.timestamp)
  );
}

function createAppointmentFact({ id, patientId, startAt }: Appointment): CoordinationFact {
  return { id, userId: patientId, timestamp: startAt };
}

export const getCareCoordination = defineCallable(getCareCoordinationContract, async (context) => {
  const { firestore } = context;
  const now = context.clock.getCurrentTime();
  const windowStart = now - COORDINATION_WINDOW_DAY_COUNT * DAY_MS;
  const appointments = firestore.collection(COLLECTIONS.appointments);

  const [
    overdueFlags,
    uncoveredAbsences,
    unassignedPatients,
    unansweredRequests,
    noShows,
    unusedInvitations,
    failedDeliveries,
  ] = await Promise.all([
    readOverdueFlags(context, now),
    readUncoveredAbsences(context, now),
    readSection<Patient>(
      context,
      createPatientQuery(context, { expertId: NO_EXPERT_FILTER }).orderBy('displayName'),
      ({ id, createdAt }) => ({ id, userId: id, timestamp: createdAt })
    ),
    readSection(
      context,
      appointments.where('status', '==', 'requested').orderBy('startAt'),
      createAppointmentFact
    ),
    readSection(
      context,
      appointments
        .where('status', '==', 'no_show')
        .where('startAt', '>=', windowStart)
        .orderBy('startAt', 'desc'),
      createAppointmentFact
    ),
    readSection<Invitation>(
      context,
      firestore.collection(COLLECTIONS.invitations).orderBy('expiresAt'),
      ({ id, expiresAt }) => ({ id, userId: id, timestamp: expiresAt })
    ),
    readSection<NotificationDelivery>(
      context,
      firestore
        .collection(COLLECTIONS.notificationDeliveries)
        // An e-mail is retried for days, and an outage must show before that.
        .where('status', 'in', ['failed', 'retrying'])
        .where('createdAt', '>=', windowStart)
        .orderBy('createdAt', 'desc'),
      // A delivery's own id names its cause, such as a medication change.
      ({ userId, createdAt }) => ({ id: randomUUID(), userId, timestamp: createdAt })
    ),
  ]);
  return {
    overdueFlags,
    uncoveredAbsences,
    unassignedPatients,
    unansweredRequests,
    noShows,
    unusedInvitations,
    failedDeliveries,
  };
});
