import { AppError } from '@seaglass/domain/core';
import { type Auth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

export interface AuthClient {
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Calls `listener` with the current user id, and again after each change. */
  subscribeToUserId(listener: (userId: string | null) => void): () => void;
}

export function createAuthClient(auth: Auth): AuthClient {
  return {
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken).catch((error: { code: string }) => {
        const reason = error.code === 'auth/network-request-failed' ? 'unavailable' : 'internal';
        throw new AppError(reason, `signInWithCustomToken failed with ${error.code}`);
      });
    },
    signOut: () => signOut(auth),
    subscribeToUserId: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
