import { setTimeout } from 'node:timers/promises';

import { AppError } from '@seaglass/domain/core';
import { requestCodeContract } from '@seaglass/domain/sign-in';
import { logger } from 'firebase-functions/logger';
import type { z } from 'zod/v3';

import { type BackendContext, definePublicCallable } from '../core';
import { isInvitationLive } from '../invitation';
import { issueCode } from './one-time-code';
import { readSignInAccount } from './sign-in-account';
import { renderCodeEmail, renderInvitationRequiredEmail } from './sign-in-emails';
import { consumeSignInRateLimit } from './sign-in-rate-limit';

/** Longer than a usual SMTP exchange, so that the duration does not reveal an account. */
export const MIN_REPLY_DURATION_MS = 1500;

async function sendSignInCode(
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

  // Every address gets a code record, so that the lockout is the same with and without an account.
  const isAdmitted = user?.status === 'active' || Boolean(inviteCode);
  const code = await issueCode(context, isAdmitted ? codeTarget : { ...codeTarget, binding: '' });
  if (!user) return;

  const message = isAdmitted
    ? renderCodeEmail(context, email, code)
    : renderInvitationRequiredEmail(context, email);
  // An error in the reply would reveal the account.
  await context.emailSender.send(message).catch((error: NodeJS.ErrnoException) => {
    logger.error('Failed to send a sign-in e-mail', { userId: user.id, errorCode: error.code });
  });
}

export const requestCode = definePublicCallable(
  requestCodeContract,
  async (context, { input, ipAddress }) => {
    const minDuration = setTimeout(MIN_REPLY_DURATION_MS);
    await sendSignInCode(context, input, ipAddress).finally(() => minDuration);
    return {};
  }
);
