import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FlagHistoryRow } from './FlagHistoryRow';
import { HistoryList } from './HistoryList';
import type { RecordProps } from './record-props';

export function FlagsTab({ patient, record }: RecordProps): ReactNode {
  return (
    <HistoryList
      history={record.flagHistory}
      renderRows={(flags) =>
        flags.map((flag) => (
          <FlagHistoryRow key={flag.id} flag={flag} timezone={patient.timezone} />
        ))
      }
      emptyState={
        <Card>
          <EmptyState
            illustration="done"
            title="No flags so far"
            message="PHQ-9 item 9, a PHQ-9 of 20 or more, a GAD-7 of 15 or more, or three low days in a row raise one."
          />
        </Card>
      }
    />
  );
}
