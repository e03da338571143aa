import { AppError, getErrorReason } from '@seaglass/domain/core';
import type { User, UserProfileInput } from '@seaglass/domain/user';

import type { AccountService } from '@/services/account-service';

import { type LiveData, createLiveData } from './core/live-data';
import type { Session, SignOutReason } from './core/session';
import type { StorageArea } from './core/storage-area';

export interface AccountStore {
  user: LiveData<User | null>;
  saveProfile(profile: UserProfileInput): Promise<void>;
  /** Signs out and rejects when the server has ended the session. Also rejects while offline. */
  verifySession(): Promise<void>;
  /** Sends `request`, which ends the session on the server, and signs out with `reason`. */
  endSession(reason: SignOutReason, request: () => Promise<unknown>): Promise<void>;
}

/** The rules let a user read their own document exactly as long as their session is valid. */
export function createAccountStore(
  session: Session,
  service: AccountService,
  cache?: StorageArea
): AccountStore {
  // During `endSession` the listener can be refused before the reply arrives.
  let refusalReason: SignOutReason = 'expired';
  const user = createLiveData<User | null>(
    (observer) => service.subscribeToUser(session.userId, observer),
    cache && { cache, key: 'user' }
  );
  session.onClose(
    user.store.subscribe(({ error }) => {
      if (error?.reason === 'permission_denied') void session.signOut(refusalReason);
    })
  );
  session.onClose(user.retain());

  async function verifySession(): Promise<void> {
    try {
      await service.getUser(session.userId);
    } catch (error) {
      if (getErrorReason(error) !== 'permission_denied') throw error;
      void session.signOut(refusalReason);
      throw new AppError('session_ended', 'The user document is no longer readable');
    }
  }

  return {
    user,
    saveProfile: service.saveProfile,
    verifySession,
    async endSession(reason, request) {
      refusalReason = reason;
      try {
        await request();
        await session.signOut(reason);
      } catch (error) {
        // A session that had already ended did not run the request. A lost reply may follow one.
        if (getErrorReason(error) === 'session_ended') refusalReason = 'expired';
        await verifySession();
        throw error;
      } finally {
        refusalReason = 'expired';
      }
    },
  };
}
