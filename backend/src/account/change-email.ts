import { confirmEmailChangeContract, requestEmailChangeContract } from '@seaglass/domain/account';
import { AppError, MINUTE_MS, getUserPath } from '@seaglass/domain/core';
import { listSearchTerms } from '@seaglass/domain/patient';
import type { User } from '@seaglass/domain/user';
import { logger } from 'firebase-functions/logger';

import type { Email } from '../adapters/email-sender';
import { assertEmailIsFree, readUsersByEmail } from '../admin/users';
import { writePatient } from '../assignment/care-team';
import { type BackendContext, consumeRateLimit, defineCallable, readPatient } from '../core';
import { type CodeTarget, consumeCode, issueCode } from '../sign-in/one-time-code';
import {
  renderAddressChangedEmail,
  renderAddressInUseEmail,
  renderChangeCodeEmail,
} from './email-change-emails';

const REQUEST_RATE_LIMIT = { maxCount: 5, windowMs: 15 * MINUTE_MS };

function getCodeTarget({ id, sessionVersion }: User, email: string): CodeTarget {
  return { purpose: 'email_change', email, binding: `${id},${sessionVersion}`, patientId: id };
}

/** Resolves to false on a failure. A mail server's error text can quote the address. */
async function trySendEmail(context: BackendContext, message: Email): Promise<boolean> {
  try {
    await context.emailSender.send(message);
    return true;
  } catch (error) {
    const errorCode = (error as NodeJS.ErrnoException).code;
    logger.error('Failed to send an address change e-mail', { errorCode });
    return false;
  }
}

export const requestEmailChange = defineCallable(
  requestEmailChangeContract,
  async (context, { caller, input: { email } }) => {
    if (email === caller.email) {
      throw new AppError('email_unchanged', 'email is the current address', { field: 'email' });
    }
    const key = `email_change_${caller.id}`;
    await consumeRateLimit(context, { ...REQUEST_RATE_LIMIT, key, patientId: caller.id });

    // A taken address also gets a code record and an e-mail, so that the reply, its duration and
    // the lockout do not reveal the account.
    const owners = await context.firestore.runTransaction((transaction) =>
      readUsersByEmail(context, transaction, [email])
    );
    const code = await issueCode(context, getCodeTarget(caller, email));
    const message = owners.has(email)
      ? renderAddressInUseEmail(context, email)
      : renderChangeCodeEmail(context, email, code);
    if (!(await trySendEmail(context, message))) {
      throw new AppError('email_not_sent', 'The SMTP server refused email', { field: 'email' });
    }
    return {};
  }
);

export const confirmEmailChange = defineCallable(
  confirmEmailChangeContract,
  async (context, { caller, input: { email, code } }) => {
    // A retry after a lost reply finds the change already made.
    if (email === caller.email) return {};

    await consumeCode(context, getCodeTarget(caller, email), code, async (transaction) => {
      const patient = await readPatient(context, caller.id, transaction);
      if (!patient) throw new AppError('session_ended', 'The caller has been deleted');
      await assertEmailIsFree(context, transaction, email);
      const searchTerms = listSearchTerms(patient.displayName, email);
      writePatient(context, transaction, { ...patient, email, searchTerms });
      transaction.update(context.firestore.doc(getUserPath(caller.id)), { email });
    });
    await trySendEmail(context, renderAddressChangedEmail(context, caller.email));
    return {};
  }
);
