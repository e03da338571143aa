import type { PatientDependencies } from '@/adapters/dependencies';
import { createAccountService } from '@/services/account-service';
import { createPointsService } from '@/services/points-service';

import { createAccountStore } from './account-store';
import { createOutbox } from './core/outbox';
import type { PatientContext } from './core/patient-context';
import type { Session } from './core/session';
import { openStorageArea } from './core/storage-area';
import { createPointsStore } from './points-store';
import { createProfileStore } from './profile-store';

const DATA_KEY_CACHE_KEY = 'dataKey';

/** Loads the patient's data from the phone. Only the first call after a sign-in needs the network. */
export async function openPatientContext(
  dependencies: PatientDependencies,
  session: Session
): Promise<PatientContext> {
  const { storage, server, cipher, device, network, clock } = dependencies;
  const patientId = session.userId;
  const accountService = createAccountService(server);

  const prefix = `seaglass/users/${patientId}`;
  const [cache, drafts, outboxStorage] = await Promise.all([
    openStorageArea(storage, `${prefix}/cache/`),
    openStorageArea(storage, `${prefix}/drafts/`),
    openStorageArea(storage, `${prefix}/outbox/`),
  ]);
  const cachedDataKey = cache.getValue<string>(DATA_KEY_CACHE_KEY);
  const dataKey = cachedDataKey ?? (await accountService.getDataKey());
  if (!cachedDataKey) await cache.setValue(DATA_KEY_CACHE_KEY, dataKey);

  const account = createAccountStore(session, accountService, cache);
  const profile = createProfileStore(patientId, accountService, cache);
  const outbox = createOutbox({
    storage: outboxStorage,
    network,
    clock,
    createId: device.createId,
    verifySession: account.verifySession,
  });

  session.onClose(profile.patient.retain());
  session.onClose(async (reason) => {
    outbox.stop();
    const areas = reason === 'deleted' ? [cache, drafts, outboxStorage] : [cache];
    await Promise.all(areas.map((area) => area.destroy()));
  });

  return {
    dependencies,
    session,
    patientId,
    cache,
    drafts,
    outbox,
    account,
    profile,
    points: createPointsStore({ cache, outbox, session }, createPointsService(server, patientId)),
    dataCipher: {
      encryptText: (text) => cipher.encryptText(dataKey, text),
      decryptText: (ciphertext) => cipher.decryptText(dataKey, ciphertext),
    },
    getTimezone: () => account.user.store.getState().data?.timezone ?? device.getTimezone(),
  };
}
