import type { HealthPlatform } from '@/adapters/health-source';

interface PlatformTexts {
  name: string;
  settingsLabel: string;
  settingsSteps: string[];
}

export const PLATFORM_TEXTS: Record<HealthPlatform, PlatformTexts> = {
  healthKit: {
    name: 'Apple Health',
    settingsLabel: 'Open the Health app',
    settingsSteps: [
      'Open Settings, then Privacy & Security.',
      'Tap Health, then Seaglass.',
      'Turn on what you want to share, and come back.',
    ],
  },
  healthConnect: {
    name: 'Health Connect',
    settingsLabel: 'Open Settings',
    settingsSteps: [
      'Open Settings, then Health Connect.',
      'Tap App permissions, then Seaglass.',
      'Turn on what you want to share, and come back.',
    ],
  },
};
