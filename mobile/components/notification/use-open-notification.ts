import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import type { NotificationStore } from '@/stores/notification-store';

type OpenNotification = (notification: { id: string; link: string }) => void;

export function useOpenNotification(store: NotificationStore): OpenNotification {
  const router = useRouter();
  return useCallback(
    ({ id, link }) => {
      store.markRead(id);
      router.navigate(link);
    },
    [store, router]
  );
}
