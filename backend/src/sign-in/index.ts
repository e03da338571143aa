import type { FeatureFunctions } from '../core';
import { removeExpiredSignInRecords } from './remove-expired-sign-in-records';
import { requestCode } from './request-code';
import { sendSignInEmail } from './send-sign-in-email';
import { verifyCode } from './verify-code';

export { CODE_LIFETIME_MINUTES, type CodeTarget, consumeCode, issueCode } from './one-time-code';

export const signInFunctions: FeatureFunctions = {
  callables: [requestCode, verifyCode],
  triggers: [sendSignInEmail],
  jobs: [removeExpiredSignInRecords],
};
