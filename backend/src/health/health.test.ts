import { createTestBackend } from '../../test-support/test-backend';
import { acceptConsent } from '../consent/accept-consent';
import { deleteHealthSamples } from './delete-health-samples';
import { acceptHealthConsent, withdrawHealthConsent } from './health-consent';

const backend = createTestBackend();
const { clock } = backend.context;

let patient;
beforeEach(async () => {
  patient = await backend.addPatient();
});

const sendAcceptance = (documentVersion = '1') =>
  backend.call(acceptHealthConsent, patient, { documentVersion });
const sendWithdrawal = () => backend.call(withdrawHealthConsent, patient, {});
const getHasConsent = async () =>
  (await backend.getDocument(`patients/${patient.id}`)).hasHealthConsent;
const listRecords = async () =>
  (await backend.listDocuments(`patients/${patient.id}/consentRecords`)).sort(
    (first, second) => first.acceptedAt - second.acceptedAt
  );
const storeSample = ({ id }) =>
  backend.context.firestore.doc(`patients/${id}/healthSamples/steps_2027-01-11`).set({ value: 1 });
const listSamples = ({ id }) => backend.listDocuments(`patients/${id}/healthSamples`);

describe('health consent', () => {
  it('stores one record for a repeated acceptance', async () => {
    await sendAcceptance();
    await sendAcceptance();
    expect(await getHasConsent()).toBe(true);
    expect(await listRecords()).toMatchObject([{ healthDataAccepted: true, withdrawnAt: null }]);
  });

  it('refuses another version of the text', async () => {
    await expect(sendAcceptance('0')).rejects.toMatchObject({ reason: 'outdated_consent' });
  });

  it('ends with a withdrawal, which keeps the samples', async () => {
    await sendAcceptance();
    await storeSample(patient);
    await sendWithdrawal();
    expect(await getHasConsent()).toBe(false);
    expect(await listSamples(patient)).toHaveLength(1);
  });

  it('keeps a record of each period', async () => {
    await sendAcceptance();
    const withdrawnAt = clock.getCurrentTime();
    await sendWithdrawal();
    clock.advanceTime(1000);
    await sendWithdrawal();
    await sendAcceptance();
    expect(await listRecords()).toMatchObject([{ withdrawnAt }, { withdrawnAt: null }]);
  });

  it('is withdrawn without touching the general consent', async () => {
    await backend.call(acceptConsent, patient, {
      documentVersion: '1',
      privacyAccepted: true,
      termsAccepted: true,
      disclaimerAccepted: true,
    });
    await sendWithdrawal();
    expect(await listRecords()).toMatchObject([{ privacyAccepted: true, withdrawnAt: null }]);
  });

  it('cannot be given by an expert', async () => {
    await expect(
      backend.call(acceptHealthConsent, await backend.addExpert(), { documentVersion: '1' })
    ).rejects.toMatchObject({ reason: 'permission_denied' });
  });
});

describe('deleteHealthSamples', () => {
  it("deletes only the caller's samples", async () => {
    const otherPatient = await backend.addPatient();
    await Promise.all([patient, otherPatient].map(storeSample));
    await backend.call(deleteHealthSamples, patient, {});
    expect(await listSamples(patient)).toEqual([]);
    expect(await listSamples(otherPatient)).toHaveLength(1);
  });

  it('is refused while consent is active', async () => {
    await sendAcceptance();
    await expect(backend.call(deleteHealthSamples, patient, {})).rejects.toMatchObject({
      reason: 'consent_active',
    });
  });
});
