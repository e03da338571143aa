import { createTestBackend } from '../../test-support/test-backend';
import { acceptConsent } from './accept-consent';

const backend = createTestBackend();
const consent = {
  documentVersion: '1',
  privacyAccepted: true,
  termsAccepted: true,
  disclaimerAccepted: true,
};

let patient;
beforeEach(async () => {
  patient = await backend.addPatient({ patient: { consentVersion: null } });
});

const sendConsent = (change = {}) =>
  backend.call(acceptConsent, patient, { ...consent, ...change });
const listRecords = () => backend.listDocuments(`patients/${patient.id}/consentRecords`);

describe('acceptConsent', () => {
  it('stores a consent record and the accepted version (acceptance 1)', async () => {
    await sendConsent();
    expect(await listRecords()).toMatchObject([{ ...consent, userId: patient.id }]);
    expect((await backend.getDocument(`patients/${patient.id}`)).consentVersion).toBe('1');
  });

  it('keeps the first record when the call is repeated', async () => {
    const acceptedAt = backend.context.clock.getCurrentTime();
    await sendConsent();
    backend.context.clock.advanceTime(1000);
    await sendConsent();
    expect(await listRecords()).toMatchObject([{ acceptedAt }]);
  });

  it('adds a record for a new version', async () => {
    await sendConsent();
    await backend.write('config/clinic', { consentVersion: '2027/02' });
    await sendConsent({ documentVersion: '2027/02' });
    expect(await listRecords()).toHaveLength(2);
  });

  it.each([
    [{ termsAccepted: false }, 'invalid_input'],
    [{ documentVersion: '0' }, 'outdated_consent'],
  ])('refuses %j', async (change, reason) => {
    await expect(sendConsent(change)).rejects.toMatchObject({ reason });
  });
});
