import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  getPatientCollectionPath,
  getPatientPath,
  getSignalingMessagesPath,
} from '@seaglass/domain/core';

import { START_AT, createAppointmentScenario } from '../../test-support/appointment-scenario';
import { createTestBackend } from '../../test-support/test-backend';
import { deleteSignalingMessages, endAppointment, joinAppointment } from './join-appointment';
import { processDueAppointments } from './process-due-appointments';

const backend = createTestBackend();
const { context } = backend;
let scenario;
let appointment;

beforeEach(async () => {
  scenario = await createAppointmentScenario(backend);
  appointment = await scenario.addAppointment();
  scenario.setTime(START_AT);
});

const joinCall = (user) => backend.call(joinAppointment, user, { appointmentId: appointment.id });
const endCall = (user) => backend.call(endAppointment, user, { appointmentId: appointment.id });
const readAppointment = () => scenario.getAppointment(appointment.id);
const listTitles = async (user?) =>
  (await scenario.listNotifications(user)).map(({ title }) => title);
const listPointsEvents = () =>
  backend.listDocuments(getPatientCollectionPath(scenario.patient.id, 'pointsEvents'));

function runJobAt(timestamp) {
  scenario.setTime(timestamp);
  return processDueAppointments.run(context);
}

async function joinBoth() {
  await joinCall(scenario.patient);
  await joinCall(scenario.expert);
}

describe('joinAppointment', () => {
  it('starts the appointment and alerts only the other side', async () => {
    await joinCall(scenario.patient);
    expect(await readAppointment()).toMatchObject({
      status: 'in_progress',
      patientJoinedAt: START_AT,
      expertJoinedAt: null,
    });
    expect(await listTitles(scenario.expert)).toEqual(['A patient is waiting']);
    expect(await listTitles(scenario.patient)).toEqual([]);
  });

  it('refuses 11 minutes before the start', async () => {
    scenario.setTime(START_AT - 11 * MINUTE_MS);
    await expect(joinCall(scenario.patient)).rejects.toMatchObject({ reason: 'join_not_open' });
  });

  it('refuses a covering expert, who is not a participant', async () => {
    const coveringExpert = await backend.addExpert();
    const expertIds = [scenario.expert.id, coveringExpert.id];
    await context.firestore.doc(getPatientPath(scenario.patient.id)).update({ expertIds });
    await expect(joinCall(coveringExpert)).rejects.toMatchObject({ reason: 'permission_denied' });
  });

  it('refuses both sides when the expert no longer has the patient', async () => {
    await context.firestore.doc(getPatientPath(scenario.patient.id)).update({ expertIds: [] });
    await expect(joinCall(scenario.expert)).rejects.toMatchObject({ reason: 'permission_denied' });
    await expect(joinCall(scenario.patient)).rejects.toMatchObject({
      reason: 'appointment_changed',
    });
  });

  it('awards 10 points once however often the patient joins', async () => {
    await joinBoth();
    await joinCall(scenario.patient);
    expect(await listPointsEvents()).toMatchObject([{ task: 'appointment', points: 10 }]);
  });

  it('awards no points when only the expert joins', async () => {
    await joinCall(scenario.expert);
    expect(await listPointsEvents()).toEqual([]);
  });

  it('E23: leaves the appointment unchanged by a dropped call and a rejoin', async () => {
    await joinBoth();
    const expected = await readAppointment();
    await runJobAt(START_AT + 10 * SECOND_MS);
    await joinCall(scenario.patient);
    expect(await readAppointment()).toEqual({ ...expected, status: 'in_progress' });
  });

  it('issues TURN credentials that expire 2 hours after the end', async () => {
    context.settings.TURN_URLS = 'turn:turn.example.com, turns:turn.example.com';
    context.settings.TURN_SECRET = 'secret';
    expect((await joinCall(scenario.patient)).iceServers).toEqual([
      {
        urls: ['turn:turn.example.com', 'turns:turn.example.com'],
        username: expect.stringMatching(`^${(appointment.endAt + 2 * HOUR_MS) / SECOND_MS}:`),
        credential: expect.stringMatching(/^[\w+/]{27}=$/),
      },
    ]);
  });
});

describe('endAppointment', () => {
  it('stays in progress when the other side has not joined', async () => {
    await joinCall(scenario.patient);
    expect(await endCall(scenario.patient)).toEqual({ isEnded: false });
    expect(await readAppointment()).toMatchObject({ status: 'in_progress' });
  });

  it('completes once when both sides hang up', async () => {
    await joinBoth();
    await endCall(scenario.expert);
    expect(await endCall(scenario.patient)).toEqual({ isEnded: true });
    expect(await listTitles()).toEqual(['Visit ended']);
    expect(await scenario.getSummary()).toMatchObject({ lastAppointmentAt: START_AT });
  });

  it.each([
    ['completed', 0],
    ['cancelled', 0],
    ['in_progress', 1],
  ])('leaves a call that becomes %s with %d signaling messages', async (status, expectedCount) => {
    const path = getSignalingMessagesPath(appointment.id);
    await backend.write(`${path}/message`, { payload: '{}' });
    const before = { ...appointment, status: 'in_progress' };
    await deleteSignalingMessages.handle(context, { before, after: { ...before, status } });
    expect(await backend.listDocuments(path)).toHaveLength(expectedCount);
  });
});

describe('processDueAppointments', () => {
  it('marks no_show 15 minutes after the end', async () => {
    await runJobAt(appointment.endAt + 15 * MINUTE_MS - 1);
    expect(await readAppointment()).toMatchObject({ status: 'confirmed' });
    await runJobAt(appointment.endAt + 15 * MINUTE_MS);
    expect(await readAppointment()).toMatchObject({ status: 'no_show' });
  });

  it('cancels a request at its start, with notice', async () => {
    appointment = await scenario.addAppointment({ id: appointment.id, status: 'requested' });
    await runJobAt(START_AT);
    expect(await readAppointment()).toMatchObject({ status: 'cancelled' });
    expect(await listTitles()).toEqual(["Your request wasn't confirmed in time"]);
  });

  it('completes a call that the patient missed without counting it as the last one', async () => {
    await joinCall(scenario.expert);
    await runJobAt(START_AT + HOUR_MS);
    expect(await readAppointment()).toMatchObject({ status: 'completed', patientJoinedAt: null });
    expect(await scenario.getSummary()).toMatchObject({ lastAppointmentAt: null });
  });

  it('sends each reminder once when it runs twice, and e-mails only the first', async () => {
    for (const leadMs of [DAY_MS, DAY_MS, 10 * MINUTE_MS, 9 * MINUTE_MS]) {
      await runJobAt(START_AT - leadMs);
    }
    const notifications = await scenario.listNotifications();
    expect(notifications).toMatchObject([
      { title: 'Your visit is coming up', createdAt: START_AT - DAY_MS },
      { title: 'Your visit starts soon', createdAt: START_AT - 10 * MINUTE_MS },
    ]);
    expect(await scenario.listEmails()).toHaveLength(1);
  });

  it("dates the outcome by its deadline and sends no reminder after a day's outage", async () => {
    await runJobAt(START_AT + DAY_MS);
    expect(await readAppointment()).toMatchObject({ updatedAt: START_AT + 45 * MINUTE_MS });
    expect(await listTitles()).toEqual(["Your visit didn't take place"]);
  });
});
