import type { BackendSettings } from '../../backend/src/core/settings';
import { ports } from '../ports';

export const devBackendSettings: BackendSettings = {
  CLINIC_NAME: 'Harbor Lane Clinic',
  PORTAL_URL: `http://portal.localhost:${ports.metro}`,
  EMAIL_FROM: 'Seaglass <seaglass@harborlane.example>',
  SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
  SIGN_IN_CODE_SECRET: 'development-only-sign-in-code-secret',
  DATA_KEY_MASTER_SECRETS: { 1: 'development-only-data-key-master-secret' },
};
