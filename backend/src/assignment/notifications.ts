import { randomUUID } from 'node:crypto';

import type { Patient } from '@seaglass/domain/patient';
import type { Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from '../core';
import { addNotification } from '../notification/add-notification';

const CASELOAD_TEXTS = {
  assigned: 'been assigned to you',
  reassigned: 'moved to another expert',
  archived: 'been archived',
};

/** The commit happens once, so a random id cannot list the event twice. */
export function addCareTeamEvent(
  context: BackendContext,
  transaction: Transaction,
  event: { userId: string; patientId: string | null; title: string; body: string; link: string }
): void {
  addNotification(context, transaction, {
    ...event,
    id: `team:${randomUUID()}`,
    kind: 'care_team',
  });
}

export function addCareTeamNotification(
  context: BackendContext,
  transaction: Transaction,
  patient: Patient
): void {
  addCareTeamEvent(context, transaction, {
    userId: patient.id,
    patientId: patient.id,
    title: 'Your care team has changed',
    body: patient.assignedExpertId
      ? 'Open Seaglass to see who you can talk to now.'
      : 'Your clinic is arranging someone new for you.',
    link: '/care',
  });
}

/** One notification for all of `patientIds`, so that moving a caseload is not a push a patient. */
export function addCaseloadNotification(
  context: BackendContext,
  transaction: Transaction,
  expertId: string,
  change: keyof typeof CASELOAD_TEXTS,
  patientIds: string[]
): void {
  const patientId = patientIds.length === 1 ? (patientIds[0] ?? null) : null;
  const subject = patientId ? 'A patient has' : `${patientIds.length} patients have`;
  addCareTeamEvent(context, transaction, {
    userId: expertId,
    patientId,
    title: 'Your patient list has changed',
    body: `${subject} ${CASELOAD_TEXTS[change]}.`,
    link: patientId && change === 'assigned' ? `/expert/patients/${patientId}` : '/expert/patients',
  });
}
