import { systemClock } from '@seaglass/domain/core';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createChatCompletionsModel } from './adapters/chat-completions-model';
import { createDevicePushGateway } from './adapters/device-push-gateway';
import { createSmtpEmailSender } from './adapters/smtp-email-sender';
import type { BackendContext } from './core';
import { SECRET_NAME, parseBackendSettings } from './core/settings';

function readSecrets(): Record<string, unknown> {
  try {
    return JSON.parse(process.env[SECRET_NAME] ?? '');
  } catch {
    // The parser's own message would quote part of the secret.
    throw new Error(`${SECRET_NAME} is missing or is not valid JSON`);
  }
}

export function createProductionContext(): BackendContext {
  const settings = parseBackendSettings({ ...process.env, ...readSecrets() });
  const app = initializeApp();
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    languageModel: createChatCompletionsModel(settings),
    clock: systemClock,
    pushGateway: createDevicePushGateway(firestore, settings),
    settings,
    emailSender: createSmtpEmailSender(settings.SMTP_URL, settings.EMAIL_FROM),
  };
}
