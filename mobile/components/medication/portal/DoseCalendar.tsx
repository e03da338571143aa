import type { DoseLog } from '@seaglass/domain/medication';
import { formatDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TONE_STYLES, type Tone } from '@/constants/tones';

import { type DayStatus, summarizeDay } from '../day-status';

const DAYS_PER_WEEK = 7;

const CELL_STYLES: Record<DayStatus, { tone: Tone; icon?: IconName }> = {
  empty: { tone: 'neutral' },
  pending: { tone: 'neutral', icon: 'time-outline' },
  taken: { tone: 'primary', icon: 'checkmark' },
  partial: { tone: 'warning' },
  missed: { tone: 'warning', icon: 'remove' },
};

interface DoseCalendarProps {
  dates: string[];
  doses: DoseLog[];
  /** Makes each day a button that shows its date. */
  selection?: { date: string; onSelect: (localDate: string) => void };
}

function DayCell({
  localDate,
  doses,
  selection,
}: Omit<DoseCalendarProps, 'dates'> & { localDate: string }): ReactNode {
  const { status, takenCount, label } = summarizeDay(doses);
  const { tone, icon } = CELL_STYLES[status];
  const { backgroundClassName, foreground } = TONE_STYLES[tone];
  const cellLabel = `${formatDate(localDate, 'long')}, ${label}`;
  const className = joinClassNames(
    'flex-1 items-center justify-center rounded-[10px]',
    backgroundClassName
  );
  const mark = (
    <View className="h-4 justify-center">
      {icon && <Icon name={icon} size={16} tone={foreground} />}
      {status === 'partial' && (
        <Text variant="caption" tone={foreground}>{`${takenCount}/${doses.length}`}</Text>
      )}
    </View>
  );

  if (!selection) {
    return (
      <View role="img" aria-label={cellLabel} className={joinClassNames(className, 'h-10')}>
        {mark}
      </View>
    );
  }
  const isSelected = selection.date === localDate;
  return (
    <Touchable
      label={cellLabel}
      aria-pressed={isSelected}
      onPress={() => selection.onSelect(localDate)}
      className={joinClassNames(
        className,
        '!min-w-0 border-2',
        isSelected ? 'border-primary' : 'border-transparent'
      )}>
      <Text variant="caption" tone={foreground}>
        {Number(localDate.slice(-2))}
      </Text>
      {mark}
    </Touchable>
  );
}

/** Rows of seven days that end with today. */
export function DoseCalendar({ dates, doses, selection }: DoseCalendarProps): ReactNode {
  const weeks = Array.from({ length: dates.length / DAYS_PER_WEEK }, (_, index) =>
    dates.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK)
  );
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row gap-1.5">
        {dates.slice(0, DAYS_PER_WEEK).map((localDate) => (
          <Text key={localDate} variant="caption" tone="muted" className="flex-1 text-center">
            {formatDate(localDate, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row gap-1.5">
          {week.map((localDate) => (
            <DayCell
              key={localDate}
              localDate={localDate}
              doses={doses.filter((dose) => dose.localDate === localDate)}
              selection={selection}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
