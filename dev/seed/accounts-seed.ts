import type { ConsentRecord } from '@seaglass/domain/consent';
import {
  CLINIC_CONFIG_PATH,
  COLLECTIONS,
  DAY_MS,
  getPatientPath,
  getPatientSummaryPath,
  getUserPath,
} from '@seaglass/domain/core';
import type { Assignment, Patient } from '@seaglass/domain/patient';
import { createPatientSummary } from '@seaglass/domain/summary';
import { getLocalDate } from '@seaglass/domain/time';

import { getConsentRecordId } from '../../backend/src/consent/accept-consent';
import type { BackendContext } from '../../backend/src/core';
import { addDataKey } from '../../backend/src/encryption';
import { addInvitation } from '../../backend/src/invitation';
import { buildPatient, buildUser, defaultClinicConfig } from '../builders/accounts';
import { type PatientProfile, getPatientEmail, patientProfiles } from './patient-profiles';
import { type SeededClinic, storePatientDocuments } from './seeded-clinic';
import { admin, primaryExpert, secondExpert } from './staff-profiles';

const BEFORE_FIRST_SIGN_IN: Partial<Patient> = {
  status: 'invited',
  pronouns: null,
  phone: null,
  consentVersion: null,
  isProfileComplete: false,
};

async function seedPatient(
  context: BackendContext,
  profile: PatientProfile,
  index: number
): Promise<Patient> {
  const { firestore } = context;
  const { id, displayName, dateOfBirth, pronouns, expert, historyDayCount } = profile;
  const isInvited = historyDayCount === null;
  const createdAt = context.clock.getCurrentTime() - (historyDayCount ?? 1) * DAY_MS;
  const user = buildUser('patient', {
    id,
    displayName,
    email: getPatientEmail(profile),
    status: isInvited ? 'invited' : 'active',
    createdAt,
  });
  const patient = buildPatient(user, expert, {
    dateOfBirth,
    pronouns,
    phone: `(212) 555-0${142 + index}`,
    emergencyContact: profile.emergencyContact ?? null,
    ...(isInvited && BEFORE_FIRST_SIGN_IN),
  });

  await firestore.runTransaction(async (transaction) => {
    transaction.set(firestore.doc(getUserPath(id)), user);
    transaction.set(firestore.doc(getPatientPath(id)), patient);
    transaction.set(firestore.doc(getPatientSummaryPath(id)), {
      ...createPatientSummary(patient),
      activatedAt: isInvited ? null : createdAt,
    });
    addDataKey(context, transaction, id);
    if (isInvited) addInvitation(context, transaction, user);
    if (!expert) return;
    const assignment: Assignment = {
      id: `${id}_${expert.id}`,
      patientId: id,
      expertId: expert.id,
      startAt: createdAt,
      endAt: null,
      assignedBy: admin.id,
    };
    transaction.set(firestore.collection(COLLECTIONS.assignments).doc(assignment.id), assignment);
  });
  return patient;
}

function buildConsentRecord({ id, createdAt }: Patient): ConsentRecord {
  return {
    id: getConsentRecordId(defaultClinicConfig.consentVersion),
    patientId: id,
    userId: id,
    documentVersion: defaultClinicConfig.consentVersion,
    privacyAccepted: true,
    termsAccepted: true,
    disclaimerAccepted: true,
    healthDataAccepted: false,
    acceptedAt: createdAt,
    withdrawnAt: null,
  };
}

export async function seedAccounts(context: BackendContext): Promise<SeededClinic> {
  await context.firestore.doc(CLINIC_CONFIG_PATH).set(defaultClinicConfig);
  for (const user of [admin, primaryExpert, secondExpert]) {
    await context.firestore.doc(getUserPath(user.id)).set(user);
  }
  const allPatients = await Promise.all(
    patientProfiles.map((profile, index) => seedPatient(context, profile, index))
  );
  const patients = allPatients.filter(({ status }) => status === 'active');
  await storePatientDocuments(context, 'consentRecords', patients.map(buildConsentRecord));

  const now = context.clock.getCurrentTime();
  const { timezone } = admin;
  const today = getLocalDate(now, timezone);
  return { now, today, timezone, admin, experts: [primaryExpert, secondExpert], patients };
}
