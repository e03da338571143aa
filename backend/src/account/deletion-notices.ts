import { hasActiveExpert } from '@seaglass/domain/notification';
import type { Patient } from '@seaglass/domain/patient';
import type { RiskFlag } from '@seaglass/domain/risk-flag';
import { isActiveAdmin } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { listStaffUsers } from '../admin/users';
import type { BackendContext, PendingWrites } from '../core';
import { addNotification } from '../notification/add-notification';

/** These texts reach lock screens and mailboxes. Only `detail` names the patient or a flag. */
const ROUTINE_TEXT = {
  kind: 'care_team',
  title: 'Your patient list has changed',
  body: 'A patient has deleted their account.',
} as const;
const URGENT_TEXT = {
  kind: 'risk_flag',
  title: 'Your review is needed',
  body: 'A patient has deleted their account. Please read the notice in the portal.',
} as const;

/** The record closes with the account, so the notice carries what a follow-up needs. */
function describeContacts({ phone, email, emergencyContact }: Patient): string {
  const ownContact = `Contact: ${phone ?? email}.`;
  if (!emergencyContact) return ownContact;
  return `${ownContact} Emergency contact: ${emergencyContact.name}, ${emergencyContact.phone}.`;
}

/** Tells the patient's experts, and the admins when a flag is open and no expert is available. */
export async function prepareDeletionNotices(
  context: BackendContext,
  transaction: Transaction,
  patient: Patient,
  openFlags: RiskFlag[]
): Promise<PendingWrites> {
  const hasOpenFlag = openFlags.length > 0;
  const staff = hasOpenFlag ? await listStaffUsers(context, transaction) : [];
  const admins = hasActiveExpert(patient, staff) ? [] : staff.filter(isActiveAdmin);
  const text = hasOpenFlag ? URGENT_TEXT : ROUTINE_TEXT;

  const summary = `${patient.displayName} deleted their account`;
  const findings = openFlags.map((flag) => flag.detail).join('; ');
  const contacts = describeContacts(patient);
  const expertDetail = hasOpenFlag
    ? `${summary} while a flag was open: ${findings}. ${contacts}`
    : `${summary}. No flag was open.`;
  const adminDetail = `${summary} while a flag was open, and no expert is available. ${contacts}`;

  function addNotice(userId: string, role: 'expert' | 'admin', detail: string): void {
    addNotification(context, transaction, {
      ...text,
      id: `deletion_${patient.id}`,
      userId,
      patientId: patient.id,
      detail,
      link: `/${role}/notifications`,
      email: { paragraphs: [text.body] },
    });
  }

  return () => {
    for (const expertId of patient.expertIds) addNotice(expertId, 'expert', expertDetail);
    for (const { id } of admins) addNotice(id, 'admin', adminDetail);
  };
}
