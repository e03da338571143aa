import type { TimeOff } from '@seaglass/domain/availability';
import { countDaysBetween, formatRelativeDate } from '@seaglass/domain/time';
import { type ReactNode, useState } from 'react';

import { formatCount } from '@/components/data/format-count';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/use-account';
import { useLocalTime } from '@/hooks/use-local-time';

import { TimeOffDialog } from './TimeOffDialog';

interface TimeOffCardProps {
  periods: TimeOff[];
  isUnsaved: boolean;
  onChange: (periods: TimeOff[]) => void;
}

export function TimeOffCard({ periods, isUnsaved, onChange }: TimeOffCardProps): ReactNode {
  const { absence } = useAccount().user;
  const { today } = useLocalTime();
  const [isAdding, setIsAdding] = useState(false);
  const futurePeriods = periods
    .filter(({ endDate }) => endDate >= today)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));

  function formatPeriod({ startDate, endDate }: TimeOff): string {
    return [...new Set([startDate, endDate])]
      .map((date) => formatRelativeDate(date, today))
      .join(' – ');
  }

  return (
    <Card title="Time off">
      <Text variant="label" weight="normal" tone="muted">
        Close whole days here. To close part of a day, use Specific dates.
      </Text>
      <ListGroup isPlain>
        {absence && absence.endDate >= today && (
          <ListRow
            icon="airplane-outline"
            tone="warning"
            title={formatPeriod(absence)}
            subtitle="Absence"
          />
        )}
        {futurePeriods.map((period, index) => {
          const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
          return (
            <ListRow
              key={index}
              icon="sunny-outline"
              tone="warning"
              title={formatPeriod(period)}
              subtitle={formatCount(dayCount, 'day')}
              action={
                <IconButton
                  icon="close"
                  tone="muted"
                  label={`Remove time off ${formatPeriod(period)}`}
                  onPress={() => onChange(futurePeriods.filter((item) => item !== period))}
                />
              }
            />
          );
        })}
      </ListGroup>
      {isUnsaved && <Banner tone="warning" message="Press Save at the top to apply this." />}
      <Button
        label="Add time off"
        icon="add"
        variant="secondary"
        isCompact
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <TimeOffDialog
          today={today}
          onAdd={(period) => onChange([...futurePeriods, period])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}
