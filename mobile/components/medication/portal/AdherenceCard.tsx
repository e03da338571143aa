import { calculateAdherence, countDosesByDate } from '@seaglass/domain/medication';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import type { CalendarDoses } from './use-calendar-doses';
import { CALENDAR_DAY_COUNT, getCalendarStartDate } from './use-patient-medications';

interface AdherenceCardProps {
  data: CalendarDoses | undefined;
  today: string;
  className?: string;
  children: ReactNode;
}

export function AdherenceCard({ data, today, className, children }: AdherenceCardProps): ReactNode {
  const counts = countDosesByDate(data?.doses ?? []);
  const { percent } = calculateAdherence(counts, getCalendarStartDate(today), today);
  return (
    <Card
      title={`Doses taken, ${CALENDAR_DAY_COUNT} days`}
      accessory={percent !== null && <Text variant="title">{percent}%</Text>}
      className={className}>
      {children}
    </Card>
  );
}
