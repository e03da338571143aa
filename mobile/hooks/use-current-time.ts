import { SECOND_MS } from '@seaglass/domain/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useApp } from './use-app';

/** The clock's time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs: number = 15 * SECOND_MS): number {
  const { clock } = useApp().dependencies;
  const [now, setNow] = useState(clock.getCurrentTime);

  useEffect(() => {
    function updateTime(): void {
      setNow(clock.getCurrentTime());
    }
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
