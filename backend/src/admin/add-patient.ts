import type { CareTeam } from '@seaglass/domain/absence';
import type { IssuedInvitation, PatientDetails } from '@seaglass/domain/admin';
import { getPatientPath, getPatientSummaryPath, getUserPath } from '@seaglass/domain/core';
import { type Patient, listSearchTerms } from '@seaglass/domain/patient';
import { createPatientSummary } from '@seaglass/domain/summary';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { addAssignment } from '../assignment/care-team';
import { type BackendContext, addAuditLogEntry } from '../core';
import { addDataKey } from '../encryption';
import { issueInvitation } from './invitations';
import { buildInvitedUser } from './users';

/**
 * Writes every document of a new patient. It only writes, so the caller checks first that the
 * address is free. The patient has the admin's time zone until profile set-up.
 */
export function addPatient(
  context: BackendContext,
  transaction: Transaction,
  admin: User,
  { displayName, email, dateOfBirth, phone }: PatientDetails,
  careTeam: CareTeam
): IssuedInvitation {
  const { firestore } = context;
  const profile = { displayName, email, timezone: admin.timezone };
  const user = buildInvitedUser(context, { ...profile, role: 'patient', licenceNumber: null });
  const patient: Patient = {
    ...profile,
    ...careTeam,
    id: user.id,
    patientId: user.id,
    status: 'invited',
    searchTerms: listSearchTerms(displayName, email),
    dateOfBirth,
    phone,
    pronouns: null,
    emergencyContact: null,
    consentVersion: null,
    isProfileComplete: false,
    hasHealthConsent: false,
    isSafetyPlanShared: false,
    createdAt: user.createdAt,
  };
  transaction.create(firestore.doc(getUserPath(user.id)), user);
  transaction.create(firestore.doc(getPatientPath(user.id)), patient);
  transaction.create(firestore.doc(getPatientSummaryPath(user.id)), createPatientSummary(patient));
  addDataKey(context, transaction, user.id);
  addAssignment(context, transaction, patient, admin);
  addAuditLogEntry(context, transaction, admin, user.id, 'changed');
  return issueInvitation(context, transaction, user);
}
