import type { FeatureFunctions } from '../core';
import { cancelAppointment, confirmAppointment, declineAppointment } from './answer-appointment';
import { bookAppointment, rescheduleAppointment } from './book-appointment';
import { deleteSignalingMessages, endAppointment, joinAppointment } from './join-appointment';
import { processDueAppointments } from './process-due-appointments';

export const appointmentFunctions: FeatureFunctions = {
  callables: [
    bookAppointment,
    rescheduleAppointment,
    confirmAppointment,
    declineAppointment,
    cancelAppointment,
    joinAppointment,
    endAppointment,
  ],
  triggers: [deleteSignalingMessages],
  jobs: [processDueAppointments],
};
