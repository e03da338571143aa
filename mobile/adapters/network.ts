import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { type StoreApi, createStore } from 'zustand';

export type Network = Pick<
  StoreApi<{ isOnline: boolean }>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export function createNetwork(): Network {
  // NetInfo's reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore(() => ({ isOnline: true }));
  NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  });
  // iOS sends no event for a change that happens while the app is in the background.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') void NetInfo.refresh();
  });
  return store;
}
