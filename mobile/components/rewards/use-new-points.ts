import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { usePatientStores } from '@/hooks/use-patient';
import { writeCacheValue } from '@/stores/core/storage-area';

const SEEN_BALANCE_KEY = 'seenPointsBalance';

/** Returns how much `balance` has grown since the patient last left this screen. */
export function useNewPoints(balance: number): number {
  const { cache } = usePatientStores();
  const [seenBalance, setSeenBalance] = useState(balance);
  useFocusEffect(
    useCallback(() => {
      const storedBalance = cache.getValue<number>(SEEN_BALANCE_KEY);
      setSeenBalance((current) => storedBalance ?? current);
    }, [cache])
  );
  useFocusEffect(
    useCallback(() => writeCacheValue(cache, SEEN_BALANCE_KEY, balance), [cache, balance])
  );
  return Math.max(0, balance - seenBalance);
}
