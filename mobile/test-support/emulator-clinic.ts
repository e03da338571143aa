import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { syncFirestoreNetwork } from '@/adapters/firestore-network';
import { createServerClient } from '@/adapters/firestore-server-client';
import { openPatientStores } from '@/stores/patient-stores';
import { createSessionStore } from '@/stores/session-store';

import { getDataKey } from '../../backend/src/encryption/get-data-key';
import { submitQuestionnaire } from '../../backend/src/questionnaire/submit-questionnaire';
import { createTestBackend } from '../../backend/test-support/test-backend';
import { ports } from '../../dev/ports';
import { createTestPhone } from './test-phone';

const CALLABLES = [getDataKey, submitQuestionnaire];

/** Resolves with the first state of `store` that satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    function checkState() {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve(store.getState());
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/**
 * Call once at the top of a test file. Its phones run the real stores and Firestore client against
 * the emulator with the real rules, and call the real handlers. Only the e-mailed code is stubbed.
 */
export function createEmulatorClinic() {
  const backend = createTestBackend();
  const { projectId } = backend;
  let cleanupTasks = [];

  beforeAll(async () => {
    const rules = readFileSync(path.join(__dirname, '../../backend/firestore.rules'), 'utf8');
    await (await initializeTestEnvironment({ projectId, firestore: { rules } })).cleanup();
  });
  afterEach(async () => {
    await Promise.all(cleanupTasks.map((task) => task()));
    cleanupTasks = [];
  });

  function connectFirestore({ id: sub, role, sessionVersion }) {
    const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
    connectFirestoreEmulator(firestore, '127.0.0.1', ports.firestore, {
      mockUserToken: { sub, role, sessionVersion },
    });
    return firestore;
  }

  /** Signs `user` in on a fresh install, or on one that has the `storage` of an earlier phone. */
  async function signInOnPhone(user, deviceOverrides = {}) {
    const firestore = connectFirestore(user);
    const server = createServerClient(firestore, (contract, input) => {
      const callable = CALLABLES.find((candidate) => candidate.contract === contract);
      return backend.call(callable, user, input);
    });
    const phone = { ...createTestPhone({ user }), ...deviceOverrides, server };
    syncFirestoreNetwork(firestore, phone.network);
    const sessionStore = createSessionStore(phone, 'phone', (session) =>
      openPatientStores(phone, session)
    );
    await sessionStore.signIn(user.email, '123456');
    const stores = sessionStore.store.getState().scope;
    cleanupTasks.push(async () => {
      await stores.session.signOut('expired');
      await deleteApp(firestore.app);
    });

    /** Resolves when the server has answered every queued write, and fails if it refused one. */
    async function waitForSync() {
      const { items } = await waitForState(stores.outbox.store, (state) =>
        state.items.every((item) => item.failureMessage !== null)
      );
      expect(items).toEqual([]);
    }

    return {
      ...phone,
      stores,
      waitForSync,
      goOffline: async () => phone.network.setState({ isOnline: false }),
      async reconnect() {
        phone.network.setState({ isOnline: true });
        await waitForSync();
      },
    };
  }

  return { backend, signInOnPhone };
}
