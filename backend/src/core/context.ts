import type { Clock } from '@seaglass/domain/core';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { EmailSender } from '../adapters/email-sender';
import type { LanguageModel } from '../adapters/language-model';
import type { PushGateway } from '../adapters/push-gateway';
import type { BackendSettings } from './settings';

/** Everything that a handler may use. An entry point builds it. */
export interface BackendContext {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  settings: BackendSettings;
  emailSender: EmailSender;
  /** Null when the clinic has configured no model. */
  languageModel: LanguageModel | null;
  pushGateway: PushGateway;
}
