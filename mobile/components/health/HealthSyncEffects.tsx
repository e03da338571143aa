import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePatientStores } from '@/hooks/use-patient';

/** Syncs when the app starts, comes to the front or reconnects. Mount it once. */
export function HealthSyncEffects(): null {
  const { health } = usePatientStores();
  const isOnline = useIsOnline();
  useEffect(() => {
    // iOS renders the app for a background launch too, where a sync needs its own opt-in.
    if (isOnline && AppState.currentState !== 'background') void health.sync.run();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      health.availability.refresh();
      void health.sync.run();
    });
    return () => subscription.remove();
  }, [health, isOnline]);
  return null;
}
