import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HealthPanel } from '@/components/health/portal/HealthPanel';
import { MedicationsPanel } from '@/components/medication/portal/MedicationsPanel';
import { Tabs } from '@/components/ui/Tabs';
import { FlagsTab } from './FlagsTab';
import { MoodsTab } from './MoodsTab';
import { OverviewTab } from './OverviewTab';
import { QuestionnairesTab } from './QuestionnairesTab';
import type { RecordProps } from './record-props';

const TABS = [
  { value: 'overview', label: 'Overview', Panel: OverviewTab },
  { value: 'moods', label: 'Moods', Panel: MoodsTab },
  { value: 'questionnaires', label: 'Questionnaires', Panel: QuestionnairesTab },
  { value: 'medications', label: 'Medications', Panel: MedicationsPanel },
  { value: 'health', label: 'Health', Panel: HealthPanel },
  { value: 'flags', label: 'Flags', Panel: FlagsTab },
] as const;

/** The selected tab is the URL's `tab` parameter, so it survives a reload and can be linked to. */
export function RecordTabs(props: RecordProps): ReactNode {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const { value, label, Panel } = TABS.find((item) => item.value === tab) ?? TABS[0];
  return (
    <View className="-mt-1 gap-3.5">
      <Tabs
        label="Patient record"
        options={TABS}
        value={value}
        onChange={(nextTab) => router.setParams({ tab: nextTab })}
      />
      <View role="tabpanel" aria-label={label} className="gap-3.5">
        <Panel {...props} />
      </View>
    </View>
  );
}
