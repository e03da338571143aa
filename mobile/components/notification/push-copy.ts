import type { PushCopy } from './PushOptInCard';

export const PHONE_PUSH_COPY: PushCopy = {
  title: 'Know when there is news',
  explanation:
    'Hear about new messages and visit changes. Your lock screen never shows anything about your health.',
  enableLabel: 'Turn on',
  switchLabel: 'Notifications on this phone',
  deniedMessage: "Notifications for Seaglass are off in your phone's settings.",
};

export const BROWSER_PUSH_COPY: PushCopy = {
  title: 'Get alerts when the portal is closed',
  explanation:
    'Alerts continue after the portal times out, and stop when you sign out. They never name a patient.',
  enableLabel: 'Turn on alerts',
  switchLabel: 'Alerts in this browser',
  deniedMessage:
    'This browser blocks notifications from the portal. Allow them in its site settings. Email alerts still work.',
};
