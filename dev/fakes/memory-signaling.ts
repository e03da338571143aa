import type { SignalingMessage } from '@seaglass/domain/call';

import type { SignalingChannel } from '../../mobile/adapters/call/call-provider';

export interface MemorySignaling {
  messages: SignalingMessage[];
  createChannel(senderId: string): SignalingChannel;
}

/** One room. Like Firestore, it reports asynchronously and always reports every message. */
export function createMemorySignaling(): MemorySignaling {
  const messages: SignalingMessage[] = [];
  const listeners = new Set<() => void>();
  return {
    messages,
    createChannel: (senderId) => ({
      async send(_roomId, id, payload) {
        messages.push({ id, patientId: 'patient', senderId, payload, createdAt: 0 });
        listeners.forEach((listener) => listener());
      },
      subscribe(_roomId, observer) {
        const listener = (): void => void Promise.resolve().then(() => observer.onData(messages));
        listeners.add(listener);
        listener();
        return () => listeners.delete(listener);
      },
    }),
  };
}
