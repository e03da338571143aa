import {
  type Appointment,
  canApplyAction,
  getCallLink,
  isAppointmentActive,
} from '@seaglass/domain/appointment';
import { getShortName } from '@seaglass/domain/user';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';

import { getStatusBadge } from './appointment-copy';
import { useAppointmentTime } from './use-appointment-time';

export function AppointmentRow({ appointment }: { appointment: Appointment }): ReactNode {
  const router = useRouter();
  const { now, formatStartDay, formatTime } = useAppointmentTime();
  const { id, startAt, expertName } = appointment;
  const badge = getStatusBadge(appointment);
  const name = getShortName(expertName);
  const day = formatStartDay(startAt);
  const time = formatTime(startAt);

  function openDetail(): void {
    router.navigate(`/appointments/${id}`);
  }

  if (!isAppointmentActive(appointment)) {
    const subtitle = `${badge.label} · ${time} · ${name}`;
    return (
      <ListRow
        icon={badge.icon}
        tone={badge.tone}
        title={day}
        subtitle={subtitle}
        onPress={openDetail}
      />
    );
  }
  // The texts are shorter beside the Join button.
  const canJoin = canApplyAction(appointment, { type: 'join', actor: 'patient' }, now);
  return (
    <ListRow
      icon="videocam-outline"
      tone="info"
      title={canJoin ? name : `Video visit with ${name}`}
      subtitle={canJoin ? `${day} at ${time}` : `${day} at ${time} · ${badge.label}`}
      onPress={openDetail}
      action={
        canJoin && (
          <Button
            label="Join"
            isCompact
            onPress={() => router.navigate(getCallLink(id, 'patient'))}
          />
        )
      }
    />
  );
}
