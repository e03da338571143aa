import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useLiveData } from '@/hooks/use-live-data';
import { usePatientStores } from '@/hooks/use-patient';

export function NotificationBell(): ReactNode {
  const router = useRouter();
  const count = useLiveData(usePatientStores().notification.unread).data?.length ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? `Notifications, ${count} unread` : 'Notifications'}
      count={count}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
