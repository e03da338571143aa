import { type AvailabilitySlot, listSlotDays } from '@seaglass/domain/availability';
import { formatDate, getLocalDate } from '@seaglass/domain/time';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { DataView } from '@/components/data/DataView';
import { Text } from '@/components/ui/Text';
import { useLiveData } from '@/hooks/use-live-data';
import type { AppointmentStore } from '@/stores/appointment-store';
import type { Page } from '@/stores/core/live-data';

import { SlotDayStrip } from './SlotDayStrip';
import { SlotTimeGrid } from './SlotTimeGrid';
import { useAppointmentTime } from './use-appointment-time';

interface SlotPickerProps {
  store: AppointmentStore;
  expertId: string;
  selectedSlot: AvailabilitySlot | null;
  /** Receives null when another day is opened. */
  onSelect: (slot: AvailabilitySlot | null) => void;
  emptyState: ReactNode;
}

export function SlotPicker({
  store,
  expertId,
  selectedSlot,
  onSelect,
  emptyState,
}: SlotPickerProps): ReactNode {
  const slotData = useMemo(() => store.createSlotData(expertId), [store, expertId]);
  const result = useLiveData(slotData);
  const { now, timezone, timezoneName } = useAppointmentTime();
  const [chosenDate, setChosenDate] = useState<string | null>(null);

  function selectDate(localDate: string): void {
    setChosenDate(localDate);
    onSelect(null);
  }

  function selectSlot(slot: AvailabilitySlot): void {
    setChosenDate(getLocalDate(slot.startAt, timezone));
    onSelect(slot);
  }

  function renderPage({ items, hasMore }: Page<AvailabilitySlot>): ReactNode {
    const loadedDays = listSlotDays(items, timezone, now);
    // A page can end in the middle of its last day.
    const days = hasMore ? loadedDays.slice(0, -1) : loadedDays;
    const firstOpenDay = days.find(({ openSlots }) => openSlots.length > 0);
    const day = days.find(({ localDate }) => localDate === chosenDate) ?? firstOpenDay ?? days[0];
    if (!day || (!firstOpenDay && !hasMore)) return emptyState;
    return (
      <View className="gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" headingLevel={2}>
            {formatDate(day.localDate, 'month')}
          </Text>
          <Text variant="label" tone="muted">
            Times in {timezoneName}
          </Text>
        </View>
        <SlotDayStrip
          days={days}
          selectedDate={day.localDate}
          onSelect={selectDate}
          onLoadMore={hasMore ? slotData.loadMore : undefined}
        />
        <SlotTimeGrid
          slots={day.openSlots}
          selectedSlotId={selectedSlot?.id}
          onSelect={selectSlot}
        />
        {day.openSlots.length === 0 && <Text tone="muted">This day is full. Try a later one.</Text>}
      </View>
    );
  }

  return (
    <DataView result={result} skeletonHeights={[84, 104, 104]}>
      {renderPage}
    </DataView>
  );
}
