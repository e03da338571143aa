import type { DoseLog } from '@seaglass/domain/medication';
import { formatDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, type TextTone } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';

import { type DayStatus, summarizeDay } from './day-status';

const STATUS_ICONS: Record<DayStatus, { name: IconName; tone: TextTone }> = {
  empty: { name: 'remove', tone: 'muted' },
  pending: { name: 'ellipse-outline', tone: 'muted' },
  taken: { name: 'checkmark-circle', tone: 'primary' },
  partial: { name: 'contrast', tone: 'primary' },
  missed: { name: 'remove-circle-outline', tone: 'warning' },
};

interface WeekStripProps {
  dates: string[];
  doses: DoseLog[];
  selectedDate: string;
  onSelect: (localDate: string) => void;
}

export function WeekStrip({ dates, doses, selectedDate, onSelect }: WeekStripProps): ReactNode {
  return (
    // The negative margin fits seven 48-point targets on a 360-point screen.
    <View role="radiogroup" aria-label="Day" className="-mx-2 flex-row justify-between">
      {dates.map((localDate) => {
        const isSelected = localDate === selectedDate;
        const { status, label } = summarizeDay(
          doses.filter((dose) => dose.localDate === localDate)
        );
        const icon = STATUS_ICONS[status];
        return (
          <Touchable
            key={localDate}
            role="radio"
            label={`${formatDate(localDate, 'long')}, ${label}`}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onSelect(localDate);
            }}
            className={joinClassNames(
              'items-center gap-0.5 rounded-button py-2',
              isSelected && 'bg-primary'
            )}>
            <Text
              variant="caption"
              tone={isSelected ? 'onPrimary' : 'muted'}
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
              {formatDate(localDate, 'shortWeekday').charAt(0)}
            </Text>
            <Text
              variant="heading"
              tone={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
              {Number(localDate.slice(-2))}
            </Text>
            <Icon name={icon.name} size={17} tone={isSelected ? 'onPrimary' : icon.tone} />
          </Touchable>
        );
      })}
    </View>
  );
}
