import { setTimeout } from 'node:timers/promises';

import { AppError, COLLECTIONS, MINUTE_MS } from '@seaglass/domain/core';
import { requestCodeContract } from '@seaglass/domain/sign-in';
import type { z } from 'zod/v3';

import { type BackendContext, definePublicCallable } from '../core';
import { isInvitationLive } from '../invitation';
import { CODE_LIFETIME_MINUTES, assertUnlocked } from './one-time-code';
import type { SignInRequest } from './send-sign-in-email';
import { readSignInAccount } from './sign-in-account';
import { consumeSignInRateLimit } from './sign-in-rate-limit';

/** Longer than the reads and writes take, so that the duration does not reveal an account. */
export const MIN_REPLY_DURATION_MS = 1000;

async function addSignInRequest(
  context: BackendContext,
  { email, inviteCode }: z.output<typeof requestCodeContract.input>,
  ipAddress: string
): Promise<void> {
  await consumeSignInRateLimit(context, 'requestsByIpAddress', ipAddress);
  await consumeSignInRateLimit(context, 'requestsByEmail', email);

  const { user, invitation, codeTarget } = await readSignInAccount(context, email);
  if (inviteCode && !isInvitationLive(context, invitation, { email, code: inviteCode })) {
    throw new AppError('invalid_invitation', 'inviteCode is not live for email', {
      field: 'inviteCode',
    });
  }

  await assertUnlocked(context, codeTarget);

  // An address without an account gets a request too, so that both take the same steps.
  const reference = context.firestore.collection(COLLECTIONS.signInRequests).doc();
  const request: SignInRequest = {
    id: reference.id,
    userId: user?.id ?? null,
    patientId: codeTarget.patientId,
    binding: codeTarget.binding,
    isAdmitted: user?.status === 'active' || Boolean(inviteCode),
    expiresAt: context.clock.getCurrentTime() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await reference.create(request);
}

export const requestCode = definePublicCallable(
  requestCodeContract,
  async (context, { input, ipAddress }) => {
    const minDuration = setTimeout(MIN_REPLY_DURATION_MS);
    await addSignInRequest(context, input, ipAddress).finally(() => minDuration);
    return {};
  }
);
