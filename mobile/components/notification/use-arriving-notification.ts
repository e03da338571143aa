import { SECOND_MS } from '@seaglass/domain/core';
import type { UserNotification } from '@seaglass/domain/notification';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useApp } from '@/hooks/use-app';
import { useLiveData } from '@/hooks/use-live-data';
import type { NotificationStore } from '@/stores/notification-store';

const DISPLAY_DURATION_MS = 6 * SECOND_MS;

interface ArrivingNotification {
  notification: UserNotification | null;
  dismiss(): void;
}

/** For a few seconds, the newest notification since mounting, unless its screen is already open. */
export function useArrivingNotification(store: NotificationStore): ArrivingNotification {
  const { clock } = useApp().dependencies;
  const pathname = usePathname();
  const [dismissedUntil, setDismissedUntil] = useState(clock.getCurrentTime);
  const newest = useLiveData(store.unread).data?.[0];
  const arrivedAt = newest && newest.createdAt > dismissedUntil ? newest.createdAt : null;

  useEffect(() => {
    if (arrivedAt === null) return;
    const timer = setTimeout(() => setDismissedUntil(arrivedAt), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [arrivedAt]);

  const isOnScreen = pathname === newest?.link || pathname === '/notifications';
  return {
    notification: newest && arrivedAt !== null && !isOnScreen ? newest : null,
    dismiss: () => setDismissedUntil(arrivedAt ?? dismissedUntil),
  };
}
