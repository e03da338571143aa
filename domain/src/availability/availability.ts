import { z } from 'zod/v3';

import { MINUTE_MS, datePeriodSchema, defineContract, emptySchema, localDateSchema } from '../core';

export const SLOT_DURATION_MINUTES = 30;
export const SLOT_DURATION_MS = SLOT_DURATION_MINUTES * MINUTE_MS;
/** Slots exist for this many local dates, starting today. */
export const BOOKING_DAY_COUNT = 56;

/** The local start time of every block of a day. */
export const BLOCK_TIMES = Array.from({ length: 48 }, (_, index) => {
  const hour = String(Math.floor(index / 2)).padStart(2, '0');
  return `${hour}:${index % 2 === 0 ? '00' : '30'}`;
});

export interface AvailabilitySlot {
  id: string;
  expertId: string;
  startAt: number;
  endAt: number;
  booked: boolean;
  /** False when the schedule dropped the slot while it was booked. It does not reopen. */
  isOffered: boolean;
}

const blockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[03]0$/, 'A block starts on the hour or the half hour.');

const weeklyBlockSchema = z.object({
  /** 1 is Monday and 7 is Sunday. */
  weekday: z.number().int().min(1).max(7),
  localTime: blockTimeSchema,
});

const dateBlockSchema = z.object({
  localDate: localDateSchema,
  localTime: blockTimeSchema,
  isOpen: z.boolean(),
});

export const timeOffSchema = datePeriodSchema;
export type TimeOff = z.infer<typeof timeOffSchema>;

/** Local times in the expert's time zone. Time off overrides a date block, and that a weekly one. */
export const availabilitySchema = z.object({
  weeklyBlocks: z.array(weeklyBlockSchema).max(7 * BLOCK_TIMES.length),
  dateBlocks: z.array(dateBlockSchema).max(BOOKING_DAY_COUNT * BLOCK_TIMES.length),
  timeOff: z.array(timeOffSchema).max(50, 'You can keep up to 50 periods of time off.'),
});
export type Availability = z.infer<typeof availabilitySchema>;

export const EMPTY_AVAILABILITY: Availability = { weeklyBlocks: [], dateBlocks: [], timeOff: [] };

/** The stored availability of one expert, whose id is also the document id. */
export interface AvailabilitySchedule extends Availability {
  id: string;
  expertId: string;
}

export const saveAvailabilityContract = defineContract({
  name: 'saveAvailability',
  roles: ['expert'],
  input: availabilitySchema,
  output: emptySchema,
});
