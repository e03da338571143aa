import type { FeatureFunctions } from '../core';
import { confirmEmailChange, requestEmailChange } from './change-email';
import { deleteAccount, stopDeletedPatientActivity } from './delete-account';
import { purgeDeletedAccounts } from './purge-deleted-accounts';
import { signOutEverywhere } from './sign-out-everywhere';

export const accountFunctions: FeatureFunctions = {
  callables: [requestEmailChange, confirmEmailChange, signOutEverywhere, deleteAccount],
  triggers: [stopDeletedPatientActivity],
  jobs: [purgeDeletedAccounts],
};
