import type { ReactNode } from 'react';

import { StatCard } from '@/components/portal/StatCard';

import { useAgenda, useRequestCount } from './use-expert-appointments';

/** Two cards for a `StatCardRow`. */
export function AppointmentStatCards(): ReactNode {
  const agendaCount = useAgenda().data?.length ?? null;
  const requestCount = useRequestCount();
  return (
    <>
      <StatCard
        label="Visits today"
        value={agendaCount}
        icon="videocam-outline"
        tone="info"
        href="/expert/appointments"
      />
      <StatCard
        label="Requests to confirm"
        value={requestCount}
        icon="hourglass-outline"
        tone="warning"
        href="/expert/appointments"
      />
    </>
  );
}
