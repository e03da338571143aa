import { AppError, getErrorReason } from '@seaglass/domain/core';
import type { User, UserProfileInput } from '@seaglass/domain/user';

import type { AccountService } from '@/services/account-service';

import { type LiveData, createLiveData } from './core/live-data';
import type { Session } from './core/session';
import type { StorageArea } from './core/storage-area';

export interface AccountStore {
  user: LiveData<User | null>;
  saveProfile(profile: UserProfileInput): Promise<void>;
  /** Signs out and rejects when the server has ended the session. Also rejects while offline. */
  verifySession(): Promise<void>;
}

/** The rules let a user read their own document exactly as long as their session is valid. */
export function createAccountStore(
  session: Session,
  service: AccountService,
  cache?: StorageArea
): AccountStore {
  const user = createLiveData<User | null>(
    (observer) => service.subscribeToUser(session.userId, observer),
    cache && { cache, key: 'user' }
  );
  session.onClose(
    user.store.subscribe(({ error }) => {
      if (error?.reason === 'permission_denied') void session.signOut('expired');
    })
  );
  session.onClose(user.retain());

  return {
    user,
    saveProfile: service.saveProfile,
    async verifySession() {
      try {
        await service.getUser(session.userId);
      } catch (error) {
        if (getErrorReason(error) !== 'permission_denied') throw error;
        void session.signOut('expired');
        throw new AppError('session_ended', 'The user document is no longer readable');
      }
    },
  };
}
