import { getPatientCollectionPath, getPatientSummaryPath } from '@seaglass/domain/core';
import type { Message } from '@seaglass/domain/message';
import type { ThreadSummary } from '@seaglass/domain/summary';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, readQuery } from '../core';

export interface OpenThread {
  summary: ThreadSummary | null;
  /** The unread messages of both sides, with those that have not been received yet. */
  unreadMessages: Message[];
  updateMessage(messageId: string, changes: Partial<Message>): void;
  setSummary(summary: ThreadSummary): void;
}

/** Does the reads that every change to a thread needs, and returns the writes of `transaction`. */
export async function readThread(
  context: BackendContext,
  transaction: Transaction,
  patientId: string
): Promise<OpenThread> {
  const messages = context.firestore.collection(getPatientCollectionPath(patientId, 'messages'));
  const summaryReference = context.firestore.doc(getPatientSummaryPath(patientId));
  return {
    summary: (await transaction.get(summaryReference)).get('thread'),
    unreadMessages: await readQuery<Message>(messages.where('readAt', '==', null), transaction),
    updateMessage: (messageId, changes) => transaction.update(messages.doc(messageId), changes),
    setSummary: (thread) => transaction.update(summaryReference, { thread }),
  };
}
