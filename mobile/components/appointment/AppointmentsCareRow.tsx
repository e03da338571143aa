import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';

import { useAppointmentTime } from './use-appointment-time';
import { useNextAppointment } from './use-next-appointment';

export function AppointmentsCareRow(): ReactNode {
  const router = useRouter();
  const startAt = useNextAppointment()?.startAt;
  const { formatStartDay, formatTime } = useAppointmentTime();
  return (
    <ListRow
      icon="videocam-outline"
      tone="info"
      title="Visits"
      subtitle={
        startAt
          ? `Next: ${formatStartDay(startAt)} at ${formatTime(startAt)}`
          : 'Book a video visit'
      }
      onPress={() => router.navigate('/appointments')}
    />
  );
}
