import { COLLECTIONS, getPatientPath, getUserPath } from '@seaglass/domain/core';
import { type Patient, listSearchTerms } from '@seaglass/domain/patient';
import { type User, type UserProfileInput, saveUserProfileContract } from '@seaglass/domain/user';

import { writePatient } from '../assignment/care-team';
import { readConsentVersion } from '../consent';
import { type BackendContext, defineCallable, readQuery, runAuthorizedTransaction } from '../core';

async function savePatientProfile(
  context: BackendContext,
  caller: User,
  profile: UserProfileInput
): Promise<void> {
  const { firestore } = context;
  const { displayName, timezone } = profile;
  const consentVersion = await readConsentVersion(context);
  const patientId = caller.id;

  await runAuthorizedTransaction(context, { caller, patientId }, async (transaction, stored) => {
    const {
      pronouns = stored.pronouns,
      phone = stored.phone,
      emergencyContact = stored.emergencyContact,
    } = profile;
    const patient: Patient = {
      ...stored,
      displayName,
      timezone,
      pronouns,
      phone,
      emergencyContact,
      searchTerms: listSearchTerms(displayName, stored.email),
      isProfileComplete: stored.isProfileComplete || stored.consentVersion === consentVersion,
    };
    transaction.update(firestore.doc(getUserPath(patientId)), { displayName, timezone });
    writePatient(context, transaction, patient);
  });
}

/** Patients cannot read a staff user, so each of an expert's patients holds a copy of the name. */
async function saveStaffProfile(
  { firestore }: BackendContext,
  caller: User,
  { displayName, timezone }: UserProfileInput
): Promise<void> {
  const patientsQuery = firestore
    .collection(COLLECTIONS.patients)
    .where('expertIds', 'array-contains', caller.id);

  await firestore.runTransaction(async (transaction) => {
    const isRenamed = displayName !== caller.displayName;
    const patients = isRenamed ? await readQuery<Patient>(patientsQuery, transaction) : [];
    transaction.update(firestore.doc(getUserPath(caller.id)), { displayName, timezone });
    for (const { id, expertNames } of patients) {
      transaction.update(firestore.doc(getPatientPath(id)), {
        expertNames: { ...expertNames, [caller.id]: displayName },
      });
    }
  });
}

export const saveUserProfile = defineCallable(
  saveUserProfileContract,
  async (context, { caller, input }) => {
    const saveProfile = caller.role === 'patient' ? savePatientProfile : saveStaffProfile;
    await saveProfile(context, caller, input);
    return {};
  }
);
