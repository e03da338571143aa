import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { CallDevices } from '@/stores/call/call-devices';

/** Pauses the camera while the app is in the background or another screen covers this one. */
export function useCameraPause(devices: CallDevices): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    devices.setScreenVisible(AppState.currentState !== 'background');
    // `inactive` is only a system overlay on iOS, such as the permission prompt.
    const subscription = AppState.addEventListener('change', (appState) =>
      devices.setScreenVisible(appState !== 'background')
    );
    return () => {
      subscription.remove();
      devices.setScreenVisible(false);
    };
  }, [devices, isFocused]);
}
