import type { UserNotification } from '@seaglass/domain/notification';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePortalLayout } from '@/components/portal/use-portal-layout';
import { Banner } from '@/components/ui/Banner';
import { useLiveData } from '@/hooks/use-live-data';
import { usePortalStore } from '@/hooks/use-portal';
import { createNotificationStore } from '@/stores/notification-store';
import { useOpenNotification } from './use-open-notification';
import { usePushEffects } from './use-push-effects';

interface AlertBannerProps {
  /** Returns the alert with the text to show, or null to leave it out. */
  presentAlert?: (alert: UserNotification) => UserNotification | null;
}

/** Above every portal page: the newest unread flag alert. It also handles the browser's pushes. */
export function AlertBanner({ presentAlert = (alert) => alert }: AlertBannerProps): ReactNode {
  const store = usePortalStore(createNotificationStore);
  const { pagePadding } = usePortalLayout();
  const unread = useLiveData(store.unread).data ?? [];
  const openNotification = useOpenNotification(store);
  usePushEffects(store);

  const alerts = unread
    .filter(({ kind }) => kind === 'risk_flag')
    .flatMap((item) => presentAlert(item) ?? []);
  const [alert] = alerts;
  if (!alert) return null;

  const otherCount = new Set(alerts.map(({ link }) => link)).size - 1;
  function reviewAlert(reviewedAlert: UserNotification): void {
    const repeats = alerts.slice(1).filter(({ link }) => link === reviewedAlert.link);
    repeats.forEach(({ id }) => store.markRead(id));
    openNotification(reviewedAlert);
  }
  return (
    <View className="pt-4" style={{ paddingHorizontal: pagePadding }}>
      <Banner
        tone="danger"
        icon="flag"
        title={alert.title}
        message={otherCount > 0 ? `${alert.body} ${otherCount} more waiting.` : alert.body}
        action={{ label: 'Review', onPress: () => reviewAlert(alert) }}
      />
    </View>
  );
}
