import { mergeById, parseInput } from '@seaglass/domain/core';
import { type Message, createMessage, messageBodySchema } from '@seaglass/domain/message';
import { MESSAGE_PAGE_SIZE, createMessageService } from '@/services/message-service';
import { type PagedLiveData, createPagedLiveData } from './core/live-data';
import type { OutboxQueue } from './core/outbox-types';
import type { PatientContext } from './core/patient-context';
import type { SessionContext } from './core/session-context';

export interface MessageStore {
  thread: PagedLiveData<Message>;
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

/** Keeps an acknowledged message visible until the listener reports it, and then prefers that copy. */
export function addSentMessage(thread: PagedLiveData<Message>, message: Message): void {
  thread.updateData((page) => ({ ...page, items: mergeById([message], page.items) }));
}

export function createMessageStore(context: PatientContext): MessageStore {
  const { dependencies, patientId, cache, outbox } = context;
  const service = createMessageService(dependencies.server, patientId);
  const thread = createPagedLiveData(MESSAGE_PAGE_SIZE, service.subscribeToMessages, {
    cache,
    key: 'messages',
  });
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
    markRead: service.markRead,
    async sendMessage(body) {
      const message = createOwnMessage(context, patientId, body);
      await queue.enqueue(message, message.id);
    },
  };
}
