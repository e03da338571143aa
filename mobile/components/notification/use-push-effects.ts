import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/hooks/use-account';
import { useApp } from '@/hooks/use-app';
import { useIsOnline } from '@/hooks/use-is-online';
import type { NotificationStore } from '@/stores/notification-store';
import { useOpenNotification } from './use-open-notification';

/** Keeps the device token registered, and opens the link of a tapped push. Mount it once. */
export function usePushEffects(store: NotificationStore): void {
  const { pushGateway } = useApp().dependencies;
  const userId = useAccount().user.id;
  const isOnline = useIsOnline();
  const openNotification = useOpenNotification(store);

  useEffect(() => {
    function refreshPush(): void {
      // The next return to the foreground or the network tries again.
      store.push.refresh().catch(() => undefined);
    }
    refreshPush();
    const subscription = AppState.addEventListener('change', refreshPush);
    return () => subscription.remove();
  }, [store, isOnline]);

  useEffect(
    () =>
      pushGateway.subscribeToTaps((data) => {
        if (data.userId === userId) openNotification({ id: data.notificationId, link: data.link });
      }),
    [pushGateway, userId, openNotification]
  );
}
