import { IDLE_TIMEOUT_MS, getIdleStatus } from '@seaglass/domain/idle-timeout';
import { type StoreApi, createStore } from 'zustand';

import type { Unsubscribe } from '@/adapters/server-client';

import type { PortalContext } from './portal-stores';

/** Shared by the browser's tabs, so that activity in one keeps the others signed in. */
const LAST_ACTIVITY_KEY = 'seaglass/lastActivityAt';

interface IdleState {
  /** False until the first check has passed. Nothing private may be shown before that. */
  isVerified: boolean;
  /** The time of the sign-out while the warning is due, and otherwise null. */
  signOutAt: number | null;
}

export interface IdleStore {
  store: StoreApi<IdleState>;
  /** Compares timestamps instead of running a timer, so the timeout survives sleep and reloads. */
  checkTimeout(): Promise<void>;
  /** Has no effect once the warning is due. */
  recordActivity(): void;
  /** Answers the warning. Has no effect once the timeout has passed. */
  extendSession(): Promise<void>;
  /** Counts all time as activity until the returned function is called. */
  suspendTimeout(): Unsubscribe;
}

export function createIdleStore({ dependencies, session }: PortalContext): IdleStore {
  const { clock, storage } = dependencies;
  const store = createStore<IdleState>(() => ({ isVerified: false, signOutAt: null }));
  let lastActivityAt = session.signedInAt;
  let suspensionCount = 0;

  async function checkTimeout(): Promise<void> {
    const storedActivityAt = Number(await storage.getItem(LAST_ACTIVITY_KEY)) || 0;
    const now = clock.getCurrentTime();
    lastActivityAt = suspensionCount > 0 ? now : Math.max(lastActivityAt, storedActivityAt);
    const status = getIdleStatus(lastActivityAt, now);
    if (status === 'expired') return session.signOut('idle');

    const signOutAt = status === 'warning' ? lastActivityAt + IDLE_TIMEOUT_MS : null;
    store.setState({ isVerified: true, signOutAt });
    if (lastActivityAt > storedActivityAt) {
      await storage.setItem(LAST_ACTIVITY_KEY, String(lastActivityAt));
    }
  }

  return {
    store,
    checkTimeout,
    recordActivity() {
      const now = clock.getCurrentTime();
      if (getIdleStatus(lastActivityAt, now) === 'active') lastActivityAt = now;
    },
    extendSession() {
      const now = clock.getCurrentTime();
      if (getIdleStatus(lastActivityAt, now) !== 'expired') lastActivityAt = now;
      return checkTimeout();
    },
    suspendTimeout() {
      suspensionCount += 1;
      return () => {
        suspensionCount -= 1;
      };
    },
  };
}
