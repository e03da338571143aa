import {
  AppError,
  COLLECTIONS,
  type Role,
  getPatientPath,
  getPatientSummaryPath,
  getUserPath,
} from '@seaglass/domain/core';
import { type ClientType, verifyCodeContract } from '@seaglass/domain/sign-in';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, definePublicCallable, readDocument } from '../core';
import { getInvitationPath } from '../invitation';
import { consumeCode } from './one-time-code';
import { readSignInAccount } from './sign-in-account';
import { consumeSignInRateLimit } from './sign-in-rate-limit';

function assertClientType(role: Role, clientType: ClientType): void {
  if (role === 'patient' && clientType !== 'phone') {
    throw new AppError('phone_app_required', 'clientType must be phone for a patient');
  }
  if (role !== 'patient' && clientType !== 'portal') {
    throw new AppError('portal_required', 'clientType must be portal for staff');
  }
}

function activateUser(context: BackendContext, transaction: Transaction, user: User): void {
  const { firestore, clock } = context;
  transaction.delete(firestore.doc(getInvitationPath(user.id)));
  transaction.update(firestore.doc(getUserPath(user.id)), { status: 'active' });
  if (user.role !== 'patient') return;
  transaction.update(firestore.doc(getPatientPath(user.id)), { status: 'active' });
  transaction.update(firestore.doc(getPatientSummaryPath(user.id)), {
    status: 'active',
    activatedAt: clock.getCurrentTime(),
  });
}

export const verifyCode = definePublicCallable(
  verifyCodeContract,
  async (context, { input: { email, code, clientType, installationId }, ipAddress }) => {
    await consumeSignInRateLimit(context, 'attemptsByIpAddress', ipAddress);
    const { codeTarget } = await readSignInAccount(context, email);

    const { id, role, sessionVersion } = await consumeCode(
      context,
      codeTarget,
      code,
      async (transaction) => {
        // An admin may have changed the account since the first read.
        const { user, codeTarget: current } = await readSignInAccount(context, email, transaction);
        if (!user || current.binding !== codeTarget.binding) {
          throw new AppError('invalid_code', 'code belongs to no account', { field: 'code' });
        }
        assertClientType(user.role, clientType);

        const devicePath = `${COLLECTIONS.deviceTokens}/${installationId}`;
        const device = await readDocument<{ userId: string }>(context, devicePath, transaction);
        if (device && device.userId !== user.id) {
          transaction.delete(context.firestore.doc(devicePath));
        }
        if (user.status === 'invited') activateUser(context, transaction, user);
        return user;
      }
    );
    const token = await context.auth.createCustomToken(id, { role, sessionVersion });
    return { token, userId: id, role };
  }
);
