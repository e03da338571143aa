import { type ReactNode, useState } from 'react';

import { useAppointmentTime } from '@/components/appointment/use-appointment-time';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/hooks/use-action';

import type { BookedBlock } from './calendar-cells';

interface SaveAvailabilityActionsProps {
  hasChanges: boolean;
  /** The booked blocks that the unsaved changes close. */
  closedBookings: BookedBlock[];
  save: Action<[]>;
  onDiscard: () => void;
}

export function SaveAvailabilityActions({
  hasChanges,
  closedBookings,
  save,
  onDiscard,
}: SaveAvailabilityActionsProps): ReactNode {
  const { formatStart } = useAppointmentTime();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Text
        variant="label"
        tone={hasChanges ? 'warning' : 'muted'}
        role="status"
        className="w-32 text-right">
        {hasChanges ? 'Unsaved changes' : 'Up to date'}
      </Text>
      <Button
        label="Discard"
        variant="neutral"
        isCompact
        isDisabled={!hasChanges}
        onPress={onDiscard}
      />
      <Button
        label="Save"
        isCompact
        isDisabled={!hasChanges}
        isLoading={save.isPending}
        onPress={closedBookings.length > 0 ? () => setIsConfirming(true) : save.run}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Booked visits stay booked"
        message="You closed the times of these visits. They go ahead unless you cancel them in Appointments."
        confirmLabel="Save and keep the visits"
        cancelLabel="Go back"
        onConfirm={() => {
          setIsConfirming(false);
          void save.run();
        }}
        onCancel={() => setIsConfirming(false)}>
        <ListGroup isPlain>
          {closedBookings.map(({ appointment: { id, patientName, startAt } }) => (
            <ListRow
              key={id}
              icon="videocam-outline"
              tone="info"
              title={patientName}
              subtitle={formatStart(startAt)}
            />
          ))}
        </ListGroup>
      </ConfirmDialog>
    </>
  );
}
