import { setTimeout } from 'node:timers/promises';

import { DAY_MS, MINUTE_MS } from '@seaglass/domain/core';
import { logger } from 'firebase-functions/logger';

import { deliverSignInRequests, requestSignInCode } from '../../test-support/request-sign-in-code';
import { createTestBackend } from '../../test-support/test-backend';
import { addInvitation } from '../invitation';
import { removeExpiredSignInRecords } from './remove-expired-sign-in-records';
import { MIN_REPLY_DURATION_MS, requestCode } from './request-code';
import { verifyCode } from './verify-code';

jest.mock('node:timers/promises', () => ({ setTimeout: jest.fn(async () => {}) }));

const backend = createTestBackend();
const { context } = backend;
const email = 'sam@example.com';

const addActivePatient = () => backend.addPatient({ user: { email } });
const inviteUser = (user) =>
  context.firestore.runTransaction(async (transaction) =>
    addInvitation(context, transaction, user)
  );
const sendRequest = (input = {}) => requestSignInCode(backend, { email, ...input });
const sendCode = (code, input = {}) =>
  backend.call(verifyCode, null, {
    email,
    code,
    clientType: 'phone',
    installationId: 'phone-1',
    ...input,
  });
const getSentCode = () => context.emailSender.sentEmails.at(-1)?.text.match(/\b\d{6}\b/)?.[0];
const getWrongCode = () => (getSentCode() === '000000' ? '000001' : '000000');
const getOutcome = (promise) =>
  promise.then(
    () => 'ok',
    (error) => error.reason
  );

async function addInvitedPatient() {
  const status = 'invited';
  const user = await backend.addPatient({ user: { email, status }, patient: { status } });
  return { user, inviteCode: (await inviteUser(user)).code };
}

async function sendWrongCodes(count) {
  const outcomes = [];
  while (outcomes.length < count) outcomes.push(await getOutcome(sendCode(getWrongCode())));
  return outcomes;
}

describe('a sign-in code', () => {
  it('yields a token with the role and the session version', async () => {
    const user = await backend.addPatient({ user: { email, sessionVersion: 4 } });
    await sendRequest({ email: '  Sam@Example.COM ' });

    const { token } = await sendCode(getSentCode());

    expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString())).toMatchObject({
      uid: user.id,
      claims: { role: 'patient', sessionVersion: 4 },
    });
  });

  it.each([
    ['it was used', (code) => sendCode(code)],
    ['10 minutes', () => context.clock.advanceTime(10 * MINUTE_MS)],
    [
      'a deactivation',
      (_, user) => context.firestore.doc(`users/${user.id}`).update({ status: 'inactive' }),
    ],
  ])('stops working after %s', async (_, invalidateCode) => {
    const user = await addActivePatient();
    await sendRequest();
    await invalidateCode(getSentCode(), user);
    expect(await getOutcome(sendCode(getSentCode()))).toBe('invalid_code');
  });

  it('is stored without the code or the address', async () => {
    await addActivePatient();
    await sendRequest();
    const stored = JSON.stringify(await backend.listDocuments('signInCodes'));
    expect(stored).not.toMatch(new RegExp(`\\b${getSentCode()}\\b|${email}`));
  });

  it('refuses a patient in the portal and still works on the phone', async () => {
    await addActivePatient();
    await sendRequest();
    const portalOutcome = await getOutcome(sendCode(getSentCode(), { clientType: 'portal' }));
    expect(portalOutcome).toBe('phone_app_required');
    expect(await getOutcome(sendCode(getSentCode()))).toBe('ok');
  });

  it('refuses staff on the phone', async () => {
    await backend.addExpert({ email });
    await sendRequest();
    expect(await getOutcome(sendCode(getSentCode()))).toBe('portal_required');
  });

  it.each([
    ["removes another user's push registration (E27)", () => 'previous-user', 0],
    ["keeps the user's own push registration", (user) => user.id, 1],
  ])('%s', async (_, getUserId, expectedCount) => {
    const user = await addActivePatient();
    await backend.write('deviceTokens/phone-1', { userId: getUserId(user) });
    await sendRequest();
    await sendCode(getSentCode());
    expect(await backend.listDocuments('deviceTokens')).toHaveLength(expectedCount);
  });
});

describe('requestCode', () => {
  it('names the field of a malformed address', async () => {
    await expect(sendRequest({ email: 'sam@' })).rejects.toMatchObject({
      reason: 'invalid_input',
      details: { field: 'email' },
    });
  });

  it('replies as usual to an unknown address and sends nothing', async () => {
    expect(await sendRequest()).toEqual({});
    expect(context.emailSender.sentEmails).toEqual([]);
  });

  it('replies without waiting for the mail server, whose delay would reveal an account', async () => {
    await addActivePatient();
    await backend.call(requestCode, null, { email });
    expect(context.emailSender.sentEmails).toEqual([]);
  });

  it('replies as usual and logs an error when the mail server is down', async () => {
    const logError = jest.spyOn(logger, 'error').mockImplementation(() => {});
    await addActivePatient();
    context.emailSender.isAvailable = false;
    expect(await sendRequest()).toEqual({});
    expect(logError).toHaveBeenCalledTimes(1);
  });

  it.each([{}, { inviteCode: 'WRONG' }])('awaits the minimum duration for %j', async (input) => {
    const awaitTimer = jest.fn((resolve) => resolve());
    setTimeout.mockReturnValueOnce({ then: awaitTimer });
    await getOutcome(sendRequest(input));
    expect(setTimeout).toHaveBeenLastCalledWith(MIN_REPLY_DURATION_MS);
    expect(awaitTimer).toHaveBeenCalled();
  });

  it('refuses the eleventh request for one address, but not another address', async () => {
    for (let count = 0; count < 10; count += 1) await sendRequest();
    expect(await getOutcome(sendRequest())).toBe('rate_limited');
    expect(await getOutcome(sendRequest({ email: 'jon@example.com' }))).toBe('ok');
  });

  it('limits requests from one IP address across e-mail addresses', async () => {
    await sendRequest();
    const { docs } = await context.firestore.collection('rateLimits').get();
    await Promise.all(docs.map(({ ref }) => ref.update({ count: 300 })));
    expect(await getOutcome(sendRequest({ email: 'jon@example.com' }))).toBe('rate_limited');
  });
});

describe('the lockout', () => {
  it.each([
    ['with an account', addActivePatient],
    ['without an account', () => {}],
  ])('starts at the fifth wrong code across requests, %s', async (_, addAccount) => {
    await addAccount();
    await sendRequest();
    await sendWrongCodes(3);
    await sendRequest();

    expect(await sendWrongCodes(2)).toEqual(['invalid_code', 'address_locked']);
    expect(await getOutcome(sendRequest())).toBe('address_locked');
  });

  it('counts parallel attempts and then refuses the right code', async () => {
    await addActivePatient();
    await sendRequest();
    await sendWrongCodes(3);
    await Promise.all([sendWrongCodes(1), sendWrongCodes(1)]);
    expect(await getOutcome(sendCode(getSentCode()))).toBe('address_locked');
  });

  it('lasts 15 minutes and then resets the count', async () => {
    await sendWrongCodes(5);
    context.clock.advanceTime(15 * MINUTE_MS - 1);
    expect(await sendWrongCodes(1)).toEqual(['address_locked']);
    context.clock.advanceTime(1);
    expect(await sendWrongCodes(4)).not.toContain('address_locked');
  });

  it('resets the count on success', async () => {
    await addActivePatient();
    await sendRequest();
    await sendWrongCodes(4);
    await sendCode(getSentCode());
    expect(await sendWrongCodes(1)).toEqual(['invalid_code']);
  });
});

describe('an invitation', () => {
  it('activates the patient at the first sign-in, in any case and spacing', async () => {
    const { user, inviteCode } = await addInvitedPatient();
    await sendRequest({ inviteCode: ` ${inviteCode.toLowerCase().replaceAll('-', ' ')} ` });
    await sendCode(getSentCode());

    expect(await backend.getDocument(`users/${user.id}`)).toMatchObject({ status: 'active' });
    expect(await backend.getDocument(`patients/${user.id}`)).toMatchObject({ status: 'active' });
    expect(await backend.getDocument(`patientSummaries/${user.id}`)).toMatchObject({
      status: 'active',
      activatedAt: context.clock.getCurrentTime(),
    });
    expect(await backend.listDocuments('invitations')).toEqual([]);
  });

  it('activates an expert', async () => {
    const expert = await backend.addExpert({ email, status: 'invited' });
    await sendRequest({ inviteCode: (await inviteUser(expert)).code });
    await sendCode(getSentCode(), { clientType: 'portal' });
    expect(await backend.getDocument(`users/${expert.id}`)).toMatchObject({ status: 'active' });
  });

  it('is asked for by an e-mail without a sign-in code when it is omitted', async () => {
    await addInvitedPatient();
    await sendRequest();
    expect(context.emailSender.sentEmails[0].subject).toContain('needs an invitation code');
    expect(getSentCode()).toBeUndefined();
  });

  it.each([
    ['after 14 days', () => context.clock.advanceTime(14 * DAY_MS)],
    ['after it was replaced', ({ user }) => inviteUser(user)],
    [
      'after it was used',
      ({ inviteCode }) => sendRequest({ inviteCode }).then(() => sendCode(getSentCode())),
    ],
  ])('is refused %s', async (_, invalidateInvitation) => {
    const invited = await addInvitedPatient();
    await invalidateInvitation(invited);
    const outcome = await getOutcome(sendRequest({ inviteCode: invited.inviteCode }));
    expect(outcome).toBe('invalid_invitation');
  });

  it('keeps a sent sign-in code valid when a later request omits it', async () => {
    const { inviteCode } = await addInvitedPatient();
    await sendRequest({ inviteCode });
    const code = getSentCode();
    await sendRequest();
    expect(await getOutcome(sendCode(code))).toBe('ok');
  });

  it('is refused for another address', async () => {
    const { inviteCode } = await addInvitedPatient();
    const outcome = await getOutcome(sendRequest({ email: 'jon@example.com', inviteCode }));
    expect(outcome).toBe('invalid_invitation');
  });

  it('sends no code for a request whose invitation has since been replaced', async () => {
    const { user, inviteCode } = await addInvitedPatient();
    await backend.call(requestCode, null, { email, inviteCode });
    await inviteUser(user);
    await deliverSignInRequests(backend);
    expect(context.emailSender.sentEmails).toEqual([]);
  });

  it('invalidates a sent sign-in code when it is replaced', async () => {
    const { user, inviteCode } = await addInvitedPatient();
    await sendRequest({ inviteCode });
    await inviteUser(user);
    expect(await getOutcome(sendCode(getSentCode()))).toBe('invalid_code');
  });
});

describe('removeExpiredSignInRecords', () => {
  it('removes the expired records and keeps the others', async () => {
    await sendWrongCodes(1);
    await backend.call(requestCode, null, { email });
    context.clock.advanceTime(DAY_MS);
    await backend.call(requestCode, null, { email: 'jon@example.com' });

    await removeExpiredSignInRecords.run(context);

    expect(await backend.listDocuments('signInCodes')).toEqual([]);
    expect(await backend.listDocuments('signInRequests')).toHaveLength(1);
    expect(await backend.listDocuments('rateLimits')).toHaveLength(2);
  });
});
