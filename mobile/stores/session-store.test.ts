import { AppError, getPatientCollectionPath } from '@seaglass/domain/core';
import { getDataKeyContract, verifyCodeContract } from '@seaglass/domain/sign-in';

import { createTestPhone } from '@/test-support/test-phone';

import { createMoodStore } from './mood-store';
import { openPatientContext } from './open-patient-context';
import { createSessionStore } from './session-store';

const moodEntry = {
  id: 'entry-1',
  score: 2,
  tags: [],
  note: 'Private',
  loggedAt: 1,
  localDate: '2027-01-12',
};

function createSession(phone) {
  const sessionStore = createSessionStore(phone, 'phone', async (session) => {
    const context = await openPatientContext(phone, session);
    const mood = createMoodStore(context);
    context.outbox.start();
    return { ...context, mood };
  });
  async function signIn(user = phone.user) {
    await sessionStore.signIn(user.email, '123456');
    await jest.advanceTimersByTimeAsync(0);
    return sessionStore.store.getState().scope;
  }
  return { ...sessionStore, signIn };
}

/** Leaves a queued mood and a draft of the phone's first patient behind. */
async function signOutWithUnsentData(phone, session, reason = 'user') {
  const stores = await session.signIn();
  phone.network.setState({ isOnline: false });
  await stores.mood.saveEntry(moodEntry);
  await stores.drafts.setValue('note', 'Draft text');
  await stores.session.signOut(reason);
  phone.network.setState({ isOnline: true });
}

const listMoodEntries = (phone) =>
  phone.server.listData(getPatientCollectionPath(phone.patientId, 'moodEntries'));
const listStoredKeys = (phone) =>
  [...phone.asyncStorage.values.keys()].filter((key) => key.includes(phone.patientId));

let phone;
let session;
beforeEach(() => {
  jest.useFakeTimers();
  phone = createTestPhone();
  session = createSession(phone);
});
afterEach(() => jest.useRealTimers());

describe('session', () => {
  it('restores without a network', async () => {
    await session.signIn();
    phone.network.setState({ isOnline: false });
    const restarted = createSession(phone);
    await restarted.restore();
    expect(restarted.store.getState().status).toBe('signedIn');
  });

  it('does not complete sign-in without the data key', async () => {
    phone.server.handleCall(getDataKeyContract, () =>
      Promise.reject(new AppError('unavailable', 'Lost'))
    );
    await expect(session.signIn()).rejects.toThrow('Lost');
    expect(session.store.getState().status).not.toBe('signedIn');
  });

  it('does not spend the code again when sign-in is retried', async () => {
    const verifyCode = phone.server.handleCall(verifyCodeContract, () => ({
      token: phone.patientId,
      userId: phone.patientId,
      role: 'patient',
    }));
    jest.spyOn(phone.auth, 'signIn').mockRejectedValueOnce(new AppError('unavailable', 'Lost'));
    await expect(session.signIn()).rejects.toThrow('Lost');
    await session.signIn();
    expect(verifyCode).toHaveBeenCalledTimes(1);
  });

  it('ends when Firebase Auth loses the user', async () => {
    await session.signIn();
    await phone.auth.signOut();
    expect(session.store.getState()).toEqual({ status: 'signedOut', reason: 'expired' });
  });

  it('signs out although a task before sign-out never settles', async () => {
    const stores = await session.signIn();
    stores.session.onBeforeSignOut(() => new Promise(() => {}));
    void stores.session.signOut('user');
    await jest.advanceTimersByTimeAsync(3000);
    expect(session.store.getState().status).toBe('signedOut');
  });

  it('keeps only the outbox and the drafts after sign-out', async () => {
    await signOutWithUnsentData(phone, session);
    expect(
      listStoredKeys(phone)
        .map((key) => key.split('/')[3])
        .sort()
    ).toEqual(['drafts', 'outbox']);
  });

  it('keeps nothing after the account is deleted', async () => {
    await signOutWithUnsentData(phone, session, 'deleted');
    expect(listStoredKeys(phone)).toEqual([]);
  });

  it('sends a kept write when the same patient signs in again', async () => {
    await signOutWithUnsentData(phone, session);
    await session.signIn();
    expect(listMoodEntries(phone)).toHaveLength(1);
  });

  it("E27: gives a second patient none of the first one's data or queued writes", async () => {
    await signOutWithUnsentData(phone, session);
    const stores = await session.signIn(phone.addPatient({ displayName: 'Jon Weber' }));
    expect(stores.outbox.store.getState().items).toEqual([]);
    expect(stores.drafts.listValues()).toEqual([]);
    expect(JSON.stringify(stores.cache.listValues())).not.toContain(phone.patientId);
    expect(listMoodEntries(phone)).toEqual([]);
  });
});
