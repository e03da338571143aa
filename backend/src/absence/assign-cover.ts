import { assignCoverContract, canCoverAbsence } from '@seaglass/domain/absence';
import { AppError, getUserPath } from '@seaglass/domain/core';
import { formatDate } from '@seaglass/domain/time';

import { readUser } from '../admin/users';
import { addCareTeamEvent } from '../assignment/notifications';
import { defineCallable } from '../core';
import { syncExpertPatients } from './sync-care-teams';

export const assignCover = defineCallable(
  assignCoverContract,
  async (context, { caller, input }) => {
    const { expertId, coveringExpertId } = input;
    await context.firestore.runTransaction(async (transaction) => {
      const expert = await readUser(context, expertId, transaction);
      if (!expert?.absence) throw new AppError('no_absence', 'expertId has no absence');
      const cover = await readUser(context, coveringExpertId, transaction);
      if (coveringExpertId && !(cover && canCoverAbsence(cover, expert))) {
        throw new AppError('cover_unavailable', 'coveringExpertId is not active and present');
      }
      const { startDate, endDate, coveringExpertId: previousCoverId } = expert.absence;
      if (coveringExpertId === previousCoverId) return;

      transaction.update(context.firestore.doc(getUserPath(expertId)), {
        absence: { startDate, endDate, coveringExpertId },
      });
      const period = `${expert.displayName} from ${formatDate(startDate, 'short')} to ${formatDate(endDate, 'short')}`;
      const event = { patientId: null, title: 'Your cover has changed', link: '/expert/patients' };
      if (coveringExpertId) {
        addCareTeamEvent(context, transaction, {
          ...event,
          userId: coveringExpertId,
          body: `You cover for ${period}.`,
        });
      }
      if (previousCoverId) {
        addCareTeamEvent(context, transaction, {
          ...event,
          userId: previousCoverId,
          body: `You no longer cover for ${period}.`,
        });
      }
    });
    await syncExpertPatients(context, expertId, caller);
    return {};
  }
);
