import type { StoreApi } from 'zustand';

export interface UnsavedItem {
  /** Shown to the user before a sign-out discards the item. */
  description: string;
  /** Restored when the item's form opens again. */
  formValues?: unknown;
}

/** What a reload or a sign-out would lose, by key. It is in memory only. */
export type UnsavedWork = Map<string, UnsavedItem>;

/** Lists `description` under `key` for as long as the state of `store` satisfies `isUnsaved`. */
export function trackUnsavedState<State>(
  unsavedWork: UnsavedWork,
  { key, description }: { key: string; description: string },
  store: StoreApi<State>,
  isUnsaved: (state: State) => boolean
): void {
  store.subscribe((state) => {
    if (isUnsaved(state)) unsavedWork.set(key, { description });
    else unsavedWork.delete(key);
  });
}
