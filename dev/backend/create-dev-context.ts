import { readFileSync } from 'node:fs';

import type { Clock } from '@seaglass/domain/core';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createSmtpEmailSender } from '../../backend/src/adapters/smtp-email-sender';
import type { BackendContext } from '../../backend/src/core';
import { scriptedLanguageModel } from '../fakes/scripted-language-model';
import { projectId } from '../ports';
import { createConsolePushGateway } from './console-push-gateway';
import { devBackendSettings as settings } from './settings';

const APP_NAME = 'seaglass-dev';

/** The dev console writes the offset to the file that SEAGLASS_CLOCK_FILE names. */
const offsetClock: Clock = {
  getCurrentTime() {
    const clockFile = process.env.SEAGLASS_CLOCK_FILE;
    return Date.now() + (clockFile ? Number(readFileSync(clockFile, 'utf8')) : 0);
  },
};

/** The context of the emulated functions, the seed and the end-to-end fixtures. */
export function createDevContext(): BackendContext {
  const app =
    getApps().find(({ name }) => name === APP_NAME) ??
    initializeApp({ projectId, serviceAccountId: `dev@${projectId}.example` }, APP_NAME);
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    languageModel: scriptedLanguageModel,
    clock: offsetClock,
    pushGateway: createConsolePushGateway(),
    settings,
    emailSender: createSmtpEmailSender(settings.SMTP_URL, settings.EMAIL_FROM),
  };
}
