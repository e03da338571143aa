import {
  type IssuedInvitation,
  issueInvitationsContract,
  revokeInvitationContract,
} from '@seaglass/domain/admin';
import { AppError } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, addAuditLogEntry, defineCallable } from '../core';
import { addInvitation, getInvitationPath } from '../invitation';
import { readUser } from './users';

/** It only writes. */
export function issueInvitation(
  context: BackendContext,
  transaction: Transaction,
  user: Pick<User, 'id' | 'role' | 'displayName' | 'email'>
): IssuedInvitation {
  const { id: userId, role, displayName, email } = user;
  return { userId, role, displayName, email, ...addInvitation(context, transaction, user) };
}

export const issueInvitations = defineCallable(
  issueInvitationsContract,
  (context, { caller, input }) =>
    context.firestore.runTransaction(async (transaction) => {
      const users = await Promise.all(
        input.userIds.map((userId) => readUser(context, userId, transaction))
      );
      const invitations: IssuedInvitation[] = [];
      for (const user of users) {
        if (user?.status !== 'invited') continue;
        invitations.push(issueInvitation(context, transaction, user));
        if (user.role === 'patient')
          addAuditLogEntry(context, transaction, caller, user.id, 'changed');
      }
      return { invitations };
    })
);

export const revokeInvitation = defineCallable(
  revokeInvitationContract,
  (context, { caller, input }) =>
    context.firestore.runTransaction(async (transaction) => {
      const user = await readUser(context, input.userId, transaction);
      if (user?.status !== 'invited') {
        throw new AppError('not_invited', 'userId names no invited user');
      }
      transaction.delete(context.firestore.doc(getInvitationPath(user.id)));
      if (user.role === 'patient')
        addAuditLogEntry(context, transaction, caller, user.id, 'changed');
      return {};
    })
);
