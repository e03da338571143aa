import { createPatientContract, updatePatientContract } from '@seaglass/domain/admin';
import { AppError, getUserPath } from '@seaglass/domain/core';
import { listSearchTerms } from '@seaglass/domain/patient';
import { getLocalDate } from '@seaglass/domain/time';
import type { User } from '@seaglass/domain/user';

import { readCareTeam, writePatient } from '../assignment/care-team';
import { type BackendContext, defineCallable, runAuthorizedTransaction } from '../core';
import { addPatient } from './add-patient';
import { issueInvitation } from './invitations';
import { assertEmailIsFree, readAssignableExpert } from './users';

function assertBirthDateIsPast(context: BackendContext, admin: User, dateOfBirth: string): void {
  if (dateOfBirth > getLocalDate(context.clock.getCurrentTime(), admin.timezone)) {
    throw new AppError('birth_date_in_future', 'dateOfBirth is after the current date', {
      field: 'dateOfBirth',
    });
  }
}

export const createPatient = defineCallable(createPatientContract, (context, { caller, input }) =>
  context.firestore.runTransaction(async (transaction) => {
    assertBirthDateIsPast(context, caller, input.dateOfBirth);
    await assertEmailIsFree(context, transaction, input.email);
    const expert = input.expertId
      ? await readAssignableExpert(context, input.expertId, transaction)
      : null;
    const careTeam = await readCareTeam(context, expert, transaction);
    return { invitation: addPatient(context, transaction, caller, input, careTeam) };
  })
);

export const updatePatient = defineCallable(updatePatientContract, (context, request) => {
  const { caller } = request;
  const { patientId, ...details } = request.input;
  const { displayName, email } = details;

  return runAuthorizedTransaction(context, { caller, patientId }, async (transaction, stored) => {
    assertBirthDateIsPast(context, caller, details.dateOfBirth);
    const isEmailChanged = email !== stored.email;
    if (isEmailChanged) {
      // An admin who could redirect the sign-in code could open the patient's journal.
      if (stored.status !== 'invited') {
        throw new AppError('email_locked', 'email can change only while status is invited', {
          field: 'email',
        });
      }
      await assertEmailIsFree(context, transaction, email);
    }
    const searchTerms = listSearchTerms(displayName, email);
    writePatient(context, transaction, { ...stored, ...details, searchTerms });
    transaction.update(context.firestore.doc(getUserPath(patientId)), { displayName, email });

    const user = { id: patientId, role: 'patient', displayName, email } as const;
    return { invitation: isEmailChanged ? issueInvitation(context, transaction, user) : null };
  });
});
