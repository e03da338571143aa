import {
  type Appointment,
  getDueReminder,
  getNextDueAt,
  isPastDeadline,
} from '@seaglass/domain/appointment';
import { COLLECTIONS, getAppointmentPath } from '@seaglass/domain/core';

import {
  type BackendContext,
  createDueQuery,
  defineJob,
  forEachDocument,
  readDocument,
  runPatientTransaction,
} from '../core';
import { writeAction } from './appointment-transaction';
import { prepareNotifications } from './prepare-notifications';

function processAppointment(
  context: BackendContext,
  { id, patientId }: Appointment
): Promise<unknown> {
  return runPatientTransaction(context, patientId, async (transaction) => {
    const path = getAppointmentPath(id);
    const appointment = await readDocument<Appointment>(context, path, transaction);
    const now = context.clock.getCurrentTime();
    if (!appointment || now < (appointment.dueAt ?? Infinity)) return;

    if (isPastDeadline(appointment, now)) {
      await writeAction(context, { transaction, appointment }, { type: 'expire', actor: 'system' });
      return;
    }
    const reminder = getDueReminder(appointment, now);
    if (reminder) {
      const writeReminder = await prepareNotifications(context, transaction, appointment, reminder);
      writeReminder();
    }
    transaction.update(context.firestore.doc(path), { dueAt: getNextDueAt(appointment, now) });
  });
}

/** Sends reminders, cancels unanswered requests, marks no-shows and completes abandoned calls. */
export const processDueAppointments = defineJob({
  name: 'processDueAppointments',
  schedule: 'every 1 minutes',
  run(context) {
    const query = createDueQuery(
      context,
      context.firestore.collection(COLLECTIONS.appointments),
      'dueAt'
    );
    return forEachDocument<Appointment>(query, (appointment) =>
      processAppointment(context, appointment)
    );
  },
});
