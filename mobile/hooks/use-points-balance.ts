import { calculateExpectedBalance } from '@seaglass/domain/points';
import { useStore } from 'zustand';

import { type LiveResult, useLiveData } from './use-live-data';
import { usePatientStores } from './use-patient';

/** The server's balance, plus the points of writes that it has not processed yet. */
export function usePointsBalance(): LiveResult<number> {
  const { points } = usePatientStores();
  const result = useLiveData(points.balance);
  const { changes } = useStore(points.expected);
  const data =
    result.data === undefined ? undefined : calculateExpectedBalance(result.data, changes);
  return { ...result, data };
}
