import { COLLECTIONS } from '@seaglass/domain/core';
import {
  type DeviceToken,
  registerDeviceTokenContract,
  removeDeviceTokenContract,
} from '@seaglass/domain/notification';

import { type BackendContext, defineCallable } from '../core';

/** Stops every push to `userId`: for sign-out everywhere, archiving and deletion. */
export async function removeDeviceTokens(context: BackendContext, userId: string): Promise<void> {
  const tokens = context.firestore.collection(COLLECTIONS.deviceTokens);
  const { docs } = await tokens.where('userId', '==', userId).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

export const registerDeviceToken = defineCallable(
  registerDeviceTokenContract,
  async (context, { input: { installationId, registration }, caller }) => {
    const tokens = context.firestore.collection(COLLECTIONS.deviceTokens);
    const token: DeviceToken = {
      ...registration,
      id: installationId,
      userId: caller.id,
      patientId: caller.role === 'patient' ? caller.id : null,
      registeredAt: context.clock.getCurrentTime(),
    };
    await context.firestore.runTransaction(async (transaction) => {
      // A reinstall can keep the operating system's token under a new installation id.
      const { docs } = await transaction.get(tokens.where('pushId', '==', token.pushId));
      docs.filter(({ id }) => id !== token.id).forEach(({ ref }) => transaction.delete(ref));
      transaction.set(tokens.doc(token.id), token);
    });
    return {};
  }
);

export const removeDeviceToken = defineCallable(
  removeDeviceTokenContract,
  async (context, { input, caller }) => {
    const reference = context.firestore.doc(`${COLLECTIONS.deviceTokens}/${input.installationId}`);
    await context.firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(reference);
      if (snapshot.get('userId') === caller.id) transaction.delete(reference);
    });
    return {};
  }
);
