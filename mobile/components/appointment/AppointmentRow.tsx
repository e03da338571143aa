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
  const isActive = isAppointmentActive(appointment);
  const canJoin = canApplyAction(appointment, { type: 'join', actor: 'patient' }, now);
  return (
    <ListRow
      icon={isActive ? 'videocam-outline' : badge.icon}
      tone={isActive ? 'info' : badge.tone}
      title={`Video visit with ${getShortName(expertName)}`}
      subtitle={`${formatStartDay(startAt)} at ${formatTime(startAt)} · ${badge.label}`}
      onPress={() => router.push(`/appointments/${id}`)}
      action={
        canJoin && (
          <Button label="Join" isCompact onPress={() => router.push(getCallLink(id, 'patient'))} />
        )
      }
    />
  );
}
