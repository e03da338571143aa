import type { Biometrics } from '@/adapters/biometrics';

/** The browser's confirmation dialog stands in for the system prompt. */
export const previewBiometrics: Biometrics = {
  authenticate: async (promptMessage) => (window.confirm(promptMessage) ? 'succeeded' : 'failed'),
};
