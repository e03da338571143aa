import { COLLECTIONS } from '@seaglass/domain/core';
import type { DeviceToken } from '@seaglass/domain/notification';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import type { BackendSettings } from '../core/settings';
import type { PushGateway, PushMessage } from './push-gateway';
import { createPushRelayTransport } from './push-relay-transport';
import { createWebPushTransport } from './web-push-transport';

/** Sends to the stored device tokens: phones through the relay, and browsers through Web Push. */
export function createDevicePushGateway(
  firestore: Firestore,
  settings: BackendSettings
): PushGateway {
  const { PUSH_RELAY_URL: url, PUSH_RELAY_TOKEN: bearerToken } = settings;
  const { PUSH_RELAY_IOS_BUNDLE_ID: iosBundleId } = settings;
  const { WEB_PUSH_PUBLIC_KEY: publicKey, WEB_PUSH_PRIVATE_KEY: privateKey } = settings;
  const sendToPhone =
    url && bearerToken && iosBundleId
      ? createPushRelayTransport({ url, bearerToken, iosBundleId })
      : null;
  const sendToBrowser =
    publicKey && privateKey
      ? createWebPushTransport({ subject: settings.PORTAL_URL, publicKey, privateKey })
      : null;

  /** Resolves to undefined when the token's platform is not configured. */
  async function sendToDevice(
    token: DeviceToken,
    message: PushMessage
  ): Promise<'sent' | 'unregistered' | 'failed' | undefined> {
    try {
      return await (token.platform === 'web'
        ? sendToBrowser?.(token, message)
        : sendToPhone?.(token, message));
    } catch (error) {
      logger.warn(`Push to installation ${token.id} failed`, error);
      return 'failed';
    }
  }

  /** The installation may have registered a new token while the push was under way. */
  function deleteToken(reference: DocumentReference, pushId: string): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(reference);
      if (snapshot.get('pushId') === pushId) transaction.delete(reference);
    });
  }

  return {
    config: { isPhonePushEnabled: sendToPhone !== null, webPushPublicKey: publicKey ?? null },

    async send(userId, title, body, data, excludedInstallationIds) {
      const tokens = firestore.collection(COLLECTIONS.deviceTokens);
      const { docs } = await tokens.where('userId', '==', userId).get();
      const results = await Promise.all(
        docs
          .filter(({ id }) => !excludedInstallationIds.includes(id))
          .map(async (snapshot) => {
            const token = snapshot.data() as DeviceToken;
            const outcome = await sendToDevice(token, { title, body, data });
            if (outcome === 'unregistered') await deleteToken(snapshot.ref, token.pushId);
            return { id: snapshot.id, outcome };
          })
      );
      return {
        installationIds: results.filter(({ outcome }) => outcome === 'sent').map(({ id }) => id),
        hasFailure: results.some(({ outcome }) => outcome === 'failed'),
      };
    },
  };
}
