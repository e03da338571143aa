import type { UserNotification } from '@seaglass/domain/notification';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PortalPage } from '@/components/portal/PortalPage';
import { useAccount } from '@/hooks/use-account';
import { usePatientSummaries } from '@/hooks/use-patient-summaries';
import { usePortalStore } from '@/hooks/use-portal';
import { createNotificationStore } from '@/stores/notification-store';
import { NotificationList } from './NotificationList';
import { BROWSER_PUSH_COPY } from './push-copy';
import { PushOptInCard } from './PushOptInCard';

interface StaffNotificationsPageProps {
  getPatientName?: (notification: UserNotification) => string | undefined;
}

export function StaffNotificationsPage({ getPatientName }: StaffNotificationsPageProps): ReactNode {
  const router = useRouter();
  const { role } = useAccount().user;
  const store = usePortalStore(createNotificationStore);
  return (
    <PortalPage title="Notifications" subtitle="Everything that was sent to you, newest first.">
      <View className="grow gap-3">
        <PushOptInCard push={store.push} copy={BROWSER_PUSH_COPY} />
        <NotificationList
          store={store}
          getPatientName={getPatientName}
          emptyAction={{
            label: 'Alert settings',
            onPress: () => router.navigate(`/${role}/settings`),
          }}
        />
      </View>
    </PortalPage>
  );
}

export function ExpertNotificationsPage(): ReactNode {
  const summaries = usePatientSummaries().data;
  return (
    <StaffNotificationsPage
      getPatientName={({ patientId }) => summaries?.find(({ id }) => id === patientId)?.displayName}
    />
  );
}
