import { isAssignableExpert } from '@seaglass/domain/absence';
import { splitIntoBatches } from '@seaglass/domain/admin';
import { AppError, COLLECTIONS, getUserPath } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, readDocument, readQuery } from '../core';
import { getInvitationPath } from '../invitation';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;

type NewUser = Pick<User, 'role' | 'email' | 'displayName' | 'timezone' | 'licenceNumber'>;

export function buildInvitedUser(context: BackendContext, fields: NewUser): User {
  return {
    ...fields,
    id: context.firestore.collection(COLLECTIONS.users).doc().id,
    status: 'invited',
    sessionVersion: 1,
    absence: null,
    notificationPreferences: {},
    createdAt: context.clock.getCurrentTime(),
    deletedAt: null,
  };
}

export async function readUser(
  context: BackendContext,
  userId: string | null | undefined,
  transaction?: Transaction
): Promise<User | null> {
  return userId ? readDocument<User>(context, getUserPath(userId), transaction) : null;
}

export async function readAssignableExpert(
  context: BackendContext,
  expertId: string,
  transaction?: Transaction
): Promise<User> {
  const expert = await readUser(context, expertId, transaction);
  if (!expert || !isAssignableExpert(expert)) {
    throw new AppError('expert_unavailable', 'expertId names no invited or active expert', {
      field: 'expertId',
    });
  }
  return expert;
}

export function listUsersByRole(
  context: BackendContext,
  role: 'expert' | 'admin',
  transaction?: Transaction
): Promise<User[]> {
  const query = context.firestore.collection(COLLECTIONS.users).where('role', '==', role);
  return readQuery<User>(query, transaction);
}

export function listStaffUsers(
  context: BackendContext,
  transaction?: Transaction
): Promise<User[]> {
  const users = context.firestore.collection(COLLECTIONS.users);
  return readQuery<User>(users.where('role', 'in', ['expert', 'admin']), transaction);
}

/** The transaction also locks the absence of a match, which is what keeps an address unique. */
export async function readUsersByEmail(
  context: BackendContext,
  transaction: Transaction,
  emails: string[]
): Promise<Map<string, User>> {
  const users = context.firestore.collection(COLLECTIONS.users);
  const matches = await Promise.all(
    splitIntoBatches(emails, MAX_IN_VALUE_COUNT).map((batch) =>
      readQuery<User>(users.where('email', 'in', batch), transaction)
    )
  );
  const remainingUsers = matches.flat().filter((user) => user.status !== 'deleted');
  return new Map(remainingUsers.map((user) => [user.email, user]));
}

export async function assertEmailIsFree(
  context: BackendContext,
  transaction: Transaction,
  email: string
): Promise<void> {
  if ((await readUsersByEmail(context, transaction, [email])).size > 0) {
    throw new AppError('email_taken', 'email belongs to another user', { field: 'email' });
  }
}

/** It only writes. Raising `sessionVersion` invalidates every token of `user` at once. */
export function deactivateUser(
  context: BackendContext,
  transaction: Transaction,
  user: User
): void {
  transaction.update(context.firestore.doc(getUserPath(user.id)), {
    status: 'inactive',
    sessionVersion: user.sessionVersion + 1,
    absence: null,
  });
  transaction.delete(context.firestore.doc(getInvitationPath(user.id)));
}
