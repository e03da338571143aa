import {
  APPOINTMENT_ERROR_MESSAGES,
  type Appointment,
  getActionRefusal,
} from '@seaglass/domain/appointment';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/hooks/use-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePatient, usePatientStores } from '@/hooks/use-patient';

import { useAppointmentTime } from './use-appointment-time';

/** Reschedule and Cancel, or the way to the expert when it is too late for both. */
export function AppointmentChanges({ appointment }: { appointment: Appointment }): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { assignedExpertId } = usePatient();
  const { appointment: store } = usePatientStores();
  const { now, formatStart } = useAppointmentTime();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useAction(async () => {
    await store.cancel(appointment, null);
    setIsConfirming(false);
  });

  const refusal = getActionRefusal(appointment, { type: 'cancel', actor: 'patient' }, now);
  if (refusal === 'too_late_to_change' && appointment.status !== 'in_progress') {
    return (
      <Banner
        message={APPOINTMENT_ERROR_MESSAGES.too_late_to_change}
        action={{ label: 'Send a message', onPress: () => router.navigate('/messages') }}
      />
    );
  }
  if (refusal) return null;

  return (
    <>
      <ListGroup>
        {appointment.expertId === assignedExpertId && (
          <ListRow
            icon="calendar-outline"
            title="Reschedule"
            isDisabled={!isOnline}
            onPress={() => router.navigate(`/appointments/book?rescheduleId=${appointment.id}`)}
          />
        )}
        <ListRow
          icon="close-circle-outline"
          title="Cancel visit"
          isDestructive
          isDisabled={!isOnline}
          onPress={() => {
            cancellation.clearError();
            setIsConfirming(true);
          }}
        />
      </ListGroup>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Cancel this visit?"
        message={`${formatStart(appointment.startAt)}. You can book another time whenever you like.`}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep my visit"
        isDestructive
        isLoading={cancellation.isPending}
        error={cancellation.errorMessage}
        onConfirm={cancellation.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
