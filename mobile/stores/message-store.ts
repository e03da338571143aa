import { mergeById, parseInput } from '@seaglass/domain/core';
import {
  type Message,
  createMessage,
  listUnreadMessages,
  messageBodySchema,
} from '@seaglass/domain/message';
import { MESSAGE_PAGE_SIZE, createMessageService } from '@/services/message-service';
import {
  type LiveData,
  type PagedLiveData,
  createLiveData,
  createPagedLiveData,
} from './core/live-data';
import type { OutboxQueue } from './core/outbox-types';
import type { PatientContext } from './core/patient-context';
import type { SessionContext } from './core/session-context';

export interface MessageStore {
  thread: PagedLiveData<Message>;
  /** For the badge, which would otherwise read a page of the thread at every start. */
  unreadMessages: LiveData<Message[]>;
  queue: OutboxQueue<Message>;
  /** Resolves when the message is on disk. */
  sendMessage(body: string): Promise<void>;
  markRead(lastReceivedAt: number): Promise<unknown>;
}

export function createOwnMessage(
  { dependencies, session }: SessionContext,
  patientId: string,
  body: string
): Message {
  return createMessage({
    id: dependencies.device.createId(),
    patientId,
    senderId: session.userId,
    body: parseInput(messageBodySchema, body),
    createdAt: dependencies.clock.getCurrentTime(),
  });
}

/** Shows `messages` until the thread's listener reports them, and then prefers those copies. */
function addMessages(thread: PagedLiveData<Message>, messages: Message[]): void {
  thread.updateData((page) => ({ ...page, items: mergeById(messages, page.items) }));
}

export function addSentMessage(thread: PagedLiveData<Message>, message: Message): void {
  addMessages(thread, [message]);
}

export function createMessageStore(context: PatientContext): MessageStore {
  const { dependencies, patientId, cache, outbox } = context;
  const service = createMessageService(dependencies.server, patientId);
  const thread = createPagedLiveData(MESSAGE_PAGE_SIZE, service.subscribeToMessages, {
    cache,
    key: 'messages',
  });
  const unreadMessages = createLiveData(service.subscribeToUnread, {
    cache,
    key: 'unreadMessages',
  });
  // What the badge counts is then readable offline too.
  unreadMessages.store.subscribe(({ data = [] }) =>
    addMessages(thread, listUnreadMessages(data, patientId))
  );

  const queue = outbox.register<Message>({
    kind: 'message',
    schemaVersion: 1,
    async send(message) {
      await service.sendMessage(message);
      addSentMessage(thread, message);
    },
    describe: ({ body }) => ({ title: 'Message to your expert', text: body }),
  });

  return {
    thread,
    queue,
    unreadMessages,
    markRead: service.markRead,
    async sendMessage(body) {
      const message = createOwnMessage(context, patientId, body);
      await queue.enqueue(message, message.id);
    },
  };
}
