import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { SHADOWS } from '@/constants/theme';
import { usePatientStores } from '@/hooks/use-patient';
import { KIND_STYLES } from './notification-kinds';
import { useArrivingNotification } from './use-arriving-notification';
import { useOpenNotification } from './use-open-notification';
import { usePushEffects } from './use-push-effects';

/** Keeps the header, and so Crisis help, uncovered. */
const HEADER_CLEARANCE = 62;

/** Mounted once, after the signed-in navigator: handles pushes and shows the in-app banner. */
export function NotificationOverlay(): ReactNode {
  const store = usePatientStores().notification;
  const insets = useSafeAreaInsets();
  const { notification, dismiss } = useArrivingNotification(store);
  const openNotification = useOpenNotification(store);
  usePushEffects(store);
  useAnnouncement(notification?.title);

  if (!notification) return null;
  const { icon, tone } = KIND_STYLES[notification.kind];
  return (
    <View
      className="absolute inset-x-3 rounded-card border border-border bg-surface pl-3 pr-1"
      style={{ top: insets.top + HEADER_CLEARANCE, boxShadow: SHADOWS.raised }}>
      <ListRow
        title={notification.title}
        subtitle={notification.body}
        subtitleLineCount={2}
        icon={icon}
        tone={tone}
        onPress={() => {
          dismiss();
          openNotification(notification);
        }}
        action={<IconButton icon="close" tone="muted" label="Dismiss" onPress={dismiss} />}
      />
    </View>
  );
}
