import { getNotificationsPath } from '@seaglass/domain/core';
import { markAllNotificationsReadContract } from '@seaglass/domain/notification';

import { defineCallable, forEachDocument } from '../core';

/** A callable, because a client holds only one page of the list. */
export const markAllNotificationsRead = defineCallable(
  markAllNotificationsReadContract,
  async (context, { caller }) => {
    const readAt = context.clock.getCurrentTime();
    const notifications = context.firestore.collection(getNotificationsPath(caller.id));
    await forEachDocument(notifications.where('readAt', '==', null), (_, { ref }) =>
      ref.update({ readAt })
    );
    return {};
  }
);
