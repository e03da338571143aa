import { useLiveData } from '@/hooks/use-live-data';
import { usePortalStore } from '@/hooks/use-portal';
import { createNotificationStore } from '@/stores/notification-store';

/** For the portal's drawer. */
export function useUnreadNotificationCount(): number {
  return useLiveData(usePortalStore(createNotificationStore).unread).data?.length ?? 0;
}
