import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OutboxItem } from '@/stores/core/outbox-types';

import { usePatientStores } from './use-patient';

/** The queued writes that the server has refused. */
export function useFailedItems(): OutboxItem[] {
  return useStore(
    usePatientStores().outbox.store,
    useShallow((state) => state.items.filter((item) => item.failureMessage !== null))
  );
}
