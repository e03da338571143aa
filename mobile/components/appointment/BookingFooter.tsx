import type { AvailabilitySlot } from '@seaglass/domain/availability';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';

import { useAppointmentTime } from './use-appointment-time';

interface BookingFooterProps {
  selectedSlot: AvailabilitySlot | null;
  /** What happens after the button is pressed. */
  hint: string;
  submitLabel: string;
  submit: () => void;
  isPending: boolean;
  errorMessage: string | null;
}

export function BookingFooter({
  selectedSlot,
  hint,
  submitLabel,
  submit,
  isPending,
  errorMessage,
}: BookingFooterProps): ReactNode {
  const { formatStart } = useAppointmentTime();
  const isOnline = useIsOnline();
  return (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {selectedSlot && !errorMessage && (
        <LiveRegion className="pb-1">
          <Text variant="heading">{formatStart(selectedSlot.startAt)}</Text>
          <Text variant="label" tone="muted">
            {hint}
          </Text>
        </LiveRegion>
      )}
      <Button
        label={submitLabel}
        isDisabled={!selectedSlot || !isOnline}
        isLoading={isPending}
        onPress={submit}
      />
    </>
  );
}
