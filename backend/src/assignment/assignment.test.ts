import { COLLECTIONS, HOUR_MS } from '@seaglass/domain/core';

import { defaultMedicationDetails } from '../../../dev/builders/medications';
import {
  type AdminScenario,
  createAdminScenario,
  listOutcomes,
} from '../../test-support/admin-scenario';
import { createTestBackend } from '../../test-support/test-backend';
import { recordPatientAccess } from '../audit/record-patient-access';
import { callables } from '../features';
import { deliverNotification } from '../notification/deliver-notifications';
import type { NotificationDelivery } from '../notification/notification-delivery';
import { assignExpert, previewAssignment } from './assign-expert';
import { listAssignments } from './list-assignments';

const backend = createTestBackend();
let clinic: AdminScenario;

beforeEach(async () => {
  clinic = await createAdminScenario(backend);
});

function assignPatients(expert = clinic.otherExpert, patientIds = [clinic.patient.id]) {
  return clinic.callAsAdmin(assignExpert, { patientIds, expertId: expert.id });
}

async function listNotificationTexts(user) {
  return (await clinic.listNotifications(user)).map((notification) => notification.body);
}

it("acceptance 11: cancels the old expert's future appointments and pushes to the patient", async () => {
  const appointment = await clinic.addAppointment();
  await assignPatients();
  for (const delivery of await backend.listDocuments(COLLECTIONS.notificationDeliveries)) {
    await deliverNotification.handle(backend.context, {
      before: null,
      after: delivery as NotificationDelivery,
    });
  }

  expect((await clinic.getAppointment(appointment.id)).status).toBe('cancelled');
  expect(backend.context.pushGateway.sentPushes).toContainEqual(
    expect.objectContaining({ userId: clinic.patient.id, title: 'Your care team has changed' })
  );
});

it('frees the slot of a cancelled appointment', async () => {
  const { slotId } = await clinic.addAppointment();
  await assignPatients();
  expect((await clinic.getSlot(slotId)).booked).toBe(false);
});

it('previews the appointments without cancelling them', async () => {
  const { id } = await clinic.addAppointment();
  const input = { patientIds: [clinic.patient.id], expertId: clinic.otherExpert.id };
  expect((await clinic.callAsAdmin(previewAssignment, input)).appointments).toMatchObject([{ id }]);
  expect((await clinic.getAppointment(id)).status).toBe('confirmed');
});

it('refuses every callable on the patient to the old expert at once', async () => {
  const flag = await clinic.raiseItem9Flag();
  const { id: appointmentId, slotId } = await clinic.addAppointment({ status: 'requested' });
  const input = {
    patientId: clinic.patient.id,
    flagId: flag.id,
    appointmentId,
    slotId,
    medicationId: 'sertraline',
    details: defaultMedicationDetails,
    note: 'A note',
    lastReceivedAt: 0,
  };
  const patientCallables = callables.filter(({ contract }) => {
    const requiredFields = contract.input.safeParse({}).error?.issues.map(({ path }) => path[0]);
    return (
      contract.roles.includes('expert') &&
      requiredFields?.some((field) => field === 'patientId' || field === 'appointmentId')
    );
  });
  await assignPatients();

  const outcomes = await listOutcomes(
    patientCallables.map((callable) => backend.call(callable, clinic.expert, input))
  );
  expect(outcomes.length).toBeGreaterThanOrEqual(11);
  expect(new Set(outcomes)).toEqual(new Set(['permission_denied']));
});

it('gives the new expert the record and an alert for the open flag', async () => {
  await clinic.raiseItem9Flag();
  await assignPatients();
  await expect(
    backend.call(recordPatientAccess, clinic.otherExpert, { patientId: clinic.patient.id })
  ).resolves.toEqual({});
  expect((await clinic.getSummary()).expertIds).toEqual([clinic.otherExpert.id]);
  expect(await clinic.listNotifications(clinic.otherExpert)).toContainEqual(
    expect.objectContaining({ kind: 'risk_flag' })
  );
});

it('leaves no future appointment with the old expert when a booking races the reassignment', async () => {
  const slot = await clinic.addSlot();
  await Promise.all([assignPatients(), listOutcomes([clinic.book(slot)])]);
  expect((await clinic.listAppointments()).filter(({ status }) => status !== 'cancelled')).toEqual(
    []
  );
  expect((await clinic.getSlot(slot.id)).booked).toBe(false);
});

it('tells each expert once when many patients move', async () => {
  const secondPatient = await backend.addPatient({ expert: clinic.expert });
  await assignPatients(clinic.otherExpert, [clinic.patient.id, secondPatient.id]);
  expect(await listNotificationTexts(clinic.expert)).toEqual([
    '2 patients have moved to another expert.',
  ]);
  expect(await listNotificationTexts(clinic.otherExpert)).toEqual([
    '2 patients have been assigned to you.',
  ]);
});

it('changes nothing for a patient who already has the expert', async () => {
  const { id } = await clinic.addAppointment();
  expect(await assignPatients(clinic.expert)).toEqual({ assignedCount: 0 });
  expect((await clinic.getAppointment(id)).status).toBe('confirmed');
});

it('refuses a deactivated expert', async () => {
  const inactiveExpert = await backend.addExpert({ status: 'inactive' });
  await expect(assignPatients(inactiveExpert)).rejects.toMatchObject({
    reason: 'expert_unavailable',
  });
});

it('ends the old assignment and keeps it in the history', async () => {
  await assignPatients();
  backend.context.clock.advanceTime(HOUR_MS);
  await assignPatients(clinic.expert);
  const now = backend.context.clock.getCurrentTime();
  const { rows } = await clinic.callAsAdmin(listAssignments, {
    patientId: clinic.patient.id,
    cursor: null,
  });
  expect(rows).toMatchObject([
    {
      expertName: clinic.expert.displayName,
      startAt: now,
      endAt: null,
      assignedByName: clinic.admin.displayName,
    },
    { expertName: clinic.otherExpert.displayName, endAt: now },
  ]);
});

it('lists the assignments of all patients', async () => {
  await assignPatients();
  const { rows } = await clinic.callAsAdmin(listAssignments, { patientId: null, cursor: null });
  expect(rows).toMatchObject([{ expertName: clinic.otherExpert.displayName }]);
});
