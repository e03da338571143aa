import { getErrorMessage, mergeById } from '@seaglass/domain/core';
import type { Message, UnsentMessage } from '@seaglass/domain/message';
import { type StoreApi, createStore } from 'zustand';
import { MESSAGE_PAGE_SIZE, createMessageService } from '@/services/message-service';
import { type PagedLiveData, createPagedLiveData } from './core/live-data';
import { addSentMessage, createOwnMessage } from './message-store';
import type { PortalContext } from './portal-stores';
import { trackUnsavedState } from './unsaved-work';

export interface ExpertThread {
  messages: PagedLiveData<Message>;
  /** In memory only, because the portal stores no patient data in the browser. */
  store: StoreApi<{ draft: string; unsentMessages: UnsentMessage[] }>;
  setDraft(draft: string): void;
  sendDraft(): void;
  retryMessage(messageId: string): void;
  markRead(lastReceivedAt: number): Promise<unknown>;
}

export interface InboxStore {
  getThread(patientId: string): ExpertThread;
}

function createExpertThread(context: PortalContext, patientId: string): ExpertThread {
  const service = createMessageService(context.dependencies.server, patientId);
  const messages = createPagedLiveData(MESSAGE_PAGE_SIZE, service.subscribeToMessages);
  const store = createStore(() => ({ draft: '', unsentMessages: [] as UnsentMessage[] }));
  trackUnsavedState(
    context.unsavedWork,
    { key: `message/${patientId}`, description: 'A message that has not been sent' },
    store,
    ({ draft, unsentMessages }) => draft.trim() !== '' || unsentMessages.length > 0
  );

  function setUnsent(message: Message, failureMessage: string | null): void {
    store.setState(({ unsentMessages }) => ({
      unsentMessages: mergeById(unsentMessages, [{ id: message.id, message, failureMessage }]),
    }));
  }

  async function sendMessage(message: Message): Promise<void> {
    setUnsent(message, null);
    try {
      await service.sendMessage(message);
      addSentMessage(messages, message);
      store.setState(({ unsentMessages }) => ({
        unsentMessages: unsentMessages.filter(({ id }) => id !== message.id),
      }));
    } catch (error) {
      setUnsent(message, getErrorMessage(error));
    }
  }

  return {
    messages,
    store,
    markRead: service.markRead,
    setDraft: (draft) => store.setState({ draft }),
    sendDraft() {
      const { draft } = store.getState();
      if (draft.trim() === '') return;
      void sendMessage(createOwnMessage(context, patientId, draft));
      store.setState({ draft: '' });
    },
    retryMessage(messageId) {
      const unsent = store.getState().unsentMessages.find(({ id }) => id === messageId);
      if (unsent) void sendMessage(unsent.message);
    },
  };
}

export function createInboxStore(context: PortalContext): InboxStore {
  const threads = new Map<string, ExpertThread>();
  return {
    getThread(patientId) {
      const thread = threads.get(patientId) ?? createExpertThread(context, patientId);
      threads.set(patientId, thread);
      return thread;
    },
  };
}
