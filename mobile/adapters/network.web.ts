import { createStore } from 'zustand';

import type { Network } from './network';

// In Chromium NetInfo listens only to `navigator.connection`, which can miss a reconnection.
export function createNetwork(): Network {
  const store = createStore(() => ({ isOnline: navigator.onLine }));
  window.addEventListener('online', () => store.setState({ isOnline: true }));
  window.addEventListener('offline', () => store.setState({ isOnline: false }));
  return store;
}
