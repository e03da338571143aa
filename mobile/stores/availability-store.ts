import { type Availability, EMPTY_AVAILABILITY } from '@seaglass/domain/availability';
import { type StoreApi, createStore } from 'zustand';

import { createAvailabilityService } from '@/services/availability-service';

import { type LiveData, createLiveData } from './core/live-data';
import type { PortalContext } from './portal-stores';
import { trackUnsavedState } from './unsaved-work';

export interface AvailabilityStore {
  saved: LiveData<Availability | null>;
  /** Holds unsaved changes, so that they survive a visit to another page. */
  editor: StoreApi<{ draft: Availability | null }>;
  updateDraft(update: (availability: Availability) => Availability): void;
  discardDraft(): void;
  saveDraft(): Promise<void>;
}

export function createAvailabilityStore({
  dependencies,
  session,
  unsavedWork,
}: PortalContext): AvailabilityStore {
  const service = createAvailabilityService(dependencies.server, session.userId);
  const saved = createLiveData(service.subscribeToAvailability);
  const editor = createStore<{ draft: Availability | null }>(() => ({ draft: null }));
  const item = { key: 'availability', description: 'Changes to your availability' };
  trackUnsavedState(unsavedWork, item, editor, ({ draft }) => draft !== null);

  return {
    saved,
    editor,
    updateDraft(update) {
      const current = editor.getState().draft ?? saved.store.getState().data ?? EMPTY_AVAILABILITY;
      editor.setState({ draft: update(current) });
    },
    discardDraft: () => editor.setState({ draft: null }),
    async saveDraft() {
      const { draft } = editor.getState();
      if (!draft) return;
      await service.saveAvailability(draft);
      saved.updateData(() => draft);
      // A change made during the request stays in the draft.
      if (editor.getState().draft === draft) editor.setState({ draft: null });
    },
  };
}
