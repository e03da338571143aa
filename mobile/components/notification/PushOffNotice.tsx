import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useLiveData } from '@/hooks/use-live-data';
import { usePortalStore } from '@/hooks/use-portal';
import { createNotificationStore } from '@/stores/notification-store';

/** For admins. It renders nothing while both push services are configured. */
export function PushOffNotice(): ReactNode {
  const config = useLiveData(usePortalStore(createNotificationStore).push.config).data;
  if (!config) return null;
  const targets = [
    ...(config.isPhonePushEnabled ? [] : ["patients' phones"]),
    ...(config.webPushPublicKey ? [] : ['staff browsers']),
  ];
  if (targets.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={`Push is off for ${targets.join(' and ')}`}
      message="Email and the lists in the app still work. Ask whoever runs Seaglass for your clinic to set it up."
    />
  );
}
