import { isDeepStrictEqual } from 'node:util';

import { type AvailabilitySchedule, saveAvailabilityContract } from '@seaglass/domain/availability';
import { COLLECTIONS } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';

import {
  type FeatureFunctions,
  defineCallable,
  defineJob,
  defineTrigger,
  forEachDocument,
  runSteps,
} from '../core';
import { syncSlots } from './sync-slots';

const SLOT_OWNER_FIELDS = ['status', 'timezone', 'absence'] as const;

export const saveAvailability = defineCallable(
  saveAvailabilityContract,
  async (context, { caller, input }) => {
    await syncSlots(context, caller.id, input);
    return {};
  }
);

export const syncExpertSlots = defineTrigger<User>({
  name: 'syncExpertSlots',
  document: `${COLLECTIONS.users}/{userId}`,
  event: 'written',
  async handle(context, { before, after }) {
    if (!before || after?.role !== 'expert') return;
    if (SLOT_OWNER_FIELDS.every((field) => isDeepStrictEqual(before[field], after[field]))) return;
    await syncSlots(context, after.id);
  },
});

/** Moves the booking period forward and deletes the slots that passed without a booking. */
export const generateSlots = defineJob({
  name: 'generateSlots',
  schedule: 'every 6 hours',
  run(context) {
    const { firestore, clock } = context;
    const schedules = firestore.collection(COLLECTIONS.availabilitySchedules);
    const unusedSlots = firestore
      .collection(COLLECTIONS.availabilitySlots)
      .where('booked', '==', false)
      .where('endAt', '<=', clock.getCurrentTime())
      .orderBy('endAt');
    return runSteps([
      () =>
        forEachDocument<AvailabilitySchedule>(schedules, ({ expertId }) =>
          syncSlots(context, expertId)
        ),
      () => forEachDocument(unusedSlots, (_, { ref }) => ref.delete()),
    ]);
  },
});

export const availabilityFunctions: FeatureFunctions = {
  callables: [saveAvailability],
  triggers: [syncExpertSlots],
  jobs: [generateSlots],
};
