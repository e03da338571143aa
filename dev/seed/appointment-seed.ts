import { type Appointment, applyAction } from '@seaglass/domain/appointment';
import { type Availability, BLOCK_TIMES, getWeekday } from '@seaglass/domain/availability';
import { DAY_MS, HOUR_MS, MINUTE_MS, getPatientSummaryPath } from '@seaglass/domain/core';
import { addDays, getTimestamp } from '@seaglass/domain/time';

import { syncSlots } from '../../backend/src/availability/sync-slots';
import type { BackendContext } from '../../backend/src/core';
import { buildAppointment, storeAppointment } from '../builders/appointments';
import { buildPointsEvent } from './points-seed';
import { type SeededClinic, getSeededPatient, storePatientDocuments } from './seeded-clinic';

type Outcome = 'requested' | 'confirmed' | 'completed' | 'no_show' | 'declined';
type Plan = [patientId: string, dayOffset: number, localTime: string, outcome: Outcome];

const PLANS: Plan[] = [
  ['sam-rivera', -49, '14:30', 'completed'],
  ['sam-rivera', -24, '09:00', 'declined'],
  ['sam-rivera', -21, '14:30', 'completed'],
  ['sam-rivera', 2, '14:30', 'confirmed'],
  ['jon-weber', -14, '10:00', 'completed'],
  ['jon-weber', 3, '10:00', 'requested'],
  ['priya-nair', -7, '11:00', 'completed'],
  ['priya-nair', 0, '11:00', 'confirmed'],
  ['luis-ortega', -10, '15:00', 'no_show'],
  ['mei-tanaka', 0, '16:00', 'confirmed'],
  ['amara-bello', 5, '13:30', 'requested'],
  ['noah-fischer', 7, '09:30', 'confirmed'],
];

const OFFICE_TIMES = BLOCK_TIMES.filter(
  (time) => (time >= '09:00' && time < '12:00') || (time >= '13:00' && time < '17:00')
);

function buildAvailability(today: string): Availability {
  return {
    weeklyBlocks: [1, 2, 3, 4, 5].flatMap((weekday) =>
      OFFICE_TIMES.filter((localTime) => weekday < 5 || localTime < '12:00').map((localTime) => ({
        weekday,
        localTime,
      }))
    ),
    dateBlocks: [{ localDate: addDays(today, 2), localTime: '17:30', isOpen: true }],
    timeOff: [{ startDate: addDays(today, 22), endDate: addDays(today, 26) }],
  };
}

/** Today's appointments stay on today, so that the agenda is never empty. Others avoid weekends. */
function getPlannedDate(today: string, dayOffset: number): string {
  const localDate = addDays(today, dayOffset);
  return dayOffset !== 0 && getWeekday(localDate) > 5 ? addDays(localDate, 2) : localDate;
}

function buildPlannedAppointment(clinic: SeededClinic, plan: Plan, index: number): Appointment {
  const [patientId, dayOffset, localTime, outcome] = plan;
  const startAt = getTimestamp(getPlannedDate(clinic.today, dayOffset), localTime, clinic.timezone);
  const bookedAt = Math.min(startAt - 4 * DAY_MS, clinic.now - 20 * HOUR_MS);
  const answeredAt = bookedAt + 2 * HOUR_MS;
  const requested = buildAppointment({
    id: `${patientId}-${index}`,
    patient: getSeededPatient(clinic, patientId),
    expert: clinic.experts[0],
    status: 'requested',
    startAt,
    bookedAt,
  });
  if (outcome === 'requested') return requested;
  if (outcome === 'declined') {
    const note = "I'm teaching that morning. Any afternoon this week works.";
    return applyAction(requested, { type: 'decline', actor: 'expert', note }, answeredAt);
  }

  const confirmed = applyAction(requested, { type: 'confirm', actor: 'expert' }, answeredAt);
  if (confirmed.endAt > clinic.now) return confirmed;
  if (outcome === 'no_show') {
    return applyAction(confirmed, { type: 'expire', actor: 'system' }, clinic.now);
  }
  const waiting = applyAction(confirmed, { type: 'join', actor: 'patient' }, startAt - MINUTE_MS);
  const inCall = applyAction(waiting, { type: 'join', actor: 'expert' }, startAt);
  return applyAction(inCall, { type: 'end', actor: 'expert' }, confirmed.endAt);
}

export async function seedAppointments(
  context: BackendContext,
  clinic: SeededClinic
): Promise<void> {
  const appointments = PLANS.map((plan, index) => buildPlannedAppointment(clinic, plan, index));
  await Promise.all(appointments.map((appointment) => storeAppointment(context, appointment)));
  for (const expert of clinic.experts) {
    await syncSlots(context, expert.id, buildAvailability(clinic.today));
  }

  const attended = appointments.filter(({ status }) => status === 'completed');
  for (const { patientId, startAt } of attended) {
    await context.firestore
      .doc(getPatientSummaryPath(patientId))
      .update({ lastAppointmentAt: startAt });
  }
  const pointsEvents = attended.map(({ id, patientId, startAt }) =>
    buildPointsEvent(patientId, 'appointment', id, startAt)
  );
  await storePatientDocuments(context, 'pointsEvents', pointsEvents);
}
