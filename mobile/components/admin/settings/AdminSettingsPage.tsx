import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DataView } from '@/components/data/DataView';
import { StaffNotificationSettings } from '@/components/notification/StaffNotificationSettings';
import { PortalPage } from '@/components/portal/PortalPage';
import { StaffProfileCard } from '@/components/staff-settings/StaffProfileCard';
import { useAdmin } from '@/hooks/use-admin';
import { useLiveData } from '@/hooks/use-live-data';
import { CompanionCard } from './CompanionCard';
import { ConsentVersionCard } from './ConsentVersionCard';

export function AdminSettingsPage(): ReactNode {
  const clinicConfig = useLiveData(useAdmin().clinicConfig);
  return (
    <PortalPage title="Settings" subtitle="For the whole clinic, and for you.">
      <View className="flex-row flex-wrap items-start gap-4">
        <View className="shrink grow basis-96 gap-4">
          <DataView result={clinicConfig} skeletonHeights={[190, 170]}>
            {(config) =>
              config && (
                <>
                  <CompanionCard isEnabled={config.isCompanionEnabled} />
                  <ConsentVersionCard version={config.consentVersion} />
                </>
              )
            }
          </DataView>
          <StaffProfileCard />
        </View>
        <View className="shrink grow basis-96 gap-4">
          <StaffNotificationSettings />
        </View>
      </View>
    </PortalPage>
  );
}
