import { randomBytes, randomUUID } from 'node:crypto';

import { CLINIC_CONFIG_PATH } from '@seaglass/domain/core';
import {
  getDataKeyContract,
  requestCodeContract,
  verifyCodeContract,
} from '@seaglass/domain/sign-in';
import { createStore } from 'zustand';

import { createEncryptedStorage } from '@/adapters/encrypted-storage';

import {
  buildPatient,
  buildPatientDocuments,
  buildUser,
  defaultClinicConfig,
} from '../../dev/builders/accounts';
import { createFakeClientPushGateway } from '../../dev/fakes/fake-client-push-gateway';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeBackgroundTask } from '../../dev/mobile/fakes/fake-background-task';
import { createFakeCalls } from '../../dev/mobile/fakes/fake-call-provider';
import { createFakeCrashReporter } from '../../dev/mobile/fakes/fake-crash-reporter';
import { createFakeExportFiles } from '../../dev/mobile/fakes/fake-export-files';
import { createFakeHealthSource } from '../../dev/mobile/fakes/fake-health-source';
import { createFakeLocalNotifications } from '../../dev/mobile/fakes/fake-local-notifications';
import { createMemoryStorage } from '../../dev/mobile/fakes/memory-storage';
import { devAppSettings } from '../../dev/mobile/settings';
import { nodeCipher } from './node-cipher';
import { createStubServer } from './stub-server';

/** The token of this stub is the user id. */
function createStubAuth() {
  const store = createStore(() => ({ userId: null }));
  return {
    signIn: async (token) => store.setState({ userId: token }),
    signOut: async () => store.setState({ userId: null }),
    subscribeToUserId(listener) {
      void Promise.resolve().then(() => listener(store.getState().userId));
      return store.subscribe(({ userId }) => listener(userId));
    },
  };
}

/**
 * A phone with fake adapters, and a stub server that knows one patient, Sam Rivera, of Dr. Okafor.
 * The result is the app's `PatientDependencies` plus what a test needs to arrange and inspect.
 */
export function createTestPhone({
  user: userOverrides,
  patient: patientOverrides,
  hasExpert = true,
} = {}) {
  const network = createStore(() => ({ isOnline: true }));
  const server = createStubServer(network);
  const clock = createFakeClock();
  const expert = hasExpert ? buildUser('expert') : null;
  const dataKey = randomBytes(32).toString('base64');
  const asyncStorage = createMemoryStorage();
  const usersByEmail = new Map();
  const calls = createFakeCalls(true);

  function addPatient(userFields, patientFields) {
    const user = buildUser('patient', userFields);
    const documents = buildPatientDocuments(user, buildPatient(user, expert, patientFields));
    Object.entries(documents).forEach(([path, data]) => server.setData(path, data));
    usersByEmail.set(user.email, user);
    return user;
  }

  const user = addPatient(userOverrides, patientOverrides);
  server.setData(CLINIC_CONFIG_PATH, defaultClinicConfig);
  server.handleCall(requestCodeContract);
  server.handleCall(getDataKeyContract, () => ({ dataKey }));
  server.handleCall(verifyCodeContract, ({ email }) => {
    const { id, role } = usersByEmail.get(email);
    return { token: id, userId: id, role };
  });

  return {
    user,
    patientId: user.id,
    expert,
    dataKey,
    asyncStorage,
    addPatient,

    settings: devAppSettings,
    clock,
    network,
    server,
    call: server.call,
    auth: createStubAuth(),
    cipher: nodeCipher,
    biometrics: { authenticate: jest.fn(async () => 'succeeded') },
    crashReporter: createFakeCrashReporter(),
    exportFiles: createFakeExportFiles(),
    healthSource: createFakeHealthSource(),
    backgroundTask: createFakeBackgroundTask(),
    calls,
    createCallProvider: calls.createCallProvider,
    localNotifications: createFakeLocalNotifications(),
    pushGateway: createFakeClientPushGateway(),
    storage: createEncryptedStorage(asyncStorage, createMemoryStorage(), nodeCipher),
    device: {
      getTimezone: jest.fn(() => user.timezone),
      uses24HourClock: jest.fn(() => true),
      createId: () => randomUUID(),
    },
    dialer: { openCall: jest.fn(async () => {}), openTextMessage: jest.fn(async () => {}) },
  };
}
