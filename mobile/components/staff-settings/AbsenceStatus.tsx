import { formatDate } from '@seaglass/domain/time';
import type { Absence } from '@seaglass/domain/user';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';

export function AbsenceStatus({ absence }: { absence: Absence }): ReactNode {
  const isCovered = absence.coveringExpertId !== null;
  return (
    <Banner
      tone={isCovered ? 'success' : 'warning'}
      title={`Away from ${formatDate(absence.startDate, 'long')} to ${formatDate(absence.endDate, 'long')}`}
      message={
        isCovered
          ? 'A covering expert gets your patients’ records, flags and messages on those days.'
          : 'Nobody covers you yet. Ask an admin to assign a covering expert.'
      }
    />
  );
}
