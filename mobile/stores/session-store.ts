import { SECOND_MS } from '@seaglass/domain/core';
import type { ClientType } from '@seaglass/domain/sign-in';
import { type StoreApi, createStore } from 'zustand';

import type { AppDependencies } from '@/adapters/dependencies';
import { type SessionRecord, createSignInService } from '@/services/sign-in-service';

import type { Session, SessionTask, SignOutReason } from './core/session';

const BEFORE_SIGN_OUT_TIMEOUT_MS = 3 * SECOND_MS;

/** `Scope` holds the signed-in user's stores. */
export type SessionState<Scope> =
  | { status: 'restoring' }
  | { status: 'restoreFailed' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; scope: Scope };

export interface SessionStore<Scope = unknown> {
  store: Pick<StoreApi<SessionState<Scope>>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Resumes the stored session without waiting for the network. */
  restore(): Promise<void>;
  requestCode(email: string, inviteCode: string | null): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
}

async function runTasks(tasks: SessionTask[], reason: SignOutReason): Promise<void> {
  await Promise.allSettled(tasks.map(async (task) => task(reason)));
}

function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.then(() => clearTimeout(timer)).then(resolve);
  });
}

export function createSessionStore<Scope>(
  dependencies: AppDependencies,
  clientType: ClientType,
  openScope: (session: Session) => Promise<Scope>
): SessionStore<Scope> {
  const service = createSignInService(dependencies, clientType);
  const store = createStore<SessionState<Scope>>(() => ({ status: 'restoring' }));
  let lastSignOut = Promise.resolve();

  async function openSession(record: SessionRecord): Promise<void> {
    const beforeSignOutTasks: SessionTask[] = [];
    const closeTasks: SessionTask[] = [];
    let isOpen = true;

    async function closeSession(reason: SignOutReason): Promise<void> {
      if (reason === 'user') {
        await waitWithTimeout(runTasks(beforeSignOutTasks, reason), BEFORE_SIGN_OUT_TIMEOUT_MS);
      }
      store.setState({ status: 'signedOut', reason }, true);
      await runTasks(closeTasks, reason);
      await service.signOut(record.userId);
    }

    function signOut(reason: SignOutReason): Promise<void> {
      if (isOpen) lastSignOut = closeSession(reason);
      isOpen = false;
      return lastSignOut;
    }

    const scope = await openScope({
      ...record,
      installationId: await service.getInstallationId(),
      signOut,
      onBeforeSignOut: (task) => beforeSignOutTasks.push(task),
      onClose: (task) => closeTasks.push(task),
    });
    if (!isOpen) return;
    store.setState({ status: 'signedIn', scope }, true);
    closeTasks.push(
      dependencies.auth.subscribeToUserId((userId) => {
        if (userId !== record.userId) void signOut('expired');
      })
    );
  }

  return {
    store,
    requestCode: service.requestCode,
    async restore() {
      store.setState({ status: 'restoring' }, true);
      try {
        const record = await service.getSessionRecord();
        if (record) await openSession(record);
        else store.setState({ status: 'signedOut', reason: null }, true);
      } catch {
        store.setState({ status: 'restoreFailed' }, true);
      }
    },
    async signIn(email, code) {
      await Promise.allSettled([lastSignOut]);
      await openSession(await service.signIn(email, code));
    },
  };
}
