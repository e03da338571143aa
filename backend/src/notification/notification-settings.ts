import { getUserPath } from '@seaglass/domain/core';
import {
  applyPreference,
  getPushConfigContract,
  saveNotificationPreferenceContract,
} from '@seaglass/domain/notification';

import { defineCallable } from '../core';

export const getPushConfig = defineCallable(
  getPushConfigContract,
  async (context) => context.pushGateway.config
);

export const saveNotificationPreference = defineCallable(
  saveNotificationPreferenceContract,
  async (context, { input, caller }) => {
    const reference = context.firestore.doc(getUserPath(caller.id));
    await context.firestore.runTransaction(async (transaction) => {
      const preferences = (await transaction.get(reference)).get('notificationPreferences');
      transaction.update(reference, {
        notificationPreferences: applyPreference(preferences, input),
      });
    });
    return {};
  }
);
