import type { AppSettings } from '@/constants/settings-schema';

import { projectId } from '../ports';

export const devAppSettings: AppSettings = {
  clinicName: 'Harbor Lane Clinic',
  crisisLine: {
    name: '988 Lifeline',
    phoneNumber: '988',
    textNumber: '988',
    emergencyNumber: '911',
  },
  firebase: { apiKey: 'demo-api-key', projectId },
  sentryDsn: null,
};
