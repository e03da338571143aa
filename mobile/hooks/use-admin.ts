import type { StaffRow } from '@seaglass/domain/admin';
import { useEffect, useMemo } from 'react';

import { type AdminStore, createAdminStore } from '@/stores/admin-store';
import { createRequestData } from '@/stores/core/live-data';

import { type LiveResult, useLiveData } from './use-live-data';
import { usePortalStore } from './use-portal';

export function useAdmin(): AdminStore {
  return usePortalStore(createAdminStore);
}

export function useStaff(): LiveResult<StaffRow[]> {
  return useLiveData(useAdmin().staff);
}

/** Requests `load(input)`, and again when `input` changes by value or the admin changes anything. */
export function useAdminData<Input, Data>(
  load: (input: Input) => Promise<Data>,
  input: Input
): LiveResult<Data> {
  const { subscribeToChanges } = useAdmin();
  const serializedInput = JSON.stringify(input);
  const liveData = useMemo(
    () => createRequestData(() => load(JSON.parse(serializedInput))),
    [load, serializedInput]
  );
  useEffect(() => subscribeToChanges(liveData.refresh), [subscribeToChanges, liveData]);
  return useLiveData(liveData);
}
