import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StaffNotificationSettings } from '@/components/notification/StaffNotificationSettings';
import { PortalPage } from '@/components/portal/PortalPage';
import { AbsenceCard } from './AbsenceCard';
import { StaffProfileCard } from './StaffProfileCard';

export function ExpertSettingsPage(): ReactNode {
  return (
    <PortalPage title="Settings" subtitle="Your profile, your alerts and your time away.">
      <View className="flex-row flex-wrap items-start gap-4">
        <View className="shrink grow basis-96 gap-4">
          <StaffProfileCard />
          <AbsenceCard />
        </View>
        <View className="shrink grow basis-96">
          <StaffNotificationSettings />
        </View>
      </View>
    </PortalPage>
  );
}
