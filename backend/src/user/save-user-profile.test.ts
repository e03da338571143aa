import { createTestBackend } from '../../test-support/test-backend';
import { saveUserProfile } from './save-user-profile';

const backend = createTestBackend();
const profile = { displayName: 'Zoë Martin', timezone: 'Europe/Berlin' };

async function saveAndReadPatient(patientFields, input) {
  const user = await backend.addPatient({ patient: patientFields });
  await backend.call(saveUserProfile, user, input);
  return backend.getDocument(`patients/${user.id}`);
}

describe('saveUserProfile', () => {
  it('updates the user, the patient, the summary and the search terms', async () => {
    const patient = await saveAndReadPatient({}, profile);

    expect(patient).toMatchObject({ ...profile, searchTerms: expect.arrayContaining(['zoe']) });
    expect(await backend.getDocument(`users/${patient.id}`)).toMatchObject(profile);
    expect(await backend.getDocument(`patientSummaries/${patient.id}`)).toMatchObject(profile);
  });

  it('keeps an omitted field and clears a blank one', async () => {
    const patient = await saveAndReadPatient({ phone: '555-0100' }, { ...profile, pronouns: ' ' });
    expect(patient).toMatchObject({ phone: '555-0100', pronouns: null });
  });

  it.each([
    [null, false],
    ['1', true],
  ])('with consentVersion %j sets isProfileComplete to %j', async (consentVersion, expected) => {
    const patient = await saveAndReadPatient({ consentVersion, isProfileComplete: false }, profile);
    expect(patient.isProfileComplete).toBe(expected);
  });

  it("copies an expert's new name to the expert's patients", async () => {
    const expert = await backend.addExpert();
    const { id } = await backend.addPatient({ expert });
    await backend.call(saveUserProfile, expert, profile);
    expect((await backend.getDocument(`patients/${id}`)).expertNames).toEqual({
      [expert.id]: 'Zoë Martin',
    });
  });

  it('names the field of an unknown time zone', async () => {
    await expect(saveAndReadPatient({}, { ...profile, timezone: 'Mars' })).rejects.toMatchObject({
      details: { field: 'timezone' },
    });
  });
});
