import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down from `durationSeconds`, starting at mount. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restart: () => void;
} {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setRemainingSeconds((seconds) => Math.max(seconds - 1, 0)),
      SECOND_MS
    );
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setRemainingSeconds(durationSeconds) };
}
