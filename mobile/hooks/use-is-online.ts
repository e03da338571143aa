import { useStore } from 'zustand';

import { useApp } from './use-app';

export function useIsOnline(): boolean {
  return useStore(useApp().dependencies.network, (state) => state.isOnline);
}
