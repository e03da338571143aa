import { createTestBackend } from '../../test-support/test-backend';
import { recordPatientAccess } from './record-patient-access';

const backend = createTestBackend();

describe('recordPatientAccess', () => {
  it('records who opened the record', async () => {
    const expert = await backend.addExpert();
    const { id: patientId } = await backend.addPatient({ expert });
    await backend.call(recordPatientAccess, expert, { patientId });
    expect(await backend.listDocuments('auditLogEntries')).toMatchObject([
      { patientId, actorId: expert.id, action: 'opened' },
    ]);
  });

  it('refuses an expert who is not assigned', async () => {
    const { id: patientId } = await backend.addPatient();
    await expect(
      backend.call(recordPatientAccess, await backend.addExpert(), { patientId })
    ).rejects.toMatchObject({ reason: 'permission_denied' });
  });
});
