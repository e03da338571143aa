import { type MoodEntry, listDailyMoods } from '@seaglass/domain/mood';
import { formatDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';
import { isInRange } from '@/stores/mood-store';

import { CalendarDay } from './CalendarDay';
import { getMonthRange, listWeekDates, listWeeks } from './month-calendar';

interface MoodCalendarProps {
  entries: MoodEntry[];
  today: string;
  selectedDate: string;
  onSelect: (localDate: string) => void;
}

/** The month of `selectedDate`. Each day shows the face of its mean, so colour is never alone. */
export function MoodCalendar(props: MoodCalendarProps): ReactNode {
  const { entries, today, selectedDate, onSelect } = props;
  const range = getMonthRange(selectedDate);
  const meansByDate = new Map(listDailyMoods(entries).map((day) => [day.localDate, day.mean]));
  return (
    <Card isPadded={false} className="px-1.5 pb-2 pt-3.5">
      <View aria-hidden className="flex-row pb-1.5">
        {listWeekDates(selectedDate).map((localDate) => (
          <Text
            key={localDate}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            className="flex-1 text-center">
            {formatDate(localDate, 'shortWeekday')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {listWeeks(range).map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((localDate) => (
              <View key={localDate} className="flex-1">
                {isInRange({ localDate }, range) && (
                  <CalendarDay
                    {...{ localDate, today, onSelect }}
                    mean={meansByDate.get(localDate)}
                    isSelected={localDate === selectedDate}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
