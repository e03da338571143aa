import type { Role } from '@seaglass/domain/core';

/** `user` is the Sign out button, `idle` the portal's timeout, and `expired` the server's decision. */
export type SignOutReason = 'user' | 'idle' | 'expired' | 'deleted';

export type SessionTask = (reason: SignOutReason) => void | Promise<void>;

/** One user's stay between sign-in and sign-out. */
export interface Session {
  userId: string;
  role: Role;
  signedInAt: number;
  /** Identifies this app installation or browser. It outlives the session. */
  installationId: string;
  signOut(reason: SignOutReason): Promise<void>;
  /** Runs `task` before a `user` sign-out, while the token still works. It may be cut short. */
  onBeforeSignOut(task: SessionTask): void;
  /** Runs `task` when the session ends for any reason. */
  onClose(task: SessionTask): void;
}
