import NetInfo from '@react-native-community/netinfo';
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
  return store;
}
