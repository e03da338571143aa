import { z } from 'zod/v3';

import {
  createOptionalTextSchema,
  createTextSchema,
  defineContract,
  emptySchema,
  idSchema,
} from '../core';

export const MAX_FUTURE_APPOINTMENT_COUNT = 2;
export const MAX_APPOINTMENT_NOTE_LENGTH = 300;

export const APPOINTMENT_ERROR_MESSAGES = {
  slot_taken: 'Slot just taken',
  slot_unavailable: 'That time is no longer available. Please pick another.',
  appointment_limit: `Up to ${MAX_FUTURE_APPOINTMENT_COUNT} upcoming visits can be booked at a time. Attend or cancel one to book another.`,
  rate_limited: 'Visits have been changed many times just now. Please try again in an hour.',
  time_conflict: 'Another visit is already booked at that time.',
  patient_inactive: 'Visits can be booked once the patient has an active account.',
  too_late_to_change:
    "Visits can't be cancelled or moved less than 2 hours before the start. Please message your expert instead.",
  appointment_changed: 'This visit has changed. Please check its latest status.',
  join_not_open: 'You can join from 10 minutes before the start.',
  join_closed: 'The time to join this visit has passed.',
};

const errorMessages = APPOINTMENT_ERROR_MESSAGES;
const roles = ['patient', 'expert'] as const;
const appointmentInputSchema = z.object({ appointmentId: idSchema });
const slotInputSchema = appointmentInputSchema.extend({ slotId: idSchema });

export const declineFormSchema = z.object({
  note: createTextSchema('The reason', MAX_APPOINTMENT_NOTE_LENGTH).min(1, 'Enter a reason.'),
});

export const cancelFormSchema = z.object({
  note: createOptionalTextSchema('The reason', MAX_APPOINTMENT_NOTE_LENGTH),
});

/** The client chooses `appointmentId` and repeats it in a retry, which then books nothing twice. */
export const bookAppointmentContract = defineContract({
  name: 'bookAppointment',
  roles,
  input: slotInputSchema.extend({ patientId: idSchema }),
  output: emptySchema,
  errorMessages,
});

export const rescheduleAppointmentContract = defineContract({
  name: 'rescheduleAppointment',
  roles: ['patient'],
  input: slotInputSchema,
  output: emptySchema,
  errorMessages,
});

/** `slotId` is the slot that the expert saw, so an answer never applies to a rescheduled request. */
export const confirmAppointmentContract = defineContract({
  name: 'confirmAppointment',
  roles: ['expert'],
  input: slotInputSchema,
  output: emptySchema,
  errorMessages,
});

export const declineAppointmentContract = defineContract({
  name: 'declineAppointment',
  roles: ['expert'],
  input: slotInputSchema.merge(declineFormSchema),
  output: emptySchema,
  errorMessages,
});

/** Only an expert's `note` is stored. */
export const cancelAppointmentContract = defineContract({
  name: 'cancelAppointment',
  roles,
  input: appointmentInputSchema.merge(cancelFormSchema),
  output: emptySchema,
  errorMessages,
});

const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

export const joinAppointmentContract = defineContract({
  name: 'joinAppointment',
  roles,
  input: appointmentInputSchema,
  output: z.object({ roomId: idSchema, iceServers: z.array(iceServerSchema) }),
  errorMessages,
});

/** `isEnded` is false when the other participant has not joined, and the appointment stays open. */
export const endAppointmentContract = defineContract({
  name: 'endAppointment',
  roles,
  input: appointmentInputSchema,
  output: z.object({ isEnded: z.boolean() }),
  errorMessages,
});
