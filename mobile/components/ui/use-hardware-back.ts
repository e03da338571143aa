import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `onBack` is not null, Android's back button calls it instead of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
