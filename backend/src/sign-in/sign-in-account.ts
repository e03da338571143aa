import { COLLECTIONS } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, readDocument, readQuery } from '../core';
import { type Invitation, getInvitationPath } from '../invitation';
import type { CodeTarget } from './one-time-code';

export interface SignInAccount {
  /** Null when no invited or active user has the address. */
  user: User | null;
  invitation: Invitation | null;
  codeTarget: CodeTarget;
}

export async function readSignInAccount(
  context: BackendContext,
  email: string,
  transaction?: Transaction
): Promise<SignInAccount> {
  const query = context.firestore.collection(COLLECTIONS.users).where('email', '==', email);
  const users = await readQuery<User>(query, transaction);
  const user = users.find(({ status }) => status === 'invited' || status === 'active') ?? null;
  const invitation =
    user?.status === 'invited'
      ? await readDocument<Invitation>(context, getInvitationPath(user.id), transaction)
      : null;
  const codeTarget: CodeTarget = {
    purpose: 'sign_in',
    email,
    // A replaced invitation or an ended session also invalidates a code that is already sent.
    binding: [user?.id, user?.sessionVersion, invitation?.codeHash].join(),
    patientId: user?.role === 'patient' ? user.id : null,
  };
  return { user, invitation, codeTarget };
}
