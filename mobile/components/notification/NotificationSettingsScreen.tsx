import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Text } from '@/components/ui/Text';
import { usePatientStores } from '@/hooks/use-patient';
import { PreferenceGroups } from './PreferenceGroups';
import { PHONE_PUSH_COPY } from './push-copy';
import { PushSwitch } from './PushSwitch';

export function NotificationSettingsScreen(): ReactNode {
  const { notification } = usePatientStores();
  return (
    <PatientScreen title="Notifications" offlineMessage="You're offline. Connect to change these.">
      <PushSwitch
        push={notification.push}
        copy={PHONE_PUSH_COPY}
        deniedAction={{ label: 'Open Settings', onPress: () => void openSettings() }}
      />
      <PreferenceGroups store={notification} />
      <Text variant="label" tone="muted" className="text-center">
        Whatever you choose, every update is listed under the bell on Home.
      </Text>
    </PatientScreen>
  );
}
