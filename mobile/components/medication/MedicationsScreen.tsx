import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { ReminderStatusBanner } from '@/components/reminder/ReminderStatusBanner';
import { TimezoneQuestion } from '@/components/reminder/TimezoneQuestion';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useDoseData } from '@/hooks/use-doses';
import { useExpertName } from '@/hooks/use-patient';

import { MedicationWeek } from './MedicationWeek';
import { TakenActionBanner } from './TakenActionBanner';

const messageAction = {
  label: 'Send a message',
  onPress: (): void => router.navigate('/messages'),
};

export function MedicationsScreen(): ReactNode {
  const result = useDoseData('week');
  const expertName = useExpertName();

  return (
    <PatientScreen title="Medications" header="back">
      <TakenActionBanner />
      <DataView result={result} skeletonHeights={[80, 200, 170]}>
        {(data) =>
          data.medications.length === 0 ? (
            <EmptyState
              illustration="medications"
              title="No medications"
              message={`If ${expertName ?? 'your expert'} adds one, you'll see it here.`}
              action={messageAction}
            />
          ) : (
            <>
              <TimezoneQuestion />
              <MedicationWeek {...data} />
              <ReminderStatusBanner />
              <View className="items-center pt-1">
                <Text variant="label" tone="muted" className="text-center">
                  {expertName ?? 'Your expert'} looks after this list and can see what you log. It
                  is not a medical record.
                </Text>
                <View className="flex-row flex-wrap justify-center gap-x-6">
                  <TextLink label="Reminder times" onPress={() => router.navigate('/reminders')} />
                  <TextLink {...messageAction} />
                </View>
              </View>
            </>
          )
        }
      </DataView>
    </PatientScreen>
  );
}
