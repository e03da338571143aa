import { CLINIC_CONFIG_PATH } from '@seaglass/domain/core';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { devBackendSettings } from '../../dev/backend/settings';
import { defaultClinicConfig } from '../../dev/builders/accounts';
import { storePatient, storeStaff } from '../../dev/builders/store-accounts';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeEmailSender } from '../../dev/fakes/fake-email-sender';
import { createFakePushGateway } from '../../dev/fakes/fake-push-gateway';
import { scriptedLanguageModel } from '../../dev/fakes/scripted-language-model';
import { createTestProjectId } from '../../dev/jest/test-projects';
import { readDocument, readQuery } from '../src/core';
import { invokeCallable } from '../src/core/invoke-callable';

function createFakes() {
  return {
    clock: createFakeClock(),
    settings: { ...devBackendSettings },
    emailSender: createFakeEmailSender(),
    languageModel: scriptedLanguageModel,
    pushGateway: createFakePushGateway(),
  };
}

/**
 * Call once at the top of a test file. The file gets an emulator project of its own, and each test
 * starts with fresh fakes and no document but `config/clinic`. Triggers run only through `write`.
 */
export function createTestBackend() {
  const projectId = createTestProjectId();
  const app = initializeApp({ projectId, serviceAccountId: 'test@example.com' }, projectId);
  const context = { firestore: getFirestore(app), auth: getAuth(app), ...createFakes() };

  beforeEach(async () => {
    Object.assign(context, createFakes());
    const host = process.env.FIRESTORE_EMULATOR_HOST;
    await fetch(`http://${host}/emulator/v1/projects/${projectId}/databases/(default)/documents`, {
      method: 'DELETE',
    });
    await context.firestore.doc(CLINIC_CONFIG_PATH).set(defaultClinicConfig);
  });
  afterAll(() => deleteApp(app));

  return {
    projectId,
    context,
    addExpert: (overrides?) => storeStaff(context, 'expert', overrides),
    addAdmin: (overrides?) => storeStaff(context, 'admin', overrides),
    addPatient: (options?) => storePatient(context, options),
    getDocument: (path) => readDocument(context, path),
    listDocuments: (collectionPath) => readQuery(context.firestore.collection(collectionPath)),

    /** Invokes `callable` with the token that `user` had. A null `user` is signed out. */
    call(callable, user, data = {}) {
      const claims = user && { uid: user.id, role: user.role, sessionVersion: user.sessionVersion };
      return invokeCallable(context, callable, {
        claims: claims ?? undefined,
        data,
        ipAddress: '127.0.0.1',
      });
    },

    /** Sets the document, or deletes it when `after` is null, and then delivers `trigger`. */
    async write(path, after, trigger?) {
      const change = { before: await readDocument(context, path), after };
      const reference = context.firestore.doc(path);
      await (after ? reference.set(after) : reference.delete());
      await trigger?.handle(context, change);
      return change;
    },
  };
}
