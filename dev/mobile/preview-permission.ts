import type { NotificationPermission } from '@/adapters/local-notifications';

/** The page's `notifications` parameter selects it, as in /reminders?notifications=denied. */
export function getPreviewPermission(): NotificationPermission {
  const parameter = new URLSearchParams(window.location.search).get('notifications');
  return parameter === 'denied' || parameter === 'undetermined' ? parameter : 'granted';
}
