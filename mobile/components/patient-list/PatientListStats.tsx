import type { ReactNode } from 'react';
import { AppointmentStatCards } from '@/components/appointment-queue/AppointmentStatCards';
import { StatCard, StatCardRow } from '@/components/portal/StatCard';
import { usePatientCounts } from '@/hooks/use-patient-summaries';

export function PatientListStats(): ReactNode {
  const { openFlagCount, unreadMessageCount } = usePatientCounts();
  return (
    <StatCardRow>
      <StatCard
        label="Open flags"
        value={openFlagCount}
        icon="alert-circle-outline"
        tone="danger"
      />
      <AppointmentStatCards />
      <StatCard
        label="Unread messages"
        value={unreadMessageCount}
        icon="chatbubbles-outline"
        tone="primary"
        href="/expert/messages"
      />
    </StatCardRow>
  );
}
