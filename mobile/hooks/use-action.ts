import { getErrorMessage } from '@seaglass/domain/core';
import { useRef, useState } from 'react';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call is ignored while an earlier one is pending, so a double tap acts once. */
  run(...parameters: Arguments): Promise<void>;
  isPending: boolean;
  error: unknown;
  /** The last failure, in the user's words. */
  errorMessage: string | null;
  clearError(): void;
}

export function useAction<Arguments extends unknown[]>(
  perform: (...parameters: Arguments) => Promise<unknown>
): Action<Arguments> {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function run(...parameters: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await perform(...parameters);
    } catch (caughtError) {
      setError(caughtError);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  const errorMessage = error === null ? null : getErrorMessage(error);
  return { run, isPending, error, errorMessage, clearError: () => setError(null) };
}
