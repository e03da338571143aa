import { DAY_MS, HOUR_MS, getPatientPath, getUserPath } from '@seaglass/domain/core';

import { storeSlot } from '../../../dev/builders/appointments';
import { START_AT, createAppointmentScenario } from '../../test-support/appointment-scenario';
import { createTestBackend } from '../../test-support/test-backend';
import { runPatientTransaction } from '../core';
import { rescheduleAppointment } from './book-appointment';
import {
  listCancellableAppointments,
  prepareAppointmentCancellations,
} from './prepare-appointment-cancellations';

const backend = createTestBackend();
const { context } = backend;
let scenario;
let slot;

beforeEach(async () => {
  scenario = await createAppointmentScenario(backend);
  slot = await scenario.addSlot();
});

async function listOutcomes(bookings) {
  const results = await Promise.allSettled(bookings);
  return results.map((result) => (result.status === 'fulfilled' ? 'booked' : result.reason.reason));
}

function reassignPatient(expertId = scenario.expert.id) {
  return runPatientTransaction(context, scenario.patient.id, async (transaction, patient) => {
    const cancellations = { patient, expertId, cause: 'reassignment' } as const;
    const write = await prepareAppointmentCancellations(context, transaction, cancellations);
    const assignment = { assignedExpertId: 'other', expertIds: ['other'] };
    transaction.update(context.firestore.doc(getPatientPath(patient.id)), assignment);
    write();
  });
}

describe('bookAppointment', () => {
  it('stores a request, locks the slot and updates the summary', async () => {
    const id = await scenario.book(slot);
    expect(await scenario.getAppointment(id)).toMatchObject({ status: 'requested' });
    expect(await scenario.getSlot(slot.id)).toMatchObject({ booked: true });
    expect((await scenario.getSummary()).upcomingAppointmentTimes).toEqual({ [id]: START_AT });
  });

  it("confirms an expert's booking at once", async () => {
    const id = await scenario.book(slot, scenario.expert);
    expect(await scenario.getAppointment(id)).toMatchObject({ status: 'confirmed' });
  });

  it('acceptance 6: refuses a third future appointment', async () => {
    await scenario.addAppointment({ startAt: START_AT + DAY_MS });
    await scenario.addAppointment({ startAt: START_AT + 2 * DAY_MS, status: 'requested' });
    await expect(scenario.book(slot)).rejects.toMatchObject({ reason: 'appointment_limit' });
  });

  it('acceptance 7: gives a slot to exactly one of twenty racing patients', async () => {
    const patients = await Promise.all(
      Array.from({ length: 20 }, () => backend.addPatient({ expert: scenario.expert }))
    );
    const outcomes = await listOutcomes(patients.map((patient) => scenario.book(slot, patient)));
    expect(outcomes.sort()).toEqual(['booked', ...Array(19).fill('slot_taken')]);
    expect(await scenario.listAppointments()).toHaveLength(1);
  });

  it("keeps one patient's parallel requests within the limit", async () => {
    const slots = await Promise.all(
      [1, 2, 3, 4].map((index) => scenario.addSlot(START_AT + index * HOUR_MS))
    );
    const outcomes = await listOutcomes(slots.map((openSlot) => scenario.book(openSlot)));
    expect(outcomes.sort()).toEqual(['appointment_limit', 'appointment_limit', 'booked', 'booked']);
    expect(await scenario.listAppointments()).toHaveLength(2);
  });

  it('books and notifies once when a request is retried', async () => {
    await scenario.book(slot, scenario.patient, await scenario.book(slot));
    expect(await scenario.listAppointments()).toHaveLength(1);
    expect(await scenario.listNotifications()).toHaveLength(1);
  });

  it('does not overwrite the appointment whose id another patient sends', async () => {
    const id = await scenario.book(slot);
    const otherPatient = await backend.addPatient({ expert: scenario.expert });
    const booking = scenario.book(await scenario.addSlot(START_AT + DAY_MS), otherPatient, id);
    await expect(booking).rejects.toMatchObject({ reason: 'appointment_changed' });
  });

  it("refuses another expert's slot", async () => {
    const otherSlot = await storeSlot(context, (await backend.addExpert()).id, START_AT);
    await expect(scenario.book(otherSlot)).rejects.toMatchObject({ reason: 'slot_unavailable' });
  });

  it('refuses a slot that has started', async () => {
    scenario.setTime(START_AT);
    await expect(scenario.book(slot)).rejects.toMatchObject({ reason: 'slot_unavailable' });
  });

  it("refuses a slot in the expert's absence before the slots are synchronized", async () => {
    const absence = { startDate: '2027-01-14', endDate: '2027-01-14', coveringExpertId: null };
    await backend.write(getUserPath(scenario.expert.id), { ...scenario.expert, absence });
    await expect(scenario.book(slot)).rejects.toMatchObject({ reason: 'slot_unavailable' });
  });

  it('refuses an expert who does not have the patient', async () => {
    const booking = scenario.book(slot, await backend.addExpert());
    await expect(booking).rejects.toMatchObject({ reason: 'permission_denied' });
  });

  it('leaves no appointment with the old expert when it races a reassignment', async () => {
    const [outcome] = await Promise.all([listOutcomes([scenario.book(slot)]), reassignPatient()]);
    const statuses = (await scenario.listAppointments()).map(({ status }) => status);
    expect([['booked', 'cancelled'], ['slot_unavailable']]).toContainEqual([
      ...outcome,
      ...statuses,
    ]);
  });
});

describe('the rate limit', () => {
  it("refuses a patient's eleventh request in an hour, counting bookings and moves", async () => {
    const slots = [slot, await scenario.addSlot(START_AT + DAY_MS)];
    const appointmentId = await scenario.book(slot);
    const rescheduleAsPatient = ({ id: slotId }) =>
      backend.call(rescheduleAppointment, scenario.patient, { appointmentId, slotId });
    for (let count = 1; count < 10; count += 1) await rescheduleAsPatient(slots[count % 2]);

    await expect(rescheduleAsPatient(slot)).rejects.toMatchObject({ reason: 'rate_limited' });
    await expect(scenario.book(slot)).rejects.toMatchObject({ reason: 'rate_limited' });
    await expect(scenario.book(slot, scenario.expert)).resolves.toBeDefined();
  });
});

describe('rescheduleAppointment', () => {
  function rescheduleAsPatient(appointmentId) {
    return backend.call(rescheduleAppointment, scenario.patient, {
      appointmentId,
      slotId: slot.id,
    });
  }

  it('swaps the slots and returns to requested, also at the limit', async () => {
    const { id, slotId } = await scenario.addAppointment({ startAt: START_AT + DAY_MS });
    await scenario.addAppointment({ startAt: START_AT + 2 * DAY_MS });
    await rescheduleAsPatient(id);
    expect(await scenario.getAppointment(id)).toMatchObject({
      status: 'requested',
      startAt: START_AT,
    });
    expect(await scenario.getSlot(slotId)).toMatchObject({ booked: false });
    expect(await scenario.getSlot(slot.id)).toMatchObject({ booked: true });
  });

  it('keeps the old time when the new slot is taken', async () => {
    const appointment = await scenario.addAppointment({ startAt: START_AT + DAY_MS });
    await scenario.book(slot, await backend.addPatient({ expert: scenario.expert }));
    await expect(rescheduleAsPatient(appointment.id)).rejects.toMatchObject({
      reason: 'slot_taken',
    });
    expect(await scenario.getAppointment(appointment.id)).toEqual(appointment);
  });

  it('changes nothing when it is retried', async () => {
    const { id } = await scenario.addAppointment({ startAt: START_AT + DAY_MS });
    await rescheduleAsPatient(id);
    await rescheduleAsPatient(id);
    expect((await scenario.getAppointment(id)).history).toHaveLength(2);
  });
});

describe('prepareAppointmentCancellations', () => {
  it('cancels, frees the slot, updates the summary and notifies the patient', async () => {
    const id = await scenario.book(slot, scenario.expert);
    await reassignPatient();
    expect(await scenario.getAppointment(id)).toMatchObject({
      status: 'cancelled',
      cancellationCause: 'reassignment',
    });
    expect(await scenario.getSlot(slot.id)).toMatchObject({ booked: false });
    expect((await scenario.getSummary()).upcomingAppointmentTimes).toEqual({});
    expect((await scenario.listNotifications()).at(-1).title).toBe('Visit cancelled');
  });

  it('keeps the appointments with other experts', async () => {
    const id = await scenario.book(slot);
    await reassignPatient('another-expert');
    expect(await scenario.getAppointment(id)).toMatchObject({ status: 'requested' });
  });

  it('does not list an appointment whose deadline has passed', async () => {
    await scenario.addAppointment();
    const future = await scenario.addAppointment({ startAt: START_AT + DAY_MS });
    scenario.setTime(START_AT + HOUR_MS);
    const filter = { patientId: scenario.patient.id };
    expect(await listCancellableAppointments(context, filter)).toEqual([future]);
  });
});
