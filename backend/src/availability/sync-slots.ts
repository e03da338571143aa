import {
  type Availability,
  type AvailabilitySchedule,
  type AvailabilitySlot,
  SLOT_DURATION_MS,
  getSchedulePath,
  getSlotChanges,
  getSlotPath,
  listScheduledSlots,
  removePastEntries,
} from '@seaglass/domain/availability';
import { COLLECTIONS, getUserPath } from '@seaglass/domain/core';
import { getLocalDate } from '@seaglass/domain/time';
import type { User } from '@seaglass/domain/user';

import { type BackendContext, readDocument, readQuery } from '../core';

/**
 * Makes the expert's future slots match the stored schedule, or `newAvailability`, which then
 * replaces it. One transaction covers both, so a slot that is booked meanwhile is never deleted.
 */
export function syncSlots(
  context: BackendContext,
  expertId: string,
  newAvailability?: Availability
): Promise<void> {
  const { firestore } = context;
  const schedulePath = getSchedulePath(expertId);

  return firestore.runTransaction(async (transaction) => {
    const now = context.clock.getCurrentTime();
    const storedSchedule = await readDocument<Availability>(context, schedulePath, transaction);
    const expert = await readDocument<User>(context, getUserPath(expertId), transaction);
    const availability = newAvailability ?? storedSchedule;
    if (!expert || !availability) return;

    const query = firestore
      .collection(COLLECTIONS.availabilitySlots)
      .where('expertId', '==', expertId)
      .where('startAt', '>', now - SLOT_DURATION_MS);
    const { slotsToSave, slotsToDelete } = getSlotChanges(
      await readQuery<AvailabilitySlot>(query, transaction),
      listScheduledSlots(expert, availability, now)
    );
    for (const slot of slotsToSave) transaction.set(firestore.doc(getSlotPath(slot.id)), slot);
    for (const slot of slotsToDelete) transaction.delete(firestore.doc(getSlotPath(slot.id)));

    if (!newAvailability) return;
    const schedule: AvailabilitySchedule = {
      id: expertId,
      expertId,
      ...removePastEntries(newAvailability, getLocalDate(now, expert.timezone)),
    };
    transaction.set(firestore.doc(schedulePath), schedule);
  });
}
