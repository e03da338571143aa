import {
  type ChatMessage,
  type CompanionConsent,
  type DecryptedChatMessage,
  decryptChatMessage,
} from '@seaglass/domain/companion';
import { AppError, getErrorMessage, mergeById } from '@seaglass/domain/core';
import { type StoreApi, createStore } from 'zustand';

import type { Observer, Unsubscribe } from '@/adapters/server-client';
import { createCompanionService } from '@/services/companion-service';

import {
  type LiveData,
  type PagedLiveData,
  createLiveData,
  createPagedLiveData,
  createRequestData,
} from './core/live-data';
import type { PatientContext } from './core/patient-context';
import { writeCacheValue } from './core/storage-area';

const PAGE_SIZE = 30;
const PENDING_MESSAGES_KEY = 'companion/pendingMessages';

/** A message whose reply has not been shown yet. It is kept on disk until then. */
export interface PendingChatMessage {
  id: string;
  text: string;
  createdAt: number;
  /** Why there is no reply, in the user's words. Null while the request runs. */
  failureMessage: string | null;
}

export interface CompanionStore {
  thread: PagedLiveData<DecryptedChatMessage>;
  consent: LiveData<CompanionConsent | null>;
  status: LiveData<{ isModelConfigured: boolean }>;
  pendingMessages: StoreApi<PendingChatMessage[]>;
  /** Resolves when the message is on disk, without waiting for the reply. */
  sendMessage(text: string): Promise<void>;
  retryMessage(message: PendingChatMessage): Promise<void>;
  removePendingMessage(messageId: string): void;
  setConsent(isAccepted: boolean): Promise<unknown>;
  clearHistory(): Promise<void>;
}

/** Chat bypasses the outbox, so that no message is sent hours later without the patient. */
export function createCompanionStore(context: PatientContext): CompanionStore {
  const { dependencies, patientId, cache, drafts, dataCipher } = context;
  const service = createCompanionService(dependencies.server, patientId);
  const pendingMessages = createStore<PendingChatMessage[]>(() =>
    (drafts.getValue<PendingChatMessage[]>(PENDING_MESSAGES_KEY) ?? []).map((message) => ({
      ...message,
      failureMessage: 'No reply yet.',
    }))
  );

  function decryptMessages(messages: ChatMessage[]): Promise<DecryptedChatMessage[]> {
    return Promise.all(messages.map((item) => decryptChatMessage(item, dataCipher.decryptText)));
  }

  function subscribeToThread(
    limit: number,
    observer: Observer<DecryptedChatMessage[]>
  ): Unsubscribe {
    let latestSnapshot: ChatMessage[] | null = null;
    const unsubscribe = service.subscribeToMessages(limit, {
      onData(snapshot) {
        latestSnapshot = snapshot;
        decryptMessages(snapshot).then(
          (messages) => snapshot === latestSnapshot && observer.onData(messages),
          () => observer.onError(new AppError('internal', 'A chat message could not be decrypted'))
        );
      },
      onError: observer.onError,
    });
    return () => {
      latestSnapshot = null;
      unsubscribe();
    };
  }
  const thread = createPagedLiveData(PAGE_SIZE, subscribeToThread, { cache, key: 'chatMessages' });

  function setFailureMessage(messageId: string, failureMessage: string | null): void {
    pendingMessages.setState(
      (items) => items.map((item) => (item.id === messageId ? { ...item, failureMessage } : item)),
      true
    );
  }

  async function requestReply({ id, text }: PendingChatMessage): Promise<void> {
    if (!dependencies.network.getState().isOnline) return setFailureMessage(id, "You're offline.");
    setFailureMessage(id, null);
    try {
      const messages = await decryptMessages(await service.sendMessage(id, text));
      if (messages.length === 0) return removePendingMessage(id);
      thread.updateData((page) => ({ ...page, items: mergeById(page.items, messages) }));
      if (thread.store.getState().error) thread.refresh();
    } catch (error) {
      setFailureMessage(id, getErrorMessage(error));
    }
  }

  function removePendingMessage(messageId: string): void {
    pendingMessages.setState((items) => items.filter(({ id }) => id !== messageId), true);
    // After a failed write the message is pending again at the next start, and resolves again.
    writeCacheValue(drafts, PENDING_MESSAGES_KEY, pendingMessages.getState());
  }

  return {
    thread,
    pendingMessages,
    consent: createLiveData(service.subscribeToConsent, { cache, key: 'companionConsent' }),
    status: createRequestData(service.getStatus),
    async sendMessage(text) {
      const message: PendingChatMessage = {
        id: dependencies.device.createId(),
        text: text.trim(),
        createdAt: dependencies.clock.getCurrentTime(),
        failureMessage: null,
      };
      await drafts.setValue(PENDING_MESSAGES_KEY, [...pendingMessages.getState(), message]);
      pendingMessages.setState((items) => [...items, message], true);
      void requestReply(message);
    },
    retryMessage: requestReply,
    removePendingMessage,
    setConsent: service.setConsent,
    async clearHistory() {
      await service.clearHistory();
      pendingMessages.setState([], true);
      thread.updateData(() => ({ items: [], hasMore: false }));
      await drafts.removeValue(PENDING_MESSAGES_KEY);
    },
  };
}
