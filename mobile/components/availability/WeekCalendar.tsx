import {
  type Availability,
  BLOCK_TIMES,
  type Block,
  getWeekStartDate,
  setDateBlock,
  setWeeklyBlock,
} from '@seaglass/domain/availability';
import { addDays, listDates } from '@seaglass/domain/time';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useAccount } from '@/hooks/use-account';
import { useLocalTime } from '@/hooks/use-local-time';

import {
  type BookedBlock,
  getBlockAt,
  getDateCell,
  getWeeklyCell,
  listVisibleTimes,
} from './calendar-cells';
import { WeekGrid } from './WeekGrid';
import { WeekNavigation } from './WeekNavigation';

const MODES = [
  { value: 'weekly', label: 'Weekly hours' },
  { value: 'dates', label: 'Specific dates' },
] as const;

interface WeekCalendarProps {
  availability: Availability;
  savedAvailability: Availability;
  bookedBlocks: BookedBlock[];
  onUpdate: (update: (availability: Availability) => Availability) => void;
}

export function WeekCalendar({
  availability,
  savedAvailability,
  bookedBlocks,
  onUpdate,
}: WeekCalendarProps): ReactNode {
  const { absence } = useAccount().user;
  const { now, today, timezone } = useLocalTime();
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('weekly');
  const [startDate, setStartDate] = useState(getWeekStartDate(today));
  const [showsWholeDay, setShowsWholeDay] = useState(false);
  const isWeekly = mode === 'weekly';
  const sources = { availability, bookedBlocks, absence, currentBlock: getBlockAt(now, timezone) };
  // The saved blocks count too, so that closing the earliest block does not move the rows.
  const usedBlocks = [availability, savedAvailability].flatMap(({ weeklyBlocks, dateBlocks }) => [
    ...weeklyBlocks,
    ...dateBlocks,
  ]);

  function setBlocks(blocks: Block[], isOpen: boolean): void {
    const setBlock = isWeekly ? setWeeklyBlock : setDateBlock;
    onUpdate((current) => blocks.reduce((next, block) => setBlock(next, block, isOpen), current));
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <SegmentedControl label="Edit" options={MODES} value={mode} onChange={setMode} />
        {isWeekly ? (
          <Text variant="label" tone="muted">
            These hours repeat every week.
          </Text>
        ) : (
          <WeekNavigation today={today} startDate={startDate} onChange={setStartDate} />
        )}
      </View>
      <WeekGrid
        label={isWeekly ? 'Weekly hours' : 'Specific dates'}
        dates={listDates(startDate, addDays(startDate, 6))}
        times={showsWholeDay ? BLOCK_TIMES : listVisibleTimes([...usedBlocks, ...bookedBlocks])}
        showsDates={!isWeekly}
        getCell={(block) =>
          isWeekly ? getWeeklyCell(availability, block) : getDateCell(sources, block)
        }
        onChange={setBlocks}
      />
      <TextLink
        label={showsWholeDay ? 'Show working hours' : 'Show all 24 hours'}
        onPress={() => setShowsWholeDay(!showsWholeDay)}
      />
    </Card>
  );
}
