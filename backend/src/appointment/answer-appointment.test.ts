import { DAY_MS, HOUR_MS } from '@seaglass/domain/core';

import { START_AT, createAppointmentScenario } from '../../test-support/appointment-scenario';
import { createTestBackend } from '../../test-support/test-backend';
import { cancelAppointment, confirmAppointment, declineAppointment } from './answer-appointment';
import { rescheduleAppointment } from './book-appointment';

const backend = createTestBackend();
let scenario;
let input;

async function requestAppointment(startAt = START_AT, patientFields = {}) {
  scenario = await createAppointmentScenario(backend, patientFields);
  const slot = await scenario.addSlot(startAt);
  input = { appointmentId: await scenario.book(slot), slotId: slot.id, note: 'In court that day' };
}

async function rescheduleAsPatient() {
  const slot = await scenario.addSlot(START_AT + DAY_MS);
  await backend.call(rescheduleAppointment, scenario.patient, { ...input, slotId: slot.id });
}

async function listCalendarEvents() {
  return (await scenario.listEmails()).flatMap(({ calendarEvent }) => calendarEvent ?? []);
}

describe('answering a request', () => {
  beforeEach(() => requestAppointment());

  it('notifies once when a confirmation is retried', async () => {
    await backend.call(confirmAppointment, scenario.expert, input);
    await backend.call(confirmAppointment, scenario.expert, input);
    const titles = (await scenario.listNotifications()).map(({ title }) => title);
    expect(titles).toEqual(['Visit requested', 'Visit confirmed']);
  });

  it('refuses to confirm a time that the patient has since changed', async () => {
    await rescheduleAsPatient();
    await expect(backend.call(confirmAppointment, scenario.expert, input)).rejects.toMatchObject({
      reason: 'appointment_changed',
    });
  });

  it('stores the reason and frees the slot on decline', async () => {
    await backend.call(declineAppointment, scenario.expert, input);
    const appointment = await scenario.getAppointment(input.appointmentId);
    expect(appointment).toMatchObject({ status: 'declined', note: input.note });
    expect(await scenario.getSlot(input.slotId)).toMatchObject({ booked: false });
  });

  it('blocks a cancellation by the patient less than 2 hours before the start', async () => {
    scenario.setTime(START_AT - HOUR_MS);
    await expect(backend.call(cancelAppointment, scenario.patient, input)).rejects.toMatchObject({
      reason: 'too_late_to_change',
    });
  });

  it("does not free another patient's slot when a cancellation is retried", async () => {
    await backend.call(cancelAppointment, scenario.patient, input);
    await scenario.book(
      { id: input.slotId },
      await backend.addPatient({ expert: scenario.expert })
    );
    await backend.call(cancelAppointment, scenario.patient, input);
    expect(await scenario.getSlot(input.slotId)).toMatchObject({ booked: true });
  });

  it('refuses a cancellation by another patient', async () => {
    const otherPatient = await backend.addPatient({ expert: scenario.expert });
    await expect(backend.call(cancelAppointment, otherPatient, input)).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });

  it('e-mails a request to both participants', async () => {
    expect(await scenario.listEmails(scenario.patient)).toHaveLength(1);
    expect(await scenario.listEmails(scenario.expert)).toHaveLength(1);
  });

  it('E16: puts no name and no reason in a notification', async () => {
    await backend.call(declineAppointment, scenario.expert, input);
    const notifications = [
      ...(await scenario.listNotifications(scenario.patient)),
      ...(await scenario.listNotifications(scenario.expert)),
    ];
    expect(notifications).toHaveLength(3);
    expect(JSON.stringify(notifications)).not.toMatch(/Sam|Rivera|Okafor|court/);
  });

  it('updates and cancels the calendar event of the confirmation', async () => {
    await backend.call(confirmAppointment, scenario.expert, input);
    await rescheduleAsPatient();
    await backend.call(cancelAppointment, scenario.patient, input);
    const properties = (await listCalendarEvents()).map(({ content }) =>
      content.match(/^(METHOD|UID|SEQUENCE|SUMMARY|STATUS):.*$/gm)
    );
    const uid = `UID:${input.appointmentId}@seaglass`;
    expect(properties).toEqual([
      ['METHOD:REQUEST', uid, 'SEQUENCE:2', 'SUMMARY:Appointment', 'STATUS:CONFIRMED'],
      ['METHOD:REQUEST', uid, 'SEQUENCE:3', 'SUMMARY:Appointment', 'STATUS:TENTATIVE'],
      ['METHOD:CANCEL', uid, 'SEQUENCE:4', 'SUMMARY:Appointment', 'STATUS:CANCELLED'],
    ]);
  });
});

describe('times in e-mails', () => {
  it('E21: shows 10:00 for 14:00Z when booked before the clock change', async () => {
    backend.context.clock.setTime('2027-02-10T12:00:00Z');
    await requestAppointment(Date.parse('2027-03-16T14:00:00Z'));
    await backend.call(confirmAppointment, scenario.expert, input);
    const { paragraphs, calendarEvent } = (await scenario.listEmails()).at(-1);
    expect(paragraphs[0]).toContain('Tuesday 16 March, 10:00 AM (New York time)');
    expect(calendarEvent.content).toContain('DTSTART:20270316T140000Z');
  });

  it("E22: uses and names each recipient's time zone", async () => {
    const startAt = Date.parse('2027-01-14T15:00:00-05:00');
    await requestAppointment(startAt, { timezone: 'America/Los_Angeles' });
    const [patientEmail] = await scenario.listEmails(scenario.patient);
    const [expertEmail] = await scenario.listEmails(scenario.expert);
    expect(patientEmail.paragraphs[0]).toContain('12:00 PM (Los Angeles time)');
    expect(expertEmail.paragraphs[0]).toContain('3:00 PM (New York time)');
  });
});
