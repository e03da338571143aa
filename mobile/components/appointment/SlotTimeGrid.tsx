import type { AvailabilitySlot } from '@seaglass/domain/availability';
import { groupBy } from '@seaglass/domain/core';
import { getLocalTime } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalTime } from '@/hooks/use-local-time';

interface SlotTimeGridProps {
  slots: AvailabilitySlot[];
  selectedSlotId: string | undefined;
  onSelect: (slot: AvailabilitySlot) => void;
}

function getDayPeriod(localTime: string): string {
  if (localTime < '12:00') return 'Morning';
  return localTime < '17:00' ? 'Afternoon' : 'Evening';
}

export function SlotTimeGrid({ slots, selectedSlotId, onSelect }: SlotTimeGridProps): ReactNode {
  const { timezone, formatTime } = useLocalTime();
  const periods = groupBy(slots, (slot) => getDayPeriod(getLocalTime(slot.startAt, timezone)));
  return [...periods].map(([period, periodSlots]) => (
    <View key={period} className="gap-2">
      <SectionLabel>{period}</SectionLabel>
      <View role="radiogroup" aria-label={period} className="-mx-1 flex-row flex-wrap">
        {periodSlots.map((slot) => {
          const isSelected = slot.id === selectedSlotId;
          return (
            <View key={slot.id} className="min-w-[33.3%] p-1">
              <Touchable
                role="radio"
                label={formatTime(slot.startAt)}
                aria-checked={isSelected}
                onPress={() => {
                  playSelectionHaptic();
                  onSelect(slot);
                }}
                className={joinClassNames(
                  'items-center justify-center rounded-[14px] border px-2 py-2',
                  isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'
                )}>
                <Text weight="bold" tone={isSelected ? 'onPrimary' : 'text'}>
                  {formatTime(slot.startAt)}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  ));
}
