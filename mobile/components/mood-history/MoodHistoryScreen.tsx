import { MOOD_BACKDATE_MAX_DAYS } from '@seaglass/domain/mood';
import { addDays, formatDate } from '@seaglass/domain/time';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocalTime } from '@/hooks/use-local-time';
import { useMoodEntries } from '@/hooks/use-mood-entries';
import { usePatientStores } from '@/hooks/use-patient';

import { DayEntries } from './DayEntries';
import { getMonthRange } from './month-calendar';
import { MoodCalendar } from './MoodCalendar';

export function MoodHistoryScreen(): ReactNode {
  const { today } = useLocalTime();
  const [selectedDate, setSelectedDate] = useState(today);
  const { startDate, endDate } = getMonthRange(selectedDate);
  const result = useMoodEntries(startDate, endDate);
  const { firstLoadedDate } = useStore(usePatientStores().mood.confirmed);
  const isUnreachable = !useIsOnline() || result.error !== null;
  const isPartial = firstLoadedDate === null || firstLoadedDate > startDate;
  const canAdd = selectedDate >= addDays(today, -MOOD_BACKDATE_MAX_DAYS) && selectedDate <= today;
  const emptyMessage = canAdd
    ? 'No mood for this day. You can add one if you like.'
    : `No mood for this day. Moods can be added for up to ${MOOD_BACKDATE_MAX_DAYS} days.`;

  function showNextMonth(): void {
    const lastDate = getMonthRange(addDays(endDate, 1)).endDate;
    setSelectedDate(lastDate < today ? lastDate : today);
  }

  const addButton = (
    <Button
      icon="add"
      label={`Add a mood for ${selectedDate === today ? 'today' : formatDate(selectedDate, 'short')}`}
      onPress={() =>
        router.navigate({ pathname: '/mood/log', params: { localDate: selectedDate } })
      }
    />
  );

  return (
    <PatientScreen title="Mood history" footer={canAdd && addButton}>
      <View className="-mb-1 -mr-2 flex-row items-center">
        <LiveRegion className="flex-1">
          <Text variant="title" headingLevel={2}>
            {formatDate(startDate, 'month')}
          </Text>
        </LiveRegion>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setSelectedDate(addDays(startDate, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={endDate >= today}
          onPress={showNextMonth}
        />
      </View>
      <DataView result={result} skeletonHeights={[340, 100]}>
        {(entries) => (
          <>
            {isPartial && isUnreachable && (
              <Banner tone="neutral" message="Some days may be missing until you're connected." />
            )}
            <MoodCalendar {...{ entries, today, selectedDate }} onSelect={setSelectedDate} />
            <SectionLabel>{formatDate(selectedDate, 'long')}</SectionLabel>
            <DayEntries
              entries={entries.filter(({ localDate }) => localDate === selectedDate)}
              emptyMessage={emptyMessage}
            />
          </>
        )}
      </DataView>
    </PatientScreen>
  );
}
