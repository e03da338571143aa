import { COLLECTIONS, getPatientPath, getUserPath } from '@seaglass/domain/core';
import { logger } from 'firebase-functions/logger';

import { PATIENT_DETAILS, listOutcomes } from '../../test-support/admin-scenario';
import { getLastCode } from '../../test-support/full-history';
import { createTestBackend } from '../../test-support/test-backend';
import { createPatient } from '../admin/save-patient';
import { confirmEmailChange, requestEmailChange } from './change-email';
import { signOutEverywhere } from './sign-out-everywhere';

const backend = createTestBackend();
const { context } = backend;
const email = 'new@example.com';
let patient;

const requestChange = (address = email, caller = patient) =>
  backend.call(requestEmailChange, caller, { email: address });
const confirmChange = (code = getLastCode(context, email), caller = patient) =>
  backend.call(confirmEmailChange, caller, { email, code });
const getStoredUser = () => backend.getDocument(getUserPath(patient.id));

beforeEach(async () => {
  patient = await backend.addPatient();
});

describe('changing the e-mail address', () => {
  it('stores the address once its code is entered', async () => {
    await requestChange(' New@Example.com ');
    expect((await getStoredUser()).email).toBe(patient.email);
    await confirmChange();
    expect((await getStoredUser()).email).toBe(email);
    expect(await backend.getDocument(getPatientPath(patient.id))).toMatchObject({
      email,
      searchTerms: expect.arrayContaining(['new']),
    });
  });

  it('tells the old address without naming the new one', async () => {
    await requestChange();
    await confirmChange();
    const notice = context.emailSender.sentEmails.at(-1);
    expect(notice.to).toBe(patient.email);
    expect(notice.text).not.toContain(email);
  });

  it('accepts a repeated confirmation whose first reply was lost', async () => {
    await requestChange();
    await confirmChange();
    await expect(confirmChange()).resolves.toEqual({});
  });

  it("refuses another patient's code", async () => {
    await requestChange();
    await expect(confirmChange(undefined, await backend.addPatient())).rejects.toMatchObject({
      reason: 'invalid_code',
    });
  });

  it('answers for a taken address as for a free one, and sends it no code', async () => {
    await backend.addExpert({ email });
    await expect(requestChange()).resolves.toEqual({});
    await expect(confirmChange('000000')).rejects.toMatchObject({ reason: 'invalid_code' });
    expect(context.emailSender.sentEmails).toMatchObject([{ to: email }]);
    expect(getLastCode(context, email)).toBeUndefined();
  });

  it('gives an address to one account when an invitation races the confirmation', async () => {
    const admin = await backend.addAdmin();
    await requestChange();
    const invitation = backend.call(createPatient, admin, {
      ...PATIENT_DETAILS,
      email,
      expertId: null,
    });
    expect(await listOutcomes([confirmChange(), invitation])).toEqual(['email_taken', 'fulfilled']);
    const users = await backend.listDocuments(COLLECTIONS.users);
    expect(users.filter((user) => user.email === email)).toHaveLength(1);
  });

  it('refuses the current address', async () => {
    await expect(requestChange(patient.email)).rejects.toMatchObject({ reason: 'email_unchanged' });
  });

  it('reports an address that the mail server refuses', async () => {
    jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
    context.emailSender.isAvailable = false;
    await expect(requestChange()).rejects.toMatchObject({ reason: 'email_not_sent' });
  });

  it('refuses a sixth request in 15 minutes', async () => {
    for (let index = 0; index < 5; index += 1) await requestChange(`new${index}@example.com`);
    await expect(requestChange()).rejects.toMatchObject({ reason: 'rate_limited' });
  });
});

describe('signOutEverywhere', () => {
  it('refuses every earlier token', async () => {
    await backend.call(signOutEverywhere, patient);
    await expect(requestChange()).rejects.toMatchObject({ reason: 'session_ended' });
  });

  it('stops pushes to every phone', async () => {
    await backend.write(`${COLLECTIONS.deviceTokens}/phone`, { userId: patient.id });
    await backend.call(signOutEverywhere, patient);
    expect(await backend.listDocuments(COLLECTIONS.deviceTokens)).toEqual([]);
  });

  it('invalidates the code of a pending address change', async () => {
    await requestChange();
    await backend.call(signOutEverywhere, patient);
    await expect(confirmChange(undefined, await getStoredUser())).rejects.toMatchObject({
      reason: 'invalid_code',
    });
  });
});
