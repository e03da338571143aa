import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useExpertName } from '@/hooks/use-patient';

import { useAppointmentTime } from './use-appointment-time';
import { useNextAppointment } from './use-next-appointment';

export function AppointmentsCareRow(): ReactNode {
  const router = useRouter();
  const startAt = useNextAppointment()?.startAt;
  const { formatStartDay, formatTime } = useAppointmentTime();
  const idleSubtitle = useExpertName() ? 'Book a video visit' : 'Once you have an expert';
  return (
    <ListRow
      icon="videocam-outline"
      tone="info"
      title="Visits"
      subtitle={
        startAt ? `Next: ${formatStartDay(startAt)} at ${formatTime(startAt)}` : idleSubtitle
      }
      onPress={() => router.navigate('/appointments')}
    />
  );
}
