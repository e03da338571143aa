import {
  APPOINTMENT_ERROR_MESSAGES,
  type Appointment,
  getActionRefusal,
  getCallLink,
  isAppointmentActive,
} from '@seaglass/domain/appointment';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsOnline } from '@/hooks/use-is-online';

export function AppointmentFooter({ appointment }: { appointment: Appointment }): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  if (!isAppointmentActive(appointment)) {
    return (
      <Button label="Book another visit" onPress={() => router.replace('/appointments/book')} />
    );
  }
  const refusal = getActionRefusal(appointment, { type: 'join', actor: 'patient' }, now);
  const hintName = refusal === 'join_closed' ? refusal : 'join_not_open';
  return (
    <>
      {refusal && (
        <Text variant="label" tone="muted" className="text-center">
          {appointment.status === 'requested'
            ? 'You can join once the visit is confirmed.'
            : APPOINTMENT_ERROR_MESSAGES[hintName]}
        </Text>
      )}
      <Button
        label="Join"
        icon="videocam"
        isDisabled={refusal !== null || !isOnline}
        onPress={() => router.navigate(getCallLink(appointment.id, 'patient'))}
      />
    </>
  );
}
