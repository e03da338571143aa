import { z } from 'zod/v3';

import { defineContract, emailSchema, emptySchema } from '../core';
import { signInCodeSchema, verifyCodeContract } from '../sign-in';

/** With backups of at most 23 days, nothing remains 30 days after the request. */
export const PURGE_DELAY_DAYS = 7;

const EMAIL_CHANGE_ERROR_MESSAGES = {
  ...verifyCodeContract.errorMessages,
  unavailable: 'Connect to change your email.',
  email_unchanged: 'This is already your email address.',
  email_not_sent: "We couldn't send an email to this address. Check it and try again.",
  email_taken: "This address can't be used. Please choose another one.",
};

export const requestEmailChangeContract = defineContract({
  name: 'requestEmailChange',
  roles: ['patient'],
  input: z.object({ email: emailSchema }),
  output: emptySchema,
  errorMessages: EMAIL_CHANGE_ERROR_MESSAGES,
});

export const confirmEmailChangeContract = defineContract({
  name: 'confirmEmailChange',
  roles: ['patient'],
  input: z.object({ email: emailSchema, code: signInCodeSchema }),
  output: emptySchema,
  errorMessages: EMAIL_CHANGE_ERROR_MESSAGES,
});

export const signOutEverywhereContract = defineContract({
  name: 'signOutEverywhere',
  roles: ['patient'],
  input: emptySchema,
  output: emptySchema,
});

export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  roles: ['patient'],
  input: emptySchema,
  output: emptySchema,
});
