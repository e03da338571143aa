import { DAY_MS, getUserPath } from '@seaglass/domain/core';

import { type AdminScenario, createAdminScenario } from '../../test-support/admin-scenario';
import { createTestBackend } from '../../test-support/test-backend';
import { deactivateStaff } from '../admin/staff';
import { assignExpert } from '../assignment/assign-expert';
import { recordPatientAccess } from '../audit/record-patient-access';
import { applyAbsences } from './apply-absences';
import { assignCover } from './assign-cover';
import { saveAbsence } from './save-absence';

const backend = createTestBackend();
let clinic: AdminScenario;

beforeEach(async () => {
  clinic = await createAdminScenario(backend);
});

const PLANNED_DATES = { startDate: '2027-01-13', endDate: '2027-01-15' };
const CURRENT_DATES = { startDate: '2027-01-12', endDate: '2027-01-15' };

function saveDates(dates, expert = clinic.expert) {
  return backend.call(saveAbsence, expert, { dates });
}

async function saveCoveredAbsence(dates) {
  await saveDates(dates);
  await clinic.callAsAdmin(assignCover, {
    expertId: clinic.expert.id,
    coveringExpertId: clinic.otherExpert.id,
  });
}

function runJobAt(isoTime) {
  backend.context.clock.setTime(isoTime);
  return applyAbsences.run(backend.context);
}

function openRecordAsCover() {
  return backend.call(recordPatientAccess, clinic.otherExpert, { patientId: clinic.patient.id });
}

it("starts the cover at midnight in the expert's time zone", async () => {
  await saveCoveredAbsence(PLANNED_DATES);
  await runJobAt('2027-01-12T23:59:00-05:00');
  await expect(openRecordAsCover()).rejects.toMatchObject({ reason: 'permission_denied' });

  await runJobAt('2027-01-13T00:00:00-05:00');
  const { expert, otherExpert } = clinic;
  expect(await clinic.getPatient()).toMatchObject({
    expertNames: { [otherExpert.id]: otherExpert.displayName },
    expertAbsence: { endDate: '2027-01-15', coveringExpertId: otherExpert.id },
  });
  expect((await clinic.getSummary()).expertIds).toEqual([expert.id, otherExpert.id]);
});

it('sends a flag raised during the absence to the covering expert', async () => {
  await saveCoveredAbsence(CURRENT_DATES);
  await clinic.raiseItem9Flag();
  expect(await clinic.listNotifications(clinic.otherExpert)).toContainEqual(
    expect.objectContaining({ kind: 'risk_flag', patientId: clinic.patient.id })
  );
});

it("ends the cover's access after the last day", async () => {
  await saveCoveredAbsence(CURRENT_DATES);
  await runJobAt('2027-01-15T23:59:00-05:00');
  await expect(openRecordAsCover()).resolves.toEqual({});

  await runJobAt('2027-01-16T00:00:00-05:00');
  await expect(openRecordAsCover()).rejects.toMatchObject({ reason: 'permission_denied' });
  expect(await clinic.getSummary()).toMatchObject({ expertIds: [clinic.expert.id] });
  expect((await clinic.getUser(clinic.expert.id)).absence).toBeNull();
});

it("ends the cover's access at once when the expert returns early", async () => {
  await saveCoveredAbsence(CURRENT_DATES);
  await saveDates(null);
  await expect(openRecordAsCover()).rejects.toMatchObject({ reason: 'permission_denied' });
});

it('keeps the cover when the absence is extended', async () => {
  await saveCoveredAbsence(CURRENT_DATES);
  await saveDates({ ...CURRENT_DATES, endDate: '2027-01-20' });
  expect((await clinic.getPatient()).expertAbsence).toEqual({
    endDate: '2027-01-20',
    coveringExpertId: clinic.otherExpert.id,
  });
});

it('gives the cover a patient who is assigned during the absence', async () => {
  await saveCoveredAbsence(CURRENT_DATES);
  const { id } = await backend.addPatient();
  await clinic.callAsAdmin(assignExpert, { patientIds: [id], expertId: clinic.expert.id });
  expect((await clinic.getPatient(id)).expertIds).toContain(clinic.otherExpert.id);
});

it('alerts admins once to a planned absence without cover, and then daily during it', async () => {
  await saveDates(PLANNED_DATES);
  const alertCounts: number[] = [];
  for (const time of ['12T10:00', '13T00:00', '13T00:05', '14T00:00']) {
    await runJobAt(`2027-01-${time}:00-05:00`);
    alertCounts.push((await clinic.listNotifications(clinic.admin)).length);
  }
  expect(alertCounts).toEqual([1, 2, 2, 3]);
});

it.each([
  ['deactivated', () => clinic.callAsAdmin(deactivateStaff, { userId: clinic.otherExpert.id })],
  ['absent too', () => saveDates(CURRENT_DATES, clinic.otherExpert)],
])('treats a cover who is %s as no cover', async (_, removeCover) => {
  await saveCoveredAbsence(CURRENT_DATES);
  await removeCover();
  expect(await clinic.getPatient()).toMatchObject({
    expertIds: [clinic.expert.id],
    expertAbsence: { coveringExpertId: null },
  });
});

it('refuses a cover whose own absence overlaps', async () => {
  await saveDates({ startDate: '2027-01-15', endDate: '2027-01-18' }, clinic.otherExpert);
  await expect(saveCoveredAbsence(PLANNED_DATES)).rejects.toMatchObject({
    reason: 'cover_unavailable',
  });
});

it('refuses an absence that has already ended', async () => {
  backend.context.clock.advanceTime(4 * DAY_MS);
  await expect(saveDates(PLANNED_DATES)).rejects.toMatchObject({ reason: 'absence_in_past' });
});

it('completes a deactivation that was cut short', async () => {
  await backend.write(getUserPath(clinic.expert.id), { ...clinic.expert, status: 'inactive' });
  await applyAbsences.run(backend.context);
  expect(await clinic.getPatient()).toMatchObject({ assignedExpertId: null, expertIds: [] });
});
