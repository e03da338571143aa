import type { AffectedAppointment } from '@seaglass/domain/admin';
import { formatTimezone } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { DataView } from '@/components/data/DataView';
import { formatCount } from '@/components/data/format-count';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { LiveResult } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';

export function AssignmentPreview({
  result,
}: {
  result: LiveResult<AffectedAppointment[]>;
}): ReactNode {
  const { formatDateTime, timezone } = useLocalTime();
  return (
    <DataView result={result} skeletonHeights={[48]}>
      {(appointments) =>
        appointments.length === 0 ? (
          <Banner tone="success" message="No appointment will be cancelled." />
        ) : (
          <>
            <Banner
              tone="warning"
              title={`${formatCount(appointments.length, 'appointment')} will be cancelled`}
              message={`Patients are told, and can book with their new expert. Times are in ${formatTimezone(timezone)} time.`}
            />
            <ListGroup isPlain>
              {appointments.map(({ id, patientName, expertName, startAt }) => (
                <ListRow
                  key={id}
                  icon="calendar-outline"
                  tone="warning"
                  title={patientName}
                  subtitle={`${formatDateTime(startAt)} with ${expertName}`}
                />
              ))}
            </ListGroup>
          </>
        )
      }
    </DataView>
  );
}
