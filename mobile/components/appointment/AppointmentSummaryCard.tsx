import type { Appointment } from '@seaglass/domain/appointment';
import { formatDate, getLocalDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';

import { getStatusBadge } from './appointment-copy';
import { ExpertSummary } from './ExpertSummary';
import { useAppointmentTime } from './use-appointment-time';

export function AppointmentSummaryCard({ appointment }: { appointment: Appointment }): ReactNode {
  const { timezone, timezoneName, formatTimeRange } = useAppointmentTime();
  return (
    <Card>
      <Badge {...getStatusBadge(appointment)} isLarge />
      <View className="gap-0.5">
        <Text variant="title" headingLevel={2}>
          {formatDate(getLocalDate(appointment.startAt, timezone), 'long')}
        </Text>
        <Text tone="muted">
          {formatTimeRange(appointment)} · {timezoneName} time
        </Text>
      </View>
      <Divider />
      <ExpertSummary expertName={appointment.expertName} />
    </Card>
  );
}
