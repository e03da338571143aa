import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OutboxItem, OutboxQueue } from '@/stores/core/outbox-types';

/** The writes of one kind that the server has not accepted yet, oldest first. */
export function useQueuedItems<Payload>(queue: OutboxQueue<Payload>): OutboxItem<Payload>[] {
  return useStore(
    queue.store,
    useShallow((state) => queue.selectItems(state.items))
  );
}
