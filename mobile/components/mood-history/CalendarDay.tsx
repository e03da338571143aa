import { getMoodLabel } from '@seaglass/domain/mood';
import { formatDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { MoodFace } from '@/components/ui/MoodFace';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';

const FACE_SIZE = 32;

interface CalendarDayProps {
  localDate: string;
  today: string;
  mean: number | undefined;
  isSelected: boolean;
  onSelect: (localDate: string) => void;
}

export function CalendarDay(props: CalendarDayProps): ReactNode {
  const { localDate, today, mean, isSelected, onSelect } = props;
  const isFuture = localDate > today && mean === undefined;
  const isEmphasized = isSelected || localDate === today;
  return (
    <Touchable
      role="radio"
      label={`${formatDate(localDate, 'long')}, ${mean ? getMoodLabel(mean) : 'no mood'}`}
      aria-checked={isSelected}
      isDisabled={isFuture}
      hasInsetFocusRing
      onPress={() => {
        playSelectionHaptic();
        onSelect(localDate);
      }}
      // Seven columns are 44 points wide on a 360-point screen.
      style={{ minWidth: 0 }}
      className={joinClassNames(
        'items-center gap-0.5 rounded-input border-2 pb-0.5 pt-1',
        isSelected ? 'border-primary bg-primary-tint' : 'border-surface'
      )}>
      {mean ? (
        <MoodFace score={mean} size={FACE_SIZE} />
      ) : (
        <View className="h-8 w-8 rounded-full bg-surface-muted" />
      )}
      <Text
        variant="caption"
        tone={isEmphasized ? 'onPrimaryTint' : 'muted'}
        weight={isEmphasized ? 'extrabold' : 'semibold'}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
        {Number(localDate.slice(8))}
      </Text>
    </Touchable>
  );
}
