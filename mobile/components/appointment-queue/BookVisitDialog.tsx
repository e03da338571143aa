import {
  APPOINTMENT_ERROR_MESSAGES,
  hasReachedAppointmentLimit,
} from '@seaglass/domain/appointment';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { BookingFooter } from '@/components/appointment/BookingFooter';
import { SlotPicker } from '@/components/appointment/SlotPicker';
import { useSlotSelection } from '@/components/appointment/use-slot-selection';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Select } from '@/components/ui/Select';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/use-account';
import { useCurrentTime } from '@/hooks/use-current-time';
import { usePatientSummaries } from '@/hooks/use-patient-summaries';
import { usePortalStore } from '@/hooks/use-portal';
import { createAppointmentStore } from '@/stores/appointment-store';

interface BookVisitDialogProps {
  initialPatientId: string | null;
  onClose: () => void;
}

export function BookVisitDialog({ initialPatientId, onClose }: BookVisitDialogProps): ReactNode {
  const router = useRouter();
  const showToast = useToast();
  const now = useCurrentTime();
  const { user } = useAccount();
  const store = usePortalStore(createAppointmentStore);
  const { data: summaries = [] } = usePatientSummaries();
  const [patientId, setPatientId] = useState(initialPatientId);
  const selection = useSlotSelection(async ({ slot, appointmentId }) => {
    if (!patientId) return;
    await store.book({ appointmentId, patientId, slotId: slot.id });
    showToast({ message: 'Visit booked' });
    onClose();
  });

  const options = summaries
    .filter(({ id, status }) => status === 'active' || id === patientId)
    .map(({ id, displayName }) => ({ value: id, label: displayName }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const startTimes = summaries.find(({ id }) => id === patientId)?.upcomingAppointmentTimes ?? {};
  const isAtLimit =
    !selection.selectedSlot && hasReachedAppointmentLimit(Object.values(startTimes), now);

  function selectPatient(nextPatientId: string): void {
    setPatientId(nextPatientId);
    selection.selectSlot(null);
  }

  function openAvailability(): void {
    onClose();
    router.push('/expert/availability');
  }

  return (
    <Sheet
      isOpen
      title="Book a visit"
      onClose={onClose}
      footer={
        <BookingFooter
          {...selection}
          hint="It is confirmed at once, and the patient is told."
          submitLabel="Book this time"
        />
      }>
      <Select label="Patient" options={options} value={patientId} onChange={selectPatient} />
      {isAtLimit && (
        <Banner tone="warning" message={APPOINTMENT_ERROR_MESSAGES.appointment_limit} />
      )}
      {patientId && !isAtLimit && (
        <SlotPicker
          store={store}
          expertId={user.id}
          selectedSlot={selection.selectedSlot}
          onSelect={selection.selectSlot}
          emptyState={
            <EmptyState
              illustration="calendar"
              title="You have no open slots"
              action={{ label: 'Set your availability', onPress: openAvailability }}
            />
          }
        />
      )}
    </Sheet>
  );
}
