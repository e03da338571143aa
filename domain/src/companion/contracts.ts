import { z } from 'zod/v3';

import { createTextSchema, defineContract, emptySchema, idSchema } from '../core';
import { CHAT_MESSAGE_MAX_LENGTH, type ChatMessage } from './chat-message';

export const sendChatMessageContract = defineContract({
  name: 'sendChatMessage',
  roles: ['patient'],
  input: z.object({
    messageId: idSchema.max(100),
    text: createTextSchema('A message', CHAT_MESSAGE_MAX_LENGTH).min(1, 'Write a message first.'),
  }),
  /** The stored message and its reply. Empty when the history was cleared meanwhile. */
  output: z.object({ messages: z.array(z.custom<ChatMessage>()) }),
  errorMessages: {
    companion_unavailable: "The companion isn't available right now.",
    consent_required: 'Please agree to how the companion works first.',
    reply_failed: "The companion couldn't reply.",
    rate_limited: "That's a lot of messages. Please try again in a few minutes.",
    unavailable: "Couldn't connect.",
  },
});

export const getCompanionStatusContract = defineContract({
  name: 'getCompanionStatus',
  roles: ['patient'],
  input: emptySchema,
  output: z.object({ isModelConfigured: z.boolean() }),
});

export const setCompanionConsentContract = defineContract({
  name: 'setCompanionConsent',
  roles: ['patient'],
  input: z.object({ isAccepted: z.boolean() }),
  output: emptySchema,
});

export const clearChatHistoryContract = defineContract({
  name: 'clearChatHistory',
  roles: ['patient'],
  input: emptySchema,
  output: emptySchema,
});
