import {
  CLINIC_CONFIG_PATH,
  COLLECTIONS,
  DAY_MS,
  HOUR_MS,
  getAppointmentPath,
  getUserPath,
} from '@seaglass/domain/core';

import {
  type AdminScenario,
  PATIENT_DETAILS,
  createAdminScenario,
  listFilterCombinations,
  listOutcomes,
} from '../../test-support/admin-scenario';
import { createTestBackend } from '../../test-support/test-backend';
import { recordPatientAccess } from '../audit/record-patient-access';
import { createFirstAdmin } from './create-first-admin';
import { getCareCoordination } from './get-care-coordination';
import { listAuditLog } from './list-audit-log';
import { saveClinicSettings } from './save-clinic-settings';
import { createPatient } from './save-patient';
import { deactivateStaff, inviteStaff, listStaff, reinviteStaff } from './staff';

const backend = createTestBackend();
let clinic: AdminScenario;

beforeEach(async () => {
  clinic = await createAdminScenario(backend);
});

describe('staff', () => {
  const newExpert = { role: 'expert', displayName: 'Dr. Noor Haddad', email: 'noor@example.com' };

  it('invites an expert with a licence number', async () => {
    const { invitation } = await clinic.callAsAdmin(inviteStaff, {
      ...newExpert,
      licenceNumber: 'PSY-1',
    });
    expect(await clinic.getUser(invitation.userId)).toMatchObject({
      ...newExpert,
      status: 'invited',
      licenceNumber: 'PSY-1',
    });
    expect(await clinic.isCodeLive(invitation)).toBe(true);
  });

  it('refuses an expert without a licence number', async () => {
    await expect(
      clinic.callAsAdmin(inviteStaff, { ...newExpert, licenceNumber: ' ' })
    ).rejects.toMatchObject({ details: { field: 'licenceNumber' } });
  });

  it("counts each expert's patients", async () => {
    const { staff } = await clinic.callAsAdmin(listStaff);
    expect(staff.map((row) => [row.id, row.patientCount])).toEqual([
      [clinic.expert.id, 1],
      [clinic.otherExpert.id, 0],
      [clinic.admin.id, 0],
    ]);
  });

  it("ends a deactivated expert's session, even after a new invitation", async () => {
    await clinic.callAsAdmin(deactivateStaff, { userId: clinic.expert.id });
    await clinic.callAsAdmin(reinviteStaff, { userId: clinic.expert.id });
    expect(await clinic.getUser(clinic.expert.id)).toMatchObject({
      status: 'invited',
      sessionVersion: clinic.expert.sessionVersion + 1,
    });
  });

  it("lists a deactivated expert's patients as needing an expert, with no appointment left", async () => {
    const appointment = await clinic.addAppointment();
    await clinic.callAsAdmin(deactivateStaff, { userId: clinic.expert.id });
    const { unassignedPatients } = await clinic.callAsAdmin(getCareCoordination);
    expect(unassignedPatients.items).toMatchObject([{ userId: clinic.patient.id }]);
    expect((await clinic.getAppointment(appointment.id)).status).toBe('cancelled');
  });

  it('keeps the last active admin, although another is invited', async () => {
    await backend.addAdmin({ status: 'invited' });
    await expect(
      clinic.callAsAdmin(deactivateStaff, { userId: clinic.admin.id })
    ).rejects.toMatchObject({ reason: 'last_admin' });
  });

  it('keeps one admin when the last two leave in parallel', async () => {
    const admins = [clinic.admin, await backend.addAdmin()];
    const calls = admins.map((admin) => backend.call(deactivateStaff, admin, { userId: admin.id }));
    expect(await listOutcomes(calls)).toEqual(['fulfilled', 'last_admin']);
  });

  it('does not deactivate a patient', async () => {
    await expect(
      clinic.callAsAdmin(deactivateStaff, { userId: clinic.patient.id })
    ).rejects.toMatchObject({ reason: 'not_found' });
  });
});

describe('getCareCoordination', () => {
  it('lists an item-9 flag once it is 2 hours old', async () => {
    await clinic.raiseItem9Flag();
    expect((await clinic.callAsAdmin(getCareCoordination)).overdueFlags.totalCount).toBe(0);
    backend.context.clock.advanceTime(2 * HOUR_MS);
    expect((await clinic.callAsAdmin(getCareCoordination)).overdueFlags.items).toMatchObject([
      { userId: clinic.patient.id, isUrgent: true },
    ]);
  });

  it('lists a flag at once while its expert has not signed in', async () => {
    await backend.write(getUserPath(clinic.expert.id), { ...clinic.expert, status: 'invited' });
    await clinic.raiseItem9Flag();
    expect((await clinic.callAsAdmin(getCareCoordination)).overdueFlags.totalCount).toBe(1);
  });

  it('reveals nothing of a flag but its patient, its age and its urgency', async () => {
    const flag = await clinic.raiseItem9Flag();
    backend.context.clock.advanceTime(DAY_MS);
    const { id, displayName, email } = clinic.patient;
    expect((await clinic.callAsAdmin(getCareCoordination)).overdueFlags.items).toEqual([
      {
        id,
        userId: id,
        role: 'patient',
        displayName,
        email,
        phone: '(212) 555-0142',
        expert: { displayName: clinic.expert.displayName, email: clinic.expert.email },
        timestamp: flag.createdAt,
        isUrgent: true,
      },
    ]);
  });

  it('lists unanswered requests and recent no-shows', async () => {
    const now = backend.context.clock.getCurrentTime();
    const request = await clinic.addAppointment({ status: 'requested' });
    for (const dayCount of [1, 15]) {
      const appointment = await clinic.addAppointment({
        id: `missed-${dayCount}`,
        startAt: now - dayCount * DAY_MS,
      });
      await backend.write(getAppointmentPath(appointment.id), {
        ...appointment,
        status: 'no_show',
      });
    }
    expect(await clinic.callAsAdmin(getCareCoordination)).toMatchObject({
      unansweredRequests: { items: [{ id: request.id }] },
      noShows: { items: [{ id: 'missed-1' }] },
    });
  });

  it('lists unused invitations', async () => {
    const { invitation } = await clinic.callAsAdmin(createPatient, {
      ...PATIENT_DETAILS,
      expertId: null,
    });
    expect((await clinic.callAsAdmin(getCareCoordination)).unusedInvitations.items).toMatchObject([
      { userId: invitation.userId, timestamp: invitation.expiresAt },
    ]);
  });

  it.each(['failed', 'retrying'])('lists a %s delivery without its subject', async (status) => {
    const createdAt = backend.context.clock.getCurrentTime();
    const delivery = {
      id: 'medication',
      kind: 'medication',
      userId: clinic.patient.id,
      status,
      createdAt,
    };
    await backend.write(`${COLLECTIONS.notificationDeliveries}/medication`, delivery);
    const { failedDeliveries } = await clinic.callAsAdmin(getCareCoordination);
    expect(failedDeliveries.items).toMatchObject([{ userId: clinic.patient.id }]);
    expect(JSON.stringify(failedDeliveries)).not.toContain('medication');
  });
});

describe('listAuditLog', () => {
  async function listActorNames(filter) {
    const emptyFilter = {
      actorId: null,
      patientId: null,
      action: null,
      startDate: null,
      endDate: null,
      cursor: null,
    };
    const { rows } = await clinic.callAsAdmin(listAuditLog, { ...emptyFilter, ...filter });
    return rows.map((row) => row.actorName);
  }

  beforeEach(async () => {
    backend.context.clock.setTime('2027-01-12T23:30:00-05:00');
    await backend.call(recordPatientAccess, clinic.expert, { patientId: clinic.patient.id });
    backend.context.clock.advanceTime(HOUR_MS);
    await clinic.callAsAdmin(createPatient, { ...PATIENT_DETAILS, expertId: null });
  });

  it('filters by every combination of actor, patient, action and date', async () => {
    const filters = listFilterCombinations({
      actorId: clinic.expert.id,
      patientId: clinic.patient.id,
      action: 'opened',
      endDate: '2027-01-12',
    });
    for (const filter of filters) {
      expect(await listActorNames(filter)).toEqual([clinic.expert.displayName]);
    }
  });

  it("filters by dates in the admin's time zone", async () => {
    expect(await listActorNames({ endDate: '2027-01-12' })).toEqual([clinic.expert.displayName]);
    expect(await listActorNames({ startDate: '2027-01-13' })).toEqual([clinic.admin.displayName]);
  });
});

describe('saveClinicSettings', () => {
  it('changes only the given setting', async () => {
    await clinic.callAsAdmin(saveClinicSettings, { isCompanionEnabled: false });
    expect(await backend.getDocument(CLINIC_CONFIG_PATH)).toEqual({
      consentVersion: '1',
      isCompanionEnabled: false,
    });
  });

  it('refuses to return to a consent version that a patient last accepted', async () => {
    await clinic.callAsAdmin(saveClinicSettings, { consentVersion: '2' });
    await expect(
      clinic.callAsAdmin(saveClinicSettings, { consentVersion: '1' })
    ).rejects.toMatchObject({ reason: 'consent_version_used' });
  });
});

describe('createFirstAdmin', () => {
  const options = { name: 'Rosa', email: 'rosa@example.com', timezone: 'Europe/Berlin' };

  it('invites an admin and creates the clinic configuration', async () => {
    await backend.write(getUserPath(clinic.admin.id), null);
    await backend.write(CLINIC_CONFIG_PATH, null);
    expect(await clinic.isCodeLive(await createFirstAdmin(backend.context, options))).toBe(true);
    expect(await backend.getDocument(CLINIC_CONFIG_PATH)).toEqual({
      consentVersion: '1',
      isCompanionEnabled: false,
    });
  });

  it('replaces an invitation that went to a mistyped address', async () => {
    await backend.write(getUserPath(clinic.admin.id), null);
    const mistyped = await createFirstAdmin(backend.context, {
      ...options,
      email: 'rsoa@example.com',
    });
    await createFirstAdmin(backend.context, options);
    expect(await clinic.isCodeLive(mistyped)).toBe(false);
  });

  it('is refused once an admin is active', async () => {
    await expect(createFirstAdmin(backend.context, options)).rejects.toThrow(
      'An active admin exists'
    );
  });
});
