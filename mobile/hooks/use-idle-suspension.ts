import { useEffect } from 'react';

import { createIdleStore } from '@/stores/idle-store';

import { usePortalStore } from './use-portal';

/** Prevents the idle sign-out, in every tab, while `isSuspended` is true. */
export function useIdleSuspension(isSuspended: boolean): void {
  const { suspendTimeout } = usePortalStore(createIdleStore);
  useEffect(() => (isSuspended ? suspendTimeout() : undefined), [isSuspended, suspendTimeout]);
}
