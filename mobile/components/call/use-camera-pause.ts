import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { usePatientStores } from '@/hooks/use-patient';
import type { CallDevices } from '@/stores/call/call-devices';

/** Pauses the camera while the app is in the background or locked, or another screen is on top. */
export function useCameraPause(devices: CallDevices): void {
  const isFocused = useIsFocused();
  const isLocked = useStore(usePatientStores().appLock.store, (state) => state.isLocked);
  useEffect(() => {
    if (!isFocused || isLocked) return;
    devices.setScreenVisible(AppState.currentState !== 'background');
    // `inactive` is only a system overlay on iOS, such as the permission prompt.
    const subscription = AppState.addEventListener('change', (appState) =>
      devices.setScreenVisible(appState !== 'background')
    );
    return () => {
      subscription.remove();
      devices.setScreenVisible(false);
    };
  }, [devices, isFocused, isLocked]);
}
