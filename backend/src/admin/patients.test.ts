import { COLLECTIONS, getPatientDocumentPath } from '@seaglass/domain/core';

import { buildMedication } from '../../../dev/builders/medications';
import {
  type AdminScenario,
  PATIENT_DETAILS,
  createAdminScenario,
  listFilterCombinations,
  listOutcomes,
} from '../../test-support/admin-scenario';
import { createTestBackend } from '../../test-support/test-backend';
import { readDataKey } from '../encryption';
import { getDataKey } from '../encryption/get-data-key';
import { archivePatient, restorePatient } from './archive-patient';
import { importPatients } from './import-patients';
import { issueInvitations, revokeInvitation } from './invitations';
import { listPatients } from './list-patients';
import { createPatient, updatePatient } from './save-patient';
import { inviteStaff } from './staff';

const backend = createTestBackend();
let clinic: AdminScenario;

beforeEach(async () => {
  clinic = await createAdminScenario(backend);
});

async function invitePatient(overrides = {}) {
  const input = { ...PATIENT_DETAILS, expertId: null, ...overrides };
  return (await clinic.callAsAdmin(createPatient, input)).invitation;
}

function buildRows(rowCount, overrides = {}) {
  return Array.from({ length: rowCount }, (_, index) => ({
    ...PATIENT_DETAILS,
    email: `patient${index}@example.com`,
    expertEmail: null,
    lineNumber: index + 2,
    ...overrides,
  }));
}

function searchPatients(filter = {}) {
  return clinic.callAsAdmin(listPatients, {
    searchText: '',
    status: 'current',
    expertId: null,
    cursor: null,
    ...filter,
  });
}

describe('createPatient', () => {
  it('stores an invited patient with a live code, a data key and the chosen expert', async () => {
    const invitation = await invitePatient({ expertId: clinic.expert.id });

    expect(await clinic.getPatient(invitation.userId)).toMatchObject({
      ...PATIENT_DETAILS,
      status: 'invited',
      expertIds: [clinic.expert.id],
    });
    expect(await clinic.isCodeLive(invitation)).toBe(true);
    expect(await readDataKey(backend.context, invitation.userId)).toHaveLength(44);
  });

  it.each([
    ['email', 'zoe@'],
    ['displayName', ' '],
    ['dateOfBirth', '1997-02-30'],
    ['dateOfBirth', '2027-01-13'],
    ['expertId', 'unknown'],
  ])('names %s when it is "%s"', async (field, value) => {
    await expect(invitePatient({ [field]: value })).rejects.toMatchObject({ details: { field } });
  });

  it('gives an e-mail address to only one of two parallel calls', async () => {
    const staff = {
      role: 'admin',
      displayName: 'Zoë',
      email: ' ZOE@example.com',
      licenceNumber: null,
    };
    const outcomes = await listOutcomes([invitePatient(), clinic.callAsAdmin(inviteStaff, staff)]);
    expect(outcomes).toEqual(['email_taken', 'fulfilled']);
  });
});

describe('updatePatient', () => {
  it('replaces the invitation when the address changes before the first sign-in', async () => {
    const first = await invitePatient();
    const input = { ...PATIENT_DETAILS, patientId: first.userId, email: 'new@example.com' };
    const { invitation } = await clinic.callAsAdmin(updatePatient, input);
    expect([await clinic.isCodeLive(first), await clinic.isCodeLive(invitation)]).toEqual([
      false,
      true,
    ]);
  });

  it('refuses a new address after the first sign-in, even after archiving and restoring', async () => {
    const patientId = clinic.patient.id;
    await clinic.callAsAdmin(archivePatient, { patientId });
    await clinic.callAsAdmin(restorePatient, { patientId });
    await expect(
      clinic.callAsAdmin(updatePatient, { ...PATIENT_DETAILS, patientId })
    ).rejects.toMatchObject({ reason: 'email_locked' });
  });

  it('copies a new name to the summary and the search', async () => {
    const { id: patientId, email } = clinic.patient;
    await clinic.callAsAdmin(updatePatient, { ...PATIENT_DETAILS, patientId, email });
    expect((await clinic.getSummary()).displayName).toBe('Zoë Martin');
    expect((await searchPatients({ searchText: 'ZOE m' })).rows).toMatchObject([{ id: patientId }]);
  });
});

describe('invitation codes', () => {
  it('ends the old code when a new one is issued', async () => {
    const first = await invitePatient();
    await clinic.callAsAdmin(issueInvitations, { userIds: [first.userId] });
    expect(await clinic.isCodeLive(first)).toBe(false);
  });

  it('ends a revoked code', async () => {
    const invitation = await invitePatient();
    await clinic.callAsAdmin(revokeInvitation, { userId: invitation.userId });
    expect(await clinic.isCodeLive(invitation)).toBe(false);
  });

  it('issues no code to a patient who has signed in', async () => {
    expect(await clinic.callAsAdmin(issueInvitations, { userIds: [clinic.patient.id] })).toEqual({
      invitations: [],
    });
  });
});

describe('archivePatient', () => {
  function archiveAsAdmin(patientId = clinic.patient.id) {
    return clinic.callAsAdmin(archivePatient, { patientId });
  }

  it('is refused while a flag is open', async () => {
    await clinic.raiseItem9Flag();
    await expect(archiveAsAdmin()).rejects.toMatchObject({ reason: 'flag_open' });
  });

  it("cancels appointments, stops doses and ends the expert's access", async () => {
    const appointment = await clinic.addAppointment();
    const medication = buildMedication({ patientId: clinic.patient.id });
    const medicationPath = getPatientDocumentPath(clinic.patient.id, 'medications', medication.id);
    await backend.write(medicationPath, medication);
    await archiveAsAdmin();

    expect((await clinic.getAppointment(appointment.id)).status).toBe('cancelled');
    expect(await backend.getDocument(medicationPath)).toMatchObject({ active: false });
    expect(await clinic.getSummary()).toMatchObject({ status: 'archived', expertIds: [] });
  });

  it('ends sessions, which a restore does not bring back', async () => {
    await archiveAsAdmin();
    await clinic.callAsAdmin(restorePatient, { patientId: clinic.patient.id });
    expect((await clinic.getUser(clinic.patient.id)).status).toBe('active');
    await expect(backend.call(getDataKey, clinic.patient)).rejects.toMatchObject({
      reason: 'session_ended',
    });
  });

  it('restores a patient who never signed in as invited, without the old code', async () => {
    const invitation = await invitePatient();
    await archiveAsAdmin(invitation.userId);
    await clinic.callAsAdmin(restorePatient, { patientId: invitation.userId });
    expect((await clinic.getUser(invitation.userId)).status).toBe('invited');
    expect(await clinic.isCodeLive(invitation)).toBe(false);
  });
});

describe('importPatients', () => {
  it('creates no duplicate in a second run', async () => {
    const rows = buildRows(35, { expertEmail: clinic.expert.email });
    const first = await clinic.callAsAdmin(importPatients, { rows });
    const second = await clinic.callAsAdmin(importPatients, { rows });

    expect([
      first.invitations.length,
      second.invitations.length,
      second.existingPatients.length,
    ]).toEqual([35, 0, 35]);
    expect(await backend.listDocuments(COLLECTIONS.assignments)).toHaveLength(35);
    expect(await clinic.listPatients()).toHaveLength(36);
  });

  it('reports each row that conflicts with the clinic and imports the others', async () => {
    const changes = [
      { expertEmail: 'nobody@example.com' },
      { email: clinic.admin.email },
      { email: clinic.patient.email, dateOfBirth: '1960-01-01' },
      { dateOfBirth: '2031-01-01' },
    ];
    const rows = buildRows(5).map((row, index) => ({ ...row, ...changes[index] }));
    const { errors, invitations } = await clinic.callAsAdmin(importPatients, { rows });
    expect(errors.map((error) => error.lineNumber).sort()).toEqual([2, 3, 4, 5]);
    expect(invitations).toMatchObject([{ email: 'patient4@example.com' }]);
  });

  it('refuses a batch that repeats an address', async () => {
    const rows = buildRows(2, { email: 'zoe@example.com' });
    await expect(clinic.callAsAdmin(importPatients, { rows })).rejects.toMatchObject({
      reason: 'invalid_input',
    });
  });
});

describe('listPatients', () => {
  it('pages through patients of one name without a gap or a repeat', async () => {
    await clinic.callAsAdmin(importPatients, { rows: buildRows(26) });
    const first = await searchPatients();
    const second = await searchPatients({ cursor: first.nextCursor });
    expect(new Set([...first.rows, ...second.rows].map((row) => row.id)).size).toBe(27);
    expect(second).toMatchObject({ totalCount: 27, nextCursor: null, rows: { length: 2 } });
  });

  it('filters by every combination of name, expert and status', async () => {
    const filters = { searchText: 'sam', expertId: clinic.expert.id, status: 'all' };
    for (const filter of listFilterCombinations(filters)) {
      expect((await searchPatients(filter)).rows).toMatchObject([{ id: clinic.patient.id }]);
    }
  });

  it('filters the patients with no expert', async () => {
    const { userId } = await invitePatient();
    expect((await searchPatients({ expertId: 'none' })).rows).toMatchObject([{ id: userId }]);
  });
});
