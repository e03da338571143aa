import type { Role } from '@seaglass/domain/core';
import { type ClientType, requestCodeContract, verifyCodeContract } from '@seaglass/domain/sign-in';

import type { AppDependencies } from '@/adapters/dependencies';

const SESSION_KEY = 'seaglass/session';
const INSTALLATION_ID_KEY = 'seaglass/installationId';

/** Stored beside Firebase's own session, which is not readable until a network request settles. */
export interface SessionRecord {
  signedInAt: number;
  userId: string;
  role: Role;
}

export interface SignInService {
  getInstallationId(): Promise<string>;
  getSessionRecord(): Promise<SessionRecord | null>;
  requestCode(email: string, inviteCode: string | null): Promise<void>;
  signIn(email: string, code: string): Promise<SessionRecord>;
  signOut(userId: string): Promise<void>;
}

export function createSignInService(
  { auth, call, clock, device, storage }: AppDependencies,
  clientType: ClientType
): SignInService {
  // A code works once, so a retry after a later step has failed reuses the token that it gave.
  let verification:
    | (Omit<SessionRecord, 'signedInAt'> & { email: string; code: string; token: string })
    | undefined;

  async function getInstallationId(): Promise<string> {
    const storedId = await storage.getItem(INSTALLATION_ID_KEY);
    if (storedId) return storedId;
    const installationId = device.createId();
    await storage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  }

  async function getSessionRecord(): Promise<SessionRecord | null> {
    return JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null');
  }

  return {
    getInstallationId,
    getSessionRecord,
    async requestCode(email, inviteCode) {
      await call(requestCodeContract, { email, inviteCode });
    },
    async signIn(email, code) {
      if (verification?.email !== email || verification.code !== code) {
        const input = { email, code, clientType, installationId: await getInstallationId() };
        verification = { email, code, ...(await call(verifyCodeContract, input)) };
      }
      const { token, userId, role } = verification;
      await auth.signIn(token);
      const record = { userId, role, signedInAt: clock.getCurrentTime() };
      await storage.setItem(SESSION_KEY, JSON.stringify(record));
      return record;
    },
    async signOut(userId) {
      verification = undefined;
      // In another browser tab a different user may have signed in since.
      const storedUserId = (await getSessionRecord())?.userId ?? userId;
      if (storedUserId !== userId) return;
      await storage.removeItem(SESSION_KEY);
      await auth.signOut();
    },
  };
}
