import {
  deactivateStaffContract,
  inviteStaffContract,
  listStaffContract,
  reinviteStaffContract,
} from '@seaglass/domain/admin';
import { AppError, COLLECTIONS, getUserPath } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { syncExpertPatients } from '../absence/sync-care-teams';
import { type BackendContext, defineCallable } from '../core';
import type { Invitation } from '../invitation';
import { removeDeviceTokens } from '../notification/device-tokens';
import { issueInvitation } from './invitations';
import { createPatientQuery } from './list-patients';
import { countDocuments, readDocumentsById } from './queries';
import {
  assertEmailIsFree,
  buildInvitedUser,
  deactivateUser,
  listStaffUsers,
  listUsersByRole,
  readUser,
} from './users';

async function readStaff(
  context: BackendContext,
  transaction: Transaction,
  userId: string
): Promise<User> {
  const user = await readUser(context, userId, transaction);
  if (!user || user.role === 'patient') throw new AppError('not_found', 'userId names no staff');
  return user;
}

export const inviteStaff = defineCallable(inviteStaffContract, (context, { caller, input }) =>
  context.firestore.runTransaction(async (transaction) => {
    await assertEmailIsFree(context, transaction, input.email);
    const user = buildInvitedUser(context, {
      ...input,
      licenceNumber: input.role === 'expert' ? input.licenceNumber : null,
      timezone: caller.timezone,
    });
    transaction.create(context.firestore.doc(getUserPath(user.id)), user);
    return { invitation: issueInvitation(context, transaction, user) };
  })
);

export const deactivateStaff = defineCallable(
  deactivateStaffContract,
  async (context, { caller, input: { userId } }) => {
    const role = await context.firestore.runTransaction(async (transaction) => {
      const user = await readStaff(context, transaction, userId);
      if (user.role === 'admin') {
        // Reading every admin here serializes two admins who deactivate each other.
        const admins = await listUsersByRole(context, 'admin', transaction);
        if (!admins.some(({ id, status }) => id !== userId && status === 'active')) {
          throw new AppError('last_admin', 'userId names the last active admin');
        }
      }
      deactivateUser(context, transaction, user);
      return user.role;
    });
    await removeDeviceTokens(context, userId);
    if (role === 'expert') await syncExpertPatients(context, userId, caller);
    return {};
  }
);

export const reinviteStaff = defineCallable(reinviteStaffContract, (context, { input }) =>
  context.firestore.runTransaction(async (transaction) => {
    const user = await readStaff(context, transaction, input.userId);
    if (user.status === 'active') throw new AppError('not_found', 'userId names active staff');
    transaction.update(context.firestore.doc(getUserPath(user.id)), { status: 'invited' });
    return { invitation: issueInvitation(context, transaction, user) };
  })
);

export const listStaff = defineCallable(listStaffContract, async (context) => {
  const users = await listStaffUsers(context);
  const invitedIds = users.filter(({ status }) => status === 'invited').map(({ id }) => id);
  const invitations = await readDocumentsById<Invitation>(
    context,
    COLLECTIONS.invitations,
    invitedIds
  );

  const staff = await Promise.all(
    users.map(async (user) => ({
      ...user,
      patientCount:
        user.role === 'expert'
          ? await countDocuments(createPatientQuery(context, { expertId: user.id }))
          : 0,
      invitationExpiresAt: invitations.get(user.id)?.expiresAt ?? null,
    }))
  );
  return {
    staff: staff.sort((first, second) => first.displayName.localeCompare(second.displayName)),
  };
});
