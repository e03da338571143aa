import { z } from 'zod/v3';

import { datePeriodSchema, defineContract, emptySchema, idSchema } from '../core';
import { countDaysBetween } from '../time';

const MAX_ABSENCE_DAY_COUNT = 366;

/** Both dates are included, in the expert's time zone. */
export const absenceDatesSchema = datePeriodSchema.refine(
  ({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_ABSENCE_DAY_COUNT,
  {
    path: ['endDate'],
    message: 'An absence can last up to a year.',
  }
);
export type AbsenceDates = z.infer<typeof absenceDatesSchema>;

/** Sets the caller's absence, or clears it when `dates` is null. */
export const saveAbsenceContract = defineContract({
  name: 'saveAbsence',
  roles: ['expert'],
  input: z.object({ dates: absenceDatesSchema.nullable() }),
  output: emptySchema,
  errorMessages: { absence_in_past: "The last day can't be in the past." },
});

/** Sets the expert who covers the absence of `expertId`. Null removes the cover. */
export const assignCoverContract = defineContract({
  name: 'assignCover',
  roles: ['admin'],
  input: z.object({ expertId: idSchema, coveringExpertId: idSchema.nullable() }),
  output: emptySchema,
  errorMessages: {
    no_absence: 'This expert no longer has an absence planned.',
    cover_unavailable: "That expert isn't available on all of those days. Choose someone else.",
  },
});
