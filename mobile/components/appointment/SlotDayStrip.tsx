import type { SlotDay } from '@seaglass/domain/availability';
import { formatDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const TILE_CLASS_NAME = 'min-w-[68px] items-center justify-center rounded-button border px-2 py-2';

interface SlotDayStripProps {
  days: SlotDay[];
  selectedDate: string;
  onSelect: (localDate: string) => void;
  /** Present while later dates can be loaded. */
  onLoadMore?: () => void;
}

export function SlotDayStrip({
  days,
  selectedDate,
  onSelect,
  onLoadMore,
}: SlotDayStripProps): ReactNode {
  return (
    <ScrollView horizontal className="grow-0" contentContainerClassName="gap-2 pb-2">
      <View role="radiogroup" aria-label="Day" className="flex-row gap-2">
        {days.map(({ localDate, openSlots }) => {
          const isSelected = localDate === selectedDate;
          const tone = isSelected ? 'onPrimary' : 'text';
          const openText = openSlots.length > 0 ? `${openSlots.length} open` : 'Full';
          return (
            <Touchable
              key={localDate}
              role="radio"
              label={`${formatDate(localDate, 'long')}, ${openText}`}
              aria-checked={isSelected}
              isDisabled={openSlots.length === 0}
              hasInsetFocusRing={!isSelected}
              onPress={() => onSelect(localDate)}
              className={joinClassNames(
                TILE_CLASS_NAME,
                isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'
              )}>
              <Text variant="caption" tone={tone}>
                {formatDate(localDate, 'shortWeekday')}
              </Text>
              <Text variant="title" tone={tone}>
                {Number(localDate.slice(8))}
              </Text>
              <Text variant="caption" weight="semibold" tone={tone}>
                {openText}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {onLoadMore && (
        <Touchable
          label="Later dates"
          hasInsetFocusRing
          onPress={onLoadMore}
          className={joinClassNames(TILE_CLASS_NAME, 'gap-1 border-primary-tint bg-primary-tint')}>
          <Icon name="arrow-forward" tone="onPrimaryTint" />
          <Text variant="caption" tone="onPrimaryTint">
            Later
          </Text>
        </Touchable>
      )}
    </ScrollView>
  );
}
