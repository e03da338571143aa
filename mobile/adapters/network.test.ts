import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetwork } from './network';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

it('notices in the foreground a connection that returned while iOS had suspended the app', () => {
  const network = createNetwork();
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected: false });
  NetInfo.refresh.mockImplementation(async () => emitState({ isConnected: true }));

  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  expect(network.getState().isOnline).toBe(true);
});
