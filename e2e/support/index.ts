export { expect } from '@playwright/test';

export { runScheduledJobs } from '../../dev/console/scheduled-jobs';
export { expectAccessible } from './accessibility';
export type { E2eBackend } from './backend';
export { captureScreen } from './capture-screen';
export { listMail, listPushes } from './dev-console';
export { test } from './fixtures';
export { goOffline, goOnline, navigateTo } from './pages';
export { receiveSignInCode, signIn, startSession } from './sign-in';
export { stubCallable } from './stub-callable';
