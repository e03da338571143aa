import { getRoutineReminder } from '@seaglass/domain/reminder';
import { formatTimezone } from '@seaglass/domain/time';
import type { ReactNode } from 'react';

import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useDoseData } from '@/hooks/use-doses';
import { combineResults } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePatient } from '@/hooks/use-patient';
import { useReminders } from '@/hooks/use-reminders';

import { DoseReminderList } from './DoseReminderList';
import { ReminderSetting } from './ReminderSetting';
import { ReminderStatusBanner } from './ReminderStatusBanner';

export function RemindersScreen(): ReactNode {
  const { id: patientId } = usePatient();
  const localTime = useLocalTime();
  const result = combineResults({ doseData: useDoseData('recent'), reminders: useReminders() });

  return (
    <PatientScreen title="Reminders" header="back">
      <ReminderStatusBanner />
      <DataView result={result} skeletonHeights={[200, 140]}>
        {({ doseData, reminders }) => (
          <>
            <SectionLabel>Checking in</SectionLabel>
            <ListGroup>
              <ReminderSetting
                icon="happy-outline"
                tone="info"
                title="Daily mood"
                subtitle="A gentle nudge, once a day"
                reminder={getRoutineReminder(reminders, patientId, 'mood')}
                localTime={localTime}
              />
              <ReminderSetting
                icon="clipboard-outline"
                tone="warning"
                title="Weekly check-in"
                subtitle="On the day it's due"
                reminder={getRoutineReminder(reminders, patientId, 'questionnaire')}
                localTime={localTime}
              />
            </ListGroup>
            <DoseReminderList
              medications={doseData.medications}
              reminders={reminders}
              localTime={localTime}
            />
            <Text variant="label" tone="muted" className="pt-1 text-center">
              Times are in {formatTimezone(localTime.timezone)} time. Reminders never name a
              medication, and only you can see these settings.
            </Text>
          </>
        )}
      </DataView>
    </PatientScreen>
  );
}
