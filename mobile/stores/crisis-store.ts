import { type StoreApi, createStore } from 'zustand';

/** Why the crisis sheet is open. */
export type CrisisTrigger =
  { source: 'button' } | { source: 'item9'; responseId: string } | { source: 'language' };

export interface CrisisStore {
  store: StoreApi<{ trigger: CrisisTrigger | null }>;
  openSheet(trigger: CrisisTrigger): void;
  closeSheet(): void;
}

export function createCrisisStore(): CrisisStore {
  const store = createStore<{ trigger: CrisisTrigger | null }>(() => ({ trigger: null }));
  return {
    store,
    openSheet: (trigger) => store.setState({ trigger }),
    closeSheet: () => store.setState({ trigger: null }),
  };
}
