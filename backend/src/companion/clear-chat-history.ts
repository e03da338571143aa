import { clearChatHistoryContract } from '@seaglass/domain/companion';

import { defineCallable } from '../core';
import { getChatCollection } from './chat-storage';

/** It needs neither consent nor an enabled companion, so that a patient can always delete the chat. */
export const clearChatHistory = defineCallable(
  clearChatHistoryContract,
  async (context, { caller }) => {
    await context.firestore.recursiveDelete(getChatCollection(context, caller.id));
    return {};
  }
);
