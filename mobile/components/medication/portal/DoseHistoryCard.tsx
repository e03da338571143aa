import { formatDate } from '@seaglass/domain/time';
import { type ReactNode, useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { LocalTime } from '@/hooks/use-local-time';

import { DoseStatusBadge } from '../DoseStatusBadge';
import { formatMedicationTitle } from '../medication-text';
import { AdherenceCard } from './AdherenceCard';
import { DoseCalendar } from './DoseCalendar';
import type { CalendarDoses } from './use-calendar-doses';

interface DoseHistoryCardProps {
  data: CalendarDoses;
  localTime: LocalTime;
}

/** The calendar, and the doses of the day that is selected in it. */
export function DoseHistoryCard({ data, localTime }: DoseHistoryCardProps): ReactNode {
  const [date, setDate] = useState(localTime.today);
  const selectedDoses = data.doses.filter((dose) => dose.localDate === date);
  return (
    <AdherenceCard data={data} today={localTime.today}>
      <DoseCalendar dates={data.dates} doses={data.doses} selection={{ date, onSelect: setDate }} />
      <SectionLabel>{formatDate(date, 'long')}</SectionLabel>
      {selectedDoses.length === 0 && <Text tone="muted">No doses were planned.</Text>}
      <ListGroup isPlain>
        {selectedDoses.map((dose) => (
          <ListRow
            key={dose.id}
            title={formatMedicationTitle(dose)}
            subtitle={`${localTime.formatTimeOfDay(dose.localTime)}${dose.status === 'missed' && dose.recordedAt === null ? ' · not logged' : ''}`}
            trailing={<DoseStatusBadge dose={dose} localTime={localTime} />}
          />
        ))}
      </ListGroup>
    </AdherenceCard>
  );
}
