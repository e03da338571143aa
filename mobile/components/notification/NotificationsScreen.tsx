import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { usePatientStores } from '@/hooks/use-patient';
import { NotificationList } from './NotificationList';

export function NotificationsScreen(): ReactNode {
  const router = useRouter();
  const { notification } = usePatientStores();
  return (
    <PatientScreen
      title="Notifications"
      offlineMessage="You're offline. This list may be out of date.">
      <NotificationList
        store={notification}
        emptyAction={{
          label: 'Notification settings',
          onPress: () => router.navigate('/settings/notifications'),
        }}
      />
    </PatientScreen>
  );
}
