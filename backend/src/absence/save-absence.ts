import { doDatesOverlap, saveAbsenceContract } from '@seaglass/domain/absence';
import { AppError, getUserPath } from '@seaglass/domain/core';
import { getLocalDate } from '@seaglass/domain/time';

import { readAssignableExpert } from '../admin/users';
import { defineCallable } from '../core';
import { syncExpertPatients } from './sync-care-teams';
import { alertUncoveredAbsences } from './uncovered-absences';

export const saveAbsence = defineCallable(
  saveAbsenceContract,
  async (context, { caller, input: { dates } }) => {
    if (dates && dates.endDate < getLocalDate(context.clock.getCurrentTime(), caller.timezone)) {
      throw new AppError('absence_in_past', 'endDate is before the current date', {
        field: 'endDate',
      });
    }
    await context.firestore.runTransaction(async (transaction) => {
      const { absence: stored } = await readAssignableExpert(context, caller.id, transaction);
      // Adjusted dates keep their cover. A separate absence needs an admin's decision again.
      const isAdjustment = dates && stored && doDatesOverlap(dates, stored);
      const absence = dates && {
        ...dates,
        coveringExpertId: isAdjustment ? stored.coveringExpertId : null,
      };
      transaction.update(context.firestore.doc(getUserPath(caller.id)), { absence });
    });
    await syncExpertPatients(context, caller.id);
    await alertUncoveredAbsences(context);
    return {};
  }
);
