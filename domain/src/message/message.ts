import { z } from 'zod/v3';

import {
  MINUTE_MS,
  createTextSchema,
  defineContract,
  emptySchema,
  idSchema,
  timestampSchema,
} from '../core';

export const MESSAGE_MAX_LENGTH = 4000;
export const UNREAD_EMAIL_DELAY_MS = 15 * MINUTE_MS;

/** The `receivedAt` that a sender writes. Unlike null, it sorts after every received message. */
export const PENDING_RECEIVED_AT = 8_640_000_000_000_000;

/** The sender creates it with `createMessage`. Only the server changes it. */
export interface Message {
  id: string;
  patientId: string;
  threadPatientId: string;
  senderId: string;
  /** Set on receipt, so that a former expert's messages keep their name. */
  senderName: string | null;
  body: string;
  /** When it was written, by the sender's clock, clamped on receipt to the server's. */
  createdAt: number;
  /** When it arrived, by the server's clock. It is unique in the thread and orders the thread. */
  receivedAt: number;
  /** When the e-mail about it is due. Null once it has been read or e-mailed about. */
  emailDueAt: number | null;
  readAt: number | null;
}

export const messageBodySchema = createTextSchema('A message', MESSAGE_MAX_LENGTH).min(
  1,
  'Write a message first.'
);

export function createMessage(
  fields: Pick<Message, 'id' | 'patientId' | 'senderId' | 'body' | 'createdAt'>
): Message {
  return {
    ...fields,
    threadPatientId: fields.patientId,
    senderName: null,
    receivedAt: PENDING_RECEIVED_AT,
    emailDueAt: null,
    readAt: null,
  };
}

export const markMessagesReadContract = defineContract({
  name: 'markMessagesRead',
  roles: ['patient', 'expert'],
  /** Marks the other side's messages up to the newest one that the caller has on screen. */
  input: z.object({ patientId: idSchema, lastReceivedAt: timestampSchema }),
  output: emptySchema,
});
