import { COLLECTIONS } from '@seaglass/domain/core';
import { logger } from 'firebase-functions/logger';

import { readUser } from '../admin/users';
import { type BackendContext, defineTrigger, readDocument } from '../core';
import { issueCode } from './one-time-code';
import { readSignInAccount } from './sign-in-account';
import { renderCodeEmail, renderInvitationRequiredEmail } from './sign-in-emails';

/** One accepted call of `requestCode`. It holds neither the address nor a code. */
export interface SignInRequest {
  id: string;
  /** Null when the address has no account. */
  userId: string | null;
  patientId: string | null;
  /** The `binding` of the account's code target at the time of the request. */
  binding: string;
  /** False for an invited user who omitted the invitation code. */
  isAdmitted: boolean;
  expiresAt: number;
}

/** Deletes the request and returns it, so that a repeated trigger finds none. */
function claimRequest(context: BackendContext, requestId: string): Promise<SignInRequest | null> {
  const path = `${COLLECTIONS.signInRequests}/${requestId}`;
  return context.firestore.runTransaction(async (transaction) => {
    const request = await readDocument<SignInRequest>(context, path, transaction);
    if (request) transaction.delete(context.firestore.doc(path));
    return request;
  });
}

/** A trigger, because the mail server's delay or error in the reply would reveal the account. */
export const sendSignInEmail = defineTrigger<SignInRequest>({
  name: 'sendSignInEmail',
  document: `${COLLECTIONS.signInRequests}/{requestId}`,
  event: 'created',
  async handle(context, { after }) {
    const request = after && (await claimRequest(context, after.id));
    if (!request || request.expiresAt <= context.clock.getCurrentTime()) return;

    const user = await readUser(context, request.userId);
    if (!user) return;
    const { codeTarget } = await readSignInAccount(context, user.email);
    if (codeTarget.binding !== request.binding) return;

    const message = request.isAdmitted
      ? renderCodeEmail(context, user.email, await issueCode(context, codeTarget))
      : renderInvitationRequiredEmail(context, user.email);
    await context.emailSender.send(message).catch((error: NodeJS.ErrnoException) => {
      logger.error('Failed to send a sign-in e-mail', { userId: user.id, errorCode: error.code });
    });
  },
});
